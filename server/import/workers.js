import { statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import workerpool from 'workerpool';
import { UserError } from '../errors.js';

/** Each takes some hundreds of megabytes, and more would only wait for the disk and the database. */
export const WORKER_COUNT = Math.min(availableParallelism(), 12);

/** For less, a worker takes longer to start than it saves. */
const MAP_BYTES_PER_WORKER = 2 ** 21;
/** Idle workers end, which leaves their memory to the tile builder. */
const IDLE_MS = 3000;
const beside = (name) => fileURLToPath(new URL(name, import.meta.url));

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
 * A pool for work on a map of so many bytes, whose workers start when needed. `call(moduleUrl, exportName, args)` runs a function in one
 * of them. Threads can share memory. Processes can each have a router of their own.
 */
function createWorkers(workerType, mapBytes) {
  const options = {
    workerType,
    maxWorkers: Math.min(WORKER_COUNT, Math.ceil(mapBytes / MAP_BYTES_PER_WORKER) || 1),
    forkOpts: {
      // The router keeps a cache for each thread that it runs on.
      env: { ...process.env, UV_THREADPOOL_SIZE: '1' },
      execArgv: ['--require', beside('../lowerPriority.cjs')],
    },
    workerThreadOpts: { execArgv: [], resourceLimits: { maxYoungGenerationSizeMb: 96 } },
  };
  let [pool, calls, idleTimer, hasEnded] = [null, 0, null, false];
  /** While other work has the machine to itself, what new calls wait for. */
  let pause = null;
  const sleepers = [];

  function rest() {
    if (sleepers.length > 0) stop();
    else idleTimer = setTimeout(stop, IDLE_MS);
  }

  function stop() {
    clearTimeout(idleTimer);
    const stopped = pool?.terminate(true);
    pool = null;
    for (const wake of sleepers.splice(0)) wake(stopped);
    return stopped;
  }

  return {
    async call(...task) {
      while (pause) await pause;
      if (hasEnded) throw new Error('The workers have ended.');
      clearTimeout(idleTimer);
      calls++;
      try {
        pool ??= workerpool.pool(beside('worker.js'), options);
        return await pool.exec('callExport', task).catch(rethrow);
      } finally {
        if (--calls === 0 && !hasEnded) rest();
      }
    },
    /** Lets the running calls finish, ends their workers, and holds new calls back until `work` is done. */
    alone(work) {
      const idle = calls === 0 ? stop() : new Promise((wake) => sleepers.push(wake));
      const result = Promise.resolve(idle).then(work);
      pause = Promise.allSettled([result]).then(() => (pause = null));
      return result;
    },
    async end() {
      hasEnded = true;
      await stop();
    },
  };
}

/** Runs `work(call, alone)` with a pool for work on these files, and ends the pool. */
export async function withWorkers(workerType, files, work) {
  const bytes = files.reduce((sum, file) => sum + statSync(file).size, 0);
  const { call, alone, end } = createWorkers(workerType, bytes);
  return work(call, alone).finally(end);
}
