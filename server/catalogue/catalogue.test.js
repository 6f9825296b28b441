import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { testApp } from '../testing/app.js';
import { describeOnBothDatabases } from '../testing/databases.js';
import { createCatalogue } from './catalogue.js';
import { catalogueEndpoints } from './endpoints.js';
import { saveSegments } from './testing/store.js';
import { record } from './testing/records.js';

const WORLD = [-180, -90, 180, 90];
const idsOf = ({ segments }) => segments.map(({ id }) => id);
const eastward = (west, east, lat) => ({
  geometry: [
    [west, lat],
    [east, lat],
  ],
});

describeOnBothDatabases('the catalogue', (db) => {
  const catalogue = createCatalogue(db);
  const save = (records) => saveSegments(db, records);
  const found = async (bbox, filters) => idsOf(await catalogue.search({ bbox, ...filters }));

  test('returns a record exactly as it was saved', async () => {
    const saved = record('a', {
      name: `Col d'"Or"\\ 峠'); DROP TABLE segments; --`,
      geometry: [
        [-179.9999999, -0.0000001],
        [-179.1234567, 0.3000003],
        [-179, 1],
      ],
      centroid: { lat: 0.1500001, lng: -179.5617283 },
      oneWay: true,
      seasonal: 'Oct–May',
      surfaceUnknown: true,
    });
    await save([saved]);
    const expected = { segments: [saved], total: 1, totalCapped: false };
    assert.deepEqual(await catalogue.search({ bbox: WORLD }), expected);
    assert.deepEqual(await catalogue.byIds(['b', 'a', 'a']), { segments: [saved], missing: ['b'] });
  });

  test('matches a road that passes through the box, not one that only goes round it', async () => {
    const corner = [
      [0, 0],
      [1, 0],
      [1, 1],
    ];
    await save([record('round', { geometry: corner }), record('through', eastward(0, 1, 0.5))]);
    assert.deepEqual(await found([0.4, 0.4, 0.6, 0.6]), ['through']);
    assert.deepEqual(await found([0.5, 0.5, 0.5, 0.5]), ['through']);
  });

  test('searches across 180°, and finds a road in both halves once', async () => {
    await save([
      record('west', { score: 10, ...eastward(179.5, 179.6, -17) }),
      record('east', { score: 50, ...eastward(-179.6, -179.5, -17) }),
      record('far', { score: 20, ...eastward(9, 11, -17) }),
    ]);
    assert.deepEqual(await found([179, -18, -179, -16]), ['east', 'west']);
    const almostAll = await catalogue.search({ bbox: [10.1, -18, 10, -16] });
    assert.deepEqual([idsOf(almostAll), almostAll.total], [['east', 'far', 'west'], 3]);
  });

  test('agrees with a plain sort and filter, and counts up to 1,000', async () => {
    const all = Array.from({ length: 1500 }, (_, i) => {
      const west = ((i * 37) % 360) - 180;
      const line = eastward(west + 0.25, west + 0.75, (i % 50) + 0.5);
      return record(`s${i}`, { score: (i * 13) % 101, lengthM: 1000 + i, ...line });
    });
    await save(all);
    all.sort((a, b) => b.score - a.score || b.lengthM - a.lengthM);

    async function check(west, east, minScore, minLength) {
      const inBox = (lng) => (west <= east ? lng > west && lng < east : lng > west || lng < east);
      const matches = all.filter(
        (s) => inBox(s.geometry[0][0]) && s.score >= minScore && s.lengthM >= minLength,
      );
      assert.deepEqual(await catalogue.search({ bbox: [west, 0, east, 50], minScore, minLength }), {
        segments: matches.slice(0, 100),
        total: Math.min(1000, matches.length),
        totalCapped: matches.length > 1000,
      });
    }
    const lng = fc.integer({ min: -180, max: 180 });
    const edges = [1499, 1500, 2399, 2400, 2400.5].map((minLength) => [-180, 180, 0, minLength]);
    await fc.assert(fc.asyncProperty(lng, lng, fc.nat(100), fc.nat(2600), check), {
      seed: 1,
      numRuns: 40,
      examples: [...edges, [1, 0, 0, 0], [-180, 180, 100, 0], [-180, 180, 49.5, 0]],
    });
  });

  test('a whole road resolves by id, and a search finds only its parts', async () => {
    const whole = record('whole', { lengthM: 70_000, roadSegmentIds: ['up', 'down'] });
    const { roadId, road, roadSegmentIds } = whole;
    const pass = { name: 'Top', elevationM: null };
    const parts = roadSegmentIds.map((id) => record(id, { roadId, road, roadSegmentIds, pass }));
    await save([whole, ...parts]);
    assert.deepEqual((await found(WORLD)).sort(), ['down', 'up']);
    assert.deepEqual((await catalogue.byIds(['whole', 'up'])).segments, [whole, parts[0]]);
  });

  test('finds the roads with the most turning in all, also across 180°', async () => {
    await save([
      record('short', { score: 50, lengthM: 1000, ...eastward(179.5, 179.6, -17) }),
      record('long', { score: 10, lengthM: 9000, ...eastward(-179.6, -179.5, -17) }),
      record('least', { score: 10, lengthM: 1000, ...eastward(179.5, 179.6, -17) }),
      record('far', { score: 90, lengthM: 9000 }),
    ]);
    const segments = await catalogue.roadsAround({ bbox: [179, -18, -179, -16], limit: 2 });
    assert.deepEqual(idsOf({ segments }), ['long', 'short']);
  });

  test('works that ended in an earlier year no longer mark a road', async () => {
    await save([record('a', { seasonal: '2016 Apr 25–2016 Sep 26' })]);
    assert.equal((await catalogue.byIds(['a'])).segments[0].seasonal, null);
  });

  test('over HTTP', async (t) => {
    const app = await testApp(catalogueEndpoints, { catalogue });
    await save([record('a'), record('b', { score: 60, sample: true })]);

    await t.test('empty filters count as 0, and spaces are ignored', async () => {
      const reply = await app.inject('/segments?bbox=8,%2046,9,47&minScore=&minLength=');
      assert.deepEqual(idsOf(reply.json()), ['b', 'a']);
      assert.equal(reply.json().segments[0].sample, true);
      const byId = (await app.inject('/segments/by-id?ids=a,%20nope,b,')).json();
      assert.deepEqual([idsOf(byId), byId.missing], [['a', 'b'], ['nope']]);
    });

    await t.test('a bad request names its field', async () => {
      const badBoxes = ['', '1,2,3', '1,,3,4', '1,2,3,x', '0,5,1,4', '0,0,181,1', '0,0,1e999,1'];
      for (const [url, field] of [
        ['/segments', 'bbox'],
        ...badBoxes.map((bbox) => [`/segments?bbox=${bbox}`, 'bbox']),
        ['/segments?bbox=0,0,1,1&minScore=101', 'minScore'],
        ['/segments?bbox=0,0,1,1&minLength=-1', 'minLength'],
        ['/segments/by-id?ids=', 'ids'],
        ['/segments/by-id?ids=a%00', 'ids.0'],
        [`/segments/by-id?ids=${'a,'.repeat(101)}`, 'ids'],
      ]) {
        const reply = await app.inject(url);
        assert.deepEqual([reply.statusCode, reply.json().error.field], [400, field], url);
      }
    });

    await t.test('any valid box is answered, and any other numbers are refused', async () => {
      const within = (max) => fc.double({ min: -max, max, noNaN: true });
      const valid = fc
        .tuple(within(180), within(90), within(180), within(90))
        .map(([west, a, east, b]) => [west, Math.min(a, b), east, Math.max(a, b)]);
      const metres = fc.double({ min: 0, max: 1e9, noNaN: true });
      const wild = fc.double().filter((number) => !(Math.abs(number) <= 180));
      const statusOf = async (bbox, minScore, minLength) =>
        (await app.inject({ url: '/segments', query: { bbox: bbox.join(), minScore, minLength } }))
          .statusCode;
      const check = async (bbox, minScore, minLength, side, number) => {
        assert.equal(await statusOf(bbox, minScore, minLength), 200);
        assert.equal(await statusOf(bbox.with(side, number), minScore, minLength), 400);
      };
      const property = fc.asyncProperty(valid, fc.nat(100), metres, fc.nat(3), wild, check);
      await fc.assert(property, { seed: 1, numRuns: 100 });
    });
  });
});
