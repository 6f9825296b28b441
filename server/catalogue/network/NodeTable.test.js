import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { NodeTable } from './NodeTable.js';

test('finds exactly its own ids, in whatever order they are asked for', () => {
  const ids = fc.array(fc.integer({ min: -9, max: 20 }).map((n) => n * 2 ** 30));
  const property = fc.property(ids, ids, (held, asked) => {
    const table = new NodeTable(Float64Array.from(held));
    for (const id of [...asked, ...asked.toSorted((a, b) => a - b)]) {
      assert.equal(table.idAt(table.rowOf(id)), held.includes(id) ? id : undefined);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
