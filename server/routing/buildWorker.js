// A process that runs one task at a time, for the pool in builders.js.
import workerpool from 'workerpool';
import { suggestRides } from '../suggest/suggestRides.js';
import { buildRoute } from './planning/buildRoute.js';
import { EngineUnavailable, openEngine } from './valhalla/engine.js';

/** Each takes the engine and then its own arguments, and gives its result or `{ refusal }`. */
const TASKS = { route: buildRoute, suggest: suggestRides };

// Ctrl-C reaches the whole process group. The server ends this process once it has drained.
process.on('SIGINT', () => {});

workerpool.worker({
  async run(source, task, args) {
    workerpool.workerEmit('begun');
    try {
      return await TASKS[task](openEngine(source), ...args);
    } catch (error) {
      if (error instanceof EngineUnavailable) return { unavailable: error.message };
      throw error;
    }
  },
});
