import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ridingSecondsOf } from '../../../../core/guidance/summary.js';
import { palette, sizes, spacing } from '../../constants/theme';
import { useSettings } from '../../context/SettingsContext';
import { useDistanceText } from '../../hooks/useDistanceText';
import { formatDuration } from '../../utils/format';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Figures } from '../Figures';
import { RoundButton } from '../RoundButton';
import { RideCard } from './RideCard';

// The device's own locale decides between 12 and 24 hours.
const CLOCK = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

const roadsFigure = (t, { picks }, { visitedCount }) => ({
  label: t('ride.roads'),
  value: t('ride.roadCount', { done: visitedCount, all: picks.length }),
});

/** Where the rider is, what is left, and the controls. */
export function RidePanel({ session, summary, onSkip, onEnd }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  const { settings, changeSettings } = useSettings();
  return (
    <RideCard>
      <View style={styles.facts}>
        <AppText testID="street" variant="strong" color="muted" numberOfLines={1}>
          {session.offRoute ? t('ride.awayFromRoute') : summary.street || t('ride.unnamedRoad')}
        </AppText>
        <Figures
          faded={session.offRoute}
          figures={[
            { label: t('ride.remaining'), value: distanceText(summary.remainingM) },
            { label: t('ride.eta'), value: CLOCK.format(Date.now() + summary.remainingS * 1000) },
            roadsFigure(t, session, summary),
          ]}
        />
      </View>
      <View style={styles.controls}>
        <RoundButton
          kind="filled"
          role="switch"
          aria-checked={!settings.voice}
          icon={settings.voice ? 'volume-high' : 'volume-mute'}
          color={settings.voice ? palette.orange : palette.muted}
          label={t('ride.mute')}
          onPress={() => changeSettings({ voice: !settings.voice })}
          style={styles.round}
        />
        {summary.skipChoices.length > 0 && (
          <Button kind="plain" label={t('ride.skip')} onPress={onSkip} style={styles.button} />
        )}
        <Button kind="danger" label={t('ride.end')} onPress={onEnd} style={styles.button} />
      </View>
    </RideCard>
  );
}

/** What was ridden, once the rider has arrived or ended the ride. */
export function SummaryPanel({ session, summary, isPreview, onDone }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  const { route, riddenM } = session;
  // A preview runs at any pace, so its time is what the route's own pace would give.
  const seconds = isPreview
    ? (route.durationS * riddenM) / route.distanceM
    : ridingSecondsOf(session);
  return (
    <RideCard>
      <View style={styles.facts}>
        <Figures
          figures={[
            { label: t('route.distance'), value: distanceText(riddenM) },
            { label: t('route.duration'), value: formatDuration(seconds) },
            roadsFigure(t, session, summary),
          ]}
        />
      </View>
      <Button label={t('ride.done')} onPress={onDone} style={{ minHeight: sizes.glove }} />
    </RideCard>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 2, paddingHorizontal: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  round: { width: sizes.glove, height: sizes.glove },
  button: { flexGrow: 1, minHeight: sizes.glove },
});
