import { toPoint } from '../../core/geometry.js';
import { locateNodes } from '../osm/locateNodes.js';
import { readExtract } from '../osm/readExtract.js';
import { groupStreets } from './groupStreets.js';
import { locateTowns } from './locateTowns.js';
import { addressOf, landmarkOf, streetOf } from './placeTags.js';
import { worldCities } from './worldCities.js';

const WAY_KEYS = ['highway', 'addr:housenumber'];
const NODE_KEYS = ['place', 'mountain_pass', 'addr:housenumber'];

/** The towns, passes and streets of an extract, each street with its house numbers. */
export async function findPlaces(path) {
  const ways = [];
  for await (const block of readExtract(path, { select: { ways: { keys: WAY_KEYS } } })) {
    for (const { id, refs, tags } of block.ways) {
      const part = refs.length > 0 && (streetOf(tags) ?? addressOf(tags));
      if (!part) continue;
      // An extract may lack the nodes beyond its edge, so a road's ends stand in for its middle.
      const middle = refs[refs.length >> 1];
      const anchors = part.numbers ? [middle] : [middle, refs[0], refs.at(-1)];
      ways.push({ part: Object.assign(part, { placeId: `osm:w${id}` }), anchors });
    }
  }

  const landmarks = [];
  const parts = [];
  const anchorIds = ways.map(({ anchors }) => anchors);
  const coordinateOf = await locateNodes(path, anchorIds, {
    keys: NODE_KEYS,
    onNode({ id, lng, lat, tags }) {
      const [landmark, address] = [landmarkOf(tags), addressOf(tags)];
      if (landmark) landmarks.push({ ...landmark, placeId: `osm:n${id}`, lng, lat });
      else if (address) parts.push({ ...address, placeId: `osm:n${id}`, lng, lat });
    },
  });
  for (const { part, anchors } of ways) {
    const coordinate = anchors.map(coordinateOf).find(Boolean);
    if (coordinate) parts.push(Object.assign(part, toPoint(coordinate)));
  }

  const whereIs = locateTowns(landmarks, await worldCities());
  return [...landmarks, ...groupStreets(parts, whereIs)];
}
