import { measureLine } from './geometry.js';
import { scoreFor, turnsAlong } from './score.js';

export const STRIP_STEP_M = 250;

/** The score of each equal stretch of about 250 m, from one end of a line to the other. */
export function twistStrip(line) {
  const marks = measureLine(line);
  const lengthM = marks[line.length - 1];
  const count = Math.max(1, Math.round(lengthM / STRIP_STEP_M));
  const stepM = lengthM / count;
  const turning = new Array(count).fill(0);
  turnsAlong(line).forEach((turn, i) => {
    if (turn) turning[Math.min(count - 1, Math.floor(marks[i] / stepM))] += Math.abs(turn);
  });
  return turning.map((degrees) => scoreFor(degrees, stepM));
}
