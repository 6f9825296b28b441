// The policy from a map's tags, through a real import, to the catalogue and the router.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { boundsOf } from '../../core/bounds.js';
import { toPoint } from '../../core/geometry.js';
import { madeUpMap } from '../testing/madeUpMap.js';
import { startServer } from '../testing/twisty.js';
import { parseTags } from './testing/tags.js';

const [JANUARY, JULY] = ['2030-01-15T10:00:00Z', '2030-07-15T10:00:00Z'];
const world = madeUpMap();
let sceneCount = 0;
let server;

/**
 * A link of 2 km beside a way round of 20 km, and then a curvy road. `way` and `node` are tags for
 * the link and its middle, and `curvyWay` and `curvyNode` for the curvy road and its middle.
 */
function scene({ way, node, curvyWay, curvyNode, hasWayRound = true, origin }) {
  const { at, line, wave } = madeUpMap({ origin: origin ?? [6 + 0.3 * sceneCount++, 46.1] });
  const tagged = (text) => (text ? parseTags(text) : {});
  const curvy = wave([2500, 0], [5500, 0], { bends: 20 });
  world.road(line([-500, 0], [0, 0]));
  world.road(line([0, 0], [900, 0], [1000, 0], [1100, 0], [2000, 0]), tagged(way));
  if (hasWayRound) world.road(line([0, 0], [0, 9000], [2000, 9000], [2000, 0]));
  world.road(line([2000, 0], [2400, 0]), { highway: 'trunk_link' });
  world.road(line([2400, 0], [2400, -900], [5600, -900], [5600, 0]), { highway: 'road' });
  world.road(line([2400, 0], [2500, 0]), { highway: 'road' });
  world.road(line([5500, 0], [5600, 0]), { highway: 'road' });
  world.road(curvy, tagged(curvyWay));
  world.addNode(at(1000, 0), tagged(node));
  world.addNode(curvy[60], tagged(curvyNode));

  const offered = async () => (await server.get(`/segments?bbox=${boundsOf(curvy)}`)).body.segments;
  async function ride(options) {
    const picks = (await offered()).sort((a, b) => a.centroid.lng - b.centroid.lng);
    const ends = picks.flatMap(({ id, geometry }) =>
      [geometry[0], geometry.at(-1)].map((end) => ({ ...toPoint(end), segmentId: id })),
    );
    const waypoints = [toPoint(at(-400, 0)), ...ends, toPoint(at(5600, -500))];
    const { status, body } = await server.post('/route', {
      waypoints,
      departure: JULY,
      ...options,
    });
    assert.equal(status, 200, JSON.stringify(body));
    const notices = [...new Set(body.notices.map(({ code }) => code))];
    return { by: body.distanceM > 20_000 ? 'the way round' : 'the link', notices, route: body };
  }
  return { offered, ride };
}

async function assertGoes(ride, by, notices = []) {
  const got = await ride;
  assert.deepEqual([got.by, got.notices], [by, notices]);
}

for (const tags of [
  { node: 'barrier=gate|locked=yes' },
  { node: 'barrier=gate|access=private' },
  { node: 'barrier=jersey_barrier' },
  { node: 'barrier=log' },
  { node: 'ford=yes' },
  { way: 'ice_road=yes' },
  { way: '4wd_only=yes' },
  { way: 'motorcycle=no' },
  { way: 'motor_vehicle:forward=no' },
]) {
  const { ride } = scene(tags);
  test(`a link with ${Object.values(tags)} is avoided`, () => assertGoes(ride(), 'the way round'));
}

for (const [tags, notice] of [
  [{ node: 'ford=yes' }, 'ford'],
  [{ way: 'ford=yes' }, 'ford'],
  [{ way: 'ice_road=yes' }, 'unpaved'],
  [{ way: 'access=destination' }, 'private'],
  [{ node: 'barrier=gate|access=private' }, 'private'],
]) {
  const { ride } = scene({ ...tags, hasWayRound: false });
  test(`where there is no other way, a ${Object.entries(tags).flat().join(' ')} gives a notice`, () =>
    assertGoes(ride(), 'the link', [notice]));
}

for (const tags of [{ way: 'toll:motorcycle=yes' }, { node: 'barrier=toll_booth' }]) {
  const { ride } = scene(tags);
  test(`${Object.values(tags)} is avoided when asked, and otherwise gives a notice`, async () => {
    await assertGoes(ride({ avoidTolls: true }), 'the way round');
    await assertGoes(ride(), 'the link', ['toll']);
  });
}

for (const tags of [
  { way: 'access:conditional=no @ (Oct-May)' },
  { way: 'motor_vehicle:conditional=no @ (2029 Mar 01-2030 Apr 30)' },
  { way: 'motor_vehicle=no|motor_vehicle:conditional=yes @ (May-Oct)' },
  { node: 'barrier=gate|locked=yes|access:conditional=no @ (Nov-Apr)' },
]) {
  const { ride } = scene(tags);
  test(`a link with ${Object.values(tags)} is avoided on those dates only`, async () => {
    await assertGoes(ride({ departure: JANUARY }), 'the way round');
    await assertGoes(ride({ departure: JULY }), 'the link');
  });
}

const booth = scene({ curvyNode: 'barrier=toll_booth|access=no|motor_vehicle=yes' });
test('a curvy road through an open barrier is offered whole, and ridden', async () => {
  const [road, ...others] = await booth.offered();
  assert.deepEqual([road.curveCount, road.toll, others], [20, true, []]);
  await assertGoes(booth.ride(), 'the link', ['toll']);
});

const gated = scene({ curvyNode: 'barrier=gate|access=private' });
test('a private gate parts a road in two, and a ride over both goes round it', async () => {
  const halves = await gated.offered();
  assert.equal(new Set(halves.map(({ roadId }) => roadId)).size, 2);
  const { route, notices } = await gated.ride();
  assert.deepEqual(notices, []);
  assert.ok(route.segments[1].startM - route.segments[0].endM > 5000);
});

const summer = scene({ curvyWay: 'motor_vehicle=no|motor_vehicle:conditional=yes @ (May-Oct)' });
test('a road that opens by date is offered as seasonal, and is closed outside them', async () => {
  assert.equal((await summer.offered())[0].seasonal, 'outside May–Oct');
  assert.ok((await summer.ride({ departure: JANUARY })).notices.includes('closed'));
  assert.ok(!(await summer.ride({ departure: JULY })).notices.includes('closed'));
});

const dateLine = scene({ origin: [179.9905, -16.8] });
test('a way across 180° loses no road beside it', async () => {
  assert.equal((await dateLine.offered()).length, 1);
});

/** The exits that a rider from the south is told to take for the east, north and west arms. */
function roundabout(origin, isClockwise) {
  const { at, ring, wave } = madeUpMap({ origin });
  const circle = ring([0, 0], 25);
  world.road(isClockwise ? circle.toReversed() : circle, { junction: 'roundabout' });
  const arms = [at(500, 0), at(0, 500), at(-500, 0), at(0, -500)];
  arms.forEach((end, i) => world.road([circle[6 * i], end]));
  const curvy = wave([0, -3500], [0, -500], { bends: 20 });
  world.road(curvy, { name: 'South Road' });
  return async () => {
    const [{ id }] = (await server.get(`/segments?bbox=${boundsOf(curvy)}`)).body.segments;
    const ends = [curvy[0], curvy[100]].map((end) => ({ ...toPoint(end), segmentId: id }));
    const exits = [];
    for (const finish of arms.slice(0, 3)) {
      const waypoints = [toPoint(curvy[0]), ...ends, toPoint(finish)];
      const { maneuvers } = (await server.post('/route', { waypoints })).body;
      exits.push(maneuvers.find(({ type }) => type === 'roundabout').exit);
    }
    return exits;
  };
}

const [inFrance, inEngland] = [roundabout([2, 47], false), roundabout([-1.5, 52.5], true)];
test("roundabout exits count by the country's side of the road, with no border in the map", async () => {
  assert.deepEqual(await inFrance(), [1, 2, 3]);
  assert.deepEqual(await inEngland(), [3, 2, 1]);
});

const drawn = world.save();
before(async () => (server = await startServer({ extracts: [await drawn] })));
after(() => server.stop());
