import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { eventually, listProcesses } from './testing/processes.js';
import { requestFor, scene, sceneCatalogue } from './testing/scenes.js';
import { codeOf, serve, serveRemotely } from './testing/serveRoutes.js';

const { origin, picks } = scene((map) => {
  map.road(map.line([-1000, 0], [0, 0]));
  return { origin: map.point(-1000, 0), picks: [map.pick(map.wave([0, 0], [2000, 0]))] };
});
const trip = requestFor({ origin, picks, optimise: true });
const SLOW = { timeout: 120_000 };

const workerIds = () =>
  listProcesses()
    .filter(({ parent, command }) => parent === process.pid && /buildWorker/.test(command))
    .map(({ pid }) => pid);

/** A function that lists the workers started since. */
function watchWorkers() {
  const others = workerIds();
  return () => workerIds().filter((pid) => !others.includes(pid));
}

test('refuses builds past the bound or the wait, and ends one that hangs', SLOW, async (t) => {
  const lookUps = t.mock.method(sceneCatalogue, 'closuresIn');
  const remote = await serveRemotely({ workers: 1, maxWaiting: 1, waitMs: 500, timeoutMs: 3000 });
  remote.valhalla.intercept = () => {};
  const settled = [];
  const ask = async (name) => {
    const reply = await remote.post(trip);
    settled.push(`${name}: ${codeOf(reply)}`);
  };
  await Promise.all(['running', 'waiting', 'surplus'].map(ask));
  assert.deepEqual(settled, ['surplus: 503 busy', 'waiting: 503 busy', 'running: 503 timeout']);
  assert.equal(lookUps.mock.callCount(), 1, 'only a build that has its turn reads the database');

  remote.valhalla.intercept = null;
  let reply;
  do reply = await remote.post(trip);
  while (codeOf(reply) === '503 timeout');
  assert.equal(reply.status, 200);
});

test('serves others while one address floods the queue', SLOW, async () => {
  const post = await serve({ workers: 1, maxWaiting: 20 });
  let built = 0;
  const flood = Array.from({ length: 40 }, async () => {
    if ((await post(trip, '127.0.0.2')).status === 200) built++;
  });
  await Promise.race(flood);
  const rerouting = requestFor({ origin: { ...origin, heading: 90 }, picks });
  const rider = post(rerouting, '127.0.0.3');
  assert.equal((await post(trip, '127.0.0.4')).status, 200);
  assert.ok(built <= 2, `${built} builds went before the second address's`);
  assert.equal((await rider).status, 200);
  await Promise.all(flood);
});

test('drops builds whose callers have hung up, and logs no fault', SLOW, async (t) => {
  const logged = t.mock.method(console, 'error', () => {});
  const { post, valhalla } = await serveRemotely({ workers: 1, maxWaiting: 4 });
  const url = await post.app.listen({ host: '127.0.0.1', port: 0 });
  let closed = 0;
  post.app.server.on('request', (_, response) => response.on('close', () => closed++));
  const held = [];
  valhalla.intercept = (request, response) => held.push([request, response]);
  const hangUp = new AbortController();
  const headers = { 'content-type': 'application/json' };
  const options = { method: 'POST', headers, body: JSON.stringify(trip), signal: hangUp.signal };
  const calls = Array.from({ length: 6 }, () => fetch(`${url}/route`, options).catch(() => null));
  assert.equal((await Promise.race(calls)).status, 503);
  await eventually(() => held.length);
  hangUp.abort();
  await eventually(() => closed === calls.length);
  // The queue was full, so this is served only if the abandoned builds have left it.
  const next = post(trip);
  valhalla.intercept = null;
  for (const [request, response] of held) {
    response.writeHead(307, { location: request.url }).end();
  }
  assert.equal((await next).status, 200);
  assert.equal(logged.mock.callCount(), 0);
});

test('a caller who resets the connection at once is no fault', async (t) => {
  const logged = t.mock.method(console, 'error', () => {});
  const post = await serve({ workers: 1 });
  const { port } = new URL(await post.app.listen({ host: '127.0.0.1', port: 0 }));
  const body = JSON.stringify(trip);
  const head = `POST /route HTTP/1.1\r\nHost: x\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n`;
  for (const sent of Array(20)
    .fill([body, body.slice(0, 9)])
    .flat()) {
    const socket = connect(port, '127.0.0.1');
    socket.write(head + sent, () => socket.resetAndDestroy());
    await once(socket, 'close');
  }
  assert.equal((await post(trip)).status, 200);
  assert.deepEqual(
    logged.mock.calls.map((call) => call.arguments),
    [],
  );
});

test('outlives a worker that crashes in the middle of a build', SLOW, async (t) => {
  t.mock.method(console, 'error', () => {});
  const newWorkers = watchWorkers();
  const remote = await serveRemotely({ workers: 1 });
  let isBuilding = false;
  remote.valhalla.intercept = () => (isBuilding = true);
  const doomed = remote.post(trip);
  await eventually(() => isBuilding);
  process.kill(newWorkers()[0], 'SIGKILL');
  assert.equal(codeOf(await doomed), '503 unavailable');
  remote.valhalla.intercept = null;
  assert.equal((await remote.post(trip)).status, 200);
});

test('builds after its idle workers were killed', SLOW, async () => {
  const newWorkers = watchWorkers();
  const post = await serve({ workers: 2 });
  await Promise.all([post(trip), post(trip)]);
  assert.equal(newWorkers().length, 2);
  for (const pid of newWorkers()) process.kill(pid, 'SIGKILL');
  await eventually(() => newWorkers().length === 0);
  assert.equal((await post(trip)).status, 200);
});
