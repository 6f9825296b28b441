// Which maneuver is next, and when each is spoken.
import { endOf } from '../maneuvers.js';

/** The same warning time at any speed, but never less than a short distance. */
export const WARNING_S = 12;
const MIN_WARNING_M = 80;
/** A maneuver stays on screen until the rider is clearly through it. */
const THROUGH_M = 20;
const PAST_EXIT_M = 5;

function isOver(maneuver, next, alongM) {
  // A rider who faces the other way is not first told to set off.
  if (maneuver.type === 'depart' && next.type === 'turn-around' && next.atM === 0) return true;
  return alongM > Math.max(maneuver.atM + THROUGH_M, endOf(maneuver) + PAST_EXIT_M);
}

function nextManeuver({ maneuvers }, alongM, from) {
  let index = from;
  while (maneuvers[index + 1] && isOver(maneuvers[index], maneuvers[index + 1], alongM)) index++;
  return index;
}

/** The next maneuver, and the next to be spoken, for a rider who is put at a place. */
export function cuesFrom(course, alongM) {
  const index = nextManeuver(course, alongM, 0);
  return { currentManeuver: index, nextToSpeak: index };
}

/** Moves on to the next maneuver, and speaks those that have come near, once each. */
export function cue(session) {
  const { course, track, motion } = session;
  // Smoothing alone would carry a rider who misses a turn through it.
  const passedM = Math.min(track.alongM, track.seenM);
  const currentManeuver = nextManeuver(course, passedM, session.currentManeuver);
  const warningM = Math.max(MIN_WARNING_M, (motion.speedMps ?? 0) * WARNING_S);
  const effects = [];
  let index = Math.max(session.nextToSpeak, currentManeuver);
  for (; course.maneuvers[index]?.atM - track.alongM <= warningM; index++) {
    const maneuver = course.maneuvers[index];
    effects.push({
      type: 'maneuver',
      maneuver,
      distanceM: Math.max(0, maneuver.atM - track.alongM),
      // "In 100 m, turn right" would be taken for the turn that is still to come before it.
      follows: index > 1 && endOf(course.maneuvers[index - 1]) > track.alongM,
    });
  }
  return { session: { ...session, currentManeuver, nextToSpeak: index }, effects };
}
