import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

// A pick's number is a pin too, so that it does not hide the shade of a short road.
const PINS = {
  origin: { icon: 'location', color: palette.orange },
  destination: { icon: 'flag', color: palette.text },
  order: { color: palette.orange },
};

/** A pin points with its tip. Every other marker is centred on its spot. */
export const hasTip = (kind) => kind in PINS;

export const keyOf = ({ kind, text }) => `${kind} ${text}`;

export function MapMarker({ kind, text }) {
  if (kind === 'position') return <View style={[styles.disc, styles.dot]} />;
  if (kind === 'rider') {
    return (
      <View style={[styles.disc, styles.rider]}>
        <Icon name="arrow-up" size={24} color={palette.white} />
      </View>
    );
  }
  const { icon, color } = PINS[kind];
  return (
    <View style={styles.pin}>
      {icon ? (
        <View style={[styles.disc, { backgroundColor: color }]}>
          <Icon name={icon} size={16} color={palette.white} />
        </View>
      ) : (
        <View style={[styles.disc, styles.order]}>
          <AppText variant="label" maxScale={1}>
            {text}
          </AppText>
        </View>
      )}
      <View style={[styles.tip, { borderTopColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.white,
  },
  rider: { width: 40, height: 40, borderWidth: 3, backgroundColor: palette.text },
  order: { width: 24, height: 24, borderColor: palette.orange, backgroundColor: palette.white },
  dot: { width: 18, height: 18, borderWidth: 3, backgroundColor: palette.text },
  pin: { alignItems: 'center' },
  tip: {
    marginTop: -2,
    borderWidth: 5,
    borderTopWidth: 9,
    borderBottomWidth: 0,
    borderColor: 'transparent',
  },
});
