import { useTranslation } from 'react-i18next';
import { useMessages } from '../context/MessagesContext';
import { usePosition } from '../context/PositionContext';

/** A function that resolves to the device's position, or tells the rider that there is none. */
export function useLocateOrExplain() {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const { locate } = usePosition();
  return async () => {
    const position = await locate();
    if (!position) toast(t('map.noPosition'), { tone: 'error' });
    return position;
  };
}
