import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM, toCoordinate } from '../geometry.js';
import { decodeLine } from '../polyline.js';
import { handRide } from '../testing/handRide.js';
import { madeUpRoute, replyAlong, spot } from '../testing/madeUpRoute.js';
import { riderOf } from './summary.js';

// prettier-ignore
const STRAIGHT = [[0, 0], [1000, 0], [3000, 0], [4000, 0], [6000, 0], [7000, 0]];
const route = madeUpRoute(STRAIGHT, { picks: { a: [1, 2], b: [3, 4] } });
// prettier-ignore
const VALLEY = [[0, 0], [1000, 0], [3000, 0], [5000, 0], [0, 0]];
const valley = madeUpRoute(VALLEY, {
  turns: { 3: 'turn-around' },
  picks: { low: [1, 2], high: [2, 3] },
});

const isAt = (coordinate, at) => assert.ok(distanceM(coordinate, spot(at)) < 10);
const names = (ride) => ride.summary().skipChoices.map(({ name }) => name);

function haltedAt(eastM, options, planned = route) {
  const ride = handRide(planned, options);
  ride.goTo([eastM, 0]);
  ride.halt();
  return ride;
}

test('Skip offers the road under a rider who has stopped, and the next pick as well', () => {
  assert.deepEqual(names(haltedAt(20)), ['Road a', 'Street 0']);
  assert.deepEqual(names(haltedAt(2000)), ['Road a']);
  assert.deepEqual(names(haltedAt(2700)), ['Road a', 'Road b']);
  assert.deepEqual(names(haltedAt(3500)), ['Street 0', 'Road b']);
  assert.deepEqual(names(haltedAt(6500)), ['Street 0']);

  const moving = handRide(route);
  moving.goTo([3500, 0]);
  assert.deepEqual(names(moving), ['Road b', 'Street 0']);
});

test('skipping a half-ridden road closes the rest of it, from just ahead', () => {
  const ride = haltedAt(2000);
  ride.skip();
  const [{ segmentId, entry, exit }] = ride.lastRequest().closed;
  assert.deepEqual([segmentId, ride.askedFor()], ['a', ['b']]);
  isAt(toCoordinate(entry), [2010, 0]);
  isAt(toCoordinate(exit), [3000, 0]);
});

test('a barrier 85% up a pass, or on a link, is closed to every later re-route', () => {
  for (const eastM of [2700, 3500]) {
    const ride = haltedAt(eastM);
    ride.skip();
    assert.deepEqual([ride.statuses(), ride.askedFor()], [['visited', 'open'], ['b']]);
    const { closed, waypoints } = ride.lastRequest();
    assert.equal(waypoints[0].heading, 90);
    isAt(decodeLine(closed[0].polyline)[0], [eastM + 10, 0]);

    // prettier-ignore
    const round = [[eastM, 0], [500, 0], [500, 900], [4000, 900], [4000, 0], [6000, 0], [7000, 0]];
    ride.answer(replyAlong(round, { picks: { b: [4, 5] } }));
    assert.equal(ride.summary().isBarred, false);
    ride.restart(60);
    ride.through([900, 0], [900, -200]);
    assert.deepEqual(ride.lastRequest().closed, closed);
  }
});

test('a new line that starts backwards says only "turn around"', () => {
  const ride = haltedAt(6500);
  ride.skip();
  // prettier-ignore
  ride.answer(replyAlong([[6500, 0], [5000, 0], [7000, 900], [7000, 0]], { turns: { 0: 'turn-around' } }));
  assert.equal(ride.summary().maneuver.type, 'turn-around');
  assert.equal(Math.round(riderOf(ride.session).heading), 90);
  const spoken = ride
    .effectsOf('maneuver')
    .map(({ maneuver, follows }) => [maneuver.type, follows]);
  assert.deepEqual(spoken.slice(1), [['turn-around', false]]);
});

test('what lies beyond a barrier is left out, and the rider is told and led back', () => {
  const ride = haltedAt(1800, {}, valley);
  ride.skip();
  // prettier-ignore
  ride.answer(replyAlong([[1800, 0], [3000, 0], [5000, 0], [0, 0]], { picks: { high: [1, 2] } }));
  assert.deepEqual([ride.statuses(), ride.session.rerouteCount], [['skipped', 'skipped'], 0]);
  const { code, name } = ride.effectsOf('notice').at(-1);
  assert.deepEqual(
    [code, name, ride.summary().cutOff[0].name],
    ['cutOff', 'Road high', 'Road high'],
  );

  ride.wait(10);
  assert.deepEqual(ride.askedFor(), []);
  ride.answer();
  ride.goTo([0, 0]);
  assert.equal(ride.session.state, 'arrived');
});

test('where the finish itself lies beyond a barrier, the line is taken with a warning', () => {
  const ride = haltedAt(3500);
  ride.skip();
  const notices = [{ code: 'closed_road_used' }];
  // prettier-ignore
  ride.answer(replyAlong([[3500, 0], [4000, 0], [6000, 0], [7000, 0]], { picks: { b: [1, 2] }, notices }));
  assert.deepEqual(ride.statuses(), ['visited', 'open']);
  assert.deepEqual(ride.summary().warnings, ['closed_road_used']);
  ride.goTo([7000, 0]);
  assert.deepEqual([ride.session.state, ride.session.rerouteCount], ['arrived', 1]);
});

test('offline or with the server failing, the rider is told once that the line is unchanged', () => {
  for (const eastM of [20, 2000, 3500]) {
    const offline = haltedAt(eastM, { online: false });
    offline.skip();
    const failing = haltedAt(eastM);
    failing.skip();
    assert.equal(failing.summary().stillOnLine, undefined);
    for (let i = 0; i < 3; i++) {
      failing.refuse();
      failing.wait(10);
      failing.halt();
    }
    for (const ride of [offline, failing]) {
      assert.deepEqual(ride.notices(), ['stillOnLine']);
      assert.equal(ride.summary().stillOnLine.name, eastM < 3000 ? 'Road a' : 'Street 0');
    }
  }
});

test("a re-route's warnings are spoken when new, and shown as it begins", () => {
  const ride = handRide(route);
  const notices = ['seasonal', 'toll', 'unpaved'].map((code) => ({ code }));
  for (const eastM of [6200, 6600]) {
    ride.through([eastM, 0], [eastM, 200]);
    // prettier-ignore
    ride.answer(replyAlong([[eastM, 200], [eastM, 0], [9000, 0], [7000, 900]], { notices }));
  }
  const spoken = ride.effectsOf('notice').filter(({ code }) => code === 'newLine');
  assert.deepEqual(
    spoken.map(({ warnings }) => warnings),
    [['unpaved', 'toll']],
  );
  assert.deepEqual([ride.session.rerouteCount, ride.summary().warnings], [2, ['unpaved', 'toll']]);
  ride.through([6600, 0], [8000, 0]);
  assert.deepEqual(ride.summary().warnings, []);
});

test("skipping a round trip's last road before setting off calls the ride off", () => {
  const ride = haltedAt(5, {}, valley);
  ride.skip();
  assert.equal(ride.session.isCalledOff, undefined);
  ride.skip();
  assert.deepEqual([ride.session.state, ride.session.isCalledOff], ['ended', true]);
  assert.deepEqual(ride.notices(), []);
});
