// Runs before `npm start`, whose `exec` would fail on Windows with no word of why.
// That `exec` is there so that a SIGTERM sent to npm reaches the server, and not just a shell.
import { assertSupportedPlatform } from '../server/platform.js';

try {
  assertSupportedPlatform();
} catch ({ message }) {
  console.error(`twisty: ${message}`);
  process.exitCode = 1;
}
