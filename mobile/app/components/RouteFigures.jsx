import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { statusOf } from '../../../core/route.js';
import { useDistanceText } from '../hooks/useDistanceText';
import { formatDuration, formatShare } from '../utils/format';
import { AppText } from './AppText';
import { Figures } from './Figures';

/** Less than this is only the way out of a street and back. */
const MIN_REPEATED_M = 500;

/** In a few words each, what a rider might hold against a build. */
export function useDrawbacks({ repeatedM, turnArounds, notices }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  const drawbacks = [
    repeatedM >= MIN_REPEATED_M && t('route.repeated', { distance: distanceText(repeatedM) }),
    turnArounds.length > 0 && t('route.turnArounds', { count: turnArounds.length }),
    ...notices.map(({ code }) => t(`route.tag.${code}`, { defaultValue: '' })),
  ];
  return [...new Set(drawbacks.filter(Boolean))].join(' · ');
}

export function RouteFigures({ route }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  const { distanceM, durationS, twistyShare } = route.build;
  const drawbacks = useDrawbacks(route.build);
  const isStale = statusOf(route) === 'stale';
  return (
    <View>
      <Figures
        faded={isStale}
        figures={[
          { label: t('route.distance'), value: distanceText(distanceM) },
          { label: t('route.duration'), value: formatDuration(durationS) },
          { label: t('route.twistyShare'), value: formatShare(twistyShare) },
        ]}
      />
      {drawbacks && !isStale ? (
        <AppText testID="drawbacks" variant="label" color="orangeText" maxScale={1.2}>
          {drawbacks}
        </AppText>
      ) : null}
    </View>
  );
}
