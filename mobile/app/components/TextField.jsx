import { StyleSheet, TextInput, View } from 'react-native';
import { palette, radii, sizes, spacing, typography } from '../constants/theme';
import { AppText } from './AppText';

export function TextField({ label, error, style, ...props }) {
  return (
    <View style={styles.field}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        selectionColor={palette.orange}
        style={[styles.input, error && styles.wrong, style]}
        {...props}
      />
      {error ? (
        <AppText role="alert" variant="caption" color="errorText">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'stretch', gap: spacing.xs },
  input: {
    ...typography.body,
    minHeight: sizes.button,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.grey,
    backgroundColor: palette.white,
    color: palette.text,
    outlineColor: palette.orange,
  },
  wrong: { borderColor: palette.error },
});
