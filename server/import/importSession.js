import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { tryFileLock } from '../db/fileLock.js';
import { UserError } from '../errors.js';
import { importPaths } from './dataFolder.js';
import { currentTileSet, listRegions } from './regions.js';

const remove = (file) => rm(file, { recursive: true, force: true });

async function removeAllBut(folder, keep) {
  for (const name of await readdir(folder)) {
    const file = path.join(folder, name);
    if (!keep.includes(file)) await remove(file);
  }
}

/** Removes the files that the database does not name: an old import's, or a failed one's. */
async function sweep(db, paths, { sparePrevious }) {
  await remove(paths.scratch);
  const regions = await listRegions(db);
  await removeAllBut(
    paths.extracts,
    regions.map(({ id }) => paths.extract(id)),
  );
  const tileSets = [await currentTileSet(db), sparePrevious].filter(Boolean);
  await removeAllBut(paths.tileSets, tileSets.map(paths.tileSet));
}

/** Runs `work({ db, paths, progress, tileSet, regions })` as the data folder's only import, and tidies up. */
export async function withImportSession({ db, settings, progress }, work) {
  const paths = importPaths(settings.dataFolder);
  const unlock = tryFileLock(paths.lock);
  if (!unlock) {
    throw new UserError(`Another import is running in ${settings.dataFolder}. Wait for it to end.`);
  }
  try {
    await remove(paths.scratch);
    for (const folder of [paths.scratch, paths.extracts, paths.tileSets]) {
      await mkdir(folder, { recursive: true });
    }
    const tileSet = await currentTileSet(db);
    const regions = await listRegions(db);
    // Servers on PostgreSQL run through an import, and may be midway through a route on the old tiles.
    const tidy = () => sweep(db, paths, { sparePrevious: settings.databaseUrl && tileSet });
    try {
      await work({ db, paths, progress, tileSet, regions });
    } catch (error) {
      await tidy().catch(() => {});
      throw error;
    }
    await tidy();
  } finally {
    unlock();
  }
}
