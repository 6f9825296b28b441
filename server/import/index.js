import { existsSync } from 'node:fs';
import path from 'node:path';
import { UserError } from '../errors.js';
import { writeSampleExtract } from '../sample/index.js';
import { fetchExtracts, gatherRegions } from './gatherRegions.js';
import { withImportSession } from './importSession.js';
import { rebuild } from './rebuild.js';

const SAMPLE_NAME = 'Sample region';

function holdsExactly(wanted, { regions, paths, tileSet }) {
  const ids = new Set(wanted.map(({ id }) => id));
  return (
    ids.size === regions.length &&
    regions.every(({ id }) => ids.has(id) && existsSync(paths.extract(id))) &&
    existsSync(paths.tileSet(tileSet))
  );
}

/** Rebuilds the map from the extracts and the `kept` regions, unless that is what it holds already. */
async function update(extracts, kept, session) {
  if (!holdsExactly([...kept, ...extracts], session)) {
    // Gathering drops an extract that is named together with its newer version.
    const regions = await gatherRegions(kept, extracts, session);
    if (!holdsExactly(regions, session)) return rebuild(regions, session);
  }
  session.progress.note(`Already imported: ${extracts.map(({ name }) => name).join(', ')}.`);
}

/**
 * Adds extracts (paths or URLs) to the earlier ones, or with `replace` builds the map afresh from them.
 * The sample region always gives way. `context` is `{ db, settings, progress }`.
 */
export const importExtracts = (sources, context, { replace = false } = {}) =>
  withImportSession(context, async (session) => {
    const extracts = await fetchExtracts(sources, session);
    if (replace) return rebuild(await gatherRegions([], extracts, session), session);
    const kept = session.regions.filter(({ sample }) => !sample);
    return update(extracts, kept, session);
  });

export const importSample = (context) =>
  withImportSession(context, async (session) => {
    if (session.regions.some(({ sample }) => !sample)) {
      throw new UserError('The sample region is made up, and cannot be mixed with real map data.');
    }
    const file = path.join(session.paths.scratch, 'sample.osm.pbf');
    await writeSampleExtract(file);
    const [extract] = await fetchExtracts([file], session);
    await update([{ ...extract, name: SAMPLE_NAME, source: 'sample', sample: true }], [], session);
  });
