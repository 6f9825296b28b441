import { StyleSheet, View } from 'react-native';
import { palette, radii, sizes, spacing, tones } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A line that stays on screen: a banner, a warning or an error. */
export function Notice({ text, tone = 'info', icon = tones[tone].icon, endIcon, style }) {
  useAnnouncement(text);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tones[tone].ground }, style]}
    >
      <Icon name={icon} size={18} color={tones[tone].color} />
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
      {endIcon && <Icon name={endIcon} size={18} color={palette.muted} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
});
