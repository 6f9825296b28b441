import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { gradient, palette, radii, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ink: 'text', ground: palette.orange },
  secondary: { ink: 'orangeText', ground: palette.tint },
  plain: { ink: 'text', ground: palette.fill },
  white: { ink: 'text', ground: palette.white },
  danger: { ink: 'errorText', ground: palette.errorTint },
};

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

export function Button({ label, detail, icon, kind = 'primary', busy, style, ...props }) {
  const look = props.disabled ? 'plain' : kind;
  const { ink, ground } = KINDS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      style={[styles.button, { backgroundColor: ground }, style]}
      {...props}
    >
      {look === 'primary' && (
        <LinearGradient colors={gradient} start={LEFT} end={RIGHT} style={styles.gradient} />
      )}
      {busy && <ActivityIndicator color={palette[ink]} />}
      {!busy && icon && <Icon name={icon} color={palette[ink]} />}
      <AppText variant="button" maxScale={1.5} color={ink} centred style={styles.label}>
        {label}
      </AppText>
      {detail ? (
        <AppText variant="label" maxScale={1.5} color={ink}>
          {detail}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  gradient: { position: 'absolute', inset: 0 },
  label: { flexShrink: 1 },
});
