import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import workerpool from 'workerpool';
import { UserError } from '../errors.js';

/** Each takes some hundreds of megabytes, and more would only wait for the disk and the database. */
export const WORKER_COUNT = Math.min(availableParallelism(), 12);

/** Idle workers end, which leaves their memory to the tile builder. */
const IDLE_MS = 3000;
const SCRIPT = fileURLToPath(new URL('./worker.js', import.meta.url));

export const callExport = async (url, name, args) => (await import(url))[name](...args);

/** An error loses its class on the way from a worker. */
function rethrow(error) {
  if (error.name === 'UserError') throw new UserError(error.message);
  if (error.message.includes('SIGKILL')) {
    throw new UserError('A worker was killed. The machine may have run out of memory.');
  }
  throw error;
}

/**
 * A pool whose workers start when needed. `call(moduleUrl, exportName, args)` runs a function in one
 * of them. Threads can share memory. Processes can each have a router of their own.
 */
export function createWorkers(workerType) {
  const options = {
    workerType,
    maxWorkers: WORKER_COUNT,
    // The router keeps a cache for each thread that it runs on.
    forkOpts: { env: { ...process.env, UV_THREADPOOL_SIZE: '1' }, execArgv: [] },
    workerThreadOpts: { execArgv: [] },
  };
  let [pool, calls, idleTimer, hasEnded] = [null, 0, null, false];

  function stop() {
    clearTimeout(idleTimer);
    const stopped = pool?.terminate(true);
    pool = null;
    return stopped;
  }

  return {
    async call(...task) {
      if (hasEnded) throw new Error('The workers have ended.');
      clearTimeout(idleTimer);
      calls++;
      try {
        pool ??= workerpool.pool(SCRIPT, options);
        return await pool.exec('callExport', task).catch(rethrow);
      } finally {
        if (--calls === 0 && !hasEnded) idleTimer = setTimeout(stop, IDLE_MS);
      }
    },
    async end() {
      hasEnded = true;
      await stop();
    },
  };
}
