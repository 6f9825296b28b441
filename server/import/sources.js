// A source is what the operator names: the path or the URL of an extract.
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import path from 'node:path';
import { unescape } from 'node:querystring';
import { pipeline } from 'node:stream/promises';
import { UserError } from '../errors.js';

const STALL_MS = 30_000;
const FILE_FAULTS = { ENOENT: 'does not exist', EISDIR: 'is a folder, not a file' };

export const isUrl = (source) => /^https?:\/\//i.test(source) && URL.canParse(source);

/** Tells one download from another, and keeps no secret. Null for a path. */
export const digestOfUrl = (source) =>
  isUrl(source) ? createHash('sha256').update(source).digest('hex') : null;

/** The source to show or store: all of a URL but its host and file name may be a secret. */
export function describeSource(source) {
  if (!isUrl(source)) return source;
  const { origin, pathname } = new URL(source);
  return origin + pathname.replace(/^\/.*\//, '/…/').replace(/;.*/, '');
}

/** "north-carolina-latest (1).osm.pbf" is "North Carolina". */
export function regionNameOf(source) {
  const file = path.basename(isUrl(source) ? unescape(describeSource(source)) : source);
  const words = file
    .replace(/(\.osm)?( ?\(\d+\))?\.pbf$/i, '')
    .replace(/([-_](latest|\d{6}|\d{8}|\d{4}-\d\d-\d\d))?( ?\(\d+\))?$/i, '')
    .split(/[-_\s]+/)
    .filter(Boolean);
  return words.map((word) => word[0].toUpperCase() + word.slice(1)).join(' ') || 'Region';
}

/** The same bytes give the same id, wherever they came from. */
export async function regionIdOf(file) {
  const hash = createHash('sha256');
  try {
    await pipeline(createReadStream(file), hash);
  } catch ({ code }) {
    throw new UserError(`${file} ${FILE_FAULTS[code] ?? `cannot be read (${code})`}.`);
  }
  return hash.digest('hex').slice(0, 16);
}

export async function download(url, file, { onProgress, stallMs = STALL_MS }) {
  const stall = new AbortController();
  const reason = new Error(`the server sent nothing for ${stallMs / 1000} s`);
  const timer = setTimeout(() => stall.abort(reason), stallMs);
  try {
    const response = await fetch(url, { signal: stall.signal });
    if (!response.ok) throw new Error(`the server answered ${response.status}`);
    const size = Number(response.headers.get('content-length'));
    let received = 0;
    async function* counted(chunks) {
      for await (const chunk of chunks) {
        timer.refresh();
        received += chunk.length;
        if (size) onProgress(Math.min(1, received / size));
        yield chunk;
      }
    }
    await pipeline(response.body ?? [], counted, createWriteStream(file));
  } catch (error) {
    const cause = (error.cause?.message || error.cause?.code) ?? error.message;
    const shown = describeSource(url);
    throw new UserError(`Could not download ${shown}: ${cause.replaceAll(url, shown)}.`);
  } finally {
    clearTimeout(timer);
  }
}
