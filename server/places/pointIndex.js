import { around } from 'geokdbush';
import KDBush from 'kdbush';

/** A spatial index of things that have `lng` and `lat`. */
export function indexPoints(points) {
  const index = new KDBush(points.length);
  for (const { lng, lat } of points) index.add(lng, lat);
  index.finish();
  const pointsOf = (ids) => ids.map((id) => points[id]);
  return {
    within: (box) => pointsOf(index.range(...box)),
    nearest: ({ lng, lat }, count, maxM) =>
      points.length > 0 ? pointsOf(around(index, lng, lat, count, maxM / 1000)) : [],
  };
}
