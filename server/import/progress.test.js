import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { createProgress } from './progress.js';

async function printedOn(t, terminal) {
  t.mock.timers.enable({ apis: ['setInterval', 'Date'] });
  const stream = Object.assign(new PassThrough({ encoding: 'utf8' }), terminal);
  await createProgress(stream).step('Loading', ({ onProgress }) => {
    onProgress(0.1);
    t.mock.timers.tick(30_000);
  });
  return stream.read();
}

test('a long step shows its progress and time left in a log', async (t) => {
  assert.equal(
    await printedOn(t, {}),
    'Loading…\nLoading: 10%, about 5 min left\nLoading took 30 s.\n',
  );
});

test('a step draws a bar on a terminal', async (t) => {
  const printed = await printedOn(t, { isTTY: true, columns: 80 });
  assert.match(printed, /Loading +██░+ 10%, about 5 min left.*Loading took 30 s/s);
});
