import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceM, lineLengthM, moveBy } from '../../../core/geometry.js';
import { madeUpMap } from '../../testing/madeUpMap.js';
import { segmentsOf, sideStreet, twisty } from '../testing/roads.js';

const { at, line, wave, hairpins } = madeUpMap();
const LINE = twisty(madeUpMap());
const gentle = (fromX, toX) =>
  wave([fromX, 0], [toX, 0], { bends: (toX - fromX) / 400, swingM: 70 });
const tight = (fromX, toX) => wave([fromX, 0], [toX, 0], { bends: (toX - fromX) / 100 });
const alone = (coordinates, tags) => segmentsOf((map) => map.road(coordinates, tags));

function assertNear(coordinate, expected, metres) {
  const offM = distanceM(coordinate, expected);
  assert.ok(offM <= metres, `${Math.round(offM)} m off`);
}

test('a straight road with a roundabout and two right-angle junctions is absent', async () => {
  const segments = await segmentsOf((map) => {
    const circle = map.ring([0, 0], 25);
    map.road(circle, { junction: 'roundabout', ref: '1' });
    map.road([at(-600, 0), circle[12]], { ref: '1' });
    map.road([circle[0], ...line([400, 0], [400, 300], [900, 300])], { ref: '1' });
    map.road(line([400, 0], [900, 0]));
    map.road(line([400, 300], [400, 800]));
  });
  assert.deepEqual(segments, []);
});

test('a corner at a junction parts a road, and is not scored', async () => {
  const north = wave([3000, 0], [3000, 3000], { bends: 20, swingM: 45 });
  const [first, second] = await segmentsOf((map) => {
    map.road([...LINE, ...north.slice(1)]);
    sideStreet(map, north[0]);
  });
  assert.deepEqual([first.geometry, second.geometry], [LINE, north]);
  assert.deepEqual(first.roadSegmentIds, [first.id, second.id]);
});

test('a side road at a hairpin does not part the climb', async () => {
  const climb = hairpins([0, 0], { legs: 8 });
  const segments = await segmentsOf((map) => {
    map.road(climb);
    sideStreet(map, climb[25]);
  });
  assert.deepEqual(
    segments.map(({ curveCount }) => curveCount),
    [7],
  );
});

test('a turning loop at the end is left off', async () => {
  const loop = line([3030, 20], [3060, 20], [3070, 0], [3060, -20], [3030, -20], [3000, 0]);
  assert.deepEqual((await alone([...LINE, ...loop]))[0].geometry, LINE);
});

test('a gate near the end loses only what lies behind it', async () => {
  const withBarrier = (barrier) =>
    segmentsOf((map) => {
      map.road(LINE);
      map.addNode(LINE[110], { barrier });
    });
  const [open, ...behind] = await withBarrier('gate');
  assert.deepEqual([open.geometry.slice(0, 110), behind], [LINE.slice(0, 110), []]);
  assert.equal(Math.round(distanceM(open.geometry.at(-1), LINE[110])), 20);
  assert.deepEqual((await withBarrier('cattle_grid'))[0].geometry, LINE);
});

test('a dead end behind a locked gate, or one that bars cars, is left out', async () => {
  for (const tags of [{ locked: 'yes' }, { motorcar: 'no' }]) {
    const startsWith = async (...junctions) => {
      const segments = await segmentsOf((map) => {
        map.road(LINE);
        map.addNode(LINE[60], { barrier: 'gate', ...tags });
        for (const junction of junctions) sideStreet(map, LINE[junction]);
      });
      return segments.map(({ geometry }) => geometry[1]);
    };
    assert.deepEqual(await startsWith(0), [LINE[1]]);
    assert.deepEqual(await startsWith(0, 100), [LINE[1], LINE[61]]);
  }
});

test('a town centre is left out', async () => {
  const [before, after] = await segmentsOf((map) => {
    map.road(LINE);
    for (let i = 54; i <= 66; i += 2) sideStreet(map, LINE[i]);
  });
  assert.deepEqual([before.geometry.at(-1), after.geometry[0]], [LINE[54], LINE[66]]);
});

test('long straights are dropped from the ends and the middle', async () => {
  const [first, second, ...others] = await alone([
    at(-5000, 0),
    ...tight(0, 2000),
    ...tight(5000, 7000),
    at(9000, 0),
  ]);
  assertNear(first.geometry[0], at(0, 0), 60);
  assertNear(first.geometry.at(-1), at(2000, 0), 60);
  assertNear(second.geometry[0], at(5000, 0), 60);
  assertNear(second.geometry.at(-1), at(7000, 0), 60);
  assert.deepEqual(others, []);
});

test('a short knot of bends keeps enough of its lead-ins to be offered', async () => {
  const [knot] = await alone([at(-3000, 0), ...tight(0, 500), at(3000, 0)]);
  assert.ok(knot.lengthM < 1100 && knot.curveCount >= 5);
});

test('a road is cut where its character changes, at a junction if one is near', async () => {
  const road = [...gentle(0, 4000), ...tight(4000, 7000).slice(1)];
  const [mild, wild] = await alone(road);
  assertNear(wild.geometry[0], at(4000, 0), 150);
  assert.deepEqual(mild.geometry.at(-1), wild.geometry[0]);
  assert.ok(wild.score > 3 * mild.score);

  const [, fromJunction] = await segmentsOf((map) => {
    map.road(road);
    sideStreet(map, road[58]);
  });
  assert.deepEqual(fromJunction.geometry[0], road[58]);
});

test('a gentle 40 km road is cut evenly, and a tight 4 km one outscores it', async () => {
  const pieces = await alone(gentle(0, 40000));
  const [short] = await alone(tight(0, 4000));
  assert.equal(pieces.length, 3);
  assert.ok(pieces.every(({ lengthM, score }) => lengthM > 12000 && score < short.score));
});

test('square zigzags, scraps and a lone bend are not twisties', async () => {
  const steps = Array.from({ length: 30 }, (_, i) => [((i + 1) >> 1) * 100, (i >> 1) * 100]);
  assert.deepEqual(await alone(line(...steps), { highway: 'unclassified' }), []);
  assert.deepEqual(await alone(tight(0, 500)), []);
  assert.deepEqual(await alone(hairpins([0, 0], { legs: 2, legM: 700 })), []);
});

test('a residential road is offered as a country lane, not as an estate street', async () => {
  const tags = { highway: 'residential' };
  assert.equal((await alone(LINE, tags)).length, 1);
  assert.deepEqual(await alone(LINE.slice(0, 55), tags), []);
  const estate = await segmentsOf((map) => {
    map.road(LINE, tags);
    for (let i = 10; i < LINE.length; i += 10) sideStreet(map, LINE[i]);
  });
  assert.deepEqual(estate, []);
});

test('any road gives sound segments that together are no longer than it', async () => {
  const step = fc.tuple(
    fc.integer({ min: -100, max: 100 }),
    fc.constantFrom(0, 1, 15, 15, 40, 40, 40, 300, 2000),
    fc.constantFrom(...Array(20).fill('road'), 'junction', 'gate'),
  );
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 300, size: 'max' }),
    async (steps) => {
      const road = [at(0, 0)];
      const segments = await segmentsOf((map) => {
        let heading = 0;
        for (const [turn, metres, kind] of steps) {
          road.push(moveBy(road.at(-1), (heading += turn), metres));
          if (kind === 'junction') sideStreet(map, road.at(-1));
          if (kind === 'gate') map.addNode(road.at(-1), { barrier: 'gate' });
        }
        map.road(road);
      });
      assert.ok(segments.reduce((sum, { lengthM }) => sum + lengthM - 1, 0) <= lineLengthM(road));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
