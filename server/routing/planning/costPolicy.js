// What a rider minds on a link, beyond what the router's own costing knows. Each thing is a fault:
// a `stretch` of a leg, as [fromM, toM], and the `costS` that it adds to the riding time. The same
// faults tell the router what to keep off, and judge what it then offers.
import { sliceLine } from '../../../core/geometry.js';
import { encodeLine } from '../../../core/polyline.js';
import { reversesAt, VALHALLA_PRECISION } from '../valhalla/leg.js';
import { roadsAlong } from '../valhalla/roadsAlong.js';

/** How many times its riding time a road counts for, when it is ridden a second time. */
export const PICK_AGAIN = 2.5;
export const ROAD_AGAIN = 1.3;
/** The same for a dull stretch of a twisty link. */
export const DULL_ROAD = 1.5;
/** What turning around counts for, against riding on round a loop. */
export const TURN_AROUND_S = 120;
/** The detour that is worth taking round one closed stretch. */
export const CLOSED_S = 3 * 3600;

/** A shorter stretch is not worth a detour. */
const MIN_FAULT_M = 300;
const CLEAR_OF_JUNCTION_M = 7;

const ridingS = (leg, fromM, toM) => Math.max(0.1, (leg.durationS * (toM - fromM)) / leg.lengthM);

/** The faults of stretches that count for so many `times` their riding time. */
export const faultsOver = (leg, stretches, times) =>
  stretches
    .filter(([fromM, toM]) => toM - fromM > MIN_FAULT_M)
    .map((stretch) => ({ stretch, costS: (times - 1) * ridingS(leg, ...stretch) }));

/**
 * A penalty that lies within one edge goes to whichever of its two directions Valhalla finds first.
 * So one that crosses no junction is drawn on to the next, or else back to the last.
 */
function anchored([fromM, toM], junctionsM) {
  const nextM = junctionsM.find((atM) => atM > fromM);
  if (nextM !== undefined) return [fromM, Math.max(toM, nextM)];
  return [junctionsM.at(-1) ?? fromM, toM];
}

/** The leg's turns will do where each fault has one. To learn all its junctions takes a trace. */
async function junctionsFor(engine, leg, faults) {
  const turnsM = leg.steps
    .slice(1, -1)
    .map((step) => leg.marks[step.begin_shape_index])
    .filter((atM) => !reversesAt(leg, atM));
  const hasTurn = ({ stretch: [fromM, toM] }) =>
    turnsM.some((atM) => atM > fromM + CLEAR_OF_JUNCTION_M && atM < toM + CLEAR_OF_JUNCTION_M);
  if (faults.every(hasTurn)) return turnsM;
  return ((await roadsAlong(engine, leg)) ?? []).slice(1).map(({ at }) => leg.marks[at]);
}

/** Faults of a leg as the router's `linear_cost_factors`, which hold in that leg's direction. */
export async function penaltiesOn(engine, leg, faults) {
  const junctionsM = await junctionsFor(engine, leg, faults);
  return faults.map(({ stretch: [startM, endM], costS }) => {
    // It is also lost where it runs exactly from junction to junction.
    const shortM = Math.min(CLEAR_OF_JUNCTION_M, (endM - startM) / 4);
    const [fromM, toM] = anchored([startM + shortM, endM - shortM], junctionsM);
    return {
      shape: encodeLine(sliceLine(leg.line, fromM, toM, leg.marks), VALHALLA_PRECISION),
      factor: 1 + costS / ridingS(leg, fromM, toM),
    };
  });
}
