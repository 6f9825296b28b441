import { useSyncExternalStore } from 'react';

export const HOME = { lat: 46, lng: 8 };

/** What the phone reports. A null `position` means that location is denied. */
export const device = {};

export const resetDevice = () =>
  Object.assign(device, { position: HOME, isOnline: true, region: 'CH' });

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

const permission = async () => ({
  status: device.position ? 'granted' : 'denied',
  granted: Boolean(device.position),
});

export const location = {
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync: permission,
  getCurrentPositionAsync: async () => ({
    coords: { latitude: device.position.lat, longitude: device.position.lng },
  }),
};
