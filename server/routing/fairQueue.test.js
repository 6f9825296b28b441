import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as turn } from 'node:timers/promises';
import { createFairQueue } from './fairQueue.js';

/** A queue whose jobs run until `finish` ends the oldest. `ask` gives 'done' or an error's code. */
function queueOf(options) {
  const enqueue = createFairQueue({ concurrency: 1, maxWaiting: 100, waitMs: 60_000, ...options });
  const [begun, running] = [[], []];
  const work = (name) => () => new Promise((end) => begun.push(name) && running.push(end));
  const ask = (address, caller) =>
    enqueue(work(address), { address, ...caller }).then(
      () => 'done',
      ({ code }) => code,
    );
  async function finish() {
    running.shift()();
    await turn();
  }
  async function drain() {
    while (running.length > 0) await finish();
  }
  return { begun, ask, finish, drain };
}
const times = (count, make) => Array.from({ length: count }, make);

test('addresses take turns, however many jobs one of them sends', async () => {
  const { begun, ask, drain } = queueOf();
  const flood = times(200, () => ask('flood'));
  const others = [ask('a'), ask('a'), ask('b')];
  await drain();
  assert.deepEqual(begun.slice(0, 6), ['flood', 'a', 'b', 'flood', 'a', 'flood']);
  assert.deepEqual(await Promise.all(others), ['done', 'done', 'done']);
  assert.equal((await Promise.all(flood)).filter((code) => code === 'busy').length, 102);
});

test('a re-route begins at once, and a second one goes next', async () => {
  const { begun, ask, finish, drain } = queueOf();
  times(200, () => ask('flood'));
  ask('planner');
  ask('rider', { urgent: true });
  ask('other rider', { urgent: true });
  assert.deepEqual(begun, ['flood', 'rider']);
  await finish();
  assert.equal(begun.at(-1), 'other rider');
  await drain();
});

test('calling every job urgent gains an address no more than its turn', async () => {
  const { begun, ask, drain } = queueOf();
  times(50, () => ask('flood', { urgent: true }));
  ask('planner');
  await drain();
  assert.equal(begun.indexOf('planner'), 2);
});

test('abandoned jobs never begin, and one that has begun keeps its worker', async () => {
  const { begun, ask, drain } = queueOf();
  const hangUp = new AbortController();
  times(100, () => ask('gone', { signal: hangUp.signal }));
  hangUp.abort();
  await turn();
  const last = ask('gone');
  assert.equal(begun.length, 1);
  await drain();
  assert.deepEqual([await last, begun.length], ['done', 2]);
});

test('a job that has waited too long is refused', async () => {
  const { ask, drain } = queueOf({ waitMs: 1 });
  const [first, second] = [ask('a'), ask('b')];
  assert.equal(await second, 'busy');
  await drain();
  assert.equal(await first, 'done');
});
