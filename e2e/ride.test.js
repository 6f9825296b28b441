import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  coordinateAt,
  distanceM,
  midpointOf,
  moveBy,
  projectOnLine,
  toCoordinate,
} from '../core/geometry.js';
import { decodeLine } from '../core/polyline.js';
import { ANDORRA, skipWithoutExtracts } from '../server/testing/extracts.js';
import { ANDORRA_LA_VELLA, eventually, skipWithoutChromium, useApp } from './support/app.js';
import { strokesIn } from './support/map.js';
import { planRoundTrip, storedDraft } from './support/planning.js';
import { fixAt, rideAlong, storedRideLogs, watchStates } from './support/riding.js';
import { inDialog, openSaved, saveAs } from './support/saving.js';

const drawnLine = async (app) =>
  (await strokesIn(app, 'route')).find(({ key }) => key === 'route').line;

/** A spot 80 m to the side of a line, with no other part of the line nearer. */
const spotBeside = (line, alongM) =>
  Array.from({ length: 36 }, (_, i) => moveBy(coordinateAt(line, alongM), i * 10, 80)).sort(
    (a, b) => projectOnLine(b, line).offM - projectOnLine(a, line).offM,
  )[0];

async function strayFrom(app, line, alongM) {
  const spot = spotBeside(line, alongM);
  for (const metres of [0, 1, 2]) await fixAt(app, moveBy(spot, 0, metres));
  return spot;
}

async function endRide(app) {
  await app.button('End').click();
  await inDialog(app, 'End ride').click();
  await app.text('Ride ended').waitFor();
  await app.button('Done').click();
  await app.part('maneuver').waitFor({ state: 'hidden' });
}

describe('riding', { skip: skipWithoutChromium() || skipWithoutExtracts() }, () => {
  const openApp = useApp({ extracts: [ANDORRA] });

  test('acceptance 8: three fixes 80 m off the route bring a new line through the unvisited roads', async (t) => {
    const app = await openApp(t, { at: ANDORRA_LA_VELLA });
    const route = await planRoundTrip(app, 2);
    const line = decodeLine(route.polyline);
    await app.button('Start').click();
    await app.part('ride-guiding').waitFor();
    const states = await watchStates(app);

    const leftAtM = route.spans[0].endM + 300;
    await rideAlong(app, line, { toM: leftAtM, stepM: 150 });
    await app.page.getByLabel('Roads: 1 of 2').waitFor();

    // The reply is held back, to see the screen while it is awaited.
    const held = new Promise((resolve) => app.page.route('**/route', resolve, { times: 1 }));
    const spot = await strayFrom(app, line, leftAtM);
    const call = await held;
    await app.text('Recalculating…').waitFor();
    assert.deepEqual((await drawnLine(app)).at(0), line.at(0));
    await app.screenshot('ride-recalculating');
    const asked = call
      .request()
      .postDataJSON()
      .waypoints.map(({ segmentId }) => segmentId);
    const unvisited = route.segments[1];
    assert.deepEqual(asked, [undefined, unvisited.id, unvisited.id, undefined]);
    await call.continue();

    await app.part('ride-guiding').waitFor();
    assert.deepEqual(await states(), ['guiding', 'offroute', 'rerouting', 'guiding']);
    assert.equal(await app.text('Set off').count(), 0);
    const newLine = await eventually(async () => {
      const drawn = await drawnLine(app);
      assert.ok(distanceM(drawn[0], spot) < 200);
      return drawn;
    });
    assert.ok(projectOnLine(midpointOf(unvisited.geometry), newLine).offM < 5);
    assert.ok(distanceM(newLine.at(-1), toCoordinate(route.origin)) < 100);

    await endRide(app);
    assert.deepEqual(await storedDraft(app), route);
    const [log, ...others] = await storedRideLogs(app);
    assert.deepEqual([log.routeId, log.rerouteCount, others], [route.id, 1, []]);
    assert.ok(Math.abs(log.distanceM - leftAtM) < 300);
  });

  test('a chime that could not load raises no error', async (t) => {
    const app = await openApp(t, { at: ANDORRA_LA_VELLA });
    await app.page.route('**/*.wav', (request) => request.abort());
    await app.restart();
    const route = await planRoundTrip(app, 1);
    await app.button('Start').click();
    await rideAlong(app, decodeLine(route.polyline), { toM: 300 });
    await endRide(app);
    assert.deepEqual(app.faults, []);
  });

  test('acceptance 11: offline, a saved route is guided by its stored maneuvers', async (t) => {
    const app = await openApp(t, { at: ANDORRA_LA_VELLA });
    const route = await planRoundTrip(app, 1);
    const line = decodeLine(route.polyline);
    await saveAs(app, 'Sunday');
    await app.page.reload({ waitUntil: 'networkidle' });
    await app.tab('Routes').waitFor();
    await app.context.setOffline(true);
    await openSaved(app, 'Sunday');
    await app.button('Start').click();
    const card = app.part('maneuver');
    await card.getByText(route.maneuvers[0].instruction).waitFor();

    const turn = route.maneuvers.find((_, i) => route.maneuvers[i - 1]?.distanceM > 300);
    await rideAlong(app, line, { toM: turn.atM - 200 });
    await card.getByText(turn.instruction).waitFor();
    await card.getByText(/^(19|20|21)0 m$/).waitFor();
    await app.screenshot('ride-offline');

    await strayFrom(app, line, turn.atM - 200);
    await card.getByText(/^You're offline/).waitFor();
    const rerouted = app.page.waitForResponse('**/route');
    await app.context.setOffline(false);
    await fixAt(app, spotBeside(line, turn.atM - 200));
    assert.equal((await rerouted).status(), 200);
    await app.part('ride-guiding').waitFor();
  });

  test('guidance picks up when location is allowed again, and turns round at a barrier', async (t) => {
    const app = await openApp(t, { at: ANDORRA_LA_VELLA });
    const route = await planRoundTrip(app, 1);
    const line = decodeLine(route.polyline);
    await app.button('Start').click();
    await app.part('ride-guiding').waitFor();
    await app.context.clearPermissions();
    await app.context.grantPermissions(['geolocation']);

    const [{ startM, endM }] = route.spans;
    await rideAlong(app, line, { toM: startM, stepM: 300 });
    await rideAlong(app, line, { fromM: startM + 1, toM: startM + 0.85 * (endM - startM) });
    await app.page.getByLabel('Roads: 1 of 1').waitFor();
    await app.button('Skip road').click();
    await app.text(`Skip ${route.segments[0].name}?`).waitFor();
    await inDialog(app, 'Skip').click();
    const card = app.part('maneuver');
    await card.getByText(/^Turn around/).waitFor();
    await card.getByText('Now').waitFor();
    await app.screenshot('ride-barrier');
  });

  test('after a restart, the ride is offered again and goes on', async (t) => {
    const app = await openApp(t, { at: ANDORRA_LA_VELLA });
    const route = await planRoundTrip(app, 1);
    const line = decodeLine(route.polyline);
    await app.button('Start').click();
    await app.part('ride-guiding').waitFor();
    await rideAlong(app, line, { toM: 600 });

    await app.restart();
    await inDialog(app, 'Resume').click();
    await app.part('ride-guiding').waitFor();
    await rideAlong(app, line, { fromM: 660, toM: 1000 });
    const remainingKm = Math.round((route.distanceM - 1000) / 100) / 10;
    await app.page.getByLabel(`Remaining: ${remainingKm} km`).waitFor();
    await endRide(app);
    assert.equal((await storedRideLogs(app)).length, 1);
  });
});
