// A stretch is `{fromM, toM}`, a part of a road. Each cutting step takes a road and a stretch of
// it, and returns the stretches that remain.
import { edgeAt } from '../../../core/geometry.js';

export const MIN_SEGMENT_M = 1000;
export const MAX_SEGMENT_M = 20000;
/** How much of a straight stays before the first bend and after the last. */
export const KEPT_LEAD_IN_M = 50;

export const lengthOf = ({ fromM, toM }) => toM - fromM;
export const wholeOf = (road) => ({ fromM: 0, toM: road.marks.at(-1) });

/** What is left of a stretch without the gaps, which are in order. A gap of no length is a cut. */
export function without(stretch, gaps) {
  const left = [];
  let { fromM } = stretch;
  for (const gap of gaps) {
    if (gap.fromM >= stretch.toM) break;
    if (gap.fromM > fromM) left.push({ fromM, toM: gap.fromM });
    fromM = Math.max(fromM, gap.toM);
  }
  if (fromM < stretch.toM) left.push({ fromM, toM: stretch.toM });
  return left;
}

export const cutAt = (stretch, cutsM) =>
  without(
    stretch,
    cutsM.map((atM) => ({ fromM: atM, toM: atM })),
  );

/** The junctions inside a stretch, not counting those at its ends. */
export const junctionsIn = (road, { fromM, toM }) =>
  road.junctions.filter(({ atM }) => atM > fromM && atM < toM);

/** The bends that reach into a stretch. */
export const bendsIn = (road, { fromM, toM }) =>
  road.bends.filter((bend) => bend.toM > fromM && bend.fromM < toM);

/** The stretches from each bend to the next. */
export function straightsIn(road, stretch) {
  const bends = bendsIn(road, stretch);
  return bends.slice(1).map((bend, i) => ({ fromM: bends[i].toM, toM: bend.fromM }));
}

/** For each value of a trait, the share of a stretch that has it. */
export function sharesOf({ marks, traits }, stretch, trait) {
  const shares = new Map();
  for (let i = edgeAt(marks, stretch.fromM); marks[i] < stretch.toM; i++) {
    const metres = Math.min(marks[i + 1], stretch.toM) - Math.max(marks[i], stretch.fromM);
    const value = traits[i][trait];
    shares.set(value, (shares.get(value) ?? 0) + metres / lengthOf(stretch));
  }
  return shares;
}
