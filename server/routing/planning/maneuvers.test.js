import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toPoint } from '../../../core/geometry.js';
import { encodeLine } from '../../../core/polyline.js';
import { assertNear, build, scene, segmentOn } from '../testing/scenes.js';

const said = ({ maneuvers }) => maneuvers.slice(1, -1).map(({ instruction }) => instruction);

/** A road that turns north at [1000, 0], where another goes straight on. */
const bendWith = (sideTags, nameAfter = 'Pass Road') =>
  scene((map) => {
    const before = map.line([0, 0], [500, 0], [1000, 0]);
    const after = map.line([1000, 0], [1000, 500], [1000, 1000]);
    map.road(before, { name: 'Pass Road' });
    map.road(after, { name: nameAfter });
    map.road(map.line([1000, 0], [1600, 0]), sideTags);
    return { origin: map.point(100, 0), destination: map.point(1000, 900) };
  });

const bends = ['track', 'service', 'residential'].map((highway) => bendWith({ highway }));
const fork = bendWith({ name: 'Valley Road' });
const renamedPastTrack = bendWith({ highway: 'track' }, 'High Road');
const renamedPastStreet = bendWith({ highway: 'residential' }, 'High Road');

const throughYard = scene((map) => {
  map.road(map.line([0, 0], [1000, 0], [1000, 3000], [1200, 3000], [1200, 0], [1200, -900]), {
    name: 'Pass Road',
  });
  map.road(map.line([1000, 0], [1200, 0]), { highway: 'unclassified' });
  return { origin: map.point(100, 0), destination: map.point(1200, -800) };
});

const overTheTop = scene((map) => {
  map.road(map.line([-1000, 0], [0, 0]), { name: 'Near Side', ref: 'P1' });
  const near = map.wave([0, 0], [2000, 0]);
  const far = map.wave([2040, 0], [4000, 0]);
  map.road(near, { name: 'Near Side', ref: 'P1' });
  map.road(map.line([2000, 0], [2040, 0]), { name: 'Little Bridge', ref: 'P1' });
  map.road(far, { name: 'Far Side', ref: 'P1' });
  map.road(map.line([4000, 0], [5000, 0]), { name: 'Far Side', ref: 'P1' });
  return {
    origin: map.point(-500, 0),
    destination: map.point(4500, 0),
    road: segmentOn([...near, ...far]),
    cafe: toPoint(far[30]),
  };
});

const roundabout = scene((map) => {
  const ring = map.ring([0, 0], 40);
  map.road(ring, { junction: 'roundabout' });
  const arms = { East: [1000, 0], North: [0, 1000], West: [-1000, 0], South: [0, -1000] };
  Object.entries(arms).forEach(([name, end], i) =>
    map.road([ring[6 * i], map.at(...end)], { name }),
  );
  return { origin: map.point(0, -900), west: map.point(-900, 0), onRing: toPoint(ring[3]) };
});

const acute = scene((map) => {
  map.road(map.line([0, 0], [1000, 0], [2000, 0]), { name: 'Main Road' });
  map.road(map.line([1000, 0], [30, 242]), { name: 'Back Lane' });
  return { origin: map.point(100, 0), destination: map.point(127, 218) };
});

// Valhalla treats the two directions of a road differently, so both are tried.
const barred = scene((map) => {
  map.road(map.line([-1000, 0], [0, 0], [2300, 0], [4000, 0], [5000, 0]), { name: 'Pass Road' });
  map.road(map.line([2300, 0], [2300, 300]), { highway: 'residential' });
  map.road(map.line([0, 0], [0, -3000], [4000, -3000], [4000, 0]), { name: 'Valley Road' });
  return [1, -1].map((way) => ({
    origin: { ...map.point(2000, 0), heading: 180 - 90 * way },
    destination: map.point(2000 + 2900 * way, 0),
    closed: [{ polyline: encodeLine(map.line([2000 + 20 * way, 0], [2000 + 170 * way, 0])) }],
  }));
});

test('a bend is no turn where only a lesser road goes straight on', async () => {
  for (const trip of [...bends, renamedPastTrack]) assert.deepEqual(said(await build(trip)), []);
});

test('a turn is still told where the rider could take the wrong road', async () => {
  assert.deepEqual(said(await build(fork)), ['Turn left to stay on Pass Road']);
  assert.deepEqual(said(await build(renamedPastStreet)), ['Turn left onto High Road']);
});

test('going straight on is told where the main road bends away', async () => {
  const expected = ['Go straight on, off the main road', 'Turn right onto Pass Road'];
  assert.deepEqual(said(await build(throughYard)), expected);
});

test('the street follows the map, on a link and on a pick, but not over each bridge', async () => {
  const { origin, destination, road } = overTheTop;
  for (const picks of [[], [road]]) {
    const route = await build({ origin, destination, picks });
    const [{ street, streets }] = route.maneuvers;
    assert.deepEqual([said(route), street], [[], 'Near Side']);
    assert.deepEqual(
      streets.map(({ name }) => name),
      ['Far Side'],
    );
    assertNear(streets[0].atM, route.distanceM / 2, 60);
  }
});

test('a stop on a picked road has its street, and its share of the time', async () => {
  const { origin, destination, road, cafe } = overTheTop;
  const route = await build({ origin, destination, picks: [road, cafe] });
  const [, stop] = route.maneuvers;
  assert.deepEqual([stop.type, stop.street, stop.atM], ['stop', 'Far Side', route.stops[0].atM]);
  assertNear(stop.durationS / route.durationS, stop.distanceM / route.distanceM, 0.01);
});

test('a roundabout gives its exit and where that is, unless the ride ends on it', async () => {
  const { origin, west, onRing } = roundabout;
  const [, through] = (await build({ origin, destination: west })).maneuvers;
  assert.deepEqual([through.type, through.exit, through.street], ['roundabout', 3, 'West']);
  assertNear(through.exitAtM - through.atM, 1.5 * Math.PI * 40, 3);
  assert.deepEqual(said(await build({ origin, destination: onRing })), ['Enter the roundabout']);
});

test('166° left onto another road is a sharp left', async () => {
  const route = await build(acute);
  assert.deepEqual(said(route), ['Make a sharp left onto Back Lane']);
  assert.deepEqual([route.maneuvers[1].type, route.turnArounds], ['sharp-left', []]);
});

test('a rider at a barrier is told to turn around on the spot', async () => {
  for (const trip of barred) {
    for (const links of ['direct', 'twisty']) {
      const route = await build({ ...trip, links });
      const [, { type, atM, instruction }] = route.maneuvers;
      assert.deepEqual([type, atM, route.notices], ['turn-around', 0, []]);
      assert.equal(instruction, 'Turn around and go back along Pass Road');
    }
  }
});
