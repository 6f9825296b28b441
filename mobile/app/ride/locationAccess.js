// Whether the phone will give fixes to guide by, and the way to the setting that mends it.
import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';

/** Asks for location while in use. Resolves to 'off', 'denied', 'approximate' or null. */
export async function findLocationProblem() {
  // With the switch off, Android starts the task without complaint, and no fix ever comes.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { granted, android, ios } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : null;
}

/** iOS lets an app open only its own settings, which link to Location Services. */
export const openLocationSettings = (messages, problem) =>
  problem === 'off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();

/** The rider may come back from the system's settings. Returns a function that stops listening. */
export function onAccessChange(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
