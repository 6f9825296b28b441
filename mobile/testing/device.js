import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

export const HOME = { lat: 46, lng: 8 };

/** What the phone reports. A null `position` means that location is denied. */
export const device = {};

export const resetDevice = () =>
  Object.assign(device, {
    position: HOME,
    isLocationOn: true,
    isPrecise: true,
    isOnline: true,
    region: 'CH',
  });

resetDevice();

const listeners = new Set();

function listen(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function setOnline(isOnline) {
  device.isOnline = isOnline;
  listeners.forEach((listener) => listener());
}

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: device.isOnline }),
  useNetworkState: () => ({ isConnected: useSyncExternalStore(listen, () => device.isOnline) }),
};

// An approximate location counts as granted.
const accuracy = () =>
  Platform.OS === 'android'
    ? { android: { accuracy: device.isPrecise ? 'fine' : 'coarse' } }
    : { ios: { scope: 'whenInUse', accuracy: device.isPrecise ? 'full' : 'reduced' } };

const permission = async () => ({
  status: device.position ? 'granted' : 'denied',
  granted: Boolean(device.position),
  ...accuracy(),
});

export const location = {
  hasServicesEnabledAsync: async () => device.isLocationOn,
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync: permission,
  getCurrentPositionAsync: async () => ({
    coords: { latitude: device.position.lat, longitude: device.position.lng },
  }),
};
