import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { withWorkers } from './workers.js';

const TIMERS = 'node:timers/promises';

test('work that runs alone waits for running calls, and holds back new ones even if it fails', () =>
  withWorkers('process', [], async (call, alone) => {
    const events = [];
    const note = (event) => events.push(event);
    const running = call(TIMERS, 'setTimeout', [100, 'earlier call']).then(note);
    const failing = alone(async () => {
      note('alone begins');
      await setTimeout(500);
      note('alone ends');
      throw new Error('failed');
    });
    const held = call(TIMERS, 'setTimeout', [0, 'later call']).then(note);
    await Promise.all([running, held, assert.rejects(failing, /failed/)]);
    assert.deepEqual(events, ['earlier call', 'alone begins', 'alone ends', 'later call']);
  }));
