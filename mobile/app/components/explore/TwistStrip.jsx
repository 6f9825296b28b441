import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { compassPointOf, distanceM, headingDeg } from '../../../../core/geometry.js';
import { bandOf, MAX_SCORE } from '../../../../core/score.js';
import { lineUnder, STRIP_STEP_M, twistStrip } from '../../../../core/twistStrip.js';
import { bandShades, palette, sizes, spacing } from '../../constants/theme';
import { useDistanceText } from '../../hooks/useDistanceText';
import { AppText } from '../AppText';

const FLOOR = 8;
const RISE = 30;
const STEPS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

/** Which end of the road is which, so that the strip can be matched to the map. */
function endsOf(line) {
  if (distanceM(line[0], line.at(-1)) === 0) return ['ringStart', 'ringEnd'];
  const towards = headingDeg(line[0], line.at(-1));
  return [towards + 180, towards].map(compassPointOf);
}

/** The road from end to end. Tighter stretches are darker, and taller too. Touch marks one. */
export function TwistStrip({ segment: { geometry, lengthM }, onStretch }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  const scores = useMemo(() => twistStrip(geometry), [geometry]);
  const count = scores.length;
  const [width, setWidth] = useState(1);
  const [touched, setTouched] = useState(null);

  const report = useEffectEvent((line) => onStretch?.(line));
  useEffect(() => {
    if (touched === null) return undefined;
    report(lineUnder(geometry, { from: touched, to: touched + 1, count }));
    return () => report(null);
  }, [geometry, touched, count]);

  const mark = (index) => setTouched(Math.max(0, Math.min(count - 1, index)));
  const touch = ({ nativeEvent }) => mark(Math.floor((nativeEvent.locationX / width) * count));
  const step = (by) => mark(touched === null ? 0 : touched + by);
  const alongText = (index) => distanceText(((index + 0.5) / count) * lengthM);

  const peak = Math.max(...scores);
  const [start, end] = endsOf(geometry).map((side) => t(`segment.ends.${side}`));
  const description = t('segment.strip', {
    peak,
    step: distanceText(STRIP_STEP_M),
    at: alongText(scores.indexOf(peak)),
  });
  const reading =
    touched === null
      ? t('segment.peak', { peak })
      : t('segment.stretch', { score: scores[touched], at: alongText(touched) });

  return (
    <View
      testID="twist-strip"
      accessible
      focusable
      role="slider"
      aria-label={description}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={(touched ?? 0) + 1}
      aria-valuetext={reading}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(STEPS[nativeEvent.actionName])}
      onKeyDown={({ key }) => key in STEPS && step(STEPS[key])}
      onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
      style={styles.strip}
    >
      <View style={[styles.bars, count <= 60 && styles.spaced]}>
        {scores.map((score, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              index === touched && styles.touched,
              {
                height: FLOOR + (RISE * score) / MAX_SCORE,
                backgroundColor: bandShades[bandOf(score)].color,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.captions}>
        {[start, reading, end].map((caption) => (
          <AppText key={caption} variant="tiny" color="muted" centred style={styles.caption}>
            {caption}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touch,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  spaced: { gap: 1 },
  bar: { flex: 1, borderRadius: 2 },
  touched: { zIndex: 1, boxShadow: `0 0 0 1px ${palette.white}, 0 0 0 3px ${palette.orange}` },
  captions: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  caption: { flexShrink: 1 },
});
