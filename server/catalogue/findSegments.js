import { setImmediate as breathe } from 'node:timers/promises';
import { cutRoad } from './cutting/cutRoad.js';
import { MIN_SEGMENT_M } from './cutting/stretch.js';
import { describeSegment } from './describeSegment.js';
import { createLocator } from './naming.js';
import { joinWays } from './network/joinWays.js';
import { readNetwork } from './network/readNetwork.js';
import { traceRoad } from './network/traceRoad.js';

/** About one quarter turn per kilometre. */
const MIN_SCORE = 3;
const READING_SHARE = 0.7;
const ROADS_PER_REPORT = 5000;

function segmentsOf(road, nameByLocation) {
  const segments = cutRoad(road)
    .map((stretch) => describeSegment(road, stretch, nameByLocation))
    .filter(({ score }) => score >= MIN_SCORE);
  const roadSegmentIds = segments.map(({ id }) => id);
  return segments.map((segment) => ({ ...segment, roadSegmentIds, sample: false }));
}

/** The scored segments of an .osm.pbf file. `onProgress` gets the share done, 0 to 1. */
export async function findSegments(path, { onProgress = () => {} } = {}) {
  const network = await readNetwork(path, (share) => onProgress(share * READING_SHARE));
  const nameByLocation = createLocator(network.towns);
  // By id, since a road that was mapped twice over the same nodes is still one road.
  const found = new Map();
  let [roadCount, nodeCount] = [0, 0];
  for (const chain of joinWays(network)) {
    const road = traceRoad(chain, network, MIN_SEGMENT_M);
    for (const segment of road ? segmentsOf(road, nameByLocation) : [])
      found.set(segment.id, segment);
    nodeCount += chain.traits.length;
    if (++roadCount % ROADS_PER_REPORT === 0) {
      onProgress(READING_SHARE + ((1 - READING_SHARE) * nodeCount) / network.rows.length);
      await breathe(); // Lets the progress bar draw and Ctrl-C be heard.
    }
  }
  onProgress(1);
  return [...found.values()];
}
