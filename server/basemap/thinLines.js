import simplify from 'simplify-js';
import { MAX_ZOOM } from './vectorTile.js';

/** In tile units: half a pixel. The last zoom is also shown enlarged, so it keeps more. */
const toleranceAt = (zoom) => (zoom === MAX_ZOOM ? 0.5 : 4);
/** A lake under three pixels across is only a speck. */
const MIN_AREA = 24 ** 2;

const spot = ({ x, y }) => x * 65536 + y;
const toPairs = (points) => points.map(({ x, y }) => [x, y]);

/** A road is many short ways, and a far view can simplify it only once they are one line. */
function joinLines(lines) {
  const byStart = new Map();
  const ends = new Set(lines.map((line) => spot(line.at(-1))));
  for (const line of lines) {
    if (!byStart.has(spot(line[0]))) byStart.set(spot(line[0]), []);
    byStart.get(spot(line[0])).push(line);
  }
  const joined = [];
  const starts = [...byStart.keys()];
  for (const start of [...starts.filter((one) => !ends.has(one)), ...starts]) {
    for (let line; (line = byStart.get(start).pop());) {
      for (let next; (next = byStart.get(spot(line.at(-1)))?.pop());) line.push(...next.slice(1));
      joined.push(line);
    }
  }
  return joined;
}

/** Lines of `{x, y}` as the fewest `[x, y]` that look the same at a zoom. */
export const thinLines = (lines, zoom) =>
  joinLines(lines).map((line) => toPairs(simplify(line, toleranceAt(zoom), true)));

const areaOf = (ring) =>
  ring.reduce((sum, a, i) => sum + (i && ring[i - 1].x * a.y - a.x * ring[i - 1].y), 0) / 2;

/** The same for outer rings, which run clockwise. */
export const thinRings = (rings, zoom) =>
  rings
    .map((ring) => simplify(ring, toleranceAt(zoom), true))
    .filter((ring) => areaOf(ring) >= (zoom === MAX_ZOOM ? 1 : MIN_AREA))
    .map(toPairs);
