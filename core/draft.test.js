import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addRoad,
  addSegments,
  applyBuild,
  buildBlocker,
  buildRequestFor,
  createDraft,
  editRoute,
  moveSegment,
  removeSegments,
  reverseRoute,
} from './draft.js';
import { moveBy, toPoint } from './geometry.js';

const HOME = [8, 46];
const east = (metres) => moveBy(HOME, 90, metres);
const place = (metres) => ({ ...toPoint(east(metres)), label: 'Spot', placeId: null });

/** A road that runs east for 1 km, starting 2n km from home. */
const road = (n, extra) => ({
  id: `r${n}`,
  geometry: [east(2000 * n), east(2000 * n + 1000)],
  centroid: toPoint(east(2000 * n + 500)),
  lengthM: 1000,
  ...extra,
});
const roads = (...numbers) => numbers.map((n) => road(n));
const upTo = (count) => roads(...Array.from({ length: count }, (_, i) => i + 1));

const draftOf = (segments) =>
  addSegments({ ...createDraft({ id: 'a', now: '' }), origin: place(0) }, segments);

const replyFor = (ids, distanceM = 12_000) => ({
  polyline: 'line',
  distanceM,
  durationS: 900,
  maneuvers: [],
  notices: [],
  segments: ids.map((id) => ({ id })),
});
const built = (route) => applyBuild(route, buildRequestFor(route), replyFor(route.segmentIds));

test('a merge appends, drops duplicates, and is refused whole past 25', () => {
  assert.deepEqual(addSegments(draftOf(roads(1, 2)), roads(2, 3, 3)).segmentIds, [
    'r1',
    'r2',
    'r3',
  ]);
  assert.equal(addSegments(draftOf(upTo(24)), roads(24, 25)).segmentIds.length, 25);
  assert.equal(addSegments(draftOf(upTo(24)), roads(25, 26)), null);
});

test('a whole road goes where its picked part stood, from the end reached first', () => {
  assert.deepEqual(addRoad(draftOf(roads(3, 9)), roads(2, 3, 4)).segmentIds, [
    'r2',
    'r3',
    'r4',
    'r9',
  ]);
  assert.deepEqual(addRoad(draftOf(roads(9, 3)), roads(2, 3, 4)).segmentIds, [
    'r9',
    'r4',
    'r3',
    'r2',
  ]);
  const oneWay = [road(2, { oneWay: true }), road(3, { oneWay: true })];
  assert.deepEqual(addRoad(draftOf(roads(9)), oneWay).segmentIds, ['r9', 'r2', 'r3']);
  assert.equal(addRoad(draftOf(upTo(25)), roads(25, 26)), null);
});

test('the entry is the end nearer the previous point, unless the road is one-way', () => {
  const entries = (segments) =>
    buildRequestFor(draftOf(segments)).waypoints.map(({ lng }) => Math.round((lng - 8) / 0.012946));
  assert.deepEqual(entries(roads(3, 1)), [0, 6, 7, 3, 2, 0]);
  assert.deepEqual(entries([road(3), road(1, { oneWay: true })]), [0, 6, 7, 2, 3, 0]);
});

test('a one-way trip needs a destination over 200 m away', () => {
  const blocker = (destination) =>
    buildBlocker(editRoute(draftOf(roads(1)), { tripType: 'oneway', destination }));
  assert.deepEqual([null, place(199), place(201)].map(blocker), [
    'noDestination',
    'destinationTooClose',
    null,
  ]);
  assert.equal(buildBlocker(draftOf([])), 'noPicks');
});

test('a build puts the picks in riding order, and its twisty share never passes 1', () => {
  const route = editRoute(draftOf(roads(2, 1, 3)), { orderMode: 'optimised' });
  const result = applyBuild(route, buildRequestFor(route), replyFor(['r1', 'r2', 'r3']));
  assert.deepEqual(
    [result.status, result.segmentIds, result.twistyShare],
    ['built', ['r1', 'r2', 'r3'], 0.25],
  );
  assert.equal(
    applyBuild(route, buildRequestFor(route), replyFor(route.segmentIds, 2990)).twistyShare,
    1,
  );
});

test('moving or reversing takes the order back from the optimiser', () => {
  const route = editRoute(draftOf(roads(1, 2, 3)), {
    ...{ orderMode: 'optimised', tripType: 'oneway', destination: place(9000) },
  });
  assert.deepEqual(moveSegment(route, 2, 0).segmentIds, ['r3', 'r1', 'r2']);
  assert.equal(moveSegment(route, 2, 0).orderMode, 'manual');
  const { segmentIds, orderMode, origin, destination } = reverseRoute(route);
  assert.deepEqual([segmentIds, orderMode], [['r3', 'r2', 'r1'], 'manual']);
  assert.deepEqual([origin, destination], [place(9000), place(0)]);
});

test('any edit that changes the ride makes it stale, and outdates a build on its way', () => {
  const index = fc.nat(27);
  const edit = fc.oneof(
    index.map((n) => (route) => addSegments(route, roads(n)) ?? route),
    index.map((n) => (route) => removeSegments(route, [`r${n}`])),
    fc.tuple(index, index).map(
      ([from, to]) =>
        (route) =>
          moveSegment(route, from, to),
    ),
    fc.boolean().map((avoidTolls) => (route) => editRoute(route, { avoidTolls })),
    index.map((n) => (route) => editRoute(route, { origin: place(n) })),
    fc.constant(reverseRoute),
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 25 }), edit, (count, apply) => {
      const before = built(draftOf(upTo(count)));
      const after = apply(before);
      assert.deepEqual(after.segmentIds, [...new Set(after.segments.map(({ id }) => id))]);
      assert.ok(after.segments.length <= 25);
      assert.equal(after.status, after === before ? 'built' : 'stale');
      const late = applyBuild(after, buildRequestFor(before), replyFor(before.segmentIds));
      assert.equal(late.status, after.status);
    }),
    { seed: 1, numRuns: 500 },
  );
});
