// Follows the rider along a course. The nearest point of the line is often the wrong one: the next
// leg of a hairpin, or the way back down a dead end. So a few guesses are kept, each with the cost
// of explaining the fixes so far (a Viterbi search), and only the line within reach is looked at.
import { metresBetween, toCoordinate, turnDeg } from '../geometry.js';
import { passesBetween } from './course.js';
import {
  SPEED_MEMORY_S,
  TOP_SPEED_MPS,
  errorOf,
  measuredHeadingOf,
  secondsBetween,
} from './fixes.js';

export const OFF_ROUTE_M = 50;

const LOOK_BACK_M = 40;
const LOOK_AHEAD_M = 100;
const BRISK_MPS = 15;
/** A longer silence is more likely a stop than a tunnel, so only the distance covered counts. */
export const LONGEST_GAP_S = 120;

const MAX_GUESSES = 4;
const SAME_GUESS_M = 12;
const WRONG_WAY_COST = 4;
const DOUBT_COST = 2;
/** On hairpins ridden both ways, a drifting fix fits the next leg of the way back for some seconds. */
const TURNED_DOUBT_COST = 6;
const HOPELESS_COST = 25;

/**
 * A track at a known place, last seen at a fix (or null). `alongM` is smoothed and never goes back;
 * `seenM` and `offM` are where the fix itself lies, along the line and off it.
 */
export const trackAt = (alongM, fix) => ({
  alongM,
  seenM: alongM,
  offM: 0,
  fix,
  guesses: [{ alongM, speedMps: 0, cost: 0 }],
});

const clamp = (value, least, most) => Math.max(least, Math.min(most, value));

/** How far a guess has probably moved since the last fix on the line, and how far at most. */
function travelSince(previous, fix, guess) {
  const seconds = Math.min(LONGEST_GAP_S, secondsBetween(previous, fix));
  const straightM = metresBetween(previous, fix);
  const isMeasured = previous.speedMps != null && fix.speedMps != null;
  const speedMps = isMeasured ? (previous.speedMps + fix.speedMps) / 2 : guess.speedMps;
  const likelyM = speedMps * seconds;
  const briskMps = Math.max(speedMps, BRISK_MPS);
  const unexplainedM = Math.max(0, straightM - likelyM - 3 * fix.accuracyM);
  return {
    seconds,
    speedMps,
    likelyM,
    spreadM: errorOf(fix) + unexplainedM + 0.6 * briskMps * Math.max(0, seconds - 1),
    reachM: LOOK_AHEAD_M + 2 * Math.max(straightM, briskMps * seconds),
    // Over a second or so, speed is steadier than position, so it is used to smooth it.
    trust: seconds > 2 ? 0 : isMeasured ? 0.75 : 0.55,
  };
}

function costOfPass({ offM, headingDeg }, fix) {
  const heading = measuredHeadingOf(fix);
  const wrongWay = heading === null ? 0 : (turnDeg(heading, headingDeg) / 180) ** 2;
  // A receiver's errors last for seconds, so a large one is less telling than a bell curve says.
  return 2 * Math.log1p((offM / errorOf(fix)) ** 2 / 4) + WRONG_WAY_COST * wrongWay;
}

function bestOf(guesses) {
  guesses.sort((a, b) => a.cost - b.cost);
  const least = guesses[0].cost;
  const kept = [];
  for (const guess of guesses) {
    guess.cost -= least;
    if (kept.length === MAX_GUESSES || guess.cost > HOPELESS_COST) break;
    if (kept.every(({ alongM }) => Math.abs(alongM - guess.alongM) > SAME_GUESS_M))
      kept.push(guess);
  }
  return kept;
}

function successorsOf(guess, course, track, fix) {
  const { seconds, speedMps, likelyM, spreadM, reachM, trust } = travelSince(
    track.fix ?? fix,
    fix,
    guess,
  );
  const fromM = Math.max(0, track.alongM - LOOK_BACK_M, guess.alongM - 2 * LOOK_BACK_M);
  const toM = Math.min(course.lengthM, Math.max(track.alongM, guess.alongM) + reachM);
  // Wider than the off-route distance, so that one wild fix does not kill the right guess.
  const radiusM = OFF_ROUTE_M + 2 * errorOf(fix);
  return passesBetween(course, toCoordinate(fix), radiusM, fromM, toM).map((pass) => {
    const surpriseM = pass.alongM - (guess.alongM + likelyM);
    return {
      alongM: pass.alongM - clamp(trust * surpriseM, -3 * fix.accuracyM, 3 * fix.accuracyM),
      seenM: pass.alongM,
      offM: pass.offM,
      speedMps: clamp(speedMps + surpriseM / (SPEED_MEMORY_S + seconds), 0, TOP_SPEED_MPS),
      cost: guess.cost + Math.abs(surpriseM) / spreadM + costOfPass(pass, fix),
    };
  });
}

function doubtBetween({ maneuvers }, earlier, later) {
  const turnsBetween = ({ type, atM }) =>
    type === 'turn-around' && atM > earlier.alongM + LOOK_BACK_M && atM < later.alongM;
  const isFar = later.alongM - earlier.alongM > LOOK_AHEAD_M;
  return isFar && maneuvers.some(turnsBetween) ? TURNED_DOUBT_COST : DOUBT_COST;
}

/** The track after a fix, or null if the fix is over 50 m from the line within reach. */
export function follow(course, track, fix) {
  const guesses = track.guesses.flatMap((guess) => successorsOf(guess, course, track, fix));
  if (!guesses.some(({ offM }) => offM <= OFF_ROUTE_M)) return null;

  // In doubt, take the earlier place: progress cannot be undone, and would skip a turn.
  const kept = bestOf(guesses);
  const chosen = kept.reduce((best, guess) =>
    guess.alongM < best.alongM && guess.cost <= doubtBetween(course, guess, best) ? guess : best,
  );
  const alongM = Math.min(course.lengthM, Math.max(track.alongM, chosen.alongM));
  return { alongM, seenM: chosen.seenM, offM: chosen.offM, fix, guesses: kept };
}
