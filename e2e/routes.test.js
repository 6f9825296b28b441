import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { editPlan, roadStop } from '../core/draft.js';
import { metresBetween } from '../core/geometry.js';
import { decodeLine } from '../core/polyline.js';
import { readSharedRoute, shareLinkFor } from '../core/sharing/payload.js';
import { zigzagRoad } from '../core/testing/savedRoutes.js';
import { ANDORRA, skipWithoutExtracts } from '../server/testing/extracts.js';
import {
  ANDORRA_LA_VELLA,
  eventually,
  skipWithoutChromium,
  SMALL_PHONE,
  useApp,
} from './support/app.js';
import { mapAtRest, strokesIn } from './support/map.js';
import {
  addFromList,
  build,
  openBuilder,
  pickBest,
  planRoundTrip,
  statusIs,
  storedDraft,
} from './support/planning.js';
import { field, inDialog, openSaved, saveAs } from './support/saving.js';

const EMPTY = 'No routes yet — pick twisties on Explore.';
const AT_HOME = { at: ANDORRA_LA_VELLA };

async function download(app, name) {
  const started = app.page.waitForEvent('download');
  await app.button(name).click();
  const file = await started;
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

async function upload(app, name, buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.button('Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer });
}

async function quitThenReconnect({ page, context }) {
  // Chromium ends its offline mode for a page as it is left, which would give it a last chance to send.
  await page.evaluate(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto('about:blank');
  await context.setOffline(false);
}

describe('saved routes', { skip: skipWithoutChromium() || skipWithoutExtracts() }, () => {
  const openApp = useApp({ extracts: [ANDORRA] });

  async function withSavedRoute(t, name, options) {
    const app = await openApp(t, { ...AT_HOME, ...options });
    const route = await planRoundTrip(app, 2);
    await saveAs(app, name);
    await app.button('Back').click();
    return { app, route };
  }

  test('acceptance 1: a fresh install shows the empty state and no routes', async (t) => {
    const app = await openApp(t, AT_HOME);
    await app.tab('Routes').click();
    await app.text(EMPTY).waitFor();
    assert.equal(await app.part('saved-route').count(), 0);
  });

  test('acceptance 12: deleting the only route, once confirmed, shows the empty state', async (t) => {
    const { app } = await withSavedRoute(t, 'Sunday loop', { viewport: SMALL_PHONE });
    await openSaved(app, 'Sunday loop');
    await app.button('Delete').click();
    await inDialog(app, 'Cancel').click();
    await app.restart();

    await openSaved(app, 'Sunday loop');
    await app.button('Delete').click();
    await inDialog(app, 'Delete').click();
    await app.text(EMPTY).waitFor();
    await app.restart();
    await app.tab('Routes').click();
    await app.text(EMPTY).waitFor();
  });

  test('a 60-letter name stays inside the title and the Delete dialog', async (t) => {
    const name = 'W'.repeat(60);
    const { app } = await withSavedRoute(t, name, { viewport: SMALL_PHONE });
    await openSaved(app, name);
    await app.button('Delete').click();
    for (const text of [name, `Delete “${name}”?`]) {
      const { x, width } = await app.text(text).last().boundingBox();
      assert.ok(x >= 0 && x + width <= SMALL_PHONE.width, `${x} to ${x + width}`);
    }
  });

  test('a saved route opens offline, with its line, and can be duplicated', async (t) => {
    const { app, route } = await withSavedRoute(t, 'Sunday loop');
    await app.context.setOffline(true);
    await openSaved(app, 'Sunday loop');
    await eventually(async () => {
      assert.deepEqual((await strokesIn(app, 'route'))[0].line, decodeLine(route.polyline));
    });
    await app.button('Duplicate').click();
    await app.text('Sunday loop (2)').waitFor();
    assert.equal(await app.part('saved-route').count(), 2);
  });

  test('Merge appends the roads of another route, without duplicates', async (t) => {
    const { app, route } = await withSavedRoute(t, 'Sunday loop');
    await openBuilder(app);
    await app.button('New route').click();
    await app.button('Back').click();
    const [first, second] = route.segments;
    await addFromList(app, second);
    await openBuilder(app);
    await app.button('Merge').click();
    await app.button(/^Sunday loop/).click();
    await app.text('Added 1 road from “Sunday loop”').waitFor();
    assert.deepEqual((await storedDraft(app)).segmentIds, [second.id, first.id]);
  });

  test('a route shared by link or by file builds the same line in another profile', async (t) => {
    const app = await openApp(t, AT_HOME);
    await app.context.grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write']);
    await pickBest(app, 5);
    await openBuilder(app);
    const route = await build(app);
    await saveAs(app, 'Cols/“Andorrà” 🏍');
    await app.button('Back').click();
    await openSaved(app, 'Cols/“Andorrà” 🏍');
    await app.button('Share').click();
    await app
      .text(/^Your own position is left out. It starts and ends at Andorra la Vella/)
      .waitFor();
    const copyLink = async () => {
      await app.button(/^Copy link/).click();
      await app.text('Link copied').waitFor();
      return app.page.evaluate(() => navigator.clipboard.readText());
    };
    assert.ok(metresBetween(readSharedRoute(await copyLink()).start, ANDORRA_LA_VELLA) > 20);
    await app.toggle('Share my exact position').click();
    const link = await copyLink();
    const file = await download(app, /^Route file/);
    const gpx = await download(app, /^GPX file/);
    assert.deepEqual([file.name, gpx.name], ['Cols“Andorrà” 🏍.twisty', 'Cols“Andorrà” 🏍.gpx']);
    assert.equal(gpx.text.match(/<trkpt /g).length, decodeLine(route.polyline).length);

    const byLink = await openApp(t, { address: `${link.slice(0, 90)} ${link.slice(90)}).` });
    await statusIs(byLink, 'Draft');
    assert.equal(new URL(byLink.page.url()).hash, '');
    const rebuilt = await build(byLink);
    assert.deepEqual([rebuilt.name, rebuilt.polyline], ['Cols/“Andorrà” 🏍', route.polyline]);

    const byMail = await openApp(t, { address: link.replace('#', '%23').replace('=', '%253D') });
    await statusIs(byMail, 'Draft');
    assert.equal(byMail.page.url(), `${app.server.url}/`);

    const byFile = await openApp(t, { at: { lat: 42.57, lng: 1.6 } });
    await byFile.tab('Routes').click();
    await byFile.button('Import').click();
    await upload(byFile, 'track.gpx', Buffer.from(gpx.text.padEnd(3e6)));
    await byFile.text(/^This is a GPX file/).waitFor();
    await upload(byFile, 'route.txt', Buffer.from(`\ufeff${file.text}`, 'utf16le'));
    assert.equal((await build(byFile)).polyline, route.polyline);
  });

  test('an import waits while offline, survives a restart, and asks before replacing picks', async (t) => {
    const app = await openApp(t, AT_HOME);
    const mine = await planRoundTrip(app, 2);
    const gone = zigzagRoad(500, { name: 'Old Pass' });
    const stops = [mine.segments[1], gone].map((segment) => roadStop(segment));
    const theirs = editPlan({ ...(await app.stored('draft')), name: 'Theirs' }, { stops });

    await app.context.setOffline(true);
    await app.page.goto(shareLinkFor(theirs, `${app.server.url}/`));
    await app.text(/^You're offline. “Theirs” opens/).waitFor();
    await quitThenReconnect(app);
    await app.page.goto(app.server.url);

    await inDialog(app, 'Keep mine').click();
    assert.deepEqual((await storedDraft(app)).segmentIds, mine.segmentIds);
    await app.tab('Routes').click();
    await app.button('Open').click();
    await inDialog(app, 'Replace').click();
    await app.text(/This server doesn't have: Old Pass/).waitFor();
    await inDialog(app, 'OK').click();
    await mapAtRest(app);
    assert.deepEqual((await storedDraft(app)).segmentIds, [mine.segmentIds[1]]);
    assert.deepEqual(await app.stored('imports'), []);
  });

  test('feedback written offline survives a restart, and is sent once', async (t) => {
    const app = await openApp(t, AT_HOME);
    await pickBest(app, 1);
    await app.tab('Settings').click();
    await app.button('Send feedback').click();
    await app.context.setOffline(true);
    await field(app, 'Your message').fill('More hairpins, please.');
    await app.toggle('Attach a log').click();
    const log = await app.part('feedback-log').textContent();
    assert.match(log, /GET \/segments 200/);
    assert.doesNotMatch(log, /bbox|42\.\d{4}/);
    await app.button('Send').click();
    await app.text(/^1 message is queued/).waitFor();

    await quitThenReconnect(app);
    const replies = [];
    app.page.on('response', (reply) => reply.url().endsWith('/feedback') && replies.push(reply));
    await app.page.goto(app.server.url);
    await app.text('Thanks. Your feedback was sent.').waitFor();
    // Both would send it again if it were still queued.
    await app.context.setOffline(true);
    await app.context.setOffline(false);
    await app.restart();
    await mapAtRest(app);

    const sent = replies.map((reply) => [reply.status(), reply.request().postDataJSON()]);
    assert.deepEqual(
      sent.map(([status, body]) => [status, body.message, body.log]),
      [[200, 'More hairpins, please.', log]],
    );
    assert.equal(await app.stored(`feedback/${sent[0][1].id}`), undefined);
  });
});
