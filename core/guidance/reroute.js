// Asking for a new line through the roads that are left, and taking it.
import { pointOf, toPoint } from '../geometry.js';
import { finishOf } from '../waypoints.js';
import { createCourse } from './course.js';
import { courseFits, entryShareOf, isOpen, placePicks, restOfRoad } from './picks.js';
import { locate, placeRider } from './progress.js';

const REROUTE_GAP_MS = 10_000;
/** Past this, a reply starts from somewhere that the rider has long left. */
const GIVE_UP_MS = 30_000;

export const needsNewLine = ({ offRoute, picks, track }) =>
  offRoute || !courseFits(picks, track.alongM);

function requestFor({ route, picks, motion, position }, entryShares) {
  const origin = pointOf(position);
  if (motion.headingDeg !== null) origin.heading = Math.round(motion.headingDeg) % 360;
  const restsOf = (status) =>
    picks.flatMap((pick, i) => {
      if (pick.status !== status) return [];
      const rest = restOfRoad(pick, route.segments[i], entryShares[i]);
      return { segmentId: pick.id, entry: toPoint(rest[0]), exit: toPoint(rest.at(-1)) };
    });
  const roads = restsOf('open').flatMap(({ segmentId, entry, exit }) =>
    [entry, exit].map((end) => ({ ...end, segmentId })),
  );
  return {
    waypoints: [origin, ...roads, pointOf(finishOf(route))],
    // A closed pass is often the quickest way on. The part already ridden stays open, as the way back.
    closed: restsOf('skipped'),
    optimise: false,
    avoidHighways: route.avoidHighways,
    avoidTolls: route.avoidTolls,
  };
}

/** Asks for a new line if one is needed, and allowed: online, and at most once per 10 s. */
export function askIfDue(session, now) {
  const { pending, online, position, gpsLost, askedAt, picks, route } = session;
  // A clock that was set back must not hold re-routes up.
  const isTooSoon = askedAt !== null && Math.abs(now - askedAt) < REROUTE_GAP_MS;
  if (pending || !online || !position || gpsLost || isTooSoon) return { session, effects: [] };
  const entryShares = picks.map((pick, i) => entryShareOf(pick, route.segments[i]));
  return {
    session: { ...session, askedAt: now, pending: { id: now, fix: position, entryShares } },
    effects: [{ type: 'reroute', id: now, request: requestFor(session, entryShares) }],
  };
}

/** Forgets a request that is no longer needed, or that will not be answered in time. */
export function dropIfUseless(session, now) {
  if (!session.pending && !session.failure) return session;
  if (!needsNewLine(session)) return { ...session, pending: null, failure: null };
  if (!session.online) return { ...session, pending: null };
  return now - session.askedAt > GIVE_UP_MS && session.pending
    ? takeFailure(session, { id: session.pending.id })
    : session;
}

export function takeFailure(session, { id, segmentId = null }) {
  if (session.pending?.id !== id) return session;
  return { ...session, pending: null, failure: { segmentId } };
}

export function takeReply(session, { id, reply }) {
  const { pending, route, position } = session;
  if (pending?.id !== id) return session;
  const course = createCourse({
    polyline: reply.polyline,
    maneuvers: reply.maneuvers,
    from: pointOf(pending.fix),
  });
  const picks = placePicks(
    session.picks,
    route.segments,
    course,
    reply.segments,
    pending.entryShares,
  );
  // A road that was finished or skipped while the reply was on its way is not ridden again.
  if (picks.some((pick) => !isOpen(pick) && pick.startM !== null)) {
    return { ...session, pending: null };
  }
  const rerouteCount = session.rerouteCount + 1;
  const taken = { ...session, course, picks, rerouteCount, pending: null, failure: null };
  return locate(placeRider(taken, 0, pending.fix), position);
}
