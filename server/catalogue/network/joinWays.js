// Mappers split a road wherever a tag changes. This joins the ways back into whole roads.
// Way n has two ends: 2n at its first node and 2n + 1 at its last.
import { headingDeg, turnDeg } from '../../../core/geometry.js';

const NONE = -1;
const STRAIGHT_ON_DEG = 40;
const CORNER_DEG = 60;
/** More is a mapping error, and weighing every pair would take too long. */
const MAX_WAYS_AT_A_NODE = 16;

const wayOf = (end) => end >> 1;
const otherEnd = (end) => end ^ 1;
const isResidential = ({ roadClass }) => roadClass === 'residential';

/** The node so many steps in from an end. */
function rowFrom({ ways, rows }, end, steps = 0) {
  const way = ways[wayOf(end)];
  return rows[end & 1 ? way.end - 1 - steps : way.start + steps];
}

/** 1 where traffic may only enter the way at this end, -1 where it may only leave, otherwise 0. */
const flowAt = ({ ways }, end) => ways[wayOf(end)].traits.direction * (end & 1 ? -1 : 1);

function turnBetween(network, first, second) {
  const [here, ...neighbours] = [
    rowFrom(network, first),
    rowFrom(network, first, 1),
    rowFrom(network, second, 1),
  ].map((row) => network.nodes.coordinateAt(row));
  return 180 - Math.abs(turnDeg(...neighbours.map((there) => headingDeg(here, there))));
}

/** How surely two ends that meet are one road. Nothing above 0 means that they are not. */
function affinity(network, first, second) {
  if (flowAt(network, first) + flowAt(network, second) !== 0) return 0;
  const [a, b] = [first, second].map((end) => network.ways[wayOf(end)].traits);
  const turn = turnBetween(network, first, second);
  // The two carriageways of one road meet like this where they merge.
  if (a.direction !== 0 && turn >= CORNER_DEG) return 0;

  const sameness = (a.ref && a.ref === b.ref ? 4 : 0) + (a.name && a.name === b.name ? 2 : 0);
  const sameClass = a.roadClass === b.roadClass;

  if (network.nodes.arms[rowFrom(network, first)] === 2) {
    // With no side road it is one road, unless it passes into an estate or round a street corner.
    if (sameness > 0 || (sameClass && a.name === b.name)) return 1;
    return isResidential(a) === isResidential(b) && turn < CORNER_DEG ? 1 : 0;
  }
  const straightOn = sameClass && !(a.ref && b.ref) && turn <= STRAIGHT_ON_DEG;
  return sameness > 0 || straightOn ? sameness + 1 - turn / 180 : 0;
}

/** Yields the ends that meet at each node. */
function* meetings(network) {
  const lastAt = new Int32Array(network.nodes.size).fill(NONE);
  const earlier = new Int32Array(2 * network.ways.length);
  for (let end = 0; end < earlier.length; end++) {
    const row = rowFrom(network, end);
    earlier[end] = lastAt[row];
    lastAt[row] = end;
  }
  for (let last = 0; last < earlier.length; last++) {
    if (earlier[last] === NONE || lastAt[rowFrom(network, last)] !== last) continue;
    const ends = [];
    for (let end = last; end !== NONE; end = earlier[end]) ends.push(end);
    yield ends;
  }
}

/** For each end, the end that continues it. The surest pairs at a node choose first. */
function pairEnds(network) {
  const partners = new Int32Array(2 * network.ways.length).fill(NONE);
  for (const ends of meetings(network)) {
    if (ends.length > MAX_WAYS_AT_A_NODE) continue;
    const pairs = ends.flatMap((first, i) =>
      ends.slice(i + 1).map((second) => [affinity(network, first, second), first, second]),
    );
    for (const [sureness, first, second] of pairs.sort((a, b) => b[0] - a[0])) {
      if (sureness > 0 && partners[first] === NONE && partners[second] === NONE) {
        partners[first] = second;
        partners[second] = first;
      }
    }
  }
  return partners;
}

/** Yields each road as `{rows, traits}`: its nodes, and the traits of the edge after each. */
export function* joinWays(network) {
  const partners = pairEnds(network);
  const taken = new Uint8Array(network.ways.length);

  function follow(firstEnd) {
    const chain = { rows: [rowFrom(network, firstEnd)], traits: [] };
    for (let end = firstEnd; end !== NONE && !taken[wayOf(end)]; end = partners[otherEnd(end)]) {
      const way = network.ways[wayOf(end)];
      taken[wayOf(end)] = 1;
      for (let step = 1; step < way.end - way.start; step++) {
        chain.rows.push(rowFrom(network, end, step));
        chain.traits.push(way.traits);
      }
    }
    return chain;
  }

  // Roads with a loose end come first. What is left is rings.
  for (const looseEndsOnly of [true, false]) {
    for (let end = 0; end < partners.length; end++) {
      if (taken[wayOf(end)] || flowAt(network, end) < 0) continue;
      if (!looseEndsOnly || partners[end] === NONE) yield follow(end);
    }
  }
}
