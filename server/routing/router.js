// Queues route builds and runs them in processes of their own. There, a long build cannot hold up
// the server's event loop or thread pool, and a hang or a crash in native code costs one request.
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import PQueue from 'p-queue';
import workerpool from 'workerpool';
import { MAX_BUILD_S, MAX_BUILD_WAIT_S, MAX_WAITING_BUILDS } from '../../core/limits.js';
import { ApiError } from '../errors.js';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));

const busy = () => new ApiError(503, 'busy', 'Too many routes are being built. Try again shortly.');

function explainStop(error) {
  if (error instanceof workerpool.Promise.TimeoutError) {
    throw new ApiError(503, 'timeout', 'Building this route took too long.');
  }
  if (!(error instanceof workerpool.TerminateError)) throw error;
  return { unavailable: 'A route worker stopped in the middle of a build.' };
}

/** `tileFolder()` names the current tiles, which an import can change while the server runs. */
export function createRouter({
  catalogue,
  tileFolder,
  valhallaUrl,
  workers = Math.min(8, Math.max(2, Math.floor(availableParallelism() / 2))),
  maxWaiting = MAX_WAITING_BUILDS,
  waitMs = MAX_BUILD_WAIT_S * 1000,
  timeoutMs = MAX_BUILD_S * 1000,
}) {
  const queue = new PQueue({ concurrency: workers });
  let current = null;

  /** Valhalla never lets go of tiles that it has opened, so new tiles get new processes. */
  function poolFor(folder) {
    if (current && current.folder === folder) return current.pool;
    current?.pool.terminate();
    const forkOpts = { execArgv: ['--require', beside('lowerPriority.cjs')] };
    const options = { workerType: 'process', maxWorkers: workers, forkOpts };
    current = { folder, pool: workerpool.pool(beside('buildWorker.js'), options) };
    return current.pool;
  }

  const currentFolder = async () => (valhallaUrl ? null : tileFolder());

  async function run(request, segments) {
    const folder = await currentFolder();
    if (!folder && !valhallaUrl) {
      throw new ApiError(422, 'no_route', 'This server has no map data yet.');
    }
    const result = await poolFor(folder)
      .exec('build', [{ tileFolder: folder, valhallaUrl }, request, segments])
      .timeout(timeoutMs)
      .catch(explainStop);
    // An import may have removed the tiles under this build.
    const isOutdated = !result.route && folder !== (await currentFolder());
    return isOutdated ? run(request, segments) : result;
  }

  /** Waiting has its own limit, so that a long queue never cuts short a build that has begun. */
  function enqueue(request, segments) {
    if (queue.size >= maxWaiting) throw busy();
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(busy()), waitMs);
    // A rider who is on the move goes before those who are planning.
    const priority = request.waypoints[0].heading === undefined ? 0 : 1;
    function start() {
      clearTimeout(timer);
      return run(request, segments);
    }
    return queue.add(start, { signal: patience.signal, priority });
  }

  return {
    /** The reply to a valid POST /route. Throws an ApiError where there is no route. */
    async route(request) {
      const ids = request.waypoints.flatMap(({ segmentId }) => segmentId ?? []);
      const closedIds = (request.closed ?? []).map(({ segmentId }) => segmentId);
      const { segments, missing } = await catalogue.byIds([...ids, ...closedIds]);
      // A rider may have skipped a road just because this server does not know it.
      const segmentId = missing.find((id) => ids.includes(id));
      if (segmentId) {
        throw new ApiError(422, 'unknown_segment', 'This server does not know one of the roads.', {
          segmentId,
        });
      }
      const { route, refusal, unavailable } = await enqueue(request, segments);
      if (refusal) throw new ApiError(422, refusal.code, refusal.message, refusal.details);
      if (!unavailable) return route;
      console.error(unavailable);
      throw new ApiError(503, 'unavailable', 'The router is unavailable. Try again shortly.');
    },
    close: () => current?.pool.terminate(true),
  };
}
