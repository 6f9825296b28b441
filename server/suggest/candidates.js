// Chooses the roads that a suggestion may use, by straight-line estimates alone.
import { distanceM, toCoordinate } from '../../core/geometry.js';
import { DEGREES_PER_KM_PER_POINT } from '../../core/score.js';
import { isSegment } from '../catalogue/records.js';

const E = process.env;
/** Straight-line speed over country roads, and the speed along a twisty one. */
const CROW_MPS = 10;
/** Straight-line speed on the quickest way to some good roads. */
export const REACH_MPS = 16;
const TWISTY_MPS = 11;
const NEIGHBOURS = 4;
const FEWEST = +E.FEW || 45;
const MORE_PER_HOUR = +E.MPH || 10;

/** Narrow lanes and streets turn a lot, but a rider would rather have the same bends on a road. */
const CLASS_WEIGHTS = { unclassified: 0.85, residential: 0.6 };
const UNKNOWN_SURFACE_WEIGHT = 0.85;

export const appealOf = ({ roadClass, surfaceUnknown }) =>
  (CLASS_WEIGHTS[roadClass] ?? 1) * (surfaceUnknown ? UNKNOWN_SURFACE_WEIGHT : 1);

export const turningOf = ({ score, lengthM }) =>
  (score * DEGREES_PER_KM_PER_POINT * lengthM) / 1000;

const endsOf = ({ geometry }) => [geometry[0], geometry.at(-1)];

/** The least that a coordinate adds to the straight lines between some waypoints. */
export function detourM(coordinate, waypoints) {
  const line = waypoints.map(toCoordinate);
  const via = (to, i) =>
    distanceM(line[i], coordinate) + distanceM(coordinate, to) - distanceM(line[i], to);
  return Math.min(...line.slice(1).map(via));
}

/**
 * The most promising segments for a ride through `waypoints` with `spareS` to fill. A road is
 * judged together with its neighbours, since a lone one must pay for the whole way to it.
 */
export function chooseCandidates(records, { waypoints, spareS, durationS }) {
  const roads = records.filter(isSegment).map((segment) => {
    const ends = endsOf(segment);
    return {
      segment,
      ends,
      worth: turningOf(segment) * appealOf(segment),
      rideS: (segment.lengthM / TWISTY_MPS) * (segment.deadEnd ? 2.5 : 1),
      detourS: Math.min(...ends.map((end) => detourM(end, waypoints))) / REACH_MPS,
    };
  });
  const inReach = roads.filter(({ detourS }) => detourS < spareS);

  function meritOf(road) {
    const gapS = ({ ends }) =>
      Math.min(...ends.flatMap((end) => road.ends.map((own) => distanceM(end, own)))) / CROW_MPS;
    const rates = inReach
      .filter((other) => other !== road)
      .map((other) => (road.worth + other.worth) / (road.rideS + other.rideS + 2 * gapS(other)))
      .sort((a, b) => b - a)
      .slice(0, NEIGHBOURS);
    const inCompany = rates.reduce((sum, rate) => sum + rate, 0) / NEIGHBOURS;
    return (
      (road.worth / (road.rideS + 120) + inCompany) * (1 - road.detourS / spareS) ** (+E.DP || 1.5)
    );
  }

  const chosen = inReach
    .map((road) => ({ segment: road.segment, merit: meritOf(road) }))
    .sort((a, b) => b.merit - a.merit)
    .slice(0, FEWEST + Math.round((MORE_PER_HOUR * durationS) / 3600))
    .map(({ segment }) => segment);
  const ids = new Set(chosen.map(({ id }) => id));
  const isChosen = (record) =>
    !isSegment(record) && record.roadSegmentIds.every((id) => ids.has(id));
  return [...chosen, ...records.filter(isChosen)];
}
