import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { distanceM, headingDeg } from '../../../../core/geometry.js';
import { bandOf, MAX_SCORE } from '../../../../core/score.js';
import { STRIP_STEP_M, twistStrip } from '../../../../core/twistStrip.js';
import { bandShades, spacing } from '../../constants/theme';
import { useDistanceText } from '../../hooks/useDistanceText';
import { AppText } from '../AppText';

const COMPASS = ['north', 'east', 'south', 'west'];
const FLOOR = 8;
const RISE = 30;

/** Which end of the road is which, so that the strip can be matched to the map. */
function endsOf(line) {
  if (distanceM(line[0], line.at(-1)) === 0) return ['ringStart', 'ringEnd'];
  const towards = Math.round(headingDeg(line[0], line.at(-1)) / 90);
  return [COMPASS[(towards + 2) % 4], COMPASS[towards % 4]];
}

/** The road from end to end. Tighter stretches are darker, and taller too. */
export function TwistStrip({ segment: { geometry, lengthM } }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  const scores = useMemo(() => twistStrip(geometry), [geometry]);
  const peak = Math.max(...scores);
  const [start, end] = endsOf(geometry).map((side) => t(`segment.ends.${side}`));
  const description = t('segment.strip', {
    peak,
    step: distanceText(STRIP_STEP_M),
    at: distanceText(((scores.indexOf(peak) + 0.5) / scores.length) * lengthM),
  });

  return (
    <View accessible role="img" aria-label={description} style={styles.strip}>
      <View testID="twist-strip" style={[styles.bars, scores.length <= 60 && styles.spaced]}>
        {scores.map((score, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: FLOOR + (RISE * score) / MAX_SCORE,
                backgroundColor: bandShades[bandOf(score)].color,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.captions}>
        {[start, t('segment.peak', { peak }), end].map((caption) => (
          <AppText key={caption} variant="tiny" color="muted" centred style={styles.caption}>
            {caption}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  spaced: { gap: 1 },
  bar: { flex: 1, borderRadius: 2 },
  captions: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  caption: { flexShrink: 1 },
});
