// Turning alone does not make a twisty. These steps keep or drop a stretch whole.
import { sliceLine } from '../../../core/geometry.js';
import { scoreLine } from '../../../core/score.js';
import { bendsIn, junctionsIn, lengthOf, MIN_SEGMENT_M, sharesOf, wholeOf } from './stretch.js';

/** About one quarter turn per kilometre. */
const MIN_SCORE = 3;
/** Under a limit of 30 km/h, or under street lamps, only hairpins are any fun. */
const HAIRPIN_SCORE = 15;
const MOST = 2 / 3;
const MIN_BENDS = 3;
const MIN_BENDING_DEG = 360;
const SQUARE_CORNER = { minDeg: 70, maxDeg: 110, maxLengthM: 15 };
const MAX_SQUARE_CORNER_SHARE = 0.5;
const LANE = { minLengthM: 2000, maxJunctionsPerKm: 2 };

const keepIf = (test) => (road, stretch) => (test(road, stretch) ? [stretch] : []);
const bendingOf = (bends) => bends.reduce((sum, { degrees }) => sum + Math.abs(degrees), 0);

const isSquareCorner = (bend) =>
  lengthOf(bend) <= SQUARE_CORNER.maxLengthM &&
  Math.abs(bend.degrees) >= SQUARE_CORNER.minDeg &&
  Math.abs(bend.degrees) <= SQUARE_CORNER.maxDeg;

export const dropScraps = keepIf((road, stretch) => {
  const bends = bendsIn(road, stretch).filter((bend) => !isSquareCorner(bend));
  return (
    lengthOf(stretch) >= MIN_SEGMENT_M &&
    bends.length >= MIN_BENDS &&
    bendingOf(bends) >= MIN_BENDING_DEG
  );
});

const shareWith = (road, stretch, trait) => sharesOf(road, stretch, trait).get(true) ?? 0;

const scoreOf = (road, { fromM, toM }) => scoreLine(sliceLine(road.line, fromM, toM, road.marks));

export const dropGentle = keepIf((road, stretch) => {
  const least = shareWith(road, stretch, 'slow') > MOST ? HAIRPIN_SCORE : MIN_SCORE;
  return scoreOf(road, stretch) >= least;
});

/** The climb out of a town is often lit, and is still the reason to go there. */
export const dropTownStreets = keepIf(
  (road, stretch) =>
    shareWith(road, stretch, 'builtUp') <= MOST ||
    (shareWith(road, stretch, 'classified') > MOST && scoreOf(road, stretch) >= HAIRPIN_SCORE),
);

/** A road that steps round blocks or fields turns a lot, but mostly in square corners. */
export const dropZigzags = keepIf((road, stretch) => {
  const bends = bendsIn(road, stretch);
  return bendingOf(bends.filter(isSquareCorner)) <= bendingOf(bends) * MAX_SQUARE_CORNER_SHARE;
});

const residentialM = (road, stretch) =>
  (sharesOf(road, stretch, 'roadClass').get('residential') ?? 0) * lengthOf(stretch);

/** Country lanes are often tagged residential too, but they run on and have few side streets. */
export const dropEstates = keepIf((road, stretch) => {
  if (residentialM(road, stretch) < lengthOf(stretch) / 2) return true;
  const junctionsPerKm = junctionsIn(road, stretch).length / (lengthOf(stretch) / 1000);
  return (
    junctionsPerKm <= LANE.maxJunctionsPerKm && residentialM(road, wholeOf(road)) >= LANE.minLengthM
  );
});
