import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scoreLine } from '../../core/score.js';
import { madeUpMap } from '../testing/madeUpMap.js';
import { isSegment } from './records.js';
import { findRecords } from './testing/findSegments.js';
import { assertSound, segmentsOf, sideStreet, twisty } from './testing/roads.js';
import { recordsOf } from './wholeRoads.js';

const { at, line, wave } = madeUpMap();
const bends = (fromX, toX) => wave([fromX, 0], [toX, 0], { bends: (toX - fromX) / 150 });

async function roadsOf(draw) {
  const map = madeUpMap();
  draw(map);
  const { records } = await findRecords(await map.save());
  const parts = assertSound(records.filter(isSegment));
  return { parts, wholes: records.filter((record) => !isSegment(record)) };
}

test('a whole road is one record over its parts and what lies between them', async () => {
  const road = [...bends(0, 3000), ...bends(5000, 8000)];
  const { parts, wholes } = await roadsOf((map) => map.road(road, { name: 'Long Road' }));
  const [{ id, geometry, score, roadId, roadSegmentIds, lengthM, curveCount }] = wholes;
  assert.deepEqual([geometry, score, roadId], [road, scoreLine(road), id]);
  assert.deepEqual(roadSegmentIds, [parts[0].id, parts[1].id]);
  for (const part of parts) {
    assert.deepEqual(
      [part.roadId, part.road],
      [id, { name: 'Long Road', lengthM, curveCount, score }],
    );
  }
});

test('a long dull stretch parts a road, and none is over 60 km', async () => {
  const far = await roadsOf((map) => map.road([...bends(0, 3000), ...bends(9000, 12000)]));
  assert.deepEqual([far.parts.length, far.wholes], [2, []]);
  const { wholes } = await roadsOf((map) => map.road(bends(0, 90_000)));
  assert.equal(wholes.length, 2);
  assert.ok(wholes.every(({ lengthM }) => lengthM > 30_000 && lengthM <= 60_000));
});

test('parts stand alone where the router cannot ride their whole road', () => {
  const road = { parts: [{ id: 'a' }, { id: 'b' }], whole: { id: 'w' } };
  assert.deepEqual(
    recordsOf(road, ({ id }) => id !== 'w'),
    road.parts,
  );
});

test('a road carries on over a pass where its name and number change, and is named for it', async () => {
  const overThe = (top) =>
    roadsOf((map) => {
      map.road(bends(0, 3000), { ref: 'A 1', name: 'Westway' });
      map.road(wave([3000, 0], [3000, 3000], { bends: 20 }), { ref: 'B 2', highway: 'tertiary' });
      sideStreet(map, at(3000, 0));
      map.addNode(at(2990, 30), top);
    });
  const { parts, wholes } = await overThe({
    mountain_pass: 'yes',
    name: 'Col Haut',
    ele: '6,562 ft',
  });
  assert.deepEqual(
    [...parts, ...wholes].map(({ name }) => name),
    ['Col Haut (A 1)', 'Col Haut (B 2)', 'Col Haut (A 1 / B 2)'],
  );
  assert.deepEqual(wholes[0].pass, { name: 'Col Haut', elevationM: 2000 });

  const saddle = await overThe({ natural: 'saddle', name: 'Low Gap' });
  assert.deepEqual(
    saddle.parts.map(({ name, pass }) => [name, pass.elevationM]),
    [
      ['Westway (A 1)', null],
      ['Low Gap (B 2)', null],
    ],
  );
  assert.deepEqual((await overThe({ tourism: 'viewpoint' })).wholes, []);
});

test('a road is a dead end unless a paved, public way leads round', async () => {
  const withWayRound = async (tags, gate) => {
    const [road] = await segmentsOf((map) => {
      map.road(twisty(map));
      map.road(line([0, 0], [0, -900], [3000, -900], [3000, 0]), { highway: 'road', ...tags });
      map.addNode(at(0, -900), gate);
    });
    return road.deadEnd;
  };
  assert.equal(await withWayRound({}), false);
  assert.equal(await withWayRound({ surface: 'gravel' }), true);
  assert.equal(await withWayRound({ access: 'private' }), true);
  assert.equal(await withWayRound({}, { barrier: 'bollard' }), true);
});

test('the only road between two large networks is no dead end', async () => {
  const [road] = await segmentsOf((map) => {
    map.road(twisty(map));
    for (const east of [0, 3000]) {
      const main = Array.from({ length: 420 }, (_, i) => at(east, -500 * i));
      map.road(main, { highway: 'road' });
      for (const [lng, lat] of main) sideStreet(map, [lng, lat]);
    }
  });
  assert.equal(road.deadEnd, false);
});

test('town streets, slow gentle lanes and short back lanes to nowhere are left out', async () => {
  const count = async (road, tags) => (await segmentsOf((map) => map.road(road, tags))).length;
  const gentle = wave([0, 0], [3000, 0], { bends: 12, swingM: 50 });
  assert.equal(await count(gentle, { maxspeed: '50' }), 1);
  assert.equal(await count(gentle, { maxspeed: 'DE:urban', lit: 'yes' }), 0);
  assert.equal(await count(gentle, { maxspeed: '20 mph' }), 0);
  assert.equal(await count(bends(0, 3000), { maxspeed: '30' }), 1);
  const lit = { lit: 'yes', maxspeed: '30' };
  assert.equal(await count(bends(0, 3000), { ...lit, highway: 'tertiary' }), 1);
  assert.equal(await count(bends(0, 3000), { ...lit, highway: 'unclassified' }), 0);
  assert.equal(await count(bends(0, 1200), { highway: 'tertiary' }), 1);
  assert.equal(await count(bends(0, 1200), { highway: 'unclassified' }), 0);
});
