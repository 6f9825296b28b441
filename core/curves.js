// The bends that a rider would count, as opposed to the points that a mapper drew.
import { measureLine } from './geometry.js';
import { turnsAlong } from './score.js';

const MIN_BEND_DEG = 25;
/** A smaller turn against a bend is a slip of the mapper's hand, and does not end the bend. */
const WOBBLE_DEG = 8;
/** A longer straight parts two turns to the same side. */
const MAX_GAP_M = 120;
/** Slower turning, a radius of over 1.1 km, feels straight. */
const MIN_DEG_PER_M = 0.05;

/** Merges neighbouring turns that go to the same side. */
function mergeTurns(turns) {
  const merged = [];
  for (const turn of turns) {
    const last = merged[merged.length - 1];
    if (last && last.degrees * turn.degrees > 0 && turn.fromM - last.toM <= MAX_GAP_M) {
      last.degrees += turn.degrees;
      last.toM = turn.toM;
    } else merged.push(turn);
  }
  return merged;
}

/** Each bend as `{fromM, toM, degrees}`, in order along the line. Right is positive. */
export function bendsAlong(line, marks = measureLine(line), turns = turnsAlong(line)) {
  const felt = [];
  for (let i = 1; i < line.length - 1; i++) {
    if (turns[i] === 0) continue;
    let before = i - 1;
    while (before > 0 && marks[before] === marks[i]) before--;
    const spreadM = Math.min(MAX_GAP_M, (marks[i + 1] - marks[before]) / 2);
    if (Math.abs(turns[i]) >= spreadM * MIN_DEG_PER_M) {
      felt.push({ fromM: marks[i], toM: marks[i], degrees: turns[i] });
    }
  }
  const atLeast = (least) => (turn) => Math.abs(turn.degrees) >= least;
  return mergeTurns(mergeTurns(felt).filter(atLeast(WOBBLE_DEG))).filter(atLeast(MIN_BEND_DEG));
}

export const countCurves = (line) => bendsAlong(line).length;
