import assert from 'node:assert/strict';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import pMap from 'p-map';
import { coordinateAt, headingDeg, toCoordinate, toPoint } from '../../../core/geometry.js';
import { MAX_DISTANCE_TO_ROAD_M } from '../../../core/limits.js';
import { findSegments } from '../../catalogue/testing/findSegments.js';
import { mergeExtracts } from '../../osm/mergeExtracts.js';
import { writeSampleExtract } from '../../sample/index.js';
import { ANDORRA, HARRISBURG, LIECHTENSTEIN, skipWithoutExtracts } from '../../testing/extracts.js';
import { tempFolder } from '../../testing/folders.js';
import { buildRoute } from './buildRoute.js';
import { buildTilesOf } from '../../testing/areas.js';
import { openEngine } from '../valhalla/engine.js';
import { keepRideable } from '../tiles/rideable.js';
import { assertRides, gapM, lineOf, shareRidden } from '../testing/checkRoute.js';
import { drawFrom } from '../testing/drawFrom.js';
import { requestFor } from '../testing/scenes.js';

/** The catalogue and the router that an import would make from a map. */
async function openRegion(writeMap, start) {
  const [map, tileFolder] = [join(tempFolder(), 'map.osm.pbf'), tempFolder()];
  await writeMap(map);
  await buildTilesOf(map, tileFolder);
  const found = await findSegments(map);
  const segments = await keepRideable(found, { tileFolder });
  const origin = start ?? toPoint(segments[0].geometry[0]);

  const engine = openEngine({ tileFolder });
  async function build(picks, options) {
    const request = requestFor({ origin, picks, ...options });
    const result = await buildRoute(engine, request, { segments: picks });
    assert.equal(result.refusal, undefined);
    return result.route;
  }
  const somePicks = (count, draws) => drawFrom(segments, count, draws);
  return { found, segments, origin, build, somePicks };
}

const extract = (path) => (map) => mergeExtracts([path], map);
const skip = skipWithoutExtracts();
const REGIONS = [
  ['Andorra', extract(ANDORRA), { lat: 42.5063, lng: 1.5218 }, skip],
  ['Liechtenstein', extract(LIECHTENSTEIN), { lat: 47.141, lng: 9.521 }, skip],
  ['Harrisburg', extract(HARRISBURG), { lat: 40.265, lng: -76.885 }, skip],
  ['The sample region', writeSampleExtract, null, false],
];

for (const [name, writeMap, start, skipped] of REGIONS) {
  describe(name, { skip: skipped }, () => {
    let region;
    before(async () => (region = await openRegion(writeMap, start)));

    test('every offered segment is built into a round trip on paved roads', async () => {
      const { found, segments, origin, build } = region;
      assert.ok(segments.length >= 5 && segments.length >= 0.85 * found.length);
      async function rideOnce(segment) {
        const route = await build([segment]);
        assertRides(route, [segment]);
        const line = lineOf(route);
        assert.ok(gapM(line[0], toCoordinate(origin)) < MAX_DISTANCE_TO_ROAD_M);
        assert.ok(gapM(line[0], line.at(-1)) < 2);
        assert.ok(!route.notices.some(({ code }) => code === 'unpaved'), segment.name);
      }
      await pMap(segments, rideOnce, { concurrency: 4 });
    });

    test('no road is ridden to reach its own entry, and twisty links keep to their time', async () => {
      const { build, somePicks } = region;
      for (const [pick] of somePicks(1, 12)) {
        const direct = await build([pick], { either: true });
        const before = { endM: direct.segments[0].startM };
        assert.ok(pick.oneWay || shareRidden(direct, pick.geometry, before) < 0.9, pick.name);
        const twisty = await build([pick], { either: true, links: 'twisty' });
        assertRides(twisty, [pick]);
        assert.ok(twisty.durationS <= 1.5 * direct.durationS, pick.name);
      }
    });

    test('a rider anywhere, facing either way, is re-routed from there', async () => {
      const { build, somePicks, origin: destination } = region;
      for (const [i, [here, pick]] of somePicks(2, 16).entries()) {
        const line = i % 2 && !here.oneWay ? here.geometry.toReversed() : here.geometry;
        const alongM = here.lengthM * ((i * 0.37) % 0.9) + 20;
        const [spot, ahead] = [alongM, alongM + 5].map((metres) => coordinateAt(line, metres));
        const origin = { ...toPoint(spot), heading: headingDeg(spot, ahead) };
        const route = await build([pick], { origin, destination });
        assertRides(route, [pick]);
        const goesTo = coordinateAt(lineOf(route), 5);
        const turnsAtOnce = route.maneuvers[1].atM < 5;
        assert.ok(
          turnsAtOnce || gapM(goesTo, ahead) < 4,
          `${JSON.stringify(origin)} to ${pick.id}`,
        );
      }
    });
  });
}
