import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ANDORRA, skipWithoutExtracts } from '../server/testing/extracts.js';
import {
  ANDORRA_LA_VELLA as at,
  eventually,
  skipWithoutChromium,
  SMALL_PHONE,
  useApp,
} from './support/app.js';
import {
  build,
  expandSheet,
  findTwisties,
  openBuilder,
  pickBest,
  planRoundTrip,
  storedDraft,
} from './support/planning.js';
import { field, inDialog, openSaved, saveAs } from './support/saving.js';

const entriesAre = (app, count) =>
  app.page.waitForFunction((wanted) => (history.state?.steps ?? 0) === wanted, count);

/** Presses the browser's Back button, once the page has the given number of steps open. */
async function goBack(app, openSteps) {
  await entriesAre(app, openSteps);
  await app.page.goBack();
}

/** Whether a tap on the middle of an element would reach it. */
const isInSight = (locator) =>
  locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });

const comesInSight = (locator) => eventually(async () => assert.ok(await isInSight(locator)));

describe('Handling', { skip: skipWithoutChromium() || skipWithoutExtracts() }, () => {
  const openApp = useApp({ extracts: [ANDORRA] });

  test("the browser's Back closes one thing at a time, and asks before ending a ride", async (t) => {
    const app = await openApp(t, { at });
    await planRoundTrip(app, 1);
    await app.button('Weather').click();
    await goBack(app, 2);
    await app.page.getByRole('dialog').waitFor({ state: 'hidden' });

    await app.button('Start').click();
    await goBack(app, 2);
    await app.text('End this ride?').waitFor();
    await goBack(app, 3);
    await app.text('End this ride?').waitFor({ state: 'hidden' });
    await app.button('End').click();
    await inDialog(app, 'End ride').click();
    await app.button('Done').click();
    await app.part('route-status').waitFor();

    await goBack(app, 1);
    await app.tab('Settings').click();
    await app.button('About').click();
    await goBack(app, 2);
    await app.toggle('Voice prompts').waitFor();
    await goBack(app, 1);
    await openBuilder(app);

    await entriesAre(app, 1);
    await app.restart();
    await app.button(/^Open Route Builder, 1 road picked/).waitFor();
    await entriesAre(app, 0);
  });

  test('a double tap removes one road, and Undo shows over an open sheet', async (t) => {
    const app = await openApp(t, { at });
    const [first, ...rest] = (await pickBest(app, 3)).map(({ id }) => id);
    await openBuilder(app);
    // The toast is kept from timing out, however slow this machine is.
    await app.page.evaluate(() => {
      const { setTimeout: later } = window;
      window.setTimeout = (call, ms, ...rest) => (ms > 3000 ? 0 : later(call, ms, ...rest));
    });
    await app
      .part(`pick-${first}`)
      .getByRole('button', { name: /^Remove/ })
      .dblclick();
    await app.button('Undo').waitFor();
    assert.deepEqual((await storedDraft(app)).segmentIds, rest);

    await app.button('Weather').click();
    await inDialog(app, 'Undo').click();
    await app.part(`pick-${first}`).waitFor();
  });

  test('a finger drags a road down and up, far down a long list', async (t) => {
    const app = await openApp(t, { at, hasTouch: true, isMobile: true });
    const ids = (await pickBest(app, 12)).map(({ id }) => id);
    await openBuilder(app);
    await expandSheet(app);
    // A sheet that is still rising would carry the rows past the finger.
    await eventually(async () =>
      assert.ok((await app.button('Collapse the sheet').boundingBox()).y < 66),
    );
    const devtools = await app.context.newCDPSession(app.page);
    const touch = (type, ...touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    const handleOf = (id) => app.part(`pick-${id}`).getByTestId('drag-handle');

    async function drag(id, ontoId) {
      await handleOf(id).evaluate((handle) => handle.scrollIntoView({ block: 'center' }));
      await handleOf(id).hover();
      const [from, to] = await Promise.all(
        [id, ontoId].map(async (each) => {
          const { x, y, width, height } = await handleOf(each).boundingBox();
          return { x: x + width / 2, y: y + height / 2 };
        }),
      );
      await touch('touchStart', from);
      for (let step = 1; step <= 10; step++) {
        await touch('touchMove', { x: from.x, y: from.y + ((to.y - from.y) * step) / 10 });
      }
      // The other row gives way once the list has taken the move.
      await eventually(async () => {
        const { y, height } = await handleOf(ontoId).boundingBox();
        assert.ok(Math.abs(y + height / 2 - to.y) > 30);
      });
      await touch('touchEnd');
    }
    const orderIs = (order) =>
      eventually(async () => assert.deepEqual((await storedDraft(app)).segmentIds, order));

    await drag(ids[7], ids[8]);
    await orderIs([...ids.slice(0, 7), ids[8], ids[7], ...ids.slice(9)]);
    await drag(ids[7], ids[8]);
    await orderIs(ids);
  });

  test('the road that a build blames is scrolled into sight', async (t) => {
    const app = await openApp(t, { at });
    const { id: segmentId } = (await pickBest(app, 9)).at(-2);
    await openBuilder(app);
    const error = { code: 'no_route', message: 'No route.', segmentId };
    await app.page.route('**/route', (call) => call.fulfill({ status: 422, json: { error } }));
    await app.button('Build').click();
    await comesInSight(app.text("This road can't be routed"));
  });

  test('a keyboard reaches the list under a low sheet, and Space works a switch', async (t) => {
    const app = await openApp(t, { at });
    const [{ roadId: id }] = (await findTwisties(app)).segments;
    const add = app.part(`result-${id}`).getByRole('button', { name: /^Add / });
    await add.focus();
    await comesInSight(add);

    await app.tab('Settings').click();
    await app.toggle('Avoid tolls').press('Space');
    await app.radio('mi').press('Space');
    await eventually(async () => {
      const { avoidTolls, units } = await app.stored('settings');
      assert.deepEqual({ avoidTolls, units }, { avoidTolls: true, units: 'mi' });
    });
  });

  test('on a small phone, double-size text and a long name leave the map and the status whole', async (t) => {
    const app = await openApp(t, { at, viewport: SMALL_PHONE, textScale: 2 });
    const [{ roadId: id }] = (await findTwisties(app)).segments;
    await app
      .part(`result-${id}`)
      .getByRole('button', { name: /, score / })
      .press('Enter');
    await comesInSight(app.button('Add to route'));
    await app.button('Add to route').click();
    await openBuilder(app);
    await build(app);
    const { height } = await app.part('route-status').boundingBox();
    await app.button('Save').click();
    await field(app, 'Route name').fill('Every pass of Andorra before lunch, and two after');
    await inDialog(app, 'Save').click();
    await app.button('Saved').waitFor();
    assert.equal((await app.part('route-status').boundingBox()).height, height);

    await app.button('Start').click();
    const notice = await app.text('Guidance runs only while this screen is open.').boundingBox();
    const street = await app.part('street').boundingBox();
    assert.ok(street.y - (notice.y + notice.height) > SMALL_PHONE.height / 3);
    await comesInSight(app.part('maneuver'));
  });

  test('a name of 60 letters stays inside the Delete dialog', async (t) => {
    const app = await openApp(t, { at, viewport: SMALL_PHONE });
    const name = 'W'.repeat(60);
    await pickBest(app, 1);
    await openBuilder(app);
    await saveAs(app, name);
    await app.button('Back').click();
    await openSaved(app, name);
    await app.button('Delete').click();
    const title = app.page.getByRole('dialog').getByRole('heading');
    const { x, width } = await title.boundingBox();
    assert.ok(x > 24 && x + width < SMALL_PHONE.width - 24);
    assert.ok(await title.evaluate(({ scrollWidth, clientWidth }) => scrollWidth <= clientWidth));
  });

  test('a stored draft that cannot be drawn leaves a way on, not a blank screen', async (t) => {
    const app = await openApp(t, { at });
    await pickBest(app, 1);
    await app.page.evaluate(() => {
      const stored = JSON.parse(localStorage.getItem('twisty/draft'));
      stored.value.plan.stops[0].segment.geometry = [null, null];
      localStorage.setItem('twisty/draft', JSON.stringify(stored));
    });
    await app.restart();
    await app.button('Start with no picks').click();
    await app.button('Open Route Builder, 0 roads picked').waitFor();
    assert.ok(await app.page.evaluate(() => localStorage.getItem('twisty-unreadable/draft')));
  });
});
