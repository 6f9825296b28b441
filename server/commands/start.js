import { UserError } from '../errors.js';
import { importExtracts, importSample } from '../import/index.js';
import { createProgress } from '../import/progress.js';
import { isOldFormat, listRegions, listReplaced } from '../import/regions.js';
import { digestOfUrl, isUrl } from '../import/sources.js';
import { writeSampleExtract } from '../sample/index.js';
import { serve } from './serve.js';

async function importWhatIsMissing(sources, context) {
  const { db, progress } = context;
  const regions = await listRegions(db);
  // Only `twisty import` downloads a URL again: a restart must be quick, and work offline.
  const fetched = [...regions, ...(await listReplaced(db))].map(({ urlDigest }) => urlDigest);
  const missing = sources.filter((one) => !isUrl(one) || !fetched.includes(digestOfUrl(one)));
  const hasRealMap = regions.some(({ sample }) => !sample);
  const bringIn = () =>
    missing.length > 0 || hasRealMap
      ? importExtracts(missing, context, { onRefusal: progress.note })
      : importSample(writeSampleExtract, context);

  if (await isOldFormat(db)) {
    progress.note('An earlier release built this map. Building it again from its extracts.');
    // The old map still serves, so a failure here need not keep the server down.
    await bringIn().catch((error) => {
      if (!(error instanceof UserError)) throw error;
      progress.note(`Serving the map as it is. ${error.message}`);
    });
  } else if (missing.length > 0 || regions.length === 0) await bringIn();
}

export const startCommand = (settings, sources) =>
  serve(settings, (db) =>
    importWhatIsMissing(sources, { db, settings, progress: createProgress() }),
  );
