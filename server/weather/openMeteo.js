import { z } from 'zod';

const HOUR_S = 3600;
const TIMEOUT_MS = 8000;

/** WMO weather codes, as Open-Meteo uses them. */
const CODES_BY_CONDITION = {
  clear: [0, 1],
  'partly-cloudy': [2],
  cloudy: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  rain: [61, 63, 65, 80, 81, 82],
  'freezing-rain': [56, 57, 66, 67],
  snow: [71, 73, 75, 77, 85, 86],
  thunder: [95, 96, 99],
};

const series = z.array(z.number().nullable());
const hourlySchema = z.object({
  time: z.array(z.number()),
  temperature_2m: series,
  precipitation_probability: series,
  wind_speed_10m: series,
  weather_code: series,
});
const VARIABLES = Object.keys(hourlySchema.shape).filter((name) => name !== 'time');

const conditionOf = (code) =>
  Object.keys(CODES_BY_CONDITION).find((name) => CODES_BY_CONDITION[name].includes(code)) ?? null;

const hourBefore = (timeS) => Math.floor(timeS / HOUR_S) * HOUR_S;
const isoHour = (timeS) => new Date(timeS * 1000).toISOString().slice(0, 16);

function forecastUrl(baseUrl, points) {
  const times = points.map(({ timeS }) => timeS);
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/*$/, '/v1/forecast');
  url.search = new URLSearchParams({
    latitude: points.map(({ lat }) => lat.toFixed(4)),
    longitude: points.map(({ lng }) => lng.toFixed(4)),
    hourly: VARIABLES,
    // Left to choose, Open-Meteo takes a region's own models, whether or not they are synced.
    models: 'gfs_seamless',
    timeformat: 'unixtime',
    wind_speed_unit: 'kmh',
    start_hour: isoHour(hourBefore(Math.min(...times))),
    end_hour: isoHour(hourBefore(Math.max(...times)) + HOUR_S),
  });
  return url;
}

function readingAt(hourly, timeS) {
  const valueAt = (variable, hourS) => hourly[variable][hourly.time.indexOf(hourS)] ?? null;
  const nearestHour = hourBefore(timeS + HOUR_S / 2);
  // The chance of rain covers the hour that ends at its time stamp. The others are instants.
  const chance = valueAt('precipitation_probability', hourBefore(timeS) + HOUR_S);
  return {
    tempC: valueAt('temperature_2m', nearestHour),
    precipPct: chance && Math.round(chance),
    windKph: valueAt('wind_speed_10m', nearestHour),
    condition: conditionOf(valueAt('weather_code', nearestHour)),
  };
}

/** A reading for each of `[{lat, lng, timeS}]`, in one request. Throws on any fault. */
export async function askOpenMeteo(baseUrl, points, { timeoutMs = TIMEOUT_MS } = {}) {
  const response = await fetch(forecastUrl(baseUrl, points), {
    signal: AbortSignal.timeout(timeoutMs),
  });
  const body = await response.text();
  if (!response.ok) throw Object.assign(new Error('No forecast'), { status: response.status });
  // One location comes as an object, and several as an array.
  const locations = z
    .array(z.object({ hourly: hourlySchema }))
    .length(points.length)
    .parse([JSON.parse(body)].flat());
  return locations.map(({ hourly }, i) => readingAt(hourly, points[i].timeS));
}
