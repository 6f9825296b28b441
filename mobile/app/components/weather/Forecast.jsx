import { useTranslation } from 'react-i18next';
import { warningsAt } from '../../../../core/weather.js';
import { AppText } from '../AppText';
import { Group } from '../Group';
import { Notice } from '../Notice';
import { useWeatherText } from './useWeatherText';
import { WeatherRow } from './WeatherRow';

/** The warning banner, a row for each stop, and whose weather it is. */
export function Forecast({ stops, points, sample, showsTimes }) {
  const { t } = useTranslation();
  const text = useWeatherText();
  const worst = (field) => Math.max(...points.map((point) => point[field] ?? 0));
  const [precipPct, windKph] = [worst('precipPct'), worst('windKph')];
  const { rain, wind } = warningsAt({ precipPct, windKph });
  const warnings = [
    rain && t('weather.rainWarning', { chance: text.chance(precipPct) }),
    wind && t('weather.windWarning', { speed: text.speed(windKph) }),
  ].filter(Boolean);

  return (
    <>
      {warnings.length > 0 && <Notice tone="error" icon="warning" text={warnings.join(' ')} />}
      {sample && <Notice text={t('weather.sample')} />}
      <Group>
        {stops.map((stop, index) => (
          <WeatherRow key={index} stop={stop} point={points[index]} showsTime={showsTimes} />
        ))}
      </Group>
      {!sample && (
        <AppText variant="caption" color="muted" centred>
          {t('about.weather.credit')}
        </AppText>
      )}
    </>
  );
}
