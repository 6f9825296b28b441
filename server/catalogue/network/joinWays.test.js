import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { writeExtract } from '../../osm/writeExtract.js';
import { madeUpMap, scratchExtractPath } from '../../testing/madeUpMap.js';
import { findSegments } from '../testing/findSegments.js';
import { segmentsOf, sideStreet, twisty } from '../testing/roads.js';

const LINE = twisty(madeUpMap());
const linesOf = (segments) => segments.map(({ geometry }) => geometry);

async function segmentsAfter(change) {
  const map = madeUpMap();
  map.road(LINE);
  const path = scratchExtractPath();
  await writeExtract(path, change(map.toExtract()));
  return findSegments(path);
}

test('shuffled and reversed ways, a bridge and a change of name on one ref are one road', async () => {
  const cuts = [0, 25, 26, 80, 100, LINE.length - 1];
  const tags = [{ name: 'High' }, { bridge: 'yes' }, { name: 'High' }, { name: 'Low' }, {}];
  const orders = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });
  const property = fc.asyncProperty(orders, fc.nat(31), async (order, flips) => {
    const segments = await segmentsOf((map) => {
      for (const n of order) {
        const part = LINE.slice(cuts[n], cuts[n + 1] + 1);
        map.road(flips & (1 << n) ? part.reverse() : part, { ref: 'A 1', ...tags[n] });
      }
      for (const cut of cuts) sideStreet(map, LINE[cut]);
    });
    assert.deepEqual(linesOf(segments), [LINE]);
    assert.equal(segments[0].name, 'High (A 1)');
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test('at a fork a road follows its ref, not the straighter branch', async () => {
  const segments = await segmentsOf((map) => {
    map.road(LINE.slice(0, 61), { ref: '7' });
    map.road([LINE[60], map.at(1800, 240)]);
    map.road(LINE.slice(60), { ref: '7' });
  });
  assert.deepEqual(linesOf(segments), [LINE]);
});

test('a one-way road runs its legal way, and does not join a two-way road', async () => {
  const westward = LINE.toReversed();
  const [oneWay] = await segmentsOf((map) => {
    map.road(LINE.slice(0, 61), { oneway: '-1' });
    map.road(westward.slice(0, 61), { oneway: 'yes' });
  });
  assert.deepEqual([oneWay.oneWay, oneWay.geometry], [true, westward]);

  const mixed = await segmentsOf((map) => {
    map.road(LINE.slice(0, 61));
    map.road(LINE.slice(60), { oneway: 'yes' });
  });
  assert.deepEqual(
    mixed.map((segment) => segment.oneWay),
    [false, true],
  );
});

test('the two carriageways of a road are not one road', async () => {
  const segments = await segmentsOf((map) => {
    const tags = { ref: '1', oneway: 'yes' };
    const merge = map.at(3030, 15);
    map.road([...LINE, merge], tags);
    map.road([merge, ...twisty(map, 30).reverse()], tags);
    map.road([merge, map.at(3500, 15)], { ref: '1' });
  });
  assert.deepEqual(
    segments.map(({ roadSegmentIds }) => roadSegmentIds.length),
    [1, 1],
  );
});

test('a ring starts and ends at its junction', async () => {
  const ring = madeUpMap().ring([0, 0], 500, { bends: 16, swingM: 50 });
  for (const oneway of ['no', 'yes']) {
    const [segment, ...others] = await segmentsOf((map) => {
      map.road(ring.slice(0, 41), { oneway });
      map.road(ring.slice(40), { oneway });
      sideStreet(map, ring[70]);
    });
    const { geometry } = segment;
    assert.deepEqual([geometry[0], geometry.at(-1), others], [ring[70], ring[70], []]);
    assert.equal(geometry.length, ring.length);
  }
});

test('a road is not drawn across nodes that a clipped extract lacks', async () => {
  const segments = await segmentsAfter(({ nodes, ways }) => ({
    nodes: nodes.toSpliced(58, 4),
    ways,
  }));
  assert.deepEqual(linesOf(segments), [LINE.slice(0, 58), LINE.slice(62)]);
});

test('the order of the file, and objects held twice, change nothing', async () => {
  const clean = await segmentsAfter((extract) => extract);
  const messy = await segmentsAfter(({ nodes, ways }) => ({
    nodes: [...nodes.toReversed(), ...nodes],
    ways: [...ways, ...ways],
  }));
  assert.equal(clean.length, 1);
  assert.deepEqual(messy, clean);
});

test('a road is parted at 180°, where no map could draw it', async () => {
  const segments = await segmentsOf((map) => map.road(twisty(map)), { origin: [179.986, -16.8] });
  assert.deepEqual(
    linesOf(segments).map((line) => [...new Set(line.map(([lng]) => Math.sign(lng)))]),
    [[1], [-1]],
  );
});
