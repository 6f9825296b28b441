// A place's importance is the number of digits in its population, or what stands in for that.
// It orders search results and decides which names a map shows.
import { metresBetween } from '../../core/geometry.js';
import { keyOf, wordsOf } from './searchText.js';

export const PASS_IMPORTANCE = 2.7;
export const DESTINATION_IMPORTANCE = 2;
export const STREET_IMPORTANCE = 1.5;
/** Fuel, food and lodging. */
export const SERVICE_IMPORTANCE = 1.4;
export const SETTLEMENT_KINDS = ['city', 'town', 'village'];

/** Whether the map shows its name, and text may say that something else is there. */
export const isLandmark = ({ kind }) => kind === 'pass' || SETTLEMENT_KINDS.includes(kind);

export const isDestination = ({ kind }) => kind === 'viewpoint' || kind === 'attraction';

export const importanceOf = (population) => Math.min(7.5, Math.log10(Math.max(30, population)));

/** A million people show from zoom 2, ten thousand from 7, and a hamlet from 12. */
export const labelZoomOf = (importance) => Math.max(0, Math.round((7 - importance) * 2.3));

/** About how far a settlement spreads from its centre. */
export const reachM = ({ importance }) => 200 * 10 ** (importance / 3.5);

/** Whether a bundled city and an imported place are one settlement, perhaps in two languages. */
export function isSameSettlement(city, place) {
  if (!SETTLEMENT_KINDS.includes(place.kind)) return false;
  const apartM = metresBetween(city, place);
  if (apartM > 10_000) return false;
  if (apartM < reachM(city) / 4 && Math.abs(city.importance - place.importance) < 0.5) return true;
  return keyOf(wordsOf(city.name)) === keyOf(wordsOf(place.name));
}
