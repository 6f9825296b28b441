// An import works on one cell at a time. A cell is a Web Mercator tile, known by one integer.
import { boundsAround, splitAtAntimeridian } from '../../../core/bounds.js';

/** About 40 km across at the equator, and 25 km at 50°. */
export const CELL_ZOOM = 10;
const SIDE = 2 ** CELL_ZOOM;
const RADIANS = Math.PI / 180;

const onGrid = (share) => Math.max(0, Math.min(SIDE - 1, Math.floor(share * SIDE)));
const columnAt = (lng) => onGrid(lng / 360 + 0.5);
const rowAt = (lat) => onGrid(0.5 - Math.atanh(Math.sin(lat * RADIANS)) / (2 * Math.PI));

const westOf = (x) => (x / SIDE - 0.5) * 360;
/** The first and last rows reach the poles. */
function northOf(y) {
  if (y === 0 || y === SIDE) return y === 0 ? 90 : -90;
  return Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / SIDE))) / RADIANS;
}

export const cellAt = ([lng, lat]) => rowAt(lat) * SIDE + columnAt(lng);

export const tileOf = (cell) => ({ z: CELL_ZOOM, x: cell % SIDE, y: Math.floor(cell / SIDE) });

export function boundsOfCell(cell) {
  const { x, y } = tileOf(cell);
  return [westOf(x), northOf(y + 1), westOf(x + 1), northOf(y)];
}

export function cellsIn(box) {
  const cells = [];
  for (const [west, south, east, north] of splitAtAntimeridian(box)) {
    for (let y = rowAt(north), lastRow = rowAt(south); y <= lastRow; y++) {
      for (let x = columnAt(west); x <= columnAt(east); x++) cells.push(y * SIDE + x);
    }
  }
  return cells;
}

export const cellsAround = ([lng, lat], radiusM) => cellsIn(boundsAround({ lng, lat }, radiusM));
