import { boundsAround } from '../../core/bounds.js';
import { coordinateAt, lineLengthM, toCoordinate, toPoint } from '../../core/geometry.js';
import { loadKnown } from '../routing/planning/known.js';
import { REACH_MPS } from './candidates.js';

/** Shares of the furthest that a ride could go. Near boxes keep far roads from crowding out all others. */
const SCALES = [
  { share: 1, roads: 50 },
  { share: 0.45, roads: 110 },
  { share: 0.2, roads: 180 },
];
const MOST_BOXES = 5;
/** No line that can be ridden in the time needs more. A longer one would read a continent's roads. */
const MOST_WIDENING = 3;

/** Boxes that cover the ground within a distance of a line. */
function boxesAlong(line, radiusM) {
  const lengthM = lineLengthM(line);
  const count = Math.min(MOST_BOXES, Math.ceil(lengthM / (2 * radiusM)) || 1);
  const partM = lengthM / count;
  const boxM = Math.min(radiusM + partM / 2, MOST_WIDENING * radiusM);
  return Array.from({ length: count }, (_, i) =>
    boundsAround(toPoint(coordinateAt(line, (i + 0.5) * partM)), boxM),
  );
}

/** The best segments that a ride could reach, and the whole roads that they are parts of. */
async function loadRoads(catalogue, { waypoints, durationS }) {
  const line = waypoints.map(toCoordinate);
  const found = await Promise.all(
    SCALES.flatMap(({ share, roads }) => {
      const boxes = boxesAlong(line, (share * durationS * REACH_MPS) / 2);
      const limit = Math.ceil(roads / Math.sqrt(boxes.length));
      return boxes.map((bbox) => catalogue.roadsAround({ bbox, limit }));
    }),
  );
  const segments = [...new Map(found.flat().map((segment) => [segment.id, segment])).values()];
  const ids = new Set(segments.map(({ id }) => id));
  const parts = segments.filter(
    ({ id, roadId, roadSegmentIds }) =>
      id !== roadId && roadSegmentIds.every((part) => ids.has(part)),
  );
  return [...segments, ...(await catalogue.byIds(parts.map(({ roadId }) => roadId))).segments];
}

async function loadArgs(catalogue, request) {
  const roads = await loadRoads(catalogue, request);
  const further = roads.map(({ centroid }) => toCoordinate(centroid));
  return [request, await loadKnown(catalogue, request, further), roads];
}

export const createSuggester = ({ catalogue, builders }) => ({
  /** The reply to a valid POST /suggest. Throws an ApiError where there is no ride. */
  suggest: (request, caller) => builders.run('suggest', () => loadArgs(catalogue, request), caller),
});
