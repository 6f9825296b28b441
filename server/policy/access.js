// Who may use a way or pass a barrier, and when. https://wiki.openstreetmap.org/wiki/Key:access
import { cleanText } from '../osm/cleanText.js';
import { isDated } from './dates.js';

/** For each vehicle, its keys from the most specific, which wins, to the most general. */
const VEHICLE_KEYS = [
  ['motorcycle', 'motor_vehicle', 'vehicle', 'access'],
  ['motorcar', 'motor_vehicle', 'vehicle', 'access'],
];
const ACCESS_KEY = /^(motorcycle|motorcar|motor_vehicle|vehicle|access)(:|$)/;
/** From the most free to the least. */
const LEVELS = ['open', 'private', 'shut'];
const OPEN = /^(yes|permissive|designated|official|public|unknown)$/;
const SHUT = /^(no|agricultural|forestry|emergency|military|psv|bus)$/;

const RULE = /(?:^|;)\s*([\w ]+)@\s*(?:\(([^()]*)\)|([^;]*))/g;
const ABOUT_THE_VEHICLE = /[<>=]|\b(hazmat|hgv|trailer|caravan)\b/;
const SEASONS = /^(spring|summer|autumn|winter|dry_season|wet_season)(;|$)/;

/** Of several values, as in `forestry;destination`, the most free holds. */
function levelOf(value) {
  const parts = value.split(';').map((part) => part.trim().toLowerCase());
  if (parts.some((part) => OPEN.test(part))) return 'open';
  return parts.every((part) => SHUT.test(part)) ? 'shut' : 'private';
}

/** The rules of a `*:conditional` tag. The last, which wins, comes first. */
const rulesOf = (value) =>
  [...cleanText(value).matchAll(RULE)]
    .map(([, ruling, bracketed, bare]) => ({ ruling, when: (bracketed ?? bare).trim() }))
    .filter(({ when }) => when && !ABOUT_THE_VEHICLE.test(when))
    .reverse();

/** A ban holds `when` a condition does, or always if that is null, `unless` one of some others does. */
function accessFor(tags, keys, direction, byDefault) {
  const bans = [];
  const unless = [];
  let access = byDefault;
  for (const key of keys) {
    const conditional = tags[`${key}:conditional`];
    for (const { ruling, when } of conditional ? rulesOf(conditional) : []) {
      if (levelOf(ruling) !== 'open') bans.push({ when, unless: [...unless] });
      else if (isDated(when)) unless.push(when);
    }
    const value = (direction && tags[`${key}:${direction}`]) || tags[key];
    if (!value) continue;
    access = levelOf(value);
    break;
  }
  if (access === 'open' || unless.length === 0) return { access, bans };
  return { access: 'open', bans: [...bans, { when: null, unless }] };
}

/**
 * `{access, bans}` for a motorcycle and a car together, since riders bring both: the stricter holds.
 * `direction` is 'forward' or 'backward' along a way.
 */
export function accessOf(tags, { direction, byDefault = 'open' } = {}) {
  if (!Object.keys(tags).some((key) => ACCESS_KEY.test(key)))
    return { access: byDefault, bans: [] };
  const each = VEHICLE_KEYS.map((keys) => accessFor(tags, keys, direction, byDefault));
  return {
    access: LEVELS.findLast((level) => each.some(({ access }) => access === level)),
    bans: each.flatMap(({ bans }) => bans),
  };
}

/** The bans of a gate that is locked at some times, or has opening hours. */
export function gateBans({ 'locked:conditional': locked, opening_hours: hours }) {
  const bans = rulesOf(locked)
    .filter(({ ruling }) => ruling.trim() === 'yes')
    .map(({ when }) => ({ when, unless: [] }));
  const open = cleanText(hours);
  return open !== '24/7' && isDated(open) ? [...bans, { when: null, unless: [open] }] : bans;
}

/** A semicolon with a space after it parts two bans, so those inside a condition lose theirs. */
const anyOf = (conditions) => conditions.join(' or ').replace(/;\s*/g, ';');

function describeBan({ when, unless }) {
  if (!when) return `outside ${anyOf(unless)}`;
  // In "Mo-Fr; We off", the second part is no ban of its own.
  const dates = /\b(off|closed)\b/.test(when) || unless.length > 0 ? anyOf([when]) : when;
  return unless.length > 0 ? `${dates} except ${anyOf(unless)}` : dates;
}

/**
 * When something is closed, in words that follow "Closed", such as "Oct–May"; or null for never.
 * dates.js reads the same words back.
 */
export function closureOf(bans, { seasonal }) {
  if (bans.length > 0) {
    return [...new Set(bans.map(describeBan))].join('; ').replace(/\s*-\s*/g, '–');
  }
  if (!seasonal || seasonal === 'no') return null;
  if (!SEASONS.test(seasonal)) return 'part of the year';
  return `outside ${cleanText(seasonal).replaceAll('_', ' ').replace(/;\s*/g, ', ')}`;
}
