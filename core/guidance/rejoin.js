// Notices a rider who has left the stretch being followed, but is riding another part of the line.
import { metresBetween, toCoordinate, turnDeg } from '../geometry.js';
import { passesAnywhere } from './course.js';
import { errorOf } from './fixes.js';
import { courseFits } from './targets.js';
import { OFF_ROUTE_M } from './tracker.js';

const SAME_WAY_DEG = 60;
const SAME_STRETCH_M = 120;

/** Crossing the line takes fewer fixes than this. */
export const FIXES_TO_REJOIN = 3;

/** Prefers a place that loses no pick, then one ahead, then the nearest along the course. */
function bestPlace(passes, session) {
  const { track } = session;
  const ranked = passes.map((pass) => ({
    ...pass,
    fits: courseFits(session, pass.alongM),
    ahead: pass.alongM > track.alongM - SAME_STRETCH_M,
    gapM: Math.abs(pass.alongM - track.alongM),
  }));
  ranked.sort((a, b) => b.fits - a.fits || b.ahead - a.ahead || a.gapM - b.gapM);
  const [best] = ranked;
  return ranked
    .filter(({ alongM }) => Math.abs(alongM - best.alongM) < OFF_ROUTE_M)
    .reduce((nearest, pass) => (pass.offM < nearest.offM ? pass : nearest));
}

/** Where the rider seems to be on the line, since where and for how many fixes; or null. */
export function sightingOf(session, fix) {
  const { course, motion, sighting } = session;
  const radiusM = Math.min(OFF_ROUTE_M, 3 * errorOf(fix));
  const passes = passesAnywhere(course, toCoordinate(fix), radiusM).filter(
    ({ headingDeg }) =>
      motion.headingDeg === null || Math.abs(turnDeg(motion.headingDeg, headingDeg)) < SAME_WAY_DEG,
  );
  if (passes.length === 0) return null;
  const { alongM } = bestPlace(passes, session);
  const goesOn =
    sighting &&
    Math.abs(alongM - sighting.alongM) < SAME_STRETCH_M + 2 * metresBetween(sighting.fix, fix);
  return goesOn
    ? { ...sighting, alongM, fix, count: sighting.count + 1 }
    : { firstM: alongM, alongM, fix, count: 1 };
}
