import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createFeedbackInbox } from '../feedback/inbox.js';
import { emptyDataFolder } from '../testing/databases.js';
import { tempFolder } from '../testing/folders.js';
import { openDatabase } from './index.js';
import { openPglite } from './openPglite.js';

/** A copy of a folder that takes a file's changes only at its fsync, as a disk may. */
function diskUnder(folder, t) {
  const disk = tempFolder();
  fs.cpSync(folder, disk, { recursive: true });
  const opened = t.mock.method(fs, 'openSync');
  t.mock.method(fs, 'fsyncSync', (descriptor) => {
    const [file] = opened.mock.calls.findLast(({ result }) => result === descriptor).arguments;
    if (fs.statSync(file).isFile()) fs.cpSync(file, path.join(disk, path.relative(folder, file)));
  });
  return disk;
}

test('acknowledged feedback outlives a power cut', async (t) => {
  const dataFolder = await emptyDataFolder();
  const disk = diskUnder(dataFolder, t);
  const pglite = await openPglite(path.join(dataFolder, 'database'));
  const id = await createFeedbackInbox(pglite).add({ message: 'More hairpins', appVersion: '1' });
  t.mock.restoreAll();
  await pglite.close();

  const db = await openDatabase({ dataFolder: disk });
  assert.deepEqual(await db.query('SELECT id FROM feedback').finally(db.close), [{ id }]);
});

test('a damaged database names the command that mends it', async () => {
  const dataFolder = await emptyDataFolder();
  fs.writeFileSync(path.join(dataFolder, 'database/global/pg_control'), '');
  await assert.rejects(openDatabase({ dataFolder }), {
    name: 'UserError',
    message: /Cannot open the database .* `mv \S+database \S+database\.damaged/,
  });
});
