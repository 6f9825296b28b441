// The seas of the world, © OpenStreetMap contributors, ODbL.
import loadSeas from '@geo-maps/earth-seas-10km';
import GeoJSONVT from 'geojson-vt';
import { boundsOverlap, centreOf } from '../../core/bounds.js';
import { EXTENT, tileBounds } from './vectorTile.js';

/** The coasts are rough. Any closer, and they would put real roads in the sea. */
const MAX_COAST_ZOOM = 6;
/** The sample lies so far out that this much round it holds no real land. */
const OPEN_SEA_DEG = 7;

let world;

function seaRoundSample(tile, regions) {
  const sample = regions.find((region) => region.sample && region.bbox);
  if (!sample) return null;
  const { lng, lat } = centreOf(sample.bbox);
  const [west, south] = [lng - OPEN_SEA_DEG, lat - OPEN_SEA_DEG];
  const [east, north] = [lng + OPEN_SEA_DEG, lat + OPEN_SEA_DEG];
  if (!boundsOverlap(tileBounds(tile), [west, south, east, north])) return null;
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  // An index keeps each tile that it cuts, so this one is not kept.
  return new GeoJSONVT({ type: 'Polygon', coordinates: [ring] }, { extent: EXTENT });
}

/** The sea in a tile: everywhere in far views, and at every zoom round the sample among `regions`. */
export function seaOf(tile, regions) {
  const index =
    tile.z <= MAX_COAST_ZOOM
      ? (world ??= new GeoJSONVT(loadSeas(), { extent: EXTENT }))
      : seaRoundSample(tile, regions);
  return index?.getTile(tile.z, tile.x, tile.y)?.features ?? [];
}
