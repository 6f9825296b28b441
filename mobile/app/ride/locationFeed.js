// Fixes from the phone's receiver, through a background task that keeps them coming
// with the screen off. Started in front, it needs only the permission for while the app is in use.
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { palette } from '../constants/theme';
import i18n from '../locales/i18n';
import { toFix } from './toFix';

const LOCATION_TASK = 'ride-location';

const EVERY_SECOND = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

let listener = null;

// Stopping a task that is not running rejects.
const stopTask = () => Location.stopLocationUpdatesAsync(LOCATION_TASK).catch(() => {});

TaskManager.defineTask(LOCATION_TASK, async ({ data }) => {
  // The system keeps a task alive after the app is killed, with no ride left to guide.
  if (!listener) return stopTask();
  data?.locations.map(toFix).forEach(listener);
});

/** Android refuses a foreground service until the app is back from the permission screen. */
const whenInFront = () =>
  new Promise((resolve) => {
    if (AppState.currentState === 'active') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });

async function startTask(onFix) {
  if (Platform.OS === 'android' && Platform.Version >= 33) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
  await whenInFront();
  listener = onFix;
  await Location.startLocationUpdatesAsync(LOCATION_TASK, {
    ...EVERY_SECOND,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('ride.notification.title'),
      notificationBody: i18n.t('ride.notification.body'),
      notificationColor: palette.orange,
      killServiceOnDestroy: true,
    },
  });
  return () => {
    listener = null;
    return stopTask();
  };
}

/** Resolves to `{ stop, inBackground }`. If the task cannot start, fixes come while the app is open. */
export async function startFixes(onFix) {
  const stop = await startTask(onFix).catch(() => void (listener = null));
  if (stop) return { stop, inBackground: true };
  const watch = await Location.watchPositionAsync(EVERY_SECOND, (at) => onFix(toFix(at)));
  return { stop: () => watch.remove(), inBackground: false };
}
