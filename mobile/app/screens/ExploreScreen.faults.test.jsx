// Explore when it is used out of order, on a slow connection, or with the server down.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { device } from '../../testing/device';
import { SEGMENTS } from '../../testing/fixedSegments';
import { localServices } from '../../testing/localServices';
import { blueLines, moveMap, tapMap } from '../../testing/mapActions';
import { moveCamera } from '../../testing/mapsStandIn';
import { press, renderApp, settle } from '../../testing/renderApp';
import { ServiceError } from '../api/http';

const UNREACHABLE = /Can't reach the server/;

/** The app on a server that can be taken down, or made to hold its replies. */
async function openApp({ isDown = false } = {}) {
  const { catalogue, geocode } = localServices();
  const server = { isDown, isSlow: false };
  const guard = (call) =>
    jest.fn(async (...args) => {
      if (server.isDown) throw new ServiceError({ code: 'unreachable' });
      return server.isSlow ? new Promise(() => {}) : call(...args);
    });
  const search = guard(catalogue.search);
  const { unmount } = await renderApp({
    services: {
      catalogue: { ...catalogue, search, coverage: guard(catalogue.coverage) },
      geocode: guard(geocode),
    },
  });
  return { server, unmount, searchedBounds: () => search.mock.lastCall[0].bounds };
}

const searchBar = () => screen.getByLabelText('Search a place or address');
const type = (text) => fireEvent.changeText(searchBar(), text);
const openList = () => press(/twisty roads, best first/);
const storedView = () => AsyncStorage.getItem('twisty/view');

describe('the area searched', () => {
  test('is the same with the filters or the list open', async () => {
    const { searchedBounds } = await openApp();
    await press('Find twisties');
    const bounds = searchedBounds();
    await press('Filters');
    await press('20+', 'radio');
    await press('Find twisties');
    expect(searchedBounds()).toEqual(bounds);
  });

  test('reaches under the open list after a pan', async () => {
    const { searchedBounds } = await openApp();
    const heightAfterPan = async () => {
      await moveMap(SEGMENTS[0].geometry[0], 11);
      await press('Find twisties here');
      return searchedBounds()[3] - searchedBounds()[1];
    };
    await press('Find twisties');
    const withListClosed = await heightAfterPan();
    await openList();
    expect(await heightAfterPan()).toBeCloseTo(withListClosed, 2);
  });

  test('comes back, with the view, after a row is opened and closed', async () => {
    const { searchedBounds } = await openApp();
    await moveMap(SEGMENTS[2].geometry[0], 11);
    await press('Find twisties');
    const bounds = searchedBounds();
    await openList();
    await press(/^Corkscrew, score/);
    expect(moveCamera.mock.lastCall[0].zoom).toBeGreaterThan(13);
    await press('Close');
    expect(moveCamera.mock.lastCall[0].zoom).toBe(11);
    await press('Find twisties');
    expect(searchedBounds()).toEqual(bounds);
  });

  test('is remembered unchanged through restarts', async () => {
    device.position = null;
    const first = await openApp();
    await moveMap(SEGMENTS[2].geometry[0], 11);
    const remembered = await storedView();
    first.unmount();
    await openApp();
    await press('Find twisties');
    await openList();
    expect(await storedView()).toBe(remembered);
  });

  test('is the covered region once a server that was down at launch is back', async () => {
    device.position = null;
    const { server, searchedBounds } = await openApp({ isDown: true });
    await press('Find twisties');
    expect(screen.getByText(UNREACHABLE)).toBeTruthy();
    expect(await storedView()).toBeNull();
    server.isDown = false;
    await press('Find twisties');
    await screen.findByText('5 twisty roads, best first');
    expect(searchedBounds()[2] - searchedBounds()[0]).toBeLessThan(0.2);
  });

  test('can be left for the covered region when that is a speck', async () => {
    await openApp();
    await moveMap([8, 46], 3);
    await press('Go to Test Hills');
    expect(await screen.findByText('5 twisty roads, best first')).toBeTruthy();
  });
});

test('with the server down, the map and the legend agree on hidden bands', async () => {
  const { server } = await openApp();
  await press('Find twisties');
  server.isDown = true;
  await press(/^Twisty, score 40/, 'radio');
  expect([screen.getAllByText('hidden').length, blueLines().length]).toEqual([2, 3]);

  server.isDown = false;
  await press(/^Hairpin, score 60/, 'radio');
  server.isDown = true;
  await press(/^Flowing, score 0/, 'radio');
  expect([screen.getAllByText('hidden').length, blueLines().length]).toEqual([3, 2]);
});

describe('place search', () => {
  test('asks again when Search is pressed after a failure, and pins what it finds', async () => {
    const { server } = await openApp();
    server.isDown = true;
    type('Upper');
    await screen.findByText(UNREACHABLE);
    server.isDown = false;
    fireEvent(searchBar(), 'submitEditing');
    await screen.findByText('5 twisty roads, best first');
    expect(screen.queryByText(UNREACHABLE)).toBeNull();
    expect(screen.getAllByTestId('marker').at(-1)).toHaveTextContent('Upper Village');
    await press('Clear the search');
    expect(screen.queryByText('Upper Village')).toBeNull();
  });

  test("shows no earlier place's rows while a slow reply is on its way", async () => {
    const { server } = await openApp();
    type('Upper');
    await press('Upper Village');
    server.isSlow = true;
    type('Lower');
    await settle();
    expect(screen.queryByTestId('place-results')).toBeNull();
    await act(() => new Promise((resolve) => setTimeout(resolve, 250)));
    expect(screen.queryByTestId('place-results')).toBeNull();
    expect(screen.getByLabelText('Searching')).toBeTruthy();
  });

  test('closes its suggestions on a tap on the map, and opens them again on focus', async () => {
    await openApp();
    type('Upper');
    await screen.findByTestId('place-results');
    await tapMap([8, 46]);
    expect(screen.queryByTestId('place-results')).toBeNull();
    fireEvent(searchBar(), 'focus');
    expect(await screen.findByTestId('place-results')).toBeTruthy();
  });
});
