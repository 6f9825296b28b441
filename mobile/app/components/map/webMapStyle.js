import { baseMapColors as colors, palette } from '../../constants/theme';

export const STROKE_LAYERS = ['found', 'route', 'marked'];
export const PIN_ROOM = 'pin-room';
export const BASE_ROAD_LAYERS = ['road-edges', 'roads'];

const ROUND = { 'line-cap': 'round', 'line-join': 'round' };
const byClass = (motorway, major, minor, local) => [
  'match',
  ['get', 'class'],
  'motorway',
  motorway,
  'major',
  major,
  'minor',
  minor,
  local,
];

const roadWidth = (extra) => [
  'interpolate',
  ['exponential', 1.5],
  ['zoom'],
  ...[6, ['+', extra / 2, byClass(1, 0.6, 0.2, 0)]],
  ...[11, ['+', extra, byClass(2.6, 2.6, 1.4, 0.2)]],
  ...[17, ['+', extra, byClass(16, 14, 11, 8)]],
];

const roadLayer = (id, color, extra) => ({
  id,
  type: 'line',
  source: 'base',
  'source-layer': 'roads',
  layout: { ...ROUND, 'line-sort-key': byClass(3, 2, 1, 0) },
  paint: { 'line-color': color, 'line-width': roadWidth(extra) },
});

const widthAt = (zoom, scale) => [zoom, ['*', scale, ['get', 'width']]];

const strokeLayer = (id) => ({
  id,
  type: 'line',
  source: id,
  layout: { ...ROUND, 'line-sort-key': ['get', 'z'] },
  paint: {
    'line-color': ['get', 'color'],
    // Far away, full-width lines would run together. Close up, the road beneath would outgrow them.
    'line-width': [
      'interpolate',
      ['linear'],
      ['zoom'],
      ...widthAt(8, 0.7),
      ...widthAt(12, 1),
      ...widthAt(14, 1),
      ...widthAt(17, 2),
    ],
  },
});

const ground = (id, type, sourceLayer, paint, filter = true) => ({
  id,
  type,
  source: 'base',
  'source-layer': sourceLayer,
  filter,
  paint,
});

const isClass = (name) => ['==', ['get', 'class'], name];

const groundLayers = [
  { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
  ground('sea', 'fill', 'sea', { 'fill-color': colors.water, 'fill-antialias': false }),
  ground('islands', 'fill', 'water', { 'fill-color': colors.land }, isClass('island')),
  ground('lakes', 'fill', 'water', { 'fill-color': colors.water }, isClass('lake')),
  ground(
    'rivers',
    'line',
    'water',
    { 'line-color': colors.water, 'line-width': 2 },
    isClass('river'),
  ),
];

// With no glyph server named, MapLibre draws labels in the page's own font.
const placeLabels = {
  id: 'places',
  type: 'symbol',
  source: 'base',
  'source-layer': 'places',
  layout: {
    'text-field': ['get', 'name'],
    'text-font': ['Poppins_500Medium'],
    'text-size': ['match', ['get', 'kind'], 'city', 14, 'town', 12, 11],
    'text-max-width': 8,
    'text-padding': 10,
    'text-variable-anchor': ['center', 'top', 'left', 'right'],
    'text-radial-offset': 1.2,
    'symbol-sort-key': ['get', 'rank'],
  },
  paint: {
    'text-color': ['match', ['get', 'kind'], 'pass', colors.passLabel, colors.label],
    'text-halo-color': palette.white,
    'text-halo-width': 1.5,
  },
};

const pinRoom = {
  id: PIN_ROOM,
  type: 'symbol',
  source: PIN_ROOM,
  layout: { 'icon-image': PIN_ROOM, 'icon-anchor': 'bottom', 'icon-allow-overlap': true },
};

/** The web map: this server's road tiles, then the app's strokes, then town names. */
export const webMapStyle = (serverUrl) => ({
  version: 8,
  sources: {
    base: { type: 'vector', tiles: [`${serverUrl}/tiles/{z}/{x}/{y}.mvt`], maxzoom: 14 },
    ...Object.fromEntries(
      [...STROKE_LAYERS, PIN_ROOM].map((id) => [
        id,
        { type: 'geojson', data: { type: 'FeatureCollection', features: [] }, promoteId: 'key' },
      ]),
    ),
  },
  layers: [
    ...groundLayers,
    roadLayer('road-edges', colors.roadEdge, 1.8),
    roadLayer('roads', byClass(colors.motorway, colors.majorRoad, colors.road, colors.road), 0),
    ...STROKE_LAYERS.map(strokeLayer),
    placeLabels,
    pinRoom,
  ],
});
