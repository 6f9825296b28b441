import assert from 'node:assert/strict';
import { readdir, truncate } from 'node:fs/promises';
import { dirname } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { scratchExtractPath } from '../testing/madeUpMap.js';
import { mergeExtracts } from './mergeExtracts.js';
import { readExtract } from './readExtract.js';
import { isSorted } from './testing/isSorted.js';
import { KINDS, writeBatches, writeExtract } from './writeExtract.js';

const node = (id, tags = {}) => ({ id, lng: (id % 1000) / 100, lat: -46.5, tags });
const way = (id, refs, tags = { highway: 'primary' }) => ({ id, refs, tags });
const road = (refs, tags) => ({ nodes: refs.map((id) => node(id)), ways: [way(1, refs, tags)] });

async function save(extract) {
  const path = scratchExtractPath();
  await writeExtract(path, extract);
  return path;
}

async function load(path) {
  const blocks = [];
  for await (const block of readExtract(path)) blocks.push(block);
  return Object.fromEntries(KINDS.map((kind) => [kind, blocks.flatMap((block) => block[kind])]));
}

async function merge(paths, options) {
  const output = scratchExtractPath();
  await mergeExtracts(await Promise.all(paths), output, options);
  assert.ok(await isSorted(output));
  return load(output);
}

const mergedRefs = async (...extracts) => (await merge(extracts.map(save))).ways[0].refs;

test('keeps barriers, turn restrictions, odd text and ids above 2³²', async () => {
  const big = 2 ** 40;
  const members = [
    { type: 'way', ref: big, role: 'from' },
    { type: 'node', ref: 2, role: 'via' },
    { type: 'relation', ref: 7, role: '' },
  ];
  const nodes = [node(2, { barrier: 'gate', '': '', note: 'Größe 峠 🏍' }), node(big)];
  const ways = [way(big, [big, 2])];
  const relations = [{ id: 9, members, tags: { type: 'restriction', restriction: 'no_u_turn' } }];
  const merged = await merge([save({ nodes: nodes.toReversed(), ways, relations })]);
  assert.deepEqual(merged, { nodes, ways, relations });
});

test('any files, in any order and run size, give each id once, from the last that has it', () => {
  const batch = fc.record({
    kind: fc.constantFrom('nodes', 'ways'),
    ids: fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1 }),
  });
  const files = fc.array(fc.array(batch, { minLength: 1 }), { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(
    files,
    fc.integer({ min: 1, max: 40 }),
    async (all, runSize) => {
      const latest = { nodes: [], ways: [], relations: [] };
      let copies = 0;
      const make = (kind, id) => {
        const tags = { copy: String(copies++) };
        return (latest[kind][id] = kind === 'nodes' ? node(id, tags) : way(id, [1, 2], tags));
      };
      const paths = all.map(async (batches) => {
        const path = scratchExtractPath();
        await writeBatches(
          path,
          batches.map(({ kind, ids }) => ({ kind, objects: ids.map((id) => make(kind, id)) })),
        );
        return path;
      });
      const merged = await merge(paths, { runSize });
      for (const kind of KINDS) assert.deepEqual(merged[kind], latest[kind].filter(Boolean));
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 25 });
});

test('sorts a file of far more runs than are open at once', async () => {
  const path = scratchExtractPath();
  const nodes = Array.from({ length: 300 }, (_, i) => node(100 - (i % 100), { copy: `${i}` }));
  await writeBatches(
    path,
    nodes.map((one) => ({ kind: 'nodes', objects: [one] })),
  );
  assert.deepEqual((await merge([path], { runSize: 1 })).nodes, nodes.slice(200).reverse());
});

test('a way that an extract clipped is whole again, with the later tags', async () => {
  const whole = [1, 2, 3, 4, 5, 6];
  const { ways } = await merge([save(road(whole)), save(road([3, 4], { name: 'New' }))]);
  assert.deepEqual(ways, [way(1, whole, { name: 'New' })]);
  assert.deepEqual(await mergedRefs(road([1, 2, 3, 4]), road([3, 4, 5, 6])), whole);
  assert.deepEqual(await mergedRefs(road([3, 4, 5, 6]), road([1, 2, 3, 4])), whole);
  assert.deepEqual(await mergedRefs(road(whole), road([1, 2, 5, 6])), whole);
  assert.deepEqual(await mergedRefs(road([1, 2, 3]), road([4, 5, 6]), road([3, 4])), whole);
  assert.deepEqual(await mergedRefs(road([1, 2, 3, 4, 1]), road([1, 2])), [1, 2, 3, 4, 1]);
});

test('a way that a mapper split, reversed or redrew stays as the later extract has it', async () => {
  const old = road([1, 2, 3, 4]);
  const split = { nodes: old.nodes, ways: [way(1, [1, 2]), way(2, [2, 3, 4])] };
  assert.deepEqual(await mergedRefs(old, split), [1, 2]);
  assert.deepEqual(await mergedRefs(old, road([4, 3, 2, 1])), [4, 3, 2, 1]);
  assert.deepEqual(await mergedRefs(old, road([1, 7, 4])), [1, 7, 4]);
});

test('a truncated input is refused by name, and no sorting folder is left', async () => {
  const [good, bad] = [await save(road([2, 1])), await save(road([1, 2]))];
  await truncate(bad, 90);
  await assert.rejects(merge([good, bad]), { message: `${bad} is truncated. Download it again.` });
  assert.ok((await readdir(dirname(good))).every((name) => name.endsWith('.osm.pbf')));
});
