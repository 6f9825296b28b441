// What the rider is told besides the maneuvers.
import { barrierAhead } from './barriers.js';
import { needsNewLine } from './reroute.js';
import { targetsOf } from './targets.js';

/** The router's notices that are news on the way. The rest were shown when the route was built. */
const WARNINGS = [
  'closed_road_used',
  'closed',
  'unpaved',
  'ford',
  'ferry',
  'private',
  'toll',
  'highway',
];

export const warningsIn = (notices = []) =>
  WARNINGS.filter((warning) => notices.some(({ code }) => code === warning));

export const missedTarget = (session) => targetsOf(session).find(({ isMissed }) => isMissed);

/** What was skipped, but still lies on a line that cannot be replaced now; or nothing. */
export function skippedInVain(session) {
  if (session.online && !session.failure) return undefined;
  const isInVain = ({ state, fits }) => state.status === 'skipped' && !fits;
  return barrierAhead(session) ?? targetsOf(session).find(isInVain);
}

const notice = (code, details) => ({ type: 'notice', code, ...details });

function targetNotices(before, after) {
  const earlier = targetsOf(before);
  return targetsOf(after).flatMap(({ name, state, stopIndex }, i) => {
    if (state.status === earlier[i].state.status) return [];
    if (state.cutOffAtM !== undefined) return notice('cutOff', { name });
    const isReached = stopIndex !== undefined && state.status === 'visited';
    return isReached ? notice('stopReached', { name }) : [];
  });
}

function lineNotices(before, after) {
  const known = warningsIn(before.course.plan.notices);
  const warnings = warningsIn(after.course.plan.notices).filter((code) => !known.includes(code));
  return warnings.length > 0 ? [notice('newLine', { warnings })] : [];
}

function misfitNotices(before, after) {
  const notices = [];
  const missed = missedTarget(after);
  if (missed && !missedTarget(before)) {
    notices.push(notice(missed.segmentId ? 'missedRoad' : 'missedStop'));
  }
  const inVain = skippedInVain(after);
  if (inVain && inVain.name !== skippedInVain(before)?.name) notices.push(notice('stillOnLine'));
  return notices;
}

/** The notices for one step. Most steps have none, and must cost next to nothing. */
export function noticesFor(before, after) {
  const notices = [];
  const isAnswered = before.pending && !after.pending;
  if (after.gpsLost !== before.gpsLost) notices.push(notice(after.gpsLost ? 'gpsLost' : 'gpsBack'));
  if (after.offRoute && !before.offRoute) notices.push(notice('offRoute'));
  if (after.stops !== before.stops || isAnswered) notices.push(...targetNotices(before, after));
  if (after.course !== before.course) notices.push(...lineNotices(before, after));
  if (needsNewLine(after)) notices.push(...misfitNotices(before, after));
  return notices;
}
