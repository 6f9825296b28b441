// Valhalla's own engine behind a loopback server that answers as valhalla_service does. The npm
// package has no valhalla_service, so its paths and its error bodies are written out here.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { openEngine } from '../valhalla/engine.js';

const ACTIONS = {
  '/route': 'route',
  '/sources_to_targets': 'matrix',
  '/locate': 'locate',
  '/trace_attributes': 'traceAttributes',
};

/** Set `intercept` to a request handler to make the server misbehave. */
export async function startValhallaServer(tileFolder) {
  const engine = openEngine({ tileFolder });
  const valhalla = { paths: new Set(), intercept: null };
  const server = createServer(async (request, response) => {
    if (valhalla.intercept) return valhalla.intercept(request, response);
    valhalla.paths.add(request.url);
    try {
      response.end(JSON.stringify(await engine[ACTIONS[request.url]](await json(request))));
    } catch ({ code = 499, message }) {
      const body = { error_code: code, error: message, status_code: 400, status: 'Bad Request' };
      response.writeHead(400).end(JSON.stringify(body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  valhalla.url = `http://127.0.0.1:${server.address().port}`;
  valhalla.close = () => server.close().closeAllConnections();
  return valhalla;
}
