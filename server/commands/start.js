import { UserError } from '../errors.js';
import { importExtracts, importSample } from '../import/index.js';
import { createProgress } from '../import/progress.js';
import { isOldFormat, listRegions, listReplaced } from '../import/regions.js';
import { digestOfUrl, isUrl } from '../import/sources.js';
import { writeSampleExtract } from '../sample/index.js';
import { serve } from './serve.js';

/** The old map still serves, so a failure here need not keep the server down. */
async function upgrade(regions, context) {
  const { note } = context.progress;
  note('An earlier release built this map. Building it again from the extracts that it kept.');
  try {
    await (regions[0].sample
      ? importSample(writeSampleExtract, context)
      : importExtracts([], context));
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    note(`Serving the map as it is. ${error.message}`);
  }
}

async function importWhatIsMissing(sources, context) {
  const { db, progress } = context;
  const regions = await listRegions(db);
  // Only `twisty import` downloads a URL again: a restart must be quick, and work offline.
  const fetched = [...regions, ...(await listReplaced(db))].map(({ urlDigest }) => urlDigest);
  const missing = sources.filter((one) => !isUrl(one) || !fetched.includes(digestOfUrl(one)));
  if (missing.length > 0) return importExtracts(missing, context, { onRefusal: progress.note });
  if (regions.length === 0) return importSample(writeSampleExtract, context);
  if (await isOldFormat(db)) return upgrade(regions, context);
}

export const startCommand = (settings, sources) =>
  serve(settings, (db) =>
    importWhatIsMissing(sources, { db, settings, progress: createProgress() }),
  );
