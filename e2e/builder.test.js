import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { distanceM, midpointOf, moveBy, toCoordinate } from '../core/geometry.js';
import { shareRidden } from '../server/routing/testing/checkRoute.js';
import { ANDORRA, skipWithoutExtracts } from '../server/testing/extracts.js';
import { ANDORRA_LA_VELLA, skipWithoutChromium, useApp } from './support/app.js';
import { moveMap, shadesIn, strokesIn, tapMap } from './support/map.js';
import {
  build,
  expandSheet,
  findTwisties,
  openBuilder,
  pickBest,
  planRoundTrip,
  statusIs,
  storedDraft,
} from './support/planning.js';

const HOME = toCoordinate(ANDORRA_LA_VELLA);
const at = ANDORRA_LA_VELLA;

async function choosePlace(app, end, typed, found = typed) {
  await app.button(end).click();
  await app.page.getByRole('searchbox').filter({ visible: true }).fill(typed);
  await app.part('place-results').getByText(found).first().click();
}

describe(
  'Route Builder, in Andorra',
  { skip: skipWithoutChromium() || skipWithoutExtracts() },
  () => {
    const openApp = useApp({ extracts: [ANDORRA] });

    test('acceptance 4: a round trip rides three tapped roads, from the origin and back', async (t) => {
      const app = await openApp(t, { at });
      const { segments } = await findTwisties(app);
      await app.text('© OpenStreetMap contributors').waitFor();
      const roads = [/Rabassa/, /Ordino/, /Beixal/].map((name) =>
        segments.find((segment) => name.test(segment.name)),
      );
      for (const { geometry, name } of roads) {
        await moveMap(app, midpointOf(geometry), 13);
        await tapMap(app, midpointOf(geometry));
        await app.part('segment-sheet').getByRole('heading', { name }).waitFor();
        await app.button('Add to route').click();
        await app.button('Close').click();
      }
      await openBuilder(app);
      await app.radio('Round trip').click();
      const route = await build(app);

      const [{ line }] = await strokesIn(app, 'route');
      assert.ok(distanceM(line[0], HOME) < 50 && distanceM(line.at(-1), HOME) < 50);
      for (const road of roads)
        assert.ok(shareRidden(route, road.geometry) >= 0.98, `${road.name} is not ridden`);
      assert.equal((await shadesIn(app, 'marked')).size, 3);

      const twistyM = roads.reduce((sum, { lengthM }) => sum + lengthM, 0);
      await app.text(`${Math.round((100 * twistyM) / route.distanceM)}%`).waitFor();
      const shownKm = parseFloat(await app.page.getByLabel(/^Distance/).innerText());
      assert.ok(Math.abs(shownKm - route.distanceM / 1000) <= 0.5);
      await app.screenshot('round-trip');
    });

    test('acceptance 5: dragging road 3 to the top makes the route stale until rebuilt', async (t) => {
      const app = await openApp(t, { at });
      const [first, second, third] = (await planRoundTrip(app, 3)).segmentIds;
      await expandSheet(app);
      await expandSheet(app);
      const handleOf = (id) => app.part(`pick-${id}`).getByTestId('drag-handle');
      await handleOf(third).hover();
      const { x, y } = await handleOf(first).boundingBox();
      await app.page.mouse.down();
      await app.page.waitForTimeout(500);
      await app.page.mouse.move(x + 20, y + 15, { steps: 20 });
      await app.page.waitForTimeout(500);
      await app.page.mouse.up();

      await statusIs(app, 'Stale');
      assert.deepEqual((await storedDraft(app)).segmentIds, [third, first, second]);
      assert.ok(await app.button('Start').isDisabled());
      await build(app);
      assert.ok(await app.button('Start').isEnabled());
    });

    test('acceptance 7: a destination 100 m from the origin is refused', async (t) => {
      const app = await openApp(t, { at });
      await pickBest(app, 1);
      await openBuilder(app);
      await app.radio('One-way').click();
      const [lng, lat] = moveBy(HOME, 90, 100);
      await choosePlace(app, /^To/, `${lat.toFixed(5)}, ${lng.toFixed(5)}`, /^42\.506/);
      await app.button('Build').click();
      await app.text(/^The destination must be over 200 m from the start/).waitFor();
      await statusIs(app, 'Draft');
    });

    test('with location denied, a searched start and a pinned destination build', async (t) => {
      const app = await openApp(t);
      await pickBest(app, 2);
      await openBuilder(app);
      await app.radio('One-way').click();
      await choosePlace(app, /^From/, 'sant julia', 'Sant Julià de Lòria');
      await app.button(/^To/).click();
      await app
        .part('map')
        .evaluate(({ map }, center) => void map.jumpTo({ center, zoom: 15 }), HOME);
      await app.text(/42\.5063, 1\.5218/).waitFor();
      await app.button('Use this spot').click();
      await build(app);
      const [{ line }] = await strokesIn(app, 'route');
      assert.ok(distanceM(line[0], [1.491, 42.466]) < 1000 && distanceM(line.at(-1), HOME) < 50);
      assert.ok(await app.button('Start').isDisabled());
    });

    test('Optimise order shortens the ride, and the list shows the order ridden', async (t) => {
      const app = await openApp(t, { at });
      await pickBest(app, 6);
      await openBuilder(app);
      await app.toggle('Optimise order').click();
      const asPicked = await build(app);
      await expandSheet(app);
      await app.toggle('Optimise order').click();
      const optimised = await build(app);
      assert.ok(optimised.durationS < asPicked.durationS);
      const rows = await app.page
        .getByTestId(/^pick-/)
        .evaluateAll((all) => all.map(({ dataset }) => dataset.testid));
      assert.deepEqual(
        rows,
        optimised.spans.map(({ id }) => `pick-${id}`),
      );
    });

    test('Reverse rides a one-road loop the other way, and Flip turns it back', async (t) => {
      const app = await openApp(t, { at });
      const { reversed } = (await planRoundTrip(app, 1)).spans[0];
      await expandSheet(app);
      await app.button('Reverse').click();
      assert.equal((await build(app)).spans[0].reversed, !reversed);
      await expandSheet(app);
      await app.button(/^1\. /).click();
      await app.button(/the other way$/).click();
      assert.equal((await build(app)).spans[0].reversed, reversed);
    });

    test('a stop that the road falls short of is told, with the turn-around and the repeat', async (t) => {
      const app = await openApp(t, { at });
      await pickBest(app, 1);
      await openBuilder(app);
      await choosePlace(app, 'Add a stop', 'Port de Ransol');
      assert.equal((await build(app)).stops.length, 1);
      await app.text(/The road ends [\d.]+ km short of Port de Ransol/).waitFor();
      assert.match(await app.part('drawbacks').innerText(), /km repeated · \d turn-around/);
    });

    test('a start far from any road has its own message, and a way on', async (t) => {
      const app = await openApp(t, { at: { lat: 48.85, lng: 2.35 } });
      await app.button('Go to Andorra').click();
      await pickBest(app, 1);
      await openBuilder(app);
      await app.button('Build').click();
      await app.text(/^The start is over 2 km from any road/).waitFor();
      await app.button('Start at the first road').click();
      assert.equal((await build(app)).segmentIds.length, 1);
    });

    test('a search for a place moves the map there and finds its roads', async (t) => {
      const app = await openApp(t, { at });
      await findTwisties(app);
      await expandSheet(app);
      const searched = app.page.waitForRequest(/\/segments\?/);
      await app.page.getByRole('searchbox').fill('pas de la casa');
      await app.page.keyboard.press('Enter');
      const [west, , east] = new URL((await searched).url()).searchParams.get('bbox').split(',');
      assert.ok(Math.abs((Number(west) + Number(east)) / 2 - 1.733) < 0.02);
      await app
        .text(/Envalira|CG-2/)
        .first()
        .waitFor({ state: 'attached' });
    });

    test('a browser with no WebGL still plans through the list', async (t) => {
      const app = await openApp(t, { at });
      await app.page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
      await app.restart();
      await app.text(/^This browser can't draw the map/).waitFor();
      await app.button('Go to my location').click();
      await app.button(/twisty roads, best first/).click();
      await app.button(/^Add /).first().click();
      await openBuilder(app);
      await app.button('Build').click();
      await statusIs(app, 'Built');
    });
  },
);
