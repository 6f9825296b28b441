import { fromGeojsonVt } from '@maplibre/vt-pbf';

export const MAX_ZOOM = 14;
/** A tile's width in its own units: 8 to a pixel. */
export const EXTENT = 4096;
/** How far lines are drawn beyond a tile's edge, so that wide ones show no seam. */
export const BUFFER = 64;
export const POINT = 1;

/**
 * Encodes `{ layerName: features }`, leaving out empty layers. A tile is just a row of layers, so
 * two encoded sets can be joined end to end.
 */
export function encodeLayers(layers) {
  const filled = Object.entries(layers).filter(([, features]) => features.length > 0);
  return fromGeojsonVt(Object.fromEntries(filled.map(([name, features]) => [name, { features }])), {
    version: 2,
    extent: EXTENT,
  });
}

/** West, south, east, north. */
export function tileBounds({ z, x, y }) {
  const lng = (column) => (column / 2 ** z) * 360 - 180;
  const lat = (row) => (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return [lng(x), lat(y + 1), lng(x + 1), lat(y)];
}

/** Where a point lies in a tile's own units. */
export function positionInTile({ z, x, y }, { lng, lat }) {
  const row = (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
  return [((lng + 180) / 360) * 2 ** z - x, row * 2 ** z - y].map((at) => Math.floor(at * EXTENT));
}

/** The tiles `{ x, y }` of a zoom in which something within a box shows. */
export function* tilesTouching([west, south, east, north], z) {
  const cornerOf = (lng, lat, margin) =>
    positionInTile({ z, x: 0, y: 0 }, { lng, lat }).map((at) =>
      Math.max(0, Math.min(2 ** z - 1, Math.floor((at + margin) / EXTENT))),
    );
  const [left, top] = cornerOf(west, north, -BUFFER);
  const [right, bottom] = cornerOf(east, south, BUFFER);
  for (let x = left; x <= right; x++) for (let y = top; y <= bottom; y++) yield { x, y };
}
