import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setAvoid } from './draft.js';
import { builtRoute, HOME } from './testing/savedRoutes.js';
import {
  forecastRequestFor,
  isForecastable,
  warningsAt,
  weatherStopsOf,
  windIn,
} from './weather.js';

const offsetsOf = (stops) => stops.map(({ offsetS }) => offsetS);

test('a route with two roads has four stops: origin, midpoints and finish', () => {
  const finish = { ...HOME, label: 'Ordino', lat: 42.556 };
  const describe = (route) =>
    weatherStopsOf(route).map(({ kind, label, lat }) => `${kind} ${label} ${lat.toFixed(3)}`);
  assert.deepEqual(describe(builtRoute({ tripType: 'oneway', finish })), [
    'origin Sant Julià de Lòria 42.464',
    'road Pass road 1 42.504',
    'road Pass road 2 42.504',
    'destination Ordino 42.556',
  ]);
  assert.equal(describe(builtRoute({ finish }))[3], 'destination Sant Julià de Lòria 42.464');
});

test('arrival times follow the speed of each stretch', () => {
  const route = builtRoute();
  route.build = {
    ...route.build,
    spans: [
      { id: 'ad-1', startM: 4000, endM: 6000 },
      { id: 'ad-2', startM: 10000, endM: 20000 },
    ],
    maneuvers: [
      { atM: 0, distanceM: 10000, durationS: 300 },
      { atM: 10000, distanceM: 10000, durationS: 1000 },
      { atM: 20000, distanceM: 0, durationS: 0 },
    ],
  };
  const stops = weatherStopsOf(route);
  assert.deepEqual(offsetsOf(forecastRequestFor(stops, '', true).points), [0, 150, 800, 1300]);
  assert.deepEqual(offsetsOf(forecastRequestFor(stops, '', false).points), [0, 0, 0, 0]);
});

test('a stale route has no arrival times', () => {
  const stale = setAvoid(builtRoute(), { tolls: true });
  assert.deepEqual(offsetsOf(weatherStopsOf(stale)), [0, 0, 0, 0]);
});

test('warnings start at 60% rain and 50 km/h wind', () => {
  assert.deepEqual(warningsAt({ precipPct: 59, windKph: 49.9 }), { rain: false, wind: false });
  assert.deepEqual(warningsAt({ precipPct: 60, windKph: 0 }), { rain: true, wind: false });
  assert.deepEqual(warningsAt({ precipPct: null, windKph: 50 }), { rain: false, wind: true });
});

test('two winds that read the same both warn, or neither does', () => {
  const winds = [48, 49.4, 49.9, 50, 51];
  assert.deepEqual(
    winds.map((kph) => windIn('km', kph)),
    [48, 49, 49, 50, 51],
  );
  assert.deepEqual(
    winds.map((kph) => windIn('mi', kph)),
    [30, 30, 30, 31, 32],
  );
});

test('a forecast reaches 14 days ahead', () => {
  assert.deepEqual(
    [0, 336, 336.1].map((hours) => isForecastable(hours * 3600_000, 0)),
    [true, true, false],
  );
});
