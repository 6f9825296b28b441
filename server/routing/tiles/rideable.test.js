import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toPoint } from '../../../core/geometry.js';
import { keepRideable } from './rideable.js';
import { gapM, lineOf } from '../testing/checkRoute.js';
import { build, scene, sceneTiles, segmentOn } from '../testing/scenes.js';

/** A main road with one side street, and a twisty road that `join` may connect to it. */
const beyond = (join, tags) =>
  scene((map) => {
    map.road(map.line([-2000, 0], [-1000, 0], [0, 0], [1000, 0]));
    map.road(map.line([-1000, 0], [-1000, -1000]));
    join(map, map.line([0, 0], [0, 250], [0, 500]));
    return map.pick(map.wave([0, 500], [0, 3000]), tags);
  });
const by = (tags) => (map, line) => map.road(line, tags);
const through = (barrier) => (map, line) => {
  map.road(line);
  map.addNode(line[1], barrier);
};

const kept = {
  'a dead end': beyond(by({})),
  ...Object.fromEntries(
    [4, 9, 30].map((km) => [
      `a dead end whose top ${km} km have no junction`,
      scene((map) => {
        const corners = Array.from({ length: 12 }, (_, i) => [i * 100, 0]);
        map.road(map.line(...corners));
        for (const [x] of corners) map.road(map.line([x, 0], [x, -100]));
        return map.pick(map.wave([0, km * 1000], [0, 0], { bends: km * 8 }));
      }),
    ]),
  ),
  'a seasonal pass': beyond(by({}), { 'access:conditional': 'no @ (Oct-May)' }),
  'a pass that is open only in summer': beyond(by({}), {
    motor_vehicle: 'no',
    'motor_vehicle:conditional': 'yes @ (Jun-Sep)',
  }),
  'beyond years of works': beyond(by({ 'access:conditional': 'no @ (2020 Jan 01-2099 Dec 31)' })),
  'beyond a gate that shuts in winter': beyond(
    through({ barrier: 'gate', 'access:conditional': 'no @ (Oct-May)' }),
  ),
  'beyond a toll': beyond(by({ toll: 'yes' })),
  'beyond a public gate': beyond(through({ barrier: 'gate', access: 'yes' })),
  'beyond a cattle grid': beyond(through({ barrier: 'cattle_grid' })),
  'the only road of an island': scene((map) => map.pick(map.wave([0, 0], [2000, 0]))),
  'a one-way loop': scene((map) => {
    map.road(map.line([-1000, 0], [0, 0], [0, -500], [2000, -500], [2000, 0]));
    return map.pick(map.wave([0, 0], [2000, 0]), { oneway: 'yes' });
  }),
};

const dropped = {
  'cut off': beyond(() => {}),
  'beyond a private road': beyond(by({ access: 'private' })),
  'beyond gravel': beyond(by({ surface: 'gravel' })),
  'beyond a road barred to motorcycles': beyond(by({ motorcycle: 'no' })),
  'beyond a private gate': beyond(through({ barrier: 'gate', access: 'private' })),
  'beyond a shut gate': beyond(through({ barrier: 'gate', access: 'no' })),
  'beyond a bollard': beyond(through({ barrier: 'bollard' })),
  'with a way in and none out': beyond(by({ oneway: 'yes' })),
  'with a way out and none in': beyond(by({ oneway: '-1' })),
  'a one-way dead end': beyond(by({}), { oneway: 'yes' }),
  'barred to motorcycles': beyond(by({}), { motorcycle: 'no' }),
  'not on the map': scene((map) => segmentOn(map.wave([0, 0], [2000, 0]))),
};

// The router's counts beside a barrier depend on which way the road was drawn.
const gated = ['private', 'no'].flatMap((access) =>
  [false, true].map((isDrawnDownhill) =>
    scene((map) => {
      map.road(map.line([-2000, 0], [0, 0], [2000, 0]));
      map.road(map.line([-2000, 500], [-2000, 0], [-2000, -500]));
      const line = map.wave([0, 0], [0, 6000], { bends: 30 });
      map.road(isDrawnDownhill ? line.toReversed() : line);
      map.addNode(line[15], { barrier: 'gate', access });
      return { before: segmentOn(line.slice(0, 15)), behind: segmentOn(line.slice(16)), line };
    }),
  ),
);

const survivors = async (segments) => keepRideable(segments, { tileFolder: await sceneTiles() });

for (const [name, segment] of Object.entries(kept)) {
  test(`keeps a road: ${name}`, async () =>
    assert.deepEqual(await survivors([segment]), [segment]));
}

for (const [name, segment] of Object.entries(dropped)) {
  test(`drops a road: ${name}`, async () => assert.equal((await survivors([segment])).length, 0));
}

test('keeps the road up to a gate, where a ride may also start, and drops the rest', async () => {
  for (const { before, behind, line } of gated) {
    assert.deepEqual(await survivors([behind, before]), [before]);
    const route = await build({ origin: toPoint(line[13]), picks: [before] });
    assert.ok(gapM(lineOf(route)[0], line[13]) < 2);
  }
});

test('keeps the order', async () => {
  const all = [...Object.values(dropped), ...Object.values(kept)];
  assert.deepEqual(await survivors(all), Object.values(kept));
  assert.deepEqual(await survivors([]), []);
});
