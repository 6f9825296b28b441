// Whether a rider who takes a road must come back along it.
import { edgeAt } from '../../../core/geometry.js';
import { lengthOf } from '../cutting/stretch.js';

/** More junctions than a valley's villages have. A road that leads to so many leads somewhere. */
const MAX_JUNCTIONS_BEYOND = 400;
/** Most of these spots must have no way round, as one could lie beside a village street. */
const SPOTS = [0.25, 0.5, 0.75];
const FIELDS = 4;

/**
 * The paved, public links that leave the nodes of a cell. Each is four numbers: its start, the next
 * node along it, its end, and the cell of its end.
 */
export function linksOf(parts) {
  const links = [];
  function add(from, next, to) {
    if (from.isInside && !from.barrier?.shut) links.push(from.id, next.id, to.id, to.cell);
  }
  for (const { nodes } of parts.filter(({ connects }) => connects)) {
    let start = 0;
    for (let i = 1; i < nodes.length; i++) {
      const { uses, barrier, cell } = nodes[i];
      const isAtBorder = cell !== nodes[i - 1].cell || cell !== nodes[i + 1]?.cell;
      if (uses < 2 && !barrier && !isAtBorder) continue;
      add(nodes[start], nodes[start + 1], nodes[i]);
      add(nodes[i], nodes[i - 1], nodes[start]);
      start = i;
    }
  }
  return links;
}

/** Reads the links of each cell when a search first reaches it. */
export function openNetwork(linksIn, cellAt) {
  const cells = new Map();
  function linksFrom(id, cell) {
    if (!cells.has(cell)) {
      const links = linksIn(cell);
      const starts = new Map();
      for (let i = 0; i < links.length; i += FIELDS) {
        if (!starts.get(links[i])?.push(i)) starts.set(links[i], [i]);
      }
      cells.set(cell, { links, starts });
    }
    const { links, starts } = cells.get(cell);
    return (starts.get(id) ?? []).map((i) => links.slice(i + 1, i + FIELDS));
  }
  return { linksFrom, cellAt };
}

/** Whether few roads, and no way round to a road's point `other`, lie beyond its point `from`. */
function endsBeyond({ line, nodeIds }, from, other, { linksFrom, cellAt }) {
  const back = nodeIds[from + Math.sign(other - from)];
  const reached = new Map([[nodeIds[from], cellAt(line[from])]]);
  let junctions = 0;
  for (const [id, cell] of reached) {
    const links = linksFrom(id, cell);
    if (links.length > 2 && ++junctions > MAX_JUNCTIONS_BEYOND) return false;
    for (const [next, end, endCell] of links) {
      if (id === nodeIds[from] && next === back) continue;
      if (end === nodeIds[other]) return false;
      if (!reached.has(end)) reached.set(end, endCell);
    }
  }
  return true;
}

export function isDeadEnd(road, stretch, network) {
  const { marks, junctions, barriers } = road;
  const stopsM = [0, marks.at(-1), ...[...junctions, ...barriers].map(({ atM }) => atM)];
  const pointAt = (atM) => (atM < marks.at(-1) ? edgeAt(marks, atM) : marks.length - 1);
  const shutIn = SPOTS.filter((share) => {
    const spotM = stretch.fromM + share * lengthOf(stretch);
    const before = pointAt(Math.max(...stopsM.filter((atM) => atM <= spotM)));
    const after = pointAt(Math.min(...stopsM.filter((atM) => atM > spotM)));
    if (road.nodeIds[before] === road.nodeIds[after]) return false;
    return endsBeyond(road, before, after, network) || endsBeyond(road, after, before, network);
  });
  return 2 * shutIn.length > SPOTS.length;
}
