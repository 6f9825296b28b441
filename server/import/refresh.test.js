// What an extract does to the regions that are there. The router and database are tried in import.test.js.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { mergeExtracts } from '../osm/mergeExtracts.js';
import { readExtract } from '../osm/readExtract.js';
import { writeExtract } from '../osm/writeExtract.js';
import { ANDORRA, ANDORRA_2016, HARRISBURG, skipWithoutExtracts } from '../testing/extracts.js';
import { madeUpMap, scratchExtractPath } from '../testing/madeUpMap.js';
import { chooseRegions, inputsToMerge } from './chooseRegions.js';
import { surveyExtract } from './surveyExtract.js';
import { callExport } from './workers.js';

const survey = async (name, path) => ({
  name,
  path,
  ...(await surveyExtract(path, { name, call: callExport, onProgress() {} })),
});

/** A grid of roads 1 km apart, 40 by 10 km, of which an extract holds the ways that touch some columns. */
async function extractOf(name, year, [fromKm, toKm], { without } = {}) {
  const map = madeUpMap();
  for (let x = 0; x < 40; x++) {
    for (let y = 0; y < 10; y++) {
      const [east, north] = [x * 1000, y * 1000];
      const corners = [
        [east + 1000, north],
        [east, north],
        [east, north + 500],
        [east, north + 1000],
      ];
      map.road(map.line(...corners), { name: `${x},${y}`, x: String(x) });
    }
  }
  const all = map.toExtract();
  const ways = all.ways.filter(
    ({ tags }) => tags.x >= fromKm && tags.x < toKm && tags.name !== without,
  );
  const used = new Set(ways.flatMap(({ refs }) => refs));
  const nodes = all.nodes.filter(({ id }) => used.has(id));
  const path = scratchExtractPath();
  await writeExtract(path, { nodes, ways, timeS: year && Date.UTC(year, 0) / 1000 });
  return survey(name, path);
}

test('a newer extract replaces a region that it covers, whatever their names and order', async () => {
  const [older, newer] = [await extractOf('A', 2020, [5, 20]), await extractOf('B', 2021, [0, 30])];
  const expected = { regions: [newer], replaced: [older], refusals: [] };
  assert.deepEqual(chooseRegions([older], [newer]), expected);
  assert.deepEqual(chooseRegions([], [newer, older]), expected);
});

test('an older extract of a region is refused, even if it is larger', async () => {
  const newer = await extractOf('A', 2021, [0, 20]);
  for (const older of [await extractOf('A', 2020, [0, 30]), await extractOf('B', 2020, [0, 20])]) {
    const { regions, refusals } = chooseRegions([newer], [older]);
    assert.deepEqual(regions, [newer]);
    assert.match(
      refusals[0].message,
      /2020-01-01 is older than the map's A of 2021-01-01.*--replace/,
    );
  }
});

test('a refresh that would drop part of the map is refused', async () => {
  const older = await extractOf('A', 2020, [0, 40]);
  const { regions, refusals } = chooseRegions([older], [await extractOf('A', 2021, [0, 30])]);
  assert.deepEqual(regions, [older]);
  assert.match(refusals[0].message, /leaves out 2\d% of the map's A of 2020-01-01.*--replace/);
});

test('where regions overlap, the newer one has its deletions, and cuts nothing at its edge', async () => {
  const older = await extractOf('West', 2020, [0, 25]);
  const newer = await extractOf('East', 2021, [15, 40], { without: '20,5' });
  for (const [first, second] of [
    [older, newer],
    [newer, older],
  ]) {
    const merged = scratchExtractPath();
    await mergeExtracts(inputsToMerge(chooseRegions([first], [second]).regions), merged);
    const [names, nodeIds] = [[], new Set()];
    for await (const { nodes, ways } of readExtract(merged)) {
      nodes.forEach(({ id }) => nodeIds.add(id));
      assert.ok(ways.every(({ refs }) => refs.every((ref) => nodeIds.has(ref))));
      names.push(...ways.map(({ tags }) => tags.name));
    }
    assert.equal(names.length, 399);
    assert.ok(!names.includes('20,5'));
  }
});

describe('real extracts', { skip: skipWithoutExtracts() }, () => {
  test('each cover the other, in spite of their stray nodes', async () => {
    const [older, newer] = [await survey('A', ANDORRA_2016), await survey('B', ANDORRA)];
    assert.deepEqual(chooseRegions([older], [newer]).replaced, [older]);
    // A later release may lack the strays that the file of 2021 has.
    const later = { ...older, timeS: newer.timeS + 1 };
    assert.deepEqual(chooseRegions([newer], [later]).replaced, [newer]);
  });

  test('are dated by their last edit where the header has no date', async () => {
    const { timeS, isPlain } = await survey('Harrisburg', HARRISBURG);
    assert.match(new Date(timeS * 1000).toISOString(), /^2015-02/);
    assert.equal(isPlain, false);
  });
});
