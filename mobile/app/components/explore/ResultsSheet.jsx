import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radii, sizes, spacing } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { AppText, TextLimit } from '../AppText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { MapSheet, SHEET } from '../MapSheet';
import { RoundButton } from '../RoundButton';
import { Filters } from './Filters';
import { Legend } from './Legend';
import { RoadList } from './RoadList';
import { SearchStatus } from './SearchStatus';

// The header cannot scroll, and must leave room for the list.
const MAX_TEXT_GROWTH = 1.3;

/** Find twisties, the legend and the filters, over the ranked list. */
export function ResultsSheet({ search, sheet, onOpen }) {
  const { result, isOutdated, filters, lengthSteps, changeFilters } = search;
  const { t } = useTranslation();
  const [showsFilters, setShowsFilters] = useState(false);
  const [sortBy, setSortBy] = useState('score');
  const { segments, total, error, isSearching } = result;
  const isWide = useIsWide();
  const isListOpen = sheet.level > SHEET.low;
  const hasSearched = total !== null;
  const isFiltered = filters.minScore > 0 || filters.minLengthM > 0;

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
          onPress={search.again}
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
        onMinScore={(minScore) => changeFilters({ minScore })}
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
          {(isListOpen || isWide) && segments.length > 1 && (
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
    <MapSheet {...sheet} header={<TextLimit value={MAX_TEXT_GROWTH}>{header}</TextLimit>}>
      {(hiddenHeight) => (
        <RoadList
          segments={segments}
          sortBy={sortBy}
          onOpen={onOpen}
          header={
            showsFilters ? (
              <Filters filters={filters} lengthSteps={lengthSteps} onChange={changeFilters} />
            ) : null
          }
          empty={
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
