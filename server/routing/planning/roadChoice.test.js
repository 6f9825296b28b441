import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { toCoordinate } from '../../../core/geometry.js';
import { assertRides, gapM, lineOf } from '../testing/checkRoute.js';
import { assertNear, build, scene, streetsOf, turnAroundsOf } from '../testing/scenes.js';

/** From the origin to a pick by `Short` (300 m, with some tags), or by `Long` if it has a length. */
const fork = (shortTags, longM) =>
  scene((map) => {
    map.road(map.line([-1000, 0], [0, 0]), { name: 'Start' });
    map.road(map.line([0, 0], [300, 0]), { name: 'Short', ...shortTags });
    if (longM)
      map.road(map.line([0, 0], [0, longM / 2], [300, longM / 2], [300, 0]), { name: 'Long' });
    map.road(map.line([300, 0], [1000, 0]), { name: 'Approach' });
    return { origin: map.point(-1000, 0), picks: [map.pick(map.wave([1000, 0], [3000, 0]))] };
  });

const MOTORWAY = { highway: 'motorway', oneway: 'no' };
const unfit = Object.entries({
  gravel: { surface: 'gravel' },
  compacted: { surface: 'compacted' },
  unpaved: { surface: 'unpaved' },
  track: { highway: 'track' },
  private: { access: 'private' },
  'no motorcycles': { motorcycle: 'no' },
  'no motor vehicles': { motor_vehicle: 'no' },
}).map(([name, tags]) => [name, fork(tags, 20_000)]);
const onlyGravel = fork({ surface: 'gravel' });
const avoidable = [
  ['avoidTolls', 'toll', fork({ toll: 'yes' }, 40_000), fork({ toll: 'yes' })],
  ['avoidHighways', 'highway', fork(MOTORWAY, 40_000), fork(MOTORWAY)],
];

const twoTolls = scene((map) => {
  map.road(map.line([-1000, 0], [0, 0]));
  map.road(map.line([0, 0], [500, 0]), { name: 'Only Bridge', toll: 'yes' });
  map.road(map.line([500, 0], [1000, 0]));
  map.road(map.line([1000, 0], [2000, 0]), { name: 'Toll Tunnel', toll: 'yes' });
  map.road(map.line([1000, 0], [1000, 6000], [2000, 6000], [2000, 0]), { name: 'Free Road' });
  map.road(map.line([2000, 0], [2500, 0]));
  map.road(map.line([2500, 0], [3500, 0]), { name: 'Motorway', ...MOTORWAY });
  map.road(map.line([2500, 0], [2500, 6000], [3500, 6000], [3500, 0]), { name: 'Old Road' });
  map.road(map.line([3500, 0], [4000, 0]));
  const tollPass = map.pick(map.wave([4000, 0], [6000, 0]), { name: 'Toll Pass', toll: 'yes' });
  return { origin: map.point(-1000, 0), destination: map.point(4000, 0), tollPass };
});

const besidePrivate = [
  { highway: 'track', access: 'private' },
  { highway: 'residential', access: 'private' },
  { highway: 'track' },
].map((tags) =>
  scene((map) => {
    map.road(map.line([-1000, 0], [0, 0], [1000, 0]), { name: 'Public Road' });
    map.road(map.line([-1000, 0], [-1000, 160], [500, 160]), { name: 'Track', ...tags });
    return { origin: map.point(0, 95), destination: map.point(1000, 0), onRoad: map.at(0, 0) };
  }),
);

/** A dead-end pick at the end of 6 km of `Out`, with `Back` as another way of some length. */
const twoWaysHome = (backM) =>
  scene((map) => {
    const bulgeM = Math.sqrt((backM / 2) ** 2 - 3000 ** 2);
    map.road(map.line([-200, 0], [0, 0]), { name: 'Home' });
    map.road(map.line([0, 0], [3000, 0], [6000, 0]), { name: 'Out' });
    map.road(map.line([0, 0], [3000, bulgeM], [6000, 0]), { name: 'Back' });
    return { origin: map.point(-200, 0), picks: [map.pick(map.wave([6000, 0], [8000, 0]))] };
  });
const littleLonger = twoWaysHome(6800);
const muchLonger = twoWaysHome(12_000);

const passWithLongWayBack = scene((map) => {
  map.road(map.line([-500, 0], [0, 0]), { name: 'Home' });
  const pass = map.pick(map.wave([0, 0], [5000, 0], { bends: 20 }), { name: 'Pass' });
  map.road(map.line([5000, 0], [5500, 0], [5500, -2000], [0, -2000], [0, 0]), { name: 'Valley' });
  return { origin: map.point(-500, 0), picks: [pass] };
});

const roundaboutBeyond = scene((map) => {
  map.road(map.line([-500, 0], [0, 0]));
  const pick = map.pick(map.wave([0, 0], [2000, 0]), { name: 'Twisty' });
  const circle = map.ring([2100, 0], 15);
  map.road([map.at(2000, 0), circle[12]], { name: 'Twisty' });
  map.road(circle, { junction: 'roundabout' });
  for (const i of [0, 6, 18]) map.road([circle[i], map.ring([2100, 0], 900)[i]]);
  return { origin: map.point(-500, 0), picks: [pick] };
});

const crossroads = scene((map) => {
  const spots = Array.from({ length: 6 }, (_, i) => [i * 1013.7, i * 77.3]);
  map.road(map.line(...spots), { name: 'Main Road' });
  for (const [x, y] of spots) {
    const side = map.line([x - 300, y - 900], [x, y], [x + 100, y + 900]);
    map.road(side, { name: 'Toll Road', toll: 'yes' });
  }
  return spots.map((spot) => map.point(...spot));
});

const ferry = scene((map) => {
  map.road(map.line([-1000, 0], [0, 0]));
  map.road(map.line([0, 0], [2000, 0]), { highway: '', route: 'ferry', motor_vehicle: 'yes' });
  map.road(map.line([2000, 0], [2500, 0]));
  return { origin: map.point(-1000, 0), picks: [map.pick(map.wave([2500, 0], [4500, 0]))] };
});

/** 6 km of straight road, and another way between its ends that `draw` gives, with some tags. */
const orStraight = (draw, tags) =>
  scene((map) => {
    map.road(map.line([-200, 0], [0, 0], [6000, 0], [6200, 0]), { name: 'Straight' });
    map.road([map.at(0, 0), ...draw(map), map.at(6000, 0)], { name: 'Other', ...tags });
    return { origin: map.point(-200, 0), destination: map.point(6200, 0) };
  });
const bendsAt = (northM) => (map) => map.wave([100, northM], [5900, northM], { bends: 30 });
const besideBends = orStraight(bendsAt(200));
const notWorthIt = Object.entries({
  'bends that take over 1.5 times as long': orStraight(bendsAt(1600)),
  'an estate': orStraight(bendsAt(200), { highway: 'residential', maxspeed: '60' }),
  gravel: orStraight(bendsAt(200), { surface: 'gravel', maxspeed: '80' }),
});

/** The router rates a road by its average coordinate, so one chicane makes a straight look twisty. */
const besideChicane = scene((map) => {
  map.road(map.wave([-10_000, 0], [0, 0], { bends: 50 }));
  const chicane = map.wave([3000, 0], [3100, 0], { bends: 2, swingM: 12 });
  map.road([map.at(0, 0), ...chicane, map.at(6000, 0)], { name: 'Straight' });
  const bends = map.wave([100, 200], [5900, 200], { bends: 50, swingM: 20 });
  map.road([map.at(0, 0), ...bends, map.at(6000, 0)], { name: 'Other' });
  map.road(map.line([6000, 0], [6200, 0]));
  return { origin: map.point(-10_000, 0), destination: map.point(6200, 0) };
});

describe('twisty links', () => {
  const takesOther = async (trip) => streetsOf(await build(trip)).includes('Other');

  test('take the bends beside a straight road, which direct ones do not', async () => {
    assert.equal(await takesOther(besideBends), false);
    assert.equal(await takesOther({ ...besideBends, links: 'twisty' }), true);
  });

  test('leave a straight that only looks twisty to the router', async () => {
    assert.equal(await takesOther({ ...besideChicane, links: 'twisty' }), true);
  });

  for (const [name, trip] of notWorthIt) {
    test(`gain nothing from ${name}`, async () => {
      assert.equal(await takesOther({ ...trip, links: 'twisty' }), false);
    });
  }
});

describe('roads between picks are paved and legal', () => {
  for (const [name, trip] of unfit) {
    test(`a 20 km detour beats a 300 m shortcut: ${name}`, async () => {
      const route = await build(trip);
      assertRides(route, trip.picks);
      assert.ok(route.distanceM > 40_000 && !streetsOf(route).includes('Short'));
      assert.deepEqual(route.notices, []);
    });
  }

  test('gravel that is the only way has a notice', async () => {
    assert.deepEqual((await build(onlyGravel)).notices, [{ code: 'unpaved' }]);
  });

  test('so has a ferry', async () => {
    const route = await build(ferry);
    assert.deepEqual(route.notices, [{ code: 'ferry' }]);
    assert.equal(route.maneuvers.filter(({ type }) => type === 'ferry').length, 2);
  });

  test('a start 65 m from a private road or track and 95 m from a public road takes the public one', async () => {
    for (const { onRoad, ...trip } of besidePrivate) {
      const route = await build(trip);
      assert.ok(gapM(lineOf(route)[0], onRoad) < 2);
      assert.deepEqual(streetsOf(route), ['Public Road']);
    }
  });
});

describe('avoiding tolls and highways', () => {
  for (const [option, code, withDetour, withNone] of avoidable) {
    test(`${option} takes a 40 km detour, and says so where there is none`, async () => {
      const plain = await build(withDetour);
      assert.ok(plain.distanceM < 10_000);
      assert.deepEqual(plain.notices, code === 'toll' ? [{ code }] : []);
      const avoiding = await build({ ...withDetour, [option]: true });
      assert.ok(avoiding.distanceM > 80_000);
      assert.deepEqual(avoiding.notices, []);
      assert.deepEqual((await build({ ...withNone, [option]: true })).notices, [{ code }]);
    });
  }

  test('one toll that cannot be avoided does not open other tolls or highways', async () => {
    const { origin, destination } = twoTolls;
    const route = await build({ origin, destination, avoidTolls: true, avoidHighways: true });
    assert.deepEqual(streetsOf(route).filter(Boolean), ['Only Bridge', 'Free Road', 'Old Road']);
    assert.deepEqual(route.notices, [{ code: 'toll' }]);
  });

  test('a trip between two junctions does not touch their other roads', async () => {
    for (const origin of crossroads) {
      for (const destination of crossroads.filter((other) => other !== origin)) {
        const route = await build({ origin, destination, avoidTolls: true });
        assert.deepEqual([streetsOf(route), route.maneuvers.length], [['Main Road'], 2]);
        assert.deepEqual(route.notices, []);
      }
    }
  });

  test('a picked toll road is ridden, and the notice names it', async () => {
    const { destination: origin, tollPass } = twoTolls;
    const route = await build({ origin, picks: [tollPass], avoidTolls: true });
    assertRides(route, [tollPass]);
    assert.deepEqual(route.notices, [{ code: 'toll', segmentId: tollPass.id }]);
  });
});

describe('the way home', () => {
  test('is another road where that is a little longer, but not where it is twice as long', async () => {
    assert.deepEqual(streetsOf(await build(littleLonger)).filter(Boolean), ['Home', 'Out', 'Back']);
    assert.ok(!streetsOf(await build(muchLonger)).includes('Back'));
  });

  test('goes on after a pass, though turning round would be quicker', async () => {
    const route = await build(passWithLongWayBack);
    assert.deepEqual(turnAroundsOf(route), []);
    assertNear(route.distanceM, 1000 + passWithLongWayBack.picks[0].lengthM + 10_000, 20);
    assert.ok(gapM(lineOf(route).at(-1), toCoordinate(passWithLongWayBack.origin)) < 2);
  });

  test('turns at a roundabout just beyond the pick, and not in the road', async () => {
    const { maneuvers } = await build(roundaboutBeyond);
    assert.deepEqual(
      maneuvers.map(({ type }) => type).filter((type) => /round/.test(type)),
      ['roundabout'],
    );
  });
});
