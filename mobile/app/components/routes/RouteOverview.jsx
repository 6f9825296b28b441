import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { idOf, isRoad, statusOf } from '../../../../core/route.js';
import { palette, radii, shadows, spacing } from '../../constants/theme';
import { useDistanceText } from '../../hooks/useDistanceText';
import { formatDateAndTime } from '../../utils/dates';
import { marksOf } from '../../utils/places';
import { Group } from '../Group';
import { RoadMap } from '../map/RoadMap';
import { useFramedRoute } from '../map/useRouteOnMap';
import { Notice } from '../Notice';
import { RouteFigures } from '../RouteFigures';
import { Row } from '../Row';
import { ScoreBadge } from '../ScoreBadge';

/** More numbers than this would hide the route on a small map. */
const MAX_NUMBERED_PICKS = 6;

/** A still map of a route, over its figures. */
export function RoutePreview({ route }) {
  const { t } = useTranslation();
  const onMap = useFramedRoute(route);
  const isBuilt = statusOf(route) === 'built';
  return (
    <View style={styles.card}>
      <View style={styles.map}>
        <RoadMap
          {...onMap}
          interactive={false}
          numbered={onMap.picks.length <= MAX_NUMBERED_PICKS}
          cover={{ top: spacing.md }}
        />
      </View>
      <View style={styles.figures}>
        {isBuilt ? <RouteFigures route={route} /> : <Notice text={t('routes.needsBuild')} />}
      </View>
    </View>
  );
}

function Options({ plan: { links, order, avoid, departure } }) {
  const { t } = useTranslation();
  const options = [
    t(`route.option.${links}`),
    t(`route.option.${order}`),
    avoid.highways && t('builder.avoidHighways'),
    avoid.tolls && t('builder.avoidTolls'),
    departure && t('route.option.departure', { time: formatDateAndTime(departure) }),
  ];
  return (
    <Row icon="options" label={t('route.options')} detail={options.filter(Boolean).join(' · ')} />
  );
}

/** A route's start, its roads and stops in order, its end, and its options. */
export function RouteStops({ route: { plan } }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  const isOneWay = plan.tripType === 'oneway';
  const marks = marksOf(plan);
  return (
    <Group title={t(`route.${plan.tripType}`)}>
      <Row
        icon="location"
        label={plan.start.label}
        detail={t(isOneWay ? 'routes.start' : 'routes.startAndFinish')}
      />
      {plan.stops.map((stop, index) =>
        isRoad(stop) ? (
          <Row
            key={idOf(stop)}
            leading={<ScoreBadge score={stop.segment.score} />}
            label={`${marks[index]}. ${stop.segment.name}`}
            detail={distanceText(stop.segment.lengthM)}
          />
        ) : (
          <Row
            key={idOf(stop)}
            icon="pin"
            label={`${marks[index]}. ${stop.place.label}`}
            detail={t('builder.stop')}
          />
        ),
      )}
      {isOneWay && <Row icon="flag" label={plan.finish.label} detail={t('routes.finish')} />}
      <Options plan={plan} />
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
