// What a rider may do on a way and at a node. No other code reads access, barrier, surface, toll or
// conditional tags, so the catalogue and the router cannot disagree.
import { accessOf, closureOf, gateBans } from './access.js';

const ROAD =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|road|service|track)$/;
const LEADS_NOWHERE = /^(driveway|parking_aisle|drive-through|emergency_access)$/;
const FERRY = /^(ferry|shuttle_train)$/;

const PAVED =
  /^(paved|asphalt|chipseal|concrete|paving_stones|sett|(unhewn_)?cobblestone|bricks?|metal|metal_grid|wood)(:|$)/;
const NEEDS_CLEARANCE = /^(very_bad|horrible|very_horrible)$/;
const ONE_WAY = new Map([
  ['yes', 1],
  ['true', 1],
  ['1', 1],
  ['-1', -1],
  ['reverse', -1],
]);

const NEVER_IN_THE_WAY =
  /^(border_control|cattle_grid|chicane|entrance|height_restrictor|kerb|no|sally_port|toll_booth)$/;
const OPENS = /^(yes|gate|(lift|swing|sliding|hampshire|bump)_gate|sliding_beam|spikes)$/;

const says = (value) => Boolean(value) && value !== 'no';

function tollOf(tags) {
  const values = ['toll:motorcycle', 'toll:motorcar'].map(
    (key) => tags[key] ?? tags['toll:motor_vehicle'] ?? tags.toll,
  );
  if (values.some(says)) return true;
  return values.every(Boolean) ? false : null;
}

/** Many gantries charge only lorries. */
const takesToll = (node) =>
  (node.barrier === 'toll_booth' && tollOf(node) !== false) ||
  (node.highway === 'toll_gantry' && tollOf(node) === true);

/** Whether riders pay on a way, by its verdict or else by the tags of its nodes. */
export const isToll = ({ toll }, nodeTags) => toll ?? Object.values(nodeTags ?? {}).some(takesToll);

/** Most roads have no surface tag, and apart from tracks most of those are paved. */
function isRough(tags) {
  const { highway, surface, tracktype, smoothness = '' } = tags;
  if ([tags['4wd_only'], tags.ice_road, tags.winter_road].some(says)) return true;
  if (NEEDS_CLEARANCE.test(smoothness)) return true;
  if (surface) return !surface.split(';').every((part) => PAVED.test(part.trim().toLowerCase()));
  return tracktype ? tracktype !== 'grade1' : highway === 'track';
}

const isImpassable = (tags) => tags.impassable === 'yes' || tags.smoothness === 'impassable';

const isRoutable = (tags) =>
  (ROAD.test(tags.highway ?? '') || FERRY.test(tags.route ?? '')) &&
  !LEADS_NOWHERE.test(tags.service ?? '') &&
  tags.area !== 'yes' &&
  tags.oneway !== 'reversible' &&
  !isImpassable(tags);

/** Who may use a way whose tags do not say. */
function usualAccess(tags, rough) {
  if (!tags.highway) return tags.foot || tags.bicycle ? 'shut' : 'open';
  // Many countries keep farm tracks for those who have business there.
  const isFarmRoad = tags.highway === 'track' && !rough;
  return isFarmRoad || (tags.hov === 'designated' && !tags['hov:lanes']) ? 'private' : 'open';
}

function signedDirection({ oneway, junction }) {
  return ONE_WAY.get(oneway) ?? (junction === 'roundabout' || junction === 'circular' ? 1 : 0);
}

function judgeWay(tags) {
  if (!isRoutable(tags)) return null;
  const rough = isRough(tags);
  const byDefault = usualAccess(tags, rough);
  const signed = signedDirection(tags);
  const usable = [
    { sign: 1, ...accessOf(tags, { direction: 'forward', byDefault }) },
    { sign: -1, ...accessOf(tags, { direction: 'backward', byDefault }) },
  ].filter(({ sign, access }) => sign !== -signed && access !== 'shut');
  const open = usable.filter(({ access }) => access === 'open');
  const [first, second] = open.length > 0 ? open : usable;
  if (!first) return null;
  return {
    access: first.access,
    direction: second ? 0 : first.sign,
    rough,
    ford: says(tags.ford),
    toll: tollOf(tags),
    closure: closureOf(first.bans, tags),
  };
}

let last = {};

/**
 * `{access, direction, rough, ford, toll, closure}`, or null for a way that no rider may use.
 * `access` is 'open' or 'private'. `direction` is 1 along the way, -1 against it, and 0 for both.
 * `toll` is null where the way's own tags do not say.
 */
export function wayVerdict(tags) {
  // An import asks about each way several times in a row.
  if (tags !== last.tags) last = { tags, verdict: judgeWay(tags) };
  return last.verdict;
}

function barrierVerdict(tags) {
  const isGate = OPENS.test(tags.barrier) || tags.bollard === 'rising';
  const byDefault = isGate || NEVER_IN_THE_WAY.test(tags.barrier) ? 'open' : 'shut';
  const { access, bans } = accessOf(tags, { byDefault });
  const closure = closureOf([...bans, ...gateBans(tags)], tags);
  // A pass's gate is often tagged as locked, with the dates on which it is.
  if ((tags.locked === 'yes' && !closure) || isImpassable(tags)) return { access: 'shut' };
  const isUntagged = accessOf(tags, { byDefault: 'shut' }).access === 'shut';
  return { access, closure, mayBeShut: isGate && isUntagged && !closure };
}

/**
 * `{access, mayBeShut, ford, closure}`, or null for a node that is no barrier or ford.
 * `access` may also be 'shut'. `mayBeShut` marks a gate whose tags do not say who may pass.
 */
export function nodeVerdict(tags) {
  const ford = says(tags.ford) || tags.highway === 'ford';
  if (!tags.barrier && !ford) return null;
  const plain = { access: 'open', mayBeShut: false, closure: null, ford };
  return tags.barrier ? { ...plain, ...barrierVerdict(tags) } : plain;
}
