// What a rider is shown of a session, and what is kept of it.
import { coordinateAt, headingDeg, sliceLine, toPoint } from '../geometry.js';
import { isLeftBehind, isOpen } from './picks.js';

const HEADING_SPAN_M = 15;
const TURN_SPAN_M = 70;

function secondsLeft({ maneuvers, secondsLeft: seconds }, index, alongM) {
  const previous = maneuvers[index - 1];
  const toGoM = maneuvers[index].atM - alongM;
  if (!previous || toGoM <= 0) return seconds[index];
  return seconds[index] + previous.durationS * Math.min(1, toGoM / previous.distanceM);
}

export function summarise({ route, course, track, picks, currentManeuver, failure }) {
  const { alongM } = track;
  const segmentWhere = (test) => route.segments[picks.findIndex(test)] ?? null;
  const maneuver = course.maneuvers[currentManeuver];
  const road = segmentWhere(({ startM, endM }) => alongM >= startM && alongM < endM);
  return {
    maneuver,
    maneuverInM: Math.max(0, maneuver.atM - alongM),
    street: road?.name || course.maneuvers[Math.max(0, currentManeuver - 1)].street,
    remainingM: course.lengthM - alongM,
    remainingS: secondsLeft(course, currentManeuver, alongM),
    visitedCount: picks.filter(({ status }) => status === 'visited').length,
    missedRoad: segmentWhere((pick) => isLeftBehind(pick, alongM)),
    /** The road that Skip would drop: the one that the router cannot reach, or else the next. */
    roadToSkip: segmentWhere(({ id }) => id === failure?.segmentId) ?? segmentWhere(isOpen),
  };
}

/** Where to draw the rider: on the line while following it, and otherwise at the last fix. */
export function riderOf({ course, track, position, motion, offRoute }) {
  if (position && (offRoute || track.fix !== position)) {
    return { lat: position.lat, lng: position.lng, heading: motion.headingDeg ?? 0 };
  }
  const at = (offsetM) => coordinateAt(course.line, track.alongM + offsetM, course.marks);
  return { ...toPoint(at(0)), heading: headingDeg(at(-HEADING_SPAN_M), at(HEADING_SPAN_M)) };
}

/** The line through a maneuver, which tells the way where a route crosses itself. */
export function wayThrough({ line, marks, maneuvers }, index) {
  const { atM, type } = maneuvers[index];
  const toM = type === 'roundabout' ? maneuvers[index + 1].atM : atM;
  return sliceLine(line, Math.max(0, atM - TURN_SPAN_M), toM + TURN_SPAN_M, marks);
}

export const rideLogOf = ({ routeId, startedAt, endedAt, riddenM, rerouteCount }, id) => ({
  id,
  routeId,
  startedAt: new Date(startedAt).toISOString(),
  endedAt: new Date(endedAt).toISOString(),
  distanceM: Math.round(riddenM),
  rerouteCount,
});
