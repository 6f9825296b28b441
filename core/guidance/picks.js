// How much of each picked road has been ridden. A pick holds its place on the course (`startM` to
// `endM`, which covers the road from the share `from` on), the share `reached` so far, and the
// share `missed` before that. Its status is 'open', 'visited' or 'skipped'.
import { coordinateAt, distanceM, lineLengthM, measureLine, sliceLine } from '../geometry.js';
import { passesAnywhere } from './course.js';

const VISITED_SHARE = 0.8;
const ROUNDING = 1e-9;
/** A road is rejoined a little past where it was left, or the router would turn round to get there. */
const REJOIN_LEAD_M = 80;
const MAX_LEAD_SHARE = 0.1;
const LINK_SAMPLES = 40;
const SAME_ROAD_M = 4;

export const isOpen = ({ status }) => status === 'open';
export const isVisited = ({ status }) => status === 'visited';

export const createPicks = (segments) =>
  segments.map(({ id }) => ({ id, status: 'open', from: 0, reached: 0, missed: 0 }));

/** Compares a quarter of the way in, since a ring's two ends are the same. */
function runsBackwards(course, { startM, endM }, geometry) {
  const marks = measureLine(geometry);
  const onCourse = coordinateAt(course.line, startM + (endM - startM) / 4, course.marks);
  const gapAt = (share) => distanceM(onCourse, coordinateAt(geometry, share * marks.at(-1), marks));
  return gapAt(0.75) < gapAt(0.25);
}

/** Places picks on a new course, given the share at which it enters each. */
export const placePicks = (picks, segments, course, spans, entryShares = []) =>
  picks.map((pick, i) => {
    const span = spans.find(({ id }) => id === pick.id);
    if (!span) return { ...pick, startM: null, endM: null };
    const from = entryShares[i] ?? 0;
    const backwards = from ? pick.backwards : runsBackwards(course, span, segments[i].geometry);
    return { ...pick, startM: span.startM, endM: span.endM, from, backwards };
  });

export function shareAt({ startM, endM, from }, alongM) {
  if (alongM <= startM) return from;
  return alongM >= endM ? 1 : from + ((1 - from) * (alongM - startM)) / (endM - startM);
}

const missedIfJoinedAt = (pick, alongM) =>
  pick.missed + Math.max(0, shareAt(pick, alongM) - Math.max(pick.reached, pick.from));

/** Whether too little of an open pick lies ahead for it ever to count as visited. */
export const isLeftBehind = (pick, alongM) =>
  isOpen(pick) &&
  (pick.startM === null || 1 - missedIfJoinedAt(pick, alongM) < VISITED_SHARE - ROUNDING);

/** Counts the stretch of the course between two distances as ridden. */
export function creditPicks(picks, fromM, toM) {
  const index = picks.findIndex(
    (pick) => fromM < pick.endM && toM > pick.startM && isOpen(pick) && !isLeftBehind(pick, fromM),
  );
  if (index < 0) return picks;
  const pick = picks[index];
  const missed = missedIfJoinedAt(pick, fromM);
  const reached = Math.max(pick.reached, shareAt(pick, toM));
  const status = reached - missed >= VISITED_SHARE - ROUNDING ? 'visited' : 'open';
  const credited = [...picks];
  credited[index] = { ...pick, missed, reached, status };
  return toM > pick.endM ? creditPicks(credited, pick.endM, toM) : credited;
}

/**
 * A route may use a picked road as a link before its own turn comes. This counts the open picks
 * that were ridden so, either way, between two distances along the course.
 */
export function creditLinks(picks, segments, course, fromM, toM) {
  return picks.map((pick, i) => {
    if (!isOpen(pick)) return pick;
    const { geometry } = segments[i];
    const marks = measureLine(geometry);
    const wasPassed = ({ alongM }) => alongM >= fromM && alongM <= Math.min(toM, pick.startM);
    let passed = 0;
    for (let sample = 0.5; sample < LINK_SAMPLES; sample++) {
      const at = coordinateAt(geometry, (sample / LINK_SAMPLES) * marks.at(-1), marks);
      if (passesAnywhere(course, at, SAME_ROAD_M).some(wasPassed)) passed++;
    }
    return passed > VISITED_SHARE * LINK_SAMPLES ? { ...pick, status: 'visited' } : pick;
  });
}

/** Whether the course from a place on rides an open pick, or leads to a finished one no more. */
export function fitsPick(pick, alongM) {
  if (isOpen(pick)) return !isLeftBehind(pick, alongM);
  return pick.startM === null || alongM >= (pick.status === 'skipped' ? pick.endM : pick.startM);
}

/** The share at which a re-route enters a pick. */
export const entryShareOf = ({ reached }, { geometry }) =>
  reached &&
  Math.min(
    1 - MAX_LEAD_SHARE / 2,
    reached + Math.min(MAX_LEAD_SHARE, REJOIN_LEAD_M / lineLengthM(geometry)),
  );

/** What is left of a pick's road from a share on, in the direction that was planned. */
export function restOfRoad({ backwards }, { geometry }, share) {
  const line = backwards ? [...geometry].reverse() : geometry;
  return sliceLine(line, share * lineLengthM(line), Infinity);
}
