import { useCallback, useEffect, useState } from 'react';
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
  const show = useCallback(
    (onMap) => {
      if (onMap) setIsHeld(true);
      onShow(onMap);
    },
    [onShow],
  );

  const route = startNear(emptyDraft(), position, heldCentre);
  if (!route.plan.start) return null;

  async function choose(ride) {
    if (await openInBuilder(ride, knownNamesOf(ride.plan).join(', '))) sheet.onClose();
  }

  return (
    <RidesSheet
      {...sheet}
      route={route}
      title={t('suggest.action')}
      intro={t(route.plan.start.fromDevice ? 'suggest.fromRider' : 'suggest.fromMap')}
      onShow={show}
      onChoose={choose}
    />
  );
}
