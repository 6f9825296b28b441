import { splitAtAntimeridian } from '../../core/bounds.js';
import { MAX_EXACT_TOTAL, MAX_SEARCH_RESULTS } from '../../core/limits.js';
import { fromEwkb } from './ewkb.js';

export const RECORD_COLUMNS = `
  id, name, country_code, ST_AsHEXEWKB(geom, 'NDR') AS line, length_m, curve_count, score,
  centroid_lat, centroid_lng, one_way, seasonal, surface_unknown, road_segment_ids, sample`;

export const toRecord = (row) => ({
  id: row.id,
  name: row.name,
  countryCode: row.country_code,
  geometry: fromEwkb(row.line),
  lengthM: row.length_m,
  curveCount: row.curve_count,
  score: row.score,
  centroid: { lat: row.centroid_lat, lng: row.centroid_lng },
  oneWay: row.one_way,
  seasonal: row.seasonal,
  surfaceUnknown: row.surface_unknown,
  roadSegmentIds: row.road_segment_ids,
  sample: row.sample,
});

// search_segments is in the migration.
const SEARCH = `
  SELECT ${RECORD_COLUMNS}, total FROM (
    SELECT (segment).*, total
    FROM search_segments($1::text[]::geometry[], $2, $3, ${MAX_SEARCH_RESULTS}, ${MAX_EXACT_TOTAL + 1})
  ) found ORDER BY rank`;

const toPolygon = ([w, s, e, n]) =>
  `SRID=4326;POLYGON((${w} ${s},${w} ${n},${e} ${n},${e} ${s},${w} ${s}))`;

export function createCatalogue(db) {
  return {
    /** The best segments that pass through a box, and how many there are in all. */
    async search({ bbox, minScore = 0, minLength = 0 }) {
      const boxes = splitAtAntimeridian(bbox).map(toPolygon);
      const rows = await db.query(SEARCH, [boxes, Math.ceil(minScore), Math.ceil(minLength)]);
      const count = rows[0]?.total ?? 0;
      return {
        segments: rows.map(toRecord),
        total: Math.min(count, MAX_EXACT_TOTAL),
        totalCapped: count > MAX_EXACT_TOTAL,
      };
    },

    /** Segments in the order asked for, withdrawn ones included, and the ids that are unknown. */
    async byIds(ids) {
      const wanted = [...new Set(ids)];
      const rows = await db.query(`SELECT ${RECORD_COLUMNS} FROM segments WHERE id = ANY($1)`, [
        wanted,
      ]);
      const found = new Map(rows.map((row) => [row.id, toRecord(row)]));
      return {
        segments: wanted.flatMap((id) => found.get(id) ?? []),
        missing: wanted.filter((id) => !found.has(id)),
      };
    },
  };
}
