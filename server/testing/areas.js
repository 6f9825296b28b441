import path from 'node:path';
import { buildArea } from '../import/cells/buildArea.js';
import { splitMap } from '../import/cells/splitMap.js';
import { createStaging, dropStagedTables } from '../import/staging.js';
import { callExport } from '../import/workers.js';
import { mergeExtracts } from '../osm/mergeExtracts.js';
import { buildTiles } from '../routing/tiles/buildTiles.js';
import { tempFolder } from './folders.js';

const step = (label, work) => work({ onProgress() {} });

/** Splits an extract as an import does, in this process. */
export async function splitExtract(extract, areas = []) {
  const folder = tempFolder();
  const [map, roadFile, spillFolder, rowFolder] = ['map.pbf', 'roads.osm.pbf', 'cells', 'rows'].map(
    (name) => path.join(folder, name),
  );
  await mergeExtracts([extract], map);
  await splitMap(map, { areas, spillFolder, roadFile, call: callExport });
  return { roadFile, spillFolder, rowFolder };
}

/** Builds an extract's routing tiles as an import does, through the road policy. */
export const buildTilesOf = async (extract, tileFolder) =>
  buildTiles((await splitExtract(extract)).roadFile, tileFolder);

/**
 * Runs one area of an import on an extract, in this process, and returns the rows that it staged:
 * `{ table: rows }`. With `db` it also loads them and makes them live. Routing tiles are built only
 * if the area waits for them.
 */
export async function runArea(areaUrl, extract, { db, sample = false } = {}) {
  const area = String(areaUrl);
  const { tables } = await import(area);
  const { roadFile, spillFolder, rowFolder } = await splitExtract(extract, [area]);
  const rows = Object.fromEntries(Object.keys(tables).map((table) => [table, []]));
  const onRow = (table, row) => rows[table].push(row);
  const call = (url, name, [shared, ...args]) =>
    callExport(url, name, [{ ...shared, onRow }, ...args]);

  let tiles;
  const tileFolder = path.join(path.dirname(roadFile), 'tiles');
  const whenTilesAreBuilt = {
    then: (...handlers) =>
      (tiles ??= buildTiles(roadFile, tileFolder).then(() => tileFolder)).then(...handlers),
  };

  if (db) await dropStagedTables(db);
  const staging = db ? createStaging({ db, rowFolder, step }) : { load() {} };
  const context = { spillFolder, rowFolder, sample, call, step, staging, db, whenTilesAreBuilt };
  await buildArea(area, context);
  if (db) await staging.switchOver(() => {});
  return rows;
}
