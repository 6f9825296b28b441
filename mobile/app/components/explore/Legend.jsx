import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BANDS, bandOf, countByBand } from '../../../../core/score.js';
import { bandShades, palette, radii, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

// Five columns cannot grow much. The same words are in the filters and the list, which can.
const MAX_TEXT_GROWTH = 1.2;

/**
 * The five shades, with each one's share of the search's `result`, if there is one. Tapping one sets
 * the minimum score.
 */
export function Legend({ result, minScore, onMinScore }) {
  const { t } = useTranslation();
  const counts = result.total === null ? null : countByBand(result.segments);
  const context = result.isCapped ? 'capped' : undefined;
  return (
    <View>
      <View role="radiogroup" aria-label={t('bands.legend')} style={styles.legend}>
        {BANDS.map(({ index, min, max }) => {
          const { color, ink } = bandShades[index];
          const name = t(`bands.${index}`);
          const count = counts?.[index];
          const isFloor = index === bandOf(minScore);
          const isFilteredOut = max < Math.max(minScore, result.minScore);
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={isFloor}
              aria-label={t(counts ? 'bands.describeCount' : 'bands.describe', {
                name,
                min,
                max,
                count,
                context,
              })}
              onPress={() => onMinScore(min === minScore ? 0 : min)}
              style={[styles.band, isFloor && minScore > 0 && styles.floor]}
            >
              <View
                style={[
                  styles.swatch,
                  { borderColor: color },
                  !isFilteredOut && { backgroundColor: color },
                ]}
              >
                <AppText
                  variant="label"
                  maxScale={MAX_TEXT_GROWTH}
                  numberOfLines={1}
                  style={{ color: isFilteredOut ? palette.muted : ink }}
                >
                  {min}–{max}
                </AppText>
              </View>
              <AppText variant="tiny" maxScale={MAX_TEXT_GROWTH} numberOfLines={1}>
                {name}
              </AppText>
              {counts && (
                <AppText variant="tiny" color="muted" maxScale={MAX_TEXT_GROWTH} numberOfLines={1}>
                  {isFilteredOut ? t('bands.hidden') : t('bands.count', { count, context })}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
      <AppText variant="tiny" color="muted" centred maxScale={MAX_TEXT_GROWTH}>
        {t('bands.key')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', marginHorizontal: -2 },
  band: { flex: 1, alignItems: 'center', padding: 2, borderRadius: radii.sm },
  floor: { backgroundColor: palette.tint },
  swatch: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.sm - 2,
    borderWidth: 2,
  },
});
