// Steps that many tests take on the way to what they check.
import assert from 'node:assert/strict';
import { flatRouteOf } from '../../core/route.js';
import { eventually } from './app.js';
import { rowOf, TRY } from './list.js';
import { mapAtRest } from './map.js';

/** Taps Find twisties, and returns the server's reply. */
export async function findTwisties(app) {
  await mapAtRest(app);
  const reply = app.page.waitForResponse(/\/segments\?/);
  await app.button(/^Find twisties/).click();
  const found = await (await reply).json();
  if (found.total > 0) await app.part(`result-${found.segments[0].roadId}`).waitFor();
  return found;
}

export async function expandSheet(app) {
  await app.button('Expand the sheet').click();
}

export async function tryToAdd(app, pick) {
  const add = (await rowOf(app, pick)).getByRole('button', { name: /^Add / });
  if (await add.count()) await add.click(TRY);
}

export const addFromList = (app, pick) =>
  eventually(async () => {
    await tryToAdd(app, pick);
    assert.ok((await storedDraft(app)).segmentIds.includes(pick.id));
  });

/** Searches, and adds the best roads from the list. Returns them. */
export async function pickBest(app, count) {
  const picks = (await findTwisties(app)).segments.slice(0, count);
  await expandSheet(app);
  for (const pick of picks) await addFromList(app, pick);
  return picks;
}

export const openBuilder = (app) => app.button(/^Open Route Builder/).click();

export const statusIs = (app, status) => app.part('route-status').getByText(status).waitFor();

export const storedDraft = async (app) => flatRouteOf(await app.stored('draft'));

/** Taps Build in the Route Builder, and returns the built draft. */
export async function build(app) {
  await app.button('Build').click();
  await statusIs(app, 'Built');
  await mapAtRest(app);
  return storedDraft(app);
}

/** From a fresh Explore to a built round trip through the best roads, with the builder open. */
export async function planRoundTrip(app, count) {
  await pickBest(app, count);
  await openBuilder(app);
  return build(app);
}
