import { execFile, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import pg from 'pg';
import { tempFolder } from './folders.js';
import { freePort } from './ports.js';
import { skipUnless } from './prerequisites.js';

const DEBIAN_ROOT = '/usr/lib/postgresql';
const NOBODY = 65534;

/** The folder of a PostgreSQL that has PostGIS: on PATH, or where Debian hides it. */
function findBinaries() {
  const debian = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT) : [];
  return [
    ...process.env.PATH.split(path.delimiter),
    ...debian.map((version) => path.join(DEBIAN_ROOT, version, 'bin')),
  ].find((folder) => {
    if (!existsSync(path.join(folder, 'initdb'))) return false;
    const { stdout } = spawnSync(path.join(folder, 'pg_config'), ['--sharedir']);
    return existsSync(path.join(String(stdout).trim(), 'extension', 'postgis.control'));
  });
}

export const skipWithoutPostgres = () =>
  skipUnless(
    findBinaries(),
    'PostgreSQL with PostGIS is missing: apt install postgresql-postgis, or brew install postgis.',
  );

/**
 * A throwaway PostgreSQL on loopback: `{ url, createDatabase() → url, stop(), start() }`.
 * `config` adds server settings, such as `{ shared_buffers: '2GB' }`.
 */
export async function startPostgres(config = {}) {
  const missing = skipWithoutPostgres();
  if (missing) throw new Error(missing);
  const binaries = findBinaries();
  const folder = tempFolder();
  const options = { cwd: folder };
  // PostgreSQL refuses to run as root.
  if (process.getuid() === 0) {
    Object.assign(options, { uid: NOBODY, gid: NOBODY });
    chownSync(folder, NOBODY, NOBODY);
  }
  await promisify(execFile)(
    path.join(binaries, 'initdb'),
    ['-D', folder, '-U', 'twisty', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync'],
    options,
  );

  const port = await freePort();
  const urlOf = (database) => `postgres://twisty@127.0.0.1:${port}/${database}`;
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    fsync: 'off',
    ...config,
  }).map(([name, value]) => `--${name}=${value}`);

  async function run(sql) {
    const client = new pg.Client(urlOf('postgres'));
    await client.connect();
    await client.query(sql).finally(() => client.end());
  }

  let server;
  process.prependListener('exit', () => server.kill('SIGQUIT'));
  const running = () => server.exitCode === null && server.signalCode === null;

  async function start() {
    server = spawn(path.join(binaries, 'postgres'), ['-D', folder, ...flags], {
      ...options,
      stdio: 'ignore',
    });
    while (running()) {
      try {
        return await run('SELECT 1');
      } catch {
        await sleep(50);
      }
    }
    throw new Error(`PostgreSQL did not start on port ${port}.`);
  }

  await start();
  let databaseCount = 0;
  return {
    url: urlOf('postgres'),
    pid: () => server.pid,
    start,
    /** SIGINT ends every session at once; SIGQUIT is a crash, which the next start recovers from. */
    async stop(signal = 'SIGINT') {
      if (running() && server.kill(signal)) await once(server, 'exit');
    },
    async createDatabase() {
      const name = `twisty_${++databaseCount}`;
      await run(`CREATE DATABASE ${name}`);
      return urlOf(name);
    },
  };
}
