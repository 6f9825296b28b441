// What a rider is shown of a session, and what is kept of it.
import { sliceLine } from '../geometry.js';
import { barrierAhead } from './barriers.js';
import { endTimeOf } from './breaks.js';
import { streetAt } from './course.js';
import { missedTarget, skippedInVain, warningsIn } from './notices.js';
import { isVisited } from './picks.js';
import { riderOnLine } from './progress.js';
import { skipChoices } from './skip.js';
import { isSameTarget, targetsOf } from './targets.js';

/** How far the rider goes with news on the screen. */
const NEWS_M = 1000;
const TURN_SPAN_M = 70;

function secondsLeft({ maneuvers, secondsLeft: seconds }, index, alongM) {
  const previous = maneuvers[index - 1];
  const toGoM = maneuvers[index].atM - alongM;
  if (!previous || toGoM <= 0) return seconds[index];
  return seconds[index] + previous.durationS * Math.min(1, toGoM / previous.distanceM);
}

/** A picked road lends its name where the map has none, or where a version 1 route does not say. */
function streetOf({ course, track: { alongM }, currentManeuver }, targets) {
  const street = streetAt(course, currentManeuver, alongM);
  if (street && course.maneuvers[0].streets) return street;
  return targets.find(({ startM, endM }) => alongM >= startM && alongM < endM)?.name || street;
}

export function summarise(session) {
  const { course, track, picks, currentManeuver, failure, riddenM } = session;
  const { alongM } = track;
  const targets = targetsOf(session);
  const maneuver = course.maneuvers[currentManeuver];
  return {
    maneuver,
    maneuverInM: Math.max(0, maneuver.atM - alongM),
    street: streetOf(session, targets),
    remainingM: course.lengthM - alongM,
    remainingS: secondsLeft(course, currentManeuver, alongM),
    visitedCount: picks.filter(isVisited).length,
    skipChoices: skipChoices(session),
    isBarred: Boolean(barrierAhead(session)),
    missed: missedTarget(session),
    unreachable: failure && targets.find((target) => isSameTarget(target, failure)),
    stillOnLine: skippedInVain(session),
    cutOff: targets.filter(({ state }) => riddenM - state.cutOffAtM < NEWS_M),
    warnings: alongM < NEWS_M ? warningsIn(course.plan.notices) : [],
  };
}

/** Where to draw the rider: on the line while following it, and otherwise at the last fix. */
export function riderOf(session) {
  const { track, position, motion, offRoute } = session;
  if (position && (offRoute || track.fix !== position)) {
    return { lat: position.lat, lng: position.lng, heading: motion.headingDeg ?? 0 };
  }
  return riderOnLine(session);
}

/** The line through a maneuver, which tells the way where a route crosses itself. */
export function wayThrough({ line, marks, maneuvers }, index) {
  const { atM, type, exitAtM } = maneuvers[index];
  const toM = type === 'roundabout' ? (exitAtM ?? maneuvers[index + 1].atM) : atM;
  return sliceLine(line, Math.max(0, atM - TURN_SPAN_M), toM + TURN_SPAN_M, marks);
}

export const ridingSecondsOf = ({ startedAt, endedAt, breaksMs }) =>
  (endedAt - startedAt - breaksMs) / 1000;

export const rideLogOf = ({ routeId, startedAt, endedAt, riddenM, rerouteCount }, id) => ({
  id,
  routeId,
  startedAt: new Date(startedAt).toISOString(),
  endedAt: new Date(endedAt).toISOString(),
  distanceM: Math.round(riddenM),
  rerouteCount,
});

/** The log of a stored ride that will not be resumed. */
export const unfinishedLogOf = ({ id, route, progress }) =>
  rideLogOf({ ...progress, routeId: route.id, endedAt: endTimeOf(progress, progress.heardAt) }, id);
