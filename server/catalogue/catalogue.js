import { splitAtAntimeridian } from '../../core/bounds.js';
import { MAX_EXACT_TOTAL, MAX_SEARCH_RESULTS } from '../../core/limits.js';

/** A row as a record. Fifteen decimals print each coordinate in its shortest exact form. */
export const RECORD_COLUMNS = `
  id, name, country_code AS "countryCode", ST_AsGeoJSON(geom, 15)::json AS geometry,
  length_m AS "lengthM", curve_count AS "curveCount", score,
  json_build_object('lat', centroid_lat, 'lng', centroid_lng) AS centroid,
  one_way AS "oneWay", seasonal, surface_unknown AS "surfaceUnknown",
  road_segment_ids AS "roadSegmentIds", sample`;

const toRecord = (row) => ({ ...row, geometry: row.geometry.coordinates });

function matching(boxIndex) {
  const corners = [3, 4, 5, 6].map((n) => `$${n + 4 * boxIndex}`);
  const box = `ST_MakeEnvelope(${corners}, 4326)`;
  return `FROM segments WHERE offered AND geom && ${box}
    AND rank < (101 - $1::bigint) << 44 AND length_m >= $2::integer
    AND (geom @ ${box} OR ST_Intersects(geom, ${box}))`;
}

export function createCatalogue(db) {
  return {
    /** The best segments that pass through a box, and how many there are in all. */
    async search({ bbox, minScore = 0, minLength = 0 }) {
      const boxes = splitAtAntimeridian(bbox);
      const params = [Math.ceil(minScore), Math.ceil(minLength), ...boxes.flat()];
      const each = (sql) => boxes.map((_, i) => `(${sql(matching(i))})`).join(' UNION ');
      const rows = await db.query(
        `SELECT ${RECORD_COLUMNS} FROM segments JOIN (
          ${each((from) => `SELECT id ${from} ORDER BY rank <-> 0 LIMIT ${MAX_SEARCH_RESULTS}`)}
        ) best USING (id) ORDER BY rank LIMIT ${MAX_SEARCH_RESULTS}`,
        params,
      );
      const [{ count }] = await db.query(
        `SELECT count(*) FROM (${each((from) => `SELECT id ${from} LIMIT ${MAX_EXACT_TOTAL + 1}`)}) m`,
        params,
      );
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
