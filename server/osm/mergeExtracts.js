import { mkdtemp, rm } from 'node:fs/promises';
import { trackDeletions } from './deletions.js';
import { OBJECTS_PER_BLOCK } from './encodeBlocks.js';
import { mergeRuns, splitIntoRuns } from './sortedRuns.js';
import { restoreClippedRefs } from './restoreClippedRefs.js';
import { KINDS, writeBatches } from './writeExtract.js';

/** Each holds a few blocks in memory. */
const MAX_OPEN_RUNS = 16;

/** The nodes that one copy of a way has and its winning copy lacks, each with an empty set. */
async function findDisputedNodes(runs) {
  const disputed = new Map();
  for await (const groups of mergeRuns(runs, 'ways')) {
    for (const copies of groups.filter(({ length }) => length > 1)) {
      const kept = new Set(copies.at(-1).object.refs);
      for (const ref of copies.flatMap(({ object }) => object.refs)) {
        if (!kept.has(ref)) disputed.set(ref, new Set());
      }
    }
  }
  return disputed;
}

async function* mergedBatches(runs, sourcesOfDisputed, { deletions, onProgress } = {}) {
  const resolve = {
    nodes(copies) {
      const sources = sourcesOfDisputed.get(copies[0].object.id);
      if (sources) for (const { source } of copies) sources.add(source);
      return copies.at(-1).object;
    },
    ways(copies) {
      const winner = copies.pop();
      const isOutside = (ref) => sourcesOfDisputed.get(ref)?.has(winner.source) === false;
      winner.object.refs = copies.reduceRight(
        (refs, { object }) => restoreClippedRefs(refs, object.refs, isOutside),
        winner.object.refs,
      );
      return winner.object;
    },
    relations: (copies) => copies.at(-1).object,
  };

  for (const [pass, kind] of KINDS.entries()) {
    const shares = runs.map(() => 0);
    const watched = runs.map((run, i) => ({ ...run, onProgress: (share) => (shares[i] = share) }));
    let objects = [];
    for await (const groups of mergeRuns(watched, kind)) {
      onProgress?.((pass + Math.min(...shares)) / KINDS.length);
      for (const copies of groups) {
        if (deletions?.isDeleted(kind, copies.at(-1))) continue;
        if (objects.push(resolve[kind](copies)) < OBJECTS_PER_BLOCK) continue;
        yield { kind, objects };
        objects = [];
      }
    }
    yield { kind, objects };
  }
}

/** Sorts a file into no more runs than can be read at once. */
async function fewRuns(extract, prefix, runSize) {
  const paths = await splitIntoRuns(extract, prefix, runSize);
  // Only neighbours merge, and in place, so that the later of two copies still wins.
  for (let at = 0; paths.length > MAX_OPEN_RUNS; at = at + 2 < paths.length ? at + 1 : 0) {
    const parts = paths.slice(at, at + Math.min(MAX_OPEN_RUNS, paths.length - MAX_OPEN_RUNS + 1));
    const merged = `${prefix}-of-${paths.length}.osm.pbf`;
    const runs = parts.map((part) => ({ source: 0, path: part }));
    await writeBatches(merged, mergedBatches(runs, new Map()));
    await Promise.all(parts.map((part) => rm(part)));
    paths.splice(at, parts.length, merged);
  }
  return paths;
}

/**
 * Writes extracts, oldest first, as one plain file: sorted by kind and id, with each object once, no
 * negative ids and no nodes kept in ways. Where they overlap the newer wins, but a way that it clipped
 * at its border is made whole again. Memory does not grow with the files.
 *
 * An extract is a path, or `{ path, isPlain, newestAt }`. One that is not known to be plain is sorted
 * on disk, in runs of `runSize`. For `newestAt`, see trackDeletions.
 */
export async function mergeExtracts(given, outputPath, { runSize, onProgress } = {}) {
  const extracts = given.map((one, source) => ({ ...(one.path ? one : { path: one }), source }));
  // Beside the output, since the system's temporary folder is often small, or held in memory.
  const folder = await mkdtemp(`${outputPath}.sorting-`);
  const deletions = trackDeletions(extracts, `${folder}/nodes`);
  try {
    const runs = [];
    for (const extract of extracts) {
      const { source, path, isPlain } = extract;
      const parts = isPlain ? [path] : await fewRuns(extract, `${folder}/${source}`, runSize);
      runs.push(...parts.map((part) => ({ source, path: part })));
    }
    const disputed = extracts.length > 1 ? await findDisputedNodes(runs) : new Map();
    await writeBatches(outputPath, mergedBatches(runs, disputed, { deletions, onProgress }));
  } finally {
    deletions.close();
    await rm(folder, { recursive: true, force: true });
  }
}
