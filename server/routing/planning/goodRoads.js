// Legs that keep off gravel and closed roads, and off the highways and tolls that the rider avoids.
import { costingFor, costingsFor } from '../valhalla/costing.js';
import { orNull, requestLeg } from '../valhalla/leg.js';
import { penaltyOn, sharedStretches, stretchesWhere, stretchLengthM } from './stretches.js';

/** The detour that is worth taking to avoid one unwanted stretch. */
const DETOUR_S = 2 * 3600;
const TYPICAL_SPEED_MPS = 12;
const STUB_M = 20;
const MAX_RETRIES = 6;
const EDGE_FIELDS = ['unpaved', 'toll', 'road_class', 'begin_shape_index', 'end_shape_index'];

/** A link begins and ends a few metres inside a pick, and there is no way round those. */
const isStub = ({ marks, lengthM }, [from, to]) =>
  marks[to] < STUB_M || lengthM - marks[from] < STUB_M;

/** A step only says that some part of it is unwanted, so the router is asked which part. */
async function unwantedStretches(engine, leg, { avoidHighways, avoidTolls }) {
  const steps = leg.steps.filter(
    (step) => step.rough || (avoidHighways && step.highway) || (avoidTolls && step.toll),
  );
  if (steps.length === 0) return [];
  const trace = await engine
    .traceAttributes({
      ...costingFor(),
      encoded_polyline: leg.shape,
      shape_match: 'edge_walk',
      filters: { action: 'include', attributes: EDGE_FIELDS.map((field) => `edge.${field}`) },
    })
    .catch(orNull);
  const edges = trace?.edges.filter(
    (edge) =>
      edge.unpaved ||
      (avoidHighways && edge.road_class === 'motorway') ||
      (avoidTolls && edge.toll),
  );
  const unwanted = new Uint8Array(leg.line.length);
  for (const part of edges ?? steps) unwanted.fill(1, part.begin_shape_index, part.end_shape_index);
  return stretchesWhere(leg, (edge) => unwanted[edge]);
}

/**
 * Returns `findLeg(locations, penalties)`, which gives the best leg with its `unwantedM`, or null.
 * Valhalla can bar highways and tolls, but for a motorcycle it only dislikes gravel. So whatever
 * unwanted stretch a leg holds is made dear, and the router is asked again.
 */
export function createLegFinder(engine, { closedLegs = [], ...options }) {
  const costings = costingsFor(options);

  async function findLeg(locations, penalties) {
    const ask = (costing, dear) =>
      requestLeg(engine, { ...costing, locations, linear_cost_factors: dear });
    let costing;
    let leg;
    for (costing of costings) if ((leg = await ask(costing, penalties))) break;

    let best = null;
    const dear = [...penalties];
    const seen = new Set();
    while (leg && !seen.has(leg.shape) && seen.size <= MAX_RETRIES) {
      seen.add(leg.shape);
      const stretches = [
        ...(await unwantedStretches(engine, leg, options)),
        ...sharedStretches(leg, closedLegs),
      ];
      const unwantedM = stretchLengthM(leg, stretches);
      if (!best || unwantedM < best.unwantedM) best = { ...leg, unwantedM };
      const avoidable = stretches.filter((stretch) => !isStub(leg, stretch));
      if (avoidable.length === 0) break;
      for (const stretch of avoidable) {
        const stretchS = Math.max(1, stretchLengthM(leg, [stretch]) / TYPICAL_SPEED_MPS);
        dear.push(penaltyOn(leg, stretch, 1 + DETOUR_S / stretchS));
      }
      leg = await ask(costing, dear);
    }
    return best;
  }

  const answers = new Map();
  return (locations, penalties = []) => {
    const key = JSON.stringify([locations, penalties]);
    if (!answers.has(key)) answers.set(key, findLeg(locations, penalties));
    return answers.get(key);
  };
}
