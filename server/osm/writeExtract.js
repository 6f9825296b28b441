import { writeFile } from 'node:fs/promises';
import { encodeDataBlock, encodeHeaderBlock, OBJECTS_PER_BLOCK } from './encodeBlocks.js';

/** The kinds of object, in the order that a sorted file holds them. */
export const KINDS = ['nodes', 'ways', 'relations'];

async function* encodeFile(batches) {
  yield await encodeHeaderBlock();
  for await (const { kind, objects } of batches) {
    for (let start = 0; start < objects.length; start += OBJECTS_PER_BLOCK) {
      yield await encodeDataBlock(kind, objects.slice(start, start + OBJECTS_PER_BLOCK));
    }
  }
}

/** Streams batches, each `{ kind, objects }`, into an .osm.pbf file in the order given. */
export const writeBatches = (path, batches) => writeFile(path, encodeFile(batches));

/**
 * Writes an .osm.pbf file, with the objects in the order given:
 * nodes `{id, lng, lat, tags?}`, ways `{id, refs, tags?}` and
 * relations `{id, members: [{type: 'node' | 'way' | 'relation', ref, role}], tags?}`.
 */
export const writeExtract = (path, extract) =>
  writeBatches(
    path,
    KINDS.map((kind) => ({ kind, objects: extract[kind] ?? [] })),
  );
