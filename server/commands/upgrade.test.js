// A database as the first release left it, made by that release's migrations.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { toEwkb } from '../catalogue/ewkb.js';
import { findSegments } from '../catalogue/testing/findSegments.js';
import { openPostgres } from '../db/postgres.js';
import { importPaths } from '../import/dataFolder.js';
import { regionIdOf } from '../import/sources.js';
import { buildTilesOf } from '../testing/areas.js';
import { tempFolder } from '../testing/folders.js';
import { skipWithoutPostgres, startPostgres } from '../testing/postgres.js';
import { assertBuilds } from '../testing/trips.js';
import { runTwisty, startServer } from '../testing/twisty.js';
import { saveValleys } from '../testing/valleys.js';

const MIGRATIONS = new URL('../db/migrations/', import.meta.url);
/** Never fetched: the database says that it has been. */
const SOURCE = 'http://rider:secret@127.0.0.1:1/s/secret/valleys.osm.pbf;secret?token=secret';
const OLD_ID = 'ch-old';

async function makeFirstRelease(db, dataFolder) {
  await db.query('CREATE TABLE migrations (name text PRIMARY KEY, applied_at timestamptz)');
  for (const name of readdirSync(MIGRATIONS).sort().slice(0, 4)) {
    await db.query(readFileSync(new URL(name, MIGRATIONS), 'utf8'));
    await db.query('INSERT INTO migrations VALUES ($1)', [name]);
  }
  const paths = importPaths(dataFolder);
  const extract = await saveValleys('valleys.osm.pbf', [1]);
  const id = await regionIdOf(extract);
  mkdirSync(paths.extracts);
  copyFileSync(extract, paths.extract(id));
  await buildTilesOf(extract, paths.tileSet('first'));
  const [{ geometry, lengthM, centroid }] = await findSegments(extract);

  await db.query(`INSERT INTO current_tiles (name) VALUES ('first')`);
  await db.query(`INSERT INTO regions VALUES ($1, 0, 'Valleys', $2, NULL, 1, false)`, [id, SOURCE]);
  await db.query(
    `INSERT INTO segments (id, score, length_m, curve_count, centroid_lat, centroid_lng, one_way,
       surface_unknown, sample, name, country_code, road_segment_ids, geom)
     VALUES ($1, 50, $2, 9, $3, $4, false, false, false, 'Pass 1', 'CH', ARRAY[$1], $5)`,
    [OLD_ID, lengthM, centroid.lat, centroid.lng, toEwkb(geometry)],
  );
  const feedback = `INSERT INTO feedback (id, app_version, message) VALUES ($1, '1', 'Fine roads')`;
  await db.query(feedback, [randomUUID()]);
}

test('serves at once, and start builds it again', { skip: skipWithoutPostgres() }, async (t) => {
  const postgres = await startPostgres();
  const db = await openPostgres(postgres.url);
  t.after(() => db.close().finally(postgres.stop));
  const [dataFolder, env] = [tempFolder(), { DATABASE_URL: postgres.url }];
  await makeFirstRelease(db, dataFolder);

  const isRebuiltBy = [
    [['serve'], false],
    [['start', SOURCE], true],
    [['start'], false],
  ];
  for (const [args, isRebuilt] of isRebuiltBy) {
    const server = await startServer({ dataFolder, env, args });
    try {
      assert.equal(server.output().includes('Building routing tiles'), isRebuilt);
      await assertBuilds(server, (await server.get(`/segments/by-id?ids=${OLD_ID}`)).body.segments);
    } finally {
      await server.stop();
    }
    assert.deepEqual(await db.query('SELECT source FROM regions'), [
      { source: 'http://127.0.0.1:1/…/valleys.osm.pbf' },
    ]);
  }
  const { output } = await runTwisty(['feedback'], { ...env, TWISTY_DATA: dataFolder });
  assert.match(output, /Fine roads/);
});
