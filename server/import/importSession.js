import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { tryFileLock } from '../db/fileLock.js';
import { isDiskFull } from '../diskSpace.js';
import { UserError } from '../errors.js';
import { importPaths } from './dataFolder.js';
import { currentTileSet, listRegions } from './regions.js';
import { dropStagedTables } from './staging.js';

const DATABASE_DISK_FULL = '53100';

const remove = (file) => rm(file, { recursive: true, force: true, maxRetries: 5 });

async function removeAllBut(folder, keep) {
  for (const name of await readdir(folder)) {
    const file = path.join(folder, name);
    if (!keep.includes(file)) await remove(file);
  }
}

/** Removes the working files, tiles and tables that an old import left, or a failed one. */
async function sweep(db, paths, spareTileSet) {
  await remove(paths.scratch);
  const tileSets = [await currentTileSet(db), spareTileSet].filter(Boolean);
  await removeAllBut(paths.tileSets, tileSets.map(paths.tileSet));
  await dropStagedTables(db);
}

/** Until a database has a real map, the copies may be all that is left of one that was lost. */
async function sweepExtracts(db, paths) {
  const regions = await listRegions(db);
  if (regions.every(({ sample }) => sample)) return;
  await removeAllBut(
    paths.extracts,
    regions.map(({ id }) => paths.extract(id)),
  );
}

function explain(error, { dataFolder, databaseUrl }) {
  const isOurs = isDiskFull(dataFolder, error);
  if (!isOurs && error.code !== DATABASE_DISK_FULL) return error;
  const disk = isOurs || !databaseUrl ? dataFolder : 'the database';
  return new UserError(
    `The disk that holds ${disk} is full. An import needs about 20 times the extracts' size.`,
    { cause: error },
  );
}

async function runSession({ db, settings, progress }, paths, work) {
  for (const folder of [paths.extracts, paths.tileSets]) await mkdir(folder, { recursive: true });
  const tileSet = await currentTileSet(db);
  const regions = await listRegions(db);
  // Servers on PostgreSQL run through an import, and may be midway through a route on the old tiles.
  const clear = () => sweep(db, paths, settings.databaseUrl && tileSet);
  const tidy = () => clear().then(() => sweepExtracts(db, paths));
  try {
    await clear();
    await mkdir(paths.scratch);
    // A killed import's workers finish the job in hand, and must not write among these files.
    const scratch = await mkdtemp(paths.scratch + path.sep);
    await work({ db, paths: { ...paths, scratch }, progress, tileSet, regions });
  } catch (error) {
    const explained = explain(error, settings);
    await tidy().catch(() => {});
    throw explained;
  }
  await tidy();
}

/**
 * Runs `work({ db, paths, progress, tileSet, regions })` as the only import into the data
 * folder and the database, and tidies up before and after.
 */
export async function withImportSession(context, work) {
  const { db, settings } = context;
  const paths = importPaths(settings.dataFolder);
  const busy = (where) => new UserError(`Another import is running ${where}. Wait for it to end.`);
  const unlock = tryFileLock(paths.lock);
  if (!unlock) throw busy(`in ${settings.dataFolder}`);
  try {
    await db.withLock('twisty import', (isTaken) => {
      if (!isTaken) throw busy('on this database');
      return runSession(context, paths, work);
    });
  } finally {
    unlock();
  }
}
