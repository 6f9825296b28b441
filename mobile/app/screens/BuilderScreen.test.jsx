import { act, fireEvent, screen } from '@testing-library/react-native';
import { device } from '../../testing/device';
import { localServices } from '../../testing/localServices';
import { press, renderApp } from '../../testing/renderApp';
import { ServiceError } from '../api/http';

const COULD_NOT_BUILD = "Couldn't build this route — try removing a segment";

async function openWithPicks(route) {
  const view = await renderApp({ services: route && { route } });
  await press('Find twisties');
  for (const name of ['Corkscrew', 'Winter Pass', 'Farm Lane']) {
    await press(`Add ${name} to the route`);
  }
  await press(/^Open Route Builder/);
  return view;
}

const status = () => screen.getByTestId('route-status').props.children;
const order = () => screen.getAllByTestId(/^pick-/).map(({ props }) => props.testID.slice(5));

test('a round trip builds from the current location, and an edit makes it stale', async () => {
  await openWithPicks();
  expect(screen.getByText('Current location')).toBeTruthy();
  expect(screen.queryByText('To')).toBeNull();
  await press('Build');
  expect(status()).toBe('Built');
  expect(screen.getByLabelText('Twisty share: 23%')).toBeTruthy();
  await press('Avoid tolls', 'switch');
  expect(status()).toBe('Stale');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('picks move, reverse and come back by undo, and the draft survives a restart', async () => {
  const view = await openWithPicks();
  await press(/^3\. Farm Lane/);
  await press('Move up Farm Lane');
  expect(order()).toEqual(['corkscrew', 'farm-lane', 'winter-pass']);
  await press('Reverse');
  await press('Remove Farm Lane from the route');
  expect(order()).toEqual(['winter-pass', 'corkscrew']);
  await press('Undo');
  view.unmount();
  await renderApp();
  await press(/^Open Route Builder/);
  expect(order()).toEqual(['winter-pass', 'farm-lane', 'corkscrew']);
});

test('a build that finishes after an edit does not mark the route built', async () => {
  let finish;
  await openWithPicks(
    (waypoints) =>
      new Promise((resolve) => (finish = () => resolve(localServices().route(waypoints)))),
  );
  await press('Build');
  await press('Remove Corkscrew from the route');
  await act(async () => finish());
  expect(status()).toBe('Draft');
  expect(screen.getByRole('button', { name: 'Build' })).toBeTruthy();
});

test('a refusal marks the road at fault and keeps the draft', async () => {
  await openWithPicks(async () => ({ refusal: { code: 'no_route', segmentId: 'winter-pass' } }));
  await press('Build');
  expect(screen.getByText(COULD_NOT_BUILD)).toBeTruthy();
  expect(screen.getByLabelText(/^2\. Winter Pass.*can't be routed/)).toBeTruthy();
  expect(order()).toHaveLength(3);
  await press('Remove Winter Pass from the route');
  expect(screen.queryByText(COULD_NOT_BUILD)).toBeNull();
});

test.each([
  [{ code: 'timeout' }, COULD_NOT_BUILD],
  [{ code: 'origin_off_road' }, /^The start is over 2 km from any road/],
  [new ServiceError({ code: 'offline' }), "You're offline"],
  [new ServiceError({ code: 'unreachable' }), /^Can't reach the server/],
])('a failed build says why: %o', async (failure, message) => {
  await openWithPicks(async () => {
    if (failure instanceof Error) throw failure;
    return { refusal: failure };
  });
  await press('Build');
  expect(screen.getByText(message)).toBeTruthy();
  expect(order()).toHaveLength(3);
});

test('with location denied, the ends are found by name and can be swapped', async () => {
  device.position = null;
  await openWithPicks();
  await press('Build');
  expect(screen.getByText('Choose where the ride starts.')).toBeTruthy();
  await press('One-way', 'radio');
  for (const [end, typed, found] of [
    [/^From/, 'upper', 'Upper Village'],
    [/^To/, 'LOW', 'Lower Town'],
  ]) {
    await press(end);
    fireEvent.changeText(screen.getByLabelText('Search a place or address'), typed);
    await press(found);
  }
  await press('Swap start and destination');
  expect(screen.getByLabelText('From: Lower Town')).toBeTruthy();
  await press('Build');
  expect(status()).toBe('Built');
});
