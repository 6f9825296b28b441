import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { describeOnBothDatabases } from '../testing/databases.js';
import { gazetteerOf } from './testing/gazetteer.js';

const MIGRATION = new URL('../db/migrations/007-places.sql', import.meta.url);

/** Rows as the first release wrote them. */
const OLD_DATABASE = `
  DROP FUNCTION mercator_point CASCADE;
  INSERT INTO places VALUES
    (1, 'osm:n1', 'village', 'Quellbrunn', NULL, NULL, 'AT', 2.7, 10.87, 46.87, 10, NULL),
    (2, 'osm:w1', 'street', 'Doktor-Rehbein-Straße', 'Quellbrunn', NULL, 'AT', 1.5, 10.87, 46.87,
     NULL, '{"4": ["4", 10.87, 46.87]}');
  INSERT INTO place_keys VALUES
    ('qullbrunn ', false, 0, 272190, 1, 2.7, 10.87, 46.87),
    ('doktor rehbein st ', false, 1, 1825273, 2, 1.5, 10.87, 46.87)`;

describeOnBothDatabases('places from the first release', (db) => {
  test('are found with no new import', async () => {
    await db.query(OLD_DATABASE);
    await db.query(await readFile(MIGRATION, 'utf8'));
    const { first, get } = await gazetteerOf(db);
    for (const text of ['Doktor-Rehbein-Straße 4', 'Dr. Rehbeinstr. 4, Quellbrunn']) {
      assert.equal(await first(text), 'Doktor-Rehbein-Straße 4 | Quellbrunn, Austria');
    }
    assert.equal(await first('Quelbrunn'), 'Quellbrunn | Austria');
    const reply = await get({ near: '46.9,10.9' }, '/places/nearest-town');
    assert.equal(reply.json().place.label, 'Quellbrunn');
  });
});
