// A stretch is a part of a leg, as the indexes [from, to] of its first and last coordinates.
import { encodeLine } from '../../core/polyline.js';
import { VALHALLA_PRECISION } from './leg.js';

const SAME_LENGTH_M = 1;

/** The stretches made by the runs of a leg's edges that pass a test. */
export function stretchesWhere(leg, holds) {
  const stretches = [];
  for (let edge = 0; edge < leg.line.length - 1; edge++) {
    if (!holds(edge)) continue;
    if (stretches.at(-1)?.[1] === edge) stretches.at(-1)[1]++;
    else stretches.push([edge, edge + 1]);
  }
  return stretches;
}

export const stretchLengthM = ({ marks }, stretches) =>
  stretches.reduce((sum, [from, to]) => sum + marks[to] - marks[from], 0);

/** Tells the router that a stretch costs so many times more, when ridden the same way. */
export const penaltyOn = ({ line }, [from, to], factor) => ({
  shape: encodeLine(line.slice(from, to + 1), VALHALLA_PRECISION),
  factor,
});

const keyOf = ([lng, lat]) => Math.round(lng * 1e5) * 2e7 + Math.round(lat * 1e5);
const visitsByLeg = new WeakMap();

/** For each coordinate of a leg, the distances along it at which it is passed. */
function visitsOf(leg) {
  if (!visitsByLeg.has(leg)) {
    const visits = new Map();
    leg.line.forEach((coordinate, i) => {
      const key = keyOf(coordinate);
      if (!visits.get(key)?.push(leg.marks[i])) visits.set(key, [leg.marks[i]]);
    });
    visitsByLeg.set(leg, visits);
  }
  return visitsByLeg.get(leg);
}

/**
 * The stretches of a leg that other legs also ride, in either direction. All come from one road
 * graph, so a shared edge has the same two coordinates, the same distance apart.
 */
export function sharedStretches(leg, others) {
  const keys = leg.line.map(keyOf);
  const allVisits = others.map(visitsOf);
  return stretchesWhere(leg, (edge) => {
    const edgeM = leg.marks[edge + 1] - leg.marks[edge];
    const isEdge = (fromM, toM) => Math.abs(Math.abs(toM - fromM) - edgeM) < SAME_LENGTH_M;
    return allVisits.some((visits) =>
      visits
        .get(keys[edge])
        ?.some((fromM) => visits.get(keys[edge + 1])?.some((toM) => isEdge(fromM, toM))),
    );
  });
}
