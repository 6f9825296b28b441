// The Route Builder and the saved routes.
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  draftThrough,
  editSaved,
  openBuilder,
  openDraft,
  order,
  saveAs,
} from '../../testing/builderSteps';
import { zigzagSegment } from '../../testing/fixedSegments';
import { press, renderApp, settle } from '../../testing/renderApp';
import { savedRouteThrough } from '../../testing/savedRoutes';
import { draftRecord } from '../context/DraftContext';
import { routeStore } from '../storage/routeStore';

const savedNames = async () => (await routeStore.list()).summaries.map(({ name }) => name);
const roads = (from, count) =>
  Array.from({ length: count }, (_, n) => zigzagSegment(`road-${from + n}`, 'Road', 40, from + n));

async function avoidTollsInSettings() {
  await press(/^Settings/);
  await press('Avoid tolls', 'switch');
}

async function deleteSaved(name) {
  await press(/^Routes/);
  await press(new RegExp(`^${name}. Round trip`));
  await press('Delete');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await screen.findByText(/^No routes yet/);
}

test("other roads in place of all a saved route's make a new route, with Settings' options", async () => {
  const saved = await savedRouteThrough();
  await renderApp();
  await avoidTollsInSettings();
  await editSaved('Sunday loop');
  await press('Add roads');
  await press('Find twisties');
  await press('Remove Corkscrew from the route');
  await press('Remove Winter Pass from the route');
  await press('Add Farm Lane to the route');
  const { id, name, plan } = await draftRecord.read();
  expect([id === saved.id, name, plan.avoid.tolls]).toEqual([false, '', true]);
});

test('a saved route opens without a question after a change in Settings', async () => {
  await openDraft();
  await press('Build');
  await saveAs('Mine');
  await press('Back');
  await avoidTollsInSettings();
  await editSaved('Mine');
  expect(screen.getByRole('button', { name: 'Saved' })).toBeTruthy();
  expect(screen.getByRole('switch', { name: 'Avoid tolls' })).not.toBeChecked();
});

test.each([
  ['Back', () => screen.UNSAFE_getByType(Modal).props.onRequestClose()],
  ['Cancel', () => press('Cancel')],
])('%s at "Replace…?" saves nothing', async (name, leave) => {
  await savedRouteThrough();
  await renderApp();
  await editSaved('Sunday loop');
  await saveAs('Monday loop');
  await screen.findByText('Replace “Sunday loop”?');
  await leave();
  await settle();
  expect(await savedNames()).toEqual(['Sunday loop']);
});

test('a deleted route leaves the Route Builder too', async () => {
  await openDraft();
  await saveAs('Mine');
  await press('Back');
  await deleteSaved('Mine');
  await press(/^Explore/);
  await openBuilder();
  expect(order()).toEqual([]);
  expect(screen.queryByText('Mine')).toBeNull();
});

test('changes made since saving outlast the deletion, as a new route', async () => {
  await openDraft();
  await saveAs('Mine');
  await press('Reverse');
  await press('Back');
  await deleteSaved('Mine');
  const { name, plan } = await draftRecord.read();
  expect([name, plan.stops.length]).toEqual(['', 3]);
});

test('a merge that is too long says how many roads fit', async () => {
  await savedRouteThrough(roads(20, 9), 'Grand tour');
  await openDraft(draftThrough(roads(0, 21)));
  await press('Merge');
  await press(/^Grand tour/);
  expect(screen.getByText('A route holds up to 25 roads, so only 4 of these 8 fit.')).toBeTruthy();
  expect(order()).toHaveLength(21);
});

test('a built route can be exported without saving it', async () => {
  await openDraft();
  await press('Build');
  await press('Share');
  expect(await screen.findByRole('button', { name: /^GPX/ })).toBeEnabled();
  expect(await savedNames()).toEqual([]);
});

test("a route's detail shows its options", async () => {
  await openDraft();
  await press('Avoid tolls', 'switch');
  await saveAs('Mine');
  await press('Back');
  await press(/^Routes/);
  await press(/^Mine/);
  expect(
    await screen.findByText('Twisty between the roads · Optimised order · Avoid tolls'),
  ).toBeTruthy();
});
