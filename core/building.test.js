import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildBlocker, buildRequestFor, withBuild } from './building.js';
import { placeStop, roadStop } from './draft.js';
import { moveBy, toCoordinate, toPoint } from './geometry.js';
import { flatRouteOf, idOf, riddenPlanOf, statusOf } from './route.js';
import { HOME, plannedRoute, zigzagRoad } from './testing/savedRoutes.js';
import { straightRoute } from './testing/straightRouter.js';

const eastOfHome = (metres) => ({ ...HOME, ...toPoint(moveBy(toCoordinate(HOME), 90, metres)) });

test('a road is sent as its two ends, and the router may turn only those left to it', () => {
  const stops = [
    roadStop(zigzagRoad(1)),
    roadStop(zigzagRoad(2)),
    roadStop(zigzagRoad(3), 'backward'),
    placeStop('lunch', { ...HOME, lat: 42.6 }),
    roadStop({ ...zigzagRoad(4), oneWay: true }),
  ];
  const { waypoints } = buildRequestFor(plannedRoute({ stops }).plan);
  assert.deepEqual(
    waypoints.map(({ lat, segmentId = '', either }) =>
      `${lat.toFixed(3)} ${segmentId} ${either ? 'either' : ''}`.trim(),
    ),
    [
      '42.464',
      ...['42.500 ad-1 either', '42.508 ad-1'],
      ...['42.508 ad-2 either', '42.500 ad-2'],
      ...['42.508 ad-3', '42.500 ad-3'],
      '42.600',
      ...['42.500 ad-4', '42.508 ad-4'],
      '42.464',
    ],
  );
});

test('a flipped ring says so, since its ends are one', () => {
  const road = zigzagRoad(1);
  const ring = { ...road, geometry: [...road.geometry, road.geometry[0]] };
  const entryOf = (direction) =>
    buildRequestFor(plannedRoute({ stops: [roadStop(ring, direction)] }).plan).waypoints[1];
  assert.deepEqual([entryOf('forward').reversed, entryOf('backward').reversed], [undefined, true]);
});

test('a departure that has passed is not sent', () => {
  const departure = '2027-05-01T08:00:00.000Z';
  const sentAt = (now) =>
    buildRequestFor(plannedRoute({ departure }).plan, Date.parse(now)).departure;
  assert.deepEqual(['2027-04-30', '2027-05-02'].map(sentAt), [departure, undefined]);
});

test('a one-way trip needs a destination over 200 m away', () => {
  const blocker = (finish) => buildBlocker(plannedRoute({ tripType: 'oneway', finish }).plan);
  assert.deepEqual([null, eastOfHome(199), eastOfHome(201)].map(blocker), [
    'noDestination',
    'destinationTooClose',
    null,
  ]);
  assert.equal(buildBlocker(plannedRoute({ segments: [] }).plan), 'noPicks');
});

test('a build puts the roads and stops in riding order, and tells each direction', () => {
  const roads = [zigzagRoad(1), zigzagRoad(2)];
  const lunch = placeStop('lunch', eastOfHome(900));
  const ridden = [roadStop(roads[1], 'backward'), lunch, roadStop(roads[0], 'forward')];
  const { waypoints } = buildRequestFor(plannedRoute({ stops: ridden }).plan);
  const reply = straightRoute(roads, waypoints).route;

  const stops = [...roads.map((road) => roadStop(road)), lunch];
  const route = withBuild(plannedRoute({ stops, order: 'optimised' }), reply);
  assert.equal(statusOf(route), 'built');
  assert.deepEqual(route.plan.stops.map(idOf), ['ad-2', 'lunch', 'ad-1']);
  assert.deepEqual(riddenPlanOf(route), { ...route.plan, order: 'manual', stops: ridden });
  assert.deepEqual(flatRouteOf(route).stops, [{ place: lunch.place, atM: reply.stops[0].atM }]);
});
