import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { after, describe, test } from 'node:test';
import { midpointOf } from '../core/geometry.js';
import { darkerStretches } from '../core/twistStrip.js';
import {
  ANDORRA_LA_VELLA,
  eventually,
  skipWithoutChromium,
  SMALL_PHONE,
  useApp,
} from './support/app.js';
import { rowOf } from './support/list.js';
import { mapAtRest, moveMap, shadesIn, strokesIn, tapMap } from './support/map.js';
import {
  addFromList,
  expandSheet,
  findTwisties,
  pickBest,
  storedDraft,
  tryToAdd,
} from './support/planning.js';

const DARKEST_BLUE = '#051A4F';
const CAPPED = 'Showing top 100 — zoom in for more.';

describe('Explore, on the sample region', { skip: skipWithoutChromium() }, () => {
  const openApp = useApp();

  test('acceptance 2: a search draws at most 100 lines, and says that there are more', async (t) => {
    const app = await openApp(t);
    const { total } = await findTwisties(app);
    assert.ok(total > 100, `only ${total} roads match`);
    await app.text(CAPPED).waitFor();
    await app.text('Sample region: made-up roads').waitFor();
    const shades = await shadesIn(app, 'found');
    assert.equal(shades.size, 100);
    assert.equal(new Set([...shades.values()].map(({ color }) => color)).size, 5);
  });

  test('acceptance 3: a road that scores 85 is the darkest blue, and its sheet says 85', async (t) => {
    const app = await openApp(t);
    const road = (await findTwisties(app)).segments.find(({ score }) => score === 85);
    assert.equal((await shadesIn(app, 'found')).get(road.id).color, DARKEST_BLUE);
    await moveMap(app, midpointOf(road.geometry), 13);
    await tapMap(app, midpointOf(road.geometry));
    const sheet = app.part('segment-sheet');
    await sheet.getByRole('heading', { name: road.name }).waitFor();
    assert.equal(await sheet.getByTestId('score-badge').innerText(), '85');
    assert.equal((await shadesIn(app, 'marked')).get(road.id).color, DARKEST_BLUE);
  });

  test('acceptance 6: the 26th pick is refused with a message', async (t) => {
    const app = await openApp(t);
    const { segments } = await findTwisties(app);
    await expandSheet(app);
    for (const pick of segments.slice(0, 25)) await addFromList(app, pick);
    await eventually(async () => {
      await tryToAdd(app, segments[25]);
      await app
        .text('A route holds up to 25 roads. Remove one to add more.')
        .waitFor({ timeout: 2000 });
    });
    await app.text('25 picked').waitFor();
    assert.equal((await storedDraft(app)).segmentIds.length, 25);
  });

  test('acceptance 9: the satellite view survives a restart', async (t) => {
    const app = await openApp(t);
    await app.toggle('Satellite view').click();
    await app.text('Satellite imagery is in the phone app.').waitFor();
    await app.restart();
    assert.equal(await app.toggle('Satellite view').getAttribute('aria-checked'), 'true');
  });

  test('far from the catalogue, one tap goes to it and finds its roads', async (t) => {
    const app = await openApp(t, { at: ANDORRA_LA_VELLA });
    await findTwisties(app);
    await app.text('No twisties here — widen the area or lower the minimum score.').waitFor();
    await app.button('Go to the sample region').click();
    await app.text(CAPPED).waitFor();
  });

  test('with location denied, the map reopens where it was, with its filters and picks', async (t) => {
    const app = await openApp(t);
    const [road] = await pickBest(app, 1);
    await app.radio(/^Twisty, score 40/).click();
    await moveMap(app, road.geometry[0], 12);
    const before = await app.stored('view');
    await app.restart();
    await app.text('1 picked').waitFor();
    const { segments } = await findTwisties(app);
    assert.ok(segments.some(({ id }) => id === road.id));
    assert.ok(segments.every(({ score }) => score >= 40));
    const { bounds } = await app.stored('view');
    assert.ok(Math.abs(bounds[0] - before.bounds[0]) < 0.002, `${bounds} is not ${before.bounds}`);
  });

  test('offline, and with no map tiles, the lines and picks still work', async (t) => {
    const app = await openApp(t);
    await app.page.route('**/tiles/**', (request) => request.abort());
    await app.restart();
    const [road] = (await findTwisties(app)).segments;
    await app.context.setOffline(true);
    await moveMap(app, midpointOf(road.geometry), 13);
    await app.button('Find twisties here').click();
    await app.text("You're offline").waitFor();
    await tapMap(app, midpointOf(road.geometry));
    await app.button('Add to route').click();
    await app.text('1 picked').waitFor();
    assert.deepEqual([...(await shadesIn(app, 'marked')).keys()], [road.id]);
  });

  test('the list selects and frames a road, and a keyboard can do the whole job', async (t) => {
    const app = await openApp(t);
    const road = (await findTwisties(app)).segments[1];
    await expandSheet(app);
    await (await rowOf(app, road)).getByRole('button', { name: /, score / }).press('Enter');
    await app.button('Add to route').press('Enter');
    await app.text('1 picked').waitFor();
    await mapAtRest(app);
    const [[west, south], [east, north]] = await app
      .part('map')
      .evaluate(({ map }) => map.getBounds().toArray());
    assert.ok(east - west < 0.2);
    for (const [lng, lat] of road.geometry) {
      assert.ok(lng > west && lng < east && lat > south && lat < north);
    }
  });

  test('close up a road shows its darker stretches, and its strip marks one', async (t) => {
    const app = await openApp(t);
    const { segments } = await findTwisties(app);
    const road = segments.find((segment) => darkerStretches(segment).length > 0);
    const keysIn = async (layer) => (await strokesIn(app, layer)).map(({ key }) => key);
    assert.ok((await keysIn('found')).every((key) => !key.includes(' stretch ')));
    await moveMap(app, darkerStretches(road)[0].line[0], 13);
    assert.ok((await keysIn('found')).some((key) => key.startsWith(`${road.id} found stretch`)));
    await tapMap(app, darkerStretches(road)[0].line[0]);
    await app.part('twist-strip').click();
    await app.text(/^Scores \d+, .* along$/).waitFor();
    assert.ok((await keysIn('marked')).includes('touched'));
  });

  test("a pick's pin opens its road, and keeps town names from under it", async (t) => {
    const app = await openApp(t);
    const [road] = await pickBest(app, 1);
    await app.text(CAPPED).click();
    await moveMap(app, midpointOf(road.geometry), 9);
    await tapMap(app, midpointOf(road.geometry), { dy: -20 });
    await app.button('Remove from route').waitFor();

    await app.button('Close').click();
    await mapAtRest(app);
    const underPin = await app.part('map').evaluate((element) => {
      const { x, y, right, bottom } = element
        .querySelector('[data-marker]')
        .getBoundingClientRect();
      const box = [
        [x, y],
        [right, bottom],
      ];
      return ['pin-room', 'places'].map(
        (layer) => element.map.queryRenderedFeatures(box, { layers: [layer] }).length,
      );
    });
    assert.deepEqual(underPin, [1, 0]);
  });

  test('on a small phone the half-open sheet shows roads or all filters, under any suggestions', async (t) => {
    const app = await openApp(t, { viewport: SMALL_PHONE });
    const { y: tabsTop } = await app.tab('Explore').boundingBox();
    const showsWhole = (locator) =>
      eventually(async () => {
        const { y, height } = await locator.boundingBox();
        assert.ok(y + height <= tabsTop, `it ends at ${y + height}, under the tabs`);
      });
    await findTwisties(app);
    await expandSheet(app);
    await showsWhole(app.page.getByTestId(/^result-/).nth(1));
    await app.button('Filters').click();
    await showsWhole(app.radio('10 km+'));

    await expandSheet(app);
    await app.page.getByRole('searchbox').fill('46.5, 10.4');
    await app.part('place-results').getByRole('button').click();
    await app.page.locator('[data-marker="place"]').waitFor();
  });

  test('Satellite in Settings says that this server has no imagery', async (t) => {
    const app = await openApp(t);
    await app.tab('Settings').click();
    await app.radio('Satellite').click();
    await app.text('Satellite imagery is in the phone app.').waitFor();
  });
});

describe("Explore, with the operator's imagery", { skip: skipWithoutChromium() }, () => {
  const picture = readFileSync(new URL('../mobile/assets/icon.png', import.meta.url));
  const asked = [];
  const imagery = createServer((request, response) => {
    asked.push(request.url);
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end(picture);
  });
  const imageryUrl = () => `http://127.0.0.1:${imagery.address().port}`;
  after(() => imagery.close());

  const openApp = useApp(async () => {
    await once(imagery.listen(0, '127.0.0.1'), 'listening');
    return { env: { SATELLITE_TILE_URL: `${imageryUrl()}/{z}/{x}/{y}.png` } };
  });

  test('the layer button shows it under the roads, and only when asked', async (t) => {
    const app = await openApp(t, { otherHosts: [imageryUrl()] });
    await findTwisties(app);
    assert.deepEqual(asked, []);
    await app.toggle('Satellite view').click();
    await eventually(() => assert.match(asked[0], /^\/\d+\/\d+\/\d+\.png$/));
    const layers = () => app.part('map').evaluate(({ map }) => map.getLayersOrder());
    assert.equal((await layers()).indexOf('imagery') + 1, (await layers()).indexOf('found'));
    await app.toggle('Satellite view').click();
    await eventually(async () => assert.ok(!(await layers()).includes('imagery')));
  });
});
