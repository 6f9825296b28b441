// Valhalla first turns tags into facts of its own, with a Lua script that knows every tag and vehicle.
// That takes over a third of a build. The policy writes few kinds of tag, so this does the same for
// those. The test beside it holds the two to the same tiles.
import { metresPer } from '../../../core/units.js';

/**
 * The script that Valhalla runs instead. A node with no tags lets all pass. Every vehicle goes where a
 * car does, since Valhalla joins a ferry to the main roads only by a path that all of them can take.
 */
export const PASS_THROUGH_SCRIPT = `
  function nodes_proc(facts) facts.access_mask = facts.access_mask or 2047 return 0, facts end
  function rels_proc(facts) return 0, facts end
  function ways_proc(facts)
    ${['motorcycle', 'moped', 'truck', 'bus', 'taxi', 'hov']
      .map(
        (mode) =>
          `facts.${mode}_forward, facts.${mode}_backward = facts.auto_forward, facts.auto_backward`,
      )
      .join('\n')}
    return 0, facts, 0, 0
  end`;

/** Each road class by its number, with its speed in km/h. Other roads are of the last. */
const CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
];
const CLASS_KPH = [105, 90, 75, 60, 50, 40, 35, 25];
const TRACK_KPH = 5;
const FERRY_CLASS = 2;
const USES = { road: 0, track: 3, alley: 5, living_street: 10, service: 11, other: 40 };
const RESTRICTIONS = [
  ...['no_left_turn', 'no_right_turn', 'no_straight_on', 'no_u_turn'],
  ...['only_right_turn', 'only_left_turn', 'only_straight_on', 'no_entry', 'no_exit', 'no_turn'],
];
/** Pedestrians, bicycles and wheelchairs. */
const NO_MOTORS_MASK = '262';

const yes = (isSo) => (isSo ? 'true' : undefined);
const wholeNumber = (text) => Number(/^\d+/.exec(text)?.[0]);

function speedOf(text) {
  const kph = Math.round(wholeNumber(text) * (text.endsWith('mph') ? metresPer('mi') / 1000 : 1));
  return kph >= 10 ? kph : undefined;
}

const lanesOf = (text) => (wholeNumber(text) <= 15 ? wholeNumber(text) : undefined);

/** For the tags that Valhalla does not read as they are: the name of the fact, and its value. */
const WAY_FACTS = new Map([
  [
    'maxspeed',
    ['max_speed', (text) => (text === 'none' ? 'unlimited' : text === 'walk' ? 5 : speedOf(text))],
  ],
  ['maxspeed:advisory', ['advisory_speed', speedOf]],
  ['maxspeed:practical', ['average_speed', speedOf]],
  ['maxspeed:forward', ['forward_speed', speedOf]],
  ['maxspeed:backward', ['backward_speed', speedOf]],
  ['lanes', ['lanes', lanesOf]],
  ['lanes:forward', ['forward_lanes', lanesOf]],
  ['lanes:backward', ['backward_lanes', lanesOf]],
  ['bridge', ['bridge', (text) => yes(/^(yes|1)$/.test(text))]],
  ['tunnel', ['tunnel', (text) => yes(/^(yes|1|building_passage)$/.test(text))]],
  ['toll', ['toll', yes]],
  ['oneway', ['oneway', yes]],
  ['motor_vehicle', ['private', yes]],
]);

function useOf({ highway, service }) {
  if (highway === 'track' || highway === 'living_street') return USES[highway];
  if (service === 'alley') return USES.alley;
  if (highway === 'service') return USES.service;
  return service ? USES.other : USES.road;
}

export function wayFacts(tags) {
  const { highway, route, junction, oneway } = tags;
  const facts = {};
  function add(name, value) {
    if (value !== undefined) facts[name] = String(value);
  }
  for (const key in tags) {
    const [name, read] = WAY_FACTS.get(key) ?? [key, String];
    add(name, read(tags[key]));
  }

  const known = highway ? CLASSES.indexOf(highway.replace('_link', '')) : FERRY_CLASS;
  const roadClass = known < 0 ? CLASSES.length : known;
  add('road_class', roadClass);
  add('default_speed', highway === 'track' ? TRACK_KPH : CLASS_KPH[roadClass]);
  add('use', useOf(tags));
  add('link', yes(highway?.endsWith('_link')));
  add('ferry', yes(route === 'ferry'));
  add('rail', yes(route === 'shuttle_train'));
  add('roundabout', yes(junction === 'roundabout' || junction === 'circular'));
  add('tagged_internal_intersection', yes(junction === 'intersection'));
  add('oneway_reverse', yes(oneway === '-1'));
  if (oneway !== '-1') facts.auto_forward = 'true';
  if (oneway !== 'yes') facts.auto_backward = 'true';
  return facts;
}

export function nodeFacts(tags) {
  const { barrier, access, highway, direction } = tags;
  const facts = { ...tags };
  if (barrier) facts[barrier] = 'true';
  if (access === 'private') facts.private = 'true';
  if (access || tags.motor_vehicle) facts.tagged_access = '1';
  if (tags.motor_vehicle === 'no') facts.access_mask = NO_MOTORS_MASK;

  const signalFaces = tags['traffic_signals:direction'];
  if (/^(forward|backward)$/.test(signalFaces)) facts[`${signalFaces}_signal`] = 'true';
  if (highway === 'traffic_signals' && tags.name) facts.junction = 'named';
  if (highway === 'stop' || highway === 'give_way') {
    const sign = highway === 'stop' ? 'stop' : 'yield';
    if (/^(forward|both)$/.test(direction)) facts[`forward_${sign}`] = 'true';
    if (/^(backward|reverse|both)$/.test(direction)) facts[`backward_${sign}`] = 'true';
    const facesNoRoad = direction && !facts[`forward_${sign}`] && !facts[`backward_${sign}`];
    if (facesNoRoad && !tags[highway]) delete facts.highway;
  }
  return facts;
}

/** Null for a kind of restriction that Valhalla does not know. */
export function relationFacts(tags) {
  const kind = RESTRICTIONS.indexOf(tags.restriction);
  return kind < 0 ? null : { ...tags, restriction: String(kind) };
}
