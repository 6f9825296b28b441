import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_FORECAST_DAYS_AHEAD } from '../../../../core/limits.js';
import { buildFits } from '../../../../core/route.js';
import {
  forecastRequestFor,
  isForecastable,
  latestDepartureMs,
  weatherStopsOf,
} from '../../../../core/weather.js';
import { palette, spacing } from '../../constants/theme';
import { describeFailure } from '../../utils/format';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { ModalSheet } from '../ModalSheet';
import { Notice } from '../Notice';
import { Toggle } from '../Toggle';
import { DateTimeField } from './DateTimeField';
import { Forecast } from './Forecast';
import { useForecast } from './useForecast';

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

/** `timing` is `{ departureMs, onArrival }`. */
export function WeatherSheet({ route, timing, onTiming, onClose }) {
  const { t } = useTranslation();
  const [nowMs] = useState(Date.now);
  const { departureMs } = timing;
  const isBuilt = buildFits(route);
  const onArrival = timing.onArrival && isBuilt;

  const stops = useMemo(() => weatherStopsOf(route), [route]);
  const request = useMemo(
    () =>
      isForecastable(departureMs, nowMs)
        ? forecastRequestFor(stops, new Date(departureMs).toISOString(), onArrival)
        : null,
    [stops, departureMs, nowMs, onArrival],
  );
  const { reply, error, retry } = useForecast(request);

  return (
    <ModalSheet tall title={t('weather.title')} onClose={onClose}>
      <View style={styles.departure}>
        <AppText variant="strong">{t('weather.departure')}</AppText>
        <DateTimeField
          label={t('weather.departure')}
          valueMs={departureMs}
          minMs={nowMs}
          maxMs={latestDepartureMs(nowMs)}
          onChange={(chosenMs) => onTiming({ ...timing, departureMs: chosenMs })}
        />
      </View>
      {!request && (
        <Notice tone="error" text={t('weather.outOfRange', { days: MAX_FORECAST_DAYS_AHEAD })} />
      )}
      {isBuilt && (
        <Toggle
          label={t('weather.onArrival')}
          value={onArrival}
          onChange={(isOn) => onTiming({ ...timing, onArrival: isOn })}
        />
      )}
      {request && !reply && !error && <ActivityIndicator color={palette.orange} />}
      {error && <ForecastFailure error={error} onRetry={retry} />}
      {reply && <Forecast stops={stops} {...reply} showsTimes={onArrival} />}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  departure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
