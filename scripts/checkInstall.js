// Installs the project outside its checkout, from a tarball and from git, and uses each copy.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { writeSampleExtract } from '../server/sample/index.js';
import { tempFolder } from '../server/testing/folders.js';
import { assertBuilds, bestSegmentsOf } from '../server/testing/trips.js';
import { runTwisty, startServer } from '../server/testing/twisty.js';
import { ROOT } from './setup.js';

const npm = (args, cwd) => execFileSync('npm', args, { cwd, stdio: 'inherit' });
const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)));

function packTarball() {
  const folder = tempFolder();
  npm(['pack', '--loglevel=warn', '--pack-destination', folder], ROOT);
  return path.join(folder, readdirSync(folder)[0]);
}

async function checkServer(server) {
  const [region] = (await server.get('/coverage')).body.regions;
  await assertBuilds(server, await bestSegmentsOf(server, region, 2));

  assert.match(await (await fetch(server.url)).text(), /<script/);
  // npm leaves some names out of a package, so each asset of the build is asked for.
  for (const file of filesIn(path.join(ROOT, 'mobile/dist'))) {
    if (!/\.(ttf|png|wav|mjs|css)$/.test(file)) continue;
    assert.equal((await fetch(`${server.url}/${file}`, { method: 'HEAD' })).status, 200, file);
  }
}

async function checkInstall(source, extract) {
  const project = tempFolder();
  writeFileSync(path.join(project, 'package.json'), '{"private": true}');
  npm(['install', '--no-audit', '--no-fund', source], project);
  const command = [path.join(project, 'node_modules/.bin/twisty')];
  const installed = filesIn(project);

  // TWISTY_DATA is blank, so the data goes to its default place under this home folder.
  const home = tempFolder();
  const env = { TWISTY_DATA: ' ', TWISTY_WEB_APP: '', HOME: home, XDG_DATA_HOME: '' };
  const { code, output } = await runTwisty(['import', extract], env, command);
  assert.equal(code, 0, output);
  const server = await startServer({ dataFolder: ' ', env, command });
  await checkServer(server).finally(() => server.stop());

  assert.ok(filesIn(home).length > 0, 'The data is in the home folder.');
  assert.deepEqual(filesIn(project), installed, 'Nothing is written to the package.');
  console.log(`Installed from ${source}: import and serve work.`);
}

const extract = path.join(tempFolder(), 'valleys.osm.pbf');
await writeSampleExtract(extract);
await checkInstall(packTarball(), extract);
await checkInstall(`git+${pathToFileURL(ROOT)}`, extract);
