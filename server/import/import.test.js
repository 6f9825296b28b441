import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { before, beforeEach, test } from 'node:test';
import { createCatalogue } from '../catalogue/catalogue.js';
import { tryFileLock } from '../db/fileLock.js';
import { describeOnBothDatabases } from '../testing/databases.js';
import { tempFolder } from '../testing/folders.js';
import { madeUpMap } from '../testing/madeUpMap.js';
import { freePort } from '../testing/ports.js';
import { saveValleys } from '../testing/valleys.js';
import { importPaths } from './dataFolder.js';
import { importExtracts } from './index.js';
import { currentTileSet, listRegions } from './regions.js';

const WORLD = { bbox: [-180, -90, 180, 90], minScore: 0, minLength: 0 };
const quiet = { step: (label, work) => work({ onProgress() {} }), note() {} };

function fileWith(name, content) {
  const file = path.join(tempFolder(), name);
  writeFileSync(file, content);
  return file;
}

async function serveFiles(t, handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

describeOnBothDatabases('an import', (db) => {
  const settings = { dataFolder: tempFolder() };
  const paths = importPaths(settings.dataFolder);
  const run = (sources, options, progress = quiet) =>
    importExtracts(sources, { db, settings, progress }, options);
  const search = async () => (await createCatalogue(db).search(WORLD)).segments;
  const roadNames = async () => (await search()).map(({ name }) => name).sort();
  const regionNames = async () => (await listRegions(db)).map(({ name }) => name);
  const snapshot = async () => ({
    segments: await search(),
    regions: await listRegions(db),
    tileSet: await currentTileSet(db),
    tables: await db.query(`SELECT tablename FROM pg_tables WHERE tablename LIKE 'staged%'`),
    files: [paths.extracts, paths.tileSets].map((folder) =>
      readdirSync(folder, { recursive: true }),
    ),
  });

  let west;
  before(async () => (west = await saveValleys('west-latest.osm.pbf', [1, 2])));
  beforeEach(() => run([west], { replace: true }));

  test('gives each region a name, a count and the box of its segments', async () => {
    const [{ name, segmentCount, bbox, sample }] = await listRegions(db);
    assert.deepEqual([name, segmentCount, sample], ['West', 2, false]);
    const lngs = (await search()).flatMap(({ geometry }) => geometry.map(([lng]) => lng));
    assert.deepEqual([bbox[0], bbox[2]], [Math.min(...lngs), Math.max(...lngs)]);
  });

  test('of the same bytes does nothing', async () => {
    const was = await snapshot();
    await run([west, fileWith('copy.osm.pbf', readFileSync(west))]);
    assert.deepEqual(await snapshot(), was);
  });

  test('with replace builds the map again, even from the same bytes', async () => {
    const tileSet = await currentTileSet(db);
    await run([west], { replace: true });
    assert.notEqual(await currentTileSet(db), tileSet);
    assert.deepEqual(await roadNames(), ['Pass 1', 'Pass 2']);
  });

  test('of a second region adds to the first, with no duplicates where they overlap', async () => {
    await run([await saveValleys('east.osm.pbf', [2, 3])]);
    assert.deepEqual(await roadNames(), ['Pass 1', 'Pass 2', 'Pass 3']);
    assert.deepEqual(await regionNames(), ['West', 'East']);
    assert.deepEqual(readdirSync(paths.tileSets), [await currentTileSet(db)]);
  });

  test('of a newer extract takes the place of the older, whose ids still resolve', async () => {
    const { id } = (await search()).find(({ name }) => name === 'Pass 2');
    await run([await saveValleys('west-270101.osm.pbf', [1, 2], { withoutPass: 2 })]);
    assert.deepEqual(await roadNames(), ['Pass 1']);
    assert.deepEqual(await regionNames(), ['West']);
    assert.equal(readdirSync(paths.extracts).length, 1);
    assert.deepEqual((await createCatalogue(db).byIds([id])).missing, []);

    // As at each restart with the old file's name, and then on purpose.
    await assert.rejects(run([west]), /A newer extract has replaced .*--replace/);
    const refusals = [];
    await run([west], { onRefusal: (message) => refusals.push(message) });
    assert.deepEqual([refusals.length, await roadNames()], [1, ['Pass 1']]);
    await run([west], { replace: true });
    assert.deepEqual(await roadNames(), ['Pass 1', 'Pass 2']);
  });

  test('of other ground under the same file name loses nothing', async () => {
    await run([await saveValleys('west-latest.osm.pbf', [5])]);
    assert.deepEqual(await roadNames(), ['Pass 1', 'Pass 2', 'Pass 5']);
  });

  test('follows a URL and its redirect', async (t) => {
    const bytes = readFileSync(await saveValleys('any.osm.pbf', [3]));
    const url = await serveFiles(t, (request, reply) =>
      request.url === '/moved'
        ? reply.end(bytes)
        : reply.writeHead(302, { location: '/moved' }).end(),
    );
    await run([`${url}/token/far%20hills-latest.osm.pbf;token?token=1`]);
    assert.deepEqual(await regionNames(), ['West', 'Far Hills']);
    assert.doesNotMatch(JSON.stringify(await db.query('SELECT * FROM regions')), /token/);
    assert.deepEqual(await roadNames(), ['Pass 1', 'Pass 2', 'Pass 3']);
  });

  test('of a bad file or download names the cause, and leaves the old data whole', async (t) => {
    const good = await saveValleys('good.osm.pbf', [3]);
    const bytes = readFileSync(good);
    const townOnly = madeUpMap();
    townOnly.place(townOnly.at(0, 0), 'Roadless');
    const url = await serveFiles(t, (request, reply) => {
      if (request.url === '/page') return reply.end('<!DOCTYPE html><p>Sign in');
      if (request.url !== '/cut') return reply.writeHead(404).end();
      reply.writeHead(200, { 'content-length': bytes.length });
      reply.write(bytes.subarray(0, 200), () => reply.destroy());
    });
    const cases = [
      [fileWith('cut.osm.pbf', bytes.subarray(0, -20)), /cut\.osm\.pbf is truncated/],
      [fileWith('blank.osm.pbf', ''), /blank\.osm\.pbf is empty/],
      [fileWith('map.osm', '<?xml version="1.0"?><osm/>'), /map\.osm is XML/],
      [path.join(tempFolder(), 'absent.osm.pbf'), /absent\.osm\.pbf does not exist/],
      [tempFolder(), /is a folder/],
      [await townOnly.save(), /holds no roads/],
      [`${url}/gone?token=secret`, /Could not download \S+\/gone: the server answered 404\.$/],
      [`${url}/cut`, /Could not download \S+\/cut: other side closed/],
      [`${url}/page`, /\/page is a web page/],
      [`http://127.0.0.1:${await freePort()}/a.osm.pbf`, /Could not download .*ECONNREFUSED/],
    ];
    const was = await snapshot();
    for (const [source, message] of cases) {
      await assert.rejects(run([good, source]), { name: 'UserError', message });
      assert.deepEqual(await snapshot(), was);
    }
  });

  test('that fails in its last statement leaves the old data whole', async (t) => {
    await db.query(`ALTER TABLE regions ADD CONSTRAINT no_east CHECK (name <> 'East')`);
    t.after(() => db.query('ALTER TABLE regions DROP CONSTRAINT no_east'));
    const was = await snapshot();
    await assert.rejects(run([await saveValleys('east.osm.pbf', [3])]), /no_east/);
    assert.deepEqual(await snapshot(), was);
  });

  test('is refused beside another, on this machine or elsewhere', async () => {
    const east = await saveValleys('east.osm.pbf', [3]);
    const unlock = tryFileLock(paths.lock);
    await assert.rejects(run([east]).finally(unlock), /Another import is running/);

    async function step(label, work) {
      if (label.startsWith('Switching'))
        await db.query(`UPDATE current_tiles SET name = 'elsewhere'`);
      return quiet.step(label, work);
    }
    await assert.rejects(run([east], {}, { ...quiet, step }), /Another import changed/);
    assert.deepEqual(await regionNames(), ['West']);
  });

  test('never drops a region because its copy is missing', async () => {
    rmSync(paths.extracts, { recursive: true });
    mkdirSync(paths.extracts);
    await assert.rejects(
      run([await saveValleys('east.osm.pbf', [3])]),
      /copy of West .* is missing/,
    );
    assert.deepEqual(await roadNames(), ['Pass 1', 'Pass 2']);
  });
});
