import { fireEvent, screen } from '@testing-library/react-native';
import { idOf } from '../../../core/route.js';
import { SEGMENTS, zigzagSegment } from '../../testing/fixedSegments';
import { press, renderApp, settle } from '../../testing/renderApp';
import { savedRouteThrough } from '../../testing/savedRoutes';
import { largeStore } from '../storage/largeStore';
import { routeStore } from '../storage/routeStore';

const order = () => screen.getAllByTestId(/^pick-/).map(({ props }) => props.testID.slice(5));
const savedNames = async () => (await routeStore.list()).summaries.map(({ name }) => name).sort();

async function edit(name) {
  await press(/^Routes/);
  await press(new RegExp(`^${name}`));
  await press('Edit');
}

async function saveAs(name) {
  await press('Save');
  const field = screen.getByLabelText('Route name');
  fireEvent.changeText(field, name);
  fireEvent(field, 'submitEditing');
  await settle();
}

test('Save wants 1 to 60 characters, and saving an edited route updates it', async () => {
  const { id } = await savedRouteThrough();
  await renderApp();
  await edit('Sunday loop');
  await press('Reverse');
  await press('Build');
  await saveAs('   ');
  expect(screen.getByText('Use 1 to 60 characters.')).toBeTruthy();
  await press('Cancel');
  await saveAs(' Sunday loop ');
  await screen.findByRole('button', { name: 'Saved' });
  expect(await savedNames()).toEqual(['Sunday loop']);
  expect((await routeStore.load(id)).plan.stops.map(idOf)).toEqual(['winter-pass', 'corkscrew']);
});

test.each([
  ['Keep both', ['Backwards', 'Sunday loop']],
  ['Replace', ['Backwards']],
])('saving under another name asks first: %s', async (answer, names) => {
  await savedRouteThrough();
  await renderApp();
  await edit('Sunday loop');
  await press('Reverse');
  await saveAs('Backwards');
  await press(answer);
  await screen.findByRole('button', { name: 'Saved' });
  expect(await savedNames()).toEqual(names);
});

test('a failed save is shown, and the route is still unsaved', async () => {
  await savedRouteThrough();
  await renderApp();
  await edit('Sunday loop');
  await press('Reverse');
  jest.spyOn(largeStore, 'setItem').mockRejectedValueOnce(new Error('No space left'));
  await saveAs('Sunday loop');
  await screen.findByText(/^Couldn't save the route/);
  expect(screen.queryByRole('button', { name: 'Saved' })).toBeNull();
});

test('Edit asks before it replaces unsaved picks', async () => {
  await savedRouteThrough();
  await renderApp();
  await press('Find twisties');
  await press('Add Farm Lane to the route');
  await edit('Sunday loop');
  await press('Keep mine');
  await press('Edit');
  expect(screen.getByText(/holds 1 road that isn't saved/)).toBeTruthy();
  await press('Replace');
  expect(order()).toEqual(['corkscrew', 'winter-pass']);
});

test('Merge drops duplicates, and changes nothing past 25 roads', async () => {
  const many = Array.from({ length: 24 }, (_, n) => zigzagSegment(`road-${n}`, 'Road', 40, n));
  await savedRouteThrough();
  await savedRouteThrough(many, 'Grand tour');
  await savedRouteThrough([SEGMENTS[4], SEGMENTS[0]], 'Short one');
  await renderApp();
  await edit('Sunday loop');
  await press('Merge');
  await press(/^Grand tour/);
  expect(screen.getByText(/^A route holds up to 25 roads/)).toBeTruthy();
  expect(screen.getByTestId('route-status')).toHaveTextContent('Built');
  await press('Merge');
  await press(/^Short one/);
  expect(order()).toEqual(['corkscrew', 'winter-pass', 'farm-lane']);
  expect(screen.getByTestId('route-status')).toHaveTextContent('Stale');
});

test('a route whose file is damaged says so, and can still be deleted', async () => {
  const { id } = await savedRouteThrough();
  await largeStore.setItem(
    (await largeStore.getAllKeys()).find((key) => key.includes(id)),
    '{',
  );
  await renderApp();
  await press(/^Routes/);
  await press(/^Sunday loop/);
  await screen.findByText(/^It is damaged/);
  await press('Delete');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await screen.findByText('No routes yet — pick twisties on Explore.');
});
