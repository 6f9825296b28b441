import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { riderOf, wayThrough } from '../../../../core/guidance/summary.js';
import { sizes, spacing } from '../../constants/theme';
import { endMarkersOf } from '../map/framing';
import { LayerButton } from '../map/LayerButton';
import { RoadMap } from '../map/RoadMap';
import { RoundButton } from '../RoundButton';

const RIDING_ZOOM = 16;
/** Further out, so that the line to get back to stays in view. */
const ASTRAY_ZOOM = 15;

/** The map, which follows the rider until it is moved by hand. */
export function RideMap({ session, cover }) {
  const { t } = useTranslation();
  const { route, course, picks, offRoute, currentManeuver } = session;
  const [isFollowing, setIsFollowing] = useState(true);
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

  return (
    <>
      <RoadMap
        picks={roads}
        routeLine={course.line}
        turnLine={offRoute ? null : turnLine}
        markers={[...endMarkersOf(route), { kind: 'rider', lat, lng, heading }]}
        focus={focus}
        cover={cover}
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
