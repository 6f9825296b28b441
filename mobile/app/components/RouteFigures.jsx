import { useTranslation } from 'react-i18next';
import { statusOf } from '../../../core/route.js';
import { useDistanceText } from '../hooks/useDistanceText';
import { formatDuration, formatShare } from '../utils/format';
import { Figures } from './Figures';

export function RouteFigures({ route }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  return (
    <Figures
      faded={statusOf(route) === 'stale'}
      figures={[
        { label: t('route.distance'), value: distanceText(route.build.distanceM) },
        { label: t('route.duration'), value: formatDuration(route.build.durationS) },
        { label: t('route.twistyShare'), value: formatShare(route.build.twistyShare) },
      ]}
    />
  );
}
