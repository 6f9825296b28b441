import { toPoint } from '../../../core/geometry.js';

/** A Place for a spot that has no name. */
export const placeAt = ({ lat, lng }) => ({
  label: `${lat.toFixed(4)}, ${lng.toFixed(4)}`,
  lat,
  lng,
  placeId: null,
});

export const isUnnamed = (place) => place.label === placeAt(place).label;

export const startOfFirstRoad = ({ segments: [first] }) => ({
  ...placeAt(toPoint(first.geometry[0])),
  label: first.name,
});
