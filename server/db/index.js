import { openEmbedded } from './embedded.js';
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';

/**
 * Opens and migrates the database: `{ query(sql, params) → rows, transaction(work(tx)), close() }`.
 *
 * Both kinds give the same values: int8 as a number (a BigInt past 2^53), numeric as a string, json
 * parsed, timestamptz as a Date and bytea as a Uint8Array. Pass JSON parameters as text. Without
 * parameters, `sql` may hold several statements. Inside a transaction, query only through `tx`.
 *
 * For imports, `copy('table (columns)', bytes)` adds rows in COPY's text format, and
 * `withLock(name, work(isTaken))` tries to keep other machines from the same work meanwhile.
 */
export async function openDatabase({ databaseUrl, dataFolder }) {
  const db = databaseUrl ? await openPostgres(databaseUrl) : await openEmbedded(dataFolder);
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
