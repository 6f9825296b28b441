// A process that builds one route at a time, for the pool in router.js.
import workerpool from 'workerpool';
import { buildRoute } from './planning/buildRoute.js';
import { EngineUnavailable, openEngine } from './valhalla/engine.js';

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
