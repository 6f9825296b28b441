import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { windIn } from '../../../../core/weather.js';
import { useSettings } from '../../context/SettingsContext';

/** Functions that write weather values in the rider's units. A null is written as unknown. */
export function useWeatherText() {
  const { t } = useTranslation();
  const { units } = useSettings().settings;
  // Britain rides in miles and Celsius.
  const isFahrenheit = units === 'mi' && getLocales()[0].temperatureUnit !== 'celsius';
  const writer = (key, convert) => (value) =>
    value === null ? t('weather.unknown') : t(key, { value: convert(value) });

  return {
    temperature: isFahrenheit
      ? writer('weather.fahrenheit', (celsius) => Math.round(celsius * 1.8 + 32))
      : writer('weather.celsius', Math.round),
    chance: writer('units.percent', Math.round),
    speed: writer(`weather.speed.${units}`, (kph) => windIn(units, kph)),
  };
}
