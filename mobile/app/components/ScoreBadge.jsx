import { StyleSheet, View } from 'react-native';
import { bandOf } from '../../../core/score.js';
import { bandShades, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';

/** A score, written on its shade. */
export function ScoreBadge({ score, large, small }) {
  const { color, ink } = bandShades[bandOf(score)];
  return (
    <View
      testID="score-badge"
      style={[
        styles.badge,
        large && styles.large,
        small && styles.small,
        { backgroundColor: color },
      ]}
    >
      <AppText variant={large ? 'title' : small ? 'label' : 'button'} style={{ color: ink }}>
        {score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  small: { minWidth: 30, minHeight: 24, borderRadius: radii.sm - 2 },
  large: { minWidth: 52, minHeight: 52, borderRadius: radii.md },
});
