import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, shadows, spacing } from '../constants/theme';
import { AppText } from './AppText';

/** A white card of rows, with a line between them. */
export function Group({ title, children }) {
  return (
    <View style={styles.group}>
      {title && (
        <AppText role="heading" variant="label" color="muted" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.line} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { paddingLeft: spacing.xs },
  card: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: palette.white,
    ...shadows.card,
  },
  line: { height: 1, backgroundColor: palette.fill },
});
