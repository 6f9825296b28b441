// The map as Valhalla gets it: only what a rider may use, with tags that the road policy wrote.
import {
  drivingSideAt,
  routerNodeTags,
  routerRelationTags,
  routerWayTags,
} from '../../policy/routerTags.js';

export { NODE_KEYS } from '../../policy/routerTags.js';
export const WAY_KEYS = ['highway', 'route'];

/** Finer than the bundled borders. */
const SIDE_SQUARES_PER_DEGREE = 100;
const MAX_KNOWN_SIDES = 100_000;
const knownSides = new Map();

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
 * A located way as the router's ways. It breaks where the extract lacks a node, and at 180°, where
 * Valhalla would draw it the long way round the world.
 */
export function routableWays(wayTags, { id, refs, line, nodeTags }) {
  const tags = routerWayTags(wayTags, nodeTags);
  const ways = [];
  for (let from = 0, to = 1; tags && to <= line.length; to++) {
    if (line[to] && line[to - 1] && Math.abs(line[to][0] - line[to - 1][0]) <= 180) continue;
    if (to - from >= 2) {
      tags.driving_side ??= sideNear(line[from]);
      ways.push({ id, refs: refs.slice(from, to), tags });
    }
    from = to;
  }
  return ways;
}

export function routableNode(node) {
  node.tags &&= routerNodeTags(node.tags);
  return node;
}

export function routableRelation(relation) {
  const tags = routerRelationTags(relation.tags);
  return tags ? { ...relation, tags } : [];
}
