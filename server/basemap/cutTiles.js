import GeoJSONVT from 'geojson-vt';
import { STYLES } from './mapStyles.js';
import { joinShapes, TOLERANCE } from './shapes.js';
import { BUFFER, encodeLayers, EXTENT, MAX_ZOOM } from './vectorTile.js';

/** A lake under three pixels across is only a speck. */
const MIN_AREA = 24 ** 2;

const areaOf = (ring) =>
  ring.reduce((sum, [x, y], i) => sum + (i && ring[i - 1][0] * y - x * ring[i - 1][1]), 0) / 2;

function featureOf(style, shapes) {
  const geometry = style.isArea
    ? { type: 'MultiPolygon', coordinates: shapes.map(({ line }) => [line]) }
    : { type: 'MultiLineString', coordinates: joinShapes(shapes).map(({ line }) => line) };
  return { type: 'Feature', properties: style, geometry };
}

function encode(features, zoom) {
  const layers = { water: [], roads: [] };
  const shows = (ring) => areaOf(ring) >= (zoom === MAX_ZOOM ? 1 : MIN_AREA);
  for (const { type, geometry: lines, tags: style } of features) {
    const geometry = style.isArea ? lines.filter(shows) : lines;
    if (zoom < style.minZoom || geometry.length === 0) continue;
    layers[style.layer].push({ type, geometry, tags: { class: style.className } });
  }
  return encodeLayers(layers);
}

/**
 * Yields the rows `{ z, x, y, layers }` of one tile and of those within it, down to `lastZoom`.
 * `shapesByStyle` has a list of shapes for each of STYLES.
 */
export function* cutTiles(shapesByStyle, top, lastZoom) {
  const features = STYLES.map((style, i) => featureOf(style, shapesByStyle[i]));
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: MAX_ZOOM, indexMaxZoom: 0, tolerance: TOLERANCE, extent: EXTENT, buffer: BUFFER },
  );
  for (const tiles = [top]; tiles.length > 0;) {
    const { z, x, y } = tiles.pop();
    const tile = index.getTile(z, x, y);
    if (!tile) continue;
    const layers = encode(tile.features, z);
    if (layers.length > 0) yield { z, x, y, layers };
    for (let i = 0; i < 4 && z < lastZoom; i++) {
      tiles.push({ z: z + 1, x: 2 * x + (i & 1), y: 2 * y + (i >> 1) });
    }
  }
}
