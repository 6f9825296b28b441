import { splitAtAntimeridian } from '../../core/bounds.js';
import { MAX_EXACT_TOTAL, MAX_SEARCH_RESULTS } from '../../core/limits.js';

/** A row as a record. Fifteen decimals print each coordinate in its shortest exact form. */
export const RECORD_COLUMNS = `
  id, name, country_code AS "countryCode", ST_AsGeoJSON(geom, 15)::json AS geometry,
  length_m AS "lengthM", curve_count AS "curveCount", score,
  json_build_object('lat', centroid_lat, 'lng', centroid_lng) AS centroid,
  one_way AS "oneWay", seasonal, surface_unknown AS "surfaceUnknown",
  road_segment_ids AS "roadSegmentIds", sample`;

function toRecord(row) {
  const { count, ...record } = row;
  return { ...record, geometry: record.geometry.coordinates };
}

// A box across 180° comes as two, and a road may be in both. The functions are in the migration.
const SEARCH = `
  WITH boxes AS (
    SELECT ST_MakeEnvelope(west, south, east, north, 4326) AS box
    FROM unnest($3::float8[], $4::float8[], $5::float8[], $6::float8[]) b (west, south, east, north)
  ), best AS (
    SELECT DISTINCT id FROM boxes, best_segments_through(box, $1, $2, ${MAX_SEARCH_RESULTS}) AS id
  ), counted AS (
    SELECT CASE WHEN count(*) < ${MAX_SEARCH_RESULTS} THEN count(*) ELSE (
      SELECT count(DISTINCT id COLLATE "C")
      FROM boxes, some_segments_through(box, $1, $2, ${MAX_EXACT_TOTAL + 1}) AS id
    ) END AS count FROM best
  )
  SELECT ${RECORD_COLUMNS}, (SELECT count FROM counted)
  FROM segments WHERE id = ANY(ARRAY(SELECT id FROM best))
  ORDER BY rank LIMIT ${MAX_SEARCH_RESULTS}`;

export function createCatalogue(db) {
  return {
    /** The best segments that pass through a box, and how many there are in all. */
    async search({ bbox, minScore = 0, minLength = 0 }) {
      const sides = bbox.map((_, side) => splitAtAntimeridian(bbox).map((box) => box[side]));
      const rows = await db.query(SEARCH, [Math.ceil(minScore), Math.ceil(minLength), ...sides]);
      const count = rows[0]?.count ?? 0;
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
