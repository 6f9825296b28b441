// Stretches of time in which the ride was not followed, or not ridden.
import { distanceM, metresBetween, toCoordinate } from '../geometry.js';
import { NO_MOTION, secondsBetween } from './fixes.js';
import { LONGEST_GAP_S } from './tracker.js';

const ELSEWHERE_M = 200;
/** After longer than this, a rider who is found further on may have got there by any way. */
const SAME_OUTING_S = 6 * 3600;
const BREAK_MS = 3600_000;
const MOVED_M = 100;

/**
 * A rider who turns up elsewhere, after a restart or a long silence, is looked for on the whole
 * line. `absence.rodeOn` says whether the line up to there will count as ridden.
 */
export function noteAbsence(session, fix) {
  const { position, track, course, offRoute } = session;
  const last = position ?? track.fix;
  if (!last || (position && secondsBetween(last, fix) <= LONGEST_GAP_S)) return session;
  if (metresBetween(last, fix) < ELSEWHERE_M) return session;
  // A rider who gave up and went home is on the line too, at its end.
  const isAtFinish = distanceM(toCoordinate(fix), course.line.at(-1)) < ELSEWHERE_M;
  const rodeOn = !offRoute && !isAtFinish && secondsBetween(last, fix) <= SAME_OUTING_S;
  return { ...session, absence: { rodeOn }, motion: NO_MOTION, countedTo: null };
}

/** Keeps when the rider last got anywhere, and adds up the breaks of over an hour. */
export function noteMovement(session, now) {
  const { moved, riddenM, breaksMs } = session;
  if (riddenM - moved.riddenM < MOVED_M) return session;
  const stillMs = now - moved.at;
  const breakMs = stillMs > BREAK_MS ? stillMs : 0;
  return { ...session, moved: { at: now, riddenM }, breaksMs: breaksMs + breakMs };
}

/** A ride that is ended in a break was over when the break began. */
export const endTimeOf = ({ moved }, now) => (now - moved?.at > BREAK_MS ? moved.at : now);
