import codec from '@mapbox/polyline';

const PRECISION = 5;

export const decodeLine = (text, precision = PRECISION) =>
  codec.toGeoJSON(text, precision).coordinates;

export const encodeLine = (coordinates, precision = PRECISION) =>
  codec.fromGeoJSON({ type: 'LineString', coordinates }, precision);
