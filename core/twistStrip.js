import { measureLine, sliceLine } from './geometry.js';
import { bandOf, scoreFor, turnsAlong } from './score.js';

export const STRIP_STEP_M = 250;

/** The score of each equal stretch of about 250 m, from one end of a line to the other. */
export function twistStrip(line, marks = measureLine(line)) {
  const lengthM = marks[line.length - 1];
  const count = Math.max(1, Math.round(lengthM / STRIP_STEP_M));
  const stepM = lengthM / count;
  const turning = new Array(count).fill(0);
  turnsAlong(line).forEach((turn, i) => {
    if (turn) turning[Math.min(count - 1, Math.floor(marks[i] / stepM))] += Math.abs(turn);
  });
  return turning.map((degrees) => scoreFor(degrees, stepM));
}

/** The part of a line under its strip's stretches `from` up to, but not including, `to`. */
export function lineUnder(line, { from, to, count }, marks = measureLine(line)) {
  const stepM = marks[line.length - 1] / count;
  return sliceLine(line, from * stepM, to * stepM, marks);
}

/**
 * Where a road's strip is in a darker band than the road: `{ band, from, to, line }` for each run
 * of neighbouring stretches in one band.
 */
export function darkerStretches({ geometry, score }) {
  const marks = measureLine(geometry);
  const bands = twistStrip(geometry, marks).map(bandOf);
  const runs = [];
  bands.forEach((band, i) => {
    if (band === bands[i - 1]) runs.at(-1).to++;
    else runs.push({ band, from: i, to: i + 1 });
  });
  return runs
    .filter(({ band }) => band > bandOf(score))
    .map((run) => ({ ...run, line: lineUnder(geometry, { ...run, count: bands.length }, marks) }));
}
