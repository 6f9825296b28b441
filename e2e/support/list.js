// Reaches a road in Explore's open list.
import assert from 'node:assert/strict';
import { eventually } from './app.js';

/** The list mounts and drops its rows as it scrolls, so a try may miss, and must give up soon. */
export const TRY = { timeout: 4000 };

/** A segment's row, which for a part lies folded under its whole road. */
export async function rowOf(app, { id, roadId }) {
  const road = app.part(`result-${roadId}`);
  // The list holds only the rows near those in view.
  const folded = road.getByRole('button', { name: /^Parts of/, expanded: false });
  await eventually(async () => {
    if (await road.count()) {
      await road.evaluate((row) => row.scrollIntoView(), null, TRY);
      if (id !== roadId && (await folded.count())) await folded.click(TRY);
      return app.part(`result-${id}`).waitFor(TRY);
    }
    await app.page.getByLabel('Twisty roads', { exact: true }).evaluate((list) => {
      const isAtEnd = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
      list.scrollTop = isAtEnd ? 0 : list.scrollTop + list.clientHeight;
    });
    assert.fail(`${roadId} is not in the list`);
  });
  return app.part(`result-${id}`);
}
