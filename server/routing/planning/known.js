// What a build needs from the catalogue, since its worker process has no database.
import { boundsAround, boundsOf, normaliseBounds, widthDeg } from '../../../core/bounds.js';
import { METRES_PER_DEGREE, toCoordinate } from '../../../core/geometry.js';
import { readWaypoints } from '../../../core/waypoints.js';
import { ApiError } from '../../errors.js';

/** How far a link may stray from the box that holds all the waypoints. */
const STRAY_M = 40_000;

function areaAround(coordinates) {
  const box = boundsOf(coordinates);
  const [west, south, , north] = box;
  const poleward = { lat: Math.max(-south, north), lng: 0 };
  const [, , lngSpan] = boundsAround(poleward, STRAY_M);
  const latSpan = STRAY_M / METRES_PER_DEGREE;
  const east = west + widthDeg(box);
  return normaliseBounds([west - lngSpan, south - latSpan, east + lngSpan, north + latSpan]);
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
