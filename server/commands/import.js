import { openDatabase } from '../db/index.js';
import { UserError } from '../errors.js';
import { importExtracts, importSample } from '../import/index.js';
import { createProgress } from '../import/progress.js';
import { writeSampleExtract } from '../sample/index.js';

export async function importCommand(settings, sources, { sample, replace }) {
  if (Boolean(sample) === sources.length > 0) {
    throw new UserError('Name .osm.pbf files or URLs to import, or use --sample alone.');
  }
  const db = await openDatabase(settings);
  try {
    const context = { db, settings, progress: createProgress() };
    await (sample
      ? importSample(writeSampleExtract, context)
      : importExtracts(sources, context, { replace }));
  } finally {
    await db.close();
  }
}
