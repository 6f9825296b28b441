import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { describe, test } from 'node:test';
import { brotliDecompressSync, gunzipSync, gzipSync } from 'node:zlib';
import { z } from 'zod';
import { pointSchema } from '../../core/schemas.js';
import { readSettings } from '../settings.js';
import { tempFolder } from '../testing/folders.js';
import { createShell } from './shell.js';
import { serveWebApp } from './webApp.js';

const BUNDLE = '_expo/index-0123456789abcdef0123456789abcdef.js';
const LONG_TEXT = 'bend '.repeat(2000);

async function appWith(environment = {}) {
  const folder = tempFolder();
  const webApp = path.join(folder, 'web');
  mkdirSync(path.join(webApp, '_expo'), { recursive: true });
  writeFileSync(path.join(webApp, 'index.html'), '<title>Twisty</title>');
  writeFileSync(path.join(webApp, BUNDLE), 'start()');
  writeFileSync(path.join(webApp, `${BUNDLE}.gz`), gzipSync('start()'));
  writeFileSync(path.join(folder, 'private.txt'), 'private');

  const settings = readSettings({ TWISTY_WEB_APP: webApp, ...environment });
  const app = await createShell(settings);
  const body = z.object({ points: z.array(pointSchema) });
  app.post('/points', { schema: { body } }, async () => ({}));
  app.get('/long', async () => ({ text: LONG_TEXT }));
  app.get('/tiles/:z', async () => ({}));
  app.get('/broken', async ({ query }) => {
    throw Object.assign(new Error(`syntax error in "${query.q}"`), { code: '42601' });
  });
  await serveWebApp(app, settings);
  return app;
}

const post = (app, payload, type = 'application/json') =>
  app.inject({ method: 'POST', url: '/points', payload, headers: { 'content-type': type } });

describe('refusals', () => {
  test('a bad field is named', async () => {
    const reply = await post(await appWith(), {
      points: [
        { lat: 1, lng: 2 },
        { lat: 91, lng: 2 },
      ],
    });
    assert.equal(reply.statusCode, 400);
    assert.equal(reply.json().error.field, 'points.1.lat');
    assert.match(reply.json().error.message, /^points\.1\.lat: .*90/);
  });

  test('what is not even a request gets the same shape', async (t) => {
    const app = await appWith();
    t.after(() => app.close());
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    const long = await fetch(`${url}/long?q=${'x'.repeat(20_000)}`);
    assert.deepEqual([long.status, (await long.json()).error.code], [431, 'too_large']);
    const socket = connect(new URL(url).port, '127.0.0.1').end('HELLO\r\n\r\n');
    assert.match(await text(socket), /^HTTP\/1.1 400 .*{"error":{"code":"invalid_request"/s);
  });

  test('every other bad request gets the same shape', async () => {
    const app = await appWith();
    const cases = [
      [post(app, '{"points":'), 400, /JSON/],
      [post(app, ''), 400, /empty/],
      [post(app, '[]'), 400, /^body: /],
      [post(app, '{"__proto__":{}}'), 400, /JSON/],
      [post(app, '['.repeat(100_000) + ']'.repeat(100_000)), 400, /^body: /],
      [post(app, 'points', 'text/plain'), 415, /application\/json/],
      [post(app, { filler: 'x'.repeat(300_000) }), 413, /262144 bytes/],
      [app.inject('/%zz'), 400, /url/],
      [app.inject('/nothing'), 404, /nothing/],
      [app.inject({ method: 'DELETE', url: '/points' }), 404, /nothing/],
    ];
    for (const [request, status, message] of cases) {
      const reply = await request;
      assert.equal(reply.statusCode, status, reply.body);
      assert.match(reply.json().error.code, /^[a-z_]+$/);
      assert.match(reply.json().error.message, message);
    }
  });

  test('a fault shows no internals, and its log holds no search text', async (t) => {
    const log = t.mock.method(console, 'error', () => {});
    const reply = await (await appWith()).inject('/broken?q=Home%0A%20%20%20%20at%20Home+Lane');
    assert.equal(reply.statusCode, 500);
    assert.deepEqual(reply.json(), {
      error: { code: 'internal', message: 'Something went wrong on the server.' },
    });
    const [line] = log.mock.calls[0].arguments;
    assert.match(line, /GET \/broken.*42601.*shell\.test\.js/);
    assert.doesNotMatch(line, /Home/);
  });
});

describe('the rate limit', () => {
  const statuses = async (app, count, request) => {
    const all = [];
    while (all.length < count) all.push((await app.inject(request)).statusCode);
    return all;
  };

  test('refuses one address with Retry-After, and no other', async () => {
    const app = await appWith({ TWISTY_RATE_LIMIT: '2' });
    assert.deepEqual(await statuses(app, 3, '/long'), [200, 200, 429]);
    const refused = await post(app, { points: [] });
    assert.equal(refused.json().error.code, 'rate_limited');
    assert.match(refused.headers['retry-after'], /^[1-9]\d?$/);
    assert.deepEqual(await statuses(app, 1, { url: '/long', remoteAddress: '192.0.2.7' }), [200]);
  });

  test('is not used up by tiles or the web app', async () => {
    const app = await appWith({ TWISTY_RATE_LIMIT: '2' });
    assert.deepEqual(await statuses(app, 21, '/tiles/3'), [...Array(20).fill(200), 429]);
    assert.deepEqual(await statuses(app, 30, `/${BUNDLE}`), Array(30).fill(200));
    assert.deepEqual(await statuses(app, 2, '/long'), [200, 200]);
  });

  test('believes X-Forwarded-For only from a named proxy', async () => {
    const twoRiders = async (app) => {
      const from = (address) => ({ url: '/long', headers: { 'x-forwarded-for': address } });
      await app.inject(from('192.0.2.1'));
      return (await app.inject(from('192.0.2.2'))).statusCode;
    };
    const limit = { TWISTY_RATE_LIMIT: '1' };
    assert.equal(await twoRiders(await appWith(limit)), 429);
    assert.equal(
      await twoRiders(await appWith({ ...limit, TWISTY_TRUST_PROXY: '127.0.0.1' })),
      200,
    );
  });
});

test('replies are compressed as the client asks', async () => {
  const app = await appWith();
  for (const [encoding, unpack] of [
    ['gzip', gunzipSync],
    ['br', brotliDecompressSync],
  ]) {
    const reply = await app.inject({ url: '/long', headers: { 'accept-encoding': encoding } });
    assert.equal(JSON.parse(unpack(reply.rawPayload)).text, LONG_TEXT);
  }
});

describe('the web app', () => {
  test('opens at any page address, and only hashed files are cached for good', async () => {
    const app = await appWith();
    for (const url of ['/', '/routes/a.b?c=d']) {
      const page = await app.inject({ url, headers: { accept: 'text/html' } });
      assert.equal(page.body, '<title>Twisty</title>');
      assert.equal(page.headers['cache-control'], 'no-cache');
    }
    assert.match((await app.inject(`/${BUNDLE}`)).headers['cache-control'], /immutable/);
  });

  test('sends the packed copy of a file where the build made one', async () => {
    const app = await appWith();
    const { headers, rawPayload } = await app.inject({
      url: `/${BUNDLE}`,
      headers: { 'accept-encoding': 'br, gzip' },
    });
    assert.equal(String(gunzipSync(rawPayload)), 'start()');
    assert.match(headers['content-type'], /javascript/);
    assert.match(headers['cache-control'], /immutable/);
    assert.match(String(headers.vary), /accept-encoding/i);
  });

  test('serves nothing outside its folder', async () => {
    const app = await appWith();
    for (const url of ['/..%2fprivate.txt', '/%2e%2e%2fprivate.txt', '/_expo', '/_expo/', '/%00']) {
      const { statusCode, body } = await app.inject(url);
      assert.ok(statusCode >= 400 && statusCode < 500, `${url} gave ${statusCode} ${body}`);
    }
  });

  test('may load from this server and the imagery host only', async () => {
    const app = await appWith({ SATELLITE_TILE_URL: 'https://imagery.example/{z}/{x}/{y}?key=k' });
    const policy = (await app.inject('/')).headers['content-security-policy'];
    assert.match(policy, /^default-src 'self';/);
    assert.match(policy, /connect-src 'self' data: blob: https:\/\/imagery\.example;/);
    assert.doesNotMatch(policy, /unsafe-eval|key=|\*/);
  });
});

test('the Expo dev server may call the API, and other sites may not', async () => {
  const app = await appWith();
  async function allowedOrigin(origin, host) {
    const headers = { origin, host, 'access-control-request-method': 'POST' };
    const reply = await app.inject({ method: 'OPTIONS', url: '/points', headers });
    return reply.headers['access-control-allow-origin'];
  }
  assert.equal(
    await allowedOrigin('http://localhost:8081', '127.0.0.1:8080'),
    'http://localhost:8081',
  );
  assert.equal(
    await allowedOrigin('http://192.0.2.5:8081', '192.0.2.5:8080'),
    'http://192.0.2.5:8081',
  );
  assert.equal(await allowedOrigin('https://other.example', '127.0.0.1:8080'), undefined);
  assert.equal(await allowedOrigin('null', '127.0.0.1:8080'), undefined);
});
