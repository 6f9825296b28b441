/** Raise it when a release makes different tables or tiles from the same extracts. */
export const MAP_FORMAT = 3;

/** The imported regions, in the order in which they came. */
export const listRegions = (db) =>
  db.query(`
    SELECT id, name, source, url_digest AS "urlDigest", bbox, segment_count AS "segmentCount", sample
    FROM regions ORDER BY position`);

export const listReplaced = (db) =>
  db.query('SELECT id, url_digest AS "urlDigest" FROM replaced_extracts');

/** The name of the routing tiles that match the catalogue, or null before the first import. */
export async function currentTileSet(db) {
  const [row] = await db.query('SELECT name FROM current_tiles');
  return row?.name ?? null;
}

export const isOldFormat = async (db) =>
  (await db.query('SELECT FROM current_tiles WHERE format < $1', [MAP_FORMAT])).length > 0;

export async function saveReplaced(db, extracts) {
  for (const { id, urlDigest } of extracts) {
    const sql = 'INSERT INTO replaced_extracts VALUES ($1, $2) ON CONFLICT DO NOTHING';
    await db.query(sql, [id, urlDigest]);
  }
}

/** Notes where a region came from this time. */
export const saveSource = (db, { id, source, urlDigest }) =>
  db.query('UPDATE regions SET source = $2, url_digest = $3 WHERE id = $1', [
    id,
    source,
    urlDigest,
  ]);

export async function saveRegions(tx, { regions, replaced, tileSet }) {
  await tx.query('DELETE FROM regions; DELETE FROM replaced_extracts; DELETE FROM current_tiles');
  await tx.query('INSERT INTO current_tiles (name, format) VALUES ($1, $2)', [tileSet, MAP_FORMAT]);
  for (const [position, region] of regions.entries()) {
    const { id, name, source, urlDigest, bbox, segmentCount, sample } = region;
    await tx.query(
      `INSERT INTO regions (id, position, name, source, url_digest, bbox, segment_count, sample)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
      [id, position, name, source, urlDigest, bbox, segmentCount, sample],
    );
  }
  await saveReplaced(
    tx,
    replaced.filter(({ id }) => !regions.some((region) => region.id === id)),
  );
}
