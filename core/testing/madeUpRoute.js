// Routes drawn on squared paper: a spot is [east, north] in metres.
import { withBuild } from '../building.js';
import {
  lineLengthM,
  measureLine,
  moveBy,
  projectOnLine,
  sliceLine,
  toCoordinate,
  toPoint,
} from '../geometry.js';
import { decodeLine, encodeLine } from '../polyline.js';
import { flatRouteOf } from '../route.js';
import { plannedRoute } from './savedRoutes.js';

const PLANNED_MPS = 15;

export const spot = ([east, north], corner = [8, 46]) => moveBy(moveBy(corner, 90, east), 0, north);

/** A router's reply. `turns` is {index in the line: type}, and `picks` is {id: [first, last index]}. */
function replyFor(coordinates, { turns = {}, picks = {} }) {
  const polyline = encodeLine(coordinates);
  const line = decodeLine(polyline);
  const marks = measureLine(line);
  const steps = [[0, 'depart'], ...Object.entries(turns), [line.length - 1, 'arrive']];
  const maneuvers = steps.map(([at, type], index) => {
    const distanceM = marks[steps[index + 1]?.[0] ?? at] - marks[at];
    return {
      index,
      type,
      instruction: `${type} ${index}.`,
      street: `Street ${index}`,
      location: toPoint(line[at]),
      atM: marks[at],
      distanceM,
      durationS: distanceM / PLANNED_MPS,
    };
  });
  return {
    polyline,
    maneuvers,
    distanceM: marks.at(-1),
    durationS: marks.at(-1) / PLANNED_MPS,
    notices: [],
    stops: maneuvers.filter(({ type }) => type === 'stop').map(({ atM }) => ({ atM })),
    segments: Object.entries(picks).map(([id, [first, last]]) => ({
      id,
      startM: marks[first],
      endM: marks[last],
    })),
  };
}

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
  return withBuild(draft, { twistyShare: 0, ...replyFor(line, { turns, picks }) });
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
export function crossCountryReply(route, { waypoints }) {
  const line = [toCoordinate(waypoints[0])];
  const picks = {};
  const turns = {};
  for (let i = 1; i < waypoints.length - 1; i++) {
    const { segmentId: id } = waypoints[i];
    turns[line.length] = id ? 'continue' : 'stop';
    if (!id) {
      line.push(toCoordinate(waypoints[i]));
      continue;
    }
    const { geometry } = route.segments.find((segment) => segment.id === id);
    const [entryM, exitM] = [i, ++i].map(
      (end) => projectOnLine(toCoordinate(waypoints[end]), geometry).alongM,
    );
    const road = sliceLine(geometry, Math.min(entryM, exitM), Math.max(entryM, exitM));
    picks[id] = [line.length, line.length + road.length - 1];
    line.push(...(entryM > exitM ? road.reverse() : road));
  }
  return replyFor([...line, toCoordinate(waypoints.at(-1))], { turns, picks });
}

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
