// A shape is `{ line, from, to }`: coordinates, and the ids of the nodes at their ends.
import simplify from 'simplify-js';
import { EXTENT } from './vectorTile.js';

/** No real way has an edge this long, unless it leaps from one side of 180° to the other. */
const MAX_EDGE_DEG = 2;
/** In tile units: half a pixel. */
export const TOLERANCE = 4;

const isDrawable = (a, b) =>
  a && b && Math.abs(a[0] - b[0]) < MAX_EDGE_DEG && Math.abs(a[1] - b[1]) < MAX_EDGE_DEG;

/** A way's unbroken stretches: an extract may lack its nodes beyond the border. */
export function shapesOf({ refs, line }, { isArea }) {
  const shapes = [];
  for (let [start, end] = [0, 1]; end <= line.length; end++) {
    if (isDrawable(line[end - 1], line[end])) continue;
    if (end - start > 1) {
      shapes.push({ line: line.slice(start, end), from: refs[start], to: refs[end - 1] });
    }
    start = end;
  }
  return isArea && shapes[0]?.line.length !== line.length ? [] : shapes;
}

/** A road is many short ways, and can be simplified only once they are one line. */
export function joinShapes(shapes) {
  const byEnd = new Map();
  for (const shape of shapes) {
    for (const end of [shape.from, shape.to]) {
      if (byEnd.has(end)) byEnd.get(end).push(shape);
      else byEnd.set(end, [shape]);
    }
  }
  const used = new Set();
  function extend(line, end) {
    for (let next; (next = byEnd.get(end).pop());) {
      if (used.has(next)) continue;
      used.add(next);
      const more = next.from === end ? next.line : next.line.toReversed();
      for (let i = 1; i < more.length; i++) line.push(more[i]);
      end = next.from === end ? next.to : next.from;
    }
    return end;
  }
  const joined = [];
  for (const shape of shapes) {
    if (used.has(shape)) continue;
    used.add(shape);
    const line = shape.line.toReversed();
    const from = extend(line, shape.from);
    joined.push({ line, from, to: extend(line.reverse(), shape.to) });
  }
  return joined;
}

/** A shape with only the coordinates that show at a zoom. */
export function thinShape({ line, from, to }, zoom) {
  const unitDeg = (360 / 2 ** zoom / EXTENT) * Math.cos((line[0][1] * Math.PI) / 180);
  const points = line.map(([x, y]) => ({ x, y }));
  const kept = simplify(points, (unitDeg * TOLERANCE) / 2);
  return { line: kept.map(({ x, y }) => [x, y]), from, to };
}
