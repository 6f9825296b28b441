// The sample is an island in the open North Atlantic, 1,000 km from any real road.
import { METRES_PER_DEGREE } from '../../core/geometry.js';

const CENTRE = [-40, 36];

/** The coordinate so many metres east and north of the island's centre. */
export const toLngLat = ([east, north]) => [
  CENTRE[0] + east / METRES_PER_DEGREE / Math.cos((CENTRE[1] * Math.PI) / 180),
  CENTRE[1] + north / METRES_PER_DEGREE,
];

export const fromKm = ([east, north]) => [east * 1000, north * 1000];

export const SAMPLE_BOUNDS = [...toLngLat([-13_000, -20_000]), ...toLngLat([13_000, 21_000])];
