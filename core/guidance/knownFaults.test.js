// Faults that riders have reported against other navigation apps.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomLcg, randomNormal } from 'd3-random';
import { handRide } from '../testing/handRide.js';
import { hairpins, madeUpRoute, replyAlong } from '../testing/madeUpRoute.js';
import { replayRide } from '../testing/replayRide.js';
import { WARNING_S } from './prompts.js';

// prettier-ignore
const loop = madeUpRoute([[0, 0], [1000, 0], [1000, 1000], [0, 1000], [0, 0]], { picks: { a: [1, 2] } });
// prettier-ignore
const deadEnd = madeUpRoute([[0, 0], [500, 0], [2500, 0], [0, 0]], { turns: { 2: 'turn-around' }, picks: { a: [1, 2] } });
// prettier-ignore
const corner = madeUpRoute([[0, 0], [3000, 0], [3000, 2000], [3000, 4000]], { turns: { 1: 'left' }, picks: { a: [1, 2] } });

const progressM = (ride) => Math.round(ride.session.track.alongM / 10) * 10;

test('a loop does not arrive at its start, though the first fix is nearer the finish', () => {
  const ride = handRide(loop);
  for (let i = 0; i < 5; i++) ride.fixAt([0, 5]);
  assert.deepEqual(ride.states, ['guiding']);
  assert.equal(progressM(ride), 0);
});

test('out and back on one road, progress follows the leg being ridden', () => {
  const ride = handRide(deadEnd);
  ride.goTo([2000, 0]);
  assert.equal(progressM(ride), 2000);
  ride.through([2500, 0], [2000, 0]);
  assert.equal(progressM(ride), 3000);
  assert.deepEqual(ride.states, ['guiding']);
});

test('turning back halfway up a dead end is noticed, though the way back is on the line', () => {
  const ride = handRide(deadEnd);
  ride.through([1500, 0], [1300, 0]);
  assert.equal(progressM(ride), 3700);
  assert.deepEqual(ride.statuses(), ['open']);
  assert.deepEqual(ride.askedFor(), ['a']);
});

test('turning back near the top of a dead end needs no new line', () => {
  const ride = handRide(deadEnd);
  ride.through([2300, 0], [0, 0]);
  assert.deepEqual(ride.states, ['guiding', 'arrived']);
});

test('a loop entered backwards is a wrong turn', () => {
  const ride = handRide(loop);
  ride.goTo([0, 200]);
  assert.deepEqual(ride.states, ['guiding', 'offroute', 'rerouting']);
  assert.ok(progressM(ride) < 30);
});

test('on hairpin legs 25 m apart, 15 m of noise skips no turn and jumps no leg', async () => {
  const climb = hairpins([0, 0], { legs: 12, legM: 200, gapM: 25 });
  const turns = Object.fromEntries([3, 7, 11, 15, 19].map((at) => [at, 'sharp-right']));
  const route = madeUpRoute([[-300, 0], ...climb, [-300, 275]], { turns, picks: { a: [1, 24] } });
  for (let seed = 1; seed <= 40; seed++) {
    let worstM = 0;
    const detourAt = ({ track }, { alongM }) => {
      worstM = Math.max(worstM, track.alongM - alongM);
    };
    const ride = await replayRide(route, { seed, noiseM: 15, drift: (seed % 3) * 0.4, detourAt });
    assert.deepEqual([seed, ride.arrived, ride.falseReroutes, ride.skipped], [seed, true, 0, []]);
    assert.ok(worstM < 100, `seed ${seed} ran ${worstM} m ahead`);
  }
});

test('a rider who finishes a road while a re-route is in flight is not sent back to it', () => {
  // prettier-ignore
  const two = madeUpRoute([[0, 0], [1000, 0], [2000, 0], [3000, 0], [4000, 0]], { picks: { a: [0, 1], b: [2, 3] } });

  const strayed = handRide(two);
  strayed.goTo([700, 0]);
  for (let i = 0; i < 4; i++) strayed.fixAt([700, 70]);
  assert.deepEqual(strayed.askedFor(), ['a', 'b']);
  strayed.fixAt([700, 0]);

  const skipped = handRide(two);
  skipped.goTo([700, 0]);
  skipped.send({ type: 'skip', segmentId: 'b' });
  assert.deepEqual(skipped.askedFor(), ['a']);

  for (const ride of [strayed, skipped]) {
    ride.goTo([860, 0]);
    ride.answer();
    assert.equal(ride.statuses()[0], 'visited');
    assert.equal(ride.session.course.plan.polyline, two.polyline);
  }
  skipped.wait(3);
  assert.deepEqual(skipped.askedFor(), []);
});

test('a minute in a tunnel says that GPS is lost, and then picks up', () => {
  const ride = handRide(corner);
  ride.through([3000, 0], [3000, 600]);
  ride.wait(60);
  assert.deepEqual(ride.notices(), ['gpsLost']);
  ride.fixAt([3000, 1800], { speedMps: 20, headingDeg: 0 });
  assert.deepEqual(ride.notices(), ['gpsLost', 'gpsBack']);
  assert.equal(progressM(ride), 4800);
  assert.deepEqual([ride.states, ride.statuses()], [['guiding'], ['visited']]);
});

test('a turn gets the same warning time at 30 and at 100 km/h', () => {
  for (const kph of [30, 100]) {
    const ride = handRide(corner);
    ride.goTo([3000, 0], kph / 3.6);
    const spoken = ride.effectsOf('maneuver').find(({ maneuver }) => maneuver.type === 'left');
    const warningS = (ride.now - spoken.now) / 1000;
    assert.ok(Math.abs(warningS - WARNING_S) <= 1, `${warningS} s at ${kph} km/h`);
  }
});

test('the rider is told, once, when fixes stop or never start', () => {
  const stopped = handRide(corner);
  stopped.goTo([500, 0]);
  for (const ride of [stopped, handRide(corner)]) {
    ride.wait(14);
    assert.equal(ride.session.gpsLost, false);
    ride.wait(300);
    assert.equal(ride.session.gpsLost, true);
    assert.deepEqual(ride.notices(), ['gpsLost']);
  }
});

test('parked 45 m from the line with 10 m of drift, the rider hears "off route" at most once', () => {
  for (let seed = 1; seed <= 12; seed++) {
    const noise = randomNormal.source(randomLcg(seed))(0, 10);
    const memory = [0, 0.9][seed % 2];
    const ride = handRide(corner, { online: seed % 3 > 0 });
    ride.through([1000, 0], [1000, 30]);
    let error = [0, 0];
    for (let second = 0; second < 900; second++) {
      error = error.map((part) => memory * part + Math.sqrt(1 - memory ** 2) * noise());
      ride.fixAt([1000 + error[0], 45 + error[1]], { speedMps: 0, accuracyM: 10 });
      if (!ride.session.pending) continue;
      // prettier-ignore
      ride.answer(replyAlong([[1000, 0], [3000, 0], [3000, 2000], [3000, 4000]], { picks: { a: [1, 2] } }));
    }
    assert.ok(ride.notices().length <= 1, `seed ${seed}: ${ride.notices()}`);
    ride.through([1000, 0], [1500, 0], [1500, 200]);
    assert.equal(ride.session.offRoute, true);
  }
});
