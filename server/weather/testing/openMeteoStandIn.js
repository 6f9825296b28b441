import { once } from 'node:events';
import { createServer } from 'node:http';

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

function forecastFor(query, weatherAt) {
  const [first, last] = ['start_hour', 'end_hour'].map(
    (name) => Date.parse(`${query.get(name)}Z`) / 1000,
  );
  const time = Array.from({ length: (last - first) / HOUR_S + 1 }, (_, i) => first + i * HOUR_S);
  const locations = query
    .get('latitude')
    .split(',')
    .map((latitude, index) => {
      const hours = time.map((timeS) => ({ ...FAIR_WEATHER, ...weatherAt({ index, timeS }) }));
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
