import assert from 'node:assert/strict';
import { test } from 'node:test';
import { madeUpMap } from '../../../testing/madeUpMap.js';
import { createNetwork, sumAlong } from './network.js';

const { at, line } = madeUpMap();
const roundedAlong = (path, { stretches }, figure) => Math.round(sumAlong(path, stretches, figure));

test('lines join where they meet, and share the stretches that both ride', () => {
  const network = createNetwork();
  const west = network.add(line([0, 0], [500, 0], [1000, 0], [2000, 0]), 200);
  const north = network.add(line([1000, 800], [1000, 0], [2000, 0]), 140);
  const ends = [at(0, 0), at(1000, 800), at(9000, 0)].map(network.nodeAt);
  const view = network.view('seconds');

  assert.equal(view.stretches.length, 3);
  assert.equal(view.pathOf(west).at(-1), view.pathOf(north).at(-1));
  const path = view.pathBetween(ends[0], ends[1]);
  assert.equal(roundedAlong(path, view, 'metres'), 1800);
  // The second line spent 100 of its seconds on road that was already known.
  assert.equal(roundedAlong(path, view, 'seconds'), 100 + 40);
  assert.equal(view.pathBetween(ends[0], ends[2]), null);
});

test('a line that turns around rides its stretch twice', () => {
  const network = createNetwork();
  network.add(line([0, 0], [400, 0], [800, 0], [1200, 0]), 120);
  const trail = network.add(line([0, 0], [400, 0], [800, 0], [400, 0], [0, 0]), 160);
  const view = network.view('seconds');
  const path = view.pathOf(trail);

  assert.equal(trail.turnArounds, 1);
  assert.deepEqual(path, [path[0], path[0]]);
  assert.equal(roundedAlong(path, view, 'metres'), 1600);
});
