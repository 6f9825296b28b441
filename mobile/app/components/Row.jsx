import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const IconBox = ({ icon }) => (
  <View style={styles.box}>
    <Icon name={icon} />
  </View>
);

/** A row of a Group. With `onPress` it is a button. */
export function Row({ icon, leading = <IconBox icon={icon} />, label, detail, onPress, disabled }) {
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <AppText variant="strong">{label}</AppText>
        {detail ? (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={detail ? `${label}. ${detail}` : label}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={18} color={palette.grey} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  words: { flex: 1 },
  box: { padding: spacing.sm, borderRadius: radii.sm, backgroundColor: palette.tint },
});
