import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildBlocker } from '../building.js';
import { metresBetween, moveBy, toCoordinate, toPoint } from '../geometry.js';
import { devicePlaceAt } from '../place.js';
import { builtRoute, HOME } from '../testing/savedRoutes.js';
import { gpxOf } from './gpx.js';
import { readSharedRoute, shareLinkFor } from './payload.js';
import { publicRouteOf } from './publicRoute.js';

const TOWN = { ...HOME, label: 'Town' };
const near = (heading, metres) =>
  devicePlaceAt(toPoint(moveBy(toCoordinate(TOWN), heading, metres)));
const sent = (route) => readSharedRoute(shareLinkFor(route, 'twisty://open'));

test('neither a link nor a GPX file comes near a home, or names it', () => {
  const home = fc
    .tuple(fc.nat(359), fc.integer({ min: 400, max: 2000 }))
    .map((way) => near(...way));
  function hides(start, finish, tripType, town) {
    const route = publicRouteOf(builtRoute({ start, finish, tripType }), {
      start: town,
      finish: town,
    });
    const [shared, gpx] = [sent(route), gpxOf(route)];
    const points = [...gpx.matchAll(/lat="(.*?)" lon="(.*?)"/g)].map(([, lat, lng]) => ({
      lat: +lat,
      lng: +lng,
    }));
    for (const end of tripType === 'oneway' ? [start, finish] : [start]) {
      const shown = [
        shared.start,
        shared.finish ?? shared.start,
        ...points.slice(0, 5),
        points.at(-1),
      ];
      assert.ok(shown.every((point) => metresBetween(point, end) > 300));
      assert.ok(!(JSON.stringify(shared) + gpx).includes(end.label));
    }
    assert.equal(buildBlocker(route.plan), null);
  }
  const tripType = fc.constantFrom('oneway', 'roundtrip');
  fc.assert(fc.property(home, home, tripType, fc.option(fc.constant(TOWN)), hides), { seed: 5 });
});

test('the town stands in, or with none the first road', () => {
  const route = builtRoute({ start: near(0, 900) });
  assert.deepEqual(sent(publicRouteOf(route, { start: TOWN })).start, {
    label: 'Town',
    lat: TOWN.lat,
    lng: TOWN.lng,
  });
  assert.deepEqual(sent(publicRouteOf(route, {})).start, {
    label: 'Pass road 1',
    lat: 42.5,
    lng: 1.51,
  });
});

test('a start that the rider chose is shared as it is', () => {
  const route = builtRoute();
  assert.equal(publicRouteOf(route, { start: TOWN }), route);
});
