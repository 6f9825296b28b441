// The ways of one cell, with their nodes shared. The cell holds every way through each of its own
// nodes, so all that is known of a node inside it is the same however the map is divided.
import { isToll } from '../../policy/verdicts.js';
import { barrierTraits } from './roadTraits.js';

export const edgeKey = (a, b) => (a.id < b.id ? `${a.id} ${b.id}` : `${b.id} ${a.id}`);

/** The runs of a way's nodes that are left where `isBroken(from, to)` removes edges. */
function runsOf(nodes, isBroken) {
  const runs = [[nodes[0]]];
  for (let i = 1; i < nodes.length; i++) {
    if (nodes[i] === nodes[i - 1]) continue;
    if (isBroken(nodes[i - 1], nodes[i])) runs.push([]);
    runs.at(-1).push(nodes[i]);
  }
  return runs.filter((run) => run.length > 1);
}

/** An edge can run past the edge of the extract, or across 180°. */
const isUndrawable = ({ coordinate: from }, { coordinate: to }) =>
  !from || !to || Math.abs(from[0] - to[0]) > 180;

function shareNodes(ways, cell, cellAt) {
  const known = new Map();
  function nodeOf({ refs, line, nodeTags }, id, i) {
    let node = known.get(id);
    if (!node) {
      const coordinate = line[i];
      const home = coordinate && cellAt(coordinate);
      const barrier = nodeTags?.[i] && barrierTraits(nodeTags[i]);
      node = { id, coordinate, cell: home, isInside: home === cell, barrier, arms: 0, uses: 0 };
      known.set(id, node);
    }
    // Where a way doubles back, the edge to its tip is mapped twice.
    node.uses += i > 0 && refs[i - 1] === refs[i + 1] ? 2 : 1;
    return node;
  }
  return ways.map((way) => way.refs.map((id, i) => nodeOf(way, id, i)));
}

/**
 * The parts of the ways that can be drawn, each with `nodes`. A node's `arms` are the streets that
 * leave it: 2 along a road, and more at a junction.
 */
export function partsOf(ways, cell, cellAt) {
  const drawn = new Set();
  function isMappedTwice(from, to) {
    if (from.uses < 2 || to.uses < 2) return false;
    return drawn.size === drawn.add(edgeKey(from, to)).size;
  }
  return shareNodes(ways, cell, cellAt).flatMap((nodes, i) => {
    const { data, nodeTags } = ways[i];
    const traits = data.traits && { ...data.traits, toll: isToll(data.traits, nodeTags) };
    function isBroken(from, to) {
      if (data.connects && isMappedTwice(from, to)) return true;
      if (data.street) for (const node of [from, to]) node.arms++;
      return isUndrawable(from, to);
    }
    return runsOf(nodes, isBroken).map((run) => ({ ...data, traits, nodes: run }));
  });
}
