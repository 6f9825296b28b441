import { ROW_COLUMNS, toRow } from '../records.js';

const ROWS_PER_INSERT = 1000;
const COLUMNS = ROW_COLUMNS.join(', ');
const INSERT = `
  INSERT INTO segments (${COLUMNS})
  SELECT ${COLUMNS} FROM json_populate_recordset(NULL::segments, $1::json)`;

/** Makes these records the whole catalogue, without an import. */
export async function saveSegments(db, records) {
  await db.query('DELETE FROM segments');
  for (let start = 0; start < records.length; start += ROWS_PER_INSERT) {
    const rows = records.slice(start, start + ROWS_PER_INSERT).map(toRow);
    const parsed = (key, value) => (key === 'pass' || key === 'road' ? JSON.parse(value) : value);
    await db.query(INSERT, [JSON.stringify(rows, parsed)]);
  }
  await db.query('ANALYZE segments');
}
