import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { MAX_FORECAST_DAYS_AHEAD } from '../../../../core/limits.js';
import { buildFits, departureOf } from '../../../../core/route.js';
import {
  forecastRequestFor,
  hasValues,
  isForecastable,
  weatherStopsOf,
} from '../../../../core/weather.js';
import { ServiceError } from '../../api/http';
import { palette } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { describeFailure } from '../../utils/format';
import { AppText } from '../AppText';
import { DepartureField } from '../builder/DepartureField';
import { Chip } from '../Chip';
import { ModalSheet } from '../ModalSheet';
import { Notice } from '../Notice';
import { Toggle } from '../Toggle';
import { Forecast } from './Forecast';

/** The query for a forecast. A null request waits. */
function useForecast(request) {
  const { forecast } = useServices();

  async function ask() {
    const reply = await forecast(request.points, request.time);
    const isWhole = reply.points?.length === request.points.length;
    if (!isWhole || !reply.points.some(hasValues)) throw new ServiceError({ code: 'unavailable' });
    return reply;
  }

  return useQuery({ queryKey: ['forecast', request], queryFn: request ? ask : skipToken });
}

function ForecastFailure({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="warning"
        icon="cloud-offline"
        text={t(error.code === 'offline' ? 'failure.offline' : 'weather.unavailable')}
      />
      {['unreachable', 'timeout'].includes(error.code) && (
        <AppText variant="caption" color="muted">
          {describeFailure(error)}
        </AppText>
      )}
      <Chip icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </>
  );
}

/** The forecast along the draft, for its departure. */
export function WeatherSheet({ route, onClose }) {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const [nowMs] = useState(Date.now);
  const time = departureOf(route.plan, nowMs) ?? new Date(nowMs).toISOString();
  const hasTimes = buildFits(route);
  const onArrival = hasTimes && Boolean(settings.weatherOnArrival);

  const stops = useMemo(() => weatherStopsOf(route), [route]);
  const isInReach = isForecastable(Date.parse(time), nowMs);
  const { data, error, isLoading, refetch } = useForecast(
    isInReach ? forecastRequestFor(stops, time, onArrival) : null,
  );

  return (
    <ModalSheet tall title={t('weather.title')} onClose={onClose}>
      <DepartureField />
      {hasTimes && (
        <Toggle
          label={t('weather.onArrival')}
          value={onArrival}
          onChange={(weatherOnArrival) => changeSettings({ weatherOnArrival })}
        />
      )}
      {!isInReach && <Notice text={t('weather.outOfRange', { days: MAX_FORECAST_DAYS_AHEAD })} />}
      {isLoading && <ActivityIndicator color={palette.orange} />}
      {error && !data && <ForecastFailure error={error} onRetry={() => refetch()} />}
      {data && <Forecast stops={stops} {...data} showsTimes={onArrival} />}
    </ModalSheet>
  );
}
