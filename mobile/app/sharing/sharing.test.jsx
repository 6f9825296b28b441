import { act, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { readSharedRoute, shareLinkFor } from '../../../core/share.js';
import { setOnline } from '../../testing/device';
import { zigzagSegment } from '../../testing/fixedSegments';
import { localServices } from '../../testing/localServices';
import { press, renderApp, settle } from '../../testing/renderApp';
import { routeThrough, savedRouteThrough } from '../../testing/savedRoutes';
import { ServiceError } from '../api/http';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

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

test('what cannot be opened gets its cause, and other links are left alone', async () => {
  const link = await linkTo();
  await renderApp();
  await openUrl('exp+twisty://expo-development-client/?url=x');
  expect(screen.queryByText("Couldn't open this route")).toBeNull();
  for (const [url, cause] of [
    [() => link.slice(0, -9), /^The route is damaged/],
    [() => link.replace('=1.', '=2.'), /newer version/],
    [() => fileWith('x'.repeat(300_000)), /limit is 256 KB/],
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
