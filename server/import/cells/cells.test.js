import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import fc from 'fast-check';
import { writeExtract } from '../../osm/writeExtract.js';
import { runArea } from '../../testing/areas.js';
import { describeOnBothDatabases } from '../../testing/databases.js';
import { madeUpMap, scratchExtractPath } from '../../testing/madeUpMap.js';
import { boundsOfCell, cellAt, cellsAround } from './grid.js';

const NOTES = import.meta.resolve('../testing/notesArea.js');

async function notesOf(extract, layer) {
  const { notes } = await runArea(NOTES, extract);
  return notes
    .filter((note) => note.layer === layer)
    .map(({ cell, object }) => ({ cell, ...JSON.parse(object) }));
}

test('every coordinate lies in its own cell, which is among those around it', () => {
  const degrees = (max) => fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((n) => n / 1e7);
  fc.assert(
    fc.property(degrees(180), degrees(90), (lng, lat) => {
      const [west, south, east, north] = boundsOfCell(cellAt([lng, lat]));
      assert.ok(west <= lng && lng <= east && south <= lat && lat <= north);
      assert.ok(cellsAround([lng, lat], 100).includes(cellAt([lng, lat])));
    }),
    { seed: 1 },
  );
  assert.ok(cellsAround([179.999, 10], 1000).includes(cellAt([-179.999, 10])));
});

test('a way is whole in each cell that holds one of its nodes, with their tags', async () => {
  const map = madeUpMap();
  const line = map.line([0, 0], [10, 0], [90_000, 0]);
  map.road(line);
  map.addNode(line[1], { note: 'here' });
  const found = await notesOf(await map.save(), 'roads');
  assert.deepEqual(found.map(({ cell }) => cell).sort(), [cellAt(line[0]), cellAt(line[2])]);
  for (const way of found) {
    assert.deepEqual([way.line, way.nodeTags], [line, { 1: { note: 'here' } }]);
  }
});

test('a lake is in the cells that it covers, and a house is one point', async () => {
  const map = madeUpMap();
  map.addWay(map.ring([0, 0], 60_000), { natural: 'water' });
  map.addWay(map.line([0, 0], [5, 5], [0, 10]), { building: 'yes' });
  const file = await map.save();
  assert.ok((await notesOf(file, 'lakes')).some(({ cell }) => cell === cellAt(map.at(0, 0))));
  const houses = await notesOf(file, 'houses');
  assert.deepEqual(
    houses.map(({ lng, lat }) => [lng, lat]),
    [map.at(5, 5)],
  );
});

test('nodes are found whatever the gaps in their ids, and missing ones are null', async () => {
  const steps = fc.array(fc.constantFrom(1, 1, 1, 2, 900, 2 ** 30, 2 ** 33), {
    minLength: 300,
    maxLength: 900,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (gaps) => {
      let id = 0;
      const all = gaps.map((gap, i) => ({ id: (id += gap), lng: -i / 1e4, lat: -(i + 1) / 1e4 }));
      all[0].lng = -0.1;
      const isKept = (i) => i % 7 > 0;
      const file = scratchExtractPath();
      const refs = all.map((node) => node.id).reverse();
      const nodes = all.filter((_, i) => isKept(i));
      await writeExtract(file, { nodes, ways: [{ id: 1, refs, tags: { highway: 'primary' } }] });
      const [{ line }] = await notesOf(file, 'roads');
      assert.deepEqual(
        line.reverse(),
        all.map(({ lng, lat }, i) => (isKept(i) ? [lng, lat] : null)),
      );
    }),
    { seed: 1, numRuns: 10 },
  );
});

describeOnBothDatabases('staged tables', (db) => {
  const indexes = () =>
    db.query(`SELECT indexdef FROM pg_indexes WHERE tablename = 'notes' ORDER BY indexname`);
  before(() =>
    db.query(`
      CREATE TABLE notes (id text PRIMARY KEY, layer text, cell integer, object jsonb, names text[],
        bytes bytea, name text, size integer GENERATED ALWAYS AS (length(name)) STORED);
      CREATE INDEX notes_by_cell ON notes (cell) WHERE layer <> 'lakes'`),
  );

  test('take the place of the live ones, with their indexes and any text whole', async () => {
    const was = await indexes();
    for (const name of ['\\N', 'a\tb\nc\r\\. "d", {e} \\ 峠']) {
      const map = madeUpMap();
      map.road(map.line([0, 0], [10, 0]), { name });
      await runArea(NOTES, await map.save(), { db });
      const rows = await db.query('SELECT name, names, bytes, size, object FROM notes');
      assert.deepEqual(
        rows.map((row) => [row.name, ...row.names, `${Buffer.from(row.bytes)}`, row.size]),
        [[name, name, name, name, name.length]],
      );
      assert.equal(rows[0].object.data.name, name);
      assert.deepEqual(await indexes(), was);
    }
  });
});
