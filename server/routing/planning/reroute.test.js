import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { coordinateAt, headingDeg, sliceLine, toPoint } from '../../../core/geometry.js';
import { assertRides, gapM, lineOf } from '../testing/checkRoute.js';
import {
  assertNear,
  build,
  scene,
  segmentOn,
  streetsOf,
  turnAroundsOf,
} from '../testing/scenes.js';

const dual = scene((map) => {
  map.road(map.line([0, 0], [2000, 0]), { name: 'Eastbound', oneway: 'yes' });
  map.road(map.line([2000, 15], [0, 15]), { name: 'Westbound', oneway: 'yes' });
  map.road(map.line([-1000, 0], [0, 0], [0, 15]));
  map.road(map.line([3000, 0], [2000, 0], [2000, 15]));
  return map;
});

const straight = scene((map) => {
  map.road(map.line([-9000, 0], [9000, 0]), { name: 'Long Road' });
  map.road(map.line([9000, 0], [9000, 4000], [-9000, 4000], [-9000, 0]), { name: 'Far Loop' });
  map.road(map.line([9000, 0], [9500, 0]));
  return { ...map, pick: segmentOn(map.line([0, 0], [1500, 0])) };
});

const twisty = scene((map) => {
  map.road(map.line([-1000, 0], [0, 0]));
  const road = map.pick(map.wave([0, 0], [4000, 0], { bends: 20 }), { name: 'Twisty' });
  map.road(map.line([4000, 0], [5000, 0]));
  const ring = map.pick(map.ring([-1500, 0], 500));
  return { road, ring, destination: map.point(5000, 0) };
});

const besideGravel = scene((map) => {
  map.road(map.line([-1000, 0], [0, 0], [1000, 0]), { name: 'Road' });
  map.road(map.line([-1000, 0], [-1000, 80], [1000, 80], [1000, 0]), {
    name: 'Track',
    highway: 'track',
  });
  return map;
});

const closedPass = scene((map) => {
  map.road(map.line([-1000, 0], [0, 0]), { name: 'Approach' });
  const pass = map.pick(map.wave([0, 0], [4000, 0], { bends: 20 }), { name: 'Pass' });
  map.road(map.line([4000, 0], [5000, 0]), { name: 'Beyond' });
  map.road(map.line([0, 0], [0, -15_000], [4000, -15_000], [4000, 0]), { name: 'Valley' });
  return { pass, origin: map.point(-500, 0), destination: map.point(5000, 0) };
});

const movingOn = (line, alongM) => ({
  ...toPoint(coordinateAt(line, alongM)),
  heading: headingDeg(coordinateAt(line, alongM), coordinateAt(line, alongM + 5)),
});

/** The rest of a segment, from a distance along it, as waypoints and as a segment to check. */
function restOf({ id, geometry }, fromM) {
  const rest = sliceLine(geometry, fromM, Infinity);
  const ends = [rest[0], rest.at(-1)].map((end) => ({ ...toPoint(end), segmentId: id }));
  return { id, geometry: rest, ends };
}

describe('a rider who is moving', () => {
  test('goes on along their own carriageway, though the fix is nearer the other', async () => {
    const origin = { ...dual.point(1000, 11), heading: 90 };
    const route = await build({ origin, destination: dual.point(-1000, 0) });
    assert.equal(route.maneuvers[0].street, 'Eastbound');
    assertNear(route.distanceM, 1000 + 15 + 2000 + 15 + 1000, 10);
    const facingWest = { ...dual.point(1000, 4), heading: 270 };
    const direct = await build({ origin: facingWest, destination: dual.point(-1000, 0) });
    assert.equal(direct.maneuvers[0].street, 'Westbound');
  });

  test('gets no detour from a pin 7 m ahead, or 7 m behind', async () => {
    for (const eastM of [-7, 7]) {
      const origin = { ...straight.point(eastM, 0), heading: 90 };
      const route = await build({
        origin,
        destination: straight.point(2000, 0),
        picks: [straight.pick],
      });
      assertRides(route, [straight.pick]);
      assertNear(route.distanceM, 2000 - eastM, 2);
      assert.deepEqual(turnAroundsOf(route), []);
    }
  });

  test('is told to turn around just ahead, and is not sent round a long loop', async () => {
    const origin = { ...straight.point(-500, 3), heading: 270 };
    const route = await build({
      origin,
      destination: straight.point(2000, 0),
      picks: [straight.pick],
    });
    assertRides(route, [straight.pick]);
    assert.deepEqual(
      route.maneuvers.map(({ type }) => type),
      ['depart', 'turn-around', 'arrive'],
    );
    assertNear(route.maneuvers[1].atM, 80, 2);
    assertNear(route.distanceM, 2500 + 160, 5);
  });

  test('starts on the track that they are on', async () => {
    const origin = { ...besideGravel.point(0, 78), heading: 90 };
    const route = await build({ origin, destination: besideGravel.point(500, 0) });
    assert.deepEqual(streetsOf(route), ['Track', 'Road']);
  });

  test('is routed from a heading that fits no road, and from 360°', async () => {
    for (const heading of [0, 360, 179.5]) {
      const origin = { ...straight.point(0, 20), heading };
      assertNear((await build({ origin, destination: straight.point(900, 0) })).distanceM, 900, 2);
    }
  });
});

describe('a half-ridden road', () => {
  const { road, ring, destination } = twisty;

  test('is rejoined, not restarted', async () => {
    const rest = restOf(road, 2500);
    const route = await build({
      waypoints: [movingOn(road.geometry, 2000), ...rest.ends, destination],
    });
    assertRides(route, [rest]);
    assertNear(route.segments[0].startM, 500, 10);
    assertNear(route.twistyShare, (road.lengthM - 2500) / route.distanceM, 0.01);
  });

  test('is ridden on by a rider who has already passed the entry', async () => {
    const { ends } = restOf(road, 2500);
    const route = await build({ waypoints: [movingOn(road.geometry, 2560), ...ends, destination] });
    assert.deepEqual(turnAroundsOf(route), []);
    assertNear(route.distanceM, road.lengthM - 2560 + 1000, 10);
  });

  test('is resumed backwards too', async () => {
    const rest = restOf({ ...road, geometry: road.geometry.toReversed() }, 1000);
    const route = await build({
      waypoints: [destination, ...rest.ends, toPoint(rest.geometry.at(-1))],
    });
    assertRides(route, [rest]);
    assertNear(route.segments[0].startM, 2000, 10);
  });

  test('may be a ring, or only its last few metres', async () => {
    for (const fromM of [1000, ring.lengthM - 300, ring.lengthM - 12, ring.lengthM - 3]) {
      const rest = restOf(ring, fromM);
      const route = await build({
        waypoints: [movingOn(ring.geometry, 800), ...rest.ends, destination],
      });
      assertRides(route, [rest]);
      assertNear(route.distanceM, ring.lengthM - 800 + 2000 + road.lengthM, 15);
    }
  });
});

test('with no segment left, the route goes to the destination, even if that is here', async () => {
  const destination = straight.point(900, 0);
  const route = await build({ origin: { ...straight.point(0, 0), heading: 90 }, destination });
  assertRides(route, []);
  assert.equal(route.twistyShare, 0);
  assert.ok(gapM(lineOf(route).at(-1), straight.at(900, 0)) < 2);
  const stay = await build({ origin: destination, destination });
  assertRides(stay, []);
  assert.deepEqual([stay.distanceM, lineOf(stay).length], [0, 2]);
});

describe('a road that the rider has skipped as closed', () => {
  const { pass, origin, destination } = closedPass;
  function closedFrom(segment, fromM) {
    const [entry, exit] = restOf(segment, fromM).ends;
    return [{ segmentId: segment.id, entry, exit }];
  }

  test('is gone round, though it is the quickest way on', async () => {
    assert.ok(streetsOf(await build({ origin, destination })).includes('Pass'));
    const route = await build({ origin, destination, closed: closedFrom(pass, 0) });
    assert.deepEqual(streetsOf(route).filter(Boolean), ['Approach', 'Valley', 'Beyond']);
  });

  for (const share of [0.2, 0.75]) {
    test(`is left the way it was entered, from a barrier ${share * 100}% along`, async () => {
      const barrierM = share * pass.lengthM;
      const route = await build({
        origin: movingOn(pass.geometry, barrierM),
        destination,
        closed: closedFrom(pass, barrierM + 80),
      });
      assert.ok(streetsOf(route).includes('Valley'));
      assert.ok(turnAroundsOf(route)[0].atM < 100);
    });
  }

  test('is still used where there is no other way', async () => {
    const route = await build({
      origin: movingOn(twisty.road.geometry, 100),
      destination: twisty.destination,
      closed: closedFrom(twisty.road, 180),
    });
    assert.ok(streetsOf(route).includes('Twisty'));
  });
});
