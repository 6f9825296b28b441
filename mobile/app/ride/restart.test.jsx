// A ride across a restart of the app.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { coordinateAt, measureLine } from '../../../core/geometry.js';
import { decodeLine } from '../../../core/polyline.js';
import { device } from '../../testing/device';
import { press, renderApp, settle } from '../../testing/renderApp';
import { deliverLocations, phone } from '../../testing/rideDevice';
import {
  CORNER,
  endRide,
  openApp,
  rideFrom,
  rideThrough,
  savedLogs,
  startRide,
} from '../../testing/riding';
import VERSION_1 from '../../testing/version1Ride.json';
import { readUnfinishedRide } from '../storage/rides';
import { routeStore } from '../storage/routeStore';

jest.mock('../storage/largeStore', () => ({
  largeStore: require('@react-native-async-storage/async-storage'),
}));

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

test('declining to resume saves the log of what was ridden, and does not ask again', async () => {
  const { unmount } = await startRide();
  await rideFrom([0, 0], [200, 0]);
  unmount();
  await openApp();
  await press('End ride');
  expect(await savedLogs()).toHaveLength(1);
  expect(await readUnfinishedRide()).toBeNull();
});

test('a ride that could not resume is kept, and logged when another starts', async () => {
  const { unmount } = await startRide();
  await rideFrom([0, 0], [1000, 0]);
  await rideFrom([1000, 0], [1000, 900]);
  unmount();
  device.isLocationOn = false;
  await openApp();
  await press('Resume');
  await settle();
  await press('Cancel');
  expect(await savedLogs()).toEqual([]);
  expect(await readUnfinishedRide()).not.toBeNull();

  device.isLocationOn = true;
  await settle();
  await press('Start');
  await endRide();
  const distances = (await savedLogs()).map(({ distanceM }) => Math.round(distanceM / 100));
  expect(distances.sort()).toEqual([0, 18]);
});

test('a ride that version 1 stored resumes, and is ridden to its end', async () => {
  await AsyncStorage.multiSet(
    Object.entries(VERSION_1).map(([key, record]) => [key, JSON.stringify(record)]),
  );
  const { id, route } = VERSION_1['twisty/ride'].value;
  const { alongM, fix, startedAt } = VERSION_1['twisty/ride-progress'].value.progress;
  const { reroute } = await openApp();
  await press('Resume');
  expect(screen.getByLabelText('Roads: 1 of 2')).toBeTruthy();
  expect(screen.getByTestId('street')).toHaveTextContent(route.segments[1].name);

  const line = decodeLine(route.polyline);
  const marks = measureLine(line);
  const rest = Array.from({ length: (route.distanceM - alongM) / 20 }, (_, i) =>
    coordinateAt(line, alongM + 20 * (i + 1), marks),
  );
  await rideThrough(rest, { fromTs: fix.ts });
  expect(screen.getByLabelText('Roads: 2 of 2')).toBeTruthy();
  expect(reroute).not.toHaveBeenCalled();
  const [log] = await savedLogs();
  expect(log).toMatchObject({
    id,
    routeId: route.id,
    startedAt: new Date(startedAt).toISOString(),
  });
  expect(Math.abs(log.distanceM - route.distanceM)).toBeLessThan(50);
});

test('from a cold start offline, a saved route is ridden, and resumed after another', async () => {
  device.isOnline = false;
  await routeStore.save({ ...CORNER, name: 'Sunday' });
  const offline = () => Promise.reject(Object.assign(new Error('offline'), { code: 'offline' }));
  const catalogue = { search: offline, byIds: offline, coverage: offline };
  const services = { catalogue, route: offline, forecast: offline, geocode: offline };
  const { unmount } = await renderApp({ services });
  fireEvent.press(await screen.findByText('Routes'));
  fireEvent.press(await screen.findByText('Sunday'));
  await press('Start');
  await rideFrom([0, 0], [1000, 0]);
  await rideFrom([1000, 0], [1000, 900]);
  expect(screen.getByText("You're offline. Guiding on the stored route.")).toBeTruthy();
  unmount();

  await renderApp({ services });
  await press('Resume');
  await rideFrom([1000, 900], [1000, 1500]);
  expect(screen.getByText('You have arrived')).toBeTruthy();
  expect(await savedLogs()).toHaveLength(1);
});
