// Places where a ride is interrupted, so that no segment runs through them.
import { cutAt, junctionsIn, wholeOf, without } from './stretch.js';

const BARRIER_CLEARANCE_M = 20;
const JUNCTION_CORNER_DEG = 60;
const TOWN_JUNCTIONS = 5;
const TOWN_SPAN_M = 400;

/**
 * Ends short of each barrier that could be shut. The router then judges each side by itself, so a
 * gate near the top loses only what lies behind it.
 */
export const stopAtBarriers = (road, stretch) =>
  without(
    stretch,
    road.barriers
      .filter(({ blocks }) => blocks)
      .map(({ atM }) => ({ fromM: atM - BARRIER_CLEARANCE_M, toM: atM + BARRIER_CLEARANCE_M })),
  );

/** Leaves out what can only be entered through a shut or private barrier on the same road. */
export function skipShutIn(road, stretch) {
  const shutAtM = road.barriers.filter(({ shut }) => shut).map(({ atM }) => atM);
  if (shutAtM.length === 0) return [stretch];
  const whole = wholeOf(road);
  const hasWayIn = (part) =>
    junctionsIn(road, part).length > 0 ||
    (part.fromM === whole.fromM && road.leadsOn.atStart) ||
    (part.toM === whole.toM && road.leadsOn.atEnd);
  return without(
    stretch,
    cutAt(whole, shutAtM).filter((part) => !hasWayIn(part)),
  );
}

/** A turn at a junction is no curve. Cutting there keeps it out of the score. */
export const cutAtJunctionCorners = (road, stretch) =>
  cutAt(
    stretch,
    junctionsIn(road, stretch)
      .filter(({ turnDeg }) => Math.abs(turnDeg) >= JUNCTION_CORNER_DEG)
      .map(({ atM }) => atM),
  );

/** Cuts where a road meets itself, as at a turning loop, so that no segment passes a node twice. */
export function cutAtLoops({ junctions }, stretch) {
  const visits = new Map();
  for (const { id } of junctions) visits.set(id, (visits.get(id) ?? 0) + 1);
  return cutAt(
    stretch,
    junctions.filter(({ id }) => visits.get(id) > 1).map(({ atM }) => atM),
  );
}

/** Leaves out town centres, known by their side streets in close succession. */
export function skipTowns({ junctions }, stretch) {
  const runs = junctions
    .slice(TOWN_JUNCTIONS - 1)
    .map((last, i) => ({ fromM: junctions[i].atM, toM: last.atM }));
  return without(
    stretch,
    runs.filter(({ fromM, toM }) => toM - fromM <= TOWN_SPAN_M),
  );
}
