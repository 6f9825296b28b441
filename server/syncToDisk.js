import fs from 'node:fs';
import path from 'node:path';

/** Waits until the disk holds a file's content, or a folder's list of names. */
export function syncToDisk(file) {
  const descriptor = fs.openSync(file, 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** The same for a folder, all that it holds, and its own name. */
export function syncFolderToDisk(folder) {
  const inside = fs.readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name));
  for (const file of [...inside, folder, path.dirname(folder)]) syncToDisk(file);
}
