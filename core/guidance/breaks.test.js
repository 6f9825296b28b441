import assert from 'node:assert/strict';
import { test } from 'node:test';
import { handRide } from '../testing/handRide.js';
import { madeUpRoute } from '../testing/madeUpRoute.js';
import { progressOf } from './session.js';
import { rideLogOf, ridingSecondsOf, unfinishedLogOf } from './summary.js';

const HOUR_S = 3600;

// A loop that folds back on itself, so that far along the line is not far away.
// prettier-ignore
const FOLDED = [[0, 0], [4000, 0], [6000, 0], [6000, 500], [0, 500], [0, 0]];
const route = madeUpRoute(FOLDED, { turns: { 3: 'stop' }, picks: { a: [1, 2] } });

const near = (actual, expected, margin) =>
  assert.ok(Math.abs(actual - expected) <= margin, `${actual} is not about ${expected}`);

function riddenTo3Km() {
  const ride = handRide(route);
  ride.goTo([3000, 0]);
  return ride;
}

test('a session goes on from its stored progress, with visited roads kept', () => {
  const ride = handRide(route);
  ride.through([6000, 0], [6000, 200]);
  ride.restart(HOUR_S / 2);
  ride.through([6000, 500], [0, 500], [0, 0]);
  assert.deepEqual(ride.states, ['guiding', 'arrived']);
  near(rideLogOf(ride.session).distanceM, 13_000, 40);
});

test('a rider who rode on with the app closed, or the screen off, is guided on from there', () => {
  for (const leave of [(ride) => ride.restart(400), (ride) => ride.wait(400)]) {
    const ride = riddenTo3Km();
    leave(ride);
    ride.at = [3000, 500];
    ride.goTo([2800, 500]);
    assert.deepEqual([ride.states, ride.statuses()], [['guiding'], ['visited']]);
    assert.equal(ride.summary().missed, undefined);
    near(ride.session.riddenM, 9700, 30);
  }
});

test('resumed at home and ended, the log holds what was ridden, and when', () => {
  for (const [hours, riddenS] of [
    [20, 150],
    [0.5, 1960],
  ]) {
    const ride = riddenTo3Km();
    ride.restart(hours * HOUR_S);
    for (let i = 0; i < 10; i++) ride.fixAt([-5, 15], { speedMps: 0 });
    assert.deepEqual(ride.statuses(), ['open']);
    const declined = unfinishedLogOf({ route, progress: progressOf(ride.session) });
    ride.send({ type: 'end' });
    for (const { distanceM, startedAt, endedAt } of [declined, rideLogOf(ride.session)]) {
      near(distanceM, 3000, 30);
      near((Date.parse(endedAt) - Date.parse(startedAt)) / 1000, riddenS, 6);
    }
  }
});

test('a night on the way is not riding time, and a road passed by in it is not ridden', () => {
  const ride = riddenTo3Km();
  ride.restart(14 * HOUR_S);
  ride.at = [3000, 500];
  ride.goTo([2000, 500]);
  assert.equal(ride.summary().missed.name, 'Road a');
  ride.send({ type: 'end' });
  near(ride.session.riddenM, 4000, 80);
  near(ridingSecondsOf(ride.session), 200, 15);
});

test('fixes that leap far away add no distance', () => {
  const ride = riddenTo3Km();
  for (let i = 0; i < 5; i++) ride.fixAt([3000, 9000]);
  assert.equal(ride.session.offRoute, true);
  near(ride.session.riddenM, 3000, 30);
});
