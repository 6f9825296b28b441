import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { create as createTar } from 'tar';
import { UserError } from '../../errors.js';
import { valhallaConfig } from '../valhalla/valhallaConfig.js';
import { valhallaProgram } from '../valhalla/valhallaPackage.js';
import { PASS_THROUGH_SCRIPT } from './valhallaFacts.js';

const BUILDER = 'valhalla_build_tiles';
/** The builder has a cache for each core, and each works on one neighbourhood at a time. */
const THREAD_CACHE_BYTES = 40_000_000;
/** Lines of the tile builder's log, and roughly how much of its work is done at each. */
const MILESTONES = [
  ['Parsing relations', 0.18],
  ['Parsing nodes', 0.2],
  ['Creating graph edges', 0.38],
  ['Reclassifying ferry', 0.42],
  ['Enhancing local graph', 0.5],
  ['HierarchyBuilder', 0.68],
  ['Creating shortcuts', 0.82],
  ['Validating, finishing', 0.94],
];
const NO_ROADS = /with 0 routable ways|Filtered (\d+) directededges out of \1$/;

async function runBuilder(config, roadFile, stages, { onLine, signal }) {
  signal?.throwIfAborted();
  const args = [
    valhallaProgram(BUILDER),
    '-i',
    JSON.stringify(config),
    ...stages,
    resolve(roadFile),
  ];
  const child = fork(new URL('./tether.js', import.meta.url), args, { execArgv: [], silent: true });
  signal?.addEventListener('abort', () => child.kill());
  const complaints = [];
  createInterface(child.stdout).on('line', onLine);
  createInterface(child.stderr).on('line', (line) => {
    complaints.push(line.replace(/^.*\[ERROR\]|^\s*what\(\):/, '').trim());
    complaints.splice(0, complaints.length - 2);
  });
  const [code] = await once(child, 'close');
  if (code === 0) return;
  const cause = complaints.join('; ') || `${BUILDER} ended with code ${code}`;
  const hint = cause.includes('SIGKILL') ? ' The machine may have run out of memory.' : '';
  throw new UserError(`The routing tiles could not be built: ${cause}.${hint}`);
}

export function builderConfig(tileFolder) {
  const config = valhallaConfig(resolve(tileFolder));
  config.mjolnir.max_cache_size = THREAD_CACHE_BYTES;
  // Each way states its driving side, since most extracts lack the borders that would tell it.
  config.mjolnir.data_processing = { use_admin_db: false };
  // The file holds no paths, so the builder's slow pass that takes them out would find nothing.
  Object.assign(config.mjolnir, { include_bicycle: true, include_pedestrian: true });
  config.logging = { type: 'std_out', color: false };
  return config;
}

/**
 * To make one tile of main roads, the builder reads up to 256 local ones, and by default keeps them
 * all. It needs only one at a time, but refuses a tile that is larger than a strict cache.
 */
async function withStrictCache(config) {
  const folder = config.mjolnir.tile_dir;
  const tiles = (await readdir(folder, { recursive: true })).filter((name) =>
    name.endsWith('.gph'),
  );
  let bytes = THREAD_CACHE_BYTES;
  for (const name of tiles) bytes = Math.max(bytes, 2 * (await stat(resolve(folder, name))).size);
  const cache = {
    use_lru_mem_cache: true,
    lru_mem_cache_hard_control: true,
    max_cache_size: bytes,
  };
  return { ...config, mjolnir: { ...config.mjolnir, ...cache } };
}

/**
 * Builds routing tiles from a file of routable roads into a folder of their own.
 * `onProgress` gets the share of the work that is done, from 0 to 1, and `signal` stops it.
 * The stages that use every core, and the most memory, are run through `alone(work)`.
 */
export async function buildTiles(roadFile, tileFolder, options = {}) {
  const { onProgress = () => {}, signal, threads, alone = (work) => work() } = options;
  const config = builderConfig(tileFolder);
  config.mjolnir.concurrency = threads;
  config.mjolnir.graph_lua_name = resolve(tileFolder, 'pass-through.lua');
  await mkdir(tileFolder, { recursive: true });
  await writeFile(config.mjolnir.graph_lua_name, PASS_THROUGH_SCRIPT);
  let done = 0;
  let hasRoads = true;
  function follow(line) {
    const share = MILESTONES.find(([text]) => line.includes(text))?.[1];
    if (share > done) onProgress((done = share));
    if (NO_ROADS.test(line)) hasRoads = false;
  }
  const run = (first, last, settings = config) =>
    runBuilder(settings, roadFile, ['--start', first, '--end', last], { onLine: follow, signal });
  try {
    await run('initialize', 'constructedges');
    await alone(() => run('build', 'bss'));
  } catch (error) {
    // With no roads, the builder crashes in one of several ways that say nothing of the cause.
    if (hasRoads) throw error;
  }
  if (!hasRoads) throw new UserError('The map holds no roads that a motor vehicle may use.');
  await run('hierarchy', 'hierarchy', await withStrictCache(config));
  await alone(() => run('shortcuts', 'cleanup'));
  await rm(config.mjolnir.graph_lua_name);
  onProgress(1);
}

/** Valhalla maps a tar of tiles, where it would read a folder's into the memory of each process. */
export async function packTiles(tileFolder, file) {
  await createTar({ file, cwd: tileFolder, portable: true }, await readdir(tileFolder));
  return file;
}
