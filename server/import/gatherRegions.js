import { constants, existsSync } from 'node:fs';
import { copyFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { UserError } from '../errors.js';
import {
  describeSource,
  digestOfUrl,
  download,
  isUrl,
  regionIdOf,
  regionNameOf,
} from './sources.js';
import { surveyExtract } from './surveyExtract.js';
import { withWorkers } from './workers.js';

/** Downloads what is not on disk: `{ id, name, source, urlDigest, file }` for each distinct extract. */
export async function fetchExtracts(sources, { paths, progress }) {
  const extracts = new Map();
  for (const [index, source] of sources.entries()) {
    const name = regionNameOf(source);
    const file = isUrl(source) ? path.join(paths.scratch, `download-${index}`) : source;
    if (isUrl(source)) {
      await progress.step(`Downloading ${name}`, (options) => download(source, file, options));
    }
    const id = await regionIdOf(file);
    const origin = { source: describeSource(source), urlDigest: digestOfUrl(source) };
    extracts.set(id, { id, name, ...origin, file, sample: false });
  }
  return [...extracts.values()];
}

/** Copies an extract into the data folder, since each later import reads it again. */
export async function keepExtract({ id, file }, paths) {
  const isOurs = path.dirname(file) === paths.scratch;
  const whole = isOurs ? file : path.join(paths.scratch, id);
  if (!isOurs) await copyFile(file, whole, constants.COPYFILE_FICLONE);
  await rename(whole, paths.extract(id));
}

/** Checks each new extract, or the kept copy of each earlier region, and adds what it finds. */
export async function surveyRegions(regions, { paths, progress }) {
  const surveyed = [];
  for (const region of regions) {
    const file = region.file ?? paths.extract(region.id);
    if (!existsSync(file)) {
      throw new UserError(
        `The copy of ${region.name} from an earlier import is missing (${file}). Check TWISTY_DATA, or import with --replace to start afresh.`,
      );
    }
    const name = region.file ? region.source : file;
    const survey = await progress.step(`Checking ${region.name}`, (options) =>
      withWorkers('thread', [file], (call) => surveyExtract(file, { ...options, name, call })),
    );
    surveyed.push({ ...region, ...survey });
  }
  return surveyed;
}
