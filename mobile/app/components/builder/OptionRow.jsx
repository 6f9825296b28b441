import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Choice } from '../Choice';

/** A Choice beside its label. */
export function OptionRow(choice) {
  return (
    <View style={styles.row}>
      <AppText variant="strong" style={styles.label}>
        {choice.label}
      </AppText>
      <Choice {...choice} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1 },
});
