import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { importPaths } from '../import/dataFolder.js';
import { ANDORRA, HARRISBURG, skipWithoutExtracts } from '../testing/extracts.js';
import { tempFolder } from '../testing/folders.js';
import { assertBuilds, bestSegmentsOf } from '../testing/trips.js';
import {
  assertOneLine,
  importedDataFolder,
  importInto,
  runTwisty,
  spawnTwisty,
  startServer,
} from '../testing/twisty.js';
import { saveValleys } from '../testing/valleys.js';

const regionsOf = async (server) => (await server.get('/coverage')).body.regions;

async function withServer(options, use) {
  const server = await startServer(options);
  try {
    return await use(server);
  } finally {
    await server.stop();
  }
}

test('import with nothing to import says what it takes', async () => {
  assertOneLine(await runTwisty(['import'], { TWISTY_DATA: tempFolder() }), /\.osm\.pbf/);
});

test('start shows the sample until a real extract comes, and imports that once', async (t) => {
  const dataFolder = tempFolder();
  const start = (sources, use) => withServer({ dataFolder, args: ['start', ...sources] }, use);

  const sampleBox = await start([], async (server) => {
    const [region] = await regionsOf(server);
    assert.equal(region.sample, true);
    await assertBuilds(server, await bestSegmentsOf(server, region, 2));
    return region.bbox;
  });

  const bytes = readFileSync(await saveValleys('valleys.osm.pbf', [1, 2]));
  let downloads = 0;
  const host = createServer((request, reply) => reply.end(bytes, () => downloads++));
  await once(host.listen(0, '127.0.0.1'), 'listening');
  t.after(() => host.close().closeAllConnections());
  const url = `http://127.0.0.1:${host.address().port}/valleys.osm.pbf`;

  await start([url], async (server) => {
    const regions = await regionsOf(server);
    assert.deepEqual(
      regions.map(({ name, sample }) => [name, sample]),
      [['Valleys', false]],
    );
    const { segments } = (await server.get(`/segments?bbox=${sampleBox}`)).body;
    assert.deepEqual(
      segments.filter(({ sample }) => sample),
      [],
    );
  });
  await start([url], async (server) => {
    assert.doesNotMatch(server.output(), /Building/);
    assert.equal((await regionsOf(server))[0].name, 'Valleys');
  });
  assert.equal(downloads, 1);
});

describe('with real extracts', { skip: skipWithoutExtracts() }, () => {
  test('a killed import leaves the old region whole, and the next adds an unsorted one', async () => {
    const dataFolder = await importedDataFolder([ANDORRA]);
    const env = { TWISTY_DATA: dataFolder };
    for (const moment of [/Loading places/, /Switching/]) {
      const doomed = spawnTwisty(['import', HARRISBURG], env);
      await doomed.printed(moment);
      await sleep(100); // Into the step's work.
      await doomed.stop('SIGKILL');
    }
    await withServer({ dataFolder }, async (server) => {
      const regions = await regionsOf(server);
      assert.equal(regions[0].name, 'Andorra');
      // The last kill races the commit. Either way, search and routing must agree.
      const { total } = (await server.get('/segments?bbox=-180,-90,180,90')).body;
      assert.equal(
        total,
        regions.reduce((sum, region) => sum + region.segmentCount, 0),
      );
      for (const region of regions)
        await assertBuilds(server, await bestSegmentsOf(server, region, 1));
    });

    await importInto(env, [HARRISBURG]);
    await withServer({ dataFolder }, async (server) => {
      const regions = await regionsOf(server);
      assert.deepEqual(
        regions.map(({ name }) => name),
        ['Andorra', 'Harrisburg Unsorted'],
      );
      for (const region of regions)
        await assertBuilds(server, await bestSegmentsOf(server, region, 1));
    });
    assert.equal(readdirSync(importPaths(dataFolder).tileSets).length, 1);
    assert.ok(!existsSync(importPaths(dataFolder).scratch));
  });
});
