// Each cell draws its own close views. It also hands a thinned copy of its ways to the large tiles
// round it, which then draw the far views.
import { boundsOf } from '../../core/bounds.js';
import { CELL_ZOOM, cellAt, tileOf } from '../import/cells/grid.js';
import { cutTiles } from './cutTiles.js';
import { STYLED_KEYS, styleOf, STYLES } from './mapStyles.js';
import { joinShapes, shapesOf, thinShape } from './shapes.js';
import { MAX_ZOOM, tilesTouching } from './vectorTile.js';

/** From the zoom of a large tile to the last zoom that it draws. More would not fit in memory. */
const FAR_ZOOMS = new Map([
  [7, CELL_ZOOM - 1],
  [5, 6],
  [3, 4],
]);

export const layers = {
  drawnWays: {
    keys: STYLED_KEYS,
    spread: 'box',
    way(tags, { refs }) {
      const style = styleOf(tags, refs);
      return style ? { style: STYLES.indexOf(style) } : null;
    },
  },
};

export const tables = { map_tiles: ['z', 'x', 'y', 'layers'] };

export async function build({ cellsOf, runJobs }) {
  await runJobs('Drawing the base map', 'drawCell', cellsOf('drawnWays'));
  await runJobs('Drawing its far views', 'drawFarViews', cellsOf('farShapes'));
}

function handToFarViews(ownShapes, styleIndex, job) {
  const { minZoom, isArea } = STYLES[styleIndex];
  if (minZoom >= CELL_ZOOM) return;
  let shapes = isArea ? ownShapes : joinShapes(ownShapes);
  for (const [zoom, lastZoom] of FAR_ZOOMS) {
    if (minZoom > lastZoom) return;
    shapes = shapes
      .map((shape) => thinShape(shape, lastZoom))
      .filter(({ line }) => !isArea || line.length > 3);
    for (const shape of shapes) {
      for (const { x, y } of tilesTouching(boundsOf(shape.line), zoom)) {
        job.spill('farShapes', `${zoom}-${x}-${y}`, { styleIndex, shape });
      }
    }
  }
}

export function drawCell(cell, job) {
  const shapesByStyle = STYLES.map(() => []);
  for (const way of job.read('drawnWays', cell).ways) {
    shapesByStyle[way.data.style].push(...shapesOf(way, STYLES[way.data.style]));
  }
  for (const row of cutTiles(shapesByStyle, tileOf(cell), MAX_ZOOM)) job.stage('map_tiles', row);
  for (const [styleIndex, shapes] of shapesByStyle.entries()) {
    const own = shapes.filter(({ line }) => cellAt(line[0]) === cell);
    handToFarViews(own, styleIndex, job);
  }
}

export function drawFarViews(key, job) {
  const [z, x, y] = key.split('-').map(Number);
  const shapesByStyle = STYLES.map(() => []);
  for (const { styleIndex, shape } of job.spilled('farShapes', key)) {
    shapesByStyle[styleIndex].push(shape);
  }
  // Cells finish in any order, and an unchanged tile should keep its ETag.
  for (const shapes of shapesByStyle) shapes.sort((a, b) => a.from - b.from || a.to - b.to);
  for (const row of cutTiles(shapesByStyle, { z, x, y }, FAR_ZOOMS.get(z))) {
    job.stage('map_tiles', row);
  }
}
