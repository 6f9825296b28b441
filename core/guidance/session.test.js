import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM, toCoordinate, toPoint } from '../geometry.js';
import { handRide } from '../testing/handRide.js';
import { madeUpRoute, spot } from '../testing/madeUpRoute.js';
import { rideLogOf, riderOf } from './summary.js';

const near = (actual, expected, margin) =>
  assert.ok(Math.abs(actual - expected) <= margin, `${actual} is not about ${expected}`);

// prettier-ignore
const CORNER = [[0, 0], [1000, 0], [1000, 1000], [1000, 1500]];
const corner = (changes) =>
  madeUpRoute(CORNER, { turns: { 1: 'left' }, picks: { a: [1, 2] }, ...changes });

// prettier-ignore
const LOOP = [[0, 0], [1000, 0], [1000, 1000], [0, 1000], [0, 0]];
const loop = () => madeUpRoute(LOOP, { turns: { 1: 'left' }, picks: { a: [1, 2] } });

test('a plain ride shows each maneuver, speaks it once, and arrives', () => {
  const ride = handRide(corner());
  ride.goTo([400, 0]);
  const { maneuver, maneuverInM, street, remainingM, remainingS } = ride.summary();
  assert.equal(maneuver.type, 'left');
  assert.equal(street, 'Street 0');
  near(maneuverInM, 600, 3);
  near(remainingM, 2100, 3);
  near(remainingS, 2100 / 15, 1);

  ride.through([1000, 0], [1000, 300]);
  assert.equal(ride.summary().street, 'Road a');
  ride.goTo([1000, 1500]);
  assert.deepEqual(ride.states, ['guiding', 'arrived']);
  assert.deepEqual(
    ride.effectsOf('maneuver').map((effect) => effect.maneuver.type),
    ['depart', 'left', 'arrive'],
  );
  assert.deepEqual(ride.notices(), ['arrived']);
});

test('only a built route can be ridden', () => {
  assert.throws(() => handRide({ ...corner(), status: 'stale' }), /built route/);
});

test('ending gives one ride log, and later events change nothing', () => {
  const ride = handRide(corner());
  ride.goTo([600, 0]);
  ride.send({ type: 'end' });
  const { session } = ride;
  ride.send({ type: 'end' });
  ride.goTo([700, 0]);
  assert.equal(ride.session, session);
  assert.equal(ride.effectsOf('finished').length, 1);
  assert.deepEqual(rideLogOf(session, 'log-1'), {
    id: 'log-1',
    routeId: 'route-1',
    startedAt: '1970-01-01T00:16:40.000Z',
    endedAt: '1970-01-01T00:17:10.000Z',
    distanceM: 600,
    rerouteCount: 0,
  });
});

test('a road is visited once 80% of it has been passed', () => {
  const ride = handRide(corner());
  ride.through([1000, 0], [1000, 780]);
  assert.deepEqual(ride.statuses(), ['open']);
  ride.goTo([1000, 820]);
  assert.deepEqual(ride.statuses(), ['visited']);
});

test('crossing a road, riding beside it or riding only its end does not visit it', () => {
  const crossing = handRide(corner(), { online: false });
  crossing.through([500, 0], [500, 900], [1500, 900]);
  const beside = handRide(corner(), { online: false });
  beside.through([960, 0], [960, 1200]);
  const end = handRide(corner(), { online: false });
  end.through([500, 0], [500, 600], [1000, 600], [1000, 1200]);
  for (const ride of [crossing, beside, end]) assert.deepEqual(ride.statuses(), ['open']);
});

test('arrival is within 30 m of the destination', () => {
  const ride = handRide(corner());
  ride.through([1000, 0], [1000, 1467]);
  assert.equal(ride.session.state, 'guiding');
  ride.fixAt([1000, 1472]);
  assert.equal(ride.session.state, 'arrived');
});

test('a destination passed between two fixes is still reached', () => {
  const ride = handRide(corner());
  ride.through([1000, 0], [1000, 1465]);
  ride.fixAt([1000, 1535]);
  assert.equal(ride.session.state, 'arrived');
});

test('a destination off the road is reached where the line ends', () => {
  const ride = handRide(corner({ destination: toPoint(spot([1400, 1500])) }));
  ride.through([1000, 0], [1000, 1500]);
  assert.equal(ride.session.state, 'arrived');
});

test('a start off the road is not off route on the way to it', () => {
  const ride = handRide(corner({ origin: toPoint(spot([0, -300])) }));
  ride.fixAt([0, -300]);
  ride.through([0, 0], [200, 0]);
  assert.deepEqual(ride.states, ['guiding']);
});

test('a one-way trip arrives by any road, but not while its line only passes the destination', () => {
  const shortCut = handRide(corner(), { online: false });
  shortCut.through([0, 1500], [1000, 1500]);
  assert.equal(shortCut.session.state, 'arrived');

  // prettier-ignore
  const passing = handRide(madeUpRoute([[0, 0], [500, 0], [2000, 0], [500, 0]], { picks: { a: [1, 2] } }));
  passing.goTo([2000, 0]);
  assert.equal(passing.session.state, 'guiding');
  passing.goTo([500, 0]);
  assert.equal(passing.session.state, 'arrived');
});

test('a round trip arrives only after every road is visited or skipped', () => {
  const ride = handRide(loop(), { online: false });
  ride.through([500, 0], [500, 1000], [0, 1000], [0, 0]);
  assert.equal(ride.session.state, 'guiding');
  assert.equal(ride.summary().missed.segmentId, 'a');
  ride.send({ type: 'skip', segmentId: 'a' });
  ride.fixAt([0, 0]);
  assert.equal(ride.session.state, 'arrived');
});

test('a turn close behind another is spoken as following it', () => {
  // prettier-ignore
  const spots = [[0, 0], [1000, 0], [1000, 60], [2000, 60]];
  const ride = handRide(
    madeUpRoute(spots, { turns: { 1: 'left', 2: 'right' }, picks: { a: [2, 3] } }),
  );
  ride.goTo([1000, 0]);
  assert.deepEqual(
    ride.effectsOf('maneuver').map(({ follows }) => follows),
    [false, false, true],
  );
});

test('a turn that the rider overshoots stays on screen', () => {
  const ride = handRide(corner());
  ride.goTo([1000, 0]);
  for (const east of [1020, 1040]) {
    ride.fixAt([east, 0], { speedMps: 20, headingDeg: 90, accuracyM: 10 });
  }
  assert.equal(ride.summary().maneuver.type, 'left');
});

test('the rider is drawn on the line while following it, and at the fix once off it', () => {
  const ride = handRide(corner());
  const gapTo = (at) => distanceM(toCoordinate(riderOf(ride.session)), spot(at));
  ride.goTo([300, 20]);
  near(gapTo([300, 0]), 0, 5);
  near(riderOf(ride.session).heading, 90, 1);
  ride.goTo([300, 200]);
  near(gapTo([300, 200]), 0, 1);
});

test('repeated, late and vague fixes move nothing', () => {
  const ride = handRide(corner());
  ride.goTo([200, 0]);
  const { track } = ride.session;
  ride.fixAt([260, 0], { ts: track.fix.ts });
  ride.fixAt([260, 0], { ts: track.fix.ts - 5000 });
  ride.fixAt([260, 0], { accuracyM: 900 });
  assert.equal(ride.session.track, track);
});

test('a roundabout stays on screen until its exit, and its street begins there', () => {
  // prettier-ignore
  const spots = [[0, 0], [1000, 0], [1030, -30], [1060, 0], [1030, 30], [1030, 90], [2000, 90]];
  const route = madeUpRoute(spots, {
    turns: { 1: 'roundabout', 5: 'right' },
    picks: { a: [5, 6] },
  });
  route.maneuvers[1].exitAtM = route.maneuvers[1].atM + 127;
  const ride = handRide(route);
  const shown = () => [ride.summary().maneuver.type, ride.summary().street];
  ride.goTo([1000, 0]);
  for (const to of [...spots.slice(2, 4), [1040, 20]]) ride.goTo(to, 7.1);
  assert.deepEqual(shown(), ['roundabout', 'Street 0']);
  assert.equal(ride.effectsOf('maneuver').at(-1).follows, true);
  ride.through([1030, 30], [1030, 60]);
  assert.deepEqual(shown(), ['right', 'Street 1']);
});

test('the street changes its name between maneuvers, on a picked road too', () => {
  const route = corner();
  const streets = [[], [{ atM: 1500, name: 'Far Side' }], []];
  route.maneuvers = route.maneuvers.map((one, i) => ({ ...one, streets: streets[i] }));
  const ride = handRide(route);
  ride.through([1000, 0], [1000, 480]);
  assert.equal(ride.summary().street, 'Street 1');
  ride.goTo([1000, 520]);
  assert.equal(ride.summary().street, 'Far Side');
});
