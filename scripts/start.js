// npm start [-- EXTRACT…]
import path from 'node:path';
import { ensureWebBuilt } from './buildWeb.js';
import { ensureInstalled, ROOT, run } from './setup.js';

await ensureInstalled();
if (!process.env.TWISTY_WEB_APP) await ensureWebBuilt();
process.exitCode = await run(
  process.execPath,
  [path.join(ROOT, 'server/cli.js'), 'start', ...process.argv.slice(2)],
  // Relative paths mean what they meant where the command was typed.
  { cwd: process.env.INIT_CWD ?? process.cwd() },
);
