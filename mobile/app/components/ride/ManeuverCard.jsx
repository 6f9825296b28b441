import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../constants/theme';
import { useDistanceText } from '../../hooks/useDistanceText';
import { instructionOf } from '../../ride/wording';
import { AppText } from '../AppText';
import { RideCard } from './RideCard';

const MANEUVER_ICONS = {
  depart: 'navigation',
  continue: 'straight',
  'slight-left': 'turn-slight-left',
  left: 'turn-left',
  'sharp-left': 'turn-sharp-left',
  'slight-right': 'turn-slight-right',
  right: 'turn-right',
  'sharp-right': 'turn-sharp-right',
  'keep-left': 'fork-left',
  'keep-right': 'fork-right',
  merge: 'merge',
  // The icons for roundabouts all point to one exit, which may not be the one to take.
  roundabout: 'loop',
  'exit-roundabout': 'outbound',
  'turn-around': 'u-turn-left',
  ferry: 'directions-boat',
  arrive: 'sports-score',
};

const NOW_M = 15;

function useWords({ state, offRoute, online, failure, rerouteCount }, { maneuver, maneuverInM }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  if (state === 'arrived') return { icon: 'sports-score', title: t('ride.arrived') };
  if (offRoute && state === 'rerouting') {
    return { icon: 'alt-route', title: t('ride.recalculating'), detail: t('ride.findingWay') };
  }
  if (offRoute) {
    const reason = !online ? 'ride.waitsForNetwork' : failure ? 'ride.retrying' : 'ride.findingWay';
    return { icon: 'wrong-location', title: t('ride.offRoute'), detail: t(reason) };
  }
  // A re-route's line has a departure too, but by then the rider is under way.
  const now = t(maneuver.type === 'depart' && rerouteCount === 0 ? 'ride.setOff' : 'ride.now');
  return {
    icon: MANEUVER_ICONS[maneuver.type],
    title: maneuverInM < NOW_M ? now : distanceText(maneuverInM),
    detail: instructionOf(maneuver),
    isManeuver: true,
  };
}

/** The next maneuver and its distance, or what has taken its place. */
export function ManeuverCard({ session, summary }) {
  const { icon, title, detail, isManeuver } = useWords(session, summary);
  return (
    <RideCard testID="maneuver" style={styles.card}>
      <View style={styles.sign}>
        <MaterialIcons aria-hidden name={icon} size={52} color={palette.orangeText} />
      </View>
      <View style={styles.words}>
        <AppText role="heading" variant={isManeuver ? 'display' : 'title'}>
          {title}
        </AppText>
        {detail && (
          <AppText variant={isManeuver ? 'heading' : 'strong'} numberOfLines={4}>
            {detail}
          </AppText>
        )}
      </View>
    </RideCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  sign: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: palette.tint,
  },
  words: { flex: 1 },
});
