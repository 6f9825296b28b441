import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { warningsAt } from '../../../../core/weather.js';
import { spacing } from '../../constants/theme';
import { formatDayAndTime } from '../../utils/dates';
import { AppText } from '../AppText';
import { IconBox } from '../Row';
import { useWeatherText } from './useWeatherText';

const ICONS = {
  clear: 'sunny',
  'partly-cloudy': 'partly-sunny',
  cloudy: 'cloudy',
  fog: 'reorder-three',
  drizzle: 'rainy-outline',
  rain: 'rainy',
  'freezing-rain': 'snow-outline',
  snow: 'snow',
  thunder: 'thunderstorm',
  unknown: 'help',
};

export function WeatherRow({ stop, point, showsTime }) {
  const { t } = useTranslation();
  const text = useWeatherText();
  const warnings = warningsAt(point);
  const condition = point.condition ?? 'unknown';

  const fact = (words, isWarning) => (
    <AppText variant={isWarning ? 'label' : 'caption'} color={isWarning ? 'errorText' : 'muted'}>
      {words}
    </AppText>
  );

  return (
    <View accessible testID="weather-point" style={styles.row}>
      <IconBox icon={ICONS[condition]} />
      <View style={styles.words}>
        <AppText variant="strong">{t(`weather.stop.${stop.kind}`, { label: stop.label })}</AppText>
        <View style={styles.facts}>
          {showsTime && fact(formatDayAndTime(point.time))}
          {point.condition && fact(t(`weather.condition.${condition}`))}
        </View>
        <View style={styles.facts}>
          {fact(t('weather.rain', { chance: text.chance(point.precipPct) }), warnings.rain)}
          {fact(t('weather.wind', { speed: text.speed(point.windKph) }), warnings.wind)}
        </View>
      </View>
      <AppText variant={point.tempC === null ? 'caption' : 'heading'}>
        {text.temperature(point.tempC)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  words: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
