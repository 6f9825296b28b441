// Builds the web app into mobile/dist, unless the build there is current.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { ensureInstalled, ROOT, runOrExit } from './setup.js';

const DIST = path.join(ROOT, 'mobile/dist');
const STAMP = '.sources';
const NOT_SOURCE = /^(node_modules|dist.*|public|android|ios|testing|\..*)$|\.test\.jsx?$/;

const filesIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const name = `${folder}/${entry.name}`;
      return entry.isDirectory() ? filesIn(name) : [name];
    });

function hashSources() {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...filesIn('core'), ...filesIn('mobile')].sort()) {
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  }
  return hash.digest('hex');
}

/** Spares the server from packing megabytes of script for each new visitor. */
function precompress(folder) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!/\.(m?js|css|ttf)$/.test(name)) continue;
    const file = path.join(folder, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(content, { params }));
    writeFileSync(`${file}.gz`, gzipSync(content));
  }
}

export async function ensureWebBuilt() {
  const sources = hashSources();
  const stamp = path.join(DIST, STAMP);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;

  console.error('Building the web app…');
  // Built aside, so that a failed or interrupted build leaves the last one whole.
  const fresh = `${DIST}-new`;
  await runOrExit('npm', ['run', 'export:web', '-w', 'mobile', '--', '--output-dir', fresh], {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // `npm pack` runs this, and its own output is read by programs.
    stdio: ['ignore', process.stderr, process.stderr],
  });
  precompress(fresh);
  writeFileSync(path.join(fresh, STAMP), sources);
  rmSync(DIST, { recursive: true, force: true });
  renameSync(fresh, DIST);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  await ensureInstalled();
  await ensureWebBuilt();
}
