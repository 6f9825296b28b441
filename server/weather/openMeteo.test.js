import assert from 'node:assert/strict';
import { test } from 'node:test';
import { askOpenMeteo } from './openMeteo.js';
import { FAULTS, startOpenMeteoStandIn } from './testing/openMeteoStandIn.js';

const at = (clock, lat = 42.5) => ({
  lat,
  lng: 1.5,
  timeS: Date.parse(`2027-06-05T${clock}Z`) / 1000,
});

async function standInFor(t, behaviour) {
  const standIn = Object.assign(await startOpenMeteoStandIn(), behaviour);
  t.after(standIn.close);
  return standIn;
}

test('all points go in one request, under the base path, for the hours that they span', async (t) => {
  const { url, requests } = await standInFor(t);
  await askOpenMeteo(`${url}/meteo/`, [at('09:10'), at('23:40', 1e-7)]);
  assert.deepEqual(
    requests.map(({ pathname }) => pathname),
    ['/meteo/v1/forecast'],
  );
  assert.deepEqual(Object.fromEntries(requests[0].searchParams), {
    latitude: '42.5000,0.0000',
    longitude: '1.5000,1.5000',
    hourly: 'temperature_2m,precipitation_probability,wind_speed_10m,weather_code',
    models: 'gfs_seamless',
    timeformat: 'unixtime',
    wind_speed_unit: 'kmh',
    start_hour: '2027-06-05T09:00',
    end_hour: '2027-06-06T00:00',
  });
});

test('a single point is read too', async (t) => {
  const { url } = await standInFor(t);
  assert.deepEqual(await askOpenMeteo(url, [at('09:00')]), [
    { tempC: 18.4, precipPct: 10, windKph: 12.2, condition: 'clear' },
  ]);
});

test('the Alps, Britain and Norway have a chance of rain', async (t) => {
  const { url } = await standInFor(t, { weatherAt: () => ({ precipitation_probability: 80 }) });
  const passes = [
    [46.53, 10.45],
    [54.4, -3.2],
    [62.45, 7.67],
  ].map(([lat, lng]) => ({ ...at('09:00'), lat, lng }));
  const readings = await askOpenMeteo(url, passes);
  assert.deepEqual(
    readings.map(({ precipPct }) => precipPct),
    [80, 80, 80],
  );
});

test('temperature is of the nearest hour, and rain of the hour being ridden', async (t) => {
  const weatherAt = ({ timeS }) => {
    const hour = new Date(timeS * 1000).getUTCHours();
    return { temperature_2m: hour, precipitation_probability: hour };
  };
  const { url } = await standInFor(t, { weatherAt });
  const readings = await askOpenMeteo(url, [at('09:00'), at('09:29'), at('11:31')]);
  assert.deepEqual(
    readings.map(({ tempC }) => tempC),
    [9, 9, 12],
  );
  assert.deepEqual(
    readings.map(({ precipPct }) => precipPct),
    [10, 10, 12],
  );
});

test('unknown values stay unknown, and zeros stay zeros', async (t) => {
  const weatherAt = ({ index }) => {
    const value = [null, 0][index];
    return {
      temperature_2m: value,
      precipitation_probability: value,
      wind_speed_10m: value,
      weather_code: value,
    };
  };
  const { url } = await standInFor(t, { weatherAt });
  assert.deepEqual(await askOpenMeteo(url, [at('09:00'), at('09:00')]), [
    { tempC: null, precipPct: null, windKph: null, condition: null },
    { tempC: 0, precipPct: 0, windKph: 0, condition: 'clear' },
  ]);
});

test('weather codes become conditions', async (t) => {
  const codes = [2, 3, 48, 53, 57, 65, 67, 82, 86, 99, 42];
  const { url } = await standInFor(t, {
    weatherAt: ({ index }) => ({ weather_code: codes[index] }),
  });
  const readings = await askOpenMeteo(
    url,
    codes.map(() => at('09:00')),
  );
  assert.equal(
    readings.map(({ condition }) => String(condition)).join(' '),
    'partly-cloudy cloudy fog drizzle freezing-rain rain freezing-rain rain snow thunder null',
  );
});

for (const [name, fault] of Object.entries(FAULTS)) {
  test(`${name} is an error, never a forecast`, async (t) => {
    const { url } = await standInFor(t, { fault });
    await assert.rejects(askOpenMeteo(url, [at('09:00'), at('10:00')], { timeoutMs: 300 }));
  });
}
