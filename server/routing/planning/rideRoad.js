// Makes the router follow one road. Left to itself, it takes the tunnel under the pass.
import { coordinateAt, measureLine } from '../../../core/geometry.js';
import { costingFor } from '../valhalla/costing.js';
import { headingAt, pinAt, requestLeg } from '../valhalla/leg.js';
import { checkCoverage } from './coverage.js';
import { memo } from './memo.js';

const PIN_SPACING_M = 1000;
/** Enough to take a ring the right way round. */
const MIN_PINS = 3;
const MIN_PIN_GAP_M = 20;
/** A leg starts and ends just inside the road, so that it cannot snap to a side road there. */
export const INSET_M = 4;
const FORK_M = 200;
const MAX_ATTEMPTS = 6;

/** Evenly spread distances along a road. Each `shift` gives a different set. */
function spreadPins(lengthM, shift) {
  const wanted = Math.max(MIN_PINS, Math.floor(lengthM / PIN_SPACING_M));
  const count = Math.min(wanted, Math.floor(lengthM / (4 * MIN_PIN_GAP_M))) + shift;
  return Array.from({ length: count }, (_, i) => (lengthM * (i + 1)) / (count + 1));
}

/** A pin inside a fault has caused it, and goes. A fault with no pin is a bypass, and gets one. */
function mendPins(pins, faults, tried) {
  let mended = pins;
  for (const [fromM, toM] of faults) {
    const isInside = (pinM) => pinM > fromM - MIN_PIN_GAP_M && pinM < toM + MIN_PIN_GAP_M;
    const isNew = (pinM) => tried.every((triedM) => Math.abs(triedM - pinM) > 1);
    const added = [0.5, 0.3, 0.7].map((share) => fromM + (toM - fromM) * share).find(isNew);
    if (mended.some(isInside)) mended = mended.filter((pinM) => !isInside(pinM));
    else if (added) mended = [...mended, added];
  }
  return mended.toSorted((a, b) => a - b);
}

/** The leg that rides a line from end to end, checked against it; or null if none can be found. */
export async function rideRoad(engine, line) {
  const road = { line, marks: measureLine(line) };
  const lengthM = road.marks.at(-1);
  const pin = (alongM, type) =>
    pinAt(coordinateAt(line, alongM, road.marks), { heading: headingAt(road, alongM), type });

  let pins = spreadPins(lengthM, 0);
  let insetM = Math.min(INSET_M, lengthM / 4);
  let best = null;
  const tried = [];
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    tried.push(...pins);
    const inner = pins.filter((pinM) => pinM > 2 * insetM && pinM < lengthM - 2 * insetM);
    const locations = [
      pin(insetM),
      ...inner.map((pinM) => pin(pinM, 'through')),
      pin(lengthM - insetM),
    ];
    const leg = await requestLeg(engine, { ...costingFor(), locations });
    const check = leg && checkCoverage(road, leg);
    if (check?.passes && (!best || check.errorM < best.errorM)) best = { ...check, leg };
    if (check?.faults.length === 0) break;

    pins = check ? mendPins(pins, check.faults, tried) : spreadPins(lengthM, attempt);
    // At a shallow fork, an end pin can land on the other branch.
    const isNearEnd = ([fromM, toM]) => fromM < FORK_M || toM > lengthM - FORK_M;
    if (check?.faults.some(isNearEnd) ?? true) insetM = Math.min(2 * insetM, lengthM / 4);
  }
  return best?.leg ?? null;
}

/** Returns `rideOf(id, line)`, which rides each part of a road once in each direction. */
export const createRider = (engine) =>
  memo(
    (id, line) => rideRoad(engine, line),
    (id, line) => `${id} ${line[0]} ${line[1]} ${line.at(-1)}`,
  );
