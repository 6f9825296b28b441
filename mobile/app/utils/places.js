import { isRoad } from '../../../core/route.js';

/** Stops are lettered, since the roads are numbered. */
export const stopLetter = (index) => String.fromCharCode('A'.charCodeAt(0) + index);

/** Each stop's number or letter, as its pin on the map has it. */
export function marksOf({ stops }) {
  const seen = { road: 0, place: 0 };
  return stops.map((stop) => (isRoad(stop) ? ++seen.road : stopLetter(seen.place++)));
}
