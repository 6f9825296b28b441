// The kernel holds these locks, so they outlast a pause of any length and end with a killed process.
// fs-native-extensions is held at 1.5.0: 1.6.0 crashes Node 20 as it loads.
import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';

/** Returns a function that releases the lock, or null if it is already held. */
export function tryFileLock(file) {
  mkdirSync(path.dirname(file), { recursive: true });
  const descriptor = openSync(file, 'a');
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  return null;
}
