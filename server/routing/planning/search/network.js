// The roads that a search has seen so far, as a small graph made of the router's own lines.
// Lines from one map share their coordinates, so they join up wherever they meet. It is only for
// estimates: every road in it is two-way, and every turn is allowed.
import FlatQueue from 'flatqueue';
import { distanceM, edgeAt, projectOnEdge } from '../../../../core/geometry.js';
import { bendsOf } from '../../../../core/rideMeasures.js';

/** A sharper turn at a single coordinate is a street corner, and counts no more. */
const CORNER_DEG = 60;
const ON_EDGE_M = 1;
const SLOWEST_MPS = 3;
const FASTEST_MPS = 36;

const keyOf = ([lng, lat]) => Math.round(lng * 1e5) * 2e7 + Math.round(lat * 1e5);
const across = (edge, vertex) => (edge.from === vertex ? edge.to : edge.from);
const edgeBetween = (from, to) => from.edges.find((edge) => across(edge, from) === to);
const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

/** A figure of the stretches, summed along a path. */
export const sumAlong = (path, stretches, figure) =>
  path.reduce((sum, id) => sum + stretches[id][figure], 0);

/**
 * Joins the edges between two nodes into one stretch, which is all that a search has to count.
 * A node's `exits` are each stretch's id, followed by the node that it leads to.
 */
function joinStretches(nodes) {
  const stretches = [];
  const exits = nodes.map(() => []);
  for (const start of nodes) {
    for (const first of start.edges) {
      if (stretches[first.stretch]?.last === first) continue;
      const stretch = {
        id: stretches.length,
        metres: 0,
        seconds: 0,
        turningDeg: 0,
        shunned: false,
      };
      let vertex = start;
      for (let edge = first; edge;) {
        edge.stretch = stretch.id;
        stretch.last = edge;
        stretch.metres += edge.metres;
        stretch.seconds += edge.seconds;
        stretch.turningDeg += edge.turningDeg;
        stretch.shunned ||= edge.shunned;
        vertex = across(edge, vertex);
        edge = vertex.node < 0 && vertex.edges[vertex.edges[0] === edge ? 1 : 0];
      }
      stretches.push(stretch);
      exits[start.node].push(stretch.id, vertex.node);
      exits[vertex.node].push(stretch.id, start.node);
    }
  }
  return { stretches, exits };
}

/** Dijkstra's search: for each node, the stretch and the node before it on the cheapest way there. */
function growTree(exits, costs, root) {
  const cost = new Float64Array(exits.length).fill(Infinity);
  const via = new Int32Array(exits.length);
  const before = new Int32Array(exits.length).fill(-1);
  const queue = new FlatQueue();
  queue.push(root, (cost[root] = 0));
  while (queue.length > 0) {
    const soFar = queue.peekValue();
    const node = queue.pop();
    if (soFar > cost[node]) continue;
    for (let i = 0; i < exits[node].length; i += 2) {
      const stretch = exits[node][i];
      const to = exits[node][i + 1];
      const total = soFar + costs[stretch];
      if (total >= cost[to]) continue;
      queue.push(to, (cost[to] = total));
      via[to] = stretch;
      before[to] = node;
    }
  }
  return { via, before };
}

/** `places` are coordinates on roads. One may lie between two of the map's, and then splits that edge. */
export function createNetwork(places = []) {
  const vertices = new Map();
  /** The vertices where a line ends or turns around, or where roads meet. */
  const nodes = [];

  /** Most lines follow known roads, and the vertex `before` leads on sooner than a look-up. */
  function vertexAt(coordinate, before) {
    const key = keyOf(coordinate);
    for (const edge of before?.edges ?? [])
      if (across(edge, before).key === key) return across(edge, before);
    let vertex = vertices.get(key);
    if (!vertex) vertices.set(key, (vertex = { key, coordinate, edges: [], node: -1 }));
    return vertex;
  }

  function asNode(vertex) {
    if (vertex.node < 0) vertex.node = nodes.push(vertex) - 1;
    return vertex.node;
  }

  function addEdge(from, to) {
    const metres = distanceM(from.coordinate, to.coordinate);
    const edge = { from, to, metres, seconds: -1, turningDeg: 0, shunned: false, stretch: -1 };
    for (const vertex of [from, to]) if (vertex.edges.push(edge) > 2) asNode(vertex);
    return edge;
  }

  const anchors = places.map((place) => vertexAt(place));

  function liesInside(anchor, from, to) {
    const { share, offM } = projectOnEdge(anchor.coordinate, from.coordinate, to.coordinate);
    return anchor !== from && anchor !== to && share > 0 && share < 1 && offM < ON_EDGE_M;
  }

  /** The vertices and edges along a line. */
  function walk(line) {
    const [passed, edges] = [[vertexAt(line[0])], []];
    function goTo(to) {
      const from = passed[edges.length];
      if (to === from) return;
      const known = edgeBetween(from, to);
      const between = !known && anchors.find((anchor) => liesInside(anchor, from, to));
      if (between) return [between, to].forEach(goTo);
      edges.push(known ?? addEdge(from, to));
      passed.push(to);
    }
    for (const coordinate of line) goTo(vertexAt(coordinate, passed[edges.length]));
    return { passed, edges };
  }

  /** The time that a trail's known edges do not account for is spread over its new ones. */
  function measureNewEdges({ passed, edges }, seconds) {
    let [newM, newS] = [0, seconds];
    const marks = new Float64Array(passed.length);
    edges.forEach((edge, i) => {
      marks[i + 1] = marks[i] + edge.metres;
      if (edge.seconds < 0) newM += edge.metres;
      else newS -= edge.seconds;
    });
    if (newM === 0) return;
    const line = passed.map(({ coordinate }) => coordinate);
    for (const { atM, degrees } of bendsOf(line, marks)) {
      const edge = edges[edgeAt(marks, atM)];
      if (edge.seconds < 0) edge.turningDeg = Math.min(degrees, CORNER_DEG);
    }
    const pace = clamp(newS / newM, 1 / FASTEST_MPS, 1 / SLOWEST_MPS);
    for (const edge of edges) if (edge.seconds < 0) edge.seconds = edge.metres * pace;
  }

  return {
    nodeAt: (coordinate) => asNode(vertexAt(coordinate)),

    /** Adds a line that takes so many seconds, and returns its trail through the network. */
    add(line, seconds) {
      const { passed, edges } = walk(line);
      const turns = passed.filter((_, i) => i > 0 && passed[i - 1] === passed[i + 1]);
      [passed[0], passed.at(-1), ...turns].forEach(asNode);
      measureNewEdges({ passed, edges }, seconds);
      return { passed, edges, seconds, turnArounds: turns.length };
    },

    /** Marks a part of a line that was added. */
    shun(line) {
      const passed = line.map((coordinate) => vertices.get(keyOf(coordinate)));
      passed.forEach((vertex, i) => {
        const edge = vertex && edgeBetween(vertex, passed[i + 1]);
        if (edge) edge.shunned = true;
      });
    },

    /**
     * The network as it is until the next `add`: its stretches, and paths as lists of their ids.
     * Paths are the shortest by a `figure` of the stretches.
     */
    view(figure) {
      const { stretches, exits } = joinStretches(nodes);
      const costs = Float64Array.from(stretches, (stretch) => stretch[figure]);
      const trees = [];
      return {
        stretches,
        pathOf: ({ passed, edges }) =>
          edges.filter((_, i) => passed[i].node >= 0).map(({ stretch }) => stretch),
        /** Null where no known roads join the two nodes. */
        pathBetween(from, to) {
          const { via, before } = (trees[from] ??= growTree(exits, costs, from));
          const path = [];
          for (let node = to; node !== from; node = before[node]) {
            if (before[node] < 0) return null;
            path.push(via[node]);
          }
          return path.reverse();
        },
      };
    },
  };
}
