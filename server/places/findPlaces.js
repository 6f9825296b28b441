import { toPoint } from '../../core/geometry.js';
import { locateNodes } from '../osm/locateNodes.js';
import { readExtract } from '../osm/readExtract.js';
import { groupStreets } from './groupStreets.js';
import { locateTowns } from './locateTowns.js';
import { addressOf, landmarkOf, streetOf } from './placeTags.js';
import { keyOf, wordsOf } from './searchText.js';
import { createSpool } from './spool.js';
import { worldCities } from './worldCities.js';

const WAY_KEYS = ['highway', 'addr:housenumber'];
const NODE_KEYS = ['place', 'mountain_pass', 'addr:housenumber'];

/** Gives `addPart` each named road and numbered building. Returns the ids of their anchor nodes. */
async function readWays(path, addPart) {
  const idBatches = [];
  for await (const { ways } of readExtract(path, { select: { ways: { keys: WAY_KEYS } } })) {
    const ids = [];
    for (const { id, refs, tags } of ways) {
      const part = refs.length > 0 && (streetOf(tags) ?? addressOf(tags));
      if (!part) continue;
      // An extract may lack the nodes beyond its edge, so a road's ends stand in for its middle.
      const middle = refs[refs.length >> 1];
      const anchors = part.numbers ? [middle] : [middle, refs[0], refs.at(-1)];
      ids.push(...anchors);
      addPart(part, { placeId: `osm:w${id}`, anchors });
    }
    idBatches.push(Float64Array.from(ids));
  }
  return idBatches;
}

/**
 * The towns, passes and streets of an extract, each street with its house numbers. The result is
 * an iterable, which unpacks only a few streets at a time.
 */
export async function findPlaces(path) {
  const spool = createSpool();
  const keys = new Map();
  function addPart(part, fields) {
    if (!keys.has(part.name)) keys.set(part.name, keyOf(wordsOf(part.name)));
    const key = keys.get(part.name);
    spool.add(key, Object.assign(part, fields, { key }));
  }

  const landmarks = [];
  const coordinateOf = await locateNodes(path, await readWays(path, addPart), {
    keys: NODE_KEYS,
    onNode({ id, lng, lat, tags }) {
      const [landmark, address] = [landmarkOf(tags), addressOf(tags)];
      if (landmark) landmarks.push({ ...landmark, placeId: `osm:n${id}`, lng, lat });
      else if (address) addPart(address, { placeId: `osm:n${id}`, lng, lat });
    },
  });
  const whereIs = locateTowns(landmarks, await worldCities());

  function located(part) {
    if (!part.anchors) return part;
    const coordinate = part.anchors.map(coordinateOf).find(Boolean);
    return coordinate ? Object.assign(part, toPoint(coordinate)) : [];
  }
  return {
    *[Symbol.iterator]() {
      yield* landmarks;
      for (const parts of spool.buckets()) yield* groupStreets(parts.flatMap(located), whereIs);
    },
  };
}
