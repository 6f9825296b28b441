import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openEngine } from '../../valhalla/engine.js';
import { allOrders } from './orders.js';
import { pickBetween } from '../picks.js';
import { snapToRoad } from '../snapToRoad.js';
import { assertRides } from '../../testing/checkRoute.js';
import { build, requestFor, scene, sceneTiles } from '../../testing/scenes.js';
import { createTourPlanner } from '../tour.js';

/** Two banks of a river with one far bridge, so that what looks near is far by road. */
const banks = scene((map) => {
  const spots = [0, 1000, 2500, 3000, 4500, 6000];
  map.road(map.line(...spots.map((x) => [x, 0])));
  map.road(map.line(...spots.map((x) => [x, 200])));
  map.road(map.line([6000, 0], [6000, 200]));
  map.road(map.line([1000, -1500], [2500, -1500], [4500, -1200], [4500, 0]));
  const side = (from, to, tags) => map.pick(map.wave(from, to, { bends: 4 }), tags);
  const picks = [
    side([0, 200], [0, 1500]),
    side([1000, 0], [1000, -1500]),
    side([1000, 200], [1000, 1300]),
    side([2500, -1500], [2500, 0], { oneway: 'yes' }),
    side([2500, 200], [3000, 200]),
    side([3000, 0], [3200, -900]),
    side([4500, 200], [4500, 1800]),
  ];
  return { picks, origin: map.point(0, 0), destination: map.point(500, 200) };
});

for (const destination of [undefined, banks.destination]) {
  test(`7 picks match the best of all 5,040 orders: ${destination ? 'one-way' : 'round trip'}`, async () => {
    const { origin, picks } = banks;
    const engine = openEngine({ tileFolder: await sceneTiles() });
    const planTour = createTourPlanner(engine, {
      origin: await snapToRoad(engine, origin),
      finish: await snapToRoad(engine, destination ?? origin),
      options: {},
    });
    let leastS = Infinity;
    for (const order of allOrders(7)) {
      const segments = order.map((i) => picks[i]);
      const { waypoints } = requestFor({ origin, destination, picks: segments });
      const tour = await planTour(
        segments.map((segment, i) => pickBetween(segment, ...waypoints.slice(2 * i + 1))),
      );
      leastS = Math.min(leastS, tour.durationS);
    }
    const route = await build({ origin, destination, picks, optimise: true });
    assertRides(route, picks);
    assert.equal(route.durationS, Math.round(leastS));
  });
}

test('the order follows the roads, and each pick is entered at its nearer end', async () => {
  const { origin, destination } = banks;
  const [nearByAir, farByAir] = [banks.picks[0], banks.picks[5]];
  const route = await build({ origin, destination, picks: [nearByAir, farByAir], optimise: true });
  assert.deepEqual(
    route.segments.map(({ id }) => id),
    [farByAir.id, nearByAir.id],
  );
  assert.deepEqual(await build({ origin, destination, picks: [farByAir, nearByAir] }), route);
});
