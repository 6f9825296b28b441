import { StyleSheet } from 'react-native';
import { palette, radii, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A small action, or with `role` and `checked`, an option. */
export function Chip({ label, icon, checked, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      aria-checked={checked}
      style={[styles.chip, checked && styles.checked, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={17} />}
      <AppText variant="label" color={checked ? 'orangeText' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
  checked: { borderColor: palette.orange, backgroundColor: palette.tint },
  label: { flexShrink: 1 },
});
