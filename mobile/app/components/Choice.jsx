import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { Chip } from './Chip';

/** One of a few `options`, each `{ value, label, icon }`, as a row of chips. */
export function Choice({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1 },
});
