import { statfsSync } from 'node:fs';

/** The database takes room for its log 16 MB at a time, and gives back a part that it could not fill. */
const FULL_BELOW_BYTES = 20 * 2 ** 20;

/** A full disk shows in many ways: the tile builder dies of SIGBUS, and the embedded database aborts. */
export function isDiskFull(folder, error) {
  const { bavail, bsize } = statfsSync(folder);
  return /ENOSPC|EDQUOT/.test(error.message) || bavail * bsize < FULL_BELOW_BYTES;
}
