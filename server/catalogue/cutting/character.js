// Cuts a road where its twistiness changes. This is change-point detection by optimal
// partitioning, which takes the degrees turned as Poisson counts at a steady rate within a piece.
import { edgeAt } from '../../../core/geometry.js';
import {
  cutAt,
  junctionsIn,
  KEPT_LEAD_IN_M,
  lengthOf,
  MAX_SEGMENT_M,
  MIN_SEGMENT_M,
  straightsIn,
} from './stretch.js';

/** The fit that a cut must gain. Scores of 40 and 20 over 1.3 km each differ by this much. */
const CUT_COST = 130;
const JUNCTION_CUT_COST = 0.75 * CUT_COST;
/** Makes a uniform road that is too long part evenly. Too small to cause a cut by itself. */
const FULL_LENGTH_COST = 0.25 * CUT_COST;
const NEAR_JUNCTION_M = 250;
/** Weighing cuts more closely spaced would only take longer. */
const CUT_SPACING_M = 50;

/** A cut falls at a junction, or between two bends where no junction is near. */
function possibleCuts(road, stretch) {
  const junctions = junctionsIn(road, stretch).map(({ atM }) => ({ atM, cost: JUNCTION_CUT_COST }));
  // Either end of a straight will do, so that it can go to the gentler piece.
  const between = straightsIn(road, stretch).flatMap(({ fromM, toM }) =>
    toM - fromM > 2 * KEPT_LEAD_IN_M
      ? [fromM + KEPT_LEAD_IN_M, toM - KEPT_LEAD_IN_M]
      : [(fromM + toM) / 2],
  );
  const isFar = (atM) => junctions.every((near) => Math.abs(near.atM - atM) > NEAR_JUNCTION_M);
  const others = between.filter(isFar).map((atM) => ({ atM, cost: CUT_COST }));
  const slotOf = (cut) => cut && Math.floor(cut.atM / CUT_SPACING_M);
  return [...junctions, ...others]
    .sort((a, b) => a.atM - b.atM)
    .filter((cut, i, cuts) => slotOf(cut) !== slotOf(cuts[i - 1]));
}

/** The degrees turned from the first of some distances, which are in order, to each of them. */
function turningUpTo({ marks, turns }, distancesM) {
  let degrees = 0;
  let i = edgeAt(marks, distancesM[0]) + 1;
  return distancesM.map((atM) => {
    while (marks[i] < atM) degrees += Math.abs(turns[i++]);
    return degrees;
  });
}

function costOfPiece(degrees, metres) {
  const fit = degrees > 0 ? degrees * Math.log(degrees / metres) : 0;
  return FULL_LENGTH_COST * (metres / MAX_SEGMENT_M) ** 2 - fit;
}

export function cutByCharacter(road, stretch) {
  if (lengthOf(stretch) < 2 * MIN_SEGMENT_M) return [stretch];
  const stops = [
    { atM: stretch.fromM, cost: 0 },
    ...possibleCuts(road, stretch),
    { atM: stretch.toM, cost: 0 },
  ];
  const distancesM = stops.map(({ atM }) => atM);
  const turning = turningUpTo(road, distancesM);

  // For each stop, the cheapest way to cut the road up to it, and the stop before on that way.
  const cheapest = new Float64Array(stops.length).fill(Infinity, 1);
  const previous = new Int32Array(stops.length);
  for (let to = 1; to < stops.length; to++) {
    for (let from = to - 1; from >= 0; from--) {
      const metres = distancesM[to] - distancesM[from];
      if (metres > MAX_SEGMENT_M) break;
      if (metres < MIN_SEGMENT_M) continue;
      const cost =
        cheapest[from] + costOfPiece(turning[to] - turning[from], metres) + stops[to].cost;
      if (cost < cheapest[to]) {
        cheapest[to] = cost;
        previous[to] = from;
      }
    }
  }
  const cutsM = [];
  for (let stop = previous.at(-1); stop > 0; stop = previous[stop]) cutsM.push(distancesM[stop]);
  return cutAt(stretch, cutsM.reverse());
}
