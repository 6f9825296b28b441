import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { coordinateAt, sliceLine, toCoordinate, toPoint } from '../../../core/geometry.js';
import { assertRides, gapM, lineOf, shareRidden } from '../testing/checkRoute.js';
import {
  assertNear,
  attempt,
  build,
  scene,
  segmentOn,
  streetsOf,
  turnAroundsOf,
} from '../testing/scenes.js';

const passOverTunnel = scene((map) => {
  map.road(map.line([-2000, 0], [0, 0]), { name: 'West Road' });
  map.road(map.line([3000, 0], [5000, 0]), { name: 'East Road' });
  map.road(map.line([0, 0], [3000, 0]), { name: 'Tunnel', tunnel: 'yes', highway: 'primary' });
  const line = [map.at(0, 0), ...map.wave([100, 600], [2900, 600], { bends: 20 }), map.at(3000, 0)];
  const pass = map.pick(line, { name: 'Pass Road' });
  return { pass, west: map.point(-2000, 0), east: map.point(5000, 0) };
});

const hairpinsWithShortcuts = scene((map) => {
  const line = map.hairpins([0, 0], { legs: 12, legM: 150 });
  map.road(map.line([-1000, 0], [0, 0]));
  for (let i = 1; i + 14 < line.length; i += 14) map.road([line[i], line[i + 14]], { name: 'Cut' });
  return { origin: map.point(-1000, 0), hairpins: map.pick(line, { name: 'Hairpins' }) };
});

const hairpinsAlone = scene((map) => {
  const tags = { highway: 'primary', maxspeed: '80' };
  map.road(map.line([-3000, 0], [0, 0]), tags);
  const line = map.hairpins([0, 0], { legs: 20, legM: 150, radiusM: 15 });
  return { origin: map.point(-3000, 0), hairpins: map.pick(line, tags) };
});

const shallowFork = scene((map) => {
  map.road(map.line([-1000, 0], [0, 0], [200, 0], [1000, -500]));
  const line = [map.at(0, 0), ...map.wave([200, 0.4], [3000, 3000], { bends: 20 })];
  return { origin: map.point(-1000, 0), branch: map.pick(line) };
});

const rings = scene((map) => {
  map.road(map.line([500, 0], [2000, 0], [3500, 0]), { name: 'Stem' });
  const ring = map.pick(map.ring([0, 0], 500), { name: 'Ring' });
  map.road(map.line([2000, 0], [2000, 1000], [1400, 2000]));
  const oneWayRing = map.pick(map.ring([1000, 2000], 400), { oneway: 'yes' });
  return { ring, oneWayRing, origin: map.point(3500, 0) };
});

const valley = scene((map) => {
  map.road(map.line([-3000, 0], [0, 0], [3000, 0]), { name: 'Main Road', ref: 'A1' });
  const line = map.wave([0, 0], [0, 6000], { bends: 30 });
  map.road(line, { name: 'Valley Road' });
  return {
    origin: map.point(-3000, 0),
    whole: segmentOn(line),
    lower: segmentOn(line.slice(0, 91)),
    upper: segmentOn(line.slice(90)),
    midEdge: segmentOn(sliceLine(line, 1010, 2510)),
  };
});

const oneWay = scene((map) => {
  const road = map.pick(map.wave([2000, 0], [0, 0]), { name: 'One Way', oneway: 'yes' });
  map.road(map.line([-500, 0], [0, 0], [0, -500], [2000, -500], [2000, 0]), { name: 'Way Round' });
  return { road, origin: map.point(-500, 0) };
});

const broken = scene((map) => {
  map.road(map.line([-1000, 0], [0, 0], [0, -800], [2000, -800], [2000, 0]));
  const line = map.wave([0, 0], [2000, 0]);
  map.road(line.slice(0, 25));
  map.road(line.slice(35));
  return {
    origin: map.point(-1000, 0),
    sound: map.pick(map.wave([-1000, 0], [-1000, 2000])),
    gapped: segmentOn(line, { name: 'Washed Out' }),
    cutOff: map.pick(map.wave([0, 5000], [2000, 5000])),
    cutOffSpot: map.point(1000, 5000),
    wilderness: map.point(1000, -2900),
    lane: map.point(1000, -2700),
  };
});

const CLOSURES = [
  { 'access:conditional': 'no @ (Oct-May)' },
  { 'motor_vehicle:conditional': 'no @ (Jan 01-Dec 31)' },
  { 'motorcycle:conditional': 'no @ (Nov 15-Apr 30)' },
  { 'vehicle:conditional': 'no @ winter' },
  { seasonal: 'summer' },
];
const seasonal = CLOSURES.map((tags) =>
  scene((map) => {
    map.road(map.line([-1000, 0], [0, 0]));
    const pass = map.pick(map.wave([0, 0], [2000, 0]), tags, { seasonal: 'Oct–May' });
    return { pass, origin: map.point(-1000, 0) };
  }),
);

const dateLine = scene(
  (map) => {
    map.road(map.line([-4000, 0], [-2000, 0]));
    map.road(map.line([2000, 0], [4000, 0]));
    const across = map.pick(map.wave([-2000, 0], [2000, 0], { bends: 11 }));
    return { across, origin: map.point(-4000, 0), destination: map.point(4000, 0) };
  },
  [180, -16.8],
);

const grandTour = scene(
  (map) => {
    const onCircle = (turns) => [
      150e3 * Math.cos(turns * 2 * Math.PI),
      150e3 * Math.sin(turns * 2 * Math.PI),
    ];
    const picks = Array.from({ length: 25 }, (_, i) => {
      const [from, to, next] = [i, i + 0.4, i + 1].map((step) => onCircle((step % 25) / 25));
      const middle = onCircle((i + 0.2) / 25).map((metres) => metres * 0.98);
      map.road(map.line(from, middle, to, next), { highway: 'primary', name: 'Bypass' });
      return map.pick(map.wave(from, to, { bends: 80, swingM: 60 }), { name: `Road ${i}` });
    });
    return { picks, origin: map.point(...onCircle(-0.2 / 25).map((metres) => metres * 0.997)) };
  },
  [-100, 40],
);

describe('a pick that the router would bypass is ridden', () => {
  test('a pass with a tunnel under it, in either direction', async () => {
    const { pass, west, east } = passOverTunnel;
    const eastwards = await build({ origin: west, destination: east, picks: [pass] });
    assertRides(eastwards, [pass]);
    assert.deepEqual(streetsOf(eastwards), ['West Road', 'Pass Road', 'East Road']);
    assertNear(eastwards.distanceM, 4000 + pass.lengthM, 10);
    assertNear(eastwards.twistyShare, pass.lengthM / (4000 + pass.lengthM), 0.002);
    const westwards = await build({ origin: east, destination: west, picks: [pass] });
    assertRides(westwards, [pass]);
    assert.deepEqual(streetsOf(westwards), ['East Road', 'Pass Road', 'West Road']);
  });

  test('hairpins that have a shortcut across every bend', async () => {
    const { origin, hairpins } = hairpinsWithShortcuts;
    assertRides(await build({ origin, picks: [hairpins] }), [hairpins]);
  });

  test('a road that leaves another at a very shallow angle', async () => {
    const { origin, branch } = shallowFork;
    assertRides(await build({ origin, picks: [branch] }), [branch]);
  });

  test('a ring, once round', async () => {
    const { origin, ring, oneWayRing } = rings;
    const route = await build({ origin, picks: [ring] });
    assertRides(route, [ring]);
    assertNear(route.distanceM, 6000 + ring.lengthM, 15);
    assertRides(await build({ origin, picks: [oneWayRing, ring] }), [oneWayRing, ring]);
  });

  test('a ring that is entered anywhere but at its seam', async () => {
    const { origin, ring } = rings;
    const entry = { ...toPoint(ring.geometry[6]), segmentId: ring.id };
    assertRides(await build({ waypoints: [origin, entry, entry, origin] }), [ring]);
  });
});

describe('ends of picks', () => {
  test('a round trip comes home through the tunnel, and does not ride the pass again', async () => {
    const { pass, west } = passOverTunnel;
    const route = await build({ origin: west, picks: [pass] });
    assert.deepEqual(streetsOf(route), ['West Road', 'Pass Road', 'Tunnel']);
    assert.deepEqual(turnAroundsOf(route), []);
    for (const end of [lineOf(route)[0], lineOf(route).at(-1)]) {
      assert.ok(gapM(end, toCoordinate(west)) < 2);
    }
  });

  for (const name of ['whole', 'lower', 'midEdge']) {
    test(`a dead end is left at the end of the pick, with "turn around": ${name}`, async () => {
      const pick = valley[name];
      const route = await build({ origin: valley.origin, picks: [pick] });
      assertRides(route, [pick]);
      const [turn, ...others] = turnAroundsOf(route);
      assert.deepEqual(others, []);
      assert.equal(turn.instruction, 'Turn around and go back along Valley Road');
      assert.ok(gapM(toCoordinate(turn.location), pick.geometry.at(-1)) < 10);
      assertNear(turn.atM, route.distanceM / 2, 1);
    });
  }

  test('adjoining segments are ridden as one road', async () => {
    const { origin, lower, upper, whole } = valley;
    const route = await build({ origin, picks: [lower, upper] });
    assertRides(route, [lower, upper]);
    assert.deepEqual(
      route.maneuvers.map(({ instruction }) => instruction),
      [
        'Drive east on Main Road (A1)',
        'Turn left onto Valley Road',
        'Turn around and go back along Valley Road',
        'Turn right onto Main Road (A1)',
        'Arrive at your destination',
      ],
    );
    assertNear(route.distanceM, 2 * (3000 + whole.lengthM), 30);
  });

  test('adjoining segments in the wrong order are each ridden in turn', async () => {
    const { origin, lower, upper } = valley;
    const route = await build({ origin, picks: [upper, lower] });
    assertRides(route, [lower, upper]);
    assert.deepEqual(
      route.segments.map(({ id }) => id),
      [upper.id, lower.id],
    );
  });

  test('an origin on the pick rides to the nearer end first, and turns there', async () => {
    const { whole } = valley;
    const origin = toPoint(coordinateAt(whole.geometry, 1000));
    const route = await build({ origin, picks: [whole] });
    assertRides(route, [whole]);
    assertNear(route.segments[0].startM, 1000, 10);
    assert.equal(turnAroundsOf(route).length, 2);
  });

  for (const alongM of [0, 3, 7]) {
    test(`a trip along a pick, from and to ${alongM} m inside its ends, is just the pick`, async () => {
      const { geometry, lengthM } = valley.midEdge;
      const [origin, destination] = [alongM, lengthM - alongM].map((m) =>
        toPoint(coordinateAt(geometry, m)),
      );
      const route = await build({ origin, destination, picks: [valley.midEdge] });
      assertRides(route, [valley.midEdge]);
      assert.deepEqual(
        route.maneuvers.map(({ type }) => type),
        ['depart', 'arrive'],
      );
      assertNear(route.twistyShare, 1, 0.005);
    });
  }

  test('a one-way road is ridden its legal way, whichever end is sent as the entry', async () => {
    const { origin, road } = oneWay;
    const ends = [road.geometry[0], road.geometry.at(-1)].map((end) => ({
      ...toPoint(end),
      segmentId: road.id,
    }));
    const route = await build({ waypoints: [origin, ...ends, origin] });
    assertRides(route, [road]);
    assertNear(route.segments[0].startM, 3500, 10);
    assert.deepEqual(await build({ waypoints: [origin, ...ends.toReversed(), origin] }), route);
  });
});

describe('a road is never skipped silently', () => {
  const { origin, sound, gapped, cutOff, cutOffSpot, wilderness, lane } = broken;

  for (const optimise of [false, true]) {
    test(`one that cannot be ridden or reached is named (optimise: ${optimise})`, async () => {
      for (const bad of [gapped, cutOff]) {
        for (const picks of [[bad], [sound, bad], [bad, sound]]) {
          const { refusal } = await attempt({ origin, picks, optimise });
          assert.deepEqual([refusal.code, refusal.details], ['no_route', { segmentId: bad.id }]);
        }
      }
    });
  }

  test('a destination that cannot be reached blames no segment', async () => {
    const { refusal } = await attempt({ origin, destination: cutOffSpot, picks: [sound] });
    assert.deepEqual([refusal.code, refusal.details], ['destination_cut_off', undefined]);
  });

  test('a start or a destination over 2 km from any road has its own refusal', async () => {
    const codeOf = async (trip) => (await attempt({ picks: [sound], ...trip })).refusal?.code;
    assert.equal(await codeOf({ origin: wilderness }), 'origin_off_road');
    assert.equal(await codeOf({ origin, destination: wilderness }), 'destination_off_road');
    assert.equal(await codeOf({ origin: lane }), undefined);
  });
});

test('hairpins are timed by their bends, and a straight road by its class', async () => {
  const { origin, hairpins } = hairpinsAlone;
  const [foot, top] = [hairpins.geometry[0], hairpins.geometry.at(-1)].map(toPoint);
  const kphOf = ({ distanceM, durationS }) => (3.6 * distanceM) / durationS;
  assertNear(kphOf(await build({ origin, destination: foot })), 80, 1);
  assertNear(kphOf(await build({ origin: foot, destination: top, picks: [hairpins] })), 35, 4);
});

test('a seasonal pass is built all year, with a notice', async () => {
  for (const { origin, pass } of seasonal) {
    const route = await build({ origin, picks: [pass] });
    assertRides(route, [pass]);
    assert.deepEqual(route.notices, [{ code: 'seasonal', segmentId: pass.id }]);
  }
});

test('a trip across 180° is built', async () => {
  const { across, ...ends } = dateLine;
  const route = await build({ ...ends, picks: [across] });
  assertRides(route, [across]);
  assertNear(route.distanceM, 4000 + across.lengthM, 10);
});

test('a tour of 25 roads and 1,000 km, as picked and optimised from a jumble', async () => {
  const { origin, picks } = grandTour;
  const route = await build({ origin, picks });
  assertRides(route, picks);
  assert.ok(route.distanceM > 1_000_000 && route.distanceM < 1_100_000, `${route.distanceM} m`);
  const jumble = picks.map((_, i) => picks[(i * 7) % 25]);
  const optimised = await build({ origin, picks: jumble, optimise: true });
  assertRides(optimised, picks);
  assertNear(optimised.durationS, route.durationS, route.durationS / 100);
});

test('the outside check sees a bypassed road', async () => {
  const { pass, west, east } = passOverTunnel;
  assert.ok(shareRidden(await build({ origin: west, destination: east }), pass.geometry) < 0.02);
});
