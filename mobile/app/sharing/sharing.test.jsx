import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { editPlan } from '../../../core/draft.js';
import { devicePlaceAt } from '../../../core/place.js';
import { readSharedRoute, shareLinkFor } from '../../../core/sharing/payload.js';
import { built } from '../../../core/testing/savedRoutes.js';
import { HOME, setOnline } from '../../testing/device';
import { zigzagSegment } from '../../testing/fixedSegments';
import { localServices } from '../../testing/localServices';
import { press, renderApp, settle } from '../../testing/renderApp';
import { routeThrough, savedRouteThrough } from '../../testing/savedRoutes';
import { ServiceError } from '../api/http';
import { routeStore } from '../storage/routeStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

// Android gives a file's URI to java.net.URI, which throws on these (JavaFile.kt).
const { write } = File.prototype;
jest.spyOn(File.prototype, 'write').mockImplementation(function (...args) {
  if (/[\s"<>[\\\]^`{|}]/.test(this.uri)) throw new Error('Illegal character in path');
  return write.apply(this, args);
});

const linkTo = async (...plan) => shareLinkFor(await routeThrough(...plan), 'twisty://open');
const order = async () =>
  (await screen.findAllByTestId(/^pick-/)).map(({ props }) => props.testID.slice(5));

async function openUrl(url) {
  await act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));
  await settle();
}

function fileWith(text) {
  const file = new File(Paths.cache, 'incoming.bin');
  file.write(text);
  return file.uri;
}

test('a link that starts the app becomes a draft', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(await linkTo());
  await renderApp();
  expect(await order()).toEqual(['corkscrew', 'winter-pass']);
  expect(screen.getByTestId('route-status')).toHaveTextContent('Draft');
});

test('a link and a file leave by the share sheet, and the file opens the running app', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await savedRouteThrough(undefined, '../50% #1');
  await renderApp();
  await press(/^Routes/);
  await press(/50%/);
  await press('Share');
  await press(/^Send an app link/);
  expect(readSharedRoute(share.mock.lastCall[0].message).name).toBe('../50% #1');

  await press(/^Route file/);
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toBe(`${Paths.cache.uri}50%201.twisty`);
  await openUrl(uri);
  expect(await order()).toEqual(['corkscrew', 'winter-pass']);
});

async function openShare(name) {
  await renderApp();
  await press(/^Routes/);
  await press(name);
  await press('Share');
}

test('any name can be exported on Android', async () => {
  await savedRouteThrough(undefined, 'Alps [day 1] {^`|}');
  await openShare(/^Alps/);
  await press(/^GPX file/);
  const [uri] = shareAsync.mock.lastCall;
  expect(decodeURI(uri)).toBe(`${Paths.cache.uri}Alps (day 1) ().gpx`);
  expect(await new File(uri).text()).toMatch(/<rte>\s*<name>Alps \[day 1\]/);
});

test("the device's position is shared only if the rider says so", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const sharedStart = async () => {
    await press(/^Send an app link/);
    return readSharedRoute(share.mock.lastCall[0].message).start;
  };
  const route = await routeThrough();
  await routeStore.save(built(editPlan(route, { start: devicePlaceAt(HOME) })));
  await openShare(/^Sunday loop/);
  expect(await sharedStart()).toEqual({ label: 'Lower Town', lat: 45.98, lng: 8.1 });
  await press('Share my exact position', 'switch');
  expect(await sharedStart()).toMatchObject(HOME);
});

test('an imported route is found again from the Routes tab', async () => {
  await renderApp();
  await openUrl(await linkTo());
  await order();
  await press('Back');
  await press(/^Routes/);
  await press('Sunday loop. 2 roads · Not saved');
  expect(await order()).toEqual(['corkscrew', 'winter-pass']);
});

test('Import drops an old error as soon as the link changes', async () => {
  await renderApp();
  await press(/^Routes/);
  await press('Import');
  fireEvent.changeText(screen.getByLabelText('Route link'), 'hello');
  await press('Open link');
  expect(screen.getByText(/isn't a Twisty route/)).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Route link'), await linkTo());
  expect(screen.queryByText(/isn't a Twisty route/)).toBeNull();
});

test('an import that version 1 left waiting opens, and can be tried again', async () => {
  const shared = {
    ...{ name: 'Theirs', tripType: 'roundtrip', orderMode: 'manual' },
    ...{ origin: { ...HOME, label: 'Square', placeId: null }, destination: null },
    ...{ segmentIds: ['corkscrew'], segmentNames: ['The Corkscrew'] },
    ...{ avoidHighways: false, avoidTolls: false },
  };
  const stored = { version: 1, value: [{ id: 'a', shared, isHeld: false }] };
  await AsyncStorage.setItem('twisty/imports', JSON.stringify(stored));
  const { catalogue } = localServices();
  const byIds = jest.fn().mockRejectedValue(new ServiceError({ code: 'unreachable' }));
  await renderApp({ services: { catalogue: { ...catalogue, byIds } } });
  await press(/^Routes/);
  await screen.findByRole('button', { name: 'Try again' });
  byIds.mockImplementation(catalogue.byIds);
  await press('Try again');
  expect(await order()).toEqual(['corkscrew']);
});

test('what cannot be opened gets its cause, and other links are left alone', async () => {
  const link = await linkTo();
  await renderApp();
  await openUrl('exp+twisty://expo-development-client/?url=x');
  expect(screen.queryByText("Couldn't open this route")).toBeNull();
  for (const [url, cause] of [
    [() => link.slice(0, -9), /^The route is damaged/],
    [() => link.replace('=2.', '=3.'), /newer version/],
    [() => fileWith('x'.repeat(300_000)), /limit is 256 KB/],
    [() => fileWith('<?xml version="1.0"?><gpx>'.padEnd(900_000)), /^This is a GPX file/],
    [() => fileWith(''), /isn't a Twisty route/],
    [() => `${Paths.cache.uri}gone.twisty`, /couldn't be read/],
    [() => linkTo([zigzagSegment('far', 'Far Pass', 30, 1)]), /none of its roads: Far Pass/],
  ]) {
    await openUrl(await url());
    await screen.findByText(cause);
    await press('OK');
  }
});

test('an import outlasts a server that is down, and opens when the connection returns', async () => {
  const { catalogue } = localServices();
  const byIds = jest
    .fn(catalogue.byIds)
    .mockRejectedValueOnce(new ServiceError({ code: 'unreachable' }));
  await renderApp({ services: { catalogue: { ...catalogue, byIds } } });
  await openUrl(await linkTo());
  await screen.findByText(/“Sunday loop” is waiting in Routes. Can't reach the server/);
  act(() => setOnline(false));
  act(() => setOnline(true));
  expect(await order()).toEqual(['corkscrew', 'winter-pass']);
});

test('a link that arrives during a ride waits for its end', async () => {
  await savedRouteThrough();
  await renderApp();
  await press(/^Routes/);
  await press(/^Sunday loop/);
  await press('Preview ride');
  await openUrl(await linkTo(undefined, 'Theirs'));
  expect(screen.queryByText('Theirs')).toBeNull();
  await press(/^End/);
  expect(await order()).toEqual(['corkscrew', 'winter-pass']);
});
