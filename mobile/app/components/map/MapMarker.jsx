import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

// A pick's number is a pin too, so that it does not hide the shade of a short road.
const PINS = {
  origin: { icon: 'location', color: palette.orange },
  destination: { icon: 'flag', color: palette.text },
  place: { icon: 'search', color: palette.text },
  order: { color: palette.orange, ground: palette.white, ink: 'text' },
  stop: { color: palette.text, ground: palette.text, ink: 'white' },
};

const MOVING_KINDS = ['position', 'rider'];

/** A pin points with its tip. Every other marker is centred on its spot. */
export const hasTip = (kind) => kind in PINS;

export const keyOf = ({ kind, text, lat, lng }) =>
  MOVING_KINDS.includes(kind) ? kind : `${kind} ${text} ${lat} ${lng}`;

function Pin({ kind, text }) {
  const { icon, color, ground, ink } = PINS[kind];
  return (
    <>
      {icon && text ? (
        <AppText variant="label" maxScale={1.3} numberOfLines={1} style={styles.name}>
          {text}
        </AppText>
      ) : null}
      {icon ? (
        <View style={[styles.disc, { backgroundColor: color }]}>
          <Icon name={icon} size={16} color={palette.white} />
        </View>
      ) : (
        <View style={[styles.number, { borderColor: color, backgroundColor: ground }]}>
          <AppText variant="label" color={ink} maxScale={1}>
            {text}
          </AppText>
        </View>
      )}
      <View style={[styles.tip, { borderTopColor: color }]} />
    </>
  );
}

const SPOTS = {
  position: () => <View style={[styles.disc, styles.dot]} />,
  turnAround: () => (
    <View style={[styles.disc, styles.turnAround]}>
      <Icon name="arrow-undo" size={12} color={palette.text} />
    </View>
  ),
  rider: ({ turnDeg = 0 }) => (
    <View style={[styles.disc, styles.rider, { transform: [{ rotate: `${turnDeg}deg` }] }]}>
      <Icon name="arrow-up" size={24} color={palette.white} />
    </View>
  ),
};

/** One of PINS, with a number or a name in `text`, or of SPOTS. */
export function MapMarker(props) {
  const Shape = SPOTS[props.kind] ?? Pin;
  // Android sizes a marker's picture by its first native view, so this one must not be flattened.
  return (
    <View collapsable={false} style={styles.marker}>
      <Shape {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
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
  dot: { width: 18, height: 18, borderWidth: 3, backgroundColor: palette.text },
  turnAround: { width: 20, height: 20, borderColor: palette.text, backgroundColor: palette.white },
  number: {
    minWidth: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  name: {
    maxWidth: 220,
    marginBottom: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: palette.text,
    backgroundColor: palette.white,
    overflow: 'hidden',
  },
  tip: {
    marginTop: -2,
    borderWidth: 5,
    borderTopWidth: 9,
    borderBottomWidth: 0,
    borderColor: 'transparent',
  },
});
