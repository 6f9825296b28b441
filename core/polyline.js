import codec from '@mapbox/polyline';

const PRECISION = 5;

// The codec's own GeoJSON functions copy each coordinate twice.
const swap = (pair) => [pair[1], pair[0]];

export const decodeLine = (text, precision = PRECISION) => codec.decode(text, precision).map(swap);

export const encodeLine = (coordinates, precision = PRECISION) =>
  codec.encode(coordinates.map(swap), precision);
