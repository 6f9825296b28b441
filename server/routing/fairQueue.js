// Who builds next. Addresses take turns, and a rider on the move goes before those who are planning.
import PQueue from 'p-queue';
import { ApiError } from '../errors.js';

const busy = () => new ApiError(503, 'busy', 'Too many routes are being built. Try again shortly.');

/**
 * Returns `enqueue(work, { address, signal, urgent })`. It runs `concurrency` jobs at once, and one
 * more that is urgent. A job whose `signal` aborts before it begins is dropped.
 */
export function createFairQueue({ concurrency, maxWaiting, waitMs }) {
  const queue = new PQueue({ concurrency });
  const fastLane = new PQueue({ concurrency: 1 });
  const jobs = new Set();

  /** An address's first job goes before another's second. */
  function priorityOf({ address, urgent }) {
    const ahead = [...jobs].filter((job) => job.address === address && (job.urgent || !urgent));
    return (urgent ? 0.5 : 0) - ahead.length;
  }

  /** In a full queue, whoever would be served last gives way. */
  function makeRoom(newcomer) {
    const waiting = [...jobs].filter(({ begun, stop }) => !begun && !stop.signal.aborted);
    if (waiting.length <= maxWaiting) return;
    const last = waiting.reduce((a, b) => (b.priority < a.priority ? b : a), newcomer);
    last.stop.abort(busy());
  }

  return async function enqueue(work, { address, signal, urgent = false } = {}) {
    signal?.throwIfAborted();
    const priority = priorityOf({ address, urgent });
    const job = { address, urgent, priority, begun: false, stop: new AbortController() };
    // A job that has begun keeps its worker busy, so it keeps its place too.
    const drop = (reason) => job.begun || job.stop.abort(reason);
    const timer = setTimeout(() => drop(busy()), waitMs);
    signal?.addEventListener('abort', () => drop(signal.reason));

    function begin() {
      job.begun = true;
      return work();
    }
    const mustWait = queue.pending >= concurrency;
    const lane = urgent && mustWait && fastLane.pending === 0 ? fastLane : queue;
    jobs.add(job);
    const result = lane.add(begin, { priority, signal: job.stop.signal });
    makeRoom(job);
    return result.finally(() => {
      clearTimeout(timer);
      jobs.delete(job);
    });
  };
}
