import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { createProgress } from './progress.js';
import { regionNameOf } from './sources.js';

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

test('a step draws a bar on a terminal, and prints one line in a log', async () => {
  async function printedOn(terminal) {
    const stream = Object.assign(new PassThrough({ encoding: 'utf8' }), terminal);
    await createProgress(stream).step('Saving', ({ onProgress }) => onProgress(0.5));
    return stream.read();
  }
  assert.match(await printedOn({ isTTY: true, columns: 80 }), /Saving +░+ 0%.*Saving +█+ 100%/s);
  assert.equal(await printedOn({}), 'Saving…\n');
});
