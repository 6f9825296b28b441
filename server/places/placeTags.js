// What the tags of map objects mean to the gazetteer.
import { MAX_PLACE_TEXT_LENGTH } from '../../core/limits.js';
import { cleanText } from '../osm/cleanText.js';
import {
  DESTINATION_IMPORTANCE,
  importanceOf,
  isDestination,
  PASS_IMPORTANCE,
  SERVICE_IMPORTANCE,
} from './importance.js';

const MAX_NUMBER_LENGTH = 20;
const MAX_NAME_LENGTH = MAX_PLACE_TEXT_LENGTH - MAX_NUMBER_LENGTH - 1;
const MAX_OTHER_NAMES = 12;

/** `population` is a guess for where none is recorded. Only a postal place gives streets a town. */
const SETTLEMENTS = new Map([
  ['city', { kind: 'city', population: 100_000, isPostal: true }],
  ['town', { kind: 'town', population: 8000, isPostal: true }],
  ['village', { kind: 'village', population: 500, isPostal: true }],
  ['borough', { kind: 'village', population: 500 }],
  ['suburb', { kind: 'village', population: 200, isDistrict: true }],
  ['hamlet', { kind: 'village', population: 60 }],
]);
const STREET =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|road|service|pedestrian|track)$/;
const OTHER_NAME = /^((alt|int|loc|short|official)_name|name:(en|de|fr|es|it))$/;

/** By kind, the tags of somewhere to stop or to ride to. The first that fits counts. */
const SPOTS = Object.entries({
  fuel: { amenity: 'fuel' },
  lodging: { tourism: 'hotel motel guest_house hostel chalet camp_site caravan_site' },
  cafe: { amenity: 'cafe ice_cream' },
  food: { amenity: 'restaurant fast_food pub biergarten' },
  viewpoint: { tourism: 'viewpoint' },
  attraction: {
    tourism: 'attraction museum theme_park zoo alpine_hut',
    landuse: 'winter_sports',
    site: 'piste',
    leisure: 'resort nature_reserve',
    historic: 'castle monastery ruins',
    natural: 'peak beach cape cave_entrance',
    waterway: 'waterfall dam',
    water: 'lake reservoir',
  },
}).flatMap(([kind, tags]) =>
  Object.entries(tags).map(([key, values]) => ({ kind, key, values: values.split(' ') })),
);
export const SPOT_KEYS = [...new Set(SPOTS.map(({ key }) => key))];
/** How near a road must come to a saddle, and to the edge of a destination. */
const SADDLE_REACH_M = 50;
export const DESTINATION_REACH_M = 500;

/** Short enough for a label. Empty where there is no text. */
const tidy = (text, maxLength = MAX_NAME_LENGTH) => cleanText(text?.slice(0, maxLength));

function otherNames(tags, ...more) {
  const names = Object.keys(tags).flatMap((key) => (OTHER_NAME.test(key) ? tags[key] : []));
  return [...more, ...names]
    .flatMap((list = '') => list.split(';'))
    .filter(Boolean)
    .slice(0, MAX_OTHER_NAMES);
}

/** A settlement or a pass, or null. With `roadWithinM`, it counts only if a road is that near. */
export function landmarkOf(tags) {
  const settlement = SETTLEMENTS.get(tags.place);
  const isPass = tags.mountain_pass === 'yes';
  const name = (settlement || isPass || tags.natural === 'saddle') && tidy(tags.name);
  if (!name) return null;
  const names = { name, otherNames: otherNames(tags), isIn: tidy(tags.is_in) || null };
  if (!settlement) {
    const pass = { ...names, kind: 'pass', importance: PASS_IMPORTANCE };
    return isPass ? pass : { ...pass, roadWithinM: SADDLE_REACH_M };
  }

  const { kind, population: guess, isPostal, isDistrict } = settlement;
  const population = parseInt(tags.population?.replace(/[ ,.'](?=\d{3})/g, ''), 10) || null;
  const importance = importanceOf((!isDistrict && population) || guess);
  return { ...names, kind, importance, isPostal, hasPopulation: population !== null };
}

function spotKindOf(tags) {
  const kind = SPOTS.find(({ key, values }) => values.includes(tags[key]))?.kind;
  const isLake = tags.natural === 'water' && !tags.water;
  const isVenue = tags.leisure === 'sports_centre' && /skiing|motor/.test(tags.sport);
  return kind ?? (isLake || isVenue ? 'attraction' : null);
}

/** Fuel, food, lodging or a destination, or null. Only fuel is worth a stop without a name. */
export function spotOf(tags) {
  const kind = spotKindOf(tags);
  if (!kind || tags.disused === 'yes') return null;
  const name = tidy(
    tags.name ?? tags.brand ?? (kind === 'fuel' ? (tags.operator ?? 'Fuel station') : ''),
  );
  if (!name) return null;
  const spot = { kind, name, otherNames: otherNames(tags, tags.brand) };
  return isDestination(spot)
    ? { ...spot, importance: DESTINATION_IMPORTANCE, roadWithinM: DESTINATION_REACH_M }
    : { ...spot, importance: SERVICE_IMPORTANCE };
}

/** A road's names, or null. One with no name goes by its ref. */
export function streetOf(tags) {
  if (!STREET.test(tags.highway)) return null;
  const name = tidy(tags.name ?? tags.ref);
  return name ? { name, otherNames: otherNames(tags, tags.ref) } : null;
}

/** A house number and its street (or its hamlet, where that has no street names), or null. */
export function addressOf(tags) {
  if (!tags['addr:housenumber']) return null;
  const name = tidy(tags['addr:street'] ?? tags['addr:place']);
  const numbers = tags['addr:housenumber']
    .split(/[;,]/)
    .map((number) => tidy(number, MAX_NUMBER_LENGTH))
    .filter((number) => /\d/.test(number));
  return name ? { name, numbers, city: tidy(tags['addr:city']) } : null;
}
