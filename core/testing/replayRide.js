// Plays a simulated rider against the engine, and judges the engine by where the rider really was.
import { projectOnLine, sliceLine } from '../geometry.js';
import { needsNewLine } from '../guidance/reroute.js';
import { IDLE, isUnderWay, step } from '../guidance/session.js';
import { createRider } from '../guidance/simulator.js';
import { summarise } from '../guidance/summary.js';

const REPLY_S = 2;
const PATIENCE_S = 60;
/** The arrival distance, plus three standard deviations of 15 m and a second of riding. */
const EARLY_M = 100;
const AHEAD_M = 30;
/** A maneuver reached sooner than this after a dropout or a new line could not be warned of. */
const NOTICE_S = 4;
/** A maneuver may stay on screen for 20 m, and noise may hide the rider for some more. */
const BEHIND_M = 100;

const isNearStart = ({ line }, { coordinate }) =>
  projectOnLine(coordinate, sliceLine(line, 0, 150)).offM < 10;

/** Maneuvers that the rider passed unwarned, or that left the screen before the rider got there. */
function judgeManeuvers(watch, session, truth, effects) {
  if (watch.course !== session.course) {
    Object.assign(watch, { course: session.course, next: 1, spoken: new Set(), heardS: 0 });
  }
  for (const { type, maneuver } of effects) {
    if (type !== 'maneuver') continue;
    if (watch.spoken.has(maneuver.index)) watch.repeated.push(maneuver);
    watch.spoken.add(maneuver.index);
  }
  // Astray, a rider may pass a maneuver a second time, and hear it again.
  if (truth.alongM === null) return watch.spoken.clear();
  const { maneuvers } = session.course;
  for (; maneuvers[watch.next]?.atM <= truth.alongM; watch.next++) {
    if (watch.heardS < NOTICE_S) continue;
    watch.passed++;
    if (!watch.spoken.has(watch.next)) watch.skipped.add(maneuvers[watch.next]);
  }
  const dismissed = maneuvers[session.currentManeuver - 1];
  if (dismissed?.index > 0 && dismissed.atM > truth.alongM + AHEAD_M) watch.skipped.add(dismissed);
}

/** Whether the screen shows a maneuver that is long over, or has dropped one that is not. */
function isMisshown({ maneuvers }, { maneuver }, alongM) {
  const overAtM = (one) => one.exitAtM ?? one.atM;
  const before = maneuvers[maneuver.index - 1];
  return alongM > overAtM(maneuver) + BEHIND_M || (before && alongM < overAtM(before) - AHEAD_M);
}

/**
 * `reroute(request)` gives a reply or null. `detourAt(session, truth)` may give a wrong turn to
 * take: a line, or true for the simulator's own. `faultIn(session, summary, alongM)` may find a
 * wrong 'instruction' or 'street' on the screen. Other options are the simulator's.
 */
export async function replayRide(route, { reroute, detourAt, faultIn, ...options }) {
  let { session } = step(IDLE, { type: 'start', route, online: true, now: 0 });
  const rider = createRider(session.course.line, options);
  const watch = { skipped: new Set(), repeated: [], passed: 0 };
  const result = { falseReroutes: 0, wrongTurns: 0, fixes: 0, trail: [], misshown: [] };
  let asked = null;
  let isOnRoads = false;

  const send = (event) => {
    const truth = rider.truth();
    const { course } = session;
    const next = step(session, { ...event, now: truth.ts });
    session = next.session;
    // A rider on real roads who has already passed the new line's first turn rides on.
    const canJoin = () => !isOnRoads || truth.alongM !== null || isNearStart(session.course, truth);
    if (session.course !== course && canJoin()) rider.follow(session.course.line);
    for (const effect of next.effects.filter(({ type }) => type === 'reroute')) {
      asked = { ...effect, dueTs: truth.ts + REPLY_S * 1000 };
      if (truth.alongM !== null) result.falseReroutes++;
    }
    judgeManeuvers(watch, session, rider.truth(), next.effects);
  };

  for (let waitedS = 0; isUnderWay(session) && waitedS < 2 * PATIENCE_S;) {
    const fix = rider.ride();
    const truth = rider.truth();
    result.trail.push(truth.coordinate);
    watch.heardS = fix ? watch.heardS + 1 : 0;
    if (fix) result.fixes++;
    send(fix ? { type: 'fix', fix } : { type: 'tick' });
    if (watch.heardS > NOTICE_S && truth.alongM !== null && session.state === 'guiding') {
      const summary = summarise(session);
      const fault = isMisshown(session.course, summary, truth.alongM)
        ? 'instruction'
        : faultIn?.(session, summary, truth.alongM);
      if (fault) result.misshown.push({ fault, ...truth, ...summary });
    }
    waitedS = truth.isAtEnd ? waitedS + Number(Boolean(fix)) : 0;

    if (asked?.dueTs <= truth.ts) {
      const { id, request } = asked;
      asked = null;
      const reply = await reroute(request);
      send(reply ? { type: 'rerouted', id, reply } : { type: 'rerouteFailed', id });
    }
    // A detour may have led back to the line, so that no new one was needed.
    const isSeenOnLine = watch.heardS > NOTICE_S && !session.strayCount && !needsNewLine(session);
    if (truth.isAtEnd && rider.truth().alongM === null && isSeenOnLine) {
      rider.follow(session.course.line, Math.max(0, session.track.alongM - AHEAD_M));
      Object.assign(watch, { next: session.nextToSpeak, heardS: 0 });
    }
    const mayStray = session.state === 'guiding' && rider.truth().alongM !== null;
    const detour = mayStray && (await detourAt?.(session, rider.truth()));
    if (detour) {
      isOnRoads = detour !== true;
      rider.takeWrongTurn(isOnRoads ? detour : undefined);
      result.wrongTurns++;
    }
  }

  const { alongM } = rider.truth();
  const arrived = session.state === 'arrived';
  return {
    ...result,
    session,
    arrived,
    arrivedEarly: arrived && alongM !== null && session.course.lengthM - alongM > EARLY_M,
    maneuversPassed: watch.passed,
    skipped: [...watch.skipped],
    repeated: watch.repeated,
  };
}
