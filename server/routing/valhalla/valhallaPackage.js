import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { UserError } from '../../errors.js';
import { assertSupportedPlatform } from '../../platform.js';

const PACKAGE = '@valhallajs/valhallajs';
const require = createRequire(import.meta.url);

export function valhallaProgram(name) {
  assertSupportedPlatform();
  return join(dirname(require.resolve(PACKAGE)), process.platform, process.arch, name);
}

/** Loads the native addon on first use, so that a server with VALHALLA_URL never needs it. */
export function loadValhalla() {
  assertSupportedPlatform();
  try {
    return require(PACKAGE);
  } catch (error) {
    throw new UserError(`The router could not be loaded: ${error.message.split('\n')[0]}`);
  }
}
