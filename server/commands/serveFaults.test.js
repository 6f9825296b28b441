import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { listProcesses } from '../routing/testing/processes.js';
import { tempFolder } from '../testing/folders.js';
import { skipWithoutPostgres, startPostgres } from '../testing/postgres.js';
import { bestSegmentsOf, roundTripOver } from '../testing/trips.js';
import { importInto, startServer } from '../testing/twisty.js';
import { saveValleys } from '../testing/valleys.js';

const codeOf = ({ status, body }) => `${status} ${body.error?.code}`;

describe('a server on PostgreSQL', { skip: skipWithoutPostgres() }, () => {
  let postgres, env;
  before(async () => {
    postgres = await startPostgres();
    env = { DATABASE_URL: postgres.url, TWISTY_DATA: tempFolder() };
    await importInto(env, [await saveValleys('west.osm.pbf', [1, 2])]);
  });
  after(() => postgres.stop());

  test('with no routing tiles says so, is unhealthy, and blames no rider', async (t) => {
    const dataFolder = tempFolder();
    const server = await startServer({ dataFolder, env: { DATABASE_URL: postgres.url } });
    t.after(() => server.stop());
    const [region] = (await server.get('/coverage')).body.regions;
    const trip = roundTripOver(await bestSegmentsOf(server, region, 1));
    assert.equal(codeOf(await server.get('/health')), '503 unavailable');
    assert.equal(codeOf(await server.post('/route', trip)), '503 unavailable');
    const { errors } = await server.stop();
    assert.match(errors, /^twisty: The routing tiles are missing from .*TWISTY_DATA.*\n$/);
  });

  test('answers 503 while the database is frozen, and recovers', async (t) => {
    const server = await startServer({ dataFolder: env.TWISTY_DATA, env });
    t.after(() => server.stop());
    const statuses = () =>
      Promise.all(['/health', '/segments?bbox=-9,-9,9,9', '/geocode?q=road'].map(server.get));
    await statuses();
    const backends = listProcesses().filter(({ parent }) => parent === postgres.pid());
    const signalAll = (signal) =>
      [postgres.pid(), ...backends.map(({ pid }) => pid)].forEach((id) => process.kill(id, signal));
    signalAll('SIGSTOP');
    const frozen = await statuses().finally(() => signalAll('SIGCONT'));
    assert.deepEqual(frozen.map(codeOf), Array(3).fill('503 unavailable'));
    assert.equal((await server.get('/health')).status, 200);
  });
});
