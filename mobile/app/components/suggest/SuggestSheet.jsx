import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { knownNamesOf, startNear } from '../../../../core/suggestions.js';
import { useDraft } from '../../context/DraftContext';
import { usePosition } from '../../context/PositionContext';
import { useOpenInBuilder } from '../../hooks/useOpenInBuilder';
import { RidesSheet } from './RidesSheet';

/** Suggest a ride: loops from the rider, or from the map's `centre`. It leaves the draft alone. */
export function SuggestSheet({ centre, onShow, ...sheet }) {
  const { t } = useTranslation();
  const { emptyDraft } = useDraft();
  const { position, locate } = usePosition();
  const openInBuilder = useOpenInBuilder();

  useEffect(() => {
    locate({ ask: false });
  }, [locate]);

  // Showing a ride moves the map, which must not move the start of the next ones.
  const [heldCentre, setHeldCentre] = useState(null);
  const [isHeld, setIsHeld] = useState(false);
  if (!isHeld && heldCentre !== centre) setHeldCentre(centre);
  const [ride, setRide] = useState(null);
  if (ride && !isHeld) setIsHeld(true);

  const route = startNear(emptyDraft(), position, heldCentre);
  const { lat, lng } = route.plan.start ?? {};
  useEffect(() => {
    onShow(ride ?? { markers: lat === undefined ? [] : [{ kind: 'origin', lat, lng }] });
    return () => onShow(null);
  }, [onShow, ride, lat, lng]);

  async function choose(chosen) {
    if (await openInBuilder(chosen, knownNamesOf(chosen.plan).join(', '))) sheet.onClose();
  }

  return (
    <RidesSheet
      {...sheet}
      route={route}
      title={t('suggest.action')}
      intro={t(route.plan.followsDevice ? 'suggest.fromRider' : 'suggest.fromMap')}
      onShow={setRide}
      onChoose={choose}
    />
  );
}
