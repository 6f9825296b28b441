import pMap from 'p-map';
import { UserError } from '../errors.js';
import { rangesOf, readExtract, readStatedTime } from '../osm/readExtract.js';
import { createOrderCheck } from '../osm/sortedRuns.js';
import { Footprint, squareAt } from './footprint.js';
import { WORKER_COUNT } from './workers.js';

const RANGE_BYTES = 2 ** 21;
/** Tools that drop the times of edits write 0 or 1. OpenStreetMap began in 2004. */
const EARLIEST_TIME_S = Date.UTC(2004, 0) / 1000;

/** One thread's share of surveyExtract. */
export async function surveyRange({ path, name, isDated }, range) {
  const order = createOrderCheck();
  const counts = new Map();
  let [square, tally] = [null, null];
  function count(lng, lat) {
    if (square !== (square = squareAt(lng, lat))) {
      tally = counts.get(square) ?? counts.set(square, { nodes: 0 }).get(square);
    }
    tally.nodes++;
  }

  const select = {
    nodes: { ids: order.nodes, each: (id, lng, lat) => count(lng, lat) },
    ways: { ids: order.ways, keys: ['highway'], times: true, locations: true },
    relations: { ids: order.relations },
  };
  const found = { hasRoads: false, hasWayNodes: false, editedS: 0 };
  for await (const { ways, wayNodes = [] } of readExtract(path, { select, name, range })) {
    for (const { lng, lat } of wayNodes) count(lng, lat);
    for (const { timeS } of ways) found.editedS = Math.max(found.editedS, timeS);
    found.hasRoads ||= ways.length > 0;
    found.hasWayNodes ||= wayNodes.length > 0;
    // Where more roads would tell nothing new, the ids of the rest are enough.
    if (found.hasRoads && !found.hasWayNodes && (isDated || !found.editedS)) {
      select.ways = { ids: order.ways };
    }
  }
  return { ...found, counts, order: order.result };
}

/**
 * Reads an extract to its end, which proves it whole. Gives its `footprint`, its `timeS` (null where
 * nothing dates it), and whether it `isPlain` as mergeExtracts means it. `call` runs in a thread.
 */
export async function surveyExtract(path, { name, call, onProgress }) {
  const footprint = new Footprint();
  const ranges = await rangesOf(path, RANGE_BYTES, name);
  const statedS = await readStatedTime(path, name);
  const isDated = statedS >= EARLIEST_TIME_S;
  let [done, hasNodes] = [0, false];
  async function survey(range) {
    const { counts, ...part } = await call(import.meta.url, 'surveyRange', [
      { path, name, isDated },
      range,
    ]);
    for (const [square, { nodes }] of counts) footprint.add(square, nodes);
    hasNodes ||= counts.size > 0;
    onProgress(++done / ranges.length);
    return part;
  }
  const parts = await pMap(ranges, survey, { concurrency: 2 * WORKER_COUNT });
  if (!hasNodes || !parts.some(({ hasRoads }) => hasRoads)) {
    throw new UserError(`${name} holds no roads. It may be cut short, or filtered too far.`);
  }

  const editedS = parts.reduce((latest, part) => Math.max(latest, part.editedS), 0);
  const timeS = [statedS, editedS].find((s) => s >= EARLIEST_TIME_S) ?? null;
  const order = createOrderCheck();
  for (const part of parts) order.append(part.order);
  const isPlain = order.result.isSorted && !parts.some(({ hasWayNodes }) => hasWayNodes);
  return { footprint, timeS, isPlain };
}
