// What a build needs from the catalogue, since its worker process has no database.
import { boundsAround, boundsOf, centreOf } from '../../../core/bounds.js';
import { metresBetween, toCoordinate, toPoint } from '../../../core/geometry.js';
import { readWaypoints } from '../../../core/waypoints.js';
import { ApiError } from '../../errors.js';

/** How far a link may stray from the circle that holds all the waypoints. */
const STRAY_M = 30_000;

function areaAround(coordinates) {
  const centre = centreOf(boundsOf(coordinates));
  const distancesM = coordinates.map((coordinate) => metresBetween(centre, toPoint(coordinate)));
  return boundsAround(centre, distancesM.reduce((a, b) => Math.max(a, b)) + STRAY_M);
}

/** `{ segments, closures }` for a valid request, whose ride may also reach `further` coordinates. */
export async function loadKnown(catalogue, { waypoints, closed = [] }, further = []) {
  const ids = readWaypoints(waypoints).stops.flatMap(({ id }) => id ?? []);
  const [{ segments, missing }, closures] = await Promise.all([
    catalogue.byIds([...ids, ...closed.flatMap(({ segmentId }) => segmentId ?? [])]),
    catalogue.closuresIn(areaAround([...waypoints.map(toCoordinate), ...further])),
  ]);
  // A rider may have skipped a road just because this server does not know it.
  const segmentId = missing.find((id) => ids.includes(id));
  if (!segmentId) return { segments, closures };
  throw new ApiError(422, 'unknown_segment', 'This server does not know one of the roads.', {
    segmentId,
  });
}
