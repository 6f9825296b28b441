import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRides } from '../../testing/checkRoute.js';
import { build, requestFor, scene } from '../../testing/scenes.js';

/** Two banks of a river with one far bridge, so that what looks near is far by road. */
const banks = scene((map) => {
  const spots = [0, 1000, 2500, 3000, 4500, 6000];
  map.road(map.line(...spots.map((x) => [x, 0])));
  map.road(map.line(...spots.map((x) => [x, 200])));
  map.road(map.line([6000, 0], [6000, 200]));
  map.road(map.line([1000, -1500], [2500, -1500], [4500, -1200], [4500, 0]));
  const side = (from, to, tags) => map.pick(map.wave(from, to, { bends: 4 }), tags);
  return {
    nearByAir: side([0, 200], [0, 1500]),
    down: side([1000, 0], [1000, -1500]),
    oneWay: side([2500, -1500], [2500, 0], { oneway: 'yes' }),
    farByAir: side([3000, 0], [3200, -900]),
    origin: map.point(0, 0),
    destination: map.point(500, 200),
    stops: [map.point(5500, 0), map.point(400, 0)],
  };
});
const { origin, destination, nearByAir, down, oneWay, farByAir, stops } = banks;

const idsOf = (route) => route.segments.map(({ id }) => id);
const ordersOf = (items) =>
  items.length === 0
    ? [[]]
    : items.flatMap((item, i) => ordersOf(items.toSpliced(i, 1)).map((rest) => [item, ...rest]));

/** A request with the entry and exit of its first road exchanged. */
function withFirstTurned({ waypoints: [start, entry, exit, ...rest] }) {
  return { waypoints: [start, { ...exit, either: entry.either }, entry, ...rest] };
}

for (const finish of [undefined, destination]) {
  test(`no other order is quicker: ${finish ? 'one-way' : 'round trip'}`, async () => {
    const trip = { origin, destination: finish, either: true };
    const picks = [nearByAir, oneWay, farByAir, down];
    const route = await build({ ...trip, picks, optimise: true });
    assertRides(route, picks);
    for (const order of ordersOf(picks)) {
      const { durationS } = await build({ ...trip, picks: order });
      assert.ok(route.durationS <= 1.01 * durationS, `${route.durationS} s against ${durationS} s`);
    }
  });
}

test('the order follows the roads, not the straight line', async () => {
  const route = await build({ origin, destination, picks: [nearByAir, farByAir], optimise: true });
  assert.deepEqual(idsOf(route), [farByAir.id, nearByAir.id]);
});

test('a road is turned only where the request leaves that open', async () => {
  const reversedWith = async (either) => {
    const request = withFirstTurned(
      requestFor({ origin, destination, picks: [down, oneWay], either }),
    );
    const { segments } = await build({ ...request, optimise: true });
    return segments.find(({ id }) => id === down.id).reversed;
  };
  assert.equal(await reversedWith(true), false);
  assert.equal(await reversedWith(false), true);
  assert.equal(await reversedWith(undefined), false);
});

test('stops keep their order, and the roads are placed round them', async () => {
  const picks = [nearByAir, ...stops, farByAir];
  const route = await build({ origin, destination, picks, either: true, optimise: true });
  assertRides(route, [nearByAir, farByAir]);
  assert.ok(route.stops[0].atM < route.stops[1].atM);
  assert.equal(idsOf(route).at(-1), nearByAir.id);
  assert.ok(route.segments.at(-1).startM > route.stops[1].atM);
});
