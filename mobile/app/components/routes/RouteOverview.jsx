import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { decodeLine } from '../../../../core/polyline.js';
import { flatRouteOf } from '../../../../core/route.js';
import { palette, radii, shadows, spacing } from '../../constants/theme';
import { useDistanceText } from '../../hooks/useDistanceText';
import { Group } from '../Group';
import { endMarkersOf, focusOnRoute } from '../map/framing';
import { RoadMap } from '../map/RoadMap';
import { Notice } from '../Notice';
import { RouteFigures } from '../RouteFigures';
import { Row } from '../Row';
import { ScoreBadge } from '../ScoreBadge';

/** More numbers than this would hide the route on a small map. */
const MAX_NUMBERED_PICKS = 6;

/** A still map of a route, over its figures. */
export function RoutePreview({ route: saved }) {
  const { t } = useTranslation();
  const route = useMemo(() => flatRouteOf(saved), [saved]);
  const isBuilt = route.status === 'built';
  const line = useMemo(() => (isBuilt ? decodeLine(route.polyline) : []), [route, isBuilt]);
  const focus = useMemo(() => focusOnRoute(route, line), [route, line]);
  return (
    <View style={styles.card}>
      <View style={styles.map}>
        <RoadMap
          interactive={false}
          picks={route.segments}
          numbered={route.segments.length <= MAX_NUMBERED_PICKS}
          cover={{ top: spacing.md }}
          routeLine={line}
          markers={endMarkersOf(route)}
          focus={focus}
        />
      </View>
      <View style={styles.figures}>
        {isBuilt ? <RouteFigures route={saved} /> : <Notice text={t('routes.needsBuild')} />}
      </View>
    </View>
  );
}

/** A route's start, its roads in order, and its end. */
export function RouteStops({ route: saved }) {
  const route = flatRouteOf(saved);
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  const isOneWay = route.tripType === 'oneway';
  return (
    <Group title={t(`route.${route.tripType}`)}>
      <Row
        icon="location"
        label={route.origin.label}
        detail={t(isOneWay ? 'routes.start' : 'routes.startAndFinish')}
      />
      {route.segments.map(({ id, name, score, lengthM }, index) => (
        <Row
          key={id}
          leading={<ScoreBadge score={score} />}
          label={`${index + 1}. ${name}`}
          detail={distanceText(lengthM)}
        />
      ))}
      {isOneWay && <Row icon="flag" label={route.destination.label} detail={t('routes.finish')} />}
    </Group>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: palette.white,
    ...shadows.card,
  },
  map: { height: 220, pointerEvents: 'none' },
  figures: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
