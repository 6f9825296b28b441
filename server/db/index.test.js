import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import { describeOnBothDatabases, emptyDataFolder } from '../testing/databases.js';
import { tempFolder } from '../testing/folders.js';
import { skipWithoutPostgres, startPostgres } from '../testing/postgres.js';
import { openDatabase } from './index.js';
import { migrate } from './migrate.js';

describeOnBothDatabases('the database', (db) => {
  before(() => db.query('CREATE TABLE notes (id integer PRIMARY KEY)'));
  const noteIds = async () => (await db.query('SELECT id FROM notes ORDER BY id')).map((r) => r.id);

  test('gives the same value types', async () => {
    const [{ bytes, ...values }] = await db.query(
      `SELECT count(*) AS count, 9007199254740993::int8 AS big, ARRAY[1, 2]::int8[] AS ids,
         1.5::numeric AS exact, $1::float8[] AS box, $2::jsonb AS json, $3::timestamptz AS time,
         $4::text[] AS names, $5::bytea AS bytes, ST_AsText(ST_Point(1, 2)) AS point`,
      [[1.5, -2], '[{"a":1}]', new Date(5), ['a"b', 'c\\d,{'], Buffer.from([0, 255])],
    );
    assert.deepEqual([...bytes], [0, 255]);
    assert.deepEqual(values, {
      count: 1,
      big: 9007199254740993n,
      ids: [1, 2],
      exact: '1.5',
      box: [1.5, -2],
      json: [{ a: 1 }],
      time: new Date(5),
      names: ['a"b', 'c\\d,{'],
      point: 'POINT(1 2)',
    });
  });

  test('rolls back a failed transaction, and no query that ran beside it', async () => {
    const failing = db.transaction(async (tx) => {
      await tx.query('INSERT INTO notes VALUES ($1)', [1]);
      await tx.query('INSERT INTO notes VALUES ($1)', [1]);
    });
    await Promise.all([
      assert.rejects(failing, { code: '23505' }),
      db.query('INSERT INTO notes VALUES ($1)', [2]),
    ]);
    assert.deepEqual(await noteIds(), [2]);
  });

  test('answers concurrent queries each with its own rows', async () => {
    const numbers = Array.from({ length: 200 }, (_, index) => index);
    const answers = await Promise.all(numbers.map((n) => db.query('SELECT $1::int AS n', [n])));
    assert.deepEqual(
      answers.map(([{ n }]) => n),
      numbers,
    );
  });

  test('refuses a database from a newer release', async () => {
    await db.query(`INSERT INTO migrations (name) VALUES ('999-later.sql')`);
    await assert.rejects(migrate(db), { name: 'UserError', message: /newer twisty/ });
  });
});

test('an embedded database opens in one place at a time', async () => {
  const dataFolder = await emptyDataFolder();
  const first = await openDatabase({ dataFolder });
  await assert.rejects(openDatabase({ dataFolder }), { message: /in use .* Stop it first/ });
  await first.close();
  await (await openDatabase({ dataFolder })).close();
});

test('an embedded database whose creation was cut short is made afresh', async () => {
  const dataFolder = tempFolder();
  mkdirSync(path.join(dataFolder, 'database'));
  writeFileSync(path.join(dataFolder, 'database', 'PG_VERSION'), '18\n');
  writeFileSync(path.join(dataFolder, 'database.unfinished'), '');
  const db = await openDatabase({ dataFolder });
  assert.deepEqual(await db.query('SELECT id FROM regions').finally(db.close), []);
});

test(
  'several processes migrate one PostgreSQL together',
  { skip: skipWithoutPostgres() },
  async (t) => {
    const postgres = await startPostgres();
    t.after(() => postgres.stop());
    const all = await Promise.all(
      [1, 2, 3, 4].map(() => openDatabase({ databaseUrl: postgres.url })),
    );
    for (const db of all)
      assert.deepEqual(await db.query('SELECT id FROM regions').finally(db.close), []);
  },
);
