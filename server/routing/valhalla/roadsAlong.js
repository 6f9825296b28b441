// The roads under a leg. Its steps say too little: one step may pass through many streets, and
// does not tell a junction from a bend with a driveway.
import { distanceM, projectOnEdge } from '../../../core/geometry.js';
import { decodeLine, encodeLine } from '../../../core/polyline.js';
import { HAZARD_ATTRIBUTES, hazardsOn } from '../../policy/routerTags.js';
import { costingFor } from './costing.js';
import { orNull, reversesAt, VALHALLA_PRECISION } from './leg.js';

const SAME_SPOT_M = 0.2;
const VIA_M = 5;
const ATTRIBUTES = [
  'shape',
  'edge.roundabout',
  ...HAZARD_ATTRIBUTES,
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
export const RANKS = Object.fromEntries(CLASSES.map((name, rank) => [name, rank]));

export const codesOf = (flags) => Object.keys(flags).filter((code) => flags[code]);

const sideRanksOf = (node) =>
  (node?.intersecting_edges ?? [])
    .filter(({ driveability, use }) => /both|ward/.test(driveability) && MOTOR_USES.test(use))
    .map(rankOf);

/** Valhalla adds a coordinate at each location passed through, and then cannot walk its own line. */
export function withoutVias(line, vias = []) {
  if (vias.length === 0) return line;
  const inLine = line.filter(
    (at, i) =>
      line[i + 1] && i > 0 && projectOnEdge(at, line[i - 1], line[i + 1]).offM < SAME_SPOT_M,
  );
  const added = vias.map((via) =>
    inLine
      .filter((at) => distanceM(at, via) < VIA_M)
      .reduce((best, at) => (best && distanceM(best, via) < distanceM(at, via) ? best : at), null),
  );
  return line.filter((at) => !added.includes(at));
}

async function trace(engine, { line, vias }, from, to) {
  const walked = withoutVias(line.slice(from, to + 1), vias);
  const reply = await engine
    .traceAttributes({
      ...costingFor(),
      encoded_polyline: encodeLine(walked, VALHALLA_PRECISION),
      shape_match: 'walk_or_snap',
      filters: { action: 'include', attributes: ATTRIBUTES },
    })
    .catch(orNull);
  if (!reply) return null;
  const shape = decodeLine(reply.shape, VALHALLA_PRECISION);
  const roads = [];
  let at = from;
  for (const [i, edge] of reply.edges.entries()) {
    const start = shape[edge.begin_shape_index];
    while (i > 0 && at <= to && distanceM(line[at], start) > SAME_SPOT_M) at++;
    if (at > to) return null;
    roads.push({
      at,
      names: edge.names ?? [],
      rank: rankOf(edge),
      oneWay: edge.traversability !== 'both',
      roundabout: Boolean(edge.roundabout),
      hazards: codesOf(hazardsOn({ ...edge, end_node: undefined })),
      hazardsAtEnd: codesOf(hazardsOn({ end_node: edge.end_node })),
      sideRanks: sideRanksOf(reply.edges[i - 1]?.end_node),
    });
  }
  return roads;
}

async function traceLeg(engine, leg) {
  if (leg.lengthM === 0) return null;
  // A walk along the roads cannot turn round in the middle of one.
  const turns = leg.steps
    .map((step) => step.begin_shape_index)
    .filter((at) => reversesAt(leg, leg.marks[at]));
  const cuts = [...new Set([0, ...turns, leg.line.length - 1])];
  const parts = await Promise.all(cuts.slice(1).map((to, i) => trace(engine, leg, cuts[i], to)));
  return parts.includes(null) ? null : parts.flat();
}

const traces = new WeakMap();

/**
 * The road from each junction to the next, or null where the router cannot say. `at` is its first
 * index in the leg's line, and `sideRanks` rank the other roads that meet there.
 */
export function roadsAlong(engine, leg) {
  if (!traces.has(leg)) traces.set(leg, traceLeg(engine, leg));
  return traces.get(leg);
}
