import { once } from 'node:events';
import { createServer } from 'node:http';
import { boundsOverlap } from '../../../core/bounds.js';

const HOUR_S = 3600;

const FAIR_WEATHER = {
  temperature_2m: 18.4,
  precipitation_probability: 10,
  wind_speed_10m: 12.2,
  weather_code: 1,
};

/** The ways in which an Open-Meteo server, or a proxy before it, fails. */
export const FAULTS = {
  refusal: (response) =>
    response.writeHead(400).end('{"error":true,"reason":"Parameter is out of allowed range"}'),
  gatewayError: (response) => response.writeHead(502).end('<h1>Bad Gateway</h1>'),
  failureMidStream: (response) => response.end('[{"hourly":{"time":[1Unexpected error'),
  droppedConnection: (response) => response.destroy(),
  tooFewLocations: (response) => response.end('[]'),
  anotherService: (response) => response.end('{"ok":true}'),
  silence: () => {},
  stalledBody: (response) => response.write('['),
};

export const NO_VALUES = Object.fromEntries(Object.keys(FAIR_WEATHER).map((name) => [name, null]));

/**
 * With no `models`, Open-Meteo picks them by region, and one that is not synced gives nulls. These
 * are roughly the gaps that docs/weather.md's sync list leaves (ForecastapiController.swift).
 */
const GAPS = [
  { name: 'the British Isles', bounds: [-11, 50, 2, 61], values: NO_VALUES },
  { name: 'the Nordic countries', bounds: [4, 54.9, 32, 72], values: NO_VALUES },
  {
    name: 'Benelux to the Alps',
    bounds: [2, 43, 20, 54.9],
    values: { precipitation_probability: null },
  },
];

function gapAt(models, lat, lng) {
  if (models === 'gfs_seamless') return {};
  if (models) return NO_VALUES;
  return GAPS.find(({ bounds }) => boundsOverlap(bounds, [lng, lat, lng, lat]))?.values;
}

function forecastFor(query, weatherAt) {
  const [first, last] = ['start_hour', 'end_hour'].map(
    (name) => Date.parse(`${query.get(name)}Z`) / 1000,
  );
  const time = Array.from({ length: (last - first) / HOUR_S + 1 }, (_, i) => first + i * HOUR_S);
  const locations = query
    .get('latitude')
    .split(',')
    .map((latitude, index) => {
      const longitude = query.get('longitude').split(',')[index];
      const gap = gapAt(query.get('models'), Number(latitude), Number(longitude));
      const hours = time.map((timeS) => ({
        ...FAIR_WEATHER,
        ...weatherAt({ index, timeS }),
        ...gap,
      }));
      const variables = query.get('hourly').split(',');
      const columns = variables.map((name) => [name, hours.map((hour) => hour[name])]);
      return { latitude: Number(latitude), hourly: { time, ...Object.fromEntries(columns) } };
    });
  return locations.length === 1 ? locations[0] : locations;
}

/**
 * A loopback server that speaks Open-Meteo's forecast protocol. Set its `weatherAt({index, timeS})`
 * to change the weather, or its `fault` to one of FAULTS.
 */
export async function startOpenMeteoStandIn() {
  const standIn = { requests: [], weatherAt: () => ({}), fault: null };
  const server = createServer((request, response) => {
    const url = new URL(request.url, standIn.url);
    standIn.requests.push(url);
    if (standIn.fault) standIn.fault(response);
    else response.end(JSON.stringify(forecastFor(url.searchParams, standIn.weatherAt)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  standIn.url = `http://127.0.0.1:${server.address().port}`;
  standIn.close = () => server.close().closeAllConnections();
  return standIn;
}
