// A satnav that recalculates keeps only a GPX route's points. Plain Valhalla stands in for it.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { buildRequestFor, withBuild } from '../../core/building.js';
import { placeStop, roadStop } from '../../core/draft.js';
import { decodeLine, encodeLine } from '../../core/polyline.js';
import { gpxOf } from '../../core/sharing/gpx.js';
import { plannedRoute } from '../../core/testing/savedRoutes.js';
import { importPaths } from '../import/dataFolder.js';
import { ANDORRA, skipWithoutExtracts } from '../testing/extracts.js';
import { startServer } from '../testing/twisty.js';
import { shareRidden } from './testing/checkRoute.js';
import { openEngine } from './valhalla/engine.js';

const START = { label: 'Andorra la Vella', lat: 42.5063, lng: 1.5218, placeId: null };
const LUNCH = { label: 'Ordino', lat: 42.5562, lng: 1.5332, placeId: null };

async function recalculate(engine, gpx) {
  const points = [...gpx.matchAll(/<rtept lat="(.*?)" lon="(.*?)"/g)];
  const locations = points.map(([, lat, lon]) => ({
    lat: Number(lat),
    lon: Number(lon),
    type: 'via',
  }));
  const { trip } = await engine.route({
    locations,
    costing: 'motorcycle',
    directions_type: 'none',
  });
  return { polyline: encodeLine(decodeLine(trip.legs[0].shape, 6)) };
}

test('a satnav rides every pick of a GPX route', { skip: skipWithoutExtracts() }, async (t) => {
  const server = await startServer({ extracts: [ANDORRA] });
  t.after(() => server.stop());
  const tileSets = path.dirname(importPaths(server.dataFolder).tileSet('any'));
  const engine = openEngine({ tileFolder: path.join(tileSets, readdirSync(tileSets)[0]) });
  const { segments } = (await server.get('/segments?bbox=1.4,42.42,1.79,42.66')).body;

  for (let first = 0; first < segments.length; first += 20) {
    const picks = segments.slice(first, first + 20);
    const stops = [...picks.map((pick) => roadStop(pick)), placeStop('lunch', LUNCH)];
    const plan = plannedRoute({ start: START, stops, order: 'optimised' });
    const route = withBuild(plan, (await server.post('/route', buildRequestFor(plan.plan))).body);
    const ride = await recalculate(engine, gpxOf(route));
    for (const { name, geometry } of picks) {
      const share = shareRidden(ride, geometry);
      assert.ok(share >= 0.98, `${name} is only ${share} ridden`);
    }
  }
});
