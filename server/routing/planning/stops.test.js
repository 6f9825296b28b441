import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { coordinateAt, sliceLine, toCoordinate, toPoint } from '../../../core/geometry.js';
import { assertRides, gapM, lineOf } from '../testing/checkRoute.js';
import { assertNear, build, requestFor, scene, segmentOn, streetsOf } from '../testing/scenes.js';

/** A pass whose top is nearer the origin by air, and is reached only by riding it or a long loop. */
const pass = scene((map) => {
  map.road(map.line([0, 0], [3000, 0], [6000, 0]), { name: 'Valley' });
  const climb = map.wave([3000, 200], [500, 1500], { bends: 16 });
  const road = map.pick([map.at(3000, 0), ...climb], { name: 'Pass' });
  map.road(map.line([500, 1500], [500, 4000], [6000, 4000], [6000, 0]), { name: 'Loop' });
  map.road(map.line([6000, 0], [7000, 0]));
  const ring = map.pick(map.ring([-500, 0], 500));
  return { ...map, road, ring, origin: map.point(0, 0) };
});

/** A road east with a pick from 0 to 2 km, and whatever else is drawn beyond it. */
const beyond = (tags, draw) =>
  scene((map) => {
    map.road(map.line([-1000, 0], [0, 0]), tags);
    const pick = map.pick(map.wave([0, 0], [2000, 0]), tags);
    const onTo = (...eastM) => map.road(map.line(...[2000, ...eastM].map((x) => [x, 0])), tags);
    const side = (x, more) => map.road(map.line([x, 0], [x, 900]), more);
    draw({ ...map, onTo, side });
    return { at: map.at, trip: { origin: map.point(-1000, 0), picks: [pick] } };
  });
const MAIN = { highway: 'primary' };
const TURNS = [
  ['at the next junction', 2900, {}, ({ onTo, side }) => [onTo(2900, 9000), side(2900)]],
  ['at the end of the road', 3500, {}, ({ onTo }) => onTo(3500)],
  [
    'where the tarmac ends',
    2600,
    {},
    ({ onTo, road, line }) => [onTo(2600), road(line([2600, 0], [4000, 0]), { surface: 'gravel' })],
  ],
  [
    'at a street, and not at a track before it',
    3200,
    {},
    ({ onTo, side }) => [onTo(2500, 3200, 9000), side(2500, { highway: 'track' }), side(3200)],
  ],
  [
    'at a private gate',
    2300,
    {},
    ({ onTo, addNode, at }) => [
      onTo(2300, 3000),
      addNode(at(2300, 0), { barrier: 'gate', access: 'private' }),
    ],
  ],
  ['on the spot, with no junction near', 2000, {}, ({ onTo, side }) => [onTo(6000), side(6000)]],
  [
    'at a far junction, on a main road',
    6000,
    MAIN,
    ({ onTo, side }) => [onTo(6000, 9000), side(6000)],
  ],
].map(([name, eastM, tags, draw]) => ({ name, eastM, ...beyond(tags, draw) }));

const block = beyond({}, ({ onTo, road, line }) => {
  onTo(2100, 2400, 9000);
  road(line([2400, 0], [2400, 200], [2100, 200], [2100, 0]));
});

describe('the way round', () => {
  const { origin, road, ring } = pass;

  test('is the one given, unless it is left open: then the nearer end by road is entered', async () => {
    const given = await build({ origin, picks: [road] });
    const open = await build({ origin, picks: [road], either: true });
    [given, open].forEach((route) => assertRides(route, [road]));
    assert.deepEqual([given.segments[0].reversed, open.segments[0].reversed], [true, false]);
    assertNear(open.segments[0].startM, 3000, 10);
  });

  test('of a ring can be turned', async () => {
    const { waypoints } = requestFor({ origin, picks: [ring] });
    const forwards = await build({ waypoints });
    waypoints[1].reversed = true;
    const backwards = await build({ waypoints });
    assertRides(backwards, [ring]);
    assert.deepEqual(
      [forwards.segments[0].reversed, backwards.segments[0].reversed],
      [false, true],
    );
    const northAt = (route) => Math.sign(coordinateAt(lineOf(route), 500)[1] - origin.lat);
    assert.deepEqual([northAt(forwards), northAt(backwards)], [1, -1]);
  });

  test("with an older map's ends, today's road is ridden", async () => {
    const older = (geometry) => ({ id: road.id, geometry });
    const shorter = older(sliceLine(road.geometry, 400, 2000));
    const longer = older([pass.at(3400, 0), pass.at(500, 1900)]);
    assertRides(await build({ origin, picks: [shorter], either: true }), [road]);
    assertRides(await build({ origin, picks: [longer] }), [road]);
  });
});

describe('stops', () => {
  const { origin, road, point } = pass;
  const spotOf = (route, i) => coordinateAt(lineOf(route), route.stops[i].atM);

  test('are visited in their order among the roads, and each is announced', async () => {
    const stops = [point(1000, 0), point(3000, 4000), point(5000, 0)];
    const route = await build({ origin, picks: stops.toSpliced(1, 0, road), either: true });
    assertRides(route, [road]);
    stops.forEach((stop, i) => assert.ok(gapM(spotOf(route, i), toCoordinate(stop)) < 5));
    assert.deepEqual(
      route.maneuvers.filter(({ type }) => type === 'stop').map(({ atM }) => ({ atM })),
      route.stops,
    );
    assert.deepEqual(streetsOf(route), ['Valley', 'Pass', 'Loop']);
    assert.deepEqual([route.turnArounds, route.notices], [[], []]);
  });

  test('on a pick are called at on the way, listed before it or after', async () => {
    const cafe = toPoint(road.geometry[48]);
    const plain = await build({ origin, picks: [road], either: true });
    for (const picks of [
      [cafe, road],
      [road, cafe],
    ]) {
      const route = await build({ origin, picks, either: true });
      assert.equal(route.polyline, plain.polyline);
      assert.ok(gapM(spotOf(route, 0), toCoordinate(cafe)) < 40);
    }
  });

  test('may lie at the start, at the finish, or on each other', async () => {
    const halt = point(1000, 0);
    const route = await build({ origin, destination: halt, picks: [origin, halt, halt] });
    assertRides(route, []);
    assert.deepEqual(
      route.stops.map(({ atM }) => Math.round(atM / 100)),
      [0, 10, 10],
    );
  });

  test('in the middle of a road lead on to a junction to turn', async () => {
    const route = await build({ origin, picks: [point(2500, 0)] });
    assertNear(route.stops[0].atM, 2500, 5);
    assertNear(route.turnArounds[0].atM, 3000, 5);
    assertNear(route.repeatedM, 3000, 50);
  });
});

describe('a route turns around', () => {
  for (const { name, eastM, at, trip } of TURNS) {
    test(name, async () => {
      const route = await build(trip);
      assertRides(route, trip.picks);
      assert.equal(route.turnArounds.length, 1);
      assert.ok(gapM(toCoordinate(route.turnArounds[0]), at(eastM, 0)) < 10);
      assertNear(route.turnArounds[0].atM, route.distanceM / 2, 2);
      assertNear(route.repeatedM, route.distanceM / 2, 50);
      assert.deepEqual(route.notices, []);
    });
  }

  test('nowhere, if it can go round a block', async () => {
    const route = await build(block.trip);
    assertRides(route, block.trip.picks);
    assert.deepEqual(route.turnArounds, []);
  });

  test('at a junction before a pick that is entered from its far side', async () => {
    const [{ trip, at }] = TURNS;
    const half = segmentOn(sliceLine(trip.picks[0].geometry, 1000, Infinity));
    const ends = [half.geometry.at(-1), half.geometry[0]];
    const waypoints = ends.map((end) => ({ ...toPoint(end), segmentId: half.id }));
    const route = await build({ waypoints: [trip.origin, ...waypoints, trip.origin] });
    assert.ok(gapM(toCoordinate(route.turnArounds[0]), at(2900, 0)) < 10);
  });

  test('at the next junction, for a rider who is going the wrong way', async () => {
    const [{ trip, at }] = TURNS;
    const origin = { ...toPoint(at(2200, 0)), heading: 90 };
    const route = await build({ origin, destination: trip.origin });
    assertNear(route.turnArounds[0].atM, 700, 5);
  });
});
