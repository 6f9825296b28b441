import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';

// Any larger, and three figures no longer fit across a small phone.
const MAX_TEXT_GROWTH = 1.3;

/** A row of `figures`, each `{ label, value }`. */
export function Figures({ figures, faded }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
          <AppText maxScale={MAX_TEXT_GROWTH} variant="heading" color={faded ? 'muted' : 'text'}>
            {value}
          </AppText>
          <AppText maxScale={MAX_TEXT_GROWTH} variant="caption" color="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  figure: { flexGrow: 1 },
});
