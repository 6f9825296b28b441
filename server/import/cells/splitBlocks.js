// The threads' share of splitMap. Each call works on one range of the map's file.
import { encodeObjects } from '../../osm/encodeBlocks.js';
import { NodeStore, NodeWriter } from '../../osm/nodeStore.js';
import { readExtract } from '../../osm/readExtract.js';
import * as roads from '../../routing/tiles/routableRoads.js';
import { cellAt, cellsIn } from './grid.js';
import { isMember, spillMember, spillRelations } from './relations.js';
import { createSpillWriter } from './spill.js';

/** More than the buffer round a vector tile of a cell's size. */
const BOX_MARGIN_DEG = 0.01;
/** A way with a wider box leaps across 180°, or is a mistake. */
const MAX_BOX_DEG = 10;
/** Above every id in a map. */
const [FIRST_NEW_ID, NEW_IDS_PER_RANGE] = [2 ** 51, 2 ** 24];

async function layersOf(areas) {
  const modules = await Promise.all(areas.map((url) => import(url)));
  // Areas may share a layer.
  const layers = Object.assign({}, ...modules.map((area) => area.layers));
  return Object.entries(layers).map(([name, layer]) => ({ name, ...layer }));
}

function hasAny(tags, keys) {
  for (const key in tags) if (keys.includes(key)) return true;
  return false;
}

const keysOf = (layers) => layers.flatMap(({ keys }) => keys);

/** Stores where the nodes are, and spills the nodes and relations that a layer wants. */
export async function splitNodes({ map, areas, spillFolder, nodePrefix }, range, number) {
  const layers = await layersOf(areas);
  const nodeLayers = layers.filter((layer) => layer.node);
  const wayNodeKeys = [...roads.NODE_KEYS, ...layers.flatMap(({ nodeKeys = [] }) => nodeKeys)];
  const [store, spill] = [new NodeWriter(), createSpillWriter(spillFolder)];
  let hasOthers = false;
  const members = [];
  const select = {
    nodes: { keys: [...wayNodeKeys, ...keysOf(nodeLayers)], each: store.add.bind(store) },
    relations: true,
    onSkip: () => (hasOthers = true),
  };
  for await (const block of readExtract(map, { select, range })) {
    for (const { id, lng, lat, tags } of block.nodes) {
      if (hasAny(tags, wayNodeKeys)) store.tag(id, tags);
      for (const { name, keys, node } of nodeLayers) {
        const data = hasAny(tags, keys) && node(tags);
        if (data) spill.addPoint(name, cellAt([lng, lat]), { id, type: 'node', lng, lat, data });
      }
    }
    hasOthers ||= block.relations.length > 0;
    members.push(spillRelations(block.relations, layers, spill));
  }
  spill.flush();
  return { pages: store.save(nodePrefix, number), hasOthers, members: members.flat() };
}

function locate({ id, refs }, nodes) {
  const way = { id, refs, line: [], nodeTags: null };
  for (let i = 0; i < refs.length; i++) {
    const isThere = nodes.seek(refs[i]);
    way.line.push(isThere ? nodes.coordinate() : null);
    const tags = isThere && nodes.tags();
    if (tags) (way.nodeTags ??= {})[i] = tags;
  }
  return way;
}

/** An extract may lack the nodes beyond its edge, so any other stands in for the middle one. */
function middleOf({ refs }, nodes) {
  const isThere = nodes.seek(refs[refs.length >> 1]) || refs.some((ref) => nodes.seek(ref));
  return isThere ? nodes.coordinate() : null;
}

function cellsOf(line, spread) {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const at of line) {
    if (!at) continue;
    west = Math.min(west, at[0]);
    east = Math.max(east, at[0]);
    south = Math.min(south, at[1]);
    north = Math.max(north, at[1]);
  }
  if (west > east) return [];
  if (spread === 'box' && Math.max(east - west, north - south) <= MAX_BOX_DEG) {
    const by = BOX_MARGIN_DEG;
    return cellsIn([west - by, Math.max(-90, south - by), east + by, Math.min(90, north + by)]);
  }
  const corner = cellAt([west, south]);
  return corner === cellAt([east, north]) ? [corner] : new Set(line.filter(Boolean).map(cellAt));
}

/**
 * Spills the ways that a layer wants. Returns the router's ways and relations as `blocks`, and the
 * `newNodes` that they need.
 */
export async function splitWays(
  { map, areas, spillFolder, nodeIndex, memberIndex },
  range,
  number,
) {
  const layers = (await layersOf(areas)).filter((layer) => layer.way);
  const [nodes, spill] = [new NodeStore(nodeIndex), createSpillWriter(spillFolder)];
  const members = { has: (id) => isMember(memberIndex, id) };
  const ways = { keys: [...roads.WAY_KEYS, ...keysOf(layers)], ids: members };
  const select = { ways, relations: true };
  const [routable, relations, newNodes] = [[], [], []];
  function addNode([lng, lat]) {
    newNodes.push({ id: FIRST_NEW_ID + number * NEW_IDS_PER_RANGE + newNodes.length, lng, lat });
    return newNodes.at(-1).id;
  }
  for await (const block of readExtract(map, { select, range })) {
    for (const way of block.ways) {
      let located;
      const withNodes = () => (located ??= locate(way, nodes));
      if (members.has(way.id)) spillMember(memberIndex, withNodes(), spill);
      for (const layer of layers) {
        const data = hasAny(way.tags, layer.keys) && layer.way(way.tags, way);
        if (!data) continue;
        if (layer.spread === 'middle') {
          const at = middleOf(way, nodes);
          const point = at && { id: way.id, type: 'way', lng: at[0], lat: at[1], data };
          if (point) spill.addPoint(layer.name, cellAt(at), point);
          continue;
        }
        withNodes().data = data;
        for (const cell of cellsOf(located.line, layer.spread)) {
          spill.addWay(layer.name, cell, located);
        }
      }
      if (!hasAny(way.tags, roads.WAY_KEYS) || !roads.isRoutable(way.tags)) continue;
      for (const road of roads.routableWays(way.tags, withNodes(), addNode)) {
        routable.push(road);
        for (const ref of road.refs) if (nodes.seek(ref)) nodes.mark();
      }
    }
    relations.push(...block.relations.flatMap(roads.routableRelation));
  }
  spill.flush();
  nodes.close();
  const blocks = [encodeObjects('ways', routable), encodeObjects('relations', relations)];
  return { blocks: Buffer.concat(await Promise.all(blocks)), newNodes };
}

/** The nodes of the router's ways in a run of the store's pages, as blocks. */
export function encodeRoadNodes({ nodeIndex }, [fromPage, toPage]) {
  const nodes = new NodeStore(nodeIndex);
  const marked = nodes.marked(fromPage, toPage);
  nodes.close();
  return encodeObjects('nodes', marked.map(roads.routableNode));
}
