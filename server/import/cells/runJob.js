import { createRowWriter } from '../stagedRows.js';
import { createSpillWriter, readSpill } from './spill.js';

/** Runs one of an area's jobs, mostly in a worker. See areas.js for what a job can do. */
export async function runJob({ area, spillFolder, rowFolder, sample, onRow }, name, argument) {
  const module = await import(area);
  const spill = createSpillWriter(spillFolder);
  const rows = createRowWriter(rowFolder, module.tables);
  const result = await module[name](argument, {
    sample,
    read: (layer, cell) => readSpill(spillFolder, layer, cell),
    spill: spill.addValue,
    spilled: (spillName, key) => readSpill(spillFolder, spillName, key).values,
    stage(table, row) {
      rows.add(table, row);
      onRow?.(table, row);
    },
  });
  spill.flush();
  rows.flush();
  return result;
}
