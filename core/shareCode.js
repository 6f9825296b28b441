// A share code is `route=<version>.<deflated JSON in base32>.<CRC-32>`. It uses only letters,
// digits and dots, so whatever a chat app or an editor adds to it can be dropped without doubt.
import crc32 from 'crc-32';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { base32 } from 'rfc4648';
import { MAX_SHARED_BYTES } from './limits.js';

const VERSION = 1;
const MAX_JSON_BYTES = 32 * 1024;
const MAX_DATA_LENGTH = 20000;
const NOT_IN_A_CODE = /[^a-z0-9.=]/g;
const CODE = /route=(\d+)\.(?:([a-z2-7]+)\.([0-9a-f]{8}))?/;

/** `reason` is 'notARoute', 'damaged', 'tooLarge' or 'newerVersion'. */
export class ShareError extends Error {
  constructor(reason, options) {
    super(`Cannot read the shared route: ${reason}`, options);
    this.reason = reason;
  }
}

const checksumOf = (data) => (crc32.bstr(data) >>> 0).toString(16).padStart(8, '0');

// Mail scanners wrap a link in their own, which escapes its equals sign.
const findCode = (text) =>
  text.toLowerCase().replaceAll('%3d', '=').replace(NOT_IN_A_CODE, '').match(CODE);

export function packShareCode(value) {
  const deflated = deflateSync(strToU8(JSON.stringify(value)), { level: 9 });
  const data = base32.stringify(deflated, { pad: false }).toLowerCase();
  return `route=${VERSION}.${data}.${checksumOf(data)}`;
}

/** The value in the first share code of any text. Throws a ShareError. */
export function unpackShareCode(text) {
  if (text.length > MAX_SHARED_BYTES) throw new ShareError('tooLarge');
  const [code, version, data, checksum] = findCode(text) ?? [];
  if (!code) throw new ShareError('notARoute');
  if (Number(version) > VERSION) throw new ShareError('newerVersion');
  if (!data || checksum !== checksumOf(data)) throw new ShareError('damaged');
  if (data.length > MAX_DATA_LENGTH) throw new ShareError('tooLarge');
  try {
    const deflated = base32.parse(data, { loose: true });
    return JSON.parse(strFromU8(inflateSync(deflated, { out: new Uint8Array(MAX_JSON_BYTES) })));
  } catch (cause) {
    throw new ShareError('damaged', { cause });
  }
}
