// Valhalla behind one interface, whether it runs in this process or on the operator's servers.
import { valhallaConfig } from './valhallaConfig.js';
import { loadValhalla } from './valhallaPackage.js';

/** Each call by its name in Valhalla's Node.js package. */
const ACTIONS = {
  route: { path: 'route', isReply: (body) => body.trip?.legs?.[0]?.shape },
  matrix: { path: 'sources_to_targets', isReply: (body) => body.sources_to_targets?.durations },
  locate: { path: 'locate', isReply: (body) => body[0]?.edges !== undefined },
  traceAttributes: { path: 'trace_attributes', isReply: (body) => body.edges },
  expansion: { path: 'expansion', isReply: (body) => body.features },
};

/** Too many locations, points or edges, or too far: faults of the server's config, not a road's. */
const SERVER_LIMITS = new Set([150, 151, 152, 153, 154, 157, 166, 167, 234]);

/** Valhalla understood the request and has no answer to it. `code` is its own error number. */
export class EngineRefusal extends Error {
  constructor(message, code) {
    super(message);
    this.code = code;
  }
}

/** The operator's Valhalla server is down, or is something else. */
export class EngineUnavailable extends Error {}

// The addon finds a thread's tiles by the actor's address in memory. If an actor were collected,
// a new one at that address would route on the old one's tiles, so all are kept.
const actors = new Map();

function inProcess(tileFolder) {
  if (!actors.has(tileFolder)) {
    const { Actor } = loadValhalla();
    actors.set(tileFolder, new Actor(valhallaConfig(tileFolder)));
  }
  const actor = actors.get(tileFolder);
  return (action, request) =>
    actor[action](request).catch((error) => {
      throw new EngineRefusal(error.message, error.code);
    });
}

/** A parser's message quotes the body, which may hold positions. */
const causeOf = (error) =>
  error instanceof SyntaxError ? 'not JSON' : (error.cause?.code ?? error.message);

function overHttp(baseUrl) {
  async function post(action, request) {
    const response = await fetch(`${baseUrl}/${ACTIONS[action].path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(request),
    });
    const body = await response.json();
    if (response.ok && ACTIONS[action].isReply(body)) return body;
    if (response.status === 400 && body.error_code && !SERVER_LIMITS.has(body.error_code)) {
      throw new EngineRefusal(body.error, body.error_code);
    }
    throw new Error(`status ${response.status}, error ${body.error_code ?? 'unknown'}`);
  }
  return (action, request) =>
    post(action, request).catch((error) => {
      if (error instanceof EngineRefusal) throw error;
      throw new EngineUnavailable(`VALHALLA_URL gave no answer to ${action}: ${causeOf(error)}`);
    });
}

/** Each method takes a request of Valhalla's API, and returns its reply or throws as above. */
export function openEngine({ tileFolder, valhallaUrl }) {
  const call = valhallaUrl ? overHttp(valhallaUrl) : inProcess(tileFolder);
  return Object.fromEntries(
    Object.keys(ACTIONS).map((action) => [action, (request) => call(action, request)]),
  );
}
