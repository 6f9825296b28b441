import { act, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { addStops, placeStop } from '../../../core/draft.js';
import { placeAt } from '../../../core/place.js';
import {
  choosePlace,
  draftThrough,
  heldBack,
  openBuilder,
  openDraft,
  order,
  status,
} from '../../testing/builderSteps';
import { device, HOME, setOnline } from '../../testing/device';
import { SEGMENTS } from '../../testing/fixedSegments';
import { localServices } from '../../testing/localServices';
import { drawnLines, tapMap } from '../../testing/mapActions';
import { press, renderApp } from '../../testing/renderApp';
import { http, ServiceError } from '../api/http';
import { route as serverRoute } from '../api/routing';

const COULD_NOT_BUILD = "Couldn't build this route — try removing a segment";
const LUNCH = placeStop('lunch', { ...placeAt({ lat: 46.03, lng: 8.1 }), label: 'The Inn' });

const refusing = (refusal) => ({ route: async () => ({ refusal }) });
const latitudesOf = (route) => route.mock.lastCall[0].map(({ lat }) => lat);

afterEach(() => jest.restoreAllMocks());

test('a round trip builds from the current location, and an edit makes it stale', async () => {
  const { route } = await openDraft();
  expect(screen.getByLabelText('From, and back to: Current location')).toBeTruthy();
  expect(screen.queryByText('To')).toBeNull();
  await press('Build');
  expect(route.mock.lastCall[1]).toMatchObject({ optimise: true, links: 'twisty' });
  expect(status()).toBe('Built');
  expect(screen.getByLabelText('Twisty share: 23%')).toBeTruthy();

  await press('Direct', 'radio');
  expect(status()).toBe('Stale');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  await press('Twisty', 'radio');
  expect(status()).toBe('Built');
});

test('picks move, reverse and come back by undo, and the draft survives a restart', async () => {
  const view = await openDraft();
  await press(/^3\. Farm Lane/);
  await press('Move up Farm Lane');
  expect(order()).toEqual(['corkscrew', 'farm-lane', 'winter-pass']);
  expect(screen.getByRole('switch', { name: 'Optimise order' })).not.toBeChecked();
  await press('Reverse');
  await press('Remove Farm Lane from the route');
  expect(order()).toEqual(['winter-pass', 'corkscrew']);
  await press('Undo');
  view.unmount();
  await renderApp();
  await openBuilder();
  expect(order()).toEqual(['winter-pass', 'farm-lane', 'corkscrew']);
});

test('an unpicked road near the route is added from the map', async () => {
  await openDraft(draftThrough([SEGMENTS[0], SEGMENTS[4]]));
  await tapMap(SEGMENTS[1].geometry[50]);
  await press('Add to route');
  expect(order()).toEqual(['corkscrew', 'farm-lane', 'winter-pass']);
});

test('a flipped road is entered at its other end, until it is left to the router again', async () => {
  const { route } = await openDraft(draftThrough([SEGMENTS[0]]));
  await press('Build');
  const [, south, north] = latitudesOf(route);
  await press(/^1\. Corkscrew/);
  expect(screen.getByText(/northbound$/)).toBeTruthy();
  await press('Ride Corkscrew the other way');
  expect(screen.getByText(/southbound$/)).toBeTruthy();
  await press('Build');
  expect(latitudesOf(route)).toEqual([HOME.lat, north, south, HOME.lat]);
  expect(route.mock.lastCall[0][1].either).toBe(false);
  await press(/^1\. Corkscrew/);
  await press('Either way');
  await press('Build');
  expect(route.mock.lastCall[0][1].either).toBe(true);
});

test('a searched place and a pin are stops among the roads, up to ten', async () => {
  const eight = Array.from({ length: 8 }, (_, n) => ({ ...LUNCH, id: `lunch-${n}` }));
  const { route } = await openDraft(addStops(draftThrough([SEGMENTS[0]]), eight));
  await press('Add a stop');
  expect(screen.getByText(/^Stop 9 of up to 10/)).toBeTruthy();
  await press('Use this spot');
  await choosePlace('Add a stop', 'Lower Town');
  await press(/^J\. Stop at Lower Town/);
  await press('Move up Lower Town');
  await press('Build');
  expect(status()).toBe('Built');
  expect(route.mock.lastCall[0].at(-3)).toEqual({ lat: 45.98, lng: 8.1 });
  await press('Add a stop');
  expect(screen.getByText(/^A route holds up to 10 stops/)).toBeTruthy();
});

test('the summary tells of repeats, turn-arounds and all that the router noticed', async () => {
  const notices = [
    { code: 'toll' },
    { code: 'seasonal', segmentId: 'winter-pass' },
    { code: 'closed', segmentId: 'winter-pass' },
    { code: 'stop_off_road', stopIndex: 0, distanceM: 1900 },
    { code: 'from_a_newer_server' },
  ];
  const faults = { notices, repeatedM: 12_000, turnArounds: [{ ...HOME, atM: 900 }] };
  await openDraft(addStops(draftThrough(), [LUNCH]), {
    route: async (stops) => ({
      route: { ...(await localServices().route(stops)).route, ...faults },
    }),
  });
  await press('Build');
  expect(screen.getByTestId('drawbacks')).toHaveTextContent(
    '12 km repeated · 1 turn-around · Toll · Closed road · Stop off the road',
  );
  expect(screen.getByText(/^This route has a toll/)).toHaveTextContent(
    'This route has a toll. Winter Pass is closed when you leave. Remove it, or leave at ' +
      'another time. The road ends 1.9 km short of The Inn.',
  );
});

describe('the start', () => {
  test.each([
    ['a build', {}],
    ['a failed build', refusing({ code: 'no_route' })],
  ])('follows the device after %s', async (name, services) => {
    const { route } = await openDraft(undefined, services);
    await press('Build');
    device.position = { lat: 46.2, lng: 8 };
    await press('Remove Farm Lane from the route');
    await press('Build');
    expect(route.mock.lastCall[0][0]).toEqual(device.position);
    expect(screen.getByLabelText('From, and back to: Current location')).toBeTruthy();
  });

  test('is not replaced by a fix that comes late', async () => {
    await openDraft();
    const slowFix = heldBack(Location.getCurrentPositionAsync);
    jest.spyOn(Location, 'getCurrentPositionAsync').mockImplementationOnce(slowFix);
    await press(/^From/);
    await choosePlace('Current location', 'Upper Village');
    await slowFix.release();
    expect(screen.getByLabelText('From, and back to: Upper Village')).toBeTruthy();
  });

  test('shows that a fix is on its way', async () => {
    await openDraft();
    jest.spyOn(Location, 'getCurrentPositionAsync').mockImplementationOnce(heldBack());
    await press(/^From/);
    await press('Current location');
    expect(screen.getByRole('button', { name: 'Finding you…' })).toBeBusy();
  });

  test('swaps with an empty destination, and Save and Weather say what is missing', async () => {
    await openDraft();
    await press('One-way', 'radio');
    await press('Weather');
    expect(screen.getByText('Choose a destination, or make it a round trip.')).toBeTruthy();
    await press('Swap start and destination');
    expect(screen.getByLabelText('From: Choose a start')).toBeTruthy();
    expect(screen.getByLabelText('To: Current location')).toBeTruthy();
    await press('Save');
    expect(screen.getByText('Choose where the ride starts.')).toBeTruthy();
  });

  test('is found by name with location denied', async () => {
    device.position = null;
    await openDraft();
    await press('Build');
    expect(screen.getByText('Choose where the ride starts.')).toBeTruthy();
    await press('One-way', 'radio');
    await choosePlace(/^From/, 'Upper Village');
    await choosePlace(/^To/, 'Lower Town');
    await press('Swap start and destination');
    expect(screen.getByLabelText('From: Lower Town')).toBeTruthy();
    await press('Build');
    expect(status()).toBe('Built');
  });
});

describe('Undo', () => {
  test('after New route twice brings the picks back', async () => {
    await openDraft();
    await press('New route');
    await press('New route');
    await press('Undo');
    expect(order()).toHaveLength(3);
  });

  test('after New route keeps a road that was picked since', async () => {
    await openDraft(draftThrough([SEGMENTS[0]]));
    await press('New route');
    await press('Add roads');
    await press('Find twisties');
    await press('Add Farm Lane to the route');
    await press('Undo');
    await openBuilder();
    expect(order()).toEqual(['corkscrew', 'farm-lane']);
  });

  test('brings back the figures and the line that went with the last road', async () => {
    await openDraft(draftThrough([SEGMENTS[0]]));
    await press('Build');
    const reachesHome = () =>
      drawnLines().some(({ coordinates }) => coordinates[0].longitude === HOME.lng);
    await press('Remove Corkscrew from the route');
    expect([status(), screen.queryByLabelText(/^Distance/), reachesHome()]).toEqual([
      'Draft',
      null,
      false,
    ]);
    await press('Undo');
    expect([status(), reachesHome()]).toEqual(['Built', true]);
  });
});

describe('a build', () => {
  test('that finishes after an edit does not mark the route built', async () => {
    const route = heldBack(localServices().route);
    await openDraft(undefined, { route });
    await press('Build');
    await press('Remove Corkscrew from the route');
    await route.release();
    expect(status()).toBe('Draft');
    expect(screen.getByRole('button', { name: 'Build' })).toBeTruthy();
  });

  test('that fails after Back is told there, and in the Builder', async () => {
    const route = heldBack(refusing({ code: 'no_route' }).route);
    await openDraft(undefined, { route });
    await press('Build');
    await press('Back');
    await route.release();
    expect(screen.getByText(COULD_NOT_BUILD)).toBeTruthy();
    await openBuilder();
    expect(screen.getAllByText(COULD_NOT_BUILD)).toHaveLength(2);
  });

  test('that is refused marks the road at fault and keeps the draft', async () => {
    await openDraft(undefined, refusing({ code: 'no_route', segmentId: 'winter-pass' }));
    await press('Build');
    expect(screen.getByText(COULD_NOT_BUILD)).toBeTruthy();
    expect(screen.getByLabelText(/^2\. Winter Pass.*can't be routed/)).toBeTruthy();
    await press('Remove Winter Pass from the route');
    expect(screen.queryByText(COULD_NOT_BUILD)).toBeNull();
  });

  test.each([
    [{ code: 'timeout' }, COULD_NOT_BUILD],
    [{ code: 'origin_off_road' }, /^The start is over 2 km from any road/],
    [{ code: 'origin_cut_off' }, /^No road leads from the start/],
    [{ code: 'stop_cut_off', stopIndex: 0 }, 'No road leads to The Inn. Remove that stop.'],
    [{ code: 'retired_segment', segmentId: 'corkscrew' }, /^Corkscrew can no longer be ridden/],
  ])('that is refused names the cause: %o', async (refusal, message) => {
    await openDraft(addStops(draftThrough(), [LUNCH]), refusing(refusal));
    await press('Build');
    expect(screen.getByText(message)).toBeTruthy();
    expect(order()).toHaveLength(4);
  });

  test('says that the rider is offline only while they are', async () => {
    await openDraft(undefined, {
      route: () => Promise.reject(new ServiceError({ code: 'offline' })),
    });
    act(() => setOnline(false));
    await press('Build');
    expect(screen.getByText("You're offline")).toBeTruthy();
    await act(async () => setOnline(true));
    expect(screen.queryByText("You're offline")).toBeNull();
  });

  test('takes a reply that is no route for a failure', async () => {
    jest.spyOn(http, 'post').mockResolvedValue({});
    await openDraft(undefined, { route: serverRoute });
    await press('Build');
    expect(screen.getByText(/^Can't reach the server/)).toBeTruthy();
    expect(status()).toBe('Draft');
  });
});
