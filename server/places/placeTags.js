// What the tags of map objects mean to the gazetteer.
import { MAX_PLACE_TEXT_LENGTH } from '../../core/limits.js';
import { cleanText } from '../osm/cleanText.js';
import { importanceOf, PASS_IMPORTANCE } from './importance.js';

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

/** Short enough for a label. Empty where there is no text. */
const tidy = (text, maxLength = MAX_NAME_LENGTH) => cleanText(text?.slice(0, maxLength));

function otherNames(tags, ...more) {
  const names = Object.keys(tags).flatMap((key) => (OTHER_NAME.test(key) ? tags[key] : []));
  return [...more, ...names]
    .flatMap((list = '') => list.split(';'))
    .filter(Boolean)
    .slice(0, MAX_OTHER_NAMES);
}

/** A settlement or a pass, or null. */
export function landmarkOf(tags) {
  const settlement = SETTLEMENTS.get(tags.place);
  const name = (settlement || tags.mountain_pass === 'yes') && tidy(tags.name);
  if (!name) return null;
  const names = { name, otherNames: otherNames(tags), isIn: tidy(tags.is_in) || null };
  if (!settlement) return { ...names, kind: 'pass', importance: PASS_IMPORTANCE };

  const { kind, population: guess, isPostal, isDistrict } = settlement;
  const population = parseInt(tags.population?.replace(/[ ,.'](?=\d{3})/g, ''), 10) || null;
  const importance = importanceOf((!isDistrict && population) || guess);
  return { ...names, kind, importance, isPostal, hasPopulation: population !== null };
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
