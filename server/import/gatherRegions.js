import { constants, existsSync } from 'node:fs';
import { copyFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { UserError } from '../errors.js';
import { describeSource, download, isUrl, regionIdOf, regionNameOf } from './sources.js';
import { surveyExtract } from './surveyExtract.js';

/** A name alone would not do: many unrelated extracts are called "map" or "export". */
const SAME_GROUND = 0.9;
const isRefreshOf = (earlier, region) =>
  earlier.name === region.name && earlier.footprint.shareWithin(region.footprint) >= SAME_GROUND;

/** Downloads what is not on disk: `{ id, name, source, file }` for each distinct extract. */
export async function fetchExtracts(sources, { paths, progress }) {
  const extracts = new Map();
  for (const [index, source] of sources.entries()) {
    const name = regionNameOf(source);
    const file = isUrl(source) ? path.join(paths.scratch, `download-${index}`) : source;
    if (isUrl(source)) {
      await progress.step(`Downloading ${name}`, (options) => download(source, file, options));
    }
    const id = await regionIdOf(file);
    extracts.set(id, { id, name, source, file, sample: false });
  }
  return [...extracts.values()];
}

/** Copies an extract into the data folder, since each later import reads it again. */
async function keep({ id, file }, paths) {
  const isOurs = path.dirname(file) === paths.scratch;
  const whole = isOurs ? file : path.join(paths.scratch, id);
  if (!isOurs) await copyFile(file, whole, constants.COPYFILE_FICLONE);
  await rename(whole, paths.extract(id));
}

/** The regions that there will be, oldest first, each checked, kept on disk and with its footprint. */
export async function gatherRegions(earlier, extracts, { paths, progress }) {
  const survey = async (region, file, name) => ({
    ...region,
    footprint: await progress.step(`Checking ${region.name}`, (options) =>
      surveyExtract(file, { ...options, name }),
    ),
  });

  const added = [];
  for (const extract of extracts) {
    added.push(await survey(extract, extract.file, describeSource(extract.source)));
    await keep(extract, paths);
  }

  const kept = [];
  for (const region of earlier.filter(({ id }) => !added.some((other) => other.id === id))) {
    const file = paths.extract(region.id);
    if (!existsSync(file)) {
      throw new UserError(
        `The copy of ${region.name} from an earlier import is missing (${file}). Check TWISTY_DATA, or import with --replace to start afresh.`,
      );
    }
    kept.push(await survey(region, file, file));
  }

  return [...kept, ...added].filter(
    (region, index, all) => !all.slice(index + 1).some((later) => isRefreshOf(region, later)),
  );
}
