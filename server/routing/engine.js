// Valhalla behind one interface, whether it runs in this process or on the operator's servers.
import { valhallaConfig } from './valhallaConfig.js';
import { loadValhalla } from './valhallaPackage.js';

/** The name of each call in Valhalla's Node.js package, and its path over HTTP. */
const ACTIONS = {
  route: 'route',
  matrix: 'sources_to_targets',
  locate: 'locate',
  traceAttributes: 'trace_attributes',
  expansion: 'expansion',
  tile: 'tile',
};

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

function overHttp(baseUrl) {
  async function post(action, request) {
    const response = await fetch(`${baseUrl.replace(/\/+$/, '')}/${ACTIONS[action]}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(request),
    });
    const isTile = response.ok && action === 'tile';
    const body = isTile ? Buffer.from(await response.arrayBuffer()) : await response.json();
    if (response.ok) return body;
    if (body.error_code) throw new EngineRefusal(body.error, body.error_code);
    throw new Error(`status ${response.status}`);
  }
  return (action, request) =>
    post(action, request).catch((error) => {
      if (error instanceof EngineRefusal) throw error;
      throw new EngineUnavailable(error.cause?.code ?? error.message);
    });
}

/** Each method takes a request of Valhalla's API, and returns its reply or throws as above. */
export function openEngine({ tileFolder, valhallaUrl }) {
  const call = valhallaUrl ? overHttp(valhallaUrl) : inProcess(tileFolder);
  return Object.fromEntries(
    Object.keys(ACTIONS).map((action) => [action, (request) => call(action, request)]),
  );
}
