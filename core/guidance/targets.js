// What a ride is for: its picked roads and its stops, seen as one list.
import { fitsPick, isLeftBehind, isOpen } from './picks.js';
import { fitsStop, isStopBehind } from './stops.js';

/**
 * In their planned order. Each has a `name`, a `segmentId` or a `stopIndex`, its `state` in the
 * session, its stretch of the course, and whether the course `fits` it from the rider's place on.
 */
export function targetsOf({ route, picks, stops, track: { alongM } }) {
  const roads = picks.map((pick, i) => ({
    segmentId: pick.id,
    name: route.segments[i].name,
    plannedM: (route.spans[i].startM + route.spans[i].endM) / 2,
    state: pick,
    startM: pick.startM,
    endM: pick.endM,
    isMissed: isLeftBehind(pick, alongM),
    fits: fitsPick(pick, alongM),
  }));
  const places = stops.map((stop, i) => ({
    stopIndex: i,
    name: route.stops[i].place.label,
    plannedM: route.stops[i].atM,
    state: stop,
    startM: stop.atM,
    endM: stop.atM,
    isMissed: isStopBehind(stop, alongM),
    fits: fitsStop(stop, alongM),
  }));
  return [...roads, ...places].sort((a, b) => a.plannedM - b.plannedM);
}

export const openTargetsOf = (session) => targetsOf(session).filter(({ state }) => isOpen(state));

export const isSameTarget = (a, b) => a.segmentId === b.segmentId && a.stopIndex === b.stopIndex;

/** Changes the state of one open target. */
export function changeTarget(session, { segmentId, stopIndex }, changes) {
  const change = (state, isMeant) => (isMeant && isOpen(state) ? { ...state, ...changes } : state);
  return {
    ...session,
    picks: session.picks.map((pick) => change(pick, pick.id === segmentId)),
    stops: session.stops.map((stop, i) => change(stop, i === stopIndex)),
  };
}

export const isAllDone = ({ picks, stops }) => !picks.some(isOpen) && !stops.some(isOpen);

/** Whether the course from a place on takes in every open target, and leads to no other. */
export const courseFits = ({ picks, stops }, alongM) =>
  picks.every((pick) => fitsPick(pick, alongM)) && stops.every((stop) => fitsStop(stop, alongM));
