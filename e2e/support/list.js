// Reaches a road in Explore's open list.
import assert from 'node:assert/strict';
import { eventually } from './app.js';

/** A segment's row, which for a part lies folded under its whole road. */
export async function rowOf(app, { id, roadId }) {
  const road = app.part(`result-${roadId}`);
  // The list holds only the rows near those in view.
  await eventually(async () => {
    if (await road.count()) return;
    await app.page.getByLabel('Twisty roads', { exact: true }).evaluate((list) => {
      const isAtEnd = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
      list.scrollTop = isAtEnd ? 0 : list.scrollTop + list.clientHeight;
    });
    assert.fail(`${roadId} is not in the list`);
  });
  const folded = road.getByRole('button', { name: /^Parts of/, expanded: false });
  if (id !== roadId && (await folded.count())) await folded.click();
  return app.part(`result-${id}`);
}
