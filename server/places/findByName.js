import { metresBetween } from '../../core/geometry.js';
import { whereWords } from './describePlace.js';
import { reachM } from './importance.js';
import { bestOf, HOUSE_IN_OTHER_TOWN, scoreMatch, scoreNearTown } from './rankPlaces.js';
import { readingsOf } from './readings.js';
import { areAmong, keyOf, prefixesOf } from './searchText.js';
import { findMatches, LANDMARKS, STREETS } from './store.js';
import { worldCityNames } from './worldCities.js';

const MAX_TOWNS_PER_READING = 5;
const MAX_TOWN_NAME_WORDS = 5;
/** Spare matches, for those that the rest of the text then rules out. */
const MATCHES_PER_LOOKUP = 12;
const MATCHES_PER_LOOKUP_WITH_WHERE = 40;

/** Runs each distinct look-up once, and returns the matches for each list of look-ups. */
async function lookUp(db, lists, numbers) {
  const distinct = new Map(lists.flat().map((lookup) => [JSON.stringify(lookup), lookup]));
  const rows = await findMatches(db, [...distinct.values()], numbers);
  const found = new Map([...distinct.keys()].map((id, i) => [id, rows[i]]));
  const { citiesFor } = await worldCityNames();
  return lists.map((lookups) =>
    lookups.flatMap((lookup) => [
      ...found.get(JSON.stringify(lookup)),
      ...(lookup.tier === LANDMARKS && !lookup.isLocal ? citiesFor(lookup.prefix) : []),
    ]),
  );
}

/** Looks both everywhere and round `near`, so that neither the large nor the near is missed. */
function lookupsFor(prefixes, tiers, near, count) {
  const scopes = near ? [false, true] : [false];
  return prefixes.flatMap((prefix) =>
    tiers.flatMap((tier) => scopes.map((isLocal) => ({ prefix, tier, near, isLocal, count }))),
  );
}

/** For each reading, the settlements that its `where` may name: "Vaduz", or "Lemoyne PA". */
async function findTowns(db, readings, near) {
  const guesses = readings.flatMap((reading) =>
    reading.where.slice(0, MAX_TOWN_NAME_WORDS).map((_, i) => {
      const [name, area] = [reading.where.slice(0, i + 1), reading.where.slice(i + 1)];
      const prefixes = area.length > 0 || reading.isNameLast ? [keyOf(name)] : prefixesOf(name);
      return { reading, prefixes, town: { name, key: keyOf(name), where: area, skipped: 0 } };
    }),
  );
  const lists = guesses.map(({ prefixes }) =>
    lookupsFor(prefixes, [LANDMARKS], near, MATCHES_PER_LOOKUP),
  );
  const found = await lookUp(db, lists);
  const towns = new Map(readings.map((reading) => [reading, []]));
  for (const [i, { reading, town }] of guesses.entries()) {
    for (const match of found[i]) {
      if (town.where.length > 0 && !areAmong(town.where, whereWords(match.place), true)) continue;
      towns.get(reading).push({ place: match.place, score: scoreMatch(match, town, near) });
    }
  }
  return readings.map((reading) =>
    bestOf(towns.get(reading), MAX_TOWNS_PER_READING).map(({ place }) => place),
  );
}

function lookupsOfReading({ name, key, passKey, where, number, isNameLast }, towns, near) {
  const prefixes = isNameLast ? prefixesOf(name) : [key];
  const tiers = number ? [STREETS] : [LANDMARKS, STREETS];
  const count = where.length > 0 ? MATCHES_PER_LOOKUP_WITH_WHERE : MATCHES_PER_LOOKUP;
  const inTown = ({ lng, lat }) =>
    lookupsFor(prefixes, tiers, { lng, lat }, MATCHES_PER_LOOKUP).filter(({ isLocal }) => isLocal);
  return [
    ...lookupsFor(prefixes, tiers, near, count),
    ...(passKey ? lookupsFor([passKey], [LANDMARKS], near, count) : []),
    ...towns.flatMap(inTown),
  ];
}

/**
 * The matches that lie where a reading says. Of those with one name, the best fit comes first:
 * for Triesen, its own Landstrasse beats the house with the right number in Triesenberg.
 */
function resultsOfReading(reading, matches, towns, near) {
  const { where, number, isNameLast } = reading;
  const results = [];
  const bestFits = new Map();
  for (const match of matches) {
    const { place, key } = match;
    // In "CG-3" and "Route 66", the number is part of the name.
    if (number && key.startsWith(reading.key) && /\d/.test(key[reading.key.length])) continue;
    if (number && place.kind !== 'street') continue;
    const known = where.length > 0 ? whereWords(place) : [];
    const isAround = (town) =>
      town.placeId !== place.placeId && metresBetween(place, town) < 2000 + 2 * reachM(town);
    const town = place.isImported && towns.find(isAround);
    const fit = [areAmong(where, known), areAmong(where, known, !isNameLast), !!town].indexOf(true);
    if (fit < 0) continue;
    bestFits.set(key, Math.min(fit, bestFits.get(key) ?? fit));
    const score = scoreMatch(match, reading, near) + (fit === 2 ? scoreNearTown(place, town) : 0);
    const isWhole = key.startsWith(reading.key) || key === reading.passKey;
    results.push({ place, score, house: place.numbers?.[number], isWhole, key, fit });
  }
  return results.flatMap((result) => {
    if (result.fit === bestFits.get(result.key)) return result;
    return result.house ? { ...result, score: result.score + HOUSE_IN_OTHER_TOWN } : [];
  });
}

/**
 * What any of some lists of typed words may name, as `{ place, score, house?, isWhole }`. With
 * `isWhole`, no word of the name was cut short.
 */
export async function findByName(db, wordLists, near) {
  const readings = wordLists.flatMap(readingsOf);
  const towns = await findTowns(db, readings, near);
  const numbers = [...new Set(readings.map(({ number }) => number).filter(Boolean))];
  const lists = readings.map((reading, i) => lookupsOfReading(reading, towns[i], near));
  const found = await lookUp(db, lists, numbers);
  return readings.flatMap((one, i) => resultsOfReading(one, found[i], towns[i], near));
}
