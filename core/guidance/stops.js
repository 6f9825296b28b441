// Which of a route's stops have been reached. A stop holds its place on the course (`atM`), and
// has a status as a pick does.
import { isOpen } from './picks.js';

const AT_STOP_M = 30;

/** `places` are the stops of a built line, in order, and `indexes` say which stop each one is. */
export const placeStops = (stops, places, indexes) =>
  stops.map((stop, i) => ({ ...stop, atM: places[indexes.indexOf(i)]?.atM ?? null }));

export const isStopBehind = (stop, alongM) =>
  isOpen(stop) && (stop.atM === null || alongM > stop.atM + AT_STOP_M);

/** Counts the stops between two distances along the course as reached. */
export function creditStops(stops, fromM, toM) {
  const isReached = (stop) =>
    isOpen(stop) && !isStopBehind(stop, fromM) && toM >= stop.atM - AT_STOP_M;
  if (!stops.some(isReached)) return stops;
  return stops.map((stop) => (isReached(stop) ? { ...stop, status: 'visited' } : stop));
}

export const fitsStop = (stop, alongM) =>
  isOpen(stop)
    ? !isStopBehind(stop, alongM)
    : stop.status === 'visited' || stop.atM === null || alongM >= stop.atM;

/** The router does not know what its stops are called. */
export function nameStops(maneuvers, labels) {
  const left = [...labels];
  return maneuvers.map((one) => (one.type === 'stop' ? { ...one, name: left.shift() } : one));
}
