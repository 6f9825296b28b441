import { bendsIn, cutAt, KEPT_LEAD_IN_M, lengthOf, MIN_SEGMENT_M, straightsIn } from './stretch.js';

const LONG_STRAIGHT_M = 1200;
const LONG_LEAD_IN_M = 300;

/** Cuts in the middle of each long straight. Its halves become lead-ins, which are trimmed later. */
export function cutAtStraights(road, stretch) {
  return cutAt(
    stretch,
    straightsIn(road, stretch)
      .filter((straight) => lengthOf(straight) >= LONG_STRAIGHT_M)
      .map(({ fromM, toM }) => (fromM + toM) / 2),
  );
}

/** Drops a long straight from either end, as far as the least length of a segment allows. */
export function trimLeadIns(road, stretch) {
  const bends = bendsIn(road, stretch);
  if (bends.length === 0) return [];
  const [headM, tailM] = [bends[0].fromM - stretch.fromM, stretch.toM - bends.at(-1).toM].map(
    (leadInM) => (leadInM >= LONG_LEAD_IN_M ? leadInM - KEPT_LEAD_IN_M : 0),
  );
  if (headM + tailM === 0) return [stretch];
  const spareM = Math.max(0, lengthOf(stretch) - MIN_SEGMENT_M - KEPT_LEAD_IN_M);
  const share = Math.min(1, spareM / (headM + tailM));
  return [{ fromM: stretch.fromM + headM * share, toM: stretch.toM - tailM * share }];
}
