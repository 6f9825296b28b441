// What a way's tags say about it as a road to ride.
import { closureOf, isPublic } from './access.js';
import { cleanText } from './cleanText.js';

const MAIN_CLASSES = ['trunk', 'primary', 'secondary'];
const MINOR_CLASSES = ['tertiary', 'unclassified', 'residential'];
const OFFERED_CLASSES = new Set([...MAIN_CLASSES, ...MINOR_CLASSES]);
const STREET_CLASSES = new Set([...OFFERED_CLASSES, 'motorway', 'living_street', 'road']);

const PAVED =
  /^(paved|asphalt|chipseal|concrete|paving_stones|sett|cobblestone|bricks?|metal|metal_grid|wood)(:|$)/;
const NEEDS_CLEARANCE = new Set(['very_bad', 'horrible', 'very_horrible', 'impassable']);
const CIRCLES = new Set(['roundabout', 'circular', 'jughandle']);
const DIRECTIONS = new Map([
  ['yes', 1],
  ['true', 1],
  ['1', 1],
  ['-1', -1],
  ['reverse', -1],
]);

/** Whether a way makes a junction where it meets a road, as a path or a driveway does not. */
export const isStreet = ({ highway }) => STREET_CLASSES.has(highway) || highway.endsWith('_link');

/** Most roads have no surface tag, and in the offered classes most of those are paved. */
function isPaved({ surface, tracktype, smoothness, '4wd_only': fourWheelDrive }) {
  if (NEEDS_CLEARANCE.has(smoothness) || fourWheelDrive === 'yes') return false;
  if (!surface) return !tracktype || tracktype === 'grade1';
  return surface.split(';').every((part) => PAVED.test(part.trim().toLowerCase()));
}

const isThroughRoad = (tags) =>
  OFFERED_CLASSES.has(tags.highway) &&
  !CIRCLES.has(tags.junction) &&
  !tags.service &&
  tags.area !== 'yes' &&
  tags.oneway !== 'reversible';

/** The traits of a way that may be offered, or null. `direction` is 0 for a two-way road. */
export function roadTraits(tags) {
  if (!isThroughRoad(tags) || !isPaved(tags) || !isPublic(tags)) return null;
  return {
    roadClass: tags.highway,
    name: cleanText(tags.name),
    ref: cleanText(tags.ref),
    direction: DIRECTIONS.get(tags.oneway) ?? 0,
    closure: closureOf(tags),
    surfaceUnknown: !tags.surface && MINOR_CLASSES.includes(tags.highway),
  };
}
