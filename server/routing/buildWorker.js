// A process that builds one route at a time, for the pool in router.js.
import { getPriority, setPriority } from 'node:os';
import workerpool from 'workerpool';
import { buildRoute } from './buildRoute.js';
import { EngineUnavailable, openEngine } from './engine.js';

const NICER_BY = 5;
const LOWEST_PRIORITY = 19;

// When processors are short, searches come first.
setPriority(Math.min(LOWEST_PRIORITY, getPriority() + NICER_BY));
// Ctrl-C reaches the whole process group. The server ends this process once it has drained.
process.on('SIGINT', () => {});

workerpool.worker({
  async build(source, request, segments) {
    try {
      return await buildRoute(openEngine(source), request, segments);
    } catch (error) {
      if (error instanceof EngineUnavailable) return { unavailable: error.message };
      throw error;
    }
  },
});
