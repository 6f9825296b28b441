import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { device } from '../../../testing/device';
import { localForecast } from '../../../testing/localServices';
import { press, renderApp, settle } from '../../../testing/renderApp';
import { routeThrough } from '../../../testing/savedRoutes';
import { ServiceError } from '../../api/http';
import { WeatherAction } from '../builder/WeatherAction';
import { DateTimeField } from './DateTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const DAY_MS = 24 * 3600_000;

async function openWeather(forecast) {
  await renderApp({
    services: { forecast },
    children: <WeatherAction route={await routeThrough()} />,
  });
  await press('Weather');
}

async function leaveIn(days) {
  const departure = new Date(Date.now() + days * DAY_MS);
  fireEvent(screen.getByLabelText('Leaving'), 'valueChange', {}, departure);
  await settle();
  return departure.toISOString();
}

test('wind warns from 50 km/h, and an unknown value is never shown as 0', async () => {
  const unknown = { tempC: null, precipPct: null, windKph: null, condition: null };
  await openWeather(localForecast([{ windKph: 49.9 }, unknown, { windKph: 50 }]));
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
  expect(screen.getByText('Choose a time from now to 14 days ahead.')).toBeTruthy();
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

test('Android asks for the day, then for a time on that day', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = jest.fn();
  await renderApp({
    children: (
      <DateTimeField label="Leaving" valueMs={0} minMs={0} maxMs={9 * DAY_MS} onChange={onChange} />
    ),
  });
  await press(/^Leaving/);
  const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  dialog().onValueChange({}, new Date(DAY_MS));
  expect(dialog()).toMatchObject({ mode: 'time', value: new Date(DAY_MS) });
  dialog().onValueChange({}, new Date(1.5 * DAY_MS));
  expect(onChange.mock.calls).toEqual([[1.5 * DAY_MS]]);
  platform.restore();
});
