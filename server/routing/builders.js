// Runs builds in processes of their own. There, a long build cannot hold up the server's event
// loop or thread pool, and a hang or a crash in native code costs one request.
import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import workerpool from 'workerpool';
import { MAX_BUILD_S, MAX_BUILD_WAIT_S, MAX_WAITING_BUILDS } from '../../core/limits.js';
import { ApiError } from '../errors.js';
import { createFairQueue } from './fairQueue.js';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));

/** Twice the default. A build's lines then mostly die before they are copied. */
const YOUNG_HEAP = '--max-semi-space-size=32';

const hasTiles = async (folder) => (await readdir(folder).catch(() => [])).length > 0;

const noTiles = () => new ApiError(503, 'unavailable', 'This server has lost its routing tiles.');

/** `tileFolder()` names the current tiles, which an import can change while the server runs. */
export function createBuilders({
  tileFolder,
  valhallaUrl,
  workers = Math.min(8, Math.max(2, Math.floor(availableParallelism() / 2))),
  maxWaiting = MAX_WAITING_BUILDS,
  waitMs = MAX_BUILD_WAIT_S * 1000,
  timeoutMs = MAX_BUILD_S * 1000,
}) {
  const enqueue = createFairQueue({ concurrency: workers, maxWaiting, waitMs });
  const maxWorkers = workers + 1;
  let current = null;

  /** Valhalla never lets go of tiles that it has opened, so new tiles get new processes. */
  function poolFor(folder) {
    if (current && current.folder === folder) return current.pool;
    current?.pool.terminate();
    const forkOpts = { execArgv: [YOUNG_HEAP, '--require', beside('../lowerPriority.cjs')] };
    const options = { workerType: 'process', maxWorkers, forkOpts };
    current = { folder, pool: workerpool.pool(beside('buildWorker.js'), options) };
    return current.pool;
  }

  const currentFolder = async () => (valhallaUrl ? null : tileFolder());

  async function missingTiles() {
    const folder = await currentFolder();
    if (!folder || (await hasTiles(folder))) return null;
    // An import may have replaced them meanwhile.
    return folder === (await currentFolder()) ? folder : missingTiles();
  }

  /** The pool notices that an idle worker has died only when it hands that worker a task. */
  async function execute(folder, task, args, triesLeft = maxWorkers) {
    let begun = false;
    const source = { tileFolder: folder, valhallaUrl };
    try {
      return await poolFor(folder)
        .exec('run', [source, task, args], { on: () => (begun = true) })
        .timeout(timeoutMs);
    } catch (error) {
      if (error instanceof workerpool.Promise.TimeoutError) {
        throw new ApiError(503, 'timeout', 'Building this route took too long.');
      }
      if (!(error instanceof workerpool.TerminateError)) throw error;
      if (!begun && triesLeft > 0) return execute(folder, task, args, triesLeft - 1);
      return { unavailable: 'A route worker stopped in the middle of a build.' };
    }
  }

  async function attempt(task, loadArgs) {
    const [folder, args] = await Promise.all([currentFolder(), loadArgs()]);
    if (!folder && !valhallaUrl) {
      throw new ApiError(422, 'no_route', 'This server has no map data yet.');
    }
    const result = await execute(folder, task, args);
    if (!result.refusal && !result.unavailable) return result;
    // An import may have removed the tiles under this build.
    if (folder !== (await currentFolder())) return attempt(task, loadArgs);
    if (await missingTiles()) throw noTiles();
    const { refusal } = result;
    if (refusal) throw new ApiError(422, refusal.code, refusal.message, refusal.details);
    console.error(result.unavailable);
    throw new ApiError(503, 'unavailable', 'The router is unavailable. Try again shortly.');
  }

  return {
    /**
     * The result of a task in buildWorker.js, or its refusal as an ApiError. `loadArgs()` waits for
     * its turn too, so that a flood cannot fill the database. `caller` is as fairQueue.js takes it.
     */
    run: (task, loadArgs, caller) => enqueue(() => attempt(task, loadArgs), caller),
    /** The folder that should hold the current tiles and does not, or null. */
    missingTiles,
    async assertHealthy() {
      if (await missingTiles()) throw noTiles();
    },
    close: () => current?.pool.terminate(true),
  };
}
