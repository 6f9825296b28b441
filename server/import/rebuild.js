import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import path from 'node:path';
import { UserError } from '../errors.js';
import { mergeExtracts } from '../osm/mergeExtracts.js';
import { buildTiles, packTiles } from '../routing/tiles/buildTiles.js';
import { syncFolderToDisk } from '../syncToDisk.js';
import { AREAS } from './areas.js';
import { buildArea } from './cells/buildArea.js';
import { splitMap } from './cells/splitMap.js';
import { inputsToMerge } from './chooseRegions.js';
import { currentTileSet, saveRegions } from './regions.js';
import { withSegmentTotals } from './segmentTotals.js';
import { createStaging } from './staging.js';
import { withWorkers, WORKER_COUNT } from './workers.js';

/** Above this size, the tile builder's widest stages take too much memory to run beside the cell jobs. */
const LARGE_MAP_BYTES = 300e6;

/** The path of one plain file that holds all the regions. */
async function mergeRegions(regions, { paths, progress }) {
  const inputs = inputsToMerge(regions.map((one) => ({ ...one, path: paths.extract(one.id) })));
  if (inputs.length === 1 && inputs[0].isPlain) return inputs[0].path;
  const map = path.join(paths.scratch, 'merged.osm.pbf');
  await progress.step('Merging the map', (options) => mergeExtracts(inputs, map, options));
  return map;
}

/** Builds the tiles and the areas' tables side by side. The first failure stops the rest. */
async function buildAll({ map, roadFile, tileFolder }, context) {
  const stop = new AbortController();
  const parts = [];
  try {
    await withWorkers('process', [map], (call, alone) => {
      const share = {
        threads: WORKER_COUNT,
        ...(statSync(map).size > LARGE_MAP_BYTES && { alone }),
      };
      const whenTilesAreBuilt = context
        .step('Building routing tiles', (options) =>
          buildTiles(roadFile, tileFolder, { ...options, ...share, signal: stop.signal }),
        )
        .then(() => packTiles(tileFolder, path.join(path.dirname(roadFile), 'tiles.tar')));
      parts.push(whenTilesAreBuilt);
      parts.push(...AREAS.map((area) => buildArea(area, { ...context, call, whenTilesAreBuilt })));
      return Promise.all(parts);
    });
  } finally {
    stop.abort();
    await Promise.allSettled(parts);
  }
}

/**
 * Makes the catalogue, places, base map and routing tiles of all the regions as one map, so that roads cross
 * their borders. Nothing that a server reads changes until the one commit at the end.
 */
export async function rebuild(regions, replaced, session) {
  const { db, paths, progress, tileSet: previousTileSet } = session;
  const { step, note } = progress;
  const [roadFile, spillFolder, rowFolder] = ['roads.osm.pbf', 'cells', 'rows'].map((name) =>
    path.join(paths.scratch, name),
  );
  const tileSet = randomUUID();
  const tileFolder = paths.tileSet(tileSet);
  const sample = regions.some((region) => region.sample);

  const map = await mergeRegions(regions, session);
  await step('Reading the map', (options) =>
    withWorkers('thread', [map], (call) =>
      splitMap(map, { ...options, areas: AREAS, spillFolder, roadFile, call }),
    ),
  );

  const staging = createStaging({ db, rowFolder, step });
  await buildAll(
    { map, roadFile, tileFolder },
    { db, staging, step, spillFolder, rowFolder, sample },
  );

  const totals = await withSegmentTotals(regions, db);
  for (const folder of [tileFolder, paths.extracts]) syncFolderToDisk(folder);

  await step('Switching to the new map', () =>
    staging.switchOver(async (tx) => {
      // The import's lock goes with its connection, which may have been lost.
      if ((await currentTileSet(tx)) !== previousTileSet) {
        throw new UserError('Another import changed the database meanwhile. Run this one again.');
      }
      await saveRegions(tx, { regions: totals, replaced, tileSet });
    }),
  );

  for (const { name, segmentCount } of totals) {
    note(`${name}: ${segmentCount.toLocaleString('en')} twisty segments.`);
  }
}
