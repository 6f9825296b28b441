// Guidance as a pure function: step(session, event) gives the next session and what to do about it.
// docs/guidance.md lists the events and the effects.
import { hasArrived } from './arrival.js';
import { barrierAhead } from './barriers.js';
import { endTimeOf, noteAbsence, noteMovement } from './breaks.js';
import { createCourse } from './course.js';
import { NO_MOTION, isUsable, updateMotion } from './fixes.js';
import { noticesFor } from './notices.js';
import { createPicks, isVisited, placePicks } from './picks.js';
import { locate, placeRider } from './progress.js';
import { cue } from './prompts.js';
import { askIfDue, dropIfUseless, needsNewLine, takeFailure, takeReply } from './reroute.js';
import { hasSetOff, takeSkip } from './skip.js';
import { nameStops } from './stops.js';
import { isAllDone } from './targets.js';

const GPS_LOST_MS = 15_000;
/** Fixes can come twice or out of order. One far older than that means a clock was set back. */
const LATE_FIX_MS = 60_000;

export const IDLE = { state: 'idle' };

export const isUnderWay = ({ state }) => ['guiding', 'offroute', 'rerouting'].includes(state);

/** What a session needs, beside its route and its course's plan, to go on after a restart. */
export function progressOf(session) {
  const { picks, stops, barriers, joinedM, riddenM, rerouteCount } = session;
  const { startedAt, heardAt, moved, breaksMs } = session;
  const { alongM, fix } = session.track;
  const times = { startedAt, heardAt, moved, breaksMs };
  return { picks, stops, barriers, alongM, fix, joinedM, riddenM, rerouteCount, ...times };
}

function resume({ route, course, progress, online, now }) {
  const { alongM, fix, joinedM = alongM, ...totals } = progress;
  const session = {
    // A new ride has none of these yet, and one from version 1 never had.
    stops: [],
    barriers: [],
    moved: { at: progress.heardAt ?? now, riddenM: progress.riddenM },
    breaksMs: 0,
    ...totals,
    state: 'guiding',
    routeId: route.id,
    route,
    course,
    online,
    lastFix: null,
    position: null,
    motion: NO_MOTION,
    heardAt: now,
    gpsLost: false,
    leftAt: null,
    askedAt: null,
    pending: null,
    failure: null,
  };
  return { ...placeRider(session, alongM, fix), joinedM };
}

function start({ route, online, now }) {
  if (route.status !== 'built') throw new Error('Only a built route can be ridden.');
  const { polyline, origin, segments, spans, stops = [] } = route;
  const labels = stops.map(({ place }) => place.label);
  const maneuvers = nameStops(route.maneuvers, labels);
  const course = createCourse({ polyline, maneuvers, from: origin });
  const progress = {
    picks: placePicks(createPicks(segments), segments, course, spans),
    stops: stops.map(({ atM }) => ({ status: 'open', atM })),
    alongM: 0,
    fix: null,
    startedAt: now,
    riddenM: 0,
    rerouteCount: 0,
  };
  return resume({ route, course, progress, online, now });
}

const finish = (session, state, now) => ({
  ...session,
  state,
  pending: null,
  endedAt: endTimeOf(session, now),
});

function takeFix(session, { fix, now }) {
  const lateMs = session.lastFix ? session.lastFix.ts - fix.ts : -1;
  if (lateMs >= 0 && lateMs < LATE_FIX_MS) return session;
  if (!isUsable(fix)) return { ...session, lastFix: fix, strayCount: 0, sighting: null };
  const found = noteAbsence(session, fix);
  const motion = updateMotion(found.motion, fix);
  const heard = { ...found, lastFix: fix, position: fix, motion, heardAt: now };
  const located = noteMovement(locate(heard, fix), now);
  return hasArrived(located, session.position, fix) ? finish(located, 'arrived', now) : located;
}

/** A round trip with nothing left to ride before it has begun is called off: nobody arrives. */
function skip(before, event) {
  const session = takeSkip(before, event);
  const isEmpty = session.route.tripType === 'roundtrip' && isAllDone(session);
  if (!isEmpty || hasSetOff(session) || session.picks.some(isVisited)) return session;
  return { ...finish(session, 'ended', event.now), isCalledOff: true };
}

const HANDLERS = {
  fix: takeFix,
  tick: (session) => session,
  connection: (session, { online }) => ({ ...session, online }),
  rerouted: takeReply,
  rerouteFailed: takeFailure,
  skip,
  end: (session, { now }) => finish(session, 'ended', now),
};

function settle(before, handled, now) {
  const gpsLost = now - handled.heardAt >= GPS_LOST_MS;
  let session = dropIfUseless({ ...handled, gpsLost }, now);
  const effects = noticesFor(before, session);
  const apply = (result) => {
    session = result.session;
    effects.push(...result.effects);
  };
  const isFollowed = session.position && !session.offRoute && session.strayCount === 0;
  if (isFollowed && !barrierAhead(session)) apply(cue(session));
  // Leaving the route is a state of its own: the request goes out with the next event.
  if (needsNewLine(session) && session.offRoute === before.offRoute) apply(askIfDue(session, now));
  const state = session.pending ? 'rerouting' : session.offRoute ? 'offroute' : 'guiding';
  return { session: { ...session, state }, effects };
}

export function step(session, event) {
  if (event.type === 'start') return { session: start(event), effects: [] };
  if (event.type === 'resume') {
    return { session: resume({ ...event, course: createCourse(event.plan) }), effects: [] };
  }
  if (!isUnderWay(session)) return { session, effects: [] };

  const handled = HANDLERS[event.type](session, event);
  if (isUnderWay(handled)) return settle(session, handled, event.now);
  const notices = handled.state === 'arrived' ? [{ type: 'notice', code: 'arrived' }] : [];
  return { session: handled, effects: [...notices, { type: 'finished' }] };
}
