import { act, screen } from '@testing-library/react-native';
import { addStops, placeStop } from '../../../../core/draft.js';
import { placeAt } from '../../../../core/place.js';
import {
  choosePlace,
  draftThrough,
  heldBack,
  openDraft,
  order,
  status,
} from '../../../testing/builderSteps';
import { setOnline } from '../../../testing/device';
import { SEGMENTS } from '../../../testing/fixedSegments';
import { localServices } from '../../../testing/localServices';
import { press, settle } from '../../../testing/renderApp';
import { ServiceError } from '../../api/http';

const stopAt = (lat) => placeStop('lunch', placeAt({ lat, lng: 8 }));
const shownRide = () => screen.getByTestId('suggested-ride');

async function fill(draft, services) {
  await openDraft(draft, services);
  await press('Fill my time');
  await press('1 hour', 'radio');
}

describe('Fill my time', () => {
  test('keeps the picks and stops, adds roads, and can be undone', async () => {
    await fill(addStops(draftThrough([SEGMENTS[1]]), [stopAt(46.01)]));
    await press('Use this ride');
    expect([status(), ...order()]).toEqual(['Built', 'winter-pass', 'lunch', 'corkscrew']);
    await press('Undo');
    expect([status(), ...order()]).toEqual(['Draft', 'winter-pass', 'lunch']);
  });

  test('stands in place of Build on a one-way trip with no picks', async () => {
    const suggest = jest.fn(localServices().suggest);
    await openDraft(draftThrough([]), { suggest });
    await press('One-way', 'radio');
    await press('Fill my time');
    expect(screen.getByText('Choose a destination, or make it a round trip.')).toBeTruthy();
    await choosePlace(/^To/, 'Lower Town');
    await press('Fill my time');
    await press('Find 2-hour rides');
    await press('Use this ride');
    expect(suggest.mock.lastCall[0]).toMatchObject({
      waypoints: [{ lat: 46 }, { lat: 45.98 }],
      durationS: 7200,
      links: 'twisty',
    });
    expect([status(), ...order()]).toEqual(['Built', 'corkscrew']);
  });

  test('says how much time the route needs, and offers it', async () => {
    await fill(addStops(draftThrough([SEGMENTS[1]]), [stopAt(46.3)]));
    expect(screen.getByText('This route already needs 1 h 19 min.')).toBeTruthy();
    await press('Try 2 hours');
    expect(shownRide()).toHaveTextContent(/Corkscrew/);
  });

  test('says when few roads are in reach, or none', async () => {
    const suggest = async (request) =>
      request.durationS > 3600
        ? { ...(await localServices().suggest(request)), notice: 'few_roads' }
        : { rides: [], notice: 'few_roads' };
    await fill(undefined, { suggest });
    expect(screen.getByText(/^No twisty roads are in reach/)).toBeTruthy();
    await press('Change the riding time: 1 hour');
    await press('3 hours', 'radio');
    expect(screen.getByText(/^Few twisty roads are in reach/)).toBeTruthy();
  });

  test('keeps the draft when offline, and goes on when the connection returns', async () => {
    const offline = new ServiceError({ code: 'offline' });
    await openDraft(undefined, {
      suggest: jest.fn(localServices().suggest).mockRejectedValueOnce(offline),
    });
    act(() => setOnline(false));
    await press('Fill my time');
    await press('1 hour', 'radio');
    expect(screen.getByText("You're offline")).toBeTruthy();
    act(() => setOnline(true));
    await settle();
    expect(shownRide()).toBeTruthy();
    await press('Close');
    expect(order()).toHaveLength(3);
  });

  test('is cancelled on its way, and keeps the draft', async () => {
    const held = heldBack(localServices().suggest);
    const suggest = jest.fn(held);
    await fill(undefined, { suggest });
    await press('Cancel');
    expect(suggest.mock.lastCall[1].signal.aborted).toBe(true);
    await held.release();
    await press('Close');
    expect([status(), order().length]).toEqual(['Draft', 3]);
  });
});
