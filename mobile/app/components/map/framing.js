import { boundsAround, boundsOf, centreOf } from '../../../../core/bounds.js';

/** The space kept round what the map frames, in points. */
export const marginOf = ({ margin = 28 }) => margin;

export const MOVE_MS = 450;

const MIN_RADIUS_M = 400;

/** A focus on some coordinates, never so close that the surroundings are lost. */
export function focusOn(coordinates) {
  const [west, south, east, north] = boundsAround(centreOf(boundsOf(coordinates)), MIN_RADIUS_M);
  return { bounds: boundsOf([...coordinates, [west, south], [east, north]]) };
}

export const focusAround = (point, radiusM) => ({ bounds: boundsAround(point, radiusM) });

export const endMarkersOf = ({ origin, destination, tripType }) =>
  [
    origin && { ...origin, kind: 'origin' },
    tripType === 'oneway' && destination && { ...destination, kind: 'destination' },
  ].filter(Boolean);
