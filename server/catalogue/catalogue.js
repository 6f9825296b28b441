import { splitAtAntimeridian } from '../../core/bounds.js';
import { MAX_EXACT_TOTAL, MAX_SEARCH_RESULTS } from '../../core/limits.js';
import { isOver } from '../policy/dates.js';
import { fromEwkb, GEOM_AS_EWKB } from './ewkb.js';
import { RECORD_COLUMNS, toRecord } from './records.js';

// search_segments is in the migrations.
const SEARCH = `
  WITH found AS (
    SELECT * FROM search_segments($1::text[]::geometry[], $2, $3, ${MAX_SEARCH_RESULTS}, ${MAX_EXACT_TOTAL + 1})
  )
  SELECT ${RECORD_COLUMNS}, (SELECT total FROM found) FROM segments
  WHERE ctid = ANY ((SELECT best FROM found)::tid[]) ORDER BY rank`;

const MOST_TURNING = `
  SELECT ${RECORD_COLUMNS} FROM segments
  WHERE offered AND (bounds && $1::geometry OR bounds && $2::geometry)
  ORDER BY score * length_m DESC, id COLLATE "C" LIMIT $3`;

// Many ways share a closure, and the embedded database is slow to return each row.
const CLOSURES = `
  SELECT seasonal, string_agg(${GEOM_AS_EWKB}, ' ') AS lines FROM closures
  WHERE geom && $1::geometry OR geom && $2::geometry GROUP BY seasonal`;

const toPolygon = ([w, s, e, n]) =>
  `SRID=4326;POLYGON((${w} ${s},${w} ${n},${e} ${n},${e} ${s},${w} ${s}))`;

/** The halves of a box on either side of 180°, or the same box twice. */
function halvesOf(bbox) {
  const [first, second = first] = splitAtAntimeridian(bbox).map(toPolygon);
  return [first, second];
}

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

    /** The segments in and around a box that have the most turning in all. */
    async roadsAround({ bbox, limit }) {
      return (await db.query(MOST_TURNING, [...halvesOf(bbox), limit])).map(toRecord);
    },

    /** Each road in a box that is closed at some times, as `{geometry, seasonal}`. */
    async closuresIn(bbox) {
      const rows = await db.query(CLOSURES, halvesOf(bbox));
      return rows
        .filter(({ seasonal }) => !isOver(seasonal, Date.now()))
        .flatMap(({ lines, seasonal }) =>
          lines.split(' ').map((line) => ({ geometry: fromEwkb(line), seasonal })),
        );
    },

    /** Records in the order asked for, those of older maps included, and the ids that are unknown. */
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
