// An import fills a twin of each table, named staged_TABLE, and at the end swaps them all at once.
// A twin takes its columns and indexes from the live table, so only the migrations define them.
import { readFile, rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { rowFilesOf } from './stagedRows.js';

const LOCK_NOT_AVAILABLE = '55P03';
/** Shorter than PostgreSQL's wait before it ends a deadlock, so a rider's query is never the victim. */
const LOCK_TIMEOUT_MS = 400;

const indexesOf = (db, table) =>
  db.query(
    `SELECT relname AS name, pg_get_indexdef(indexrelid) AS definition, indisprimary AS "isPrimary"
     FROM pg_index JOIN pg_class ON oid = indexrelid WHERE indrelid = $1::regclass`,
    [table],
  );

async function copyIndexes(db, table) {
  for (const { name, definition, isPrimary } of await indexesOf(db, table)) {
    const [index, twin] = [`staged_${name}`, `staged_${table}`];
    await db.query(definition.replace(/INDEX \S+ ON \S+/, `INDEX ${index} ON ${twin}`));
    if (isPrimary) await db.query(`ALTER TABLE ${twin} ADD PRIMARY KEY USING INDEX ${index}`);
  }
}

async function swap(tx, table) {
  const indexes = await indexesOf(tx, table);
  await tx.query(`DROP TABLE ${table}; ALTER TABLE staged_${table} RENAME TO ${table}`);
  for (const { name } of indexes) await tx.query(`ALTER INDEX staged_${name} RENAME TO ${name}`);
}

/** Removes the twins that a failed or killed import left. */
export async function dropStagedTables(db) {
  const tables = await db.query(
    `SELECT tablename FROM pg_tables
     WHERE schemaname = current_schema AND starts_with(tablename, 'staged_')
       AND to_regclass(substr(tablename, length('staged_') + 1)) IS NOT NULL`,
  );
  for (const { tablename } of tables) await db.query(`DROP TABLE ${tablename}`);
}

export function createStaging({ db, rowFolder, step }) {
  const staged = new Set();

  async function loadTable(table, columns, { onProgress }) {
    const isNew = !staged.has(table);
    staged.add(table);
    if (isNew) {
      await db.query(
        `CREATE TABLE staged_${table} (LIKE ${table} INCLUDING ALL EXCLUDING INDEXES)`,
      );
    }
    const files = rowFilesOf(rowFolder, table);
    for (const [done, file] of files.entries()) {
      await db.copy(`staged_${table} (${columns.join(', ')})`, await readFile(file));
      await rm(file);
      // The indexes take about as long again.
      onProgress((done + 1) / files.length / 2);
    }
    if (isNew) await copyIndexes(db, table);
    // The embedded database has no background worker to do this.
    await db.query(`VACUUM ANALYZE staged_${table}`);
  }

  /** Loads the rows that wait for some tables, given as `{ table: columns }`. */
  async function load(tables) {
    for (const [table, columns] of Object.entries(tables)) {
      if (staged.has(table) && rowFilesOf(rowFolder, table).length === 0) continue;
      const label = `Loading ${table.replaceAll('_', ' ')}`;
      await step(label, (options) => loadTable(table, columns, options));
    }
  }

  /** Makes the twins live, in one transaction with `alongside(tx)`. It waits for a lull in queries. */
  async function switchOver(alongside) {
    try {
      await db.transaction(async (tx) => {
        await tx.query(`SET LOCAL lock_timeout = ${LOCK_TIMEOUT_MS}`);
        await alongside(tx);
        for (const table of staged) await swap(tx, table);
      });
    } catch (error) {
      if (error.code !== LOCK_NOT_AVAILABLE) throw error;
      await sleep(2 * LOCK_TIMEOUT_MS);
      await switchOver(alongside);
    }
  }

  return { load, switchOver };
}
