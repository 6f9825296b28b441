/** The imported regions, oldest first. */
export const listRegions = (db) =>
  db.query(`
    SELECT id, name, source, bbox, segment_count AS "segmentCount", sample
    FROM regions ORDER BY position`);

/** The name of the routing tiles that match the catalogue, or null before the first import. */
export async function currentTileSet(db) {
  const [row] = await db.query('SELECT name FROM current_tiles');
  return row?.name ?? null;
}

export async function saveRegions(tx, regions, tileSet) {
  await tx.query('DELETE FROM regions; DELETE FROM current_tiles');
  await tx.query('INSERT INTO current_tiles (name) VALUES ($1)', [tileSet]);
  for (const [position, { id, name, source, bbox, segmentCount, sample }] of regions.entries()) {
    await tx.query(
      `INSERT INTO regions (id, position, name, source, bbox, segment_count, sample)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [id, position, name, source, bbox, segmentCount, sample],
    );
  }
}
