// Files as other tools write them give the same map as a plain one.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { mergeExtracts } from '../osm/mergeExtracts.js';
import { writeExtract } from '../osm/writeExtract.js';
import { runArea } from '../testing/areas.js';
import { madeUpMap, scratchExtractPath } from '../testing/madeUpMap.js';
import { skipUnless } from '../testing/prerequisites.js';
import { surveyExtract } from './surveyExtract.js';
import { callExport } from './workers.js';

const CATALOGUE = import.meta.resolve('../catalogue/importArea.js');

/** The segments that pass the router's check, as `[name, metres]`. */
async function roadsOf(...files) {
  const inputs = [];
  for (const path of files) {
    const { isPlain } = await surveyExtract(path, { call: callExport, onProgress() {} });
    inputs.push({ path, isPlain });
  }
  const merged = scratchExtractPath();
  await mergeExtracts(inputs, merged);
  const { segments } = await runArea(CATALOGUE, merged);
  return segments.map((row) => [row.name, row.length_m]).sort();
}

/** A curvy road that a wall shuts, so that a node's tags matter. */
function walledRoad(name, origin) {
  const map = madeUpMap({ origin });
  const line = map.wave([0, 0], [4000, 0], { bends: 32 });
  map.road(line, { name });
  map.road(map.line([4000, 0], [4000, -900], [0, -900], [0, 0]), { highway: 'primary' });
  map.addNode(line[150], { barrier: 'wall' });
  return map;
}

const skip = skipUnless(
  !spawnSync('osmium', ['--version']).error,
  'osmium is missing: apt install osmium-tool, or brew install osmium-tool.',
);

test('a file that keeps its nodes in its ways', { skip }, async () => {
  const [plain, located] = [await walledRoad('Pass').save(), scratchExtractPath()];
  execFileSync('osmium', ['add-locations-to-ways', plain, '-o', located]);
  const expected = await roadsOf(plain);
  assert.ok(expected.length > 0);
  assert.deepEqual(await roadsOf(located), expected);
});

test('two files that use the same negative ids for different things', async () => {
  const maps = [walledRoad('First', [8.5, 46.5]), walledRoad('Second', [9.5, 46.5])];
  const [negated, expected] = [[], []];
  for (const map of maps) {
    const { nodes, ways } = map.toExtract();
    negated.push(scratchExtractPath());
    await writeExtract(negated.at(-1), {
      nodes: nodes.map((node) => ({ ...node, id: -node.id })),
      ways: ways.map(({ id, refs, tags }) => ({ id: -id, refs: refs.map((ref) => -ref), tags })),
    });
    expected.push(...(await roadsOf(await map.save())));
  }
  assert.ok(expected.length >= 2);
  assert.deepEqual(await roadsOf(...negated), expected);
});

test('a long edge across 180° costs no road beside it', async () => {
  const map = madeUpMap({ origin: [179.9993, -16.8] });
  map.road(map.line([-3000, -7], [3000, 7]));
  map.road(map.wave([-3000, -7], [-6000, -7], { bends: 24 }), { name: 'West' });
  map.road(map.wave([3000, 7], [6000, 7], { bends: 24 }), { name: 'East' });
  const names = (await roadsOf(await map.save())).map(([name]) => name);
  assert.deepEqual(names, ['East', 'West']);
});
