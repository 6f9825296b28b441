import { buildRequestFor, withBuild } from '../building.js';
import { addStops, createDraft, editPlan, roadStop } from '../draft.js';
import { lineLengthM, midpointOf, toPoint } from '../geometry.js';
import { roadsOf } from '../route.js';
import { straightRoute } from './straightRouter.js';

export const HOME = { label: 'Sant Julià de Lòria', lat: 42.463712, lng: 1.491287, placeId: null };

/** A zigzag road that runs north, the nth of a row of them. */
export function zigzagRoad(n, { name = `Pass road ${n}`, points = 9 } = {}) {
  const geometry = Array.from({ length: points }, (_, i) => [
    1.5 + n / 100 + (i % 2) / 1000,
    42.5 + i / 1000,
  ]);
  return {
    id: `ad-${n}`,
    name,
    countryCode: 'AD',
    geometry,
    lengthM: Math.round(lineLengthM(geometry)),
    curveCount: points - 2,
    score: 30 + n,
    centroid: toPoint(midpointOf(geometry)),
    oneWay: false,
    roadSegmentIds: [`ad-${n}`],
  };
}

/** A named round trip from HOME through `segments` in order, with any `changes` to its plan. */
export function plannedRoute(options = {}) {
  const { id = 'route-1', name = 'Sunday loop', segments, ...changes } = options;
  const stops = (segments ?? [zigzagRoad(1), zigzagRoad(2)]).map((segment) => roadStop(segment));
  const empty = { ...createDraft({ id, now: '2026-05-01T08:00:00.000Z' }), name };
  return editPlan(empty, { start: HOME, followsDevice: null, order: 'manual', stops, ...changes });
}

/** The route, built with straight links. */
export const built = (route) =>
  withBuild(route, straightRoute(roadsOf(route.plan), buildRequestFor(route.plan).waypoints).route);

export const builtRoute = (options) => built(plannedRoute(options));

export const addRoads = (route, segments) =>
  addStops(
    route,
    segments.map((segment) => roadStop(segment)),
  );
