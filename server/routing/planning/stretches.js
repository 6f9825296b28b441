// A stretch is a part of a leg, as the indexes [from, to] of its first and last coordinates.
import { sliceLine } from '../../../core/geometry.js';
import { encodeLine } from '../../../core/polyline.js';
import { VALHALLA_PRECISION } from '../valhalla/leg.js';

const SAME_LENGTH_M = 1;
const CLEAR_OF_JUNCTION_M = 7;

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

/**
 * Tells the router that a stretch costs so many times more, when ridden the same way. The shape
 * stops short of its ends: Valhalla can lose a penalty that runs exactly from junction to junction.
 */
export function penaltyOn({ line, marks }, [from, to], factor) {
  const shortM = Math.min(CLEAR_OF_JUNCTION_M, (marks[to] - marks[from]) / 4);
  const part = sliceLine(line, marks[from] + shortM, marks[to] - shortM, marks);
  return { shape: encodeLine(part, VALHALLA_PRECISION), factor };
}

/** Works something out once for each leg: the optimiser compares the same legs many times. */
function perLeg(compute) {
  const known = new WeakMap();
  return (leg) => known.get(leg) ?? known.set(leg, compute(leg)).get(leg);
}

const keyOf = ([lng, lat]) => Math.round(lng * 1e5) * 2e7 + Math.round(lat * 1e5);

/** For each coordinate of a leg, the distances along it at which it is passed. */
const visitsOf = perLeg((leg) => {
  const visits = new Map();
  leg.line.forEach((coordinate, i) => {
    const key = keyOf(coordinate);
    if (!visits.get(key)?.push(leg.marks[i])) visits.set(key, [leg.marks[i]]);
  });
  return visits;
});

/**
 * The edges of a leg that another rides too, in either direction. Both come from one road graph,
 * so a shared edge has the same two coordinates, the same distance apart.
 */
const edgesShared = perLeg((leg) =>
  perLeg((other) => {
    const visits = visitsOf(other);
    const edges = [];
    for (let edge = 0; edge < leg.line.length - 1; edge++) {
      const starts = visits.get(keyOf(leg.line[edge]));
      const ends = starts && visits.get(keyOf(leg.line[edge + 1]));
      if (!ends) continue;
      const edgeM = leg.marks[edge + 1] - leg.marks[edge];
      const isEdge = (fromM, toM) => Math.abs(Math.abs(toM - fromM) - edgeM) < SAME_LENGTH_M;
      if (starts.some((fromM) => ends.some((toM) => isEdge(fromM, toM)))) edges.push(edge);
    }
    return edges;
  }),
);

/** The stretches of a leg that any of some other legs rides too. */
export function sharedStretches(leg, others) {
  const isShared = new Uint8Array(leg.line.length);
  for (const other of others) for (const edge of edgesShared(leg)(other)) isShared[edge] = 1;
  return stretchesWhere(leg, (edge) => isShared[edge]);
}
