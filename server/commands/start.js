import { importExtracts, importSample } from '../import/index.js';
import { createProgress } from '../import/progress.js';
import { listRegions } from '../import/regions.js';
import { isUrl } from '../import/sources.js';
import { serve } from './serve.js';

async function importWhatIsMissing(sources, context) {
  const regions = await listRegions(context.db);
  // Only `twisty import` downloads a URL again: a restart must be quick, and work offline.
  const isDownloaded = (url) => isUrl(url) && regions.some(({ source }) => source === url);
  const missing = sources.filter((source) => !isDownloaded(source));
  if (missing.length > 0) return importExtracts(missing, context);
  if (regions.length === 0) return importSample(context);
}

export const startCommand = (settings, sources) =>
  serve(settings, (db) =>
    importWhatIsMissing(sources, { db, settings, progress: createProgress() }),
  );
