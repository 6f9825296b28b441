// expo-location's web watch mixes up its own ids with the browser's, and then drops every fix.
import { toFix } from './toFix';

/** A browser gives no fixes to a page that is out of sight. */
export const askForBackground = async () => false;

export async function startFixes(onFix) {
  const watch = navigator.geolocation.watchPosition((at) => onFix(toFix(at)), null, {
    enableHighAccuracy: true,
  });
  return { stop: () => navigator.geolocation.clearWatch(watch), inBackground: false };
}
