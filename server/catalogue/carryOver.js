// Finds the segments of older maps on today's, so that saved and shared routes still build.
import pMap from 'p-map';
import { coordinateAt, distanceM, measureLine, projectOnLine } from '../../core/geometry.js';
import { decodeLine, encodeLine } from '../../core/polyline.js';
import { HAZARD_ATTRIBUTES, hazardsOn } from '../policy/routerTags.js';
import { rideRoad } from '../routing/planning/rideRoad.js';
import { keepRideable } from '../routing/tiles/rideable.js';
import { openEngine } from '../routing/valhalla/engine.js';
import { orNull, VALHALLA_PRECISION } from '../routing/valhalla/leg.js';
import { figuresOf } from './describeSegment.js';
import { asOwnRoad } from './records.js';

/** A rebuilt junction can move an end this far. */
const MAX_END_SHIFT_M = 100;
/** Most of a line must lie this near to the other, and the rest may be a new bridge or bypass. */
const SAME_ROAD = { offM: 50, share: 0.75, spots: 40 };

const EDGE_FIELDS = [
  'length',
  'roundabout',
  'traversability',
  'begin_shape_index',
  'end_shape_index',
];
const ATTRIBUTES = ['shape', ...HAZARD_ATTRIBUTES, ...EDGE_FIELDS.map((field) => `edge.${field}`)];
const MIN_END_KM = 0.015;

function liesAlong(line, other) {
  const [marks, otherMarks] = [measureLine(line), measureLine(other)];
  const spots = Array.from({ length: SAME_ROAD.spots }, (_, i) =>
    coordinateAt(line, ((i + 0.5) * marks.at(-1)) / SAME_ROAD.spots, marks),
  );
  const near = spots.filter((at) => projectOnLine(at, other, otherMarks).offM <= SAME_ROAD.offM);
  return near.length >= SAME_ROAD.share * spots.length;
}

const isSameRoad = (old, today) =>
  [0, -1].every((end) => distanceM(old.at(end), today.at(end)) <= MAX_END_SHIFT_M) &&
  liesAlong(old, today) &&
  liesAlong(today, old);

const traceOf = (engine, line) =>
  engine
    .traceAttributes({
      costing: 'motorcycle',
      encoded_polyline: encodeLine(line, VALHALLA_PRECISION),
      shape_match: 'map_snap',
      filters: { action: 'include', attributes: ATTRIBUTES },
    })
    .catch(orNull);

/** `{line, toll, unpaved}` where a trace follows an old line on public roads; or null. */
function matchOf(old, trace, oneWay) {
  // An old end may now lie a few metres into a side road, or at a new roundabout.
  const isFirm = ({ length, roundabout, traversability }) =>
    length >= MIN_END_KM && !roundabout && (oneWay || traversability === 'both');
  const first = trace?.edges.findIndex(isFirm) ?? -1;
  if (first < 0) return null;
  const edges = trace.edges.slice(first, trace.edges.findLastIndex(isFirm) + 1);
  const [from, to] = [edges[0].begin_shape_index, edges.at(-1).end_shape_index];
  const line = decodeLine(trace.shape, VALHALLA_PRECISION).slice(from, to + 1);
  // A gate at the very end is not passed.
  const hazards = edges.with(-1, { ...edges.at(-1), end_node: null }).map(hazardsOn);
  const has = (hazard) => hazards.some((found) => found[hazard]);
  if (has('private') || !isSameRoad(old, line)) return null;
  return { line, toll: has('toll'), unpaved: has('unpaved') || has('ford') };
}

/** Yields the ways to read an old line today, the most like it first. */
async function* readingsOf(engine, old) {
  const back = old.toReversed();
  const along = await traceOf(engine, old);
  const against = await traceOf(engine, back);
  const [forth, home] = [matchOf(old, along, false), matchOf(back, against, false)];
  if (forth && home) {
    yield { ...forth, oneWay: false };
    yield { ...home, line: home.line.toReversed(), oneWay: false };
  }
  // Where the directions have parted, as on a divided road, a line serves only one of them.
  for (const match of [matchOf(old, along, true), matchOf(back, against, true)]) {
    if (match) yield { ...match, oneWay: true };
  }
}

/** The full check would refuse gravel, which a build rides with a notice. */
async function isRideable({ line, oneWay, unpaved }, engine, tileFolder) {
  if (!unpaved)
    return (await keepRideable([{ geometry: line, oneWay }], { tileFolder })).length > 0;
  return (await rideRoad(engine, line)) && (oneWay || rideRoad(engine, line.toReversed()));
}

async function carry(engine, tileFolder, old) {
  for await (const reading of readingsOf(engine, old.geometry)) {
    if (!(await isRideable(reading, engine, tileFolder))) continue;
    const { line, oneWay, toll } = reading;
    return { ...old, ...figuresOf(line), oneWay, toll, seasonal: null, retired: false };
  }
  return { ...old, retired: true };
}

/** Each record as its road lies today, under its old id; or as it was, and `retired`. */
export function carryOver(records, tileFolder) {
  const engine = openEngine({ tileFolder });
  return pMap(records, async (old) => asOwnRoad(await carry(engine, tileFolder, old)), {
    concurrency: 2,
  });
}
