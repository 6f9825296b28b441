import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomLcg } from 'd3-random';
import { boundsAround } from '../../../core/bounds.js';
import { ANDORRA, LIECHTENSTEIN, skipWithoutExtracts } from '../../testing/extracts.js';
import { madeUpMap } from '../../testing/madeUpMap.js';
import { findRecords } from '../testing/findSegments.js';
import { sideStreet, twisty } from '../testing/roads.js';

/** Square cells of any size, north and east of 0°, 0°. */
function gridOf(degrees) {
  const step = (value) => Math.floor(value / degrees);
  const cellOf = (x, y) => x * 1e6 + y;
  return {
    cellAt: ([lng, lat]) => cellOf(step(lng), step(lat)),
    cellsAround([lng, lat], radiusM) {
      const [west, south, east, north] = boundsAround({ lng, lat }, radiusM).map(step);
      const cells = [];
      for (let x = west; x <= east; x++)
        for (let y = south; y <= north; y++) cells.push(cellOf(x, y));
      return cells;
    },
  };
}

async function assertSameInAnyCells(extract, sizes) {
  async function foundIn(degrees) {
    const { records, closures } = await findRecords(extract, gridOf(degrees));
    return [...records, ...closures].map((one) => JSON.stringify(one)).sort();
  }
  const undivided = await foundIn(90);
  assert.ok(undivided.length > 5);
  for (const degrees of sizes) assert.deepEqual(await foundIn(degrees), undivided);
}

test('cell borders change no ring, one-way road, loop, gate or doubled way', async () => {
  const map = madeUpMap();
  const name = 'Named';
  for (const [i, oneway] of ['no', 'yes', '-1'].entries()) {
    const ring = map.ring([i * 1500, -2000], 500, { bends: 16, swingM: 50 });
    map.road(ring.slice(0, 41), { name, oneway });
    map.road(ring.slice(40), { name, oneway });
    if (i > 0) sideStreet(map, ring[70]);
    const line = twisty(map, i * 500);
    map.road(line.slice(0, 50), { name, oneway, 'access:conditional': 'no @ winter' });
    map.road(line.slice(49), { name, oneway });
  }
  const doubled = twisty(map, 2000);
  map.road(doubled, { name });
  map.road(doubled.slice(20, 90).reverse(), { name: 'Twice' });
  map.road([doubled.at(-1), ...map.line([3300, 2300], [3300, 1700]), doubled.at(-1)], { name });
  map.addNode(doubled[100], { barrier: 'gate', 'access:conditional': 'no @ (Nov-Apr)' });
  await assertSameInAnyCells(await map.save(), [0.0003, 0.002, 0.011]);
});

test('cell borders change nothing in a tangle of ways that cross, overlap and double back', async () => {
  const random = randomLcg(1);
  const oneOf = (...choices) => choices[Math.floor(random() * choices.length)];
  const map = madeUpMap();
  for (let way = 0; way < 400; way++) {
    const spots = [[random(), random()].map((share) => Math.floor(share * 250))];
    let [east, north] = [1, 0];
    while (spots.length < 30) {
      [east, north] = oneOf([east, north], [east, oneOf(-1, 0, 1)], [oneOf(-1, 0, 1), north]);
      spots.push([spots.at(-1)[0] + east, spots.at(-1)[1] + north]);
    }
    const line = spots.map(([x, y]) =>
      map.at(x * 100 + ((y * 37) % 50), y * 100 + ((x * 23) % 50)),
    );
    map.road(line, { name: oneOf('A', 'B'), oneway: oneOf('no', 'no', 'yes', '-1') });
  }
  await assertSameInAnyCells(await map.save(), [0.001, 0.007]);
});

test('cell borders change no record of a real map', { skip: skipWithoutExtracts() }, async () => {
  await assertSameInAnyCells(ANDORRA, [0.013]);
  await assertSameInAnyCells(LIECHTENSTEIN, [0.02]);
});
