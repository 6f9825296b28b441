// How much a leg turns on the open road: not in side streets, nor at junctions.
import { edgeAt } from '../../../core/geometry.js';
import { bendsOf } from '../../../core/rideMeasures.js';
import { RANKS, roadsAlong } from '../valhalla/roadsAlong.js';

const CORNER_M = 25;
const WINDOW_M = 1000;
/** A window is dull if it turns less than this share of what its leg does on average. */
const DULL_SHARE = 0.8;

async function openBendsOf(engine, leg) {
  const roads = (await roadsAlong(engine, leg)) ?? [];
  const starts = [...roads.map(({ at }) => leg.marks[at]), Infinity];
  const corners = leg.steps.map((step) => leg.marks[step.begin_shape_index]);
  function isOnOpenRoad({ atM }) {
    const road = roads[edgeAt(starts, atM)];
    if (road?.roundabout || road?.rank >= RANKS.residential) return false;
    return corners.every((cornerM) => Math.abs(cornerM - atM) > CORNER_M);
  }
  return bendsOf(leg.line, leg.marks).filter(isOnOpenRoad);
}

/** `{ degPerM, dull }`, where `dull` are the stretches, as [fromM, toM], that let the leg down. */
export async function twistinessOf(engine, leg) {
  const windows = new Float64Array(1 + Math.floor(leg.lengthM / WINDOW_M));
  for (const { atM, degrees } of await openBendsOf(engine, leg))
    windows[Math.floor(atM / WINDOW_M)] += degrees;
  const degPerM = windows.reduce((sum, degrees) => sum + degrees) / Math.max(1, leg.lengthM);
  const dull = [];
  windows.slice(0, -1).forEach((degrees, i) => {
    if (degrees >= DULL_SHARE * degPerM * WINDOW_M) return;
    if (dull.at(-1)?.[1] !== i * WINDOW_M) dull.push([i * WINDOW_M]);
    dull.at(-1)[1] = (i + 1) * WINDOW_M;
  });
  return { degPerM, dull };
}
