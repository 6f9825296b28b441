import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { listRoads } from '../../../../core/roadList.js';
import { useDraft } from '../../context/DraftContext';
import { PartRow, ResultRow } from './ResultRow';

/** The roads found, each of which can show its parts. `header` is brought into view as it appears. */
export function RoadList({ segments, sortBy, header, empty, onOpen, style }) {
  const { t } = useTranslation();
  const { isPicked, pick, unpick } = useDraft();
  const list = useRef(null);
  const [isOpen, setIsOpen] = useState({});
  const toggleParts = useCallback((id) => setIsOpen((open) => ({ ...open, [id]: !open[id] })), []);

  const roads = useMemo(() => listRoads(segments, sortBy), [segments, sortBy]);
  const rows = roads.flatMap(({ road, parts, bestScore }) => [
    { key: road.id, Row: ResultRow, road, bestScore, isOpen: Boolean(isOpen[road.id]) },
    ...(isOpen[road.id] ? parts : []).map((part) => ({ key: part.id, Row: PartRow, road: part })),
  ]);

  const hasHeader = Boolean(header);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [roads, hasHeader]);

  return (
    <FlatList
      ref={list}
      aria-label={t('explore.results')}
      data={rows}
      initialNumToRender={8}
      windowSize={5}
      renderItem={({ item: { key, Row, ...row } }) => (
        <Row
          key={key}
          {...row}
          isPicked={isPicked(row.road)}
          onOpen={onOpen}
          onPick={pick}
          onUnpick={unpick}
          onToggleParts={toggleParts}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      style={style}
    />
  );
}
