// Who may use a way or pass a barrier, and when. https://wiki.openstreetmap.org/wiki/Key:access
import { cleanText } from './cleanText.js';

/** For each vehicle, its keys from the most specific, which wins, to the most general. */
const VEHICLE_KEYS = [
  ['motorcycle', 'motor_vehicle', 'vehicle', 'access'],
  ['motorcar', 'motor_vehicle', 'vehicle', 'access'],
];
const CONDITIONAL_KEYS = [...new Set(VEHICLE_KEYS.flat())].map((key) => `${key}:conditional`);
const OPEN = new Set(['yes', 'permissive', 'designated', 'official', 'public', 'unknown']);
const NEVER_IN_THE_WAY = new Set([
  'border_control',
  'cattle_grid',
  'entrance',
  'height_restrictor',
  'no',
  'toll_booth',
]);

const CLOSING_RULE = /(?:^|;)\s*(?:no|private|destination)\s*@\s*(?:\(([^()]*)\)|([^;]*))/g;
const ABOUT_THE_VEHICLE = /[<>=]/;
const SEASONS = /^(spring|summer|autumn|winter|dry_season|wet_season)(;|$)/;

const rulings = (tags) =>
  VEHICLE_KEYS.map((keys) => tags[keys.find((key) => key in tags)]?.trim().toLowerCase());

/** Whether anyone may pass on a motorcycle and in a car. "Destination only" is not enough. */
export const isPublic = (tags) => rulings(tags).every((ruling) => !ruling || OPEN.has(ruling));

/** When a way or gate is closed, in words that follow "Closed": "Oct–May". Otherwise null. */
export function closureOf(tags) {
  const periods = new Set();
  for (const key of CONDITIONAL_KEYS) {
    if (!tags[key]) continue;
    for (const [, bracketed, bare] of cleanText(tags[key]).matchAll(CLOSING_RULE)) {
      const period = (bracketed ?? bare).trim().replace(/\s*-\s*/g, '–');
      if (period && !ABOUT_THE_VEHICLE.test(period)) periods.add(period);
    }
  }
  if (periods.size > 0) return [...periods].join('; ');
  if (!tags.seasonal || tags.seasonal === 'no') return null;
  if (!SEASONS.test(tags.seasonal)) return 'part of the year';
  return `outside ${cleanText(tags.seasonal).replaceAll('_', ' ').replace(/;\s*/g, ', ')}`;
}

const isShut = (tags) => !isPublic(tags) || (tags.locked === 'yes' && !closureOf(tags));

/** Whether a barrier could stop a rider. Whether it does is for the router to say. */
export function mayBlock(tags) {
  if (isShut(tags)) return true;
  return !NEVER_IN_THE_WAY.has(tags.barrier) && !rulings(tags).every(Boolean) && !closureOf(tags);
}

export const barrierTraits = (tags) => ({
  blocks: mayBlock(tags),
  shut: isShut(tags),
  closure: closureOf(tags),
});
