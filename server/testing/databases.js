import { after, before, describe } from 'node:test';
import { openDatabase } from '../db/index.js';
import { copyOfCachedFolder } from './folders.js';
import { skipWithoutPostgres, startPostgres } from './postgres.js';

/** A data folder with a migrated, empty embedded database. */
export const emptyDataFolder = () =>
  copyOfCachedFolder('empty', async (dataFolder) => (await openDatabase({ dataFolder })).close());

/** A migrated, empty embedded database. Close it after use. */
export const openEmbeddedDatabase = async () =>
  openDatabase({ dataFolder: await emptyDataFolder() });

/** A migrated, empty database on a PostgreSQL of its own, which `close()` stops. */
async function openPostgresDatabase() {
  const postgres = await startPostgres();
  try {
    const db = await openDatabase({ databaseUrl: postgres.url });
    return { ...db, close: () => db.close().finally(() => postgres.stop()) };
  } catch (error) {
    await postgres.stop();
    throw error;
  }
}

/** Runs `suite(db)` on an empty database of each kind. `db` works inside the suite's hooks and tests. */
export function describeOnBothDatabases(name, suite) {
  const kinds = [
    { kind: 'embedded', open: openEmbeddedDatabase, skip: false },
    { kind: 'PostgreSQL', open: openPostgresDatabase, skip: skipWithoutPostgres() },
  ];
  for (const { kind, open, skip } of kinds) {
    describe(`${name} (${kind})`, { skip }, () => {
      let opening;
      const opened = () => (opening ??= open());
      before(opened);
      const later = (method) => [method, async (...args) => (await opened())[method](...args)];
      suite(Object.fromEntries(['query', 'transaction', 'copy', 'withLock'].map(later)));
      after(async () => (await opened()).close());
    });
  }
}
