import { requestForegroundPermissionsAsync } from 'expo-location';
import i18n from '../locales/i18n';

export const findLocationProblem = async () =>
  (await requestForegroundPermissionsAsync()).granted ? null : 'denied';

/** A page cannot open the browser's settings, so it says where they are. */
export const openLocationSettings = ({ confirm }) =>
  confirm({
    icon: 'location',
    title: i18n.t('ride.browserSettings.title'),
    message: i18n.t(`ride.browserSettings.${isSecureContext ? 'message' : 'insecure'}`),
    cancelLabel: null,
  });

export function onAccessChange(listener) {
  const stopper = new AbortController();
  const { signal } = stopper;
  document.addEventListener('visibilitychange', () => document.hidden || listener(), { signal });
  const status = navigator.permissions?.query({ name: 'geolocation' });
  status?.then((known) => known.addEventListener('change', listener, { signal }));
  return () => stopper.abort();
}
