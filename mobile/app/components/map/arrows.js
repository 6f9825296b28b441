// Arrows are short lines, since Android's markers cannot be turned.
import { boundsHold } from '../../../../core/bounds.js';
import {
  coordinateAt,
  distanceM,
  headingDeg,
  measureLine,
  moveBy,
} from '../../../../core/geometry.js';

const ARM_POINTS = 6;
const ARM_DEG = 140;
const TRY_EVERY_POINTS = 20;
const GAP_POINTS = 70;
/** Where the line doubles back within an arrow's length, it has no one direction. */
const MIN_STRAIGHTNESS = 0.7;

/** Up to `limit` chevrons that show which way a line runs: `{ alongM, line }`. */
export function arrowsAlong(line, { bounds, metresPerPoint }, limit) {
  const marks = measureLine(line);
  const at = (alongM) => coordinateAt(line, alongM, marks);
  const [armM, stepM, gapM] = [ARM_POINTS, TRY_EVERY_POINTS, GAP_POINTS].map(
    (points) => points * metresPerPoint,
  );
  const arrows = [];
  for (let alongM = 2 * stepM; alongM < marks.at(-1) - stepM; alongM += stepM) {
    const tip = at(alongM);
    if (!boundsHold(bounds, tip)) continue;
    const [behind, ahead] = [at(alongM - 1.5 * armM), at(alongM + armM / 2)];
    if (distanceM(behind, ahead) < MIN_STRAIGHTNESS * 2 * armM) continue;
    if (arrows.some((arrow) => distanceM(arrow.line[1], tip) < gapM)) continue;
    const arm = (side) => moveBy(tip, headingDeg(behind, ahead) + side * ARM_DEG, armM);
    arrows.push({ alongM: Math.round(alongM), line: [arm(-1), tip, arm(1)] });
  }
  const every = Math.ceil(arrows.length / limit);
  return arrows.filter((_, index) => index % every === 0);
}
