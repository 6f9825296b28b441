import { UserError } from '../errors.js';
import { decodeBlock, decodeHeader } from './decodeBlock.js';
import { blobRanges, FormatFault, readBlobs } from './readBlobs.js';

const EVERYTHING = { nodes: true, ways: true, relations: true };
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes', 'LocationsOnWays'];
const SYSTEM_FAULTS = {
  ENOENT: 'does not exist.',
  EISDIR: 'is a folder, not a file.',
  EACCES: 'cannot be read: permission denied.',
};

function checkFeatures(header) {
  for (const feature of decodeHeader(header).requiredFeatures) {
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

const faultIn = (name, error) => new UserError(`${name} ${causeOf(error)}`, { cause: error });

/** Ranges of about so many bytes, which readExtract can read apart from each other. */
export const rangesOf = (path, bytes, name = path) =>
  blobRanges(path, bytes).catch((error) => {
    throw faultIn(name, error);
  });

/** When a file's data was current, in seconds since 1970, or 0 where its header does not say. */
export async function readStatedTime(path, name = path) {
  try {
    for await (const { data } of readBlobs(path)) return decodeHeader(data).timeS;
  } catch (error) {
    throw faultIn(name, error);
  }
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
 * The nodes' filter may add `each(id, lng, lat)`, which sees every node at little cost. The ways'
 * may ask for `times`, which adds each way's `timeS`, and `locations`, which adds to the block
 * `wayNodes`: the nodes that a file written with LocationsOnWays keeps in its ways. `onSkip` is
 * called for each group of a kind that was left out.
 *
 * `onProgress` gets the share of the file read, 0 to 1. A bad file throws a UserError, which calls
 * it by `name`.
 */
export async function* readExtract(path, options = {}) {
  const { select = EVERYTHING, range, onProgress, name = path } = options;
  try {
    let hasData = false;
    for await (const { type, data, share } of readBlobs(path, range)) {
      if (type === 'OSMHeader') checkFeatures(data);
      else {
        hasData = true;
        yield decodeBlock(data, select);
      }
      onProgress?.(share);
    }
    if (!hasData) throw new FormatFault('is empty: it has a header, but no map data.');
  } catch (error) {
    throw faultIn(name, error);
  }
}
