// A box is [west, south, east, north]. West above east crosses 180°.
import { METRES_PER_DEGREE, wrapDegrees } from './geometry.js';

export const widthDeg = ([west, , east]) => (east >= west ? east - west : east - west + 360);

/** The box around coordinates that lie within half the world of the first. */
export function boundsOf(coordinates) {
  const anchor = coordinates[0][0];
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of coordinates) {
    const unwrapped = lng - 360 * Math.round((lng - anchor) / 360);
    box[0] = Math.min(box[0], unwrapped);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], unwrapped);
    box[3] = Math.max(box[3], lat);
  }
  return normaliseBounds(box);
}

/** Makes a valid box from a map's view, which may run past the poles or round the world. */
export function normaliseBounds([west, south, east, north]) {
  const wrap = (lng) => (Math.abs(lng) <= 180 ? lng : wrapDegrees(lng));
  const [left, right] = east - west >= 360 ? [-180, 180] : [wrap(west), wrap(east)];
  return [left, Math.max(-90, south), right, Math.min(90, north)];
}

export function boundsAround({ lat, lng }, radiusM) {
  const latSpan = radiusM / METRES_PER_DEGREE;
  const lngSpan = latSpan / Math.max(0.01, Math.cos((lat * Math.PI) / 180));
  return normaliseBounds([lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan]);
}

export const centreOf = (box) => ({
  lat: (box[1] + box[3]) / 2,
  lng: wrapDegrees(box[0] + widthDeg(box) / 2),
});

/** One box, or two where it crosses 180°. */
export const splitAtAntimeridian = ([west, south, east, north]) =>
  west <= east
    ? [[west, south, east, north]]
    : [
        [west, south, 180, north],
        [-180, south, east, north],
      ];

export const boundsOverlap = (first, second) =>
  splitAtAntimeridian(first).some((a) =>
    splitAtAntimeridian(second).some(
      (b) => a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3],
    ),
  );

export const boundsHold = (box, [lng, lat]) => boundsOverlap(box, [lng, lat, lng, lat]);

/** A box made larger on every side by a share of its size. */
export function growBounds(box, share) {
  const [west, south, , north] = box;
  const [width, height] = [widthDeg(box), north - south];
  const [across, up] = [width * share, height * share];
  return normaliseBounds([west - across, south - up, west + width + across, north + up]);
}
