import { readdir, readFile } from 'node:fs/promises';
import { UserError } from '../errors.js';

const FOLDER = new URL('./migrations/', import.meta.url);

/** Applies the SQL files that the database lacks, in name order, all or none. */
export async function migrate(db) {
  const names = (await readdir(FOLDER)).filter((name) => name.endsWith('.sql')).sort();
  await db.transaction(async (tx) => {
    // Processes that start together take turns.
    await tx.query(`SELECT pg_advisory_xact_lock(hashtext('twisty migrations'))`);
    await tx.query(`CREATE TABLE IF NOT EXISTS migrations (
      name text PRIMARY KEY,
      applied_at timestamptz NOT NULL DEFAULT now()
    )`);
    const applied = (await tx.query('SELECT name FROM migrations')).map(({ name }) => name);
    const unknown = applied.find((name) => !names.includes(name));
    if (unknown) {
      throw new UserError(`A newer twisty made this database (${unknown}). Upgrade twisty.`);
    }
    for (const name of names.filter((name) => !applied.includes(name))) {
      const sql = await readFile(new URL(name, FOLDER), 'utf8');
      await tx.query(sql).catch((cause) => {
        throw new UserError(`Cannot set up the database (${name}): ${cause.message}.`, { cause });
      });
      await tx.query('INSERT INTO migrations (name) VALUES ($1)', [name]);
    }
  });
}
