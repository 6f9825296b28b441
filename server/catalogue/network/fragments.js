// A road that crosses cell borders is found in fragments, one for each visit to a cell, and is put
// together again by the lowest of its cells.
import { edgeKey } from './cellNetwork.js';

/** The same ring, starting at its node `at`. */
const rotate = ({ nodes, traits }, at) => ({
  nodes: [...nodes.slice(at), ...nodes.slice(1, at + 1)],
  traits: [...traits.slice(at), ...traits.slice(0, at)],
});

/**
 * The runs of a chain's nodes that lie in its cell, fit to be stored as JSON. Each of a fragment's two
 * `exits` is null, or the edge on which the road leaves the cell.
 */
export function fragmentsOf(chain) {
  const outside = chain.nodes.findIndex((node) => !node.isInside);
  const { nodes, traits } = chain.isRing && outside > 0 ? rotate(chain, outside) : chain;
  const exit = (inner, outer) =>
    nodes[outer]
      ? {
          key: edgeKey(nodes[inner], nodes[outer]),
          cell: nodes[outer].cell,
          traits: traits[Math.min(inner, outer)],
        }
      : null;

  const fragments = [];
  for (let first = 0, last = 0; first < nodes.length; first = ++last) {
    if (!nodes[first].isInside) continue;
    while (nodes[last + 1]?.isInside) last++;
    const kinds = [...new Set(traits.slice(first, last))];
    const numbers = new Map(kinds.map((kind, i) => [kind, i]));
    fragments.push({
      nodes: nodes
        .slice(first, last + 1)
        .map(({ id, coordinate, arms, barrier }) => ({ id, coordinate, arms, barrier })),
      kinds,
      edges: traits.slice(first, last).map((kind) => numbers.get(kind)),
      exits: [exit(first, first - 1), exit(last, last + 1)],
    });
  }
  return fragments;
}

export const chainOf = ({ nodes, kinds, edges }) => ({
  nodes,
  traits: edges.map((kind) => kinds[kind]),
});

const reverse = ({ nodes, traits }) => ({ nodes: nodes.toReversed(), traits: traits.toReversed() });

/** Yields the chains that cross a cell's borders and belong to it. */
export function* stitchFragments(home, fragmentsIn) {
  const cells = new Map();
  function byExit(cell) {
    if (!cells.has(cell)) {
      const entries = fragmentsIn(cell).flatMap((fragment) =>
        fragment.exits.flatMap((exit, side) => (exit ? [[exit.key, { fragment, side }]] : [])),
      );
      cells.set(cell, new Map(entries));
    }
    return cells.get(cell);
  }

  const taken = new Set();
  /** What lies beyond one exit of a fragment, or null if the road belongs to another cell. */
  function follow(start, startSide) {
    const onward = { nodes: [], traits: [], isRing: false };
    for (let exit = start.exits[startSide]; exit && !onward.isRing;) {
      if (exit.cell < home) return null;
      const { fragment, side } = byExit(exit.cell).get(exit.key);
      taken.add(fragment);
      onward.isRing = fragment === start;
      const { nodes, traits } = side === 0 ? chainOf(fragment) : reverse(chainOf(fragment));
      onward.nodes = onward.nodes.concat(onward.isRing ? nodes[0] : nodes);
      onward.traits = onward.traits.concat(exit.traits, onward.isRing ? [] : traits);
      exit = fragment.exits[1 - side];
    }
    return onward;
  }

  for (const { fragment } of byExit(home).values()) {
    if (taken.has(fragment)) continue;
    taken.add(fragment);
    const after = follow(fragment, 1);
    const before = after && (after.isRing ? { nodes: [], traits: [] } : follow(fragment, 0));
    if (!before) continue;
    const parts = [reverse(before), chainOf(fragment), after];
    yield {
      nodes: parts.flatMap(({ nodes }) => nodes),
      traits: parts.flatMap(({ traits }) => traits),
    };
  }
}
