import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { distanceM } from '../../core/geometry.js';
import { runArea } from '../testing/areas.js';
import { openEmbeddedDatabase } from '../testing/databases.js';
import { ANDORRA, ANDORRA_2016, skipWithoutExtracts } from '../testing/extracts.js';
import { madeUpMap } from '../testing/madeUpMap.js';
import { assertBuilds, roundTripOver } from '../testing/trips.js';
import { importedDataFolder, importInto, startServer } from '../testing/twisty.js';
import { createCatalogue } from './catalogue.js';

const AREA = new URL('./importArea.js', import.meta.url);
const NAMES = ['Redrawn', 'One-way', 'Private', 'Gated', 'Locked', 'Gone', 'Gravel', 'Seasonal'];

/** A ladder of curvy roads. Each edition has node ids of its own, so no segment keeps its id. */
function edition(number, { ways = {}, nodes = {}, shiftM = 0 }) {
  const map = madeUpMap({ firstId: number * 1e6 });
  const sides = [-100, 3100].map((east) => NAMES.map((_, i) => map.at(east, i * 600)));
  for (const side of sides) map.road(side, { highway: 'road' });
  NAMES.forEach((name, i) => {
    const line = map.wave([0, i * 600 + shiftM], [3000, i * 600 + shiftM], { bends: 20 });
    map.road([sides[0][i], line[0]], { highway: 'road' });
    map.road([sides[1][i], line.at(-1)], { highway: 'road' });
    if (ways[name] !== null) map.road(line, { name, ...ways[name] });
    map.addNode(line[60], nodes[name]);
  });
  return map.save();
}

describe('the ids of older maps', () => {
  let db, first, second, third, secondIds;
  before(async () => {
    db = await openEmbeddedDatabase();
    const catalogue = createCatalogue(db);
    const offered = async () => (await catalogue.search({ bbox: [8, 46, 9, 47] })).segments;
    async function refresh(extract) {
      await runArea(AREA, await extract, { db });
      const ids = Object.values(first ?? (await offered())).map(({ id }) => id);
      const { segments } = await catalogue.byIds(ids);
      return Object.fromEntries(segments.map((segment) => [segment.name, segment]));
    }
    first = await refresh(edition(1, {}));
    const ways = {
      'One-way': { oneway: '-1' },
      Private: { access: 'private' },
      Gone: null,
      Gravel: { surface: 'gravel' },
      Seasonal: { 'access:conditional': 'no @ (Oct-May)' },
    };
    const nodes = {
      Gated: { barrier: 'gate', access: 'private' },
      Locked: { barrier: 'gate', locked: 'yes' },
    };
    second = await refresh(edition(2, { ways, nodes, shiftM: 8 }));
    secondIds = (await offered()).map(({ id }) => id);
    third = await refresh(edition(3, { shiftM: 16 }));
  });
  after(() => db.close());

  test('resolve to the road as it lies today, and leave the search', () => {
    const movedM = distanceM(first.Redrawn.geometry[0], second.Redrawn.geometry[0]);
    assert.ok(movedM > 4 && movedM < 30, `${movedM} m`);
    assert.ok(Math.abs(second.Redrawn.lengthM - first.Redrawn.lengthM) < 30);
    assert.equal(second.Seasonal.seasonal, 'Oct–May');
    assert.ok(Object.values(first).every(({ id }) => !secondIds.includes(id)));
  });

  test('run the legal way where a road has become one-way', () => {
    const { oneWay, geometry } = second['One-way'];
    assert.ok(oneWay && geometry[0][0] > geometry.at(-1)[0]);
  });

  test('are retired where the road is private, gated or gone', () => {
    const retired = NAMES.filter((name) => second[name].retired);
    assert.deepEqual(retired, ['Private', 'Gated', 'Locked', 'Gone']);
  });

  test('last through another refresh, and come back when their road does', async () => {
    const states = NAMES.map((name) => third[name]).map((r) => [r.retired, r.oneWay, r.seasonal]);
    assert.deepEqual(
      states,
      NAMES.map(() => [false, false, null]),
    );
    assert.deepEqual((await createCatalogue(db).byIds(secondIds)).missing, []);
  });
});

test(
  'every pick of Andorra in 2016 builds on the map of 2021, or is named as retired',
  { skip: skipWithoutExtracts() },
  async (t) => {
    const dataFolder = await importedDataFolder([ANDORRA_2016]);
    const old = await startServer({ dataFolder });
    const { segments } = (await old.get('/segments?bbox=1.4,42.4,1.8,42.7')).body;
    const roadIds = new Set(segments.map(({ roadId }) => roadId));
    const roads = (await old.get(`/segments/by-id?ids=${[...roadIds]}`)).body.segments;
    await old.stop();

    await importInto({ TWISTY_DATA: dataFolder }, [ANDORRA]);
    const server = await startServer({ dataFolder });
    t.after(() => server.stop());
    const picks = new Map([...segments, ...roads].map((pick) => [pick.id, pick]));
    assert.ok(picks.size > 50);
    const today = (await server.get(`/segments/by-id?ids=${[...picks.keys()]}`)).body.segments;
    const [gated, ...others] = today.filter(({ retired }) => retired);
    assert.deepEqual([gated.name, others], ['Carretera del Forn (CS-251)', []]);

    const { error } = (await server.post('/route', roundTripOver([picks.get(gated.id)]))).body;
    assert.deepEqual([error.code, error.segmentId], ['retired_segment', gated.id]);
    picks.delete(gated.id);
    for (const pick of picks.values()) {
      const [{ startM, endM }] = (await assertBuilds(server, [pick])).segments;
      assert.ok(Math.abs(endM - startM - pick.lengthM) < 250, pick.name);
    }
  },
);
