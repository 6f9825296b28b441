// An external merge sort of map objects. A run is a file in order of kind and id, with no id twice.
import { readExtract } from './readExtract.js';
import { KINDS, writeExtract } from './writeExtract.js';

/** In objects and their members: about 100 MB of memory. */
const RUN_SIZE = 500_000;
/** Far above the ids that OpenStreetMap gives out. */
const LOCAL_IDS = 2 ** 40;

/**
 * Watches whether ids are positive and in order. Its `nodes`, `ways` and `relations` serve as the `ids`
 * of a reader's filters, and want no object. `append` takes the `result` for the next part of a file.
 */
export function createOrderCheck() {
  const result = { isSorted: true, first: null, lastKind: 0, lastId: 0 };
  function see(kind, id) {
    result.first ??= [kind, id];
    const isInOrder = kind === result.lastKind ? id > result.lastId : kind > result.lastKind;
    if (!isInOrder || id <= 0) result.isSorted = false;
    result.lastKind = kind;
    result.lastId = id;
    return false;
  }
  function append({ isSorted, first, lastKind, lastId }) {
    if (!first) return;
    see(...first);
    Object.assign(result, { isSorted: result.isSorted && isSorted, lastKind, lastId });
  }
  const watchers = KINDS.map((kind, i) => [kind, { has: (id) => see(i, id) }]);
  return { ...Object.fromEntries(watchers), result, append };
}

/** Editors number new objects down from 0 in every file. This gives each file a range of its own. */
function renumber({ nodes, ways, relations }, source) {
  const own = (id) => (id > 0 ? id : LOCAL_IDS * (source + 1) - id);
  for (const object of [...nodes, ...ways, ...relations]) {
    object.id = own(object.id);
    object.refs &&= object.refs.map(own);
    for (const member of object.members ?? []) member.ref = own(member.ref);
  }
}

/** A file's blocks, after the nodes that it keeps in its ways: those have no tags, and must not win. */
async function* allBlocks(path) {
  const select = { ways: { all: true, locations: true } };
  for await (const { wayNodes } of readExtract(path, { select })) {
    yield { nodes: wayNodes, ways: [], relations: [] };
  }
  yield* readExtract(path);
}

const lastOfEachId = (objects) =>
  objects.sort((a, b) => a.id - b.id).filter(({ id }, i) => id !== objects[i + 1]?.id);

/** Rewrites any file as runs whose paths start with `prefix`, and returns those paths. */
export async function splitIntoRuns({ path, source }, prefix, runSize = RUN_SIZE) {
  const paths = [];
  let blocks = [];
  let size = 0;
  async function flush() {
    const run = KINDS.map((kind) => [kind, lastOfEachId(blocks.flatMap((block) => block[kind]))]);
    paths.push(`${prefix}-${paths.length}.osm.pbf`);
    await writeExtract(paths.at(-1), Object.fromEntries(run));
    [blocks, size] = [[], 0];
  }
  for await (const block of allBlocks(path)) {
    renumber(block, source);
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
 * Yields the objects of one kind from runs `{source, path, onProgress?}`, by id, in arrays of groups.
 * A group is every copy `{source, object}` of one id, in the order of the runs.
 */
export async function* mergeRuns(runs, kind) {
  const cursors = runs.map(({ source, path, onProgress }) => {
    const blocks = readExtract(path, { select: { [kind]: true }, onProgress });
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
