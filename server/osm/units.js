/** OpenStreetMap keeps a coordinate as a whole number of these, each about a centimetre. */
const UNITS_PER_DEGREE = 1e7;

export const toUnits = (degrees) => Math.round(degrees * UNITS_PER_DEGREE);
export const toDegrees = (units) => units / UNITS_PER_DEGREE;
