import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { centreOf } from '../../core/bounds.js';
import { SAMPLE_BOUNDS } from '../sample/site.js';
import { testApp } from '../testing/app.js';
import { weatherEndpoints } from './endpoints.js';
import { createForecaster } from './forecaster.js';
import { FAULTS, NO_VALUES, startOpenMeteoStandIn } from './testing/openMeteoStandIn.js';

const ANDORRA = { lat: 42.5063, lng: 1.5218 };
const SAMPLE_TOWN = centreOf(SAMPLE_BOUNDS);
const TIME = '2027-06-05T11:00:00+02:00';

async function forecastWith({ weatherUrl = null, sample = false }) {
  const regions = { list: async () => [{ sample, bbox: SAMPLE_BOUNDS }] };
  const weather = createForecaster({ settings: { weatherUrl }, regions });
  const app = await testApp(weatherEndpoints, { weather });
  return async (points, time = TIME) => {
    const reply = await app.inject({ method: 'POST', url: '/forecast', body: { points, time } });
    return { status: reply.statusCode, ...reply.json() };
  };
}

test('each point gets the weather of its own time', async (t) => {
  const standIn = await startOpenMeteoStandIn();
  t.after(standIn.close);
  standIn.weatherAt = ({ timeS }) => ({ temperature_2m: new Date(timeS * 1000).getUTCHours() });
  const forecast = await forecastWith({ weatherUrl: standIn.url });
  const fair = { ...ANDORRA, precipPct: 10, windKph: 12.2, condition: 'clear' };
  assert.deepEqual(await forecast([ANDORRA, { ...ANDORRA, offsetS: 7200 }]), {
    status: 200,
    sample: false,
    points: [
      { ...fair, time: '2027-06-05T09:00:00.000Z', tempC: 9 },
      { ...fair, time: '2027-06-05T11:00:00.000Z', tempC: 11 },
    ],
  });
});

test('a failing source is unavailable, is logged without positions, and recovers', async (t) => {
  const logged = t.mock.method(console, 'error', () => {});
  const standIn = await startOpenMeteoStandIn();
  t.after(standIn.close);
  const forecast = await forecastWith({ weatherUrl: standIn.url, sample: true });
  for (const fault of [FAULTS.refusal, FAULTS.failureMidStream]) {
    standIn.fault = fault;
    const { status, error } = await forecast([SAMPLE_TOWN]);
    assert.deepEqual([status, error.code], [503, 'weather_unavailable']);
  }
  assert.deepEqual(
    logged.mock.calls.flatMap((call) => call.arguments),
    ['WEATHER_URL gave no forecast: 400', 'WEATHER_URL gave no forecast: SyntaxError'],
  );
  standIn.fault = null;
  assert.equal((await forecast([SAMPLE_TOWN])).status, 200);
});

test('a forecast with no values at all is unavailable', async (t) => {
  const standIn = await startOpenMeteoStandIn();
  t.after(standIn.close);
  standIn.weatherAt = ({ index }) => (index === 0 ? NO_VALUES : {});
  const forecast = await forecastWith({ weatherUrl: standIn.url });
  assert.equal((await forecast([ANDORRA])).error.code, 'weather_unavailable');
  assert.equal((await forecast([ANDORRA, ANDORRA])).status, 200);
});

test('made-up weather is labelled, and given only inside the loaded sample region', async () => {
  const withSample = await forecastWith({ sample: true });
  const { status, sample } = await withSample([SAMPLE_TOWN]);
  assert.deepEqual([status, sample], [200, true]);
  assert.equal((await withSample([SAMPLE_TOWN, ANDORRA])).status, 503);

  const withRealRoads = await forecastWith({ sample: false });
  assert.equal((await withRealRoads([SAMPLE_TOWN])).status, 503);
  assert.equal((await withRealRoads([ANDORRA])).status, 503);
});

test('a bad request names its field', async () => {
  const forecast = await forecastWith({ sample: true });
  assert.equal((await forecast([])).error.field, 'points');
  assert.equal((await forecast(Array(38).fill(SAMPLE_TOWN))).error.field, 'points');
  assert.equal((await forecast([{ lat: 91, lng: 0 }])).error.field, 'points.0.lat');
  assert.equal((await forecast([SAMPLE_TOWN], '2027-02-30T09:00:00Z')).error.field, 'time');
});

test('no time or offset breaks the endpoint', async () => {
  const forecast = await forecastWith({ sample: true });
  const time = fc.oneof(
    fc.date({ noInvalidDate: true }),
    fc.constant('9999-12-31T23:59:59-23:59'),
    fc.string(),
  );
  await fc.assert(
    fc.asyncProperty(time, fc.double({ min: -1, max: 2e6 }), async (when, offsetS) => {
      const { status } = await forecast([{ ...SAMPLE_TOWN, offsetS }], when);
      assert.ok([200, 400].includes(status));
    }),
    { seed: 5 },
  );
});
