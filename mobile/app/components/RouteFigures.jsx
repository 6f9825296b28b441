import { useTranslation } from 'react-i18next';
import { useDistanceText } from '../hooks/useDistanceText';
import { formatDuration, formatShare } from '../utils/format';
import { Figures } from './Figures';

export function RouteFigures({ route }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  return (
    <Figures
      faded={route.status === 'stale'}
      figures={[
        { label: t('route.distance'), value: distanceText(route.distanceM) },
        { label: t('route.duration'), value: formatDuration(route.durationS) },
        { label: t('route.twistyShare'), value: formatShare(route.twistyShare) },
      ]}
    />
  );
}
