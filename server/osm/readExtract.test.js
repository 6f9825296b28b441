import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { test } from 'node:test';
import { deflateSync, gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { PbfWriter } from 'pbf';
import { UserError } from '../errors.js';
import { scratchExtractPath } from '../testing/madeUpMap.js';
import { encodeHeaderBlock } from './encodeBlocks.js';
import { MAX_BLOB_BYTES, readBlobs } from './readBlobs.js';
import { readExtract } from './readExtract.js';
import { writeExtract } from './writeExtract.js';

const BIG = 2 ** 34;
const EXTRACT = {
  nodes: [
    { id: BIG + 1, lng: 179.9999999, lat: -85.1234567, tags: { name: 'Sant Julià 峠', ref: '' } },
    { id: 7, lng: -0.0000001, lat: 0, tags: {} },
    { id: -3, lng: 1.5218, lat: 42.5063, tags: { place: 'town' } },
  ],
  ways: [
    { id: BIG, refs: [BIG + 1, 7, -3], tags: { highway: 'primary' } },
    { id: -2, refs: [], tags: { building: 'yes' } },
  ],
  relations: [{ id: 5, members: [{ type: 'way', ref: BIG, role: 'from' }], tags: { a: 'b' } }],
};

const path = scratchExtractPath();
await writeExtract(path, EXTRACT);
const whole = await readFile(path);
const header = await encodeHeaderBlock();

async function readAll(bytes, options) {
  const file = scratchExtractPath();
  await writeFile(file, bytes);
  const all = { nodes: [], ways: [], relations: [] };
  for await (const block of readExtract(file, options)) {
    for (const kind in all) all[kind].push(...block[kind]);
  }
  return all;
}

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

/** Frames a block. Field 1 holds it as it is, and field 3 holds zlib data. */
function blob(type, content, field = 1) {
  const body = message((pbf) => pbf.writeBytesField(field, content));
  const head = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, body.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, head.length]), head, body]);
}

const refuses = (bytes, cause) =>
  assert.rejects(readAll(bytes), (e) => e instanceof UserError && cause.test(e.message));

test('reads unsorted objects with ids above 2^32 and below 0', async () => {
  const shares = [];
  assert.deepEqual(await readAll(whole, { onProgress: (share) => shares.push(share) }), EXTRACT);
  assert.equal(shares.at(-1), 1);
});

test('selects by kind, tag key or id', async () => {
  const select = { nodes: { keys: ['place'], ids: new Set([7]) }, ways: { keys: ['highway'] } };
  assert.deepEqual(await readAll(whole, { select }), {
    nodes: EXTRACT.nodes.slice(1),
    ways: [EXTRACT.ways[0]],
    relations: [],
  });
});

test('reads plain nodes in an uncompressed block with its own scale and offset', async () => {
  const node = message((pbf) => {
    pbf.writeSVarintField(1, 9);
    pbf.writePackedVarint(2, [1]);
    pbf.writePackedVarint(3, [2]);
    pbf.writeSVarintField(8, 500000);
    pbf.writeSVarintField(9, -250000);
  });
  const block = message((pbf) => {
    pbf.writeMessage(1, () => ['', 'barrier', 'gate'].forEach((s) => pbf.writeStringField(1, s)));
    pbf.writeMessage(2, () => pbf.writeBytesField(1, node));
    pbf.writeVarintField(17, 1000);
    pbf.writeVarintField(19, -40e9);
    pbf.writeVarintField(20, 2e9);
  });
  const { nodes } = await readAll(Buffer.concat([header, blob('OSMData', block)]));
  assert.deepEqual(nodes, [{ id: 9, lng: 1.75, lat: -39.5, tags: { barrier: 'gate' } }]);
});

test('names what is wrong with a file', async () => {
  const needing = (feature) => message((pbf) => pbf.writeStringField(4, feature));
  await refuses('', /is empty/);
  await refuses(header, /no map data/);
  await refuses(whole.subarray(0, 3), /truncated/);
  await refuses(whole.subarray(0, -1), /truncated/);
  await refuses('\uFEFF<?xml version="1.0"?><osm/>', /is XML/);
  await refuses('\n<!DOCTYPE html><title>404</title>', /web page/);
  await refuses(gzipSync(whole), /gzip/);
  await refuses('BZh91AY&SY', /bzip2/);
  await refuses('PK\x03\x04', /zip archive/);
  await refuses('{"type": "FeatureCollection"}', /not an OpenStreetMap/);
  await refuses(blob('OSMHeader', needing('HistoricalInformation')), /history file/);
  await refuses(blob('OSMHeader', needing('Teleports')), /Teleports/);
  await refuses(Buffer.concat([header, blob('OSMData', whole, 6)]), /LZ4/);
  await assert.rejects(readExtract(`${path}.absent`).next(), /absent does not exist/);
  await assert.rejects(readExtract(tmpdir(), { name: 'alps' }).next(), /alps is a folder/);
});

test('refuses a block that inflates past the limit of the format', async () => {
  const bomb = deflateSync(Buffer.alloc(MAX_BLOB_BYTES + 1));
  await refuses(Buffer.concat([header, blob('OSMData', bomb, 3)]), /damaged/);
});

test('corrupted bytes give objects or a clear error, never a crash or a hang', async () => {
  // A checksum guards compressed blocks, so only uncompressed ones bring damage to the decoder.
  const uncompressed = [];
  for await (const { type, data } of readBlobs(path)) uncompressed.push(blob(type, data));
  const files = fc.constantFrom(whole, Buffer.concat(uncompressed));
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(files, edits, async (file, changes) => {
    const bytes = Buffer.from(file);
    for (const [at, value] of changes) bytes[at % bytes.length] = value;
    await readAll(bytes).then(
      ({ nodes }) => assert.ok(nodes.every(({ lat }) => Math.abs(lat) <= 90)),
      (error) => assert.ok(error instanceof UserError, error),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 600 });
});

test('skips a kind of block that it does not know, as the format asks', async () => {
  const [index, rest] = [blob('OSMIndex', Buffer.from('?'), 7), whole.subarray(header.length)];
  assert.deepEqual(await readAll(Buffer.concat([header, index, rest, index])), EXTRACT);
});
