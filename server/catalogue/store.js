import { toEwkb } from './ewkb.js';

const ROWS_PER_INSERT = 1000;

/** Each column's type and its value for a record. */
const COLUMNS = Object.entries({
  id: ['text', (segment) => segment.id],
  score: ['integer', (segment) => segment.score],
  length_m: ['integer', (segment) => segment.lengthM],
  curve_count: ['integer', (segment) => segment.curveCount],
  centroid_lat: ['float8', (segment) => segment.centroid.lat],
  centroid_lng: ['float8', (segment) => segment.centroid.lng],
  one_way: ['boolean', (segment) => segment.oneWay],
  surface_unknown: ['boolean', (segment) => segment.surfaceUnknown],
  sample: ['boolean', (segment) => segment.sample],
  seasonal: ['text', (segment) => segment.seasonal],
  name: ['text', (segment) => segment.name],
  country_code: ['text', (segment) => segment.countryCode],
  road_segment_ids: ['text[]', (segment) => segment.roadSegmentIds],
  geom: ['geometry', (segment) => toEwkb(segment.geometry)],
});

const toRow = (segment) => Object.fromEntries(COLUMNS.map(([name, [, of]]) => [name, of(segment)]));

const names = (prefix = '') => COLUMNS.map(([name]) => prefix + name).join(', ');

// Rows that have not changed are left alone, so a refresh does not bloat the table and its index.
const UPSERT = `
  INSERT INTO segments (${names()})
  SELECT * FROM json_to_recordset($1::json)
    AS given (${COLUMNS.map(([name, [type]]) => `${name} ${type}`).join(', ')})
  ON CONFLICT (id) DO UPDATE SET (offered, ${names()}) = (true, ${names('excluded.')})
  WHERE NOT segments.offered OR (${names('segments.')}) IS DISTINCT FROM (${names('excluded.')})`;

const WITHDRAW_THE_REST = `
  UPDATE segments SET offered = false, road_segment_ids = ARRAY[id]
  WHERE offered AND NOT EXISTS (SELECT FROM unnest($1::text[]) AS kept WHERE kept = segments.id)`;

/**
 * Makes these the catalogue's offered segments, inside the caller's transaction. Those offered until
 * now and not among them are withdrawn, and still resolve by id.
 */
export async function saveSegments(tx, segments, { sample = false, onProgress } = {}) {
  const ids = new Set(segments.map(({ id }) => id));
  await tx.query(WITHDRAW_THE_REST, [[...ids]]);
  for (let start = 0; start < segments.length; start += ROWS_PER_INSERT) {
    const rows = segments.slice(start, start + ROWS_PER_INSERT).map((segment) => {
      // The router check may have removed some of a road's segments.
      const roadSegmentIds = segment.roadSegmentIds.filter((id) => ids.has(id));
      return toRow({ ...segment, roadSegmentIds, sample: sample || segment.sample });
    });
    await tx.query(UPSERT, [JSON.stringify(rows)]);
    onProgress?.((start + rows.length) / segments.length);
  }
  // The embedded database has no autovacuum, and the planner needs statistics to choose the index.
  await tx.query('ANALYZE segments');
}
