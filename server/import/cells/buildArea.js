import pMap from 'p-map';
import { WORKER_COUNT } from '../workers.js';
import { spilledKeys } from './spill.js';

const RUN_JOB = new URL('./runJob.js', import.meta.url).href;

/** Runs an area's `build`, and loads what it staged. `call` runs a function in a worker. */
export async function buildArea(area, context) {
  const { spillFolder, rowFolder, sample, call, step, staging, db, whenTilesAreBuilt } = context;
  const { build, tables } = await import(area);
  const shared = { area, spillFolder, rowFolder, sample };

  const runJobs = (label, name, tasks) =>
    step(label, ({ onProgress }) => {
      let done = 0;
      async function run(task) {
        const result = await call(RUN_JOB, 'runJob', [shared, name, task]);
        onProgress(++done / tasks.length);
        return result;
      }
      return pMap(tasks, run, { concurrency: WORKER_COUNT });
    });
  const load = () => staging.load(tables);
  const cellsOf = (name) => spilledKeys(spillFolder, name);

  await build({ cellsOf, runJobs, whenTilesAreBuilt, load, db });
  await load();
}
