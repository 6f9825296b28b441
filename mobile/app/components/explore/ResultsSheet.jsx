import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { listRoads } from '../../../../core/roadList.js';
import { palette, radii, sizes, spacing } from '../../constants/theme';
import { useDraft } from '../../context/DraftContext';
import { useIsWide } from '../../hooks/useIsWide';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { MapSheet, SHEET } from '../MapSheet';
import { RoundButton } from '../RoundButton';
import { Filters } from './Filters';
import { Legend } from './Legend';
import { ResultRow } from './ResultRow';
import { SearchStatus } from './SearchStatus';

/** Find twisties, the legend and the filters, over the ranked list. */
export function ResultsSheet(props) {
  const { result, isOutdated, filters, lengthSteps, sheet } = props;
  const { onSearch, onFilters, onOpen } = props;
  const { t } = useTranslation();
  const list = useRef(null);
  const [showsFilters, setShowsFilters] = useState(false);
  const [sortBy, setSortBy] = useState('score');
  const { isPicked, pick, unpick } = useDraft();
  const { segments, total, error, isSearching } = result;
  const isWide = useIsWide();
  const isListOpen = sheet.level > SHEET.low;
  const hasSearched = total !== null;
  const isFiltered = filters.minScore > 0 || filters.minLengthM > 0;

  const rows = useMemo(
    () => listRoads(segments, sortBy).flatMap(({ road, parts }) => [road, ...parts]),
    [segments, sortBy],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rows, showsFilters]);

  function toggleFilters() {
    const opens = !showsFilters || !(isListOpen || isWide);
    setShowsFilters(opens);
    if (opens) sheet.onLevel(Math.max(sheet.level, SHEET.half));
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.actions}>
        <Button
          icon="search"
          kind={hasSearched && !isOutdated && !error ? 'secondary' : 'primary'}
          label={t(hasSearched && isOutdated ? 'explore.findHere' : 'explore.find')}
          busy={isSearching}
          onPress={onSearch}
          style={styles.grows}
        />
        <RoundButton
          kind="filled"
          icon="options"
          color={isFiltered ? palette.orangeText : palette.text}
          label={t(isFiltered ? 'explore.filtersOn' : 'explore.filters')}
          aria-expanded={showsFilters}
          onPress={toggleFilters}
          style={[styles.filters, isFiltered && styles.filtersOn]}
        />
      </View>
      <Legend
        result={result}
        minScore={filters.minScore}
        onMinScore={(minScore) => onFilters({ minScore })}
      />
      {(hasSearched || error) && (
        <View style={styles.actions}>
          <View style={styles.grows}>
            <SearchStatus
              result={result}
              sortBy={sortBy}
              isListOpen={isListOpen}
              onToggleList={
                isWide ? null : () => sheet.onLevel(isListOpen ? SHEET.low : SHEET.half)
              }
            />
          </View>
          {(isListOpen || isWide) && rows.length > 1 && (
            <Chip
              icon="swap-vertical"
              label={t(`explore.sort.${sortBy}`)}
              aria-label={t(`explore.sortAction.${sortBy}`)}
              onPress={() => setSortBy(sortBy === 'score' ? 'curves' : 'score')}
              style={styles.sort}
            />
          )}
        </View>
      )}
    </View>
  );

  return (
    <MapSheet {...sheet} header={header}>
      {(hiddenHeight) => (
        <FlatList
          ref={list}
          aria-label={t('explore.results')}
          data={rows}
          extraData={isPicked}
          initialNumToRender={8}
          windowSize={5}
          renderItem={({ item }) => (
            <ResultRow
              road={item}
              isPicked={isPicked(item)}
              onOpen={onOpen}
              onPick={pick}
              onUnpick={unpick}
            />
          )}
          ListHeaderComponent={
            showsFilters ? (
              <Filters filters={filters} lengthSteps={lengthSteps} onChange={onFilters} />
            ) : null
          }
          ListEmptyComponent={
            hasSearched ? null : (
              <AppText color="muted" style={styles.intro}>
                {t('explore.intro')}
              </AppText>
            )
          }
          style={{ marginBottom: hiddenHeight }}
        />
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  grows: { flex: 1 },
  sort: { borderRadius: radii.md },
  filters: { width: sizes.button, height: 'auto', borderRadius: radii.lg },
  filtersOn: { backgroundColor: palette.tint, borderWidth: 1, borderColor: palette.orange },
  intro: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
