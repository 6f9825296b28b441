import { after } from 'node:test';
import { testApp } from '../../testing/app.js';
import { createBuilders } from '../builders.js';
import { routingEndpoints } from '../endpoints.js';
import { createRouter } from '../router.js';
import { sceneCatalogue, sceneTiles } from './scenes.js';
import { startValhallaServer } from './valhallaServer.js';

const closers = [];
after(() => Promise.all(closers.map((close) => close())));

export const codeOf = ({ status, body }) => `${status} ${body.error?.code}`;

/** `post(body, address)` → `{ status, body }`, through the real endpoint, queue and workers. */
export async function serve(options) {
  const builders = createBuilders({ tileFolder: sceneTiles, ...options });
  await sceneTiles();
  const router = createRouter({ catalogue: sceneCatalogue, builders });
  const app = await testApp(routingEndpoints, { router });
  closers.push(builders.close, () => app.close());
  async function post(payload, remoteAddress) {
    const reply = await app.inject({ method: 'POST', url: '/route', payload, remoteAddress });
    return { status: reply.statusCode, body: reply.json() };
  }
  return Object.assign(post, { app });
}

/** The same with `VALHALLA_URL`, whose server a test can make hang or fail. */
export async function serveRemotely(options) {
  const valhalla = await startValhallaServer(await sceneTiles());
  closers.push(valhalla.close);
  const tileFolder = () => Promise.reject(new Error('The local tiles must not be used.'));
  return { valhalla, post: await serve({ valhallaUrl: valhalla.url, tileFolder, ...options }) };
}
