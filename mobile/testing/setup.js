// Stand-ins for native modules. A test changes what they report through testing/device.js.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { resetDevice } from './device';
import { resetPhone } from './rideDevice';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('./sheetStandIn'));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('react-native-maps', () => require('./mapsStandIn'));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: require('./device').device.region }],
}));
jest.mock('expo-network', () => require('./device').network);
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  ...require('./device').location,
  ...require('./rideDevice').rideLocation,
}));
jest.mock('expo-task-manager', () => require('./rideDevice').taskManager);
jest.mock('expo-speech', () => require('./rideDevice').speech);
jest.mock('expo-audio', () => require('./rideDevice').audio);
jest.mock('expo-keep-awake', () => require('./rideDevice').keepAwake);
jest.mock('@expo/vector-icons/MaterialIcons', () =>
  Object.assign(() => null, { loadFont: async () => {} }),
);

configure({ asyncUtilTimeout: 10_000 });

// The library's own clean-up waits a turn first, in which timers would update the app outside act().
afterEach(cleanupAsync);

beforeEach(async () => {
  resetDevice();
  resetPhone();
  await AsyncStorage.clear();
});
