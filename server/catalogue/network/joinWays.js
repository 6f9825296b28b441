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
const nodeFrom = (ways, end, steps = 0) => ways[wayOf(end)].nodes.at(end & 1 ? -1 - steps : steps);

/** 1 where traffic may only enter the way at this end, -1 where it may only leave, otherwise 0. */
const flowAt = (ways, end) => ways[wayOf(end)].traits.direction * (end & 1 ? -1 : 1);

function turnBetween(ways, first, second) {
  const here = nodeFrom(ways, first).coordinate;
  const headings = [first, second].map((end) =>
    headingDeg(here, nodeFrom(ways, end, 1).coordinate),
  );
  return 180 - Math.abs(turnDeg(...headings));
}

/** How surely two ends that meet are one road. Nothing above 0 means that they are not. */
function affinity(ways, first, second, isAtPass) {
  if (flowAt(ways, first) + flowAt(ways, second) !== 0) return 0;
  const [a, b] = [first, second].map((end) => ways[wayOf(end)].traits);
  const turn = turnBetween(ways, first, second);
  // The two carriageways of one road meet like this where they merge.
  if (a.direction !== 0 && turn >= CORNER_DEG) return 0;

  const sameness = (a.ref && a.ref === b.ref ? 4 : 0) + (a.name && a.name === b.name ? 2 : 0);
  const sameClass = a.roadClass === b.roadClass;

  const node = nodeFrom(ways, first);
  // Two valleys, or two countries, each have their own name and number for a pass road.
  if (sameness === 0 && !isResidential(a) && !isResidential(b) && isAtPass(node.coordinate)) {
    return (sameClass ? 2 : 1) - turn / 181;
  }
  if (node.arms === 2) {
    // With no side road it is one road, unless it passes into an estate or round a street corner.
    if (sameness > 0 || (sameClass && a.name === b.name)) return 1;
    return isResidential(a) === isResidential(b) && turn < CORNER_DEG ? 1 : 0;
  }
  const straightOn = sameClass && !(a.ref && b.ref) && turn <= STRAIGHT_ON_DEG;
  return sameness > 0 || straightOn ? sameness + 1 - turn / 180 : 0;
}

/** The ends that meet at each node of the cell. */
function meetings(ways) {
  const ends = new Map();
  for (let end = 0; end < 2 * ways.length; end++) {
    const node = nodeFrom(ways, end);
    if (node.isInside && !ends.get(node)?.push(end)) ends.set(node, [end]);
  }
  return ends.values();
}

/** For each end, the end that continues it. The surest pairs at a node choose first. */
function pairEnds(ways, isAtPass) {
  const partners = new Int32Array(2 * ways.length).fill(NONE);
  for (const ends of meetings(ways)) {
    if (ends.length < 2 || ends.length > MAX_WAYS_AT_A_NODE) continue;
    const pairs = ends.flatMap((first, i) =>
      ends.slice(i + 1).map((second) => [affinity(ways, first, second, isAtPass), first, second]),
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

/**
 * Yields each road as `{nodes, traits, isRing}`, where `traits` are those of the edge after each node.
 * `isAtPass` says whether a coordinate is at the top of a pass.
 */
export function* joinWays(ways, isAtPass) {
  const partners = pairEnds(ways, isAtPass);
  const taken = new Uint8Array(ways.length);

  function follow(firstEnd) {
    const isRing = partners[firstEnd] !== NONE;
    const chain = { nodes: [nodeFrom(ways, firstEnd)], traits: [], isRing };
    for (let end = firstEnd; end !== NONE && !taken[wayOf(end)]; end = partners[otherEnd(end)]) {
      const way = ways[wayOf(end)];
      taken[wayOf(end)] = 1;
      for (let step = 1; step < way.nodes.length; step++) {
        chain.nodes.push(nodeFrom(ways, end, step));
        chain.traits.push(way.traits);
      }
    }
    return chain;
  }

  // Roads with a loose end come first. What is left is rings.
  for (const looseEndsOnly of [true, false]) {
    for (let end = 0; end < partners.length; end++) {
      if (taken[wayOf(end)] || flowAt(ways, end) < 0) continue;
      if (!looseEndsOnly || partners[end] === NONE) yield follow(end);
    }
  }
}
