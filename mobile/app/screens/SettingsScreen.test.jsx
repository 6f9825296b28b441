import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setOnline } from '../../testing/device';
import { press, renderApp, settle } from '../../testing/renderApp';
import { savedRouteThrough } from '../../testing/savedRoutes';
import { ServiceError } from '../api/http';
import { feedbackQueue } from '../storage/feedbackQueue';

const MESSAGE = 'More hairpins, please.';
const serverError = new ServiceError({ code: 'internal', status: 500 });
const messageField = () => screen.getByLabelText('Your message');

async function writeFeedback(sendFeedback, message) {
  const view = await renderApp({ services: { sendFeedback } });
  await press(/^Settings/);
  await press(/^Send feedback/);
  if (message) fireEvent.changeText(messageField(), message);
  await settle();
  return view;
}

test('settings survive a restart, and units reach the saved routes', async () => {
  await savedRouteThrough();
  const view = await renderApp();
  await press(/^Settings/);
  await press('mi', 'radio');
  await press('Satellite', 'radio');
  for (const name of ['Avoid tolls', 'Voice prompts']) await press(name, 'switch');
  view.unmount();

  await renderApp();
  await press(/^Settings/);
  const checked = (role) =>
    screen.getAllByRole(role, { checked: true }).map(({ props }) => props.accessibilityLabel);
  expect([...checked('radio'), ...checked('switch')]).toEqual(['mi', 'Satellite', 'Avoid tolls']);
  await press(/^Routes/);
  expect(screen.getByText(/^Round trip · [\d.]+ mi · /)).toBeTruthy();
});

test('a short message is refused beside its field, and typed text outlasts the app', async () => {
  const send = jest.fn();
  const view = await writeFeedback(send, 'Too short');
  await press('Send');
  expect(screen.getByText('Write at least 10 characters.')).toBeTruthy();
  expect(send).not.toHaveBeenCalled();
  view.unmount();
  await writeFeedback(send);
  expect(messageField()).toHaveDisplayValue('Too short');
});

test('feedback that meets a server error is queued, and retried under the same id', async () => {
  const send = jest.fn().mockRejectedValue(serverError);
  await writeFeedback(send, MESSAGE);
  await press('Send');
  expect((await feedbackQueue.readAll()).values).toMatchObject([
    { message: MESSAGE, log: null, status: 'queued' },
  ]);
  expect(messageField()).toHaveDisplayValue('');

  expect(screen.getByText(/^1 message is queued/)).toBeTruthy();

  send.mockResolvedValue({});
  act(() => setOnline(false));
  act(() => setOnline(true));
  await settle();
  expect(await feedbackQueue.ids()).toEqual([]);
  expect(new Set(send.mock.calls.map(([{ id }]) => id)).size).toBe(1);
  expect(screen.queryByText(/is queued/)).toBeNull();
});

test('a slow send clears the form at once, goes once, and spares the next message', async () => {
  let acknowledge;
  const send = jest.fn(() => new Promise((resolve) => (acknowledge = resolve)));
  await writeFeedback(send, MESSAGE);
  await press('Send');
  expect(messageField()).toHaveDisplayValue('');
  await press('Back');
  await press(/^Send feedback/);
  expect(messageField()).toHaveDisplayValue('');
  fireEvent.changeText(messageField(), 'And another thing');
  act(() => setOnline(false));
  act(() => setOnline(true));
  await act(async () => acknowledge({}));
  await settle();
  expect(send).toHaveBeenCalledTimes(1);
  expect(await feedbackQueue.ids()).toEqual([]);

  await press('Back');
  await press(/^Send feedback/);
  expect(messageField()).toHaveDisplayValue('And another thing');
});

test('feedback that can be neither sent nor stored stays in the form', async () => {
  await writeFeedback(jest.fn().mockRejectedValue(serverError), MESSAGE);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('No space left'));
  await press('Send');
  expect(screen.getByText(/^Couldn't send your feedback/)).toBeTruthy();
  expect(messageField()).toHaveDisplayValue(MESSAGE);
});
