// The roads under a leg. Its steps say too little: one step may pass through many streets, and
// does not tell a junction from a bend with a driveway.
import { encodeLine } from '../../../core/polyline.js';
import { costingFor } from './costing.js';
import { orNull, reversesAt, VALHALLA_PRECISION } from './leg.js';

const ATTRIBUTES = [
  ...['names', 'road_class', 'traversability', 'begin_shape_index'].map((name) => `edge.${name}`),
  ...['driveability', 'road_class', 'use'].map((name) => `node.intersecting_edge.${name}`),
];
const CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'service_other',
];
const MOTOR_USES = /road|ramp|turn_channel|track|alley|driveway|culdesac|living_street|parking/;

/** The higher, the less important. */
const rankOf = (edge) => CLASSES.indexOf(edge.road_class);

const sideRanksOf = (node) =>
  (node?.intersecting_edges ?? [])
    .filter(({ driveability, use }) => /both|forward/.test(driveability) && MOTOR_USES.test(use))
    .map(rankOf);

async function trace(engine, line, from, to) {
  const reply = await engine
    .traceAttributes({
      ...costingFor(),
      encoded_polyline: encodeLine(line.slice(from, to + 1), VALHALLA_PRECISION),
      shape_match: 'edge_walk',
      filters: { action: 'include', attributes: ATTRIBUTES },
    })
    .catch(orNull);
  return reply?.edges.map((edge, i) => ({
    at: from + edge.begin_shape_index,
    names: edge.names ?? [],
    rank: rankOf(edge),
    oneWay: edge.traversability !== 'both',
    sideRanks: sideRanksOf(reply.edges[i - 1]?.end_node),
  }));
}

/**
 * The road from each junction to the next, or null where the router cannot say. `at` is its first
 * index in the leg's line, and `sideRanks` rank the other roads that could be taken there.
 */
export async function roadsAlong(engine, leg) {
  if (leg.lengthM === 0) return null;
  // A walk along the roads cannot turn round in the middle of one.
  const turns = leg.steps
    .map((step) => step.begin_shape_index)
    .filter((at) => reversesAt(leg, leg.marks[at]));
  const cuts = [...new Set([0, ...turns, leg.line.length - 1])];
  const parts = await Promise.all(
    cuts.slice(1).map((to, i) => trace(engine, leg.line, cuts[i], to)),
  );
  return parts.includes(undefined) ? null : parts.flat();
}
