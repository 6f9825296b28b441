import { appendFile, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pMapIterable } from 'p-map';
import { encodeHeaderBlock, encodeObjects } from '../../osm/encodeBlocks.js';
import { indexNodes } from '../../osm/nodeStore.js';
import { rangesOf } from '../../osm/readExtract.js';
import { WORKER_COUNT } from '../workers.js';
import { indexMembers } from './relations.js';

const TASKS = new URL('./splitBlocks.js', import.meta.url).href;
const RANGE_BYTES = 2 ** 20;
const PAGES_PER_TASK = 1000;
/** How much of the work is done after the nodes, and after the ways. */
const [NODES_DONE, WAYS_DONE] = [0.25, 0.9];

/**
 * Reads a sorted map once. Spills what the areas' layers want by cell into `spillFolder`, and writes
 * the roads that the router may use to `roadFile`. `call` runs a function in a thread.
 */
export async function splitMap(map, { areas, spillFolder, roadFile, call, onProgress }) {
  const nodeFolder = `${roadFile}.nodes`;
  await mkdir(nodeFolder);
  const shared = { map, areas, spillFolder, nodePrefix: path.join(nodeFolder, 'pages') };

  /** The results come in order, and few wait their turn. */
  async function* run(name, tasks, fromShare, toShare) {
    const start = (task, number) => call(TASKS, name, [shared, task, number]);
    let done = 0;
    for await (const result of pMapIterable(tasks, start, { concurrency: 2 * WORKER_COUNT })) {
      onProgress?.(fromShare + ((toShare - fromShare) * ++done) / tasks.length);
      yield result;
    }
  }

  const ranges = await rangesOf(map, RANGE_BYTES);
  const parts = [];
  for await (const part of run('splitNodes', ranges, 0, NODES_DONE)) parts.push(part);
  const laterRanges = ranges.filter((_, i) => parts[i].hasOthers);
  shared.memberIndex = indexMembers(parts.flatMap((part) => part.members));
  const pages = parts.splice(0).map((part) => part.pages);
  shared.nodeIndex = indexNodes(shared.nodePrefix, pages.splice(0));

  // Valhalla reads each kind of object in a pass of its own, so the nodes may come last.
  await writeFile(roadFile, await encodeHeaderBlock());
  const newNodes = [];
  for await (const part of run('splitWays', laterRanges, NODES_DONE, WAYS_DONE)) {
    await appendFile(roadFile, part.blocks);
    newNodes.push(...part.newNodes);
  }
  const pageRuns = Array.from(
    { length: Math.ceil(shared.nodeIndex.pageCount / PAGES_PER_TASK) },
    (_, i) => [i * PAGES_PER_TASK, (i + 1) * PAGES_PER_TASK],
  );
  await appendFile(roadFile, run('encodeRoadNodes', pageRuns, WAYS_DONE, 1));
  await appendFile(roadFile, await encodeObjects('nodes', newNodes));
  await rm(nodeFolder, { recursive: true });
}
