import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { UserError } from '../../errors.js';
import { valhallaConfig } from '../valhalla/valhallaConfig.js';
import { valhallaProgram } from '../valhalla/valhallaPackage.js';

/** Lines of the tile builder's log, and roughly how much of its work is done at each. */
const MILESTONES = [
  ['Parsing ways', 0.1],
  ['Parsing relations', 0.3],
  ['Parsing nodes', 0.35],
  ['Creating graph edges', 0.5],
  ['Reclassifying ferry', 0.6],
  ['Enhancing local graph', 0.7],
  ['GraphFilter', 0.8],
  ['HierarchyBuilder', 0.85],
  ['Creating shortcuts', 0.9],
  ['Validating, finishing', 0.95],
];
const NO_ROADS = /with 0 routable ways|Filtered (\d+) directededges out of \1$/;

async function runProgram(name, config, extractPath, onLine = () => {}) {
  const args = [valhallaProgram(name), '-i', JSON.stringify(config), resolve(extractPath)];
  const child = fork(new URL('./tether.js', import.meta.url), args, { execArgv: [], silent: true });
  const complaints = [];
  createInterface(child.stdout).on('line', onLine);
  createInterface(child.stderr).on('line', (line) => {
    complaints.push(line.replace(/^.*\[ERROR\]|^\s*what\(\):/, '').trim());
    complaints.splice(0, complaints.length - 2);
  });
  const [code] = await once(child, 'close');
  if (code === 0) return;
  const cause = complaints.join('; ') || `${name} ended with code ${code}`;
  const hint = cause.includes('SIGKILL') ? ' The machine may have run out of memory.' : '';
  throw new UserError(`The routing tiles could not be built: ${cause}.${hint}`);
}

/**
 * Builds routing tiles from one sorted extract into a folder of their own.
 * `onProgress` gets the share of the work that is done, from 0 to 1.
 */
export async function buildTiles(extractPath, tileFolder, { onProgress = () => {} } = {}) {
  const config = valhallaConfig(resolve(tileFolder));
  // Borders tell the router which side of the road a country drives on.
  const borders = resolve(tileFolder, 'borders.sqlite');
  config.mjolnir.admin = borders;
  config.logging = { type: 'std_out', color: false };

  await mkdir(tileFolder, { recursive: true });
  await runProgram('valhalla_build_admins', config, extractPath);
  let done = 0;
  let hasRoads = true;
  function follow(line) {
    const share = MILESTONES.find(([text]) => line.includes(text))?.[1];
    if (share > done) onProgress((done = share));
    if (NO_ROADS.test(line)) hasRoads = false;
  }
  // With no roads, the builder crashes in one of several ways that say nothing of the cause.
  await runProgram('valhalla_build_tiles', config, extractPath, follow).catch((error) => {
    if (hasRoads) throw error;
  });
  if (!hasRoads) throw new UserError('The map holds no roads that a motor vehicle may use.');
  await rm(borders, { force: true });
  onProgress(1);
}
