import { fireEvent, screen } from '@testing-library/react-native';
import { openDraft, status } from '../../../testing/builderSteps';
import { device } from '../../../testing/device';
import { localForecast } from '../../../testing/localServices';
import { press, settle } from '../../../testing/renderApp';
import { routeThrough } from '../../../testing/savedRoutes';
import { ServiceError } from '../../api/http';

const DAY_MS = 24 * 3600_000;
const UNKNOWN = { tempC: null, precipPct: null, windKph: null, condition: null };

async function openWeather(forecast) {
  const app = await openDraft(routeThrough(), { forecast });
  await press('Weather');
  return app;
}

/** Turns the wheels of the iPhone's picker in the Weather sheet. */
async function leaveIn(days) {
  const timestamp = Date.now() + days * DAY_MS;
  fireEvent.press(screen.getAllByRole('radio', { name: 'Later' })[0]);
  const [picker] = screen.getAllByLabelText('Departure time');
  fireEvent(picker, 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
  await settle();
  return new Date(timestamp).toISOString();
}

test('the departure and "At the time I get there" outlast an edit and a rebuild', async () => {
  const forecast = jest.fn(localForecast());
  const { route } = await openWeather(forecast);
  const departure = await leaveIn(2);
  await press('At the time I get there', 'switch');
  await press('Close');
  expect(route.mock.lastCall[1].departure).toBe(departure);
  expect(route.mock.lastCall[0].some(({ either }) => either)).toBe(false);
  expect(status()).toBe('Built');

  await press('Reverse');
  await press('Build');
  await press('Weather');
  const [points, time] = forecast.mock.lastCall;
  expect([time, points.at(-1).offsetS > 0]).toEqual([departure, true]);
});

test('a time that has passed is refused', async () => {
  await openWeather(localForecast());
  await leaveIn(-1);
  expect(screen.getByText('Choose a time from now to a year ahead.')).toBeTruthy();
});

test.each([
  ['no values at all', localForecast(Array(4).fill(UNKNOWN))],
  ['no points', async () => ({})],
])('a forecast with %s is unavailable', async (name, forecast) => {
  await openWeather(forecast);
  expect(screen.getByText('Weather unavailable')).toBeTruthy();
  expect(screen.queryByTestId('weather-point')).toBeNull();
});

test('wind warns from 50 km/h, and an unknown value is never shown as 0', async () => {
  await openWeather(localForecast([{ windKph: 49.9 }, UNKNOWN, { windKph: 50 }]));
  const points = screen.getAllByTestId('weather-point');
  expect(points[0]).toHaveTextContent(/Wind 49 km\/h/);
  expect(points[1]).toHaveTextContent('CorkscrewRain unknownWind unknownunknown');
  expect(screen.getByText('Wind warning: up to 50 km/h.')).toBeTruthy();
});

test('miles bring mph and Fahrenheit', async () => {
  device.region = 'US';
  await openWeather(localForecast());
  expect(screen.getAllByTestId('weather-point')[0]).toHaveTextContent(/Wind 7 mph64°F/);
});

test('sample weather is labelled, and not credited to a source', async () => {
  await openWeather(async (...request) => ({
    ...(await localForecast()(...request)),
    sample: true,
  }));
  expect(screen.getByText(/^Sample weather/)).toBeTruthy();
  expect(screen.queryByText(/Open-Meteo/)).toBeNull();
});

test('a slow reply for an earlier choice of time is not shown', async () => {
  let answerLate;
  const late = (...request) =>
    new Promise(
      (resolve) => (answerLate = () => resolve(localForecast([{ tempC: -5 }])(...request))),
    );
  const forecast = jest.fn(localForecast()).mockImplementationOnce(late);
  await openWeather(forecast);
  const time = await leaveIn(2);
  answerLate();
  await settle();
  expect(forecast.mock.lastCall[1]).toBe(time);
  expect(screen.getAllByText('18°C')).toHaveLength(4);

  await leaveIn(15);
  expect(screen.getByText('The forecast reaches only 14 days ahead.')).toBeTruthy();
  expect(screen.queryByTestId('weather-point')).toBeNull();
});

test('a server that cannot be reached is named, and can be tried again', async () => {
  await openWeather(
    jest.fn(localForecast()).mockRejectedValueOnce(new ServiceError({ code: 'unreachable' })),
  );
  expect(screen.getByText('Weather unavailable')).toBeTruthy();
  expect(screen.getByText(/^Can't reach the server/)).toBeTruthy();
  await press('Try again');
  expect(screen.getAllByTestId('weather-point')).toHaveLength(4);
});
