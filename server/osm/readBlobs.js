// The container of an .osm.pbf file: a row of compressed blobs, each after a small header.
// The format: https://wiki.openstreetmap.org/wiki/PBF_Format
import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { constants, inflate } from 'node:zlib';
import { PbfReader } from 'pbf';

/** The format's own limits, which bound the memory that any file can claim. */
const MAX_BLOB_HEADER_BYTES = 64 * 1024;
export const MAX_BLOB_BYTES = 32 * 1024 * 1024;

/** The format lets a writer add blobs of its own, and asks readers to skip them. */
const KNOWN_TYPES = ['OSMHeader', 'OSMData'];
const BLOBS_INFLATING_AHEAD = 4;
const TRUNCATED = 'is truncated. Download it again.';
const OTHER_COMPRESSIONS = { 4: 'LZMA', 5: 'bzip2', 6: 'LZ4', 7: 'Zstandard' };
const CONVERT = 'Convert it with `osmium cat FILE -o region.osm.pbf`.';
const WRONG_FORMATS = [
  [/^(\xef\xbb\xbf)?\s*<(!doctype html|html)/i, 'is a web page. Check the download address.'],
  [/^(\xef\xbb\xbf)?\s*<(\?xml|osm)/, `is XML, not PBF. ${CONVERT}`],
  [/^.\x8b/s, 'is a gzip archive. Unpack it first.'],
  [/^BZh/, `is a bzip2 archive, not PBF. ${CONVERT}`],
  [/^PK/, 'is a zip archive. Download the .osm.pbf of the region instead.'],
];

/** A fault in a file whose cause is known. The message completes "The file …". */
export class FormatFault extends Error {}

const inflateAsync = promisify(inflate);

async function readExactly(file, position, length) {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, position);
  if (bytesRead < length) throw new FormatFault(TRUNCATED);
  return buffer;
}

async function checkSignature(file) {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(64), 0, 64, 0);
  if (bytesRead === 0) throw new FormatFault('is empty.');
  const start = buffer.toString('latin1');
  if (start.startsWith('\0\0') && (start.includes('OSMHeader') || bytesRead < 16)) return;
  const known = WRONG_FORMATS.find(([signature]) => signature.test(start));
  throw new FormatFault(known?.[1] ?? 'is not an OpenStreetMap .osm.pbf file.');
}

function decodeBlobHeader(bytes) {
  const pbf = new PbfReader(bytes);
  const header = {};
  for (let field; (field = pbf.nextField());) {
    if (field === 1) header.type = pbf.readString();
    else if (field === 3) header.size = pbf.readVarint();
  }
  if (!header.type || !(header.size <= MAX_BLOB_BYTES)) throw new Error('bad block header');
  return header;
}

async function unpack(bytes) {
  const pbf = new PbfReader(bytes);
  let size = 0;
  for (let field; (field = pbf.nextField());) {
    if (field === 1) return pbf.readBytes();
    if (field === 2) size = pbf.readVarint();
    if (field === 3) {
      // One chunk of the stated size saves a trip to the thread pool per 16 KB.
      const chunkSize = Math.min(size, MAX_BLOB_BYTES) + constants.Z_DEFAULT_CHUNK;
      return inflateAsync(pbf.readBytes(), { chunkSize, maxOutputLength: MAX_BLOB_BYTES });
    }
    if (field in OTHER_COMPRESSIONS) {
      throw new FormatFault(
        `is compressed with ${OTHER_COMPRESSIONS[field]}, not zlib. ${CONVERT}`,
      );
    }
  }
  throw new Error('a block has no data');
}

/** Yields `{type, start, dataStart, end}` for each blob in a range of bytes, reading only headers. */
async function* blobsIn(file, [from, to]) {
  for (let start = from; start < to;) {
    const headerSize = (await readExactly(file, start, 4)).readUInt32BE();
    if (headerSize > MAX_BLOB_HEADER_BYTES) throw new Error('bad block header');
    const { type, size } = decodeBlobHeader(await readExactly(file, start + 4, headerSize));
    const dataStart = start + 4 + headerSize;
    if (dataStart + size > to) throw new FormatFault(TRUNCATED);
    yield { type, start, dataStart, end: dataStart + size };
    start = dataStart + size;
  }
}

/** Divides a file into ranges `[from, to]` of whole blobs, each of at least `bytes` but the last. */
export async function blobRanges(path, bytes) {
  const file = await open(path);
  try {
    await checkSignature(file);
    const ranges = [[0, 0]];
    for await (const { type, start, end } of blobsIn(file, [0, (await file.stat()).size])) {
      if (type === 'OSMData' && start - ranges.at(-1)[0] >= bytes) ranges.push([start, end]);
      ranges.at(-1)[1] = end;
    }
    return ranges;
  } finally {
    await file.close();
  }
}

/** Yields `{type, data, share}` per blob, where `share` is how much of the file has been read. */
export async function* readBlobs(path, range) {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    await checkSignature(file);
    const ahead = [];
    for await (const { type, dataStart, end } of blobsIn(file, range ?? [0, size])) {
      if (!KNOWN_TYPES.includes(type)) continue;
      const packed = await readExactly(file, dataStart, end - dataStart);
      const blob = unpack(packed).then((data) => ({ type, data, share: end / size }));
      blob.catch(() => {}); // Its failure is thrown when its turn comes.
      ahead.push(blob);
      if (ahead.length > BLOBS_INFLATING_AHEAD) yield ahead.shift();
    }
    yield* ahead;
  } finally {
    await file.close();
  }
}
