import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { countByBand } from '../../../../core/score.js';
import { palette, radii, sizes, spacing } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { MapSheet, SHEET } from '../MapSheet';
import { RoundButton } from '../RoundButton';
import { Filters } from './Filters';
import { Legend } from './Legend';
import { ResultRow } from './ResultRow';
import { SearchStatus } from './SearchStatus';

/** Find twisties, the legend and the filters, over the ranked list. */
export function ResultsSheet(props) {
  const { result, isOutdated, filters, lengthSteps, pickedIds, sheet } = props;
  const { onSearch, onFilters, onOpen, onToggle } = props;
  const { t } = useTranslation();
  const list = useRef(null);
  const [showsFilters, setShowsFilters] = useState(false);
  const { segments, total, error, isSearching } = result;
  const isWide = useIsWide();
  const isListOpen = sheet.level > SHEET.low;
  const hasSearched = total !== null;
  const isFiltered = filters.minScore > 0 || filters.minLengthM > 0;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [segments, showsFilters]);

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
          style={styles.find}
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
        counts={hasSearched ? countByBand(segments) : null}
        minScore={filters.minScore}
        onMinScore={(minScore) => onFilters({ minScore })}
      />
      <SearchStatus
        result={result}
        isListOpen={isListOpen}
        onToggleList={isWide ? null : () => sheet.onLevel(isListOpen ? SHEET.low : SHEET.half)}
      />
    </View>
  );

  return (
    <MapSheet {...sheet} header={header}>
      {(hiddenHeight) => (
        <FlatList
          ref={list}
          aria-label={t('explore.results')}
          data={segments}
          extraData={pickedIds}
          initialNumToRender={8}
          windowSize={5}
          renderItem={({ item }) => (
            <ResultRow
              segment={item}
              isPicked={pickedIds.includes(item.id)}
              onOpen={onOpen}
              onToggle={onToggle}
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
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  find: { flex: 1 },
  filters: { width: sizes.button, height: 'auto', borderRadius: radii.lg },
  filtersOn: { backgroundColor: palette.tint, borderWidth: 1, borderColor: palette.orange },
  intro: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
