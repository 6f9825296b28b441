// What is drawn at the map's scale (darker stretches, arrows and the places of pins) is worked out
// for a window round the view, and only again when the view leaves it or the scale changes.
import { boundsHold, growBounds } from '../../../../core/bounds.js';
import { METRES_PER_DEGREE } from '../../../../core/geometry.js';
import { STRIP_STEP_M } from '../../../../core/twistStrip.js';

/** Any further out, a stretch of the twist strip is under 5 points long: a speck. */
export const STRETCH_METRES_PER_POINT = STRIP_STEP_M / 5;

const WORLD_POINTS = 256;
const ZOOM_STEP = 0.5;
const WINDOW_MARGIN = 0.3;

/** The ground under one point of the screen, at one of Google's zoom levels. */
export const metresPerPointAt = (zoom, lat) =>
  (360 * METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)) / (WORLD_POINTS * 2 ** zoom);

export const showsStretch = ({ bounds, centre, zoom }, line) =>
  metresPerPointAt(zoom, centre.lat) <= STRETCH_METRES_PER_POINT &&
  line.some((coordinate) => boundsHold(bounds, coordinate));

/** The window for a view, `{ bounds, metresPerPoint }`: the `current` one while that still serves. */
export function detailFor({ bounds, centre, zoom }, current) {
  const level = Math.round(zoom / ZOOM_STEP) * ZOOM_STEP;
  const corners = [bounds.slice(0, 2), bounds.slice(2)];
  if (level === current?.level && corners.every((corner) => boundsHold(current.bounds, corner))) {
    return current;
  }
  return {
    level,
    bounds: growBounds(bounds, WINDOW_MARGIN),
    metresPerPoint: metresPerPointAt(level, centre.lat),
  };
}

/** Keeps what `measure` says of a road's line for as long as the line lives. */
export function oncePerLine(measure) {
  const known = new WeakMap();
  return (line, ...rest) => {
    if (!known.has(line)) known.set(line, measure(line, ...rest));
    return known.get(line);
  };
}
