import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRequestFor } from './building.js';
import { createDraft, placeStop, roadStop } from './draft.js';
import { placeAt } from './place.js';
import { roadsOf, statusOf } from './route.js';
import { knownNamesOf, startNear, withRide } from './suggestions.js';
import { HOME, plannedRoute, zigzagRoad } from './testing/savedRoutes.js';
import { straightRoute } from './testing/straightRouter.js';

function rideThrough(stops) {
  const { plan } = plannedRoute({ stops });
  const { waypoints } = buildRequestFor(plan);
  const records = roadsOf(plan);
  return { ...straightRoute(records, waypoints).route, waypoints, records };
}

test('a ride starts at the rider, unless the map shows somewhere else or location is denied', () => {
  const startOf = (position, lat) => {
    const { plan } = startNear(createDraft({ id: 'a', now: '' }), position, { lat, lng: 8 });
    return [plan.start.lat, plan.followsDevice, plan.start.fromDevice];
  };
  assert.deepEqual(startOf({ lat: 46, lng: 8 }, 46.2), [46, 'start', true]);
  assert.deepEqual(startOf({ lat: 46, lng: 8 }, 46.3), [46.3, null, undefined]);
  assert.deepEqual(startOf(null, 46.2), [46.2, null, true]);
});

test("a ride keeps the rider's stops and flips, and adds free picks and pins", () => {
  const flipped = roadStop(zigzagRoad(1), 'backward');
  const lunch = placeStop('lunch', { ...HOME, label: 'The Inn', lat: 42.6 });
  const pin = placeStop('42.55,1.5', placeAt({ lat: 42.55, lng: 1.5 }));
  const ride = rideThrough([roadStop(zigzagRoad(2), 'forward'), pin, flipped, lunch]);
  const route = withRide(plannedRoute({ stops: [flipped, lunch] }), ride);
  assert.deepEqual(route.plan.stops, [roadStop(zigzagRoad(2)), pin, flipped, lunch]);
  assert.equal(statusOf(route), 'built');
});

test('a ride is known by the three passes or roads with most turning, in riding order', () => {
  const road = (name, score, pass) => ({ ...zigzagRoad(1, { name }), score, pass });
  const segments = [
    road('Valley Road', 12),
    road('Lane', 20),
    road('CG-4', 50, { name: 'Port de Cabús' }),
    road('Valley Road', 12),
    road('Ridge (CS-1)', 21),
    road('Road to Port de Cabús', 40),
  ];
  assert.deepEqual(knownNamesOf(plannedRoute({ segments }).plan), [
    'Valley Road',
    'Port de Cabús',
    'Ridge',
  ]);
});
