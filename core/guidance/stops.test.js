import assert from 'node:assert/strict';
import { test } from 'node:test';
import { handRide } from '../testing/handRide.js';
import { madeUpRoute } from '../testing/madeUpRoute.js';

// prettier-ignore
const STRAIGHT = [[0, 0], [1000, 0], [2000, 0], [3000, 0], [4000, 0], [5000, 0]];
const route = madeUpRoute(STRAIGHT, { turns: { 1: 'stop', 4: 'stop' }, picks: { a: [2, 3] } });

const statuses = (ride) => ride.session.stops.map(({ status }) => status);

/** The last request's waypoints between its ends, as road ids and stop names. */
const asked = (ride) =>
  ride
    .lastRequest()
    .waypoints.slice(1, -1)
    .map(
      ({ segmentId, lng }) =>
        segmentId ?? route.stops.find(({ place }) => place.lng === lng).place.label,
    );

test('each stop is announced by name, and then reached', () => {
  const ride = handRide(route);
  ride.goTo([900, 0]);
  assert.deepEqual([ride.summary().maneuver.name, statuses(ride)], ['Stop 1', ['open', 'open']]);
  ride.goTo([5000, 0]);
  const said = ride.effects.flatMap(
    ({ maneuver, name }) => maneuver?.name ?? (name && `at ${name}`) ?? [],
  );
  assert.deepEqual(said, ['Stop 1', 'at Stop 1', 'Stop 2', 'at Stop 2']);
  assert.deepEqual(ride.states, ['guiding', 'arrived']);
});

test('a re-route keeps the stops that are left, in their places among the roads', () => {
  const ride = handRide(route);
  ride.through([500, 0], [500, 200]);
  assert.deepEqual(asked(ride), ['Stop 1', 'a', 'a', 'Stop 2']);
  ride.answer();
  ride.through([1000, 0], [1500, 0], [1500, 200]);
  assert.deepEqual(asked(ride), ['a', 'a', 'Stop 2']);
  ride.answer();
  ride.restart(60);
  ride.through([2000, 0], [3900, 0]);
  assert.equal(ride.summary().maneuver.name, 'Stop 2');
  ride.goTo([5000, 0]);
  assert.deepEqual([ride.session.state, statuses(ride)], ['arrived', ['visited', 'visited']]);
});

test('a stop can be skipped, and the router may name one as out of reach', () => {
  const ride = handRide(route);
  ride.goTo([500, 0]);
  ride.skip();
  assert.deepEqual([asked(ride), ride.lastRequest().closed], [['a', 'a', 'Stop 2'], []]);
  ride.refuse({ code: 'stop_cut_off', stopIndex: 0 });
  assert.equal(ride.summary().unreachable.name, 'Stop 2');
  ride.skip();
  assert.deepEqual(statuses(ride), ['skipped', 'skipped']);
});

test('a stop that is bypassed is missed, but one reached through its car park is not', () => {
  const bypass = handRide(route, { online: false });
  bypass.through([500, 0], [500, 300], [1500, 300], [1500, 0], [1700, 0]);
  assert.deepEqual(bypass.notices(), ['offRoute', 'missedStop']);

  const carPark = handRide(route, { online: false });
  carPark.through([800, 0], [800, 70], [1200, 70], [1200, 0], [1700, 0]);
  assert.deepEqual(carPark.notices(), ['offRoute', 'stopReached']);
});

test('a round trip that passes home on its way to a stop goes on', () => {
  // prettier-ignore
  const spots = [[0, 0], [1000, 0], [0, 0], [-1000, 0], [0, 0]];
  const ride = handRide(madeUpRoute(spots, { turns: { 3: 'stop' }, picks: { a: [0, 1] } }));
  ride.through([1000, 0], [0, 0]);
  ride.halt();
  assert.equal(ride.session.state, 'guiding');
  ride.through([-1000, 0], [0, 0]);
  assert.equal(ride.session.state, 'arrived');
});
