import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { skipUnless } from './prerequisites.js';

const folder = path.resolve(
  process.env.TWISTY_EXTRACTS || fileURLToPath(new URL('../../../shared/osm', import.meta.url)),
);

export const ANDORRA = path.join(folder, 'andorra.osm.pbf');
export const ANDORRA_2016 = path.join(folder, 'andorra-2016.osm.pbf');
export const HEIDELBERG = path.join(folder, 'heidelberg.osm.pbf');
export const LIECHTENSTEIN = path.join(folder, 'liechtenstein.osm.pbf');
export const HARRISBURG = path.join(folder, 'harrisburg-unsorted.osm.pbf');

/** Use as `describe(name, { skip: skipWithoutExtracts() }, …)`. */
export function skipWithoutExtracts() {
  const files = [ANDORRA, ANDORRA_2016, HEIDELBERG, LIECHTENSTEIN, HARRISBURG];
  const names = files.map((file) => path.basename(file)).join(', ');
  return skipUnless(
    files.every((file) => existsSync(file)),
    `Real map data is missing: put ${names} in ${folder}, or name their folder in TWISTY_EXTRACTS.`,
  );
}
