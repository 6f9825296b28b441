import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { tempFolder } from '../testing/folders.js';
import { skipWithoutPostgres, startPostgres } from '../testing/postgres.js';
import { assertBuilds, bestSegmentsOf, roundTripOver } from '../testing/trips.js';
import { assertOneLine, importInto, runTwisty, startServer } from '../testing/twisty.js';
import { saveValleys } from '../testing/valleys.js';

const EVERYWHERE = '/segments?bbox=-180,-90,180,90';

describe('two servers on one PostgreSQL', { skip: skipWithoutPostgres() }, () => {
  let postgres, env;
  let servers = [];
  before(async () => {
    postgres = await startPostgres();
    env = { DATABASE_URL: postgres.url, TWISTY_DATA: tempFolder() };
    // Both start on the empty database, and so both try to migrate it.
    servers = await Promise.all(
      [1, 2].map(() => startServer({ dataFolder: env.TWISTY_DATA, env })),
    );
  });
  after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await postgres.stop();
  });

  test('take up each import without a restart', async () => {
    for (const [name, valleys] of [
      ['west', [1, 2]],
      ['east', [4, 5]],
    ]) {
      await importInto(env, [await saveValleys(`${name}.osm.pbf`, valleys)]);
      for (const server of servers) {
        const region = (await server.get('/coverage')).body.regions.at(-1);
        assert.equal(region.name.toLowerCase(), name);
        await assertBuilds(server, await bestSegmentsOf(server, region, 2));
      }
    }
  });

  test('give the same answers', async () => {
    const [region] = (await servers[0].get('/coverage')).body.regions;
    const trip = { ...roundTripOver(await bestSegmentsOf(servers[0], region, 2)), optimise: true };
    const questions = [
      (server) => server.get(EVERYWHERE),
      (server) => server.get('/geocode?q=main+road'),
      (server) => server.post('/route', trip),
    ];
    for (const ask of questions) {
      const [first, second] = await Promise.all(servers.map(ask));
      assert.equal(first.status, 200);
      assert.deepEqual(second.body, first.body);
    }
  });

  for (const [how, signal] of [
    ['restarts', 'SIGINT'],
    ['crashes', 'SIGQUIT'],
  ]) {
    test(`recover when the database ${how} under load, losing nothing acknowledged`, async () => {
      const statuses = [];
      const acknowledged = [];
      let loading = true;
      async function keepAsking(server) {
        while (loading) {
          const message = `Entry ${randomUUID()}`;
          const written = await server.post('/feedback', { message, appVersion: '1.0.0' });
          if (written.status < 300) acknowledged.push(message);
          statuses.push(written.status, (await server.get(EVERYWHERE)).status);
        }
      }
      async function untilMore(isWanted) {
        const from = statuses.length;
        while (statuses.slice(from).filter(isWanted).length < 30) await sleep(10);
      }
      async function disturb() {
        await untilMore((status) => status === 200);
        await postgres.stop(signal);
        await untilMore((status) => status >= 500);
        assert.equal((await servers[0].get('/health')).status, 503);
        await postgres.start();
        await untilMore((status) => status === 200);
      }
      const load = [...servers, ...servers, ...servers].map(keepAsking);
      await Promise.all([disturb().finally(() => (loading = false)), ...load]);

      assert.deepEqual(
        statuses.filter((status) => status >= 300 && status !== 503),
        [],
      );
      for (const server of servers) assert.equal((await server.get(EVERYWHERE)).body.total, 4);
      const { output } = await runTwisty(['feedback'], env);
      assert.deepEqual(
        acknowledged.filter((message) => !output.includes(message)),
        [],
      );
    });
  }

  test('a DATABASE_URL with the wrong database or user gives one line', async () => {
    for (const DATABASE_URL of [
      `${postgres.url}_absent`,
      postgres.url.replace('twisty@', 'absent@'),
    ]) {
      assertOneLine(
        await runTwisty(['serve'], { ...env, DATABASE_URL }),
        /DATABASE_URL.*absent" does not exist/,
      );
    }
  });
});
