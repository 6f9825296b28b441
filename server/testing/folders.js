import { existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { tryFileLock } from '../db/fileLock.js';

const made = [];
process.on('exit', () => {
  for (const folder of made) rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
});

/** An empty folder that is removed when the process ends. */
export function tempFolder() {
  made.push(mkdtempSync(path.join(tmpdir(), 'twisty-')));
  return made.at(-1);
}

let cache = process.env.TWISTY_TEST_CACHE;

/**
 * A private copy of a folder that is slow to make. `fill(folder)` runs once per key among all the
 * processes that share TWISTY_TEST_CACHE, which `npm test` sets for one run.
 */
export async function copyOfCachedFolder(key, fill) {
  cache ??= tempFolder();
  const original = path.join(cache, key);
  let unlock;
  while (!(unlock = tryFileLock(`${original}.lock`))) await sleep(100);
  try {
    if (!existsSync(original)) {
      const unfinished = mkdtempSync(`${original}-`);
      await fill(unfinished);
      renameSync(unfinished, original);
    }
  } finally {
    unlock();
  }
  const copy = tempFolder();
  await cp(original, copy, { recursive: true });
  return copy;
}
