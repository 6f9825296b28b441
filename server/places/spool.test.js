import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSpool } from './spool.js';

test('gives back the items of a key together and in order, packed or not', () => {
  const spool = createSpool();
  const items = Array.from({ length: 3000 }, (_, i) => ({ key: `straße ${i % 3}`, lng: i / 7 }));
  for (const item of items) spool.add(item.key, item);
  const buckets = [...spool.buckets()];
  assert.equal(buckets.flat().length, items.length);
  for (const key of ['straße 0', 'straße 1', 'straße 2']) {
    const own = (list) => list.filter((item) => item.key === key);
    assert.deepEqual(
      buckets.map(own).filter(({ length }) => length),
      [own(items)],
    );
  }
});
