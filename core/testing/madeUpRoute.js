// Routes drawn on squared paper: a spot is [east, north] in metres.
import { withBuild } from '../building.js';
import { lineLengthM, moveBy, toPoint } from '../geometry.js';
import { flatRouteOf } from '../route.js';
import { plannedRoute } from './savedRoutes.js';
import { replyFor, straightRoute } from './straightRouter.js';

export const spot = ([east, north], corner = [8, 46]) => moveBy(moveBy(corner, 90, east), 0, north);

/** A plan along spots, and its build. It is a round trip if it ends where it starts. */
export function madeUpPlan(spots, { turns, picks, corner }) {
  const line = spots.map((at) => spot(at, corner));
  const placeAt = (at) => ({ ...toPoint(at), label: 'Somewhere', placeId: null });
  const isLoop = String(spots[0]) === String(spots.at(-1));
  const segments = Object.entries(picks).map(([id, [first, last]]) => {
    const geometry = line.slice(first, last + 1);
    return {
      id,
      name: `Road ${id}`,
      geometry,
      lengthM: lineLengthM(geometry),
      score: 30,
      roadSegmentIds: [id],
    };
  });
  const draft = plannedRoute({
    name: '',
    segments,
    tripType: isLoop ? 'roundtrip' : 'oneway',
    start: placeAt(line[0]),
    finish: isLoop ? null : placeAt(line.at(-1)),
  });
  return withBuild(draft, replyFor(line, { turns, picks }));
}

/** The same as guidance takes it, with any `changes`. A turn of type `stop` makes a stop. */
export function madeUpRoute(spots, { turns, picks, corner, ...changes }) {
  const route = flatRouteOf(madeUpPlan(spots, { turns, picks, corner }));
  const stops = route.maneuvers
    .filter(({ type }) => type === 'stop')
    .map(({ location, atM }, i) => ({ atM, place: { ...location, label: `Stop ${i + 1}` } }));
  return { ...route, stops, ...changes };
}

/** Answers a re-route by going across country to each stop and road, and then along the road. */
export const crossCountryReply = (route, { waypoints }) =>
  straightRoute(route.segments, waypoints).route;

/** A reply that runs along given spots. */
export const replyAlong = (spots, { turns, picks, ...changes } = {}) => ({
  ...replyFor(
    spots.map((at) => spot(at)),
    { turns, picks },
  ),
  ...changes,
});

/** Switchbacks that climb north from a spot, on legs that lie `gapM` apart. */
export const hairpins = ([east, north], { legs, legM, gapM }) =>
  Array.from({ length: legs }, (_, leg) => {
    const ends = [east, east + legM].map((x) => [x, north + leg * gapM]);
    return leg % 2 ? ends.reverse() : ends;
  }).flat();
