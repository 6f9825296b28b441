import { StyleSheet, Switch, View } from 'react-native';
import { palette, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK = { false: palette.grey, true: palette.orange };

/** A labelled switch. The whole row is the control, since the switch alone is small. */
export function Toggle({ label, value, onChange, leading, style }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      {leading}
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      <View aria-hidden inert style={styles.switch}>
        <Switch
          value={value}
          trackColor={TRACK}
          thumbColor={palette.white}
          activeThumbColor={palette.white}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  switch: { pointerEvents: 'none' },
});
