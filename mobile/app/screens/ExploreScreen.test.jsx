import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { moveBy } from '../../../core/geometry.js';
import { device } from '../../testing/device';
import { SEGMENTS, zigzagSegment } from '../../testing/fixedSegments';
import { localServices } from '../../testing/localServices';
import { drawLine } from '../../testing/mapsStandIn';
import { press, renderApp, settle } from '../../testing/renderApp';
import { ServiceError } from '../api/http';

const [CORKSCREW] = SEGMENTS;
const BLUES = ['#6FB5F2', '#2F8AE0', '#1260C4', '#0A3A90', '#051A4F'];

const blueLines = () =>
  screen
    .queryAllByTestId('polyline')
    .map(({ props }) => props)
    .filter(({ strokeColor }) => BLUES.includes(strokeColor));

async function tapMap([longitude, latitude]) {
  fireEvent(screen.getByTestId('map'), 'press', {
    nativeEvent: { coordinate: { latitude, longitude } },
  });
  await settle();
}

async function search(options) {
  const view = await renderApp(options);
  await press('Find twisties');
  return view;
}

const withSearch = (replacement) => ({
  services: { catalogue: { ...localServices().catalogue, search: replacement } },
});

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
  const sheet = within(screen.getByTestId('segment-sheet'));
  expect(sheet.getByText('85')).toBeTruthy();
  expect(sheet.getByText('2 km · 85 curves')).toBeTruthy();
  expect(sheet.getByText(/turns about 2,550° per kilometre/)).toBeTruthy();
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

test('the sheet tells of a closure and of an unrecorded surface, and adds a whole road', async () => {
  await search();
  await tapMap(SEGMENTS[1].geometry[0]);
  expect(screen.getByText('Closed Oct–May')).toBeTruthy();
  expect(screen.queryByText(/Add whole road/)).toBeNull();
  await tapMap(SEGMENTS[4].geometry[0]);
  expect(screen.getByText(/Surface not recorded/)).toBeTruthy();
  await tapMap(SEGMENTS[3].geometry[0]);
  await press('Add whole road (2 parts)');
  expect(screen.getByText('2 picked')).toBeTruthy();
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
  fireEvent(screen.getByTestId('map'), 'regionChangeStart', {}, { isGesture: true });
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete');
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
