const TILES_PER_INSERT = 200;

/** Replaces all tiles with those from drawBasemap. */
export async function saveBasemap(tx, tiles) {
  await tx.query('DELETE FROM map_tiles');
  for (let start = 0; start < tiles.length; start += TILES_PER_INSERT) {
    const batch = tiles.slice(start, start + TILES_PER_INSERT);
    const rows = batch.map(
      (_, i) => `($${4 * i + 1}, $${4 * i + 2}, $${4 * i + 3}, $${4 * i + 4})`,
    );
    await tx.query(
      `INSERT INTO map_tiles (z, x, y, layers) VALUES ${rows.join(', ')}`,
      batch.flatMap(({ z, x, y, layers }) => [z, x, y, layers]),
    );
  }
}

export async function findLayers(db, { z, x, y }) {
  const sql = 'SELECT layers FROM map_tiles WHERE z = $1 AND x = $2 AND y = $3';
  const [row] = await db.query(sql, [z, x, y]);
  return row?.layers ?? new Uint8Array(0);
}
