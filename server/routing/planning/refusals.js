// Why there is no route. Each refusal names a stop, or the `{ kind }` 'origin' or 'destination'.
import { MAX_DISTANCE_TO_ROAD_M } from '../../../core/limits.js';
import { reachAt } from './snapToRoad.js';
import { entryOf, isRoad } from './stops.js';

const refuse = (code, message, details) => ({ refusal: { code, message, details } });

function refusePlace({ kind, stopIndex }, cause, words) {
  if (kind === 'place') {
    return refuse(`stop_${cause}`, `Stop ${stopIndex + 1} ${words}.`, { stopIndex });
  }
  return refuse(`${kind}_${cause}`, `The ${kind === 'origin' ? 'start' : kind} ${words}.`);
}

export const offRoad = (place) =>
  refusePlace(place, 'off_road', `is over ${MAX_DISTANCE_TO_ROAD_M / 1000} km from any known road`);

export function unrideable({ id, segment: { name, retired } }) {
  return retired
    ? refuse('retired_segment', `${name} can no longer be ridden.`, { segmentId: id })
    : refuse('no_route', `No route could be found that rides ${name}.`, { segmentId: id });
}

/**
 * Names the cause of a broken link. `path` is the origin, the stops and the finish, and `broken[i]`
 * says that nothing leads on from `path[i]`. Of the link's two ends, the one that is joined to
 * nothing else is at fault; else the one on the smaller network; else a pick, or the later one.
 */
export async function cutOff(engine, path, broken) {
  const first = broken.indexOf(true);
  const touches = (link, end) => path[link] === end || path[link + 1] === end;
  const suspects = await Promise.all(
    [path[first + 1], path[first]].map(async (end) => ({
      end,
      isJoined: broken.some((isBroken, link) => !isBroken && touches(link, end)),
      reach: await reachAt(engine, entryOf(end)),
    })),
  );
  const [{ end }] = suspects.sort(
    (a, b) => a.isJoined - b.isJoined || a.reach - b.reach || isRoad(b.end) - isRoad(a.end),
  );
  if (isRoad(end)) return unrideable(end);
  return refusePlace(end, 'cut_off', 'is on roads that do not join the rest of the route');
}
