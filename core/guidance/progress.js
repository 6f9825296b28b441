// What a fix does to a session: the rider is followed, found again, or seen to have left the line.
import { metresBetween, projectOnEdge, toCoordinate } from '../geometry.js';
import { placeAt } from './course.js';
import { TOP_SPEED_MPS, errorOf, isAccurate, isMoving, secondsBetween } from './fixes.js';
import { creditLinks, creditPicks } from './picks.js';
import { cuesFrom } from './prompts.js';
import { FIXES_TO_REJOIN, sightingOf } from './rejoin.js';
import { creditStops } from './stops.js';
import { changeTarget, openTargetsOf } from './targets.js';
import { OFF_ROUTE_M, follow, trackAt } from './tracker.js';

const FIXES_TO_LEAVE = 3;
const BESIDE_M = 30;
const ODOMETER_STRIDE_M = 60;
const WILD_FIX_M = 500;
const PARKED_M = 75;
const NEAR_STOP_M = 100;

const ON_LINE = { offRoute: false, strayCount: 0, sighting: null, absence: null };

/** Puts the rider at a known place on the session's course, last seen at a fix (or null). */
export const placeRider = (session, alongM, fix) => ({
  ...session,
  ...ON_LINE,
  ...cuesFrom(session.course, alongM),
  track: trackAt(alongM, fix),
  joinedM: alongM,
  countedTo: fix,
});

/** The rider's point on the line and `heading`, which is against it until they have turned around. */
export function riderOnLine({ course, track, position, currentManeuver }) {
  const place = placeAt(course, track.alongM);
  const { type, atM } = course.maneuvers[currentManeuver];
  const facesAway = type === 'turn-around' && atM === 0 && !isMoving(position ?? {});
  return facesAway ? { ...place, heading: (place.heading + 180) % 360 } : place;
}

/** Within the off-route distance, yet clearly on another road. One such fix may be noise. */
const isBeside = (previous, track) =>
  Math.min(previous.offM, track.offM) > Math.max(BESIDE_M, 3 * errorOf(track.fix));

function advance(session, track) {
  const previous = session.track;
  return {
    ...session,
    ...ON_LINE,
    track,
    picks: isBeside(previous, track)
      ? session.picks
      : creditPicks(session.picks, previous.alongM, track.alongM),
    stops: creditStops(session.stops, previous.alongM, track.alongM),
    riddenM: session.riddenM + track.alongM - previous.alongM,
    countedTo: track.fix,
  };
}

/** A start in a yard or a car park is joined to the road by a stretch that the line lacks. */
function isOnWayToRoad({ course, track }, fix) {
  if (track.alongM > 0) return false;
  const from = toCoordinate(course.plan.from);
  return projectOnEdge(toCoordinate(fix), from, course.line[0]).offM <= OFF_ROUTE_M;
}

/** Off the line, distance is counted in strides, so that noise at a standstill adds nothing. */
function countStride(session, fix) {
  const { countedTo, riddenM } = session;
  if (!countedTo) return { ...session, countedTo: fix };
  const strideM = metresBetween(countedTo, fix);
  if (strideM < ODOMETER_STRIDE_M) return session;
  const isWild = strideM > WILD_FIX_M + TOP_SPEED_MPS * secondsBetween(countedTo, fix);
  return { ...session, riddenM: riddenM + (isWild ? 0 : strideM), countedTo: fix };
}

/** On the line, the rider keeps to the plan. Off it, nobody is sent back to a road just ridden. */
function leaveLine(session, fix) {
  const { picks, route, course, joinedM, track } = session;
  const credited = creditLinks(picks, route.segments, course, joinedM, track.alongM);
  return { ...session, picks: credited, leftAt: fix };
}

/** A rider may come to the next stop by its car park, or by any other way. */
function reachStop(session, fix) {
  const [next] = openTargetsOf(session);
  const place = session.route.stops?.[next?.stopIndex]?.place;
  const isThere = place && metresBetween(place, fix) <= NEAR_STOP_M;
  return isThere ? changeTarget(session, next, { status: 'visited' }) : session;
}

function rejoin(session, { firstM, alongM }, fix) {
  const unseenM = session.absence?.rodeOn ? Math.max(0, alongM - session.track.alongM) : 0;
  const fromM = Math.min(firstM, alongM - unseenM);
  const credited = {
    ...session,
    picks: creditPicks(session.picks, fromM, alongM),
    stops: creditStops(session.stops, fromM, alongM),
    riddenM: unseenM ? session.riddenM + unseenM : countStride(session, fix).riddenM,
  };
  return placeRider(credited, alongM, fix);
}

function stray(before, fix) {
  const isLeaving = !before.offRoute && before.strayCount + 1 === FIXES_TO_LEAVE;
  const session = reachStop(isLeaving ? leaveLine(before, fix) : before, fix);
  const sighting = sightingOf(session, fix);
  if (sighting?.count >= FIXES_TO_REJOIN) return rejoin(session, sighting, fix);
  const strayCount = session.strayCount + 1;
  if (!session.offRoute && !isLeaving) return { ...session, sighting, strayCount };
  return { ...countStride(session, fix), sighting, strayCount, offRoute: true, absence: null };
}

/** Parked near the line, a rider's fixes drift on and off it. Saying so once is enough. */
const isStillParked = ({ leftAt }, fix) =>
  leftAt && !isMoving(fix) && metresBetween(leftAt, fix) < PARKED_M;

export function locate(session, fix) {
  const { course, offRoute, absence } = session;
  const track = offRoute || absence ? null : follow(course, session.track, fix);
  if (track) return advance(session, track);
  const isExcused =
    !offRoute && !absence && (isOnWayToRoad(session, fix) || isStillParked(session, fix));
  if (isExcused || !isAccurate(fix)) return { ...session, strayCount: 0, sighting: null };
  return stray(session, fix);
}
