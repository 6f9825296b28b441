// Spots are fuel, food, lodging, destinations and saddles: where each one is, and how to reach it.
import Flatbush from 'flatbush';
import { boundsAround, boundsOf, centreOf, splitAtAntimeridian } from '../../core/bounds.js';
import {
  coordinateAt,
  metresBetween,
  projectOnLine,
  toCoordinate,
  toPoint,
} from '../../core/geometry.js';
import { STYLES } from '../basemap/mapStyles.js';
import { shapesOf } from '../basemap/shapes.js';
import { cellAt } from '../import/cells/grid.js';
import { DESTINATION_REACH_M } from './placeTags.js';
import { indexPoints } from './pointIndex.js';

const MAX_RADIUS_M = 10_000;
/** Two of one name and kind that are this near are one place. */
const TWIN_MARGIN_M = 50;

export const placeIdOf = ({ type, id }) => `osm:${type[0]}${id}`;

const rounded = ({ lng, lat }) => ({ lng: +lng.toFixed(7), lat: +lat.toFixed(7) });

/** A spot that is mapped as an area lies at the centre of its box, and has a `radiusM`. */
export function spotInBox(type, { id, data }, box) {
  const centre = rounded(centreOf(box));
  const radiusM = Math.min(MAX_RADIUS_M, metresBetween(centre, toPoint(box)));
  const roadWithinM = data.roadWithinM && data.roadWithinM + radiusM;
  return { ...data, placeId: placeIdOf({ type, id }), ...centre, radiusM, roadWithinM };
}

export const placeAt = (point) => ({
  ...point.data,
  placeId: placeIdOf(point),
  lng: point.lng,
  lat: point.lat,
});

/** A way lies in each cell that it passes through, and belongs to that of its first node. */
export function spotsOfCell(cell, { points, ways }) {
  const areas = ways.flatMap((way) => {
    const outline = way.line.filter(Boolean);
    return cellAt(outline[0]) === cell ? spotInBox('way', way, boundsOf(outline)) : [];
  });
  return [...points.map(placeAt), ...areas];
}

/**
 * From the base map's ways, `approach(spot)` gives a spot with `offRoadM`, or null if no road comes
 * within its reach. A large area moves from its centre to the nearest road, where a ride can end.
 */
export function indexRoads(ways) {
  const lines = ways
    .filter(({ data }) => STYLES[data.style].isForMotors)
    .flatMap((way) => shapesOf(way, STYLES[way.data.style]).map(({ line }) => line));
  if (lines.length === 0) return { approach: () => null };
  const index = new Flatbush(lines.length);
  for (const line of lines) index.add(...boundsOf(line));
  index.finish();

  function approach(spot) {
    const [nearest] = splitAtAntimeridian(boundsAround(spot, spot.roadWithinM))
      .flatMap((box) => index.search(...box))
      .map((i) => ({ line: lines[i], ...projectOnLine(toCoordinate(spot), lines[i]) }))
      .sort((a, b) => a.offM - b.offM);
    if (!(nearest?.offM <= spot.roadWithinM)) return null;
    const { line, alongM, offM } = nearest;
    const moved = offM > DESTINATION_REACH_M && rounded(toPoint(coordinateAt(line, alongM)));
    return { ...spot, ...moved, offRoadM: offM };
  }
  return { approach };
}

/** Each of the spots of one name once, though several cells reached it or it is mapped twice. */
export function distinctSpots(spots) {
  if (spots.length < 2) return spots;
  const byId = new Map();
  for (const spot of spots) {
    if (!(byId.get(spot.placeId)?.offRoadM <= spot.offRoadM)) byId.set(spot.placeId, spot);
  }
  // Of twins, the smaller stays: a node is more exact than an outline.
  const radiusOf = ({ radiusM = 0 }) => radiusM;
  const bySize = [...byId.values()].sort((a, b) => radiusOf(a) - radiusOf(b));
  const index = indexPoints(bySize);
  const kept = new Set();
  for (const spot of bySize) {
    const around = index.nearest(spot, Infinity, radiusOf(spot) + TWIN_MARGIN_M);
    if (!around.some((other) => other.kind === spot.kind && kept.has(other))) kept.add(spot);
  }
  return [...kept];
}
