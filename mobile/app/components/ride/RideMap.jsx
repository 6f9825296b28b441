import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { pointOf } from '../../../../core/geometry.js';
import { riderOf, wayThrough } from '../../../../core/guidance/summary.js';
import { sizes, spacing } from '../../constants/theme';
import { stopLetter } from '../../utils/places';
import { endMarkersOf } from '../map/framing';
import { LayerButton } from '../map/LayerButton';
import { RoadMap } from '../map/RoadMap';
import { RoundButton } from '../RoundButton';

const RIDING_ZOOM = 16;
/** Further out, so that the line to get back to stays in view. */
const ASTRAY_ZOOM = 15;

const RIDER_HEIGHT_SHARE = 0.7;
const BEHIND_RIDER = 64;

/** The map centres on what is left uncovered, so more is covered to put the rider low in view. */
function withRiderLow(cover, height) {
  const { top = 0, bottom = 0 } = cover;
  const below = Math.max(BEHIND_RIDER, height * (1 - RIDER_HEIGHT_SHARE) - bottom);
  return { ...cover, top: Math.max(top, height - bottom - 2 * below) };
}

/** The map, which follows the rider until it is moved by hand. */
export function RideMap({ session, cover }) {
  const { t } = useTranslation();
  const { route, course, picks, offRoute, currentManeuver } = session;
  const [isFollowing, setIsFollowing] = useState(true);
  const { height } = useWindowDimensions();
  const { lat, lng, heading } = riderOf(session);

  const zoom = offRoute ? ASTRAY_ZOOM : RIDING_ZOOM;
  const focus = useMemo(
    () => (isFollowing ? { centre: { lat, lng }, heading, zoom } : null),
    [isFollowing, lat, lng, heading, zoom],
  );

  const turnLine = useMemo(() => wayThrough(course, currentManeuver), [course, currentManeuver]);

  // Picks change with every fix, but the roads to draw only when one is skipped.
  const skipped = picks.map(({ status }) => Number(status === 'skipped')).join('');
  const roads = useMemo(
    () => route.segments.filter((_, i) => skipped[i] === '0'),
    [route, skipped],
  );

  const stopMarkers = session.stops.flatMap(({ status }, i) =>
    status === 'skipped'
      ? []
      : { kind: 'stop', text: stopLetter(i), ...pointOf(route.stops[i].place) },
  );

  return (
    <>
      <RoadMap
        picks={roads}
        routeLine={course.line}
        turnLine={offRoute ? null : turnLine}
        markers={[...endMarkersOf(route), ...stopMarkers, { kind: 'rider', lat, lng, heading }]}
        focus={focus}
        cover={offRoute ? cover : withRiderLow(cover, height)}
        onRiderMove={() => setIsFollowing(false)}
      />
      <View style={[styles.buttons, { bottom: (cover.bottom ?? 0) + spacing.xl }]}>
        {!isFollowing && (
          <RoundButton
            icon="navigate"
            label={t('ride.recentre')}
            onPress={() => setIsFollowing(true)}
            style={styles.recentre}
          />
        )}
        <LayerButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: spacing.gutter,
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  recentre: { width: sizes.glove, height: sizes.glove },
});
