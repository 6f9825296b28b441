import { writeExtract } from './writeExtract.js';

/**
 * Builds map data from lines and tags. Lines that share a coordinate share its node, and so
 * meet in a junction. Ids count up from `firstId`; each method returns the id that it used.
 */
export function createMapBuilder({ firstId = 1 } = {}) {
  const nodes = new Map();
  const ways = [];
  const relations = [];

  function addNode([lng, lat], tags) {
    const key = `${Math.round(lng * 1e7)},${Math.round(lat * 1e7)}`;
    if (!nodes.has(key)) nodes.set(key, { id: firstId + nodes.size, lng, lat, tags: {} });
    const node = nodes.get(key);
    Object.assign(node.tags, tags);
    return node.id;
  }

  function addWay(line, tags) {
    const id = firstId + ways.length;
    ways.push({ id, refs: line.map((coordinate) => addNode(coordinate)), tags });
    return id;
  }

  function addRelation(members, tags) {
    const id = firstId + relations.length;
    relations.push({ id, members, tags });
    return id;
  }

  const toExtract = () => ({ nodes: [...nodes.values()], ways, relations });

  return {
    addNode,
    addWay,
    addRelation,
    toExtract,
    write: (path) => writeExtract(path, toExtract()),
  };
}
