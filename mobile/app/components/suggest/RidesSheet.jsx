import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { endsBlocker } from '../../../../core/building.js';
import { MAX_RIDE_HOURS, MIN_RIDE_HOURS } from '../../../../core/limits.js';
import { palette, spacing } from '../../constants/theme';
import { useMessages } from '../../context/MessagesContext';
import { useSettings } from '../../context/SettingsContext';
import { AppText } from '../AppText';
import { useProblemText } from '../builder/useProblemText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { FittedSheet } from '../FittedSheet';
import { RoundButton } from '../RoundButton';
import { Rides } from './Rides';

const FIRST_HOURS = 2;
const HOURS = Array.from(
  { length: MAX_RIDE_HOURS - MIN_RIDE_HOURS + 1 },
  (_, i) => MIN_RIDE_HOURS + i,
);

/**
 * Asks for the riding time, then offers rides that keep all of `route`. `onShow` hears the RoadMap
 * props of the one in view, or null, and `onChoose` the one taken, as a built route.
 */
export function RidesSheet({ route, title, intro, isFilling, onShow, onChoose, ...sheet }) {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const { toast } = useMessages();
  const problemText = useProblemText();
  const { rideHours = FIRST_HOURS } = settings;
  // The route as it was when asked for, since the map and the device move on.
  const [asked, setAsked] = useState(null);

  function ask(changes) {
    const next = { route, page: 0, ...asked, ...changes };
    const code = endsBlocker(next.route.plan);
    changeSettings({ rideHours: next.hours });
    if (code) toast(problemText(next.route.plan, { code }));
    else setAsked(next);
  }

  return (
    <FittedSheet {...sheet}>
      <View testID="suggest-sheet" style={styles.sheet}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          {asked && (
            <Chip
              icon="time-outline"
              label={t('suggest.hoursShort', { count: asked.hours })}
              aria-label={t('suggest.changeTime', { count: asked.hours })}
              onPress={() => setAsked(null)}
            />
          )}
          <RoundButton
            kind="filled"
            icon="close"
            color={palette.text}
            label={t('common.close')}
            onPress={sheet.onClose}
          />
        </View>
        {asked ? (
          <Rides
            key={`${asked.hours} ${asked.page}`}
            asked={asked}
            isFilling={isFilling}
            onAsk={ask}
            onBack={() => setAsked(null)}
            onShow={onShow}
            onChoose={onChoose}
          />
        ) : (
          <>
            <AppText variant="caption" color="muted">
              {intro}
            </AppText>
            <View role="radiogroup" aria-label={t('route.duration')} style={styles.hours}>
              {HOURS.map((hours) => (
                <Chip
                  key={hours}
                  role="radio"
                  label={t('suggest.hoursShort', { count: hours })}
                  aria-label={t('suggest.hours', { count: hours })}
                  checked={hours === rideHours}
                  onPress={() => ask({ hours })}
                  style={styles.hour}
                />
              ))}
            </View>
            <Button
              icon="sparkles"
              label={t('suggest.find', { count: rideHours })}
              onPress={() => ask({ hours: rideHours })}
            />
          </>
        )}
      </View>
    </FittedSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  hours: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  hour: { flexGrow: 1, flexBasis: '20%' },
});
