// Made-up maps for routing tests. Building tiles takes a second, so the scenes of a test file are
// drawn far apart on one map, whose tiles are built when a test first needs them.
import assert from 'node:assert/strict';
import { lineLengthM, toPoint } from '../../../core/geometry.js';
import { waypointsFor } from '../../../core/waypoints.js';
import { tempFolder } from '../../testing/folders.js';
import { madeUpMap } from '../../testing/madeUpMap.js';
import { buildRoute } from '../planning/buildRoute.js';
import { buildTilesOf } from '../../testing/areas.js';
import { openEngine } from '../valhalla/engine.js';

const world = madeUpMap();
const segments = [];
let sceneCount = 0;
let tiles;

export async function tilesOf(map) {
  const folder = tempFolder();
  await buildTilesOf(await map.save(), folder);
  return folder;
}

export const sceneTiles = () => (tiles ??= tilesOf(world));

/** A catalogue of the scenes' segments. */
export const sceneCatalogue = {
  byIds: async (ids) => ({
    segments: segments.filter(({ id }) => ids.includes(id)),
    missing: ids.filter((id) => !segments.some((segment) => segment.id === id)),
  }),
};

/** A segment record for a line, whether or not a road runs there. */
export function segmentOn(geometry, fields) {
  const id = `zz-${String(segments.length).padStart(3, '0')}`;
  const lengthM = Math.round(lineLengthM(geometry));
  segments.push({
    id,
    name: 'Twisty',
    geometry,
    lengthM,
    oneWay: false,
    seasonal: null,
    ...fields,
  });
  return segments.at(-1);
}

/**
 * Calls `draw(map)` now and returns its result. Besides the usual shapes, the map has `point(east,
 * north)` and `pick(line, tags, fields)`, which adds a road and returns its segment.
 */
export function scene(draw, origin = [10.1 + sceneCount++, 46.1]) {
  assert.ok(!tiles, 'Draw every scene before the first test runs.');
  const shapes = madeUpMap({ origin });
  const { road, addNode, addRelation } = world;
  function pick(line, tags = {}, fields = {}) {
    road(line, tags);
    return segmentOn(line, {
      name: tags.name ?? 'Twisty',
      oneWay: tags.oneway === 'yes',
      ...fields,
    });
  }
  const point = (east, north) => toPoint(shapes.at(east, north));
  return draw({ ...shapes, road, addNode, addRelation, pick, point });
}

/** The request that the app sends for a trip: a round trip unless it has a destination. */
export function requestFor({ origin, destination, picks = [], ...options }) {
  const tripType = destination ? 'oneway' : 'roundtrip';
  const waypoints = waypointsFor({ origin, destination, tripType, segments: picks });
  waypoints[0].heading = origin.heading;
  return { waypoints, ...options };
}

/** `{ route }` or `{ refusal }` for a trip, or for a request that has its own waypoints. */
export async function attempt(trip) {
  const engine = openEngine({ tileFolder: await sceneTiles() });
  return buildRoute(engine, trip.waypoints ? trip : requestFor(trip), segments);
}

export async function build(trip) {
  const { route, refusal } = await attempt(trip);
  assert.equal(refusal, undefined);
  return route;
}

export const streetsOf = (route) => [...new Set(route.maneuvers.map(({ street }) => street))];
export const turnAroundsOf = (route) =>
  route.maneuvers.filter(({ type }) => type === 'turn-around');

export function assertNear(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${actual} is not ${expected} ± ${tolerance}`,
  );
}
