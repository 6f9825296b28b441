import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { UserError } from '../../errors.js';
import { buildTilesOf, splitExtract } from '../../testing/areas.js';
import { tempFolder } from '../../testing/folders.js';
import { madeUpMap } from '../../testing/madeUpMap.js';
import { buildTiles } from './buildTiles.js';
import { eventually, listProcesses } from '../testing/processes.js';

const refusedWith = (pattern) => (error) =>
  error instanceof UserError && pattern.test(error.message);

test('builds tiles into any folder name, with progress that only rises', async () => {
  const map = madeUpMap();
  map.road(map.line([0, 0], [1000, 0]));
  const folder = join(tempFolder(), `rider's "tiles" $HOME; ü`);
  const shares = [];
  const { roadFile } = await splitExtract(await map.save());
  await buildTiles(roadFile, folder, { onProgress: (share) => shares.push(share) });
  assert.ok(readdirSync(folder, { recursive: true }).some((file) => file.endsWith('.gph')));
  assert.ok(shares.length > 5 && shares.at(-1) === 1);
  assert.deepEqual(shares, shares.toSorted());
});

test('says so when the file is no map', async () => {
  const path = join(tempFolder(), 'junk.osm.pbf');
  writeFileSync(path, 'not a map');
  await assert.rejects(
    buildTiles(path, tempFolder()),
    refusedWith(/could not be built: PBF error/),
  );
});

test('says so when the map has no roads', async () => {
  for (const tags of [{ highway: 'footway' }, { waterway: 'river' }]) {
    const map = madeUpMap();
    map.addWay(map.line([0, 0], [1000, 0]), tags);
    await assert.rejects(buildTilesOf(await map.save(), tempFolder()), refusedWith(/no roads/));
  }
});

test('the tile builder ends when its parent is killed', { timeout: 120_000 }, async () => {
  // Nobody writes to this pipe, so the builder would wait on it for ever.
  const pipe = join(tempFolder(), 'endless.osm.pbf');
  execFileSync('mkfifo', [pipe]);
  const script = `import { buildTiles } from ${JSON.stringify(import.meta.resolve('./buildTiles.js'))};
    await buildTiles(process.env.EXTRACT, process.env.TILES);`;
  const parent = spawn(process.execPath, ['--input-type=module', '-e', script], {
    env: { EXTRACT: pipe, TILES: tempFolder() },
  });
  const builders = () => listProcesses().filter(({ command }) => command.includes(pipe));
  await eventually(() => builders().length === 2);
  parent.kill('SIGKILL');
  assert.ok(await eventually(() => builders().length === 0));
});
