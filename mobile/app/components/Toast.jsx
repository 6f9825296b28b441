import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radii, shadows, sizes, spacing, tones } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const GLANCE_MS = 3500;
const DECIDE_MS = 7000;

export function Toast({ text, tone = 'info', action, onDone }) {
  const { top } = useSafeAreaInsets();
  const { icon, color } = tones[tone];
  useAnnouncement(text);

  useEffect(() => {
    const timer = setTimeout(onDone, action || tone === 'error' ? DECIDE_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [action, tone, onDone]);

  function act() {
    onDone();
    action.onPress();
  }

  return (
    <View style={[styles.area, { top: top + spacing.md + sizes.button }]}>
      <Animated.View
        role="alert"
        entering={FadeInUp.duration(180)}
        style={[styles.toast, { borderLeftColor: color }, !action && styles.untouchable]}
      >
        <Icon name={icon} color={color} />
        <AppText variant="label" style={styles.text}>
          {text}
        </AppText>
        {action && (
          <Touchable onPress={act} style={styles.action}>
            <AppText variant="button" color="orangeText">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.panel,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderLeftWidth: 4,
    borderRadius: radii.md,
    backgroundColor: palette.white,
    ...shadows.float,
  },
  untouchable: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
});
