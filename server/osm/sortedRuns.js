// An external merge sort of map objects. A run is a file in order of kind and id, with no id twice.
import { readExtract } from './readExtract.js';
import { KINDS, writeExtract } from './writeExtract.js';

/** In objects and their members: about 100 MB of memory. */
const RUN_SIZE = 500_000;

export async function isSorted(path) {
  let [sorted, lastKind, lastId] = [true, 0, -Infinity];
  // The reader asks about each id in turn. Wanting none of them saves building the objects.
  const watch = (kind) => ({
    has(id) {
      if (kind < lastKind || (kind === lastKind && id <= lastId)) sorted = false;
      lastKind = kind;
      lastId = id;
      return false;
    },
  });
  const select = Object.fromEntries(KINDS.map((kind, i) => [kind, { ids: watch(i) }]));
  const blocks = readExtract(path, { select });
  while (sorted && !(await blocks.next()).done);
  await blocks.return();
  return sorted;
}

const lastOfEachId = (objects) =>
  objects.sort((a, b) => a.id - b.id).filter(({ id }, i) => id !== objects[i + 1]?.id);

/** Rewrites an unsorted file as runs whose paths start with `prefix`, and returns those paths. */
export async function splitIntoRuns(path, prefix, runSize = RUN_SIZE) {
  const paths = [];
  let blocks = [];
  let size = 0;
  async function flush() {
    const run = KINDS.map((kind) => [kind, lastOfEachId(blocks.flatMap((block) => block[kind]))]);
    paths.push(`${prefix}-${paths.length}.osm.pbf`);
    await writeExtract(paths.at(-1), Object.fromEntries(run));
    [blocks, size] = [[], 0];
  }
  for await (const block of readExtract(path)) {
    blocks.push(block);
    size += block.nodes.length;
    for (const { refs } of block.ways) size += 1 + refs.length / 4;
    for (const { members } of block.relations) size += 1 + members.length;
    if (size >= runSize) await flush();
  }
  if (size > 0) await flush();
  return paths;
}

/** Moves a cursor on to a block that has objects left. False at the end of its file. */
async function refill(cursor, kind) {
  while (cursor.next === cursor.objects.length) {
    const { done, value } = await cursor.blocks.next();
    if (done) return false;
    Object.assign(cursor, { objects: value[kind], next: 0 });
  }
  return true;
}

/**
 * Yields the objects of one kind from runs `{source, path}`, by id, in arrays of groups.
 * A group is every copy `{source, object}` of one id, in the order of the runs.
 */
export async function* mergeRuns(runs, kind) {
  const cursors = runs.map(({ source, path }) => {
    const blocks = readExtract(path, { select: { [kind]: true } });
    return { source, blocks, objects: [], next: 0 };
  });
  try {
    for (;;) {
      const live = [];
      for (const cursor of cursors) if (await refill(cursor, kind)) live.push(cursor);
      if (live.length === 0) return;

      // Up to the lowest id at which a block ends, every copy is already in memory.
      const lastId = Math.min(...live.map(({ objects }) => objects.at(-1).id));
      const copies = [];
      for (const cursor of live) {
        while (cursor.objects[cursor.next]?.id <= lastId) {
          copies.push({ source: cursor.source, object: cursor.objects[cursor.next++] });
        }
      }
      const groups = [];
      for (const copy of copies.sort((a, b) => a.object.id - b.object.id)) {
        if (groups.at(-1)?.[0].object.id === copy.object.id) groups.at(-1).push(copy);
        else groups.push([copy]);
      }
      yield groups;
    }
  } finally {
    await Promise.all(cursors.map(({ blocks }) => blocks.return()));
  }
}
