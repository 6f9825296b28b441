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
  stop: 'place',
  arrive: 'sports-score',
};

const NOW_M = 15;

const LOST_CODES = ['origin_off_road', 'origin_cut_off'];

function whyOffRoute({ online, failure }) {
  if (!online) return 'ride.waitsForNetwork';
  if (!failure) return 'ride.findingWay';
  return LOST_CODES.includes(failure.code) ? 'ride.farFromRoad' : 'ride.retrying';
}

function useWords(session, { maneuver, maneuverInM, isBarred, stillOnLine }) {
  const { state, offRoute, failure, rerouteCount } = session;
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  if (state === 'arrived') return { icon: 'sports-score', title: t('ride.arrived') };
  if (state === 'ended') return { icon: 'flag', title: t('ride.ended') };
  // The reason for a failure stays up while the request is made again.
  if (offRoute && state === 'rerouting' && !failure) {
    return { icon: 'alt-route', title: t('ride.recalculating'), detail: t('ride.findingWay') };
  }
  if (offRoute) {
    return { icon: 'wrong-location', title: t('ride.offRoute'), detail: t(whyOffRoute(session)) };
  }
  if (isBarred && stillOnLine) return { icon: 'block', title: t('ride.roadClosed') };
  if (isBarred) {
    return { icon: 'alt-route', title: t('ride.recalculating'), detail: t('ride.findingWayRound') };
  }
  // A re-route's line has a departure too, but by then the rider is under way.
  const now = t(maneuver.type === 'depart' && rerouteCount === 0 ? 'ride.setOff' : 'ride.now');
  return {
    icon: MANEUVER_ICONS[maneuver.type],
    exit: maneuver.exit,
    title: maneuverInM < NOW_M ? now : distanceText(maneuverInM),
    detail: instructionOf(maneuver),
    isManeuver: true,
  };
}

/** The next maneuver and its distance, or what has taken its place. */
export function ManeuverCard({ session, summary }) {
  const { icon, exit, title, detail, isManeuver } = useWords(session, summary);
  return (
    <RideCard testID="maneuver" style={styles.card}>
      <View style={styles.sign}>
        {exit ? (
          <View aria-hidden style={styles.ring}>
            <AppText testID="exit" variant="display" color="orangeText" maxScale={1}>
              {exit}
            </AppText>
          </View>
        ) : (
          <MaterialIcons aria-hidden name={icon} size={52} color={palette.orangeText} />
        )}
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
  ring: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 5,
    borderColor: palette.orangeText,
  },
  words: { flex: 1 },
});
