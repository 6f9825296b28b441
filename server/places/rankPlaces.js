// Scores are in digits of population: a point is worth a town ten times the size.
import { metresBetween } from '../../core/geometry.js';
import { isSameSettlement } from './importance.js';
import { wordsOf } from './searchText.js';

const POINTS = {
  wholeName: 1.5,
  wholeWord: 0.4,
  midName: -0.9,
  /** "stra" could start "Strasse", and so match "St Petersburg". */
  farFetched: -4,
  /** The server has roads there. */
  imported: 1,
  /** "West Chester" is first a name, and only then a Chester in West Virginia. */
  whereWord: -0.3,
  skippedWord: -1,
  onlyNearTown: -1.5,
  houseFound: 3,
  houseMissing: -1,
};

/** Enough to put it after the typed town's own street. It stays, as some towns are guesses. */
export const HOUSE_IN_OTHER_TOWN = POINTS.houseMissing - POINTS.houseFound - 1;

/** For a name that is one slip from what was typed. */
export const SLIP = -2;

/** Whether a result is so likely that no slip need be looked for. */
export const isConvincing = ({ place, score, isWhole }) =>
  score >= 2 || (isWhole && place.isImported);

/** Costs 0.4 at 5 km, 1.7 at 100 km and 4 at 10,000 km. */
const distanceCost = (place, near) =>
  near ? 1.25 * Math.log10(1 + metresBetween(place, near) / 5000) : 0;

export function scoreMatch({ key, isInner, place }, reading, near) {
  let score = place.importance - distanceCost(place, near);
  if (key === reading.key || key === reading.passKey) score += POINTS.wholeName;
  else if (key.startsWith(reading.key)) score += POINTS.wholeWord;
  if (isInner) score += POINTS.midName;
  if (place.isImported) score += POINTS.imported;
  const [typed] = reading.name;
  if (reading.name.length === 1 && !key.startsWith(typed) && key.indexOf(' ') < 3) {
    if (!wordsOf(place.name).some((word) => word.startsWith(typed))) score += POINTS.farFetched;
  }
  if (reading.number) {
    score += place.numbers?.[reading.number] ? POINTS.houseFound : POINTS.houseMissing;
  }
  return score + reading.where.length * POINTS.whereWord + reading.skipped * POINTS.skippedWord;
}

/** For a place that lies near the typed town, but is filed under another. */
export const scoreNearTown = (place, town) => POINTS.onlyNearTown - distanceCost(place, town);

/** For a hotel near the town in "hotel Ordino". One with that very name comes first. */
export const scoreAround = (place, town, near) =>
  place.importance +
  POINTS.imported +
  POINTS.wholeName +
  POINTS.whereWord -
  distanceCost(place, town) -
  distanceCost(town, near);

/** The best `count` of results `{ place, score }`, each place once. */
export function bestOf(results, count) {
  const best = [];
  for (const result of results.sort((a, b) => b.score - a.score)) {
    const { place } = result;
    if (best.some((other) => other.place.placeId === place.placeId)) continue;
    const twin = best.findIndex(
      ({ place: other }) =>
        !other.isImported !== !place.isImported &&
        (place.isImported ? isSameSettlement(other, place) : isSameSettlement(place, other)),
    );
    if (twin >= 0 && place.isImported) best[twin] = result;
    if (twin < 0 && best.push(result) === count) break;
  }
  return best;
}
