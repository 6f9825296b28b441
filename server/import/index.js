import { existsSync } from 'node:fs';
import path from 'node:path';
import { UserError } from '../errors.js';
import { chooseRegions, GO_BACK } from './chooseRegions.js';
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

/** Builds the map afresh. Only earlier regions of the same names count as replaced. */
async function replaceAll(extracts, session) {
  const { regions, replaced } = chooseRegions([], await surveyRegions(extracts, session));
  const namesakes = session.regions.filter((old) => regions.some(({ name }) => name === old.name));
  await rebuildFrom({ regions, replaced: [...replaced, ...namesakes] }, session);
}

/** Surveys the earlier regions and the `added` extracts, and chooses among them. */
async function choose({ kept, known, added }, session) {
  // A file that is named again stands in for its copy, which may be lost.
  const earlier = kept.map((old) => ({
    ...old,
    file: known.find(({ id }) => id === old.id)?.file,
  }));
  const surveyed = await surveyRegions(added, session);
  return chooseRegions(await surveyRegions(earlier, session), surveyed);
}

/** Adds extracts to the `kept` regions. `refuse(message)` hears of each that may not join them. */
async function update(extracts, kept, session, refuse) {
  const { db, progress } = session;
  const outdated = kept.length > 0 ? await listReplaced(db) : [];
  const known = extracts.filter((extract) => isAmong(kept, extract));
  const added = extracts.filter((extract) => !isAmong([...kept, ...outdated], extract));
  for (const extract of known) if (extract.urlDigest) await saveSource(db, extract);

  // An old extract may be named together with the one that took its place.
  const refuseOlder = known.length > 0 ? progress.note : refuse;
  for (const { source } of extracts.filter((extract) => isAmong(outdated, extract))) {
    refuseOlder(`A newer extract has replaced ${source}. ${GO_BACK}`);
  }

  if (!(await holdsExactly([...kept, ...added], session))) {
    const { regions, replaced, refusals } = await choose({ kept, known, added }, session);
    const older = refusals.filter(({ isOlder }) => isOlder).map(({ extract }) => extract);
    for (const { isOlder, message } of refusals) (isOlder ? refuseOlder : refuse)(message);
    await saveReplaced(db, older);
    if (!(await holdsExactly(regions, session))) {
      return rebuildFrom({ regions, replaced: [...outdated, ...older, ...replaced] }, session);
    }
  }
  for (const { name } of known) progress.note(`Already imported: ${name}.`);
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
