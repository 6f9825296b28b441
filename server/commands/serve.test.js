import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { emptyDataFolder } from '../testing/databases.js';
import { tempFolder } from '../testing/folders.js';
import { freePort } from '../testing/ports.js';
import { assertOneLine, runTwisty, startServer } from '../testing/twisty.js';

const feedback = (message) => ({ id: randomUUID(), message, appVersion: '1.0.0' });

describe('a running server', () => {
  let server;
  before(async () => (server = await startServer({ dataFolder: await emptyDataFolder() })));
  after(() => server.stop('SIGKILL'));

  test('says what to do when it has no map data', async () => {
    assert.match(server.output(), /no map data yet.*twisty import/);
    assert.deepEqual((await server.get('/coverage')).body.regions, []);
  });

  test('keeps a second server and an import out of its data folder, even while paused', async () => {
    process.kill(server.pid, 'SIGSTOP');
    try {
      for (const args of [['serve'], ['import', '--sample']]) {
        const result = await runTwisty(args, { TWISTY_DATA: server.dataFolder });
        assertOneLine(result, /in use by a running twisty server.*Stop it first/);
      }
    } finally {
      process.kill(server.pid, 'SIGCONT');
    }
  });

  test('leaves a second server on its port with one line', async () => {
    const env = { TWISTY_DATA: await emptyDataFolder(), PORT: new URL(server.url).port };
    assertOneLine(await runTwisty(['serve'], env), /Port \d+ is in use.*set PORT/);
  });

  test('answers a request under way after SIGTERM, then ends cleanly', async () => {
    const upload = request(`${server.url}/feedback`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(upload, 'continue');
    const ended = server.stop('SIGTERM');
    while (await server.get('/health').catch(() => null)) await sleep(20);

    const [reply] = await once(
      upload.end(JSON.stringify(feedback('Sent while draining'))),
      'response',
    );
    reply.resume();
    assert.ok(reply.statusCode < 300, `status ${reply.statusCode}`);
    assert.equal((await ended).code, 0);
  });
});

test('kill -9 amid feedback loses nothing that was acknowledged', async () => {
  const server = await startServer({ dataFolder: await emptyDataFolder() });
  const acknowledged = [];
  async function keepWriting() {
    for (;;) {
      const entry = feedback(`Entry ${randomUUID()}`);
      const reply = await server.post('/feedback', entry).catch(() => null);
      if (!reply) return;
      if (reply.status >= 300 || acknowledged.push(entry.message) === 60) server.stop('SIGKILL');
    }
  }
  await Promise.all([keepWriting(), keepWriting(), keepWriting(), server.ended]);

  const { code, output } = await runTwisty(['feedback'], { TWISTY_DATA: server.dataFolder });
  assert.equal(code, 0, output);
  assert.ok(acknowledged.length >= 60);
  assert.deepEqual(
    acknowledged.filter((message) => !output.includes(message)),
    [],
  );
});

test('a wrong DATABASE_URL gives one line, without its password', async () => {
  const cases = [
    [`postgres://rider:s3cret@127.0.0.1:${await freePort()}/twisty`, /ECONNREFUSED/],
    ['postgres://rider:s3cret@127.0.0.1:port/twisty', /Invalid URL/],
    ['rider:s3cret@127.0.0.1/twisty', /must look like/],
  ];
  for (const [DATABASE_URL, cause] of cases) {
    const result = await runTwisty(['serve'], { TWISTY_DATA: tempFolder(), DATABASE_URL });
    assertOneLine(result, /DATABASE_URL/);
    assert.match(result.output, cause);
    assert.doesNotMatch(result.output, /s3cret/);
  }
});

test('a data folder that cannot be made gives one line', async () => {
  const file = path.join(tempFolder(), 'file');
  writeFileSync(file, '');
  assertOneLine(
    await runTwisty(['serve'], { TWISTY_DATA: path.join(file, 'data') }),
    /not a directory/,
  );
});
