import { metresBetween } from '../../core/geometry.js';
import { MAX_PLACE_TEXT_LENGTH } from '../../core/limits.js';
import { placeAtCoordinates } from './coordinates.js';
import { describePlace } from './describePlace.js';
import { findByName } from './findByName.js';
import { importanceOf, isLandmark, SETTLEMENT_KINDS } from './importance.js';
import { plainWordOf } from './plainWords.js';
import { bestOf, isConvincing, scoreAround, SLIP } from './rankPlaces.js';
import { typedWordsOf } from './readings.js';
import { mendSlip } from './slips.js';
import { findLargest, findNearest } from './store.js';

const MAX_RESULTS = 8;
const NEAREST_TOWN_M = 30_000;
/** The centre of a hamlet may be someone's door. */
const MIN_TOWN_IMPORTANCE = importanceOf(100);

async function findDespiteSlip(db, text, near) {
  const wordLists = typedWordsOf(text);
  const results = await findByName(db, wordLists, near);
  if (results.some(isConvincing)) return results;
  const guesses = await findByName(db, await mendSlip(db, wordLists[0]), near);
  return [...results, ...guesses.map((guess) => ({ ...guess, score: guess.score + SLIP }))];
}

async function findNearestOf(db, kinds, near) {
  return near ? findNearest(db, near, { kinds, count: MAX_RESULTS }) : [];
}

/** "Hotel Ordino" is a hotel of that name, one that is just called Ordino, or any hotel there. */
async function findBesidePlainWord(db, { kinds, rest }, near) {
  const results = await findDespiteSlip(db, rest, near);
  const landmarks = results.filter(({ place, isWhole }) => isWhole && isLandmark(place));
  const town = bestOf(landmarks, 1)[0]?.place;
  const around = await findNearestOf(db, kinds, town);
  return [
    ...results.filter(({ place }) => kinds.includes(place.kind)),
    ...around
      .filter((place) => metresBetween(place, town) < NEAREST_TOWN_M)
      .map((place) => ({ place, score: scoreAround(place, town, near) })),
  ];
}

async function geocode(db, pasted, near) {
  const spot = placeAtCoordinates(pasted);
  if (spot) return [spot];

  const text = pasted.slice(0, MAX_PLACE_TEXT_LENGTH);
  const plain = plainWordOf(text);
  if (plain && !plain.rest) {
    const nearest = await findNearestOf(db, plain.kinds, near ?? (await findLargest(db)));
    return nearest.map((place) => describePlace(place));
  }
  const results = await Promise.all([
    findDespiteSlip(db, text, near),
    plain ? findBesidePlainWord(db, plain, near) : [],
  ]);
  return bestOf(results.flat(), MAX_RESULTS).map(({ place, house }) => describePlace(place, house));
}

async function nearestTown(db, near) {
  const wanted = { kinds: SETTLEMENT_KINDS, minImportance: MIN_TOWN_IMPORTANCE, count: 1 };
  const [town] = await findNearest(db, near, wanted);
  return town && metresBetween(town, near) <= NEAREST_TOWN_M ? describePlace(town) : null;
}

/**
 * `geocode(text, near?)` gives the places that text may mean, best first. `nearestTown(near)` gives
 * the centre of an imported town or village, or null.
 */
export const createPlaces = (db) => ({
  geocode: (text, near) => geocode(db, text, near),
  nearestTown: (near) => nearestTown(db, near),
});
