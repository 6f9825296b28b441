import { writeFile } from 'node:fs/promises';
import { encodeHeaderBlock, encodeObjects } from './encodeBlocks.js';

/** The kinds of object, in the order that a sorted file holds them. */
export const KINDS = ['nodes', 'ways', 'relations'];

async function* encodeFile(batches, header) {
  yield await encodeHeaderBlock(header);
  for await (const { kind, objects } of batches) yield await encodeObjects(kind, objects);
}

/** Streams batches, each `{ kind, objects }`, into an .osm.pbf file in the order given. */
export const writeBatches = (path, batches, header) => writeFile(path, encodeFile(batches, header));

/**
 * Writes an .osm.pbf file, with the objects in the order given:
 * nodes `{id, lng, lat, tags?}`, ways `{id, refs, tags?}` and
 * relations `{id, members: [{type: 'node' | 'way' | 'relation', ref, role}], tags?}`.
 * `timeS` dates the file.
 */
export const writeExtract = (path, extract) =>
  writeBatches(
    path,
    KINDS.map((kind) => ({ kind, objects: extract[kind] ?? [] })),
    { timeS: extract.timeS },
  );
