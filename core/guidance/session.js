// Guidance as a pure function: step(session, event) gives the next session and what to do about it.
// docs/guidance.md lists the events and the effects.
import { hasArrived } from './arrival.js';
import { createCourse } from './course.js';
import { NO_MOTION, isUsable, updateMotion } from './fixes.js';
import { createPicks, isLeftBehind, placePicks, skipPick } from './picks.js';
import { locate, placeRider } from './progress.js';
import { cue } from './prompts.js';
import { askIfDue, dropIfUseless, needsNewLine, takeFailure, takeReply } from './reroute.js';

const GPS_LOST_MS = 15_000;
/** Fixes can come twice or out of order. One far older than that means a clock was set back. */
const LATE_FIX_MS = 60_000;

export const IDLE = { state: 'idle' };

export const isUnderWay = ({ state }) => ['guiding', 'offroute', 'rerouting'].includes(state);

/** What a session needs, beside its route and its course's plan, to go on after a restart. */
export function progressOf(session) {
  const { picks, track, joinedM, startedAt, heardAt, riddenM, rerouteCount } = session;
  const { alongM, fix } = track;
  return { picks, alongM, fix, joinedM, startedAt, heardAt, riddenM, rerouteCount };
}

function resume({ route, course, progress, online, now }) {
  const { alongM, fix, joinedM = alongM, ...totals } = progress;
  const session = {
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
    askedAt: null,
    pending: null,
    failure: null,
  };
  return { ...placeRider(session, alongM, fix), joinedM };
}

function start({ route, online, now }) {
  if (route.status !== 'built') throw new Error('Only a built route can be ridden.');
  const { polyline, maneuvers, origin, segments, spans } = route;
  const course = createCourse({ polyline, maneuvers, from: origin });
  const picks = placePicks(createPicks(segments), segments, course, spans);
  const progress = { picks, alongM: 0, fix: null, startedAt: now, riddenM: 0, rerouteCount: 0 };
  return resume({ route, course, progress, online, now });
}

const finish = (session, state, now) => ({ ...session, state, pending: null, endedAt: now });

function takeFix(session, { fix, now }) {
  const lateMs = session.lastFix ? session.lastFix.ts - fix.ts : -1;
  if (lateMs >= 0 && lateMs < LATE_FIX_MS) return session;
  if (!isUsable(fix)) return { ...session, lastFix: fix, strayCount: 0, sighting: null };
  const motion = updateMotion(session.motion, fix);
  const located = locate({ ...session, lastFix: fix, position: fix, motion, heardAt: now }, fix);
  return hasArrived(located, session.position, fix) ? finish(located, 'arrived', now) : located;
}

const HANDLERS = {
  fix: takeFix,
  tick: (session) => session,
  connection: (session, { online }) => ({ ...session, online }),
  rerouted: takeReply,
  rerouteFailed: takeFailure,
  skip: (session, { segmentId }) => ({
    ...session,
    picks: skipPick(session.picks, segmentId),
    failure: null,
  }),
  end: (session, { now }) => finish(session, 'ended', now),
};

const hasLeftPick = ({ picks, track }) => picks.some((pick) => isLeftBehind(pick, track.alongM));

function noticesFor(before, after) {
  const codes = [];
  if (after.gpsLost !== before.gpsLost) codes.push(after.gpsLost ? 'gpsLost' : 'gpsBack');
  if (after.offRoute && !before.offRoute) codes.push('offRoute');
  if (hasLeftPick(after) && !hasLeftPick(before)) codes.push('missedRoad');
  return codes.map((code) => ({ type: 'notice', code }));
}

function settle(before, handled, now) {
  const gpsLost = now - handled.heardAt >= GPS_LOST_MS;
  let session = dropIfUseless({ ...handled, gpsLost }, now);
  const effects = noticesFor(before, session);
  const apply = (result) => {
    session = result.session;
    effects.push(...result.effects);
  };
  if (session.position && !session.offRoute && session.strayCount === 0) apply(cue(session));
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
