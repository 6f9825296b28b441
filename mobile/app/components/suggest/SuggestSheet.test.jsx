import { screen } from '@testing-library/react-native';
import { draftThrough, order, status } from '../../../testing/builderSteps';
import { device, HOME } from '../../../testing/device';
import { SEGMENTS } from '../../../testing/fixedSegments';
import { localServices } from '../../../testing/localServices';
import { moveMap } from '../../../testing/mapActions';
import { press, renderApp } from '../../../testing/renderApp';
import { draftRecord } from '../../context/DraftContext';

const shownRide = () => screen.getByTestId('suggested-ride');

async function openApp() {
  const suggest = jest.fn(localServices().suggest);
  const view = await renderApp({ services: { suggest } });
  return { ...view, startAsked: () => suggest.mock.lastCall[0].waypoints[0] };
}

test('three taps give a built ride from the rider, and the time is remembered', async () => {
  const { unmount, startAsked } = await openApp();
  await press('Suggest a ride');
  await press('3 hours', 'radio');
  await press('Use this ride');
  expect(startAsked()).toEqual(HOME);
  expect([status(), ...order()]).toEqual(['Built', 'corkscrew']);
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();

  unmount();
  await openApp();
  await press('Suggest a ride');
  expect(screen.getByRole('button', { name: 'Find 3-hour rides' })).toBeTruthy();
});

test('each ride tells its roads and curves, and More gives others until there are none', async () => {
  await openApp();
  await press('Suggest a ride');
  await press('Find 2-hour rides');
  expect(shownRide()).toHaveTextContent(/^Corkscrew\d+% twisty · 85 curves$/);
  await press(/^Ride 2/, 'radio');
  expect(shownRide()).toHaveTextContent(/^Winter Pass/);
  await press('More');
  expect(screen.getAllByRole('radio', { name: /^Ride \d/ })).toHaveLength(2);
  await press('More');
  await press('Back to the first rides');
  expect(shownRide()).toHaveTextContent(/^Corkscrew/);
});

test("without location, rides start at the map's centre, wherever they then move the map", async () => {
  device.position = null;
  const { startAsked } = await openApp();
  await moveMap([8.05, 46.01], 12);
  await press('Suggest a ride');
  expect(screen.getByText(/starts at the middle of the map/)).toBeTruthy();
  await press('1 hour', 'radio');
  const start = startAsked();
  expect(start.lng).toBeCloseTo(8.05);
  await moveMap([8.3, 46.3], 12);
  await press('Change the riding time: 1 hour');
  await press('2 hours', 'radio');
  expect(startAsked()).toEqual(start);
});

test('unsaved picks are not replaced without a question', async () => {
  await draftRecord.write(draftThrough([SEGMENTS[4]]));
  await openApp();
  await press('Suggest a ride');
  await press('1 hour', 'radio');
  await press('Use this ride');
  await press('Keep mine');
  expect((await draftRecord.read()).plan.stops[0].segment.id).toBe('farm-lane');
  await press('Use this ride');
  await press('Replace');
  expect(order()).toEqual(['corkscrew']);
});
