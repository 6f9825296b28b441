// npm test [-- TEXT…] runs every test, or those whose path holds one of the texts.
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { ensureWebBuilt } from './buildWeb.js';
import { ensureInstalled, ROOT, run } from './setup.js';

/** A test file may run a database and a browser of its own, at over 1 GB. */
const CONCURRENCY = Math.min(4, availableParallelism());
const FILE_TIMEOUT_MS = 15 * 60_000;

const filters = process.argv.slice(2);
const testsIn = (...folders) =>
  folders
    .flatMap((folder) =>
      readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => /\.test\.jsx?$/.test(file) && !file.includes('/node_modules/'))
    .filter((file) => filters.length === 0 || filters.some((text) => file.includes(text)));

const cache = mkdtempSync(path.join(tmpdir(), 'twisty-tests-'));
process.on('exit', () => rmSync(cache, { recursive: true, force: true }));

const nodeTest = (files) =>
  run(
    process.execPath,
    [
      '--test',
      '--test-reporter=spec',
      `--test-concurrency=${CONCURRENCY}`,
      `--test-timeout=${FILE_TIMEOUT_MS}`,
      ...files,
    ],
    { env: { TWISTY_TEST_CACHE: cache } },
  );

const jest = (files) =>
  run('npm', [
    ...['test', '-w', 'mobile', '--', `--maxWorkers=${CONCURRENCY}`, '--runTestsByPath'],
    ...files.map((file) => path.join(ROOT, file)),
  ]);

async function browserTest(files) {
  await ensureWebBuilt();
  return nodeTest(files);
}

const suites = [
  { name: 'core and server', files: testsIn('core', 'server', 'scripts'), runner: nodeTest },
  { name: 'app', files: testsIn('mobile'), runner: jest },
  { name: 'browser', files: testsIn('e2e'), runner: browserTest },
].filter(({ files }) => files.length > 0);
if (suites.length === 0) {
  console.error(`No test's path holds ${filters.join(' or ')}.`);
  process.exit(2);
}

await ensureInstalled();
// After Ctrl-C, start no further suite.
process.once('SIGINT', () => process.exit(130));
const results = [];
for (const { name, files, runner } of suites) {
  const start = performance.now();
  const passed = (await runner(files)) === 0;
  const seconds = Math.round((performance.now() - start) / 1000);
  results.push(`${passed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`);
  if (!passed) process.exitCode = 1;
}
console.log(`\n${results.join('\n')}`);
