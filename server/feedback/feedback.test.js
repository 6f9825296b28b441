import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { ApiError } from '../errors.js';
import { addEndpoints } from '../http/app.js';
import { testApp } from '../testing/app.js';
import { describeOnBothDatabases, emptyDataFolder } from '../testing/databases.js';
import { runTwisty, startServer } from '../testing/twisty.js';
import { describeFeedback } from './describe.js';
import { feedbackEndpoints } from './endpoints.js';
import { createFeedbackInbox } from './inbox.js';

const NOTE = { message: 'More hairpins, please.', appVersion: '0.1.0' };

describeOnBothDatabases('the feedback inbox', (db) => {
  const feedback = createFeedbackInbox(db);
  const app = testApp(feedbackEndpoints, { feedback });
  const send = async (body) => (await app).inject({ method: 'POST', url: '/feedback', body });
  async function stored() {
    const entries = [];
    for await (const entry of feedback.read()) entries.push(entry);
    return entries;
  }
  beforeEach(() => db.query('DELETE FROM feedback'));

  test('retries of one id are stored once, even when they arrive together', async () => {
    const body = { ...NOTE, id: randomUUID(), log: 'GET /segments 200' };
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => send(body)));
    for (const reply of replies) assert.deepEqual(reply.json(), { id: body.id });
    assert.deepEqual(
      (await stored()).map(({ message, log }) => [message, log]),
      [[NOTE.message, body.log]],
    );
  });

  test('messages without an id are each stored', async () => {
    await send(NOTE);
    await send(NOTE);
    assert.equal((await stored()).length, 2);
  });

  test('a refusal names the field and stores nothing', async () => {
    for (const [field, value] of [
      ['message', 'Too short'],
      ['message', 'x'.repeat(2001)],
      ['log', 'x'.repeat(20001)],
      ['id', 'first'],
      ['appVersion', undefined],
    ]) {
      const reply = await send({ ...NOTE, [field]: value });
      assert.deepEqual([reply.statusCode, reply.json().error.field], [400, field]);
    }
    assert.deepEqual(await stored(), []);
  });

  test('any text is stored, and never fails the request', async () => {
    const odd = fc.constantFrom('\0', '\ud800', "'); DROP TABLE feedback; --");
    await fc.assert(
      fc.asyncProperty(fc.oneof(odd, fc.string({ unit: 'binary', minLength: 1 })), async (text) => {
        const reply = await send({ message: `<${text}> and more`, appVersion: text, log: text });
        assert.equal(reply.statusCode, 200);
      }),
      { seed: 5, numRuns: 40 },
    );
    assert.equal((await stored()).length, 40);
  });

  test('reading goes past one page, in order', async () => {
    await db.query(`
      INSERT INTO feedback (id, app_version, message)
      SELECT gen_random_uuid(), '1', n::text FROM generate_series(0, 449) n`);
    assert.deepEqual(
      (await stored()).map(({ message }) => Number(message)),
      [...Array(450).keys()],
    );
  });
});

test('no endpoint reads it', async () => {
  // Every endpoint is mounted, on services that note being used and then fail.
  const used = new Set();
  const failing = (name) =>
    new Proxy(
      {},
      {
        get: (_, method) => () =>
          used.add(`${name}.${method}`) && Promise.reject(new ApiError(503, 'unavailable', name)),
      },
    );
  const routes = [];
  const app = await testApp(async (shell, { settings }) => {
    shell.addHook('onRoute', (route) => routes.push(route));
    // With no check of the request, each handler runs.
    shell.setValidatorCompiler(() => () => true);
    addEndpoints(
      shell,
      new Proxy({ settings }, { get: (own, name) => own[name] ?? failing(name) }),
    );
  });
  const reaching = [];
  for (const { method, url } of routes) {
    used.clear();
    await app.inject({
      method,
      url: url.replace(/:\w+/g, '0'),
      body: method === 'POST' ? {} : undefined,
    });
    reaching.push(
      ...[...used]
        .filter((call) => call.startsWith('feedback.'))
        .map((call) => `${method} ${url} ${call}`),
    );
  }
  assert.ok(routes.some(({ url }) => url === '/segments'));
  assert.deepEqual(reaching, ['POST /feedback feedback.add']);
});

test('control characters reach the terminal as text', () => {
  const entry = {
    number: 7,
    receivedAt: new Date(0),
    appVersion: '1\n#8',
    message: '\x1b[2JHello\r\n#9 \u202eevil\rover\x9b',
    log: 'bell\x07',
  };
  assert.deepEqual(describeFeedback(entry).split('\n'), [
    '#7  1970-01-01T00:00:00.000Z  app 1\\u000a#8',
    '  > \\u001b[2JHello',
    '  > #9 \\u202eevil\\u000dover\\u009b',
    '  log: bell\\u0007',
  ]);
});

test('twisty feedback prints what a killed server had acknowledged', async () => {
  const server = await startServer({ dataFolder: await emptyDataFolder() });
  const env = { TWISTY_DATA: server.dataFolder };
  await server.post('/feedback', { ...NOTE, log: 'POST /route 422' });
  await server.post('/feedback', { ...NOTE, message: 'Schöne Kurven 🏍', log: 'GET /geocode 200' });
  assert.match((await runTwisty(['feedback'], env)).output, /in use by a running twisty server/);
  await server.stop('SIGKILL');

  const all = await runTwisty(['feedback'], env);
  assert.match(
    all.output,
    /^#1 .* app 0\.1\.0\n {2}> More hairpins, please\.\n {2}log: POST \/route 422\n\n#2/,
  );
  const newer = await runTwisty(['feedback', '--after', '1', '--no-logs'], env);
  assert.match(newer.output, /^#2 .*\n {2}> Schöne Kurven 🏍\n\n$/);
});
