import { edgeAt } from '../../../core/geometry.js';
import { bendsOf } from '../../../core/rideMeasures.js';
import { RANKS, roadsAlong } from '../valhalla/roadsAlong.js';

const CORNER_M = 25;

/** The degrees per km that a leg turns on the open road: not in side streets, nor at junctions. */
export async function twistinessOf(engine, leg) {
  const roads = (await roadsAlong(engine, leg)) ?? [];
  const starts = [...roads.map(({ at }) => leg.marks[at]), Infinity];
  const corners = leg.steps.map((step) => leg.marks[step.begin_shape_index]);
  function isOnOpenRoad({ atM }) {
    const road = roads[edgeAt(starts, atM)];
    if (road?.roundabout || road?.rank >= RANKS.residential) return false;
    return corners.every((cornerM) => Math.abs(cornerM - atM) > CORNER_M);
  }
  const bends = bendsOf(leg.line, leg.marks).filter(isOnOpenRoad);
  return (1000 * bends.reduce((sum, { degrees }) => sum + degrees, 0)) / Math.max(1, leg.lengthM);
}
