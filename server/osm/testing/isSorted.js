import { readExtract } from '../readExtract.js';
import { KINDS } from '../writeExtract.js';

/** Whether a file's objects are in order of kind and id, each once. */
export async function isSorted(path) {
  let last = [-1, 0];
  for await (const block of readExtract(path)) {
    for (const [rank, kind] of KINDS.entries()) {
      for (const { id } of block[kind]) {
        if (rank < last[0] || (rank === last[0] && id <= last[1])) return false;
        last = [rank, id];
      }
    }
  }
  return true;
}
