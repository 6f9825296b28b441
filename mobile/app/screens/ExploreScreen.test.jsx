import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { moveBy } from '../../../core/geometry.js';
import { decodeLine } from '../../../core/polyline.js';
import { builtRoute } from '../../../core/testing/savedRoutes.js';
import { device } from '../../testing/device';
import { SEGMENTS, zigzagSegment } from '../../testing/fixedSegments';
import { localServices } from '../../testing/localServices';
import { BLUES, blueLines, drawnLines, moveMap, tapMap } from '../../testing/mapActions';
import { drawLine } from '../../testing/mapsStandIn';
import { press, renderApp } from '../../testing/renderApp';
import { ServiceError } from '../api/http';
import { draftRecord } from '../context/DraftContext';

const [CORKSCREW] = SEGMENTS;

async function search(options) {
  const view = await renderApp(options);
  await press('Find twisties');
  return view;
}

const withCatalogue = (changes) => ({
  services: { catalogue: { ...localServices().catalogue, ...changes } },
});
const withSearch = (replacement) => withCatalogue({ search: replacement });
const sheet = () => screen.getByTestId('segment-sheet');

test("the phone's map is Google's, with darker roads wider and on top of a white casing", async () => {
  await search();
  expect(screen.getByTestId('map').props.provider).toBe('google');
  const lines = blueLines().reverse();
  expect(lines.map(({ strokeColor }) => strokeColor)).toEqual(BLUES);
  expect(lines.map(({ strokeWidth }) => Math.floor(strokeWidth))).toEqual([3, 4, 5, 6, 7]);
  expect(lines.map(({ zIndex }) => zIndex)).toEqual([4, 5, 6, 7, 8]);
  const casings = screen.getAllByTestId('polyline').filter(({ props }) => props.zIndex === 3);
  expect(casings.map(({ props }) => props.strokeColor)).toEqual(Array(5).fill('#FFFFFF'));
});

test('a tap within a fingertip of a line opens its sheet, and one far from any closes it', async () => {
  await search();
  await tapMap(moveBy(CORKSCREW.geometry[50], 270, 1200));
  const details = within(sheet());
  expect(details.getByText('85')).toBeTruthy();
  expect(details.getByText('2 km · 85 curves')).toBeTruthy();
  expect(details.getByText(/turns about 2,550° per kilometre/)).toBeTruthy();
  await tapMap(moveBy(CORKSCREW.geometry[50], 270, 2500));
  expect(screen.queryByTestId('segment-sheet')).toBeNull();
});

test('selecting and adding a road redraws only that road', async () => {
  await search();
  drawLine.mockClear();
  await tapMap(CORKSCREW.geometry[50]);
  await press('Add to route');
  const starts = drawLine.mock.calls.map(([{ coordinates }]) => coordinates[0].longitude);
  expect(starts).toEqual(Array(6).fill(CORKSCREW.geometry[0][0]));
});

test('new lines and pins only ever join the end of the map, as Android needs', async () => {
  const drawn = () => screen.getAllByTestId(/^(polyline|marker)$/);
  await search();
  await press(/^Wild/, 'radio');
  await press('Add Corkscrew to the route');
  const before = drawn();
  await press(/^Flowing/, 'radio');
  expect(drawn()).toHaveLength(before.length + 8);
  expect(before.every((node, index) => drawn()[index] === node)).toBe(true);
});

test('rows and sheets say what kind of road it is, and only a sheet mentions its surface', async () => {
  await search();
  const row = (id) => screen.getByTestId(`result-${id}`);
  expect(row('winter-pass')).toHaveTextContent(/Pass, 1,981 m · Main road · Toll · Closed Oct–May/);
  expect(row('farm-lane')).toHaveTextContent(/Lane · Dead end$/);
  await tapMap(SEGMENTS[1].geometry[0]);
  expect(sheet()).toHaveTextContent(/Pass, 1,981 m · Main road · Toll · Closed Oct–May/);
  expect(screen.queryByText(/Add whole road/)).toBeNull();
  await tapMap(SEGMENTS[4].geometry[0]);
  expect(sheet()).toHaveTextContent(/Surface not recorded/);
});

test('the list holds parts under their road, and sorts by score or by curves', async () => {
  await search();
  const rows = () => screen.getAllByTestId(/^result-/).map(({ props }) => props.testID.slice(7));
  expect(rows()).toEqual(['corkscrew', 'winter-pass', 'high-road', 'farm-lane']);
  await press('Parts of High Road, scoring up to 47');
  const highRoad = ['high-road', 'high-road-1', 'high-road-2'];
  expect(rows()).toEqual(['corkscrew', 'winter-pass', ...highRoad, 'farm-lane']);
  await press(/twisty roads, best first/);
  await press(/Sort by curves/);
  expect(rows()).toEqual(['corkscrew', ...highRoad, 'winter-pass', 'farm-lane']);
  expect(screen.getByText('5 twisty roads, most curves first')).toBeTruthy();
});

test('a whole road takes the place of its picked part, and the badge adds up the picks', async () => {
  await search();
  await press('Add Corkscrew to the route');
  await tapMap(SEGMENTS[3].geometry[0]);
  await press('Add to route');
  await press('Add whole road (4 km)');
  expect(screen.getByRole('button', { name: /2 roads picked, 6 km$/ })).toBeTruthy();
  await press('Remove whole road');
  await press('Close');
  await press('Add High Road to the route');
  await press(/^Parts of High Road/);
  expect(screen.getAllByRole('button', { name: /^Remove High Road/ })).toHaveLength(3);
});

test('a whole road that cannot be fetched is not added, and says why', async () => {
  const byIds = () => Promise.reject(new ServiceError({ code: 'offline' }));
  await search(withCatalogue({ byIds }));
  await press('Add High Road to the route');
  expect(screen.getByText("You're offline")).toBeTruthy();
  expect(screen.getByText('0 picked')).toBeTruthy();
});

test('touching the strip marks that stretch on the map, until the sheet closes', async () => {
  await search();
  await tapMap(CORKSCREW.geometry[50]);
  const strip = screen.getByTestId('twist-strip');
  const halo = () => drawnLines().find(({ strokeWidth }) => strokeWidth === 24);
  fireEvent(strip, 'layout', { nativeEvent: { layout: { width: 320 } } });
  fireEvent(strip, 'responderGrant', { nativeEvent: { locationX: 170 } });
  expect(sheet()).toHaveTextContent(/Scores 8\d, 1.1 km along/);
  expect(halo().coordinates[0].latitude).toBeCloseTo(CORKSCREW.geometry[50][1], 5);
  await press('Close');
  expect(halo()).toBeUndefined();
});

test("the current route's line and start are on the map", async () => {
  const route = builtRoute();
  await draftRecord.write(route);
  await renderApp();
  const line = drawnLines().find(
    ({ strokeColor, zIndex }) => strokeColor === '#FF5C00' && zIndex < 30,
  );
  expect(line.coordinates).toHaveLength(decodeLine(route.build.polyline).length);
  const pinned = screen.getAllByTestId('marker').map(({ props }) => props.coordinate.latitude);
  expect(pinned).toContain(route.plan.start.lat);
});

test('Suggest a ride draws its ride in place of the roads found, until it is closed', async () => {
  await search();
  await press('Suggest a ride');
  await press('1 hour', 'radio');
  expect(blueLines().map(({ strokeColor }) => strokeColor)).not.toContain(BLUES[0]);
  expect(drawnLines().some(({ zIndex }) => zIndex === 21)).toBe(true);
  await press('Close');
  expect(drawnLines()).toHaveLength(2 * SEGMENTS.length);
  expect(screen.getByRole('button', { name: 'Find twisties' })).toBeTruthy();
});

test('a band sets the minimum score, which is remembered, and picks stay on the map', async () => {
  const view = await search();
  await press('Add Farm Lane to the route');
  await press(/^Hairpin, score 60 to 79, 1 road/, 'radio');
  expect(blueLines().map(({ strokeColor }) => strokeColor)).toEqual([BLUES[4], BLUES[3], BLUES[0]]);
  view.unmount();
  await search();
  expect(screen.getByText('2 twisty roads, best first')).toBeTruthy();
  expect(screen.getByText('1 picked')).toBeTruthy();
});

test('over 100 matches, and none, each have their line', async () => {
  const many = Array.from({ length: 101 }, (_, i) => zigzagSegment(`r${i}`, 'Road', 30, i / 10));
  await search({ services: localServices(many) });
  expect(screen.getByText('Showing top 100 — zoom in for more.')).toBeTruthy();
  expect(blueLines()).toHaveLength(100);
  expect(screen.getByText('100 of 100')).toBeTruthy();
  await press(/^Wild/, 'radio');
  expect(
    screen.getByText('No twisties here — widen the area or lower the minimum score.'),
  ).toBeTruthy();
});

test('a failed search says why and keeps the roads and the picks', async () => {
  const replies = jest.fn(localServices().catalogue.search);
  await search(withSearch(replies));
  await press('Add Corkscrew to the route');
  replies.mockRejectedValue(new ServiceError({ code: 'offline' }));
  await press('Find twisties');
  expect(screen.getByText("You're offline")).toBeTruthy();
  expect(blueLines()).toHaveLength(6);
});

test('a slow old reply never replaces a newer one', async () => {
  const answers = [];
  await search(withSearch(() => new Promise((resolve) => answers.push(resolve))));
  await press('Find twisties');
  await act(async () => answers[1]({ segments: [CORKSCREW], total: 1 }));
  await act(async () => answers[0]({ segments: SEGMENTS, total: 5 }));
  expect(blueLines()).toHaveLength(1);
});

test('after a pan the button invites a new search', async () => {
  await search();
  await moveMap(CORKSCREW.geometry[0], 12);
  expect(await screen.findByText('Find twisties here')).toBeTruthy();
});

test('far from any catalogue, one tap goes to a region and finds its roads', async () => {
  device.position = { lat: 10, lng: 10 };
  await renderApp();
  await press('Go to Test Hills');
  expect(await screen.findByText('5 twisty roads, best first')).toBeTruthy();
});

test('the layer button switches to satellite, which survives a restart', async () => {
  const view = await renderApp();
  await press('Satellite view', 'switch');
  view.unmount();
  await renderApp();
  expect(screen.getByTestId('map').props.mapType).toBe('hybrid');
});
