// The map as Valhalla gets it: only what a rider may use, with tags that the road policy wrote.
import {
  drivingSideAt,
  routerNodeTags,
  routerRelationTags,
  routerWayTags,
} from '../../policy/routerTags.js';
import { wayVerdict } from '../../policy/verdicts.js';
import { nodeFacts, relationFacts, wayFacts } from './valhallaFacts.js';

export { NODE_KEYS } from '../../policy/routerTags.js';
export const WAY_KEYS = ['highway', 'route'];
export const isRoutable = (tags) => wayVerdict(tags) !== null;

/** Finer than the bundled borders. */
const SIDE_SQUARES_PER_DEGREE = 100;
const MAX_KNOWN_SIDES = 100_000;
const knownSides = new Map();
/** About a metre, since a road that runs due east has its other nodes at that very latitude. */
const SEAM_ASIDE_DEG = 1.3e-5;

function sideNear(coordinate) {
  const [x, y] = coordinate.map((degrees) => Math.round(degrees * SIDE_SQUARES_PER_DEGREE));
  const square = x * 1e5 + y;
  if (!knownSides.has(square)) {
    if (knownSides.size === MAX_KNOWN_SIDES) knownSides.clear();
    knownSides.set(square, drivingSideAt([x, y].map((part) => part / SIDE_SQUARES_PER_DEGREE)));
  }
  return knownSides.get(square);
}

/**
 * Valhalla looks for an edge across 180° along its whole latitude, and then finds it in place of the
 * roads there. This shortens such an edge to nothing, with a node from `addNode` on either side.
 */
function withSeams(refs, line, addNode) {
  const isLeap = (_, i) => i > 0 && Math.abs(line[i][0] - line[i - 1][0]) > 180;
  if (!line.some(isLeap)) return refs;
  return refs.flatMap((ref, i) => {
    if (!isLeap(ref, i)) return ref;
    const ends = [line[i - 1], line[i]];
    const [before, after] = ends.map(([lng]) => 180 - Math.abs(lng));
    const lat = ends[0][1] + (ends[1][1] - ends[0][1]) * (before / (before + after) || 0);
    const apart = ends.filter(([lng]) => Math.abs(lng) < 180);
    return [...apart.map(([lng]) => addNode([180 * Math.sign(lng), lat + SEAM_ASIDE_DEG])), ref];
  });
}

/** A located way as the router's ways: it breaks where the extract lacks a node. */
export function routableWays(wayTags, { id, refs, line, nodeTags }, addNode) {
  const tags = routerWayTags(wayTags, nodeTags);
  const ways = [];
  for (let from = 0, to = 1; tags && to <= line.length; to++) {
    if (line[to] && line[to - 1]) continue;
    if (to - from >= 2) {
      tags.driving_side ??= sideNear(line[from]);
      ways.push({
        id,
        refs: withSeams(refs.slice(from, to), line.slice(from, to), addNode),
        tags: wayFacts(tags),
      });
    }
    from = to;
  }
  return ways;
}

export function routableNode(node) {
  node.tags &&= routerNodeTags(node.tags);
  node.tags &&= nodeFacts(node.tags);
  return node;
}

export function routableRelation(relation) {
  const tags = routerRelationTags(relation.tags);
  const facts = tags && relationFacts(tags);
  return facts ? { ...relation, tags: facts } : [];
}
