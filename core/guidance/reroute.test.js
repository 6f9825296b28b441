import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM, toCoordinate } from '../geometry.js';
import { handRide } from '../testing/handRide.js';
import { madeUpRoute, spot } from '../testing/madeUpRoute.js';

// prettier-ignore
const STRAIGHT = [[0, 0], [1000, 0], [3000, 0], [4000, 0], [6000, 0], [7000, 0]];
const route = madeUpRoute(STRAIGHT, {
  picks: { a: [1, 2], b: [3, 4] },
  avoidTolls: true,
  links: 'twisty',
  departure: '2027-08-01T08:00:00.000Z',
});

const isAt = (waypoint, at) => assert.ok(distanceM(toCoordinate(waypoint), spot(at)) < 15);

/** A ride that has turned north off the route, so many metres along it. */
function astray(alongM, options) {
  const ride = handRide(route, options);
  ride.through([alongM, 0], [alongM, 200]);
  return ride;
}

test('the third accurate fix over 50 m away is off route, and the next event re-routes', () => {
  const ride = handRide(route);
  ride.goTo([300, 0]);
  for (const east of [310, 320, 330, 340]) ride.fixAt([east, 48]);
  for (const east of [350, 360]) ride.fixAt([east, 52], { accuracyM: 30 });
  assert.equal(ride.session.state, 'guiding');
  ride.fixAt([370, 52], { accuracyM: 30 });
  assert.equal(ride.session.state, 'offroute');
  ride.wait(1);
  assert.equal(ride.session.state, 'rerouting');
  assert.equal(ride.session.course.plan.polyline, route.polyline);
  assert.deepEqual(ride.notices(), ['offRoute']);
});

test('a fix on the line, or an inaccurate one, starts the count again', () => {
  const ride = handRide(route);
  ride.goTo([300, 0]);
  for (const [north, accuracyM] of [[0], [80, 31], [80, 500], [0]]) {
    ride.fixAt([300, 80]);
    ride.fixAt([300, 80]);
    ride.fixAt([300, north], { accuracyM: accuracyM ?? 5 });
  }
  assert.deepEqual(ride.states, ['guiding']);
});

test('a re-route runs from the position and heading through the unvisited roads, for now', () => {
  const saved = structuredClone(route);
  const ride = astray(3500);
  const { waypoints, ...options } = ride.effectsOf('reroute')[0].request;
  assert.deepEqual(options, {
    closed: [],
    optimise: false,
    links: 'twisty',
    avoidHighways: false,
    avoidTolls: true,
  });
  assert.deepEqual(ride.askedFor(), ['b']);
  assert.equal(waypoints[0].heading, 0);
  isAt(waypoints[0], [3500, 120]);
  isAt(waypoints[1], [4000, 0]);
  isAt(waypoints[3], [7000, 0]);

  ride.answer();
  assert.notEqual(ride.session.course.plan.polyline, route.polyline);
  ride.through([3500, 120], [4000, 0], [7000, 0]);
  assert.deepEqual(ride.states, ['guiding', 'offroute', 'rerouting', 'guiding', 'arrived']);
  assert.deepEqual(ride.statuses(), ['visited', 'visited']);
  assert.equal(ride.session.rerouteCount, 1);
  assert.deepEqual(route, saved);
});

test('a half-ridden road is rejoined just past where it was left, whichever way it is drawn', () => {
  const segments = route.segments.map((road) => ({
    ...road,
    geometry: road.geometry.toReversed(),
  }));
  for (const planned of [route, { ...route, segments }]) {
    const ride = handRide(planned);
    ride.through([2000, 0], [2000, 120]);
    const { waypoints } = ride.effectsOf('reroute')[0].request;
    isAt(waypoints[1], [2095, 0]);
    isAt(waypoints[2], [3000, 0]);
    ride.answer();
    ride.through([2095, 0], [2560, 0]);
    assert.equal(ride.statuses()[0], 'open');
    ride.goTo([2640, 0]);
    assert.equal(ride.statuses()[0], 'visited');
  }
});

test('a road already ridden as a link is ridden again on the plan, but not after a wrong turn', () => {
  // prettier-ignore
  const spots = [[0, 0], [500, 0], [2500, 0], [500, 0], [500, -2000]];
  const upAndDown = madeUpRoute(spots, { picks: { down: [2, 3] } });
  const planned = handRide(upAndDown);
  planned.through([2500, 0], [500, 0], [500, -2000]);
  assert.deepEqual(planned.states, ['guiding', 'arrived']);

  const overTheTop = handRide(upAndDown);
  overTheTop.goTo([2700, 0]);
  assert.deepEqual([overTheTop.statuses(), overTheTop.askedFor()], [['visited'], []]);

  const halfway = handRide(upAndDown);
  halfway.through([1500, 0], [1500, 200]);
  assert.deepEqual(halfway.askedFor(), ['down']);
});

test('with no road left, a re-route goes to the destination', () => {
  const { waypoints } = astray(6400).effectsOf('reroute')[0].request;
  assert.equal(waypoints.length, 2);
  isAt(waypoints[1], [7000, 0]);
});

test('a failure keeps the old line, and is retried once per 10 s', () => {
  const ride = astray(500);
  for (let i = 0; i < 30; i++) {
    ride.refuse();
    assert.equal(ride.session.state, 'offroute');
    ride.fixAt([500, 200]);
  }
  const times = ride.effectsOf('reroute').map(({ now }) => now);
  assert.deepEqual(
    times.map((now) => now - times[0]),
    [0, 10_000, 20_000, 30_000],
  );
  assert.equal(ride.session.course.plan.polyline, route.polyline);
  assert.equal(ride.session.rerouteCount, 0);
});

test('a request that is never answered is made again, and its late reply is ignored', () => {
  const ride = astray(500);
  for (let i = 0; i < 30; i++) ride.fixAt([500, 200]);
  const [first, second] = ride.effectsOf('reroute');
  ride.send({ type: 'rerouted', id: first.id, reply: null });
  assert.equal(ride.session.pending.id, second.id);
});

test('offline, re-routing waits for the connection', () => {
  const ride = astray(500, { online: false });
  assert.equal(ride.session.state, 'offroute');
  assert.deepEqual(ride.effectsOf('reroute'), []);
  ride.send({ type: 'connection', online: true });
  assert.equal(ride.session.state, 'rerouting');
  ride.send({ type: 'connection', online: false });
  assert.equal(ride.session.state, 'offroute');
});

test('offline, a rider who finds the line again is guided on along it', () => {
  const ride = astray(200, { online: false });
  ride.through([700, 200], [700, 0], [7000, 0]);
  assert.deepEqual(ride.states, ['guiding', 'offroute', 'guiding', 'arrived']);
  assert.deepEqual(ride.statuses(), ['visited', 'visited']);
});

test('a road missed while offline is told of, and asked for when the connection returns', () => {
  const ride = astray(500, { online: false });
  ride.through([3300, 200], [3300, 0], [3600, 0]);
  assert.equal(ride.session.state, 'guiding');
  assert.deepEqual(ride.notices(), ['offRoute', 'missedRoad']);
  ride.send({ type: 'connection', online: true });
  assert.deepEqual(ride.askedFor(), ['a', 'b']);
});

test('a skipped road is left out, and Skip offers the road that the router refused', () => {
  const ride = astray(500);
  assert.equal(ride.summary().skipChoices[0].segmentId, 'a');
  ride.refuse({ segmentId: 'b' });
  assert.equal(ride.summary().skipChoices[0].segmentId, 'b');
  ride.send({ type: 'skip', segmentId: 'b' });
  ride.wait(10);
  assert.deepEqual(ride.askedFor(), ['a']);
});

test('skipping a road while on the line asks for a line without it', () => {
  const ride = handRide(route);
  ride.goTo([300, 0]);
  ride.send({ type: 'skip', segmentId: 'a' });
  assert.deepEqual(ride.askedFor(), ['b']);
  ride.answer();
  ride.goTo([7000, 0]);
  assert.deepEqual(ride.states, ['guiding', 'rerouting', 'guiding', 'arrived']);
});

test('a ride started far from its origin is led to the first road', () => {
  const ride = handRide(route);
  for (let i = 0; i < 4; i++) ride.fixAt([-5000, 3000]);
  assert.deepEqual(ride.askedFor(), ['a', 'b']);
  assert.equal(ride.session.riddenM, 0);
});
