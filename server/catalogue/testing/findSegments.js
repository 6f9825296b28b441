import * as importGrid from '../../import/cells/grid.js';
import { readSpill, spilledKeys } from '../../import/cells/spill.js';
import { splitExtract } from '../../testing/areas.js';
import { roadsOfCell, surveyCell } from '../findRoads.js';
import { isSegment } from '../records.js';
import { recordsOf } from '../wholeRoads.js';

const AREA = new URL('../findRoads.js', import.meta.url).href;

const addTo = (lists, key, item) => lists.get(key)?.push(item) ?? lists.set(key, [item]);

/** A layer's ways and points, dealt anew into the cells of any grid. */
function deal(spillFolder, layer, { cellAt }) {
  const cells = spilledKeys(spillFolder, layer).map((key) => readSpill(spillFolder, layer, key));
  const [ways, points] = [new Map(), new Map()];
  const distinct = new Map(cells.flatMap((cell) => cell.ways).map((way) => [way.id, way]));
  for (const way of [...distinct.values()].sort((a, b) => a.id - b.id)) {
    for (const cell of new Set(way.line.filter(Boolean).map(cellAt))) addTo(ways, cell, way);
  }
  for (const point of cells.flatMap((cell) => cell.points)) {
    addTo(points, cellAt([point.lng, point.lat]), point);
  }
  return { ways, points };
}

/** An extract's `{records, closures}`, whole roads included, without the router's check. */
export async function findRecords(extract, grid = importGrid) {
  const { spillFolder } = await splitExtract(extract, [AREA]);
  const [layers, spills] = [{}, new Map()];
  const layerOf = (name) => (layers[name] ??= deal(spillFolder, name, grid));
  const job = {
    read: (name, cell) => ({
      ways: layerOf(name).ways.get(cell) ?? [],
      points: layerOf(name).points.get(cell) ?? [],
    }),
    spill: (name, key, value) => addTo(spills, name + key, JSON.stringify(value)),
    spilled: (name, key) => (spills.get(name + key) ?? []).map((text) => JSON.parse(text)),
  };
  const cells = [...layerOf('roads').ways.keys()];
  const closures = cells.flatMap((cell) => surveyCell(cell, job, grid));
  const roads = cells.flatMap((cell) => roadsOfCell(cell, job, grid));
  return { records: roads.flatMap((road) => recordsOf(road)), closures };
}

export const findSegments = async (extract) =>
  (await findRecords(extract)).records.filter(isSegment);
