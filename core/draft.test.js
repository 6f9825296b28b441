import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addStops,
  createDraft,
  editPlan,
  flipRoad,
  followDevice,
  moveStop,
  optimiseOrder,
  placeStop,
  removeStop,
  reverseRoute,
  setAvoid,
  setEnd,
  swapEnds,
} from './draft.js';
import { decodeLine } from './polyline.js';
import { covers, idOf, roadsOf, statusOf } from './route.js';
import {
  addRoads,
  built,
  builtRoute,
  HOME,
  plannedRoute,
  zigzagRoad,
} from './testing/savedRoutes.js';

const SEEDED = { seed: 1, numRuns: 300 };
const AWAY = { ...HOME, label: 'Ordino', lat: 42.556 };

const roads = (...numbers) => numbers.map((n) => zigzagRoad(n));
const upTo = (count) => roads(...Array.from({ length: count }, (_, i) => i + 1));
const draftOf = (segments) => plannedRoute({ segments });
const idsOf = ({ plan }) => plan.stops.map(idOf).join(' ');
const directionsOf = ({ plan }) => plan.stops.map(({ direction }) => direction).join(' ');

const WHOLE = { ...zigzagRoad(30), id: 'pass', roadId: 'pass', roadSegmentIds: ['ad-31', 'ad-32'] };
const PARTS = roads(31, 32).map((part) => ({ ...part, roadId: 'pass' }));

test('a merge appends, drops duplicates, and is refused whole past 25', () => {
  assert.equal(idsOf(addRoads(draftOf(roads(1, 2)), roads(2, 3, 3))), 'ad-1 ad-2 ad-3');
  assert.equal(addRoads(draftOf(upTo(24)), roads(24, 25)).plan.stops.length, 25);
  assert.equal(addRoads(draftOf(upTo(24)), roads(25, 26)), null);
});

test('ten stops fit beside 25 roads', () => {
  const stops = Array.from({ length: 11 }, (_, n) => placeStop(`stop-${n}`, AWAY));
  assert.equal(addStops(draftOf(upTo(25)), stops.slice(1)).plan.stops.length, 35);
  assert.equal(addStops(draftOf(roads(1)), stops), null);
});

test('a whole road takes the place of its parts, which it then refuses', () => {
  const [one, two, three] = roads(1, 2, 3);
  const whole = addRoads(draftOf([one, PARTS[1], two, PARTS[0]]), [WHOLE, three]);
  assert.equal(idsOf(whole), 'ad-1 pass ad-2 ad-3');
  assert.equal(addRoads(whole, PARTS), whole);
  assert.equal(addRoads(draftOf([...upTo(24), PARTS[0]]), [WHOLE]).plan.stops.length, 25);
  // A record from before whole roads has no roadId.
  assert.equal(idsOf(addRoads(draftOf(roads(31)), [WHOLE])), 'pass');
});

test('Reverse rides the same line the other way, even round one road', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(9), { minLength: 1 }), fc.boolean(), (numbers, isLoop) => {
      const tripType = isLoop ? 'roundtrip' : 'oneway';
      const there = builtRoute({ segments: roads(...numbers), tripType, finish: AWAY });
      const back = built(reverseRoute(there));
      assert.deepEqual(decodeLine(back.build.polyline), decodeLine(there.build.polyline).reverse());
    }),
    SEEDED,
  );
});

test('a flip holds under Optimise, but Optimise undoes a Reverse', () => {
  const route = builtRoute({ segments: [...roads(1, 2), { ...zigzagRoad(3), oneWay: true }] });
  assert.equal(directionsOf(optimiseOrder(flipRoad(route, 'ad-2'))), 'either forward either');
  assert.equal(directionsOf(flipRoad(route, 'ad-3')), 'either either either');
  assert.equal(directionsOf(reverseRoute(route)), 'either forward backward');
  assert.equal(directionsOf(optimiseOrder(reverseRoute(route))), 'either either either');
});

test('a new route is optimised, until a road is moved or the route reversed', () => {
  const route = addRoads(createDraft({ id: 'a', now: '' }), roads(1, 2, 3));
  assert.equal(idsOf(moveStop(route, 2, 0)), 'ad-3 ad-1 ad-2');
  assert.deepEqual(
    [route, moveStop(route, 2, 0), reverseRoute(route)].map(({ plan }) => plan.order),
    ['optimised', 'manual', 'manual'],
  );
});

test('one end follows the device, through a swap, until a place is chosen for it', () => {
  const route = editPlan(createDraft({ id: 'a', now: '' }), { tripType: 'oneway' });
  const endsAt = (edited) => {
    const { start, finish } = followDevice(edited, { lat: 1, lng: 2 }).plan;
    return [start, finish].map((end) => end && (end.fromDevice ? 'here' : end.label));
  };
  assert.deepEqual(endsAt(route), ['here', null]);
  assert.deepEqual(endsAt(swapEnds(route)), [null, 'here']);
  assert.deepEqual(endsAt(setEnd(route, 'finish', AWAY)), ['here', 'Ordino']);
  assert.deepEqual(endsAt(setEnd(route, 'start', AWAY)), ['Ordino', null]);
});

test('a route with no roads left has no build', () => {
  assert.equal(removeStop(builtRoute({ segments: roads(1) }), 'ad-1').build, null);
});

test('any edit makes a route stale, and leaves no duplicate and no more than 25 roads', () => {
  const index = fc.nat(27);
  const edit = fc.oneof(
    fc.subarray([WHOLE, ...PARTS, ...roads(1, 26)]).map((some) => (route) => addRoads(route, some)),
    index.map((n) => (route) => addStops(route, [placeStop('lunch', AWAY)], n)),
    index.map((n) => (route) => removeStop(route, `ad-${n}`)),
    fc.tuple(index, index).map((move) => (route) => moveStop(route, ...move)),
    fc.boolean().map((tolls) => (route) => setAvoid(route, { tolls })),
    fc.constantFrom(
      (route) => setEnd(route, 'start', AWAY),
      (route) => editPlan(route, { links: 'direct' }),
      (route) => editPlan(route, { departure: '2027-05-01T08:00:00.000Z' }),
      (route) => flipRoad(route, 'ad-1'),
      optimiseOrder,
      reverseRoute,
    ),
  );
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 25 }), edit, (count, apply) => {
      const before = builtRoute({ segments: upTo(count) });
      const after = apply(before) ?? before;
      const picked = roadsOf(after.plan);
      assert.ok(picked.length <= 25);
      assert.ok(picked.every((road) => picked.filter((other) => covers(road, other)).length === 1));
      assert.equal(statusOf(after), after === before ? 'built' : 'stale');
    }),
    SEEDED,
  );
});
