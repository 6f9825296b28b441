import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { metresPer } from '../../../../core/units.js';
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
    // Rounded down, so that a wind under the warning limit never reads as the limit.
    speed: writer(`weather.speed.${units}`, (kph) => Math.floor((kph * 1000) / metresPer(units))),
  };
}
