import { useTranslation } from 'react-i18next';
import { useDistanceText } from '../../hooks/useDistanceText';
import { formatDate } from '../../utils/dates';
import { Row } from '../Row';

const ICONS = { roundtrip: 'sync', oneway: 'arrow-forward' };

/** A saved route's name, type, distance and date. */
export function RouteRow({ summary, onPress }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  const { name, tripType, status, distanceM, updatedAt } = summary;
  const distance = status === 'built' ? distanceText(distanceM) : t('routes.notBuilt');
  return (
    <Row
      icon={ICONS[tripType]}
      label={name}
      detail={[t(`route.${tripType}`), distance, formatDate(updatedAt)].join(' · ')}
      onPress={onPress}
    />
  );
}
