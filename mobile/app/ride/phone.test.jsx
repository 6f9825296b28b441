// A ride on the phone's own modules.
import { act, render, screen } from '@testing-library/react-native';
import { AppState, Linking, PermissionsAndroid, Platform, Text } from 'react-native';
import { device } from '../../testing/device';
import { press, settle } from '../../testing/renderApp';
import { destroyActivity, phone, pressHeadsetPause, tickPlayers } from '../../testing/rideDevice';
import { endRide, openApp, rideFrom, startRide } from '../../testing/riding';
import { toFix } from './toFix';
import { withLiveSpeech } from './withLiveSpeech';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: () => require('../../testing/rideDevice').reloadAppAsync(),
}));
jest.mock('../storage/largeStore', () => ({
  largeStore: require('@react-native-async-storage/async-storage'),
}));

afterEach(() => jest.restoreAllMocks());

/** Returns the mock of the request for notifications. */
function onAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  return jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
}

test('with location allowed only while in use, guidance goes on with the screen locked', async () => {
  await startRide();
  AppState.currentState = 'background';
  await rideFrom([0, 0], [900, 0]);
  expect(phone.spoken.at(-1)).toMatch(/left 1/);
  expect(phone.runningTask.options.pausesUpdatesAutomatically).toBe(false);
  expect(phone.audioMode).toMatchObject({ shouldPlayInBackground: true, playsInSilentMode: true });
  expect(phone.isAwake).toBe(true);
});

test("the task waits until the app is back from Android's question about notifications", async () => {
  const request = onAndroid().mockImplementation(
    async () => (AppState.currentState = 'background'),
  );
  const listen = jest.spyOn(AppState, 'addEventListener');
  await startRide();
  expect(request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
  expect([phone.runningTask, phone.watcher]).toEqual([null, null]);
  AppState.currentState = 'active';
  listen.mock.lastCall[1]('active');
  await settle();
  expect(phone.runningTask).not.toBeNull();
});

test('where the task cannot start, guidance runs in front and says so', async () => {
  phone.taskRefusal = new Error('Location updates are unavailable');
  await startRide();
  await rideFrom([0, 0], [200, 0]);
  expect(screen.getByText('800 m')).toBeTruthy();
  expect(screen.getByText('Guidance runs only while this screen is open.')).toBeTruthy();
  await endRide();
  expect(phone.watcher).toBeNull();
});

test.each([
  ['android', { isLocationOn: false }, 'Location is switched off', 'sendIntent'],
  ['ios', { isLocationOn: false }, 'Location is switched off', 'openSettings'],
  ['android', { isPrecise: false }, 'Precise location is off', 'openSettings'],
  ['ios', { isPrecise: false }, 'Precise location is off', 'openSettings'],
])('on %s with %j, Start says so and leads to the setting', async (system, state, title, way) => {
  if (system === 'android') onAndroid();
  const open = jest.spyOn(Linking, way).mockClear().mockResolvedValue();
  await openApp();
  Object.assign(device, state);
  await press('Start');
  expect(screen.queryByText(title)).toBeTruthy();
  await press('Open Settings');
  expect(open).toHaveBeenCalledTimes(1);
  expect(phone.runningTask).toBeNull();

  Object.assign(device, { isLocationOn: true, isPrecise: true });
  await settle();
  await press('Start');
  expect(screen.getByTestId('ride-guiding')).toBeTruthy();
});

test("on Android, a headset's button pauses the music, and the ride's clock goes on", async () => {
  onAndroid();
  await startRide();
  await rideFrom([-20, 0], [100, 0]);
  pressHeadsetPause();
  expect(phone.isMusicPlaying).toBe(false);

  // Timers are paused with the screen off.
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 20_000);
  act(tickPlayers);
  expect(phone.spoken).toEqual(['depart 0.', 'GPS signal lost.']);
  await endRide();
  expect(phone.players.at(-1).isReleased).toBe(true);
});

test('on Android, an app that is opened again in the same process gets its speech back', async () => {
  onAndroid();
  const Root = withLiveSpeech(() => <Text>The app</Text>);
  render(<Root />);
  expect(screen.getByText('The app')).toBeTruthy();
  screen.unmount();
  destroyActivity();
  render(<Root />);
  await settle();
  expect([phone.hasSpeechEngine, screen.toJSON()]).toEqual([true, null]);
});

test("Android's heading of 0 means none", () => {
  const headingOf = (heading) => toFix({ coords: { heading } }).headingDeg;
  expect([-1, 0, 90].map(headingOf)).toEqual([null, 0, 90]);
  onAndroid();
  expect([0, 90].map(headingOf)).toEqual([null, 90]);
});
