import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isUnnamed } from '../../../core/place.js';
import { flatRouteOf, statusOf } from '../../../core/route.js';
import { spacing } from '../constants/theme';
import { useMessages } from '../context/MessagesContext';
import { usePosition } from '../context/PositionContext';
import { useGuidance } from '../context/GuidanceContext';
import { openLocationSettings } from '../ride/locationAccess';
import { feelTap } from '../utils/haptics';
import { stopLetter } from '../utils/places';
import { AppText, TextLimit } from './AppText';
import { Button } from './Button';
import { Chip } from './Chip';

// These buttons never scroll, so they must leave room for what does.
const MAX_TEXT_GROWTH = 1.2;

/** A stop with no name goes by the letter on its pin, or its coordinates would be read aloud. */
function rideOf(route) {
  const flat = flatRouteOf(route);
  const named = ({ place, atM }, index) => ({
    place: isUnnamed(place) ? { ...place, label: stopLetter(index) } : place,
    atM,
  });
  return { ...flat, stops: flat.stops.map(named) };
}

/** Start and Preview ride. Until the route is built, `buildButton` or a reason stands by Start. */
export function RideButtons({ route, buildButton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const messages = useMessages();
  const { permission, locate } = usePosition();
  const { start, preview } = useGuidance();
  const [isStarting, setIsStarting] = useState(false);
  const isBuilt = statusOf(route) === 'built';
  const isDenied = permission === 'denied';

  async function startRide() {
    feelTap();
    setIsStarting(true);
    if (await start(rideOf(route))) navigation.navigate('Ride');
    else locate({ ask: false });
    setIsStarting(false);
  }

  function previewRide() {
    preview(rideOf(route));
    navigation.navigate('Ride');
  }

  const reason = (key) => (
    <AppText variant="caption" color="muted" style={styles.reason}>
      {t(key)}
    </AppText>
  );

  return (
    <TextLimit value={MAX_TEXT_GROWTH}>
      <View style={styles.stack}>
        {isBuilt && isDenied && (
          <View style={styles.row}>
            {reason('ride.needsLocation')}
            <Chip
              role="link"
              label={t('ride.openSettings')}
              onPress={() => openLocationSettings(messages)}
              style={styles.link}
            />
          </View>
        )}
        <View style={styles.row}>
          {isBuilt ? (
            <Button
              kind="secondary"
              label={t('ride.preview')}
              disabled={isStarting}
              onPress={previewRide}
              style={styles.half}
            />
          ) : (
            (buildButton ??
            reason(statusOf(route) === 'stale' ? 'ride.needsRebuild' : 'ride.needsBuild'))
          )}
          <Button
            icon="navigate"
            label={t('ride.start')}
            disabled={!isBuilt || isDenied}
            busy={isStarting}
            onPress={isStarting ? undefined : startRide}
            style={styles.half}
          />
        </View>
      </View>
    </TextLimit>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  reason: { flex: 1, alignSelf: 'center' },
  link: { alignSelf: 'center' },
  half: { flex: 1 },
});
