import { boundsOf } from '../../core/bounds.js';

const ROWS_PER_PAGE = 20_000;

const cornersOf = (box) => (box ? [box.slice(0, 2), box.slice(2)] : []);

/** Adds to each region the count and the box of the staged segments that start on its ground. */
export async function withSegmentTotals(regions, db) {
  const totals = regions.map((region) => ({ ...region, segmentCount: 0, bbox: null }));
  const page = `
    SELECT id, ARRAY[ST_X(ST_StartPoint(geom)), ST_Y(ST_StartPoint(geom))] AS start,
      ARRAY[ST_XMin(geom), ST_YMin(geom), ST_XMax(geom), ST_YMax(geom)] AS box
    FROM staged_segments WHERE offered AND id > $1 ORDER BY id LIMIT ${ROWS_PER_PAGE}`;
  for (let rows = [{ id: '' }]; (rows = await db.query(page, [rows.at(-1).id])).length > 0;) {
    for (const total of totals) {
      const own = rows.filter(({ start }) => total.footprint.isNear(start));
      if (own.length === 0) continue;
      total.segmentCount += own.length;
      total.bbox = boundsOf([total.bbox, ...own.map(({ box }) => box)].flatMap(cornersOf));
    }
  }
  return totals;
}
