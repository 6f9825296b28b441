// Chooses the roads that a suggestion may use, by straight-line estimates alone.
import { distanceM, toCoordinate, toPlane } from '../../core/geometry.js';
import { turningOf } from '../../core/score.js';
import { isSegment } from '../catalogue/records.js';
import { nearestEndsM } from '../routing/planning/search/neighbours.js';

/** Straight-line speeds: on the quickest way to some good roads, and from one to the next. */
export const REACH_MPS = 16;
const BETWEEN_MPS = 10;
const TWISTY_MPS = 11;
/** A dead end must be ridden back, and turned around in. */
const DEAD_END_TIME = 2.5;
const GETTING_ON_S = 120;
const NEIGHBOURS = 4;

/**
 * Most roads are taken from close by, where even the modest ones are needed to close a loop. The rest
 * are the best from further off, in case those are worth the way. The higher the `nearness`, the
 * less a far road counts.
 */
const CLOSE = { nearness: 8, count: 50, perHour: 18 };
const FAR = { nearness: 1.5, count: 35, perHour: 2 };

/** Narrow lanes and streets turn a lot, but a rider would rather have the same bends on a road. */
const CLASS_APPEAL = { unclassified: 0.9, residential: 0.6 };

export const appealOf = ({ roadClass }) => CLASS_APPEAL[roadClass] ?? 1;

/** The least that a coordinate adds to a line by lying on the way. */
function detourM(coordinate, line) {
  const via = (to, i) =>
    distanceM(line[i], coordinate) + distanceM(coordinate, to) - distanceM(line[i], to);
  return Math.min(...line.slice(1).map(via));
}

const gapS = (road, other) => nearestEndsM(road.ends, other.ends) / BETWEEN_MPS;

/** Turning per second, alone and with its best neighbours: a lone road pays for the whole way to it. */
function rateOf(road, roads) {
  const rates = Float64Array.from(roads, (other) =>
    other === road
      ? 0
      : (road.worth + other.worth) / (road.rideS + other.rideS + 2 * gapS(road, other)),
  );
  const best = rates.sort().slice(-NEIGHBOURS);
  return (
    road.worth / (road.rideS + GETTING_ON_S) + best.reduce((sum, rate) => sum + rate) / NEIGHBOURS
  );
}

/** The most promising records for a ride through `waypoints` that has `spareS` still to fill. */
export function chooseCandidates(records, { waypoints, spareS }) {
  const line = waypoints.map(toCoordinate);
  const roads = records
    .filter(isSegment)
    .map((segment) => {
      const ends = [segment.geometry[0], segment.geometry.at(-1)];
      return {
        segment,
        ends: ends.map((end) => toPlane(end, line[0])),
        worth: turningOf(segment) * appealOf(segment),
        rideS: (segment.lengthM / TWISTY_MPS) * (segment.deadEnd ? DEAD_END_TIME : 1),
        detourS: Math.min(...ends.map((end) => detourM(end, line))) / REACH_MPS,
      };
    })
    .filter(({ detourS }) => detourS < spareS);
  const rates = roads.map((road) => rateOf(road, roads));

  const chosen = new Map();
  for (const { nearness, count, perHour } of [CLOSE, FAR]) {
    const meritOf = (road, i) => rates[i] * (1 - road.detourS / spareS) ** nearness;
    const best = roads
      .map((road, i) => ({ segment: road.segment, merit: meritOf(road, i) }))
      .sort((a, b) => b.merit - a.merit)
      .slice(0, count + Math.round((perHour * spareS) / 3600));
    for (const { segment } of best) chosen.set(segment.id, segment);
  }
  const isWhollyChosen = (record) =>
    !isSegment(record) && record.roadSegmentIds.every((id) => chosen.has(id));
  return [...chosen.values(), ...records.filter(isWhollyChosen)];
}
