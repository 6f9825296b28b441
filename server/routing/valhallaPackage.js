import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { UserError } from '../errors.js';

const PACKAGE = '@valhallajs/valhallajs';
const require = createRequire(import.meta.url);

/** The folder of Valhalla's programs for a platform, or an error that says where it does run. */
export function valhallaPrograms({ platform, arch } = process) {
  const folder = join(dirname(require.resolve(PACKAGE)), platform, arch);
  if (existsSync(folder)) return folder;
  throw new UserError(
    `The router does not run on ${platform} (${arch}). ` +
      'Use Linux (x64 or arm64), a Mac with Apple silicon, or WSL on Windows.',
  );
}

/** Loads the native addon on first use, so that a server with VALHALLA_URL never needs it. */
export function loadValhalla() {
  valhallaPrograms();
  try {
    return require(PACKAGE);
  } catch (error) {
    throw new UserError(`The router could not be loaded: ${error.message.split('\n')[0]}`);
  }
}
