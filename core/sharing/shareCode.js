// A share code is `route=<version>.<deflated JSON in base32>.<CRC-32>`. It uses only letters,
// digits and dots, so whatever a chat app or an editor adds to it can be dropped without doubt.
import crc32 from 'crc-32';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { base32 } from 'rfc4648';
import { MAX_SHARED_BYTES } from '../limits.js';

const MAX_JSON_BYTES = 32 * 1024;
const MAX_DATA_LENGTH = 20000;
const NOT_IN_A_CODE = /[^a-z0-9.=]/g;
/** Mail writes the equals sign as `=3D` or `-3D`, and does so again when it is forwarded. */
const CODE = /route(?:=|3d)+(\d+)\.(?:([a-z2-7]+)\.([0-9a-f]{8}))?/;
const GPX_HEAD_LENGTH = 2048;

/** `reason` is 'notARoute', 'gpx', 'damaged', 'tooLarge' or 'newerVersion'. */
export class ShareError extends Error {
  constructor(reason, options) {
    super(`Cannot read the shared route: ${reason}`, options);
    this.reason = reason;
  }
}

const checksumOf = (data) => (crc32.bstr(data) >>> 0).toString(16).padStart(8, '0');

const findCode = (text) =>
  text
    // Each mail scanner wraps a link in its own, which escapes it once more.
    .replace(/%(?:25)*([0-9a-f]{2})/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
    .toLowerCase()
    // Quoted-printable ends each wrapped line with an equals sign.
    .replace(/(route)?=\r?\n/g, (all, word) => (word ? all : ''))
    .replace(NOT_IN_A_CODE, '')
    .match(CODE);

export const holdsShareCode = (text) => findCode(text) !== null;

/** Whether a text begins as a GPX file does. UTF-16 read as UTF-8 has a NUL after each letter. */
export const isGpx = (text) => /<gpx\b/i.test(text.slice(0, GPX_HEAD_LENGTH).replaceAll('\0', ''));

export function packShareCode(version, value) {
  const deflated = deflateSync(strToU8(JSON.stringify(value)), { level: 9 });
  const data = base32.stringify(deflated, { pad: false }).toLowerCase();
  return `route=${version}.${data}.${checksumOf(data)}`;
}

/** `{ version, value }` from the first share code of any text. Throws a ShareError. */
export function unpackShareCode(text, newestVersion) {
  if (isGpx(text)) throw new ShareError('gpx');
  if (text.length > MAX_SHARED_BYTES) throw new ShareError('tooLarge');
  const [code, digits, data, checksum] = findCode(text) ?? [];
  const version = Number(digits);
  if (!code) throw new ShareError('notARoute');
  if (version > newestVersion) throw new ShareError('newerVersion');
  if (!data || checksum !== checksumOf(data)) throw new ShareError('damaged');
  if (data.length > MAX_DATA_LENGTH) throw new ShareError('tooLarge');
  try {
    const deflated = base32.parse(data, { loose: true });
    const json = strFromU8(inflateSync(deflated, { out: new Uint8Array(MAX_JSON_BYTES) }));
    return { version, value: JSON.parse(json) };
  } catch (cause) {
    throw new ShareError('damaged', { cause });
  }
}
