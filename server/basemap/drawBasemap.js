import GeoJSONVT from 'geojson-vt';
import { PbfReader, PbfWriter } from 'pbf';
import { locateNodes } from '../osm/locateNodes.js';
import { readExtract } from '../osm/readExtract.js';
import { STYLED_KEYS, styleOf, STYLES } from './mapStyles.js';
import { thinLines, thinRings } from './thinLines.js';
import { encodeLayers, EXTENT, LINE, MAX_ZOOM, POLYGON } from './vectorTile.js';

/** Cut to every zoom, and not simplified: that would drop the short ways of a long road. */
const CUTTING = {
  maxZoom: MAX_ZOOM,
  indexMaxZoom: MAX_ZOOM,
  indexMaxPoints: 0,
  tolerance: 0,
  extent: EXTENT,
};
/** No real way has an edge this long, unless it leaps from one side of 180° to the other. */
const MAX_EDGE_DEG = 2;

async function* styledWays(path) {
  for await (const { ways } of readExtract(path, { select: { ways: { keys: STYLED_KEYS } } })) {
    const styled = ways.map((way) => ({ refs: way.refs, style: styleOf(way) }));
    yield styled.filter(({ style }) => style);
  }
}

/** A way's unbroken stretches: an extract may lack its nodes beyond the border. */
function stretchesOf(coordinates) {
  const stretches = [[]];
  for (const at of coordinates) {
    const last = stretches.at(-1).at(-1);
    const isLeap = at && last && Math.hypot(at[0] - last[0], at[1] - last[1]) > MAX_EDGE_DEG;
    if (!at || isLeap) stretches.push([]);
    if (at) stretches.at(-1).push(at);
  }
  return stretches.filter(({ length }) => length > 1);
}

function featuresOf({ refs, style }, coordinateOf) {
  const coordinates = stretchesOf(refs.map(coordinateOf));
  if (coordinates.length === 0 || (style.isArea && coordinates[0].length < refs.length)) return [];
  const geometry = { type: style.isArea ? 'Polygon' : 'MultiLineString', coordinates };
  return { type: 'Feature', properties: style, geometry };
}

/** A sketch is a tile's lines so far, packed as varints: a few bytes for each point. */
function addToSketch(sketch, style, flatLine) {
  const steps = [];
  for (let [i, x, y] = [0, 0, 0]; i < flatLine.length; i += 2) {
    if (i > 0 && flatLine[i] === x && flatLine[i + 1] === y) continue;
    steps.push(flatLine[i] - x, flatLine[i + 1] - y);
    x = flatLine[i];
    y = flatLine[i + 1];
  }
  if (steps.length > 2) sketch.writePackedSVarint(STYLES.indexOf(style) + 1, steps);
}

function finishSketch(sketch, zoom) {
  const linesByStyle = STYLES.map(() => []);
  const pbf = new PbfReader(sketch.finish());
  for (let field; (field = pbf.nextField());) {
    const steps = pbf.readPackedSVarint();
    const line = [];
    for (let [i, x, y] = [0, 0, 0]; i < steps.length; i += 2) {
      line.push({ x: (x += steps[i]), y: (y += steps[i + 1]) });
    }
    linesByStyle[field - 1].push(line);
  }
  const layers = { water: [], roads: [] };
  for (const [i, { layer, className, isArea }] of STYLES.entries()) {
    const geometry = (isArea ? thinRings : thinLines)(linesByStyle[i], zoom);
    if (geometry.length === 0) continue;
    layers[layer].push({ type: isArea ? POLYGON : LINE, geometry, tags: { class: className } });
  }
  return Buffer.from(encodeLayers(layers));
}

/** The roads and water of an extract as vector tiles `{ z, x, y, layers }`, for every zoom. */
export async function drawBasemap(path) {
  const ids = [];
  for await (const ways of styledWays(path)) ids.push(ways.flatMap(({ refs }) => refs));
  const coordinateOf = await locateNodes(path, ids.splice(0));

  const sketches = new Map();
  for await (const ways of styledWays(path)) {
    const features = ways.flatMap((way) => featuresOf(way, coordinateOf));
    const cut = new GeoJSONVT({ type: 'FeatureCollection', features }, CUTTING);
    for (const { z, x, y } of cut.tileCoords) {
      const id = `${z}/${x}/${y}`;
      for (const { tags: style, geometry } of cut.getTileRaw(z, x, y).features) {
        if (z < style.minZoom) continue;
        if (!sketches.has(id)) sketches.set(id, { z, x, y, sketch: new PbfWriter() });
        for (const line of geometry) addToSketch(sketches.get(id).sketch, style, line);
      }
    }
  }

  const tiles = [];
  for (const [id, { sketch, ...tile }] of sketches) {
    const layers = finishSketch(sketch, tile.z);
    if (layers.length > 0) tiles.push({ ...tile, layers });
    sketches.delete(id);
  }
  return tiles;
}
