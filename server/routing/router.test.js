import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { toPoint } from '../../core/geometry.js';
import { encodeLine } from '../../core/polyline.js';
import { madeUpMap } from '../testing/madeUpMap.js';
import { assertRides } from './testing/checkRoute.js';
import { requestFor, scene, sceneTiles, tilesOf } from './testing/scenes.js';
import { codeOf, serve, serveRemotely } from './testing/serveRoutes.js';

const { origin, picks, cutOff, at } = scene((map) => {
  map.road(map.line([-1000, 0], [0, 0], [0, -3000], [1000, -3000], [1000, 0]));
  map.road(map.line([0, 0], [1000, 0]), { surface: 'compacted' });
  return {
    at: map.at,
    origin: map.point(-1000, 0),
    picks: [
      map.pick(map.wave([1000, 0], [3000, 0])),
      map.pick(map.wave([0, 0], [0, 2000])),
      map.pick(map.ring([-1300, 0], 300)),
    ],
    cutOff: map.pick(map.wave([0, 9000], [2000, 9000])),
  };
});
const trip = requestFor({ origin, picks, optimise: true });
const SLOW = { timeout: 120_000 };

let shared;
const post = async (body) => (await (shared ??= serve()))(body);

describe('POST /route', () => {
  test('builds a route, with the options off by default', async () => {
    const { status, body } = await post({ waypoints: trip.waypoints });
    assert.equal(status, 200);
    assertRides(body, picks);
    assert.deepEqual(
      body.segments.map(({ id }) => id),
      picks.map(({ id }) => id),
    );
  });

  test('names a segment that is unknown or cannot be reached', async () => {
    const unknown = await post(requestFor({ origin, picks: [{ ...picks[0], id: 'gone' }] }));
    assert.deepEqual(
      [codeOf(unknown), unknown.body.error.segmentId],
      ['422 unknown_segment', 'gone'],
    );
    const apart = await post(requestFor({ origin, picks: [picks[0], cutOff] }));
    assert.deepEqual([codeOf(apart), apart.body.error.segmentId], ['422 no_route', cutOff.id]);
  });

  test('ignores a closed road that it does not know', async () => {
    const closed = [{ segmentId: 'gone', entry: origin, exit: origin }];
    assert.deepEqual((await post({ ...trip, closed })).body, (await post(trip)).body);
  });

  test('names the field of a bad request', async () => {
    const [, entry, exit, other] = trip.waypoints;
    const bad = [
      [[origin], 'waypoints'],
      [[origin, entry, origin], 'waypoints.1.segmentId'],
      [[origin, ...Array(26).fill([entry, exit]).flat(), origin], 'waypoints'],
      [Array(13).fill(origin), 'waypoints'],
      [[origin, entry, other, origin], 'waypoints.2.segmentId'],
      [[entry, exit], 'waypoints.0.segmentId'],
      [[origin, { lat: 91, lng: 0 }], 'waypoints.1.lat'],
      [[{ ...origin, heading: -1 }, origin], 'waypoints.0.heading'],
    ];
    for (const [waypoints, field] of bad) {
      const { status, body } = await post({ waypoints });
      assert.deepEqual([status, body.error.field], [400, field]);
    }
  });

  test('refuses a closed stretch that is no line, and a departure that is no time', async () => {
    const halfTheWorld = encodeLine([
      [0, 0],
      [170, 0],
    ]);
    const bad = [
      ...['', '?', '~'.repeat(9000), halfTheWorld].map((polyline) => ({ closed: [{ polyline }] })),
      { departure: 'Saturday' },
      { departure: '2027-01-15T10:00' },
      { links: 'scenic' },
    ];
    for (const fields of bad) {
      const { status, body } = await post({ ...trip, ...fields });
      assert.deepEqual([status, body.error.field.split('.')[0]], [400, Object.keys(fields)[0]]);
    }
  });

  test('answers any valid request with a route or a clear refusal', SLOW, async () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    const spotOn = ({ geometry }) => fc.constantFrom(...geometry).map(toPoint);
    const point = fc.oneof(
      { weight: 4, arbitrary: fc.oneof(...picks.map(spotOn)) },
      {
        weight: 4,
        arbitrary: fc
          .tuple(between(-2000, 3000), between(-3000, 2000))
          .map((spot) => toPoint(at(...spot))),
      },
      { weight: 1, arbitrary: fc.record({ lat: between(-90, 90), lng: between(-180, 180) }) },
    );
    const pair = fc
      .tuple(fc.constantFrom(...picks), fc.boolean(), point, point)
      .map(([{ id }, either, ...ends]) => ends.map((end) => ({ ...end, segmentId: id, either })));
    const heading = fc.option(between(0, 360), { nil: undefined, freq: 2 });
    const stretch = fc
      .constantFrom(...picks)
      .map(({ geometry }) => ({ polyline: encodeLine(geometry.slice(2, 9)) }));
    const options = fc.record({
      optimise: fc.boolean(),
      avoidTolls: fc.boolean(),
      links: fc.constantFrom('direct', 'twisty'),
      closed: fc.array(stretch, { maxLength: 1 }),
    });
    const answers = async (start, facing, stops, end, chosen) => {
      const waypoints = [{ ...start, heading: facing }, ...stops.flat(), end];
      const reply = await post({ waypoints, ...chosen });
      if (reply.status !== 200) return assert.match(codeOf(reply), /^422 \w+_off_road$/);
      const { segments, stops: halts } = reply.body;
      const roads = stops.filter(Array.isArray).length;
      assert.deepEqual([segments.length, halts.length], [roads, stops.length - roads]);
      assert.ok(halts.every(({ atM }, i) => atM >= (halts[i - 1]?.atM ?? 0)));
    };
    const stops = fc.array(fc.oneof(pair, pair, point), { maxLength: 5 });
    await fc.assert(fc.asyncProperty(point, heading, stops, point, options, answers), {
      seed: 4,
      numRuns: 80,
    });
  });
});

describe('the map data', () => {
  test('may be missing, and may change while the server runs', async () => {
    let folder = null;
    const ask = await serve({ tileFolder: async () => folder });
    const { waypoints } = requestFor({ origin, destination: toPoint(at(1000, 0)) });
    assert.equal(codeOf(await ask({ waypoints })), '422 no_route');
    folder = await sceneTiles();
    assert.equal(Math.round((await ask({ waypoints })).body.distanceM / 1000), 8);
    const paved = madeUpMap();
    paved.road([at(-1000, 0), at(1000, 0)]);
    folder = await tilesOf(paved);
    assert.equal(Math.round((await ask({ waypoints })).body.distanceM / 1000), 2);
  });
});

describe('with VALHALLA_URL', () => {
  test('the same route and the same refusals come from the server', async () => {
    const remote = await serveRemotely();
    for (const request of [trip, requestFor({ origin, picks: [cutOff] })]) {
      assert.deepEqual(await remote.post(request), await post(request));
    }
    assert.equal(remote.valhalla.paths.size, 4);
  });

  test('a server that is down or broken is unavailable, and no road is blamed', async (t) => {
    const logged = t.mock.method(console, 'error', () => {});
    const remote = await serveRemotely();
    const faults = [
      (request) => request.socket.destroy(),
      (_, response) => response.writeHead(502).end('<h1>Bad Gateway</h1>'),
      (_, response) => response.end('{"hello":"world"}'),
      (_, response) => response.end('[]'),
      (_, response) => response.end('null'),
      (_, response) => response.writeHead(400).end('{"error_code":166,"error":"Too far"}'),
      (_, response) => response.writeHead(404).end('{"error_code":106,"error":"Try any of"}'),
    ];
    for (const fault of faults) {
      remote.valhalla.intercept = fault;
      assert.equal(codeOf(await remote.post(trip)), '503 unavailable');
    }
    assert.equal(logged.mock.callCount(), faults.length);
    remote.valhalla.intercept = null;
    assert.equal((await remote.post(trip)).status, 200);
  });
});
