// What a way's tags say about it as a road to offer.
import { metresPer } from '../../../core/units.js';
import { cleanText } from '../../osm/cleanText.js';
import { nodeVerdict, wayVerdict } from '../../policy/verdicts.js';

const MAIN_CLASSES = ['trunk', 'primary', 'secondary'];
const MINOR_CLASSES = ['tertiary', 'unclassified', 'residential'];
const CLASSIFIED = new Set([...MAIN_CLASSES, 'tertiary']);
const OFFERED_CLASSES = new Set([...MAIN_CLASSES, ...MINOR_CLASSES]);
const STREET_CLASSES = new Set([...OFFERED_CLASSES, 'motorway', 'living_street', 'road']);
const TOWN_KPH = 50;
const SLOW_KPH = 30;
const KM_PER_MILE = metresPer('mi') / 1000;
const CIRCLES = new Set(['roundabout', 'circular', 'jughandle']);

/** Whether a way makes a junction where it meets a road, as a path or a driveway does not. */
const isStreet = ({ highway = '' }) => STREET_CLASSES.has(highway) || highway.endsWith('_link');

const isGoodRoad = (verdict) => verdict?.access === 'open' && !verdict.rough && !verdict.ford;

const isThroughRoad = (tags) =>
  OFFERED_CLASSES.has(tags.highway) && !CIRCLES.has(tags.junction) && !tags.service;

/** In km/h, or NaN where the map gives none. `DE:urban` and `DE:zone30` are signs too. */
function speedLimitOf({ maxspeed = '' }) {
  const number = maxspeed.endsWith(':urban') ? TOWN_KPH : Number(maxspeed.match(/\d+/)?.[0]);
  return maxspeed.includes('mph') ? Math.floor((number * KM_PER_MILE) / 10) * 10 : number;
}

function isBuiltUp(tags) {
  const hasKerbs = tags.lit === 'yes' || /^(both|left|right|yes|separate)$/.test(tags.sidewalk);
  return hasKerbs && (tags.highway === 'residential' || speedLimitOf(tags) <= TOWN_KPH);
}

/** The traits of a way that may be offered, or null. `direction` is 0 for a two-way road. */
export function roadTraits(tags) {
  const verdict = wayVerdict(tags);
  if (!isThroughRoad(tags) || !isGoodRoad(verdict)) return null;
  return {
    roadClass: tags.highway,
    name: cleanText(tags.name),
    ref: cleanText(tags.ref),
    direction: verdict.direction,
    closure: verdict.closure,
    toll: verdict.toll,
    classified: CLASSIFIED.has(tags.highway),
    builtUp: isBuiltUp(tags),
    slow: speedLimitOf(tags) <= SLOW_KPH,
    surfaceUnknown: !tags.surface && MINOR_CLASSES.includes(tags.highway),
  };
}

/**
 * What the catalogue keeps of a way, or null for nothing. `connects` is true where riders may pass
 * from one road to another.
 */
export function describeWay(tags) {
  const verdict = wayVerdict(tags);
  const street = isStreet(tags);
  const connects = isGoodRoad(verdict) && tags.highway !== 'service';
  if (!street && !connects && !verdict?.closure) return null;
  return { street, connects, closure: verdict?.closure, traits: roadTraits(tags) };
}

export function barrierTraits(tags) {
  const verdict = nodeVerdict(tags);
  if (!verdict) return undefined;
  const shut = verdict.access !== 'open' || verdict.ford;
  return { blocks: shut || verdict.mayBeShut, shut, closure: verdict.closure };
}
