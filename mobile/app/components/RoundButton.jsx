import { StyleSheet } from 'react-native';
import { palette, radii, shadows, sizes } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** An icon button: `floating` over a map, `filled` or `bare` on a sheet. */
export function RoundButton({ icon, label, kind = 'floating', color, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, styles[kind], style]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { backgroundColor: palette.white, ...shadows.float },
  filled: { backgroundColor: palette.fill },
  bare: {},
});
