import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { distanceM, toCoordinate } from '../../core/geometry.js';
import { countByBand, scoreLine } from '../../core/score.js';
import { mergeExtracts } from '../osm/mergeExtracts.js';
import { ANDORRA, HARRISBURG, LIECHTENSTEIN, skipWithoutExtracts } from '../testing/extracts.js';
import { madeUpMap, scratchExtractPath } from '../testing/madeUpMap.js';
import { findSegments } from './testing/findSegments.js';
import { assertSound, segmentsOf, twisty } from './testing/roads.js';

const withTags = async (tags, options) =>
  (await segmentsOf((map) => map.road(twisty(map), tags), options))[0];
const sortedIds = (segments) => segments.map(({ id }) => id).sort();

test('a record describes its road', async () => {
  const map = madeUpMap();
  const { id, centroid, ...record } = await withTags({
    highway: 'unclassified',
    name: 'Furkastrasse',
    ref: '19',
    'access:conditional': 'no @ (Oct-May)',
  });
  assert.match(id, /^ch-[a-z0-9]+$/);
  assert.ok(distanceM(toCoordinate(centroid), map.at(1500, 0)) < 1);
  assert.deepEqual(record, {
    name: 'Furkastrasse (19)',
    countryCode: 'CH',
    geometry: twisty(map),
    lengthM: 3462,
    curveCount: 20,
    score: 15,
    oneWay: false,
    seasonal: 'Oct–May',
    surfaceUnknown: true,
    roadClass: 'unclassified',
    toll: false,
    deadEnd: true,
    pass: null,
    roadId: id,
    road: { name: 'Furkastrasse (19)', lengthM: 3462, curveCount: 20, score: 15 },
    roadSegmentIds: [id],
    retired: false,
    sample: false,
  });
});

test('repeated points, headings about north, 65° latitude and large ids score alike', async () => {
  const northward = (map) => map.wave([0, 0], [0, 3000], { bends: 20 });
  const repeated = (map) => northward(map).flatMap((point) => [point, point]);
  const variants = await Promise.all([
    segmentsOf((map) => map.road(repeated(map))),
    segmentsOf((map) => map.road(northward(map)), { origin: [25, 65] }),
    segmentsOf((map) => map.road(northward(map)), { origin: [0, 0], firstId: 2 ** 34 }),
  ]);
  const clean = scoreLine(twisty(madeUpMap()));
  for (const [{ score, curveCount }] of variants)
    assert.deepEqual([score, curveCount], [clean, 20]);
});

test('an unpaved or private part is never inside a segment', async () => {
  const line = twisty(madeUpMap());
  for (const tags of [{ surface: 'gravel' }, { access: 'private' }]) {
    const segments = await segmentsOf((map) => {
      map.road(line.slice(0, 60));
      map.road(line.slice(59, 62), tags);
      map.road(line.slice(61));
    });
    assert.deepEqual(
      segments.map(({ geometry }) => geometry),
      [line.slice(0, 60), line.slice(61)],
    );
  }
});

test('a seasonal gate marks its road', async () => {
  const [pass] = await segmentsOf((map) => {
    map.road(twisty(map));
    map.addNode(twisty(map)[5], { barrier: 'gate', 'access:conditional': 'no @ Nov-Apr' });
  });
  assert.equal(pass.seasonal, 'Nov–Apr');
});

test('a name comes from the map, or else from where the road is', async () => {
  const nameOf = async (tags, options) => (await withTags(tags, options)).name;
  assert.equal(await nameOf({ ref: 'US 129;TN 115' }), 'US 129 / TN 115');
  assert.equal(await nameOf({ name: 'Route 9', ref: '9' }), 'Route 9');
  assert.equal(await nameOf({ name: 'CS 600', ref: 'CS-600' }), 'CS 600');
  assert.equal(await nameOf({}), 'Road in Switzerland');
  const atSea = await withTags({}, { origin: [-40, 30] });
  assert.deepEqual([atSea.name, atSea.countryCode], ['Unnamed road', 'ZZ']);

  const [unnamed] = await segmentsOf((map) => {
    map.road(twisty(map).slice(0, 5), { name: 'Mill Bridge' });
    map.road(twisty(map).slice(4));
    map.place(map.at(1500, 9000), 'Farburg');
    map.place(map.at(1500, 900), 'Nearby', { place: 'village' });
  });
  assert.equal(unnamed.name, 'Road near Nearby');
});

test('an id outlives a new name and a moved bend', async () => {
  const [edited] = await segmentsOf((map) => {
    map.road(twisty(map).with(60, map.at(1500, 5)), { name: 'New Name' });
  });
  assert.equal(edited.id, (await withTags({})).id);
});

test('a map with no roads has no segments', async () => {
  assert.deepEqual(await segmentsOf((map) => map.place(map.at(0, 0), 'Roadless')), []);
});

describe('on real maps', { skip: skipWithoutExtracts() }, () => {
  let andorra, liechtenstein, harrisburg;
  before(async () => {
    const found = await Promise.all(
      [ANDORRA, LIECHTENSTEIN, HARRISBURG].map((f) => findSegments(f)),
    );
    [andorra, liechtenstein, harrisburg] = found.map((all) =>
      all.sort((a, b) => b.score - a.score),
    );
  });
  const named = (segments, pattern) => segments.filter(({ name }) => pattern.test(name));

  test('every segment is sound and in its country', () => {
    const countries = [andorra, liechtenstein, harrisburg].map((segments) => [
      ...new Set(assertSound(segments).map(({ countryCode }) => countryCode)),
    ]);
    assert.deepEqual(countries, [['AD'], ['LI'], ['US']]);
  });

  test("Andorra's best-known roads are found at length", () => {
    for (const road of [
      /Rabassa \(CS-130/,
      /Rabassa \(CS-131/,
      /Port de Cabús \(CG-4/,
      /CG-3/,
      /Coll de la Gallina/,
      /Coll d'Ordino/,
      /Beixalís \(CS-210/,
      /Beixalís \(CS-310/,
      /Coll d'Ordino \(CS-240/,
      /Cortals d'Encamp/,
      /Port d'Envalira/,
    ]) {
      const metres = named(andorra, road).reduce((sum, { lengthM }) => sum + lengthM, 0);
      assert.ok(metres > 3500, `${road}: ${metres} m`);
    }
  });

  test('Andorra has three bands, and its best segments are worth riding to', () => {
    assert.ok(countByBand(andorra).filter(Boolean).length >= 3);
    const lengths = andorra.slice(0, 25).map(({ lengthM }) => lengthM);
    assert.ok(lengths.sort((a, b) => a - b)[12] >= 1500);
  });

  test('estate streets, field roads and tunnels are not offered', () => {
    const junk = /Coma Del Colat|Carrer Solana|Hettabörgle|Stegertunnel|Huntsmen|Buckingham|Akron/;
    assert.deepEqual(named([...andorra, ...liechtenstein, ...harrisburg], junk), []);
  });

  test('merged, sorted and overlapping extracts give the same ids, once each', async () => {
    const merged = scratchExtractPath();
    await mergeExtracts([HARRISBURG, ANDORRA, ANDORRA], merged);
    assert.deepEqual(sortedIds(await findSegments(merged)), sortedIds([...andorra, ...harrisburg]));
  });
});
