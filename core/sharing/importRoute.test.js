import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { boundsOf, boundsOverlap } from '../bounds.js';
import { buildRequestFor } from '../building.js';
import { createDraft, placeStop, roadStop } from '../draft.js';
import { lineLengthM } from '../geometry.js';
import { MAX_PICKS } from '../limits.js';
import { idOf, riddenPlanOf, statusOf } from '../route.js';
import { routeNameSchema } from '../schemas.js';
import { built, builtRoute, plannedRoute, zigzagRoad } from '../testing/savedRoutes.js';
import { findSharedRoads, importSharedRoute } from './importRoute.js';
import { readSharedRoute, shareLinkFor } from './payload.js';

const emptyDraft = createDraft({ id: 'new', now: '2026-06-01T00:00:00Z', avoidHighways: true });

/** What a friend gets on a server that has these records. */
async function receive(route, records) {
  const isOffered = ({ id, roadId, roadSegmentIds }) => id !== roadId || roadSegmentIds.length < 2;
  const catalogue = {
    byIds: async (ids) => ({ segments: records.filter(({ id }) => ids.includes(id)) }),
    search: async ({ bounds }) => ({
      segments: records.filter(
        (one) => isOffered(one) && boundsOverlap(boundsOf(one.geometry), bounds),
      ),
    }),
  };
  const shared = readSharedRoute(shareLinkFor(route, 'twisty://open'));
  return importSharedRoute(emptyDraft, shared, await findSharedRoads(shared, catalogue));
}
const ridden = ({ draft }) => draft.plan.stops.map((stop) => `${idOf(stop)} ${stop.direction}`);

const LONG_ROAD = zigzagRoad(1, { points: 37 });
function partOf(id, from, to, fields) {
  const geometry = LONG_ROAD.geometry.slice(from, to + 1);
  return { ...LONG_ROAD, id, geometry, lengthM: lineLengthM(geometry), ...fields };
}
const through = (segment, direction) => plannedRoute({ stops: [roadStop(segment, direction)] });

test('a friend asks the router for the very same route', async () => {
  const place = fc.record({
    label: fc.string({ unit: 'binary', maxLength: 40 }),
    lat: fc.integer({ min: -80e7, max: 80e7 }).map((n) => n / 1e7),
    lng: fc.integer({ min: -180e7, max: 180e7 }).map((n) => n / 1e7),
    placeId: fc.option(fc.string()),
  });
  const plan = fc.record({
    name: fc.string({ unit: 'binary' }).filter((name) => routeNameSchema.safeParse(name).success),
    tripType: fc.constantFrom('oneway', 'roundtrip'),
    start: place,
    finish: place,
    links: fc.constantFrom('twisty', 'direct'),
    avoid: fc.record({ highways: fc.boolean(), tolls: fc.boolean() }),
  });
  const direction = fc.constantFrom('either', 'forward', 'backward');
  const picks = fc.uniqueArray(fc.tuple(fc.nat(60), direction), {
    selector: ([n]) => n,
    minLength: 1,
    maxLength: MAX_PICKS,
  });
  async function sameRequest(changes, roads, lunch) {
    const stops = roads.map(([n, way]) => roadStop(zigzagRoad(n), way));
    const records = stops.map(({ segment }) => segment).reverse();
    stops.splice(1, 0, placeStop('lunch', lunch));
    const mine = built(plannedRoute({ stops, ...changes }));
    const { draft } = await receive(mine, records);
    assert.deepEqual(buildRequestFor(draft.plan), buildRequestFor(riddenPlanOf(mine)));
    assert.deepEqual([draft.id, draft.name, statusOf(draft)], ['new', mine.name.trim(), 'draft']);
  }
  await fc.assert(fc.asyncProperty(plan, picks, place, sameRequest), { seed: 5, numRuns: 100 });
});

test('roads that the server lacks are named, and the rest keep their order', async () => {
  const mine = builtRoute({ segments: [3, 1, 2].map((n) => zigzagRoad(n)) });
  const { draft, missingNames } = await receive(mine, [zigzagRoad(2), zigzagRoad(3)]);
  assert.deepEqual(draft.plan.stops.map(idOf), ['ad-3', 'ad-2']);
  assert.deepEqual(missingNames, ['Pass road 1']);
});

test('a road with another id is found where it lies, and ridden the same way', async () => {
  const redrawn = partOf('new', 1, 35);
  redrawn.geometry.reverse();
  const received = await receive(through(LONG_ROAD, 'forward'), [zigzagRoad(2), redrawn]);
  assert.deepEqual(ridden(received), ['new backward']);
});

test('a road that another map cuts in pieces is the whole road, or the pieces that it covers', async () => {
  const road = { roadId: 'whole', roadSegmentIds: ['a', 'b', 'c'] };
  const records = [
    ...[partOf('a', 0, 10, road), partOf('b', 10, 20, road), partOf('c', 20, 36, road)],
    partOf('whole', 0, 36, road),
  ];
  assert.deepEqual(ridden(await receive(through(LONG_ROAD, 'backward'), records)), [
    'whole backward',
  ]);
  const lowerHalf = await receive(through(partOf('old', 0, 20), 'backward'), records);
  assert.deepEqual(lowerHalf.draft.plan.stops.map(idOf), ['b', 'a']);
});
