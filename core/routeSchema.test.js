import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { flatRouteOf } from './route.js';
import { ROUTE_UPGRADES, routeSchema } from './routeSchema.js';
import { summaryOf } from './savedRoutes.js';

// As the first release stored them, on the sample island.
const version1 = JSON.parse(readFileSync(new URL('testing/version1Routes.json', import.meta.url)));
const stale = { ...version1.built, avoidHighways: true, status: 'stale' };

const upgrade = (stored) =>
  routeSchema.parse(ROUTE_UPGRADES.reduce((value, step) => step(value), stored));

test('every field of a version 1 route can still be read', () => {
  for (const old of [version1.built, stale, version1.empty]) {
    const { origin, spans, ...rest } = flatRouteOf(upgrade(old));
    assert.deepEqual(
      { ...rest, origin, spans: spans.map(({ id, startM, endM }) => ({ id, startM, endM })) },
      {
        ...old,
        origin: old.origin && { ...old.origin, fromDevice: true },
        ...{ stops: [], links: 'direct', departure: null },
      },
    );
  }
});

test('an upgraded route keeps its summary, so it still counts as saved', () => {
  assert.deepEqual(summaryOf(upgrade(version1.built)), version1.builtSummary);
  assert.deepEqual(summaryOf(upgrade(stale)), version1.staleSummary);
});

test('an upgraded build learns from its line which way each road is ridden', () => {
  const [first, second] = version1.built.segments;
  const segments = [first, { ...second, geometry: [...second.geometry].reverse() }];
  assert.deepEqual(
    upgrade({ ...version1.built, segments }).build.spans.map(({ reversed }) => reversed),
    [true, false],
  );
});
