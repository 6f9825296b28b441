import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tempFolder } from '../server/testing/folders.js';
import { importedDataFolder, startServer } from '../server/testing/twisty.js';

test('npm start serves what is imported already, and SIGTERM to npm ends the server', async () => {
  const server = await startServer({
    command: ['npm'],
    args: ['start'],
    dataFolder: await importedDataFolder(),
    env: { TWISTY_WEB_APP: tempFolder() },
  });
  const health = await server.get('/health');
  const { code, output } = await server.stop('SIGTERM');
  assert.equal(health.status, 200);
  assert.doesNotMatch(output, /Building/);
  assert.equal(code, 0, output);
  await assert.rejects(server.get('/health'));
});
