import { headingDeg, lineLengthM, turnDeg } from './geometry.js';

export const MAX_SCORE = 100;
export const DEGREES_PER_KM_PER_POINT = 30;

/** The signed turn at each coordinate. Ends turn by 0, and a repeated coordinate turns once. */
export function turnsAlong(line) {
  const turns = new Float64Array(line.length);
  let previous = null;
  for (let i = 0; i < line.length - 1; i++) {
    if (line[i][0] === line[i + 1][0] && line[i][1] === line[i + 1][1]) continue;
    const heading = headingDeg(line[i], line[i + 1]);
    if (previous !== null) turns[i] = turnDeg(previous, heading);
    previous = heading;
  }
  return turns;
}

/** The score of a stretch that turns by so many degrees in all. */
export function scoreFor(turningDeg, lengthM) {
  if (!(lengthM > 0)) return 0;
  const degreesPerKm = turningDeg / (lengthM / 1000);
  return Math.min(MAX_SCORE, Math.round(degreesPerKm / DEGREES_PER_KM_PER_POINT));
}

/** About how many degrees a record turns in all. */
export const turningOf = ({ score, lengthM }) =>
  (score * DEGREES_PER_KM_PER_POINT * lengthM) / 1000;

/** Absolute heading change in degrees per km, divided by 30 and held within 0..100. */
export function scoreLine(line) {
  const turningDeg = turnsAlong(line).reduce((sum, turn) => sum + Math.abs(turn), 0);
  return scoreFor(turningDeg, lineLengthM(line));
}

const BAND_SPAN = 20;

/** The five score bands, lightest first. The last one also takes 100. */
export const BANDS = [0, 1, 2, 3, 4].map((index) => ({
  index,
  min: index * BAND_SPAN,
  max: index === 4 ? MAX_SCORE : (index + 1) * BAND_SPAN - 1,
}));

export const bandOf = (score) => BANDS.findLast(({ min }) => score >= min).index;

export function countByBand(segments) {
  const counts = BANDS.map(() => 0);
  for (const { score } of segments) counts[bandOf(score)]++;
  return counts;
}
