import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { knownNamesOf } from '../../../../core/suggestions.js';
import { palette, radii, sizes, spacing } from '../../constants/theme';
import { useDistanceText } from '../../hooks/useDistanceText';
import { formatDuration, formatShare } from '../../utils/format';
import { AppText } from '../AppText';
import { useFramedRoute } from '../map/useRouteOnMap';
import { useDrawbacks } from '../RouteFigures';
import { Touchable } from '../Touchable';

function RideCard({ number, build, isChosen, onPress }) {
  const { t } = useTranslation();
  const duration = formatDuration(build.durationS);
  const distance = useDistanceText()(build.distanceM);
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={t('suggest.ride', { number, duration, distance })}
      onPress={onPress}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <AppText variant="strong" maxScale={1.1} color={isChosen ? 'orangeText' : 'text'}>
        {duration}
      </AppText>
      <AppText variant="caption" maxScale={1.1} color="muted">
        {distance}
      </AppText>
    </Touchable>
  );
}

/** A card for each ride, and what the one at `index` is like. `onShow` hears how to draw it. */
export function RideChoice({ rides, index, onIndex, onShow }) {
  const { t } = useTranslation();
  const { route, curveCount } = rides[index];
  const drawbacks = useDrawbacks(route.build);
  const onMap = useFramedRoute(route);

  useEffect(() => {
    onShow({ ...onMap, numbered: false });
  }, [onShow, onMap]);
  useEffect(() => () => onShow(null), [onShow]);

  return (
    <>
      <View role="radiogroup" aria-label={t('suggest.rides')} style={styles.cards}>
        {rides.map((ride, i) => (
          <RideCard
            key={i}
            number={i + 1}
            build={ride.route.build}
            isChosen={i === index}
            onPress={() => onIndex(i)}
          />
        ))}
      </View>
      <View testID="suggested-ride" aria-live="polite" style={styles.words}>
        <AppText variant="label" numberOfLines={2}>
          {knownNamesOf(route.plan).join(' · ') || t('suggest.noRoads')}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('suggest.facts', { share: formatShare(route.build.twistyShare), count: curveCount })}
          {drawbacks && (
            <AppText variant="caption" color="orangeText">
              {` · ${drawbacks}`}
            </AppText>
          )}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: palette.line,
  },
  chosen: { borderColor: palette.orange, backgroundColor: palette.tint },
  // Room for four lines, so that the sheet holds still from one ride to the next.
  words: { minHeight: 72 },
});
