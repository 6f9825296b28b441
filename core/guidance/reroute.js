// Asking for a new line through the roads and stops that are left, and taking it.
import { pointOf, toPoint } from '../geometry.js';
import { MAX_PICKS } from '../limits.js';
import { finishOf } from '../waypoints.js';
import { barrierAhead, targetsBeyond } from './barriers.js';
import { createCourse } from './course.js';
import { measuredHeadingOf } from './fixes.js';
import { entryShareOf, isOpen, placePicks, restOfRoad } from './picks.js';
import { locate, placeRider, riderOnLine } from './progress.js';
import { hasSetOff } from './skip.js';
import { nameStops, placeStops } from './stops.js';
import { changeTarget, courseFits, openTargetsOf } from './targets.js';

const REROUTE_GAP_MS = 10_000;
/** Past this, a reply starts from somewhere that the rider has long left. */
const GIVE_UP_MS = 30_000;
/** A barrier further along a road than this is closure enough. */
const LAST_SHARE = 0.95;

export const needsNewLine = (session) =>
  session.offRoute || !courseFits(session, session.track.alongM) || Boolean(barrierAhead(session));

/** A road that was left out for lying beyond a barrier may be the way back from it. */
const isClosed = ({ status, closedFrom, cutOffAtM }) =>
  status === 'skipped' && cutOffAtM === undefined && !(closedFrom > LAST_SHARE);

/** On the line, the line knows better than a fix which road the rider is on, and which way it runs. */
function originOf(session) {
  const { position, motion, track } = session;
  const onLine = track.fix === position && hasSetOff(session) && riderOnLine(session);
  const heading = onLine ? (measuredHeadingOf(position) ?? onLine.heading) : motion.headingDeg;
  return {
    ...pointOf(onLine || position),
    ...(heading !== null && { heading: Math.round(heading) % 360 }),
  };
}

function requestFor(session, targets, entryShares) {
  const { route, picks, barriers } = session;
  function restOf(pick) {
    const i = picks.indexOf(pick);
    const rest = restOfRoad(pick, route.segments[i], pick.closedFrom ?? entryShares[i]);
    return { segmentId: pick.id, entry: toPoint(rest[0]), exit: toPoint(rest.at(-1)) };
  }
  function waypointsOf({ state, segmentId, stopIndex }) {
    if (!segmentId) return pointOf(route.stops[stopIndex].place);
    const { entry, exit } = restOf(state);
    // A ring's two ends do not tell which way round it goes.
    return [
      { ...entry, segmentId, reversed: state.backwards },
      { ...exit, segmentId },
    ];
  }
  // A closed pass is often the quickest way on. The part already ridden stays open, as the way back.
  const skipped = picks.filter(isClosed);
  // With no departure time, the server keeps off the roads that are closed now.
  return {
    waypoints: [originOf(session), ...targets.flatMap(waypointsOf), pointOf(finishOf(route))],
    closed: [
      ...skipped.map(restOf),
      ...barriers.slice(-MAX_PICKS).map(({ polyline }) => ({ polyline })),
    ],
    optimise: false,
    links: route.links,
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
  const targets = openTargetsOf(session);
  const entryShares = picks.map((pick, i) => entryShareOf(pick, route.segments[i]));
  const stopIndexes = targets.flatMap(({ stopIndex }) => stopIndex ?? []);
  const asked = { id: now, fix: position, entryShares, stopIndexes };
  return {
    session: { ...session, askedAt: now, pending: asked },
    effects: [{ type: 'reroute', id: now, request: requestFor(session, targets, entryShares) }],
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

export function takeFailure(session, { id, refusal }) {
  const { pending } = session;
  if (pending?.id !== id) return session;
  const failure = {
    code: refusal?.code,
    segmentId: refusal?.segmentId ?? undefined,
    stopIndex: pending.stopIndexes[refusal?.stopIndex],
  };
  return { ...session, pending: null, failure };
}

function withLine(session, reply) {
  const { pending, route, picks, stops, barriers } = session;
  const labels = pending.stopIndexes.map((i) => route.stops[i].place.label);
  const course = createCourse({
    polyline: reply.polyline,
    maneuvers: nameStops(reply.maneuvers, labels),
    notices: reply.notices,
    from: pointOf(pending.fix),
  });
  const taken = {
    ...session,
    course,
    picks: placePicks(picks, route.segments, course, reply.segments, pending.entryShares),
    stops: placeStops(stops, reply.stops ?? [], pending.stopIndexes),
    barriers: barriers.map((barrier) => ({ ...barrier, untilM: null })),
    rerouteCount: session.rerouteCount + 1,
    pending: null,
    failure: null,
  };
  return placeRider(taken, 0, pending.fix);
}

export function takeReply(session, { id, reply }) {
  if (session.pending?.id !== id) return session;
  const taken = withLine(session, reply);
  const unused = { ...session, pending: null, failure: null };
  // A road or a stop that was finished while the reply was on its way is not ridden to again.
  const isOutdated =
    taken.picks.some((pick) => !isOpen(pick) && pick.startM !== null) ||
    taken.stops.some((stop) => !isOpen(stop) && stop.atM !== null);
  if (isOutdated) return unused;

  const beyond = targetsBeyond(taken, openTargetsOf(taken));
  if (beyond.length === 0) return locate(taken, session.position);
  const cutOff = { status: 'skipped', cutOffAtM: session.riddenM };
  return beyond.reduce((left, target) => changeTarget(left, target, cutOff), unused);
}
