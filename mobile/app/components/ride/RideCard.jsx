import { StyleSheet, View } from 'react-native';
import { palette, radii, shadows, spacing } from '../../constants/theme';

export const RideCard = ({ style, ...props }) => <View style={[styles.card, style]} {...props} />;

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: palette.white,
    ...shadows.float,
  },
});
