// Steps in and round the Route Builder.
import { fireEvent, screen } from '@testing-library/react-native';
import { createDraft } from '../../core/draft.js';
import { addRoads } from '../../core/testing/savedRoutes.js';
import { draftRecord } from '../app/context/DraftContext';
import { newId } from '../app/utils/newId';
import { SEGMENTS } from './fixedSegments';
import { localServices } from './localServices';
import { press, renderApp, settle } from './renderApp';

export const status = () => screen.getByTestId('route-status').props.children;

export const order = () =>
  screen.queryAllByTestId(/^pick-/).map(({ props }) => props.testID.slice(5));

export const openBuilder = () => press(/^Open Route Builder/);

/** A new route through Corkscrew, Winter Pass and Farm Lane, or other roads. */
export const draftThrough = (roads = [SEGMENTS[0], SEGMENTS[1], SEGMENTS[4]]) =>
  addRoads(createDraft({ id: newId(), now: '2027-05-01T08:00:00.000Z' }), roads);

/** The app with a draft in the Route Builder. `route` spies on the routing service. */
export async function openDraft(draft = draftThrough(), services = {}) {
  await draftRecord.write(draft);
  const route = jest.fn(services.route ?? localServices().route);
  const view = await renderApp({ services: { ...services, route } });
  await openBuilder();
  return { ...view, route };
}

export async function choosePlace(opener, name) {
  await press(opener);
  fireEvent.changeText(screen.getByRole('searchbox'), name.slice(0, 4));
  await press(new RegExp(`^${name}`));
}

export async function editSaved(name) {
  await press(/^Routes/);
  await press(new RegExp(`^${name}. Round trip`));
  await press('Edit');
}

export async function saveAs(name) {
  await press(/^Saved?$/);
  const field = screen.getByLabelText('Route name');
  fireEvent.changeText(field, name);
  fireEvent(field, 'submitEditing');
  await settle();
}

/** A service that waits for `release()`. */
export function heldBack(service) {
  const waiting = [];
  const held = (...call) => new Promise((go) => waiting.push(go)).then(() => service(...call));
  held.release = async () => {
    waiting.splice(0).forEach((go) => go());
    await settle();
  };
  return held;
}
