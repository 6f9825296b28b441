import { existsSync } from 'node:fs';
import path from 'node:path';
import { UserError } from '../errors.js';
import { chooseRegions } from './chooseRegions.js';
import { fetchExtracts, keepExtract, surveyRegions } from './gatherRegions.js';
import { withImportSession } from './importSession.js';
import { rebuild } from './rebuild.js';
import { isOldFormat, listReplaced, saveReplaced, saveSource } from './regions.js';

const SAMPLE_NAME = 'Sample region';

const isAmong = (list, { id }) => list.some((other) => other.id === id);

async function holdsExactly(wanted, { db, regions, paths, tileSet }) {
  return (
    wanted.every((region) => isAmong(regions, region)) &&
    regions.every((region) => isAmong(wanted, region) && existsSync(paths.extract(region.id))) &&
    existsSync(paths.tileSet(tileSet)) &&
    !(await isOldFormat(db))
  );
}

async function rebuildFrom({ regions, replaced }, session) {
  for (const region of regions) if (region.file) await keepExtract(region, session.paths);
  await rebuild(regions, replaced, session);
}

/** Builds the map afresh. Earlier regions of the same names count as replaced. */
async function replaceAll(extracts, session) {
  const { regions, replaced } = chooseRegions([], await surveyRegions(extracts, session));
  const namesakes = session.regions.filter((old) => regions.some(({ name }) => name === old.name));
  await rebuildFrom({ regions, replaced: [...replaced, ...namesakes] }, session);
}

/** Adds extracts to the `kept` regions. `refuse(message)` hears of each that may not join them. */
async function update(extracts, kept, session, refuse) {
  const { db, progress } = session;
  const outdated = kept.length > 0 ? await listReplaced(db) : [];
  const wanted = extracts.filter((extract) => !isAmong(outdated, extract));
  // An extract may be named together with the newer one that took its place.
  const isExcused = ({ name }) => wanted.some((other) => other.name === name);
  for (const extract of extracts.filter((one) => !wanted.includes(one) && !isExcused(one))) {
    refuse(
      `A newer extract has replaced ${extract.source}. To go back to it, run twisty import --replace with every extract that you want.`,
    );
  }

  const known = wanted.filter((extract) => isAmong(kept, extract));
  for (const extract of known) if (extract.urlDigest) await saveSource(db, extract);
  const added = wanted.filter((extract) => !known.includes(extract));
  if (!(await holdsExactly([...kept, ...added], session))) {
    // A file that is named again stands in for its copy, which may be lost.
    const earlier = kept.map((old) => ({
      ...old,
      file: known.find(({ id }) => id === old.id)?.file,
    }));
    const surveyed = await surveyRegions(added, session);
    const choice = chooseRegions(await surveyRegions(earlier, session), surveyed);
    for (const { extract, isOlder, message } of choice.refusals) {
      if (!isOlder || !known.some(({ name }) => name === extract.name)) refuse(message);
      if (isOlder) await saveReplaced(db, [extract]);
    }
    if (!(await holdsExactly(choice.regions, session))) return rebuildFrom(choice, session);
  }
  if (known.length > 0)
    progress.note(`Already imported: ${known.map(({ name }) => name).join(', ')}.`);
}

function fail(message) {
  throw new UserError(message);
}

/**
 * Adds extracts (paths or URLs) to the earlier ones, or with `replace` builds the map afresh from them.
 * The sample region always gives way. An extract that would undo a refresh or drop ground fails the
 * import, unless `onRefusal` takes the message. `context` is `{ db, settings, progress }`.
 */
export const importExtracts = (sources, context, { replace = false, onRefusal = fail } = {}) =>
  withImportSession(context, async (session) => {
    const extracts = await fetchExtracts(sources, session);
    if (replace) return replaceAll(extracts, session);
    const kept = session.regions.filter(({ sample }) => !sample);
    return update(extracts, kept, session, onRefusal);
  });

/** Imports the made-up region that `writeSample(path)` writes. */
export const importSample = (writeSample, context) =>
  withImportSession(context, async (session) => {
    if (session.regions.some(({ sample }) => !sample)) {
      throw new UserError('The sample region is made up, and cannot be mixed with real map data.');
    }
    const file = path.join(session.paths.scratch, 'sample.osm.pbf');
    await writeSample(file);
    const [extract] = await fetchExtracts([file], session);
    const sample = { ...extract, name: SAMPLE_NAME, source: 'sample', sample: true };
    if (!(await holdsExactly([sample], session))) return replaceAll([sample], session);
    session.progress.note(`Already imported: ${SAMPLE_NAME}.`);
  });
