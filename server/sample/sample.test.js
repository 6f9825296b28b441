import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { before, test } from 'node:test';
import { iso1A2Code } from '@rapideditor/country-coder';
import Flatbush from 'flatbush';
import { boundsOf, boundsOverlap, centreOf } from '../../core/bounds.js';
import { toCoordinate } from '../../core/geometry.js';
import { MAX_SEARCH_RESULTS } from '../../core/limits.js';
import { countByBand } from '../../core/score.js';
import { findSegments } from '../catalogue/testing/findSegments.js';
import { isSorted } from '../osm/testing/isSorted.js';
import { findPlaces } from '../places/testing/gazetteer.js';
import { worldCities } from '../places/worldCities.js';
import { scratchExtractPath } from '../testing/madeUpMap.js';
import { drawIsland } from './drawIsland.js';
import { isInside } from './drawWater.js';
import { edgesCross } from './ground.js';
import { SAMPLE_BOUNDS, writeSampleExtract } from './index.js';
import { TOWNS } from './island.js';

const path = scratchExtractPath();
const map = drawIsland();
const { nodes, ways } = map.toExtract();
const roads = ways.filter(({ tags }) => tags.highway);
const lineOf = ({ refs }) => refs.map((id) => toCoordinate(nodes[id - 1]));
let segments;

before(async () => {
  await writeSampleExtract(path);
  segments = await findSegments(path);
});

test('is the same sorted file every time', async () => {
  const again = scratchExtractPath();
  await map.write(again);
  assert.deepEqual(await readFile(again), await readFile(path));
  assert.ok(await isSorted(path));
});

test('has more segments than a search shows, and its top 100 fill all five bands', () => {
  assert.ok(segments.length > MAX_SEARCH_RESULTS + 10, `only ${segments.length}`);
  const top = segments.toSorted((a, b) => b.score - a.score).slice(0, MAX_SEARCH_RESULTS);
  for (const count of countByBand(top)) assert.ok(count >= 2, `${countByBand(top)}`);
});

test('Skylark Road is one segment that scores 85', () => {
  const scores = segments.filter(({ name }) => name === 'Skylark Road').map(({ score }) => score);
  assert.deepEqual(scores, [85]);
});

test('has a motorway, a toll road and a pass that shuts in winter', () => {
  assert.ok(roads.some(({ tags }) => tags.highway === 'motorway'));
  assert.ok(roads.some(({ tags }) => tags.toll === 'yes'));
  assert.ok(segments.some(({ name, seasonal }) => name === 'Thistle Pass Road' && seasonal));
});

test('lies within its bounds, in open sea', async () => {
  for (const { lng, lat } of nodes) assert.ok(boundsOverlap(SAMPLE_BOUNDS, [lng, lat, lng, lat]));
  assert.equal(iso1A2Code(toCoordinate(centreOf(SAMPLE_BOUNDS))), null);
  const openSea = SAMPLE_BOUNDS.map((degrees, i) => degrees + (i < 2 ? -7 : 7));
  assert.deepEqual((await worldCities()).within(openSea), []);
});

test('no road or shore crosses another, or itself, without a junction', () => {
  const edges = ways
    .filter(({ tags }) => !tags.waterway)
    .flatMap((way) => lineOf(way).flatMap((to, i, line) => (i ? [[line[i - 1], to]] : [])));
  const index = new Flatbush(edges.length);
  for (const edge of edges) index.add(...boundsOf(edge));
  index.finish();
  const crossed = edges.filter((edge) =>
    index.search(...boundsOf(edge)).some((i) => edgesCross(edge, edges[i])),
  );
  assert.deepEqual(crossed, []);
});

test('every road is on land, and joined to the rest', () => {
  const coast = lineOf(ways.find(({ tags }) => tags.natural === 'coastline'));
  assert.ok(roads.every((road) => isInside(lineOf(road)[0], coast)));

  const reached = new Set(roads[0].refs);
  const left = new Set(roads);
  for (let size; size !== left.size;) {
    size = left.size;
    for (const road of left) {
      if (!road.refs.some((ref) => reached.has(ref))) continue;
      left.delete(road);
      for (const ref of road.refs) reached.add(ref);
    }
  }
  assert.equal(left.size, 0);
});

test('every town has streets with house numbers', async () => {
  const places = await findPlaces(path);
  for (const town of Object.keys(TOWNS)) {
    assert.equal(places.find(({ name }) => name === town).region, 'Sample Island');
    const street = places.find((place) => place.name === 'Market Street' && place.town === town);
    assert.equal(street?.numbers[3][0], '3', town);
  }
});
