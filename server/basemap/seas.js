// The seas of the world, © OpenStreetMap contributors, ODbL.
import loadSeas from '@geo-maps/earth-seas-10km';
import GeoJSONVT from 'geojson-vt';
import { boundsOverlap } from '../../core/bounds.js';
import { OPEN_SEA } from '../sample/site.js';
import { EXTENT, tileBounds } from './vectorTile.js';

/** The coasts are rough. Any closer, and they would put real roads in the sea. */
const MAX_COAST_ZOOM = 6;

const [west, south, east, north] = OPEN_SEA;
const openSea = {
  type: 'Polygon',
  coordinates: [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
};

let world;

function seaIndexFor(tile) {
  if (tile.z <= MAX_COAST_ZOOM) return (world ??= new GeoJSONVT(loadSeas(), { extent: EXTENT }));
  // An index keeps each tile that it cuts, so this one is not kept.
  return boundsOverlap(tileBounds(tile), OPEN_SEA) && new GeoJSONVT(openSea, { extent: EXTENT });
}

/** The sea in a tile: everywhere in far views, and at every zoom round the sample island. */
export const seaOf = (tile) =>
  (seaIndexFor(tile) || null)?.getTile(tile.z, tile.x, tile.y)?.features ?? [];
