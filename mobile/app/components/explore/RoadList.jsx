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
  const rowProps = (road) => ({
    road,
    isPicked: isPicked(road),
    onOpen,
    onPick: pick,
    onUnpick: unpick,
  });

  // Parts share their road's cell. New cells wait until a browser is idle, which a busy map delays.
  const renderRoad = ({ item: { road, parts, bestScore } }) => (
    <>
      <ResultRow
        {...rowProps(road)}
        bestScore={bestScore}
        isOpen={Boolean(isOpen[road.id])}
        onToggleParts={toggleParts}
      />
      {isOpen[road.id] && parts.map((part) => <PartRow key={part.id} {...rowProps(part)} />)}
    </>
  );

  const hasHeader = Boolean(header);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [roads, hasHeader]);

  return (
    <FlatList
      ref={list}
      aria-label={t('explore.results')}
      data={roads}
      keyExtractor={({ road }) => road.id}
      initialNumToRender={8}
      windowSize={5}
      renderItem={renderRoad}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      style={style}
    />
  );
}
