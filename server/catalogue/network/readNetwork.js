import { readExtract } from '../../osm/readExtract.js';
import { cleanText } from '../../osm/cleanText.js';
import { NodeTable } from './NodeTable.js';
import { barrierTraits, isStreet, roadTraits } from './roadTraits.js';

const TOWN_KINDS = new Set(['city', 'town', 'village', 'hamlet']);

/** Every street as `{id, start, end, traits}`: a run of `refs`, which holds all their node ids. */
async function readStreets(path, onProgress) {
  const streets = [];
  let refs = new Float64Array(1 << 16);
  let end = 0;
  const select = { ways: { keys: ['highway'] } };
  for await (const { ways } of readExtract(path, { select, onProgress })) {
    for (const way of ways) {
      if (way.refs.length < 2 || !isStreet(way.tags)) continue;
      const start = end;
      end += way.refs.length;
      if (end > refs.length) {
        const full = refs;
        refs = new Float64Array(2 * end);
        refs.set(full);
      }
      refs.set(way.refs, start);
      streets.push({ id: way.id, start, end, traits: roadTraits(way.tags) });
    }
  }
  // Joined files may hold a way twice, and the result must not depend on the order of the file.
  streets.sort((a, b) => a.id - b.id);
  const distinct = streets.filter(({ id }, i) => id !== streets[i + 1]?.id);
  return { streets: distinct, refs: refs.subarray(0, end) };
}

async function readNodes(path, nodes, onProgress) {
  const barriers = new Map();
  const towns = [];
  const select = { nodes: { keys: ['place'], ids: nodes } };
  for await (const block of readExtract(path, { select, onProgress })) {
    for (const { id, lng, lat, tags } of block.nodes) {
      if (TOWN_KINDS.has(tags.place) && cleanText(tags.name)) {
        towns.push({ id, lng, lat, name: cleanText(tags.name) });
      }
      const row = nodes.rowOf(id);
      if (row < 0) continue;
      nodes.locate(row, lng, lat);
      if (tags.barrier || tags.ford) barriers.set(row, barrierTraits(tags));
    }
  }
  return { barriers, towns: towns.sort((a, b) => a.id - b.id) };
}

function countArms(streets, rows, arms) {
  for (const { start, end } of streets) {
    for (let i = start + 1; i < end; i++) {
      if (rows[i] === rows[i - 1]) continue;
      arms[rows[i - 1]]++;
      arms[rows[i]]++;
    }
  }
}

/** The parts of a way that can be drawn: not past the extract's edge, nor across 180°. */
function drawableParts({ start, end, traits }, rows, nodes) {
  const parts = [];
  let from = start;
  let previous = null;
  for (let i = start; i <= end; i++) {
    const here = i < end ? nodes.coordinateAt(rows[i]) : null;
    if (!here || !previous || Math.abs(here[0] - previous[0]) > 180) {
      if (i - from >= 2) parts.push({ start: from, end: i, traits });
      from = i;
    }
    previous = here;
  }
  return parts;
}

/**
 * Reads the roads that may be offered: ways first, then only the nodes that they use, so the order
 * of the file does not matter. Each of `ways` is a run of `rows`, which point into `nodes`.
 */
export async function readNetwork(path, onProgress) {
  const { streets, refs } = await readStreets(path, (share) => onProgress(share / 2));
  const nodes = new NodeTable(refs);
  const { barriers, towns } = await readNodes(path, nodes, (share) => onProgress((1 + share) / 2));
  const rows = new Int32Array(refs.length);
  for (let i = 0; i < refs.length; i++) rows[i] = nodes.rowOf(refs[i]);
  countArms(streets, rows, nodes.arms);
  const ways = streets.flatMap((way) => (way.traits ? drawableParts(way, rows, nodes) : []));
  return { ways, rows, nodes, barriers, towns };
}
