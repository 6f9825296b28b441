// What a rider can leave out, and what that does to a session.
import { barrierOn, stretchAhead } from './barriers.js';
import { streetAt } from './course.js';
import { isMoving } from './fixes.js';
import { shareAt } from './picks.js';
import { changeTarget, isSameTarget, openTargetsOf, targetsOf } from './targets.js';

const SET_OFF_M = 100;

export const hasSetOff = ({ riddenM }) => riddenM >= SET_OFF_M;

const isOnLine = ({ position, track, offRoute }) => !offRoute && position && track.fix === position;

const roadUnder = (session) =>
  targetsOf(session).find(
    ({ startM, endM }) => session.track.alongM >= startM && session.track.alongM < endM,
  );

const nameAhead = (session) =>
  roadUnder(session)?.name ??
  streetAt(session.course, session.currentManeuver, session.track.alongM);

const choiceOf = ({ name, segmentId, stopIndex }) => ({ name, segmentId, stopIndex });

/** Whether a choice is a pick or a stop, and not just the road ahead. */
export const isTarget = ({ segmentId, stopIndex }) =>
  segmentId !== undefined || stopIndex !== undefined;

/**
 * What Skip may mean, the likeliest first. Each has a `name`, and the fields of a `skip` event:
 * a `segmentId`, a `stopIndex`, or neither for the road just ahead.
 */
export function skipChoices(session) {
  const open = openTargetsOf(session);
  const culprit = session.failure && open.find((target) => isSameTarget(target, session.failure));
  if (culprit) return [choiceOf(culprit)];
  const next = open.slice(0, 1).map(choiceOf);
  if (!isOnLine(session) || !stretchAhead(session)) return next;
  const under = roadUnder(session);
  if (under && open[0] && isSameTarget(under, open[0])) return next;
  const ahead = choiceOf({ name: nameAhead(session) });
  const mayBeBarred = hasSetOff(session) && !isMoving(session.position) && !open[0]?.isMissed;
  return mayBeBarred ? [ahead, ...next] : [...next, ahead];
}

/** A reply that is on its way knows nothing of this, so it is not waited for. */
export function takeSkip(before, choice) {
  const session = { ...before, pending: null, failure: null };
  const under = roadUnder(session);
  const isHere = !isTarget(choice) || (under && isSameTarget(under, choice));
  const stretch = isHere && isOnLine(session) && stretchAhead(session);
  if (!stretch) return changeTarget(session, choice, { status: 'skipped' });

  const barriers = [...session.barriers, barrierOn(session.course, stretch, nameAhead(session))];
  const closedFrom = under && shareAt(under.state, stretch[0]);
  return changeTarget({ ...session, barriers }, under ?? {}, { status: 'skipped', closedFrom });
}
