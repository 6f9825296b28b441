import { toPoint } from './geometry.js';
import { isRoad } from './route.js';

/** A Place for a spot that has no name. */
export const placeAt = ({ lat, lng }) => ({
  label: `${lat.toFixed(4)}, ${lng.toFixed(4)}`,
  lat,
  lng,
  placeId: null,
});

export const isUnnamed = (place) => place.label === placeAt(place).label;

export const devicePlaceAt = (position) => ({ ...placeAt(position), fromDevice: true });

/** The Place where a plan's first road begins, for 'start', or its last one ends, for 'finish'. */
export function roadEndOf({ stops }, end) {
  const isStart = end === 'start';
  const { segment, direction } = stops.filter(isRoad).at(isStart ? 0 : -1);
  const spot = segment.geometry.at(isStart === (direction === 'backward') ? -1 : 0);
  return { label: segment.name, ...toPoint(spot), placeId: null };
}
