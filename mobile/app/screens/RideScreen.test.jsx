import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import { setAvoid } from '../../../core/draft.js';
import { flatRouteOf } from '../../../core/route.js';
import { crossCountryReply, madeUpPlan, spot } from '../../../core/testing/madeUpRoute.js';
import { device, setOnline } from '../../testing/device';
import { press, renderApp, settle } from '../../testing/renderApp';
import { deliverLocations, phone } from '../../testing/rideDevice';
import { RideButtons } from '../components/RideButtons';
import { useResumeOffer } from '../hooks/useResumeOffer';
import { readUnfinishedRide, rideLogs } from '../storage/rides';
import { RideScreen } from './RideScreen';

jest.mock('../storage/largeStore', () => ({
  largeStore: require('@react-native-async-storage/async-storage'),
}));

// prettier-ignore
const ROUTE = madeUpPlan([[0, 0], [1000, 0], [1000, 1000], [1000, 1500]], { turns: { 1: 'left' }, picks: { a: [1, 2] } });

const Stack = createNativeStackNavigator();
let reroute;
let ts;

beforeEach(() => {
  ts = 0;
  reroute = jest.fn(async (waypoints) => ({
    route: crossCountryReply(flatRouteOf(ROUTE), { waypoints }),
  }));
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function openApp(route = ROUTE) {
  function Home() {
    useResumeOffer();
    return <RideButtons route={route} />;
  }
  const children = (
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Ride" component={RideScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
  return renderApp({ services: { route: reroute }, children });
}

async function startRide() {
  phone.background = 'granted';
  const view = await openApp();
  await press('Start');
  return view;
}

/** Delivers one batch of locations, 20 m and a second apart, with iOS's mark for no heading. */
async function rideFrom(from, to) {
  const count = Math.hypot(to[0] - from[0], to[1] - from[1]) / 20;
  const locations = Array.from({ length: count }, (_, i) => {
    const [longitude, latitude] = spot(from.map((m, k) => m + ((to[k] - m) * (i + 1)) / count));
    const coords = { latitude, longitude, accuracy: 5, speed: 20, heading: -1 };
    return { coords, timestamp: (ts += 1000) };
  });
  await act(() => deliverLocations(locations));
  await settle();
}

const savedLogs = async () => (await rideLogs.readAll()).values;

test('Start is disabled, with the reason, for a stale route or without location', async () => {
  const { unmount } = await openApp(setAvoid(ROUTE, { tolls: true }));
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  expect(screen.getByText('Build the route again to ride it.')).toBeTruthy();
  unmount();

  device.position = null;
  const openSettings = jest.spyOn(Linking, 'openSettings');
  await openApp();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  await press('Open Settings', 'link');
  expect(openSettings).toHaveBeenCalled();
});

test('background location is explained and asked for at Start, and not before', async () => {
  await openApp();
  await press('Start');
  expect(phone.background).toBe('undetermined');
  await press('Continue');
  expect(phone.runningTask.options).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Twisty is guiding you' },
  });
  expect(phone.audioMode).toMatchObject({ shouldPlayInBackground: true, playsInSilentMode: true });
  expect(phone.isAwake).toBe(true);
});

test('the task waits until the app is back from the permission screen', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  await openApp();
  await press('Start');
  AppState.currentState = 'background';
  await press('Continue');
  expect([phone.runningTask, phone.watcher]).toEqual([null, null]);
  AppState.currentState = 'active';
  listen.mock.lastCall[1]('active');
  await settle();
  expect(phone.runningTask).not.toBeNull();
});

test.each([
  ['is refused', { backgroundAnswer: 'denied' }],
  ['cannot start', { taskRefusal: new Error('Location updates are unavailable') }],
])('where the background task %s, guidance runs in front and says so', async (_, state) => {
  Object.assign(phone, state);
  await openApp();
  await press('Start');
  await press('Continue');
  await rideFrom([0, 0], [200, 0]);
  expect(screen.getByText('800 m')).toBeTruthy();
  expect(screen.getByText('Guidance runs only while this screen is open.')).toBeTruthy();
  await press('End');
  await press('End ride');
  expect(phone.watcher).toBeNull();
});

test('a whole ride is spoken, saves one log, and stops the task', async () => {
  await startRide();
  await rideFrom([-20, 0], [1000, 0]);
  await rideFrom([1000, 0], [1000, 1500]);
  expect(phone.spoken).toEqual([
    'depart 0.',
    expect.stringMatching(/^In 2[24]0 metres, left 1\.$/),
    expect.stringMatching(/^In 2[24]0 metres, Arrive at your destination\.$/),
    'You have arrived.',
  ]);
  expect(phone.players[0].plays).toBe(4);
  expect(phone.runningTask).toBeNull();
  await press('Done');
  expect(await savedLogs()).toEqual([
    expect.objectContaining({ routeId: ROUTE.id, rerouteCount: 0 }),
  ]);
  expect(await readUnfinishedRide()).toBeNull();
  expect(phone.isAwake).toBe(false);
});

test('prompts use the chosen units, and Mute silences both voice and chime', async () => {
  device.region = 'US';
  await startRide();
  await rideFrom([0, 0], [900, 0]);
  expect(phone.spoken.at(-1)).toMatch(/^In 7\d0 feet, left/);
  await press('Mute', 'switch');
  const heard = [phone.spoken.length, phone.players[0].plays];
  await rideFrom([1000, 0], [1000, 1500]);
  expect(screen.getByText('You have arrived')).toBeTruthy();
  expect([phone.spoken.length, phone.players[0].plays]).toEqual(heard);
});

test('a re-route waits for the connection, and a road that is refused can be skipped', async () => {
  reroute.mockImplementationOnce(async () => ({ refusal: { segmentId: 'a' } }));
  await startRide();
  act(() => setOnline(false));
  await rideFrom([0, 0], [0, -200]);
  expect(screen.getByText(/^You're offline. Head back/)).toBeTruthy();
  expect(reroute).not.toHaveBeenCalled();
  act(() => setOnline(true));
  await screen.findByText("Can't find a way to Road a. Skip it to go on.");

  await press('Skip road');
  await press('Skip');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10_000);
  await rideFrom([0, -200], [0, -220]);
  expect(reroute.mock.lastCall[0]).toHaveLength(2);
  expect(screen.getByTestId('ride-guiding')).toBeTruthy();
});

test('on Android with timers paused, the rider is still told when fixes stop', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  await startRide();
  expect(request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
  const clock = phone.players.at(-1);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 20_000);
  act(() => clock.playbackStatusUpdate());
  expect(phone.spoken).toEqual(['GPS signal lost.']);
  await press('End');
  await press('End ride');
  expect(clock.isReleased).toBe(true);
});

test('a ride that the app was killed in resumes where it was, and still saves one log', async () => {
  const { unmount } = await startRide();
  await rideFrom([0, 0], [1000, 0]);
  await rideFrom([1000, 0], [1000, 900]);
  const task = phone.runningTask;
  unmount();

  // The system may wake the task with no app to guide, and it then stops itself.
  phone.runningTask = task;
  await deliverLocations([]);
  expect(phone.runningTask).toBeNull();

  await openApp();
  // Android's Back must not count as End ride.
  fireEvent(await screen.findByText('Resume your ride?'), 'requestClose');
  await settle();
  await press('Resume');
  expect(screen.getByLabelText('Roads: 1 of 1')).toBeTruthy();
  await rideFrom([1000, 900], [1000, 1500]);
  const [log, ...others] = await savedLogs();
  expect(others).toEqual([]);
  expect(Math.abs(log.distanceM - 2500)).toBeLessThan(50);
});

test('a ride that cannot resume without location is kept for the next start', async () => {
  const { unmount } = await startRide();
  await rideFrom([0, 0], [200, 0]);
  unmount();
  device.position = null;
  await openApp();
  await press('Resume');
  expect(await savedLogs()).toEqual([]);
  expect(await readUnfinishedRide()).not.toBeNull();
});

test('declining to resume saves the log of what was ridden, and does not ask again', async () => {
  const { unmount } = await startRide();
  await rideFrom([0, 0], [200, 0]);
  unmount();
  await openApp();
  await press('End ride');
  expect(await savedLogs()).toHaveLength(1);
  expect(await readUnfinishedRide()).toBeNull();
});

test('a preview needs no location, recovers from a wrong turn, and stores nothing', async () => {
  device.position = null;
  jest.useFakeTimers({ advanceTimers: true });
  await openApp();
  await press('Preview ride');
  await press('Preview ×1');
  await press('Wrong turn');
  for (let i = 0; i < 100 && !screen.queryByText('You have arrived'); i++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  expect(reroute).toHaveBeenCalled();
  expect(screen.getByLabelText('Roads: 1 of 1')).toBeTruthy();
  await press('Done');
  expect([await savedLogs(), await readUnfinishedRide()]).toEqual([[], null]);
  expect([phone.runningTask, phone.watcher]).toEqual([null, null]);
});
