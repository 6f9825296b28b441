import { projectOnEdge, toCoordinate } from '../geometry.js';
import { finishOf } from '../waypoints.js';
import { isAccurate, isStopped, secondsBetween } from './fixes.js';
import { courseFits, isAllDone } from './targets.js';

const ARRIVAL_M = 30;
const LAST_STRETCH_M = 70;
const UNBROKEN_S = 3;

/** At speed, the finish can slip by between two fixes. */
function isAtFinish({ route, course }, previous, fix) {
  const from = previous && secondsBetween(previous, fix) <= UNBROKEN_S ? previous : fix;
  return [course.line.at(-1), toCoordinate(finishOf(route))].some(
    (finish) => projectOnEdge(finish, toCoordinate(from), toCoordinate(fix)).offM <= ARRIVAL_M,
  );
}

/** Within 30 m of the finish, or of where the line ends near it. */
export function hasArrived(session, previous, fix) {
  if (!isAtFinish(session, previous, fix)) return false;
  const { route, course, track } = session;
  const allDone = isAllDone(session);
  if (route.tripType === 'roundtrip' && !allDone) return false;

  const isOnPlan = track.fix === fix && courseFits(session, track.alongM);
  if (!isOnPlan) return isAccurate(fix);
  // The line itself may pass the finish, on the hairpin above it or on the way to a pick.
  return course.lengthM - track.alongM <= LAST_STRETCH_M || (allDone && isStopped(fix));
}
