// Runs the real `twisty` command.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { copyOfCachedFolder } from './folders.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** Blank, so that a developer's own database and services are never touched. */
const CLEAN_SETTINGS = {
  DATABASE_URL: '',
  VALHALLA_URL: '',
  WEATHER_URL: '',
  SATELLITE_TILE_URL: '',
  TWISTY_TRUST_PROXY: '',
  HOST: '127.0.0.1',
  PORT: '0',
  TWISTY_RATE_LIMIT: '1000000',
};

const children = new Set();
process.prependListener('exit', () => children.forEach((child) => child.kill('SIGKILL')));

/** Starts a command. `output()` is all that it has printed; `ended` gives `{ code, output, errors }`. */
export function spawnTwisty(args, env, command = [process.execPath, CLI]) {
  if (!env.TWISTY_DATA) throw new Error('A test must set TWISTY_DATA.');
  const child = spawn(command[0], [...command.slice(1), ...args], {
    env: { ...process.env, ...CLEAN_SETTINGS, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  children.add(child);
  let output = '';
  const streams = [child.stdout, child.stderr];
  streams.forEach((stream) => stream.setEncoding('utf8').on('data', (text) => (output += text)));
  let errors = '';
  child.stderr.on('data', (text) => (errors += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output, errors }));
  return {
    pid: child.pid,
    ended,
    output: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
    /** The match, once the output has one. */
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        const check = () => pattern.test(output) && resolve(output.match(pattern));
        streams.forEach((stream) => stream.on('data', check));
        check();
        ended.then(() => reject(new Error(`twisty never printed ${pattern}:\n${output}`)));
      }),
  };
}

/** Runs a command to its end. */
export const runTwisty = (args, env, command) => spawnTwisty(args, env, command).ended;

/** Asserts that a command failed with a single line that matches, whatever progress came before. */
export function assertOneLine({ code, output, errors }, pattern) {
  assert.equal(code, 1, output);
  assert.match(errors, /^twisty: .+\n$/);
  assert.match(errors, pattern);
}

/** Imports extracts, or the sample region if there are none, and throws if that fails. */
export async function importInto(env, extracts = []) {
  const { code, output } = await runTwisty(
    ['import', ...(extracts.length ? extracts : ['--sample'])],
    env,
  );
  if (code !== 0) throw new Error(`The import failed:\n${output}`);
}

/** A private data folder that holds these extracts, or the sample region. The import runs once per test run. */
export function importedDataFolder(extracts = []) {
  const key = createHash('sha256');
  for (const file of extracts) key.update(path.basename(file)).update(readFileSync(file));
  return copyOfCachedFolder(`import-${key.digest('hex')}`, (folder) =>
    importInto({ TWISTY_DATA: folder }, extracts),
  );
}

/**
 * A real server on a free port: `{ url, dataFolder, stop(), output(), get(path), post(path, body) }`.
 * It serves `extracts` (by default the sample region), or `dataFolder` as it is.
 */
export async function startServer({ extracts, dataFolder, env, args = ['serve'], command } = {}) {
  dataFolder ??= await importedDataFolder(extracts);
  const server = spawnTwisty(args, { TWISTY_DATA: dataFolder, ...env }, command);
  const [, url] = await server.printed(/Twisty is at (\S+)\n/);
  async function call(address, options) {
    const response = await fetch(url + address, options);
    return { status: response.status, headers: response.headers, body: await response.json() };
  }
  return {
    ...server,
    url,
    dataFolder,
    get: (address) => call(address),
    post: (address, body) =>
      call(address, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      }),
  };
}
