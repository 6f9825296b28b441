// The catalogue's share of an import. import/areas.js describes what is exported here.
import * as grid from '../import/cells/grid.js';
import { keepRideable } from '../routing/tiles/rideable.js';
import { carryOver } from './carryOver.js';
import { toEwkb } from './ewkb.js';
import { roadsOfCell, surveyCell } from './findRoads.js';
import { RECORD_COLUMNS, ROW_COLUMNS, toRecord, toRow } from './records.js';
import { recordsOf } from './wholeRoads.js';

export { layers } from './findRoads.js';

export const tables = { segments: ROW_COLUMNS, closures: ['seasonal', 'geom'] };

const OLD_IDS_PER_JOB = 25;

/** The ids that the new map lacks, in batches of neighbours, which share routing tiles. */
const OLD_IDS = `
  SELECT string_agg(id, ',') AS ids FROM (
    SELECT id, row_number() OVER (ORDER BY bounds) / ${OLD_IDS_PER_JOB} AS batch FROM segments
    WHERE NOT EXISTS (SELECT FROM staged_segments WHERE id = segments.id)
  ) old GROUP BY batch ORDER BY batch`;

/** A carried road has the closures that run along it: the middle of one lies on the other. */
const DATE_CARRIED = `
  UPDATE staged_segments road SET seasonal = dates.seasonal FROM (
    SELECT id, string_agg(DISTINCT closure.seasonal, '; ') AS seasonal
    FROM staged_segments carried JOIN staged_closures closure ON closure.geom && carried.bounds
    WHERE NOT offered AND id = ANY (road_segment_ids) AND (
      ST_DWithin(ST_LineInterpolatePoint(closure.geom, 0.5), carried.geom, 1e-5)
      OR ST_DWithin(ST_LineInterpolatePoint(carried.geom, 0.5), closure.geom, 1e-5))
    GROUP BY id
  ) dates WHERE dates.id = road.id`;

export function survey(cell, job) {
  for (const { seasonal, geometry } of surveyCell(cell, job, grid)) {
    job.stage('closures', { seasonal, geom: toEwkb(geometry) });
  }
}

export function find(cell, job) {
  for (const road of roadsOfCell(cell, job, grid)) job.spill('found roads', cell, road);
}

export async function check({ cell, tileFolder }, job) {
  const roads = job.spilled('found roads', cell);
  const records = roads.flatMap(({ parts, whole }) => (whole ? [...parts, whole] : parts));
  const kept = new Set(await keepRideable(records, { tileFolder }));
  for (const record of roads.flatMap((road) => recordsOf(road, (one) => kept.has(one)))) {
    job.stage('segments', toRow({ ...record, sample: job.sample }));
  }
}

export async function carry({ rows, tileFolder }, job) {
  for (const record of await carryOver(rows.map(toRecord), tileFolder)) {
    job.stage('segments', toRow({ ...record, offered: false }));
  }
}

/** Every id that riders may have saved lives on. Only a few batches of rows are held at a time. */
async function carryOldIds({ runJobs, load, db }, tileFolder) {
  const batches = await db.query(OLD_IDS);
  if (batches.length === 0) return;
  async function* tasks() {
    for (const { ids } of batches) {
      const sql = `SELECT ${RECORD_COLUMNS} FROM segments WHERE id = ANY ($1)`;
      yield { rows: await db.query(sql, [ids.split(',')]), tileFolder };
    }
  }
  const { length } = batches;
  await runJobs("Finding the old map's roads", 'carry', Object.assign(tasks(), { length }));
  await load();
  await db.query(DATE_CARRIED);
}

export async function build(context) {
  const { cellsOf, runJobs, whenTilesAreBuilt, load, db } = context;
  await runJobs('Joining ways into roads', 'survey', cellsOf('roads'));
  await runJobs('Finding twisty roads', 'find', cellsOf('roads'));
  const tileFolder = await whenTilesAreBuilt;
  const tasks = cellsOf('found roads').map((cell) => ({ cell, tileFolder }));
  await runJobs('Checking them with the router', 'check', tasks);
  await load();
  if (db) await carryOldIds(context, tileFolder);
}
