import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sliceLine } from '../../../core/geometry.js';
import { encodeLine } from '../../../core/polyline.js';
import { assertRides } from '../testing/checkRoute.js';
import { assertNear, attempt, build, scene, segmentOn, streetsOf } from '../testing/scenes.js';

const JANUARY = '2027-01-15T10:00:00Z';
const JULY = '2027-07-15T10:00:00Z';

/** 60 km of road, then `Short` (2 km), with `Long` as a 20 km way round if there is one. */
const link = (hasWayRound, draw) =>
  scene((map) => {
    const short = map.line([0, 0], [995, 0], [1000, 0], [1005, 0], [2000, 0]);
    map.road(map.line([0, -60_000], [0, -1000], [0, 0]), { maxspeed: '60' });
    map.road(map.line([2000, 0], [3000, 0]));
    if (hasWayRound)
      map.road(map.line([0, 0], [0, 9000], [2000, 9000], [2000, 0]), { name: 'Long' });
    map.road(short, { name: 'Short', ...draw(map, short) });
    const trip = { origin: map.point(0, -1000), destination: map.point(3000, 0) };
    return { ...trip, far: map.point(0, -60_000), short, point: map.point };
  });
const both = (draw) => [true, false].map((hasWayRound) => link(hasWayRound, draw));
const node = (tags) => (map, short) => void map.addNode(short[2], tags);
const closed = (when, from, to) => (map, short) => void map.close(short.slice(from, to), when);

// The first scene lies in the Alps, an hour ahead of UTC.
const nightly = link(true, closed('22:00-06:00'));
const HAZARDS = [
  ['ford', 'a ford', both(node({ ford: 'yes' }))],
  ['ford', 'a road that is a ford', both(() => ({ ford: 'yes' }))],
  ['private', 'a private gate', both(node({ barrier: 'gate', access: 'private' }))],
  ['private', 'a private road', both(() => ({ access: 'private' }))],
  ['closed', 'a road closed for the winter', both(closed('Oct-May'))],
  ['closed', 'a gate closed for the winter', both(closed('Oct-May', 1, 4))],
];
const [open, onlyWay] = both(() => {});

const winterPass = scene((map) => {
  map.road(map.line([-1000, 0], [0, 0]));
  const pass = map.pick(map.wave([0, 0], [2000, 0]), {}, { seasonal: 'Oct-May' });
  map.close(pass.geometry, 'Oct-May');
  return { origin: map.point(-1000, 0), picks: [pass] };
});

/** A grid of streets that joins nothing, 1 km from a much larger one or far from any. */
const towns = scene((map) => {
  function grid(eastM, size) {
    const steps = Array.from({ length: size }, (_, i) => i * 100);
    for (const at of steps) {
      map.road(map.line(...steps.map((along) => [eastM + along, at])));
      map.road(map.line(...steps.map((along) => [eastM + at, along])));
    }
  }
  grid(0, 20);
  grid(3000, 9);
  grid(9000, 9);
  const picks = [0, 500].map((x) => map.pick(map.wave([x, 0], [x, -2000])));
  const gone = segmentOn(map.line([900, -500], [900, -1500]), { name: 'Old', retired: true });
  const [home, near, far] = [100, 3050, 9050].map((eastM) => map.point(eastM, 100));
  return { picks, gone, home, near, far, lake: map.point(-700, 100), sea: map.point(-9000, 0) };
});

describe('a link keeps off what a rider should not meet, and says so where it cannot', () => {
  for (const [code, name, [withWayRound, withNone]] of HAZARDS) {
    for (const links of ['direct', 'twisty']) {
      test(`${name}, on ${links} links`, async () => {
        const options = { departure: JANUARY, links };
        const round = await build({ ...withWayRound, ...options });
        assert.deepEqual([streetsOf(round).includes('Short'), round.notices], [false, []]);
        assert.deepEqual((await build({ ...withNone, ...options })).notices, [{ code }]);
      });
    }
  }
});

describe('dated closures', () => {
  const takesShort = async (trip) => streetsOf(await build(trip)).includes('Short');

  test('do not matter on other dates', async () => {
    for (const trip of HAZARDS.at(-1)[2]) {
      const route = await build({ ...trip, departure: JULY });
      assert.deepEqual([streetsOf(route).includes('Short'), route.notices], [true, []]);
    }
  });

  test('count when the rider gets there, by the local clock', async () => {
    const [evening, dawn] = ['2027-01-15T21:30:00+01:00', '2027-01-15T05:30:00+01:00'];
    const afar = { ...nightly, origin: nightly.far };
    assert.equal(await takesShort({ ...nightly, departure: evening }), true);
    assert.equal(await takesShort({ ...afar, departure: evening }), false);
    assert.equal(await takesShort({ ...nightly, departure: dawn }), false);
    assert.equal(await takesShort({ ...afar, departure: dawn }), true);
  });

  test('name a pick that is closed, which is still ridden', async () => {
    const segmentId = winterPass.picks[0].id;
    const route = await build({ ...winterPass, departure: JANUARY });
    assertRides(route, winterPass.picks);
    const seasonal = { code: 'seasonal', segmentId };
    assert.deepEqual(route.notices, [{ code: 'closed', segmentId }, seasonal]);
    assert.deepEqual((await build({ ...winterPass, departure: JULY })).notices, [seasonal]);
  });
});

describe('a stretch that the rider found shut 10 m ahead', () => {
  const atBarrier = ({ short, point, destination }) => ({
    origin: { ...point(400, 0), heading: 90 },
    destination,
    closed: [{ polyline: encodeLine(sliceLine(short, 410, 560)) }],
  });

  test('is left by turning on the spot', async () => {
    const route = await build(atBarrier(open));
    assert.deepEqual([route.turnArounds[0].atM, route.notices], [0, []]);
    assertNear(route.distanceM, 400 + 20_000 + 1000, 50);
  });

  test('is used where there is no other way, with a notice', async () => {
    assert.deepEqual((await build(atBarrier(onlyWay))).notices, [{ code: 'closed_road_used' }]);
  });
});

describe('a place that the roads do not reach', () => {
  const { picks, gone, home, near, far, lake, sea } = towns;
  const refusalOf = async (trip) => {
    const { code, details } = (await attempt(trip)).refusal;
    return { code, ...details };
  };

  test('is named with how far short the road ends', async () => {
    const route = await build({ origin: lake, destination: lake, picks: [home, lake] });
    const [start, stop, ...others] = route.notices;
    assert.deepEqual(
      [start.code, stop.code, stop.stopIndex],
      ['start_off_road', 'stop_off_road', 1],
    );
    assert.deepEqual(others, []);
    const [finish] = (await build({ origin: home, destination: lake })).notices;
    assert.equal(finish.code, 'finish_off_road');
    assertNear(finish.distanceM, 700, 5);
  });

  test('in a cut-off pocket joins the nearest road that leads somewhere', async () => {
    const route = await build({ origin: near, picks });
    assertRides(route, picks);
    assertNear(route.notices[0].distanceM, 1150, 10);
  });

  test('is blamed, and no pick is, if there is no such road', async () => {
    for (const some of [picks, picks.slice(1)]) {
      for (const optimise of [false, true]) {
        const trip = { origin: home, picks: some, optimise };
        assert.deepEqual(await refusalOf({ ...trip, origin: far }), { code: 'origin_cut_off' });
        assert.deepEqual(await refusalOf({ ...trip, destination: far }), {
          code: 'destination_cut_off',
        });
        for (const [stop, code] of [
          [far, 'stop_cut_off'],
          [sea, 'stop_off_road'],
        ]) {
          const refusal = await refusalOf({ ...trip, picks: [home, ...some, stop] });
          assert.deepEqual(refusal, { code, stopIndex: 1 });
        }
      }
    }
  });

  test('a retired pick is named, whether or not it can still be ridden', async () => {
    assert.deepEqual(await refusalOf({ origin: home, picks: [...picks, gone] }), {
      code: 'retired_segment',
      segmentId: gone.id,
    });
    const old = segmentOn(picks[0].geometry, { retired: true });
    const { notices } = await build({ origin: home, picks: [old] });
    assert.deepEqual(notices, [{ code: 'retired', segmentId: old.id }]);
  });
});
