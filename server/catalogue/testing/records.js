import { asOwnRoad } from '../records.js';

/** A segment record for tests of the database. Its figures need not fit its geometry. */
export const record = (id, fields) => ({
  ...asOwnRoad({
    id,
    name: `Road ${id}`,
    countryCode: 'CH',
    geometry: [
      [8.5, 46.5],
      [8.51, 46.51],
    ],
    lengthM: 2000,
    curveCount: 12,
    score: 30,
    centroid: { lat: 46.505, lng: 8.505 },
    oneWay: false,
    seasonal: null,
    surfaceUnknown: false,
    roadClass: 'secondary',
    toll: false,
    deadEnd: false,
    pass: null,
    retired: false,
    sample: false,
    ...fields,
  }),
  ...fields,
});
