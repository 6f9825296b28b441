import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { withBuild } from '../../../core/building.js';
import { addStops, placeStop, setAvoid } from '../../../core/draft.js';
import { toPoint } from '../../../core/geometry.js';
import { placeAt } from '../../../core/place.js';
import { madeUpPlan, replyAlong, spot } from '../../../core/testing/madeUpRoute.js';
import { device, setOnline } from '../../testing/device';
import { press, settle } from '../../testing/renderApp';
import { phone } from '../../testing/rideDevice';
import {
  CORNER,
  endRide,
  haltAt,
  openApp,
  rideFrom,
  savedLogs,
  startRide,
} from '../../testing/riding';
import { readUnfinishedRide } from '../storage/rides';

jest.mock('../storage/largeStore', () => ({
  largeStore: require('@react-native-async-storage/async-storage'),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('Start is disabled, with the reason, for a stale route or without location', async () => {
  const { unmount } = await openApp(setAvoid(CORNER, { tolls: true }));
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
    expect.objectContaining({ routeId: CORNER.id, rerouteCount: 0 }),
  ]);
  expect(await readUnfinishedRide()).toBeNull();
  expect(phone.isAwake).toBe(false);
});

test('a stop with no name goes by the letter on its pin', async () => {
  const pin = placeStop('pin', placeAt(toPoint(spot([1000, 0]))));
  // prettier-ignore
  const reply = replyAlong([[0, 0], [1000, 0], [1000, 1000], [1000, 1500]], { turns: { 1: 'stop' }, picks: { a: [1, 2] } });
  await startRide(withBuild(addStops(CORNER, [pin]), reply));
  expect(screen.getByText('A')).toBeTruthy();
  await rideFrom([0, 0], [1000, 0]);
  expect(phone.spoken.slice(-2)).toEqual([
    expect.stringMatching(/Stop at A\.$/),
    'You have reached A.',
  ]);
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
  const { reroute } = await startRide();
  reroute.mockImplementationOnce(async () => ({ refusal: { segmentId: 'a' } }));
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

test('a roundabout shows the number of its exit until the exit', async () => {
  const maneuvers = CORNER.build.maneuvers.map((one) =>
    one.type === 'left' ? { ...one, type: 'roundabout', exit: 3, exitAtM: one.atM + 90 } : one,
  );
  await startRide({ ...CORNER, build: { ...CORNER.build, maneuvers } });
  await rideFrom([0, 0], [1000, 0]);
  await rideFrom([1000, 0], [1000, 80]);
  expect(screen.getByTestId('exit', { includeHiddenElements: true })).toHaveTextContent('3');
  await rideFrom([1000, 80], [1000, 120]);
  expect(screen.getByText('Arrive at your destination.')).toBeTruthy();
});

test('on a link, Skip closes the road ahead; the line and its warnings come once online', async () => {
  const { reroute } = await startRide();
  // prettier-ignore
  const round = [[400, 0], [0, 0], [0, -500], [1000, -500], [1000, 0], [1000, 1000], [1000, 1500]];
  const notices = [{ code: 'toll' }, { code: 'unpaved' }];
  const details = { turns: { 0: 'turn-around' }, picks: { a: [4, 5] }, notices };
  reroute.mockResolvedValue({ route: replyAlong(round, details) });
  await rideFrom([0, 0], [400, 0]);
  await haltAt([400, 0]);
  act(() => setOnline(false));
  await press('Skip road');
  expect(screen.getByText('Skip Street 0?')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Skip Road a instead' })).toBeTruthy();
  await press('Skip');
  expect(screen.getByText(/^You're offline, so the line still uses Street 0\./)).toBeTruthy();

  act(() => setOnline(true));
  await screen.findByText('The new route uses gravel, a toll road.');
  expect(phone.spoken.slice(1)).toEqual([
    'No new route yet. The line still uses what you skipped.',
    'The new route uses gravel, a toll road. turn-around 1.',
  ]);
});

test('far from any road, the screen says why there is no new route', async () => {
  const { reroute } = await startRide();
  reroute.mockResolvedValue({ refusal: { code: 'origin_off_road' } });
  await rideFrom([0, 0], [0, -200]);
  expect(screen.getByText(/^You're too far from any known road/)).toBeTruthy();
});

test('ending a ride shows its summary', async () => {
  await startRide();
  await rideFrom([-20, 0], [600, 0]);
  await endRide();
  expect(screen.getByText('Ride ended')).toBeTruthy();
  expect(screen.getByLabelText('Distance: 600 m')).toBeTruthy();
  await press('Done');
  expect(await savedLogs()).toHaveLength(1);
});

test('arriving takes back an open question', async () => {
  await startRide();
  await rideFrom([0, 0], [1000, 0]);
  await press('End');
  await rideFrom([1000, 0], [1000, 1500]);
  await settle();
  expect(screen.queryByText('End this ride?')).toBeNull();
  expect(screen.getByText('You have arrived')).toBeTruthy();
});

test("skipping a round trip's only road at home ends it, with no log", async () => {
  // prettier-ignore
  await startRide(madeUpPlan([[0, 0], [500, 0], [2000, 0], [0, 0]], { picks: { a: [1, 2] } }));
  await haltAt([0, 0]);
  await press('Skip road');
  await press('Skip');
  expect(screen.getByText('Ride ended')).toBeTruthy();
  expect([await savedLogs(), await readUnfinishedRide()]).toEqual([[], null]);
});

async function playToTheEnd() {
  for (let i = 0; i < 100 && !screen.queryByText('You have arrived'); i++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

test('a preview needs no location, recovers from a wrong turn, and stores nothing', async () => {
  device.position = null;
  jest.useFakeTimers({ advanceTimers: true });
  const { reroute } = await openApp();
  await press('Preview ride');
  await press('Preview ×1');
  await press('Wrong turn');
  await playToTheEnd();
  expect(reroute).toHaveBeenCalled();
  expect(screen.getByLabelText('Roads: 1 of 1')).toBeTruthy();
  await press('Done');
  expect([await savedLogs(), await readUnfinishedRide()]).toEqual([[], null]);
  expect([phone.runningTask, phone.watcher]).toEqual([null, null]);
});

test('after a skip, a preview gives the time of what it rode', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  // prettier-ignore
  await openApp(madeUpPlan([[0, 0], [0, 9000], [900, 9000], [1800, 0]], { picks: { a: [1, 2] } }));
  await press('Preview ride');
  await press('Skip road');
  await press('Skip');
  await press('Preview ×1');
  await playToTheEnd();
  expect(screen.getByLabelText(/: 2 min$/)).toBeTruthy();
});
