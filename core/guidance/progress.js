// What a fix does to a session: the rider is followed, found again, or seen to have left the line.
import { metresBetween, projectOnEdge, toCoordinate } from '../geometry.js';
import { errorOf, isAccurate } from './fixes.js';
import { creditLinks, creditPicks } from './picks.js';
import { cuesFrom } from './prompts.js';
import { FIXES_TO_REJOIN, sightingOf } from './rejoin.js';
import { OFF_ROUTE_M, follow, trackAt } from './tracker.js';

const FIXES_TO_LEAVE = 3;
const BESIDE_M = 30;
const ODOMETER_STRIDE_M = 60;

const ON_LINE = { offRoute: false, strayCount: 0, sighting: null };

/** Puts the rider at a known place on the session's course, last seen at a fix (or null). */
export const placeRider = (session, alongM, fix) => ({
  ...session,
  ...ON_LINE,
  ...cuesFrom(session.course, alongM),
  track: trackAt(alongM, fix),
  joinedM: alongM,
  countedTo: fix,
});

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
  const strideM = session.countedTo ? metresBetween(session.countedTo, fix) : 0;
  if (session.countedTo && strideM < ODOMETER_STRIDE_M) return session;
  return { ...session, riddenM: session.riddenM + strideM, countedTo: fix };
}

/** On the line, the rider keeps to the plan. Off it, nobody is sent back to a road just ridden. */
function leaveLine(session) {
  const { picks, route, course, joinedM, track } = session;
  return { ...session, picks: creditLinks(picks, route.segments, course, joinedM, track.alongM) };
}

function stray(before, fix) {
  const isLeaving = !before.offRoute && before.strayCount + 1 === FIXES_TO_LEAVE;
  const session = isLeaving ? leaveLine(before) : before;
  const sighting = sightingOf(session, fix);
  if (sighting?.count >= FIXES_TO_REJOIN) {
    const { firstM, alongM } = sighting;
    const picks = creditPicks(session.picks, Math.min(firstM, alongM), alongM);
    return placeRider({ ...countStride(session, fix), picks }, alongM, fix);
  }
  const strayCount = session.strayCount + 1;
  const offRoute = session.offRoute || strayCount >= FIXES_TO_LEAVE;
  return { ...(offRoute ? countStride(session, fix) : session), sighting, strayCount, offRoute };
}

export function locate(session, fix) {
  const track = session.offRoute ? null : follow(session.course, session.track, fix);
  if (track) return advance(session, track);
  if (!isAccurate(fix) || (!session.offRoute && isOnWayToRoad(session, fix))) {
    return { ...session, strayCount: 0, sighting: null };
  }
  return stray(session, fix);
}
