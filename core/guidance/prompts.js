// Which maneuver is next, and when each is spoken.

/** The same warning time at any speed, but never less than a short distance. */
export const WARNING_S = 12;
const MIN_WARNING_M = 80;
/** A maneuver stays on screen until the rider is clearly through it. */
const THROUGH_M = 20;

function nextManeuver({ maneuvers }, alongM, from) {
  let index = from;
  while (index < maneuvers.length - 1 && alongM > maneuvers[index].atM + THROUGH_M) index++;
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
      follows: index > 1 && course.maneuvers[index - 1].atM > track.alongM,
    });
  }
  return { session: { ...session, currentManeuver, nextToSpeak: index }, effects };
}
