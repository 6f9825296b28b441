// Turning alone does not make a twisty. These steps keep or drop a stretch whole.
import { bendsIn, junctionsIn, lengthOf, MIN_SEGMENT_M, sharesOf } from './stretch.js';

const MIN_BENDS = 3;
const SQUARE_CORNER = { minDeg: 70, maxDeg: 110, maxLengthM: 15 };
const MAX_ESTATE_JUNCTIONS_PER_KM = 2.5;

const keepIf = (test) => (road, stretch) => (test(road, stretch) ? [stretch] : []);

const isSquareCorner = (bend) =>
  lengthOf(bend) <= SQUARE_CORNER.maxLengthM &&
  Math.abs(bend.degrees) >= SQUARE_CORNER.minDeg &&
  Math.abs(bend.degrees) <= SQUARE_CORNER.maxDeg;

export const dropScraps = keepIf(
  (road, stretch) =>
    lengthOf(stretch) >= MIN_SEGMENT_M && bendsIn(road, stretch).length >= MIN_BENDS,
);

/** A road that steps round blocks or fields turns a lot, but only in square corners. */
export const dropZigzags = keepIf((road, stretch) => {
  const bends = bendsIn(road, stretch);
  return bends.filter(isSquareCorner).length <= bends.length / 2;
});

/** Country lanes are often tagged residential too. Side streets tell an estate from them. */
export const dropEstates = keepIf(
  (road, stretch) =>
    (sharesOf(road, stretch, 'roadClass').get('residential') ?? 0) < 0.5 ||
    junctionsIn(road, stretch).length / (lengthOf(stretch) / 1000) <= MAX_ESTATE_JUNCTIONS_PER_KM,
);
