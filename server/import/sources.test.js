import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { tempFolder } from '../testing/folders.js';
import { download, regionNameOf } from './sources.js';

test('a region has one name however its file was saved', () => {
  for (const source of [
    'north-carolina.osm.pbf',
    '/maps/north-carolina-latest.osm.pbf',
    'north_carolina-260105.OSM.PBF',
    'north-carolina-2026-01-05.pbf',
    'north-carolina-latest.osm (1).pbf',
    'north-carolina-latest (2).osm.pbf',
    'https://maps.example/us/north%20carolina-latest.osm.pbf?token=a/b',
  ]) {
    assert.equal(regionNameOf(source), 'North Carolina', source);
  }
  assert.equal(regionNameOf('https://maps.example/100%.osm.pbf'), '100%');
  assert.equal(regionNameOf('.osm.pbf'), 'Region');
});

test('a download that stalls says so, before or after its first bytes', async (t) => {
  const server = createServer((request, reply) => request.url === '/midway' && reply.write('x'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  for (const address of ['/silent', '/midway']) {
    const url = `http://127.0.0.1:${server.address().port}${address}`;
    await assert.rejects(download(url, path.join(tempFolder(), 'map'), { stallMs: 200 }), {
      message: `Could not download ${url}: the server sent nothing for 0.2 s.`,
    });
  }
});
