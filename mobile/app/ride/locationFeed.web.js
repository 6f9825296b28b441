// expo-location's web watch mixes up its own ids with the browser's, and then drops every fix.
import { onAccessChange } from './locationAccess';
import { toFix } from './toFix';

/** A browser gives no fixes to a page that is out of sight. */
export async function startFixes(onFix) {
  const { geolocation } = navigator;
  const startWatch = () =>
    geolocation.watchPosition((at) => onFix(toFix(at)), null, { enableHighAccuracy: true });
  let watch = startWatch();
  // A watch is over once location is refused, even if it is allowed again.
  const stopListening = onAccessChange(() => {
    geolocation.clearWatch(watch);
    watch = startWatch();
  });
  function stop() {
    stopListening();
    geolocation.clearWatch(watch);
  }
  return { stop, inBackground: false };
}
