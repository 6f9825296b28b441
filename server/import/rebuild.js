import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import path from 'node:path';
import { getHeapStatistics } from 'node:v8';
import { boundsOf } from '../../core/bounds.js';
import { drawBasemap } from '../basemap/drawBasemap.js';
import { saveBasemap } from '../basemap/store.js';
import { findSegments } from '../catalogue/findSegments.js';
import { saveSegments } from '../catalogue/store.js';
import { UserError } from '../errors.js';
import { mergeExtracts } from '../osm/mergeExtracts.js';
import { findPlaces } from '../places/findPlaces.js';
import { savePlaces } from '../places/store.js';
import { buildTiles } from '../routing/tiles/buildTiles.js';
import { keepRideable } from '../routing/tiles/rideable.js';
import { currentTileSet, saveRegions } from './regions.js';

const HEAP_BYTES_PER_MAP_BYTE = 4;

/** Node cannot raise its own limit, and would fail hours into the work. */
function warnOfSmallHeap(files, note) {
  const bytes = files.reduce((sum, file) => sum + statSync(file).size, 0) * HEAP_BYTES_PER_MAP_BYTE;
  if (bytes <= getHeapStatistics().heap_size_limit) return;
  const setting = `NODE_OPTIONS=--max-old-space-size=${Math.ceil(bytes / 2 ** 20)}`;
  note(`A map this large may outgrow Node's heap. It is safer to start again with ${setting}`);
}

function withSegmentTotals(region, segments) {
  const own = segments.filter(({ geometry }) => region.footprint.covers(geometry[0]));
  const corners = own.flatMap(({ geometry }) => {
    const [west, south, east, north] = boundsOf(geometry);
    return [
      [west, south],
      [east, north],
    ];
  });
  return { ...region, segmentCount: own.length, bbox: own.length ? boundsOf(corners) : null };
}

/**
 * Makes the catalogue, places, base map and routing tiles of all the regions as one map, so that roads cross
 * their borders. Nothing that a server reads changes until the one commit at the end.
 */
export async function rebuild(regions, { db, paths, progress, tileSet: previousTileSet }) {
  const { step, note } = progress;
  const map = path.join(paths.scratch, 'merged.osm.pbf');
  const tileSet = randomUUID();
  const tileFolder = paths.tileSet(tileSet);
  const sample = regions.some((region) => region.sample);

  const files = regions.map(({ id }) => paths.extract(id));
  warnOfSmallHeap(files, note);
  await step('Merging the map', () => mergeExtracts(files, map));
  await step('Building routing tiles', (options) => buildTiles(map, tileFolder, options));
  const found = await step('Finding twisty roads', (options) => findSegments(map, options));
  const segments = await step('Checking them with the router', (options) =>
    keepRideable(found, { ...options, tileFolder }),
  );
  const places = await step('Finding places', () => findPlaces(map));
  const basemap = await step('Drawing the base map', () => drawBasemap(map));
  const totals = regions.map((region) => withSegmentTotals(region, segments));

  await step('Saving', (options) =>
    db.transaction(async (tx) => {
      // The file lock does not reach an import from another machine.
      await tx.query(`SELECT pg_advisory_xact_lock(hashtext('twisty import'))`);
      if ((await currentTileSet(tx)) !== previousTileSet) {
        throw new UserError('Another import changed the database meanwhile. Run this one again.');
      }
      await saveSegments(tx, segments, { ...options, sample });
      await savePlaces(tx, places);
      await saveBasemap(tx, basemap);
      await saveRegions(tx, totals, tileSet);
    }),
  );
  // The embedded database has no background worker to do this.
  await db.query('VACUUM ANALYZE');

  for (const { name, segmentCount } of totals) {
    note(`${name}: ${segmentCount.toLocaleString('en')} twisty segments.`);
  }
}
