// Finds the segments of older maps on today's, so that saved and shared routes still build.
import pMap from 'p-map';
import { coordinateAt, distanceM, measureLine, projectOnLine } from '../../core/geometry.js';
import { decodeLine, encodeLine } from '../../core/polyline.js';
import { HAZARD_ATTRIBUTES, hazardsOn } from '../policy/routerTags.js';
import { keepRideable } from '../routing/tiles/rideable.js';
import { openEngine } from '../routing/valhalla/engine.js';
import { orNull, VALHALLA_PRECISION } from '../routing/valhalla/leg.js';
import { figuresOf } from './describeSegment.js';
import { asOwnRoad } from './records.js';

/** A rebuilt junction can move an end this far. */
const MAX_END_SHIFT_M = 100;
/** Most of a line must lie this near to the other, and the rest may be a new bridge or bypass. */
const SAME_ROAD = { offM: 50, share: 0.75, spots: 40 };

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

/** `{line, toll, unpaved}` for the public road that runs along an old line, that way; or null. */
async function matchLine(engine, old) {
  const trace = await engine
    .traceAttributes({
      costing: 'motorcycle',
      encoded_polyline: encodeLine(old, VALHALLA_PRECISION),
      shape_match: 'map_snap',
      filters: { action: 'include', attributes: ['shape', ...HAZARD_ATTRIBUTES] },
    })
    .catch(orNull);
  if (!trace?.edges.length) return null;
  // The line may stop short of the last edge's end, and of a gate there.
  const edges = trace.edges.with(-1, { ...trace.edges.at(-1), end_node: undefined });
  const has = (hazard) => edges.some((edge) => hazardsOn(edge)[hazard]);
  const line = decodeLine(trace.shape, VALHALLA_PRECISION);
  if (has('private') || !isSameRoad(old, line)) return null;
  return { line, toll: has('toll'), unpaved: has('unpaved') || has('ford') };
}

async function carry(engine, tileFolder, old) {
  const along = await matchLine(engine, old.geometry);
  const against = await matchLine(engine, old.geometry.toReversed());
  // Where the directions have parted, as on a divided road, one line serves only one of them.
  const choices = [
    ...(along && against ? [{ ...along, oneWay: false }] : []),
    ...[along, against].filter(Boolean).map((match) => ({ ...match, oneWay: true })),
  ];
  for (const { line, oneWay, toll, unpaved } of choices) {
    const today = { ...old, ...figuresOf(line), oneWay, toll, seasonal: null, retired: false };
    if (unpaved || (await keepRideable([today], { tileFolder })).length > 0) return today;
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
