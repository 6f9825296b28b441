import { crc32, deflateSync, inflateSync } from 'node:zlib';

const BUCKETS = 256;
const ITEMS_PER_PACK = 400;

/**
 * Holds many small objects compressed, outside the heap: a country has tens of millions of
 * addresses. Those added under one key come back in the same bucket, in order.
 */
export function createSpool() {
  const buckets = Array.from({ length: BUCKETS }, () => ({ packs: [], loose: [] }));
  return {
    add(key, item) {
      const { packs, loose } = buckets[crc32(key) % BUCKETS];
      if (loose.push(item) < ITEMS_PER_PACK) return;
      // Copied, since zlib's result is a view of a far larger buffer.
      packs.push(new Uint8Array(deflateSync(JSON.stringify(loose.splice(0)), { level: 1 })));
    },
    *buckets() {
      for (const { packs, loose } of buckets) {
        yield [...packs.flatMap((pack) => JSON.parse(inflateSync(pack))), ...loose];
      }
    },
  };
}
