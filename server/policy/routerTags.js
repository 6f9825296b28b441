// The policy's verdicts as tags for Valhalla, which is given no others to judge by.
//
// Its motorcycle costing knows no fords, and can only dislike gravel by the metre. So each verdict
// borrows a kind of way or node that it does avoid, and that a trace can tell from the others.
import { driveSide } from '@rapideditor/country-coder';
import { isToll, nodeVerdict, wayVerdict } from './verdicts.js';

/** The keys that can make a node matter to the policy or the router. */
export const NODE_KEYS = ['barrier', 'ford', 'highway'];

const WAY_KEYS =
  /^(highway|route|duration|name|ref|int_ref|junction(:ref)?|bridge|tunnel|layer|driving_side|maxspeed(:(forward|backward|advisory|practical))?|(turn:)?lanes(:(forward|backward))?|destination(:.+)?)$/;
const SIGNS = /^(traffic_signals|stop|give_way|motorway_junction)$/;
const SIGN_KEYS = /^(highway|name|ref|exit_to|direction|stop|give_way|traffic_signals:direction)$/;
/** On these, Valhalla would overlook the `service` tag. `road` is of the same class. */
const LOWEST_CLASS = /^(track|service|living_street)$/;
const TRACK_KPH = '15';

const only = (tags, keys) =>
  Object.fromEntries(Object.entries(tags).filter(([key]) => keys.test(key)));

/** The tags of a way in the router's map, or null to leave it out. */
export function routerWayTags(tags, nodeTags) {
  const verdict = wayVerdict(tags);
  if (!verdict) return null;
  const { access, direction, rough, ford } = verdict;
  const given = only(tags, WAY_KEYS);
  if (direction !== 0) given.oneway = direction > 0 ? 'yes' : '-1';
  if (isToll(verdict, nodeTags)) given.toll = 'yes';
  // Valhalla enters such a way only at the ends of a trip, or where nothing else connects.
  if (access === 'private' || rough || ford) given.motor_vehicle = 'destination';
  if (!tags.highway) return given;

  given.surface = ford ? 'grass' : rough ? 'gravel' : 'asphalt';
  if (tags.highway === 'track') given.maxspeed = TRACK_KPH;
  if (access === 'private') {
    given.service = 'private';
    if (LOWEST_CLASS.test(tags.highway)) given.highway = 'road';
  } else if (tags.highway === 'residential') {
    // The penalty for entering an alley keeps routes out of housing estates.
    given.service = 'alley';
  }
  return given;
}

/** The tags of a node in the router's map, or null for none. */
export function routerNodeTags(tags) {
  const verdict = nodeVerdict(tags);
  if (verdict?.access === 'shut') return { barrier: 'sump_buster', motor_vehicle: 'no' };
  if (verdict?.access === 'private') return { barrier: 'gate', access: 'private' };
  if (verdict?.ford) return { barrier: 'bollard', access: 'private' };
  // Both cost a short halt.
  if (verdict?.mayBeShut || tags.barrier === 'border_control') return { barrier: 'border_control' };
  return SIGNS.test(tags.highway ?? '') ? only(tags, SIGN_KEYS) : null;
}

/** Only turn restrictions matter. One for cars binds motorcycles too. */
export function routerRelationTags(tags) {
  if (!/^restriction(:(motorcar|motorcycle|motor_vehicle))?$/.test(tags.type ?? '')) return null;
  const restriction =
    tags['restriction:motorcycle'] ??
    tags['restriction:motorcar'] ??
    tags['restriction:motor_vehicle'] ??
    tags.restriction ??
    // The router is not told the time, so a turn that is banned at some times is never taken.
    tags['restriction:conditional']?.match(/^((?:no|only)_\w+)\s*@[^<>]*$/)?.[1];
  const excepted = (vehicle) => tags.except?.includes(vehicle);
  const isExempt = excepted('motor_vehicle') || (excepted('motorcar') && excepted('motorcycle'));
  return restriction && !isExempt ? { type: 'restriction', restriction } : null;
}

/** 'left' or 'right', from bundled borders, since most extracts lack their own. */
export const drivingSideAt = (coordinate) => driveSide(coordinate) ?? 'right';

/** What `hazardsOn` needs of a trace_attributes reply. */
export const HAZARD_ATTRIBUTES = [
  'edge.use',
  'edge.surface',
  'edge.unpaved',
  'edge.toll',
  'node.type',
];

/** Reads the verdicts back from a traced edge and the node at its end, as notice codes. */
export function hazardsOn({ use, surface, unpaved, toll, end_node: node }) {
  const isFord = surface === 'path';
  return {
    unpaved: Boolean(unpaved) && !isFord,
    ford: isFord || node?.type === 'bollard',
    private: use === 'other' || node?.type === 'gate' || node?.type === 'sump_buster',
    toll: Boolean(toll),
  };
}
