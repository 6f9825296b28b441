// POST /suggest on made-up maps, through the real endpoint, queue and workers.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { boundsHold } from '../../core/bounds.js';
import { lineLengthM, midpointOf, toPoint } from '../../core/geometry.js';
import { encodeLine } from '../../core/polyline.js';
import { scoreLine } from '../../core/score.js';
import { isSegment } from '../catalogue/records.js';
import { record } from '../catalogue/testing/records.js';
import { createBuilders } from '../routing/builders.js';
import { routingEndpoints } from '../routing/endpoints.js';
import { createRouter } from '../routing/router.js';
import { assertRides } from '../routing/testing/checkRoute.js';
import { requestFor, scene, sceneTiles } from '../routing/testing/scenes.js';
import { testApp } from '../testing/app.js';
import { suggestEndpoints } from './endpoints.js';
import { createSuggester } from './suggester.js';

const HOUR_S = 3600;
const BLOCK_M = 4000;
const records = [];

function addRecord(geometry, fields) {
  const figures = { lengthM: Math.round(lineLengthM(geometry)), score: scoreLine(geometry) };
  const centroid = toPoint(midpointOf(geometry));
  records.push(record(`zz-${records.length}`, { geometry, centroid, ...figures, ...fields }));
  return records.at(-1);
}

/** A grid of roads, `size` blocks wide. `drawRoad(from, to, x, y)` may draw a northward one itself. */
function drawGrid(map, size, drawRoad = () => false) {
  const corner = (x, y) => [x * BLOCK_M, y * BLOCK_M];
  for (let x = 0; x <= size; x++) {
    for (let y = 0; y <= size; y++) {
      if (x < size) map.road(map.line(corner(x, y), corner(x + 1, y)));
      const ends = [corner(x, y), corner(x, y + 1)];
      if (y < size && !drawRoad(...ends, x, y)) map.road(map.line(...ends));
    }
  }
}

/** Every northward road is twisty. The best two, beside the start, each have a catch. */
const hills = scene(
  (map) => {
    const catches = {
      '2,2': { tags: { toll: 'yes' }, fields: { toll: true } },
      '3,2': { fields: { seasonal: 'Oct–May' } },
    };
    const roads = {};
    drawGrid(map, 5, (from, to, x, y) => {
      const found = catches[[x, y]];
      const line = map.wave(from, to, { bends: found ? 50 : 30, swingM: 25 });
      map.road(line, found?.tags);
      return (roads[[x, y]] = addRecord(line, found?.fields));
    });
    const point = (x, y) => map.point(x * BLOCK_M, y * BLOCK_M);
    // A farm, down a private gravel lane.
    const lane = map.line([0, 0], [-300, 0], [-600, 0], [-900, 0]);
    map.road(lane.slice(0, 2));
    map.road(lane.slice(1, 3), { access: 'private', surface: 'gravel' });
    map.road(lane.slice(2));
    // Yards behind locked gates. Rounding puts a start just before its gate, or just behind it.
    const yards = [1, 2, 3, 4].map((y) => {
      const drive = map.line([0, y * BLOCK_M], [-300 - 0.37 * y, y * BLOCK_M], [-350, y * BLOCK_M]);
      map.addNode(drive[1], { barrier: 'gate', locked: 'yes' });
      map.road(drive, { highway: 'unclassified' });
      return toPoint(drive[2]);
    });
    return { roads, point, yards, origin: point(2.5, 2), farm: map.point(-850, 0) };
  },
  [20, 46],
);

/** The best roads by far make a loop of their own, beyond 200 m of gravel from three corners. */
const beyondGravel = scene(
  (map) => {
    function addWave(from, to, bends) {
      const line = map.wave(from, to, { bends, swingM: 25 });
      map.road(line);
      return addRecord(line);
    }
    drawGrid(map, 3, (from, to) => addWave(from, to, 25));
    for (const y of [0, BLOCK_M, 2 * BLOCK_M]) {
      map.road(map.line([0, y], [-200, y]), { surface: 'gravel' });
      map.road(map.line([-200, y], [-2000, y]));
      if (y > 0) for (const x of [-200, -2000]) addWave([x, y - BLOCK_M], [x, y], 60);
    }
    return { origin: map.point(0.5 * BLOCK_M, BLOCK_M) };
  },
  [22, 46],
);

const plain = scene(
  (map) => {
    drawGrid(map, 8);
    return { origin: map.point(4.5 * BLOCK_M, 4 * BLOCK_M) };
  },
  [24, 46],
);

/** One twisty road in two parts at the end of a lane, and nothing else. */
const spur = scene(
  (map) => {
    map.road(map.line([0, 0], [2000, 0]));
    const line = map.wave([2000, 0], [6000, 0], { bends: 40 });
    map.road(line);
    const whole = { deadEnd: true, roadId: 'zz-spur', roadSegmentIds: ['zz-foot', 'zz-top'] };
    addRecord(line.slice(0, 121), { ...whole, id: 'zz-foot' });
    addRecord(line.slice(120), { ...whole, id: 'zz-top' });
    const road = addRecord(line, { ...whole, id: 'zz-spur' });
    return { road, origin: map.point(100, 0) };
  },
  [28, 46],
);

const scrap = scene(
  (map) => {
    map.road(map.line([0, 0], [60, 0]), { highway: 'service' });
    return { origin: map.point(30, 0) };
  },
  [32, 46],
);

const catalogue = {
  byIds: async (ids) => ({ segments: records.filter(({ id }) => ids.includes(id)), missing: [] }),
  roadsAround: async ({ bbox }) =>
    records.filter((road) => isSegment(road) && boundsHold(bbox, road.geometry[0])),
  closuresIn: async () => records.filter(({ seasonal }) => seasonal),
};

let app, builders;
before(async () => {
  await sceneTiles();
  builders = createBuilders({ tileFolder: sceneTiles, workers: 1, timeoutMs: 120_000 });
  const services = { catalogue, builders };
  app = await testApp(
    (shell, all) => [routingEndpoints, suggestEndpoints].forEach((add) => add(shell, all)),
    { router: createRouter(services), suggester: createSuggester(services) },
  );
});
after(() => Promise.all([app.close(), builders.close()]));

const post = async (url, payload) => (await app.inject({ method: 'POST', url, payload })).json();
const JULY = '2031-07-01T09:00:00Z';
const suggest = (trip) =>
  post('/suggest', requestFor({ durationS: HOUR_S, departure: JULY, ...trip }));
const idsOf = (ride) => ride.segments.map(({ id }) => id);
const assertOnTime = ({ durationS }, askedS = HOUR_S) =>
  assert.ok(Math.abs(durationS / askedS - 1) <= 0.1, `${durationS} s`);

test('a loop gives three different rides that fill the time, and More gives others', async () => {
  const trip = { origin: hills.origin, links: 'twisty' };
  const reply = await suggest(trip);
  const more = await suggest({ ...trip, page: 1 });
  assert.deepEqual([reply.rides.length, reply.notice], [3, undefined]);
  assert.ok(more.rides.length > 0);
  const rides = [...reply.rides, ...more.rides];
  for (const [i, ride] of rides.entries()) {
    assertRides(ride, ride.records);
    assertOnTime(ride);
    for (const other of rides.slice(0, i)) {
      assert.notDeepEqual(idsOf(ride).sort(), idsOf(other).sort());
    }
  }
  const [best] = rides;
  assert.deepEqual(best.turnArounds, []);
  assert.ok(best.repeatedM < 0.06 * best.distanceM && best.twistyShare > 0.5);
  assert.deepEqual(await suggest(trip), reply);

  for (const { waypoints, polyline } of reply.rides) {
    const route = await post('/route', { waypoints, links: 'twisty', departure: JULY });
    assert.equal(route.polyline, polyline);
  }
});

test('the best roads are used, unless they are closed or have a toll that is avoided', async () => {
  const { origin, roads } = hills;
  const [tolled, seasonal] = [roads['2,2'].id, roads['3,2'].id];
  const {
    rides: [summer],
  } = await suggest({ origin });
  assert.ok(idsOf(summer).includes(tolled) && idsOf(summer).includes(seasonal));

  const { rides } = await suggest({ origin, avoidTolls: true, departure: '2031-01-15T09:00:00Z' });
  assert.ok(rides.length > 0);
  for (const ride of rides) {
    assert.ok(!idsOf(ride).includes(tolled) && !idsOf(ride).includes(seasonal));
    assert.deepEqual(ride.notices, []);
  }

  const closed = [{ polyline: encodeLine(roads['2,2'].geometry.slice(20, 40)) }];
  const { rides: diverted } = await suggest({ origin, closed });
  assert.deepEqual(
    diverted.map((ride) => idsOf(ride).includes(tolled)),
    [false, false, false],
  );
});

test("filling a trip keeps the rider's picks, stops and ends, in their order", async () => {
  const { point, roads } = hills;
  const [first, second, lunch] = [roads['4,1'], roads['1,1'], point(2.5, 4)];
  const trip = { origin: point(0.5, 0), destination: point(4.5, 5), picks: [first, second, lunch] };
  const { rides } = await suggest({ ...trip, durationS: 2 * HOUR_S });
  assert.ok(rides.length > 0);
  for (const ride of rides) {
    assertRides(ride, ride.records);
    assertOnTime(ride, 2 * HOUR_S);
    const [firstM, secondM] = [first, second].map(
      ({ id }) => ride.segments[idsOf(ride).indexOf(id)].startM,
    );
    assert.ok(firstM < secondM && secondM < ride.stops[0].atM);
    assert.ok(ride.segments.length > 2);
    const places = ride.waypoints.filter(({ segmentId }) => !segmentId);
    assert.deepEqual(places, [trip.origin, lunch, trip.destination]);
  }
});

test('too little time says how much is needed, and that much is enough', async () => {
  const { point, roads } = hills;
  const trip = { origin: point(0.5, 0), picks: [roads['5,4'], roads['5,0'], roads['0,4']] };
  const { error } = await suggest(trip);
  const { durationS } = await post('/route', requestFor({ ...trip, departure: JULY }));
  assert.equal(error.code, 'too_little_time');
  assert.ok(Math.abs(error.neededS - durationS) <= 1);
  const { rides } = await suggest({ ...trip, durationS: error.neededS });
  assert.ok(rides[0].durationS <= 1.05 * error.neededS);
});

test('one road in reach is one pick, ridden once, and the reply says that roads are few', async () => {
  const { rides, notice } = await suggest({ origin: spur.origin, durationS: 3 * HOUR_S });
  assert.equal(notice, 'few_roads');
  assert.deepEqual(rides.map(idsOf), [[spur.road.id]]);
  assert.ok(rides[0].distanceM < 2.02 * (1900 + spur.road.lengthM));
});

test('with no twisty road, a loop is still found, and is not padded with repeats', async () => {
  const { rides, notice } = await suggest({ origin: plain.origin });
  assert.equal(notice, 'few_roads');
  const [{ waypoints, polyline, repeatedM, distanceM }] = rides;
  assertOnTime(rides[0]);
  assert.ok(repeatedM < 0.06 * distanceM);
  assert.equal((await post('/route', { waypoints })).polyline, polyline);
});

test('a start with no road or no way on, and a time out of range, are refused', async () => {
  assert.equal((await suggest({ origin: { lat: 0, lng: 0 } })).error.code, 'origin_off_road');
  assert.equal((await suggest(scrap)).error.code, 'origin_cut_off');
  for (const durationS of [HOUR_S - 1, 8 * HOUR_S + 1]) {
    assert.match((await suggest({ origin: plain.origin, durationS })).error.message, /durationS/);
  }
});

test('a start on private land gets a ride', async () => {
  const { rides } = await suggest({ origin: hills.farm, durationS: 2 * HOUR_S, links: 'twisty' });
  assert.ok(rides[0].records.length > 0 && Math.abs(rides[0].durationS / (2 * HOUR_S) - 1) < 0.1);
});

test('a start at a locked gate gets a ride', async () => {
  for (const origin of hills.yards) assertOnTime((await suggest({ origin })).rides[0]);
});

test('no ride crosses gravel to better roads', async () => {
  const { rides } = await suggest({ origin: beyondGravel.origin, links: 'twisty' });
  assert.ok(rides.length > 1);
  for (const ride of rides) {
    assertOnTime(ride);
    assert.deepEqual(ride.notices, []);
  }
});
