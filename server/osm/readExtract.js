import { UserError } from '../errors.js';
import { decodeBlock, decodeRequiredFeatures } from './decodeBlock.js';
import { FormatFault, readBlobs } from './readBlobs.js';

const EVERYTHING = { nodes: true, ways: true, relations: true };
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes', 'LocationsOnWays'];
const SYSTEM_FAULTS = {
  ENOENT: 'does not exist.',
  EISDIR: 'is a folder, not a file.',
  EACCES: 'cannot be read: permission denied.',
};

function checkFeatures(header) {
  for (const feature of decodeRequiredFeatures(header)) {
    if (feature === 'HistoricalInformation') {
      throw new FormatFault('is a history file. Use an extract of the current map.');
    }
    if (!KNOWN_FEATURES.includes(feature)) {
      throw new FormatFault(`needs an unknown feature, ${JSON.stringify(feature.slice(0, 40))}.`);
    }
  }
}

function causeOf(error) {
  if (error instanceof FormatFault) return error.message;
  if (error.syscall) return SYSTEM_FAULTS[error.code] ?? `cannot be read: ${error.message}`;
  return `is damaged (${error.message}). Download it again.`;
}

/**
 * Reads an .osm.pbf file in its own order, holding only a few blocks at a time. Yields each block
 * as `{nodes: [{id, lng, lat, tags}], ways: [{id, refs, tags}], relations: [{id, members, tags}]}`,
 * where a member is `{type: 'node'|'way'|'relation', ref, role}`.
 *
 * `select` names the kinds to decode; what it leaves out costs next to nothing. Each is `true`, or
 * `{keys, ids}` for the objects that have one of the tag `keys` or for which `ids.has(id)`:
 *
 *     for await (const { ways } of readExtract(path, { select: { ways: { keys: ['highway'] } } }))
 *
 * `onProgress` gets the share of the file read, 0 to 1. A bad file throws a UserError, which calls
 * it by `name`.
 */
export async function* readExtract(path, { select = EVERYTHING, onProgress, name = path } = {}) {
  try {
    let hasData = false;
    for await (const { type, data, share } of readBlobs(path)) {
      if (type === 'OSMHeader') checkFeatures(data);
      else if (type === 'OSMData') {
        hasData = true;
        yield decodeBlock(data, select);
      } else throw new Error('a block is of no known type');
      onProgress?.(share);
    }
    if (!hasData) throw new FormatFault('is empty: it has a header, but no map data.');
  } catch (error) {
    throw new UserError(`${name} ${causeOf(error)}`, { cause: error });
  }
}
