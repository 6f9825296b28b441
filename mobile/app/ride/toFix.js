import { Platform } from 'react-native';

/** A fix that gives no accuracy can move the rider along the line, but never off it. */
const UNKNOWN_ACCURACY_M = 50;

// iOS gives -1 for what it does not know, and browsers give null or NaN.
const known = (value) => (value !== null && value >= 0 ? value : null);

// Android gives 0 for no heading, and a measured one is hardly ever exactly that.
const knownHeading = (heading) =>
  Platform.OS === 'android' && heading === 0 ? null : known(heading);

/** The engine's fix, from expo-location's location or a browser's position. */
export const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: known(coords.accuracy) ?? UNKNOWN_ACCURACY_M,
  speedMps: known(coords.speed),
  headingDeg: knownHeading(coords.heading),
  ts: timestamp,
});
