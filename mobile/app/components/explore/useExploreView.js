import { useCallback, useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { useCoverage } from '../../hooks/useCoverage';
import { usePosition } from '../../context/PositionContext';
import { defineRecord } from '../../storage/record';
import { useStoredState } from '../../storage/useStoredState';
import { focusAround } from '../map/framing';

const viewRecord = defineRecord('view', z.object({ bounds: z.array(z.number()).length(4) }));

export const NEARBY_RADIUS_M = 12_000;

/**
 * Where the map looks. It opens on the device, else on the last viewed area, else on the first
 * region that the server has, and stays put once the rider has done anything with it.
 */
export function useExploreView() {
  const { position } = usePosition();
  const { regions } = useCoverage();
  const [stored, setStored] = useStoredState(viewRecord, () => ({ bounds: null }));
  const [focus, setFocus] = useState(null);
  const [view, setView] = useState(null);
  const opening = useRef('nowhere');

  useEffect(() => {
    if (opening.current === 'done' || !stored) return;
    const bounds = stored.bounds ?? regions?.[0]?.bbox;
    if (position) {
      opening.current = 'done';
      setFocus(focusAround(position, NEARBY_RADIUS_M));
    } else if (bounds && opening.current === 'nowhere') {
      opening.current = 'guessed';
      setFocus({ bounds, margin: stored.bounds ? 0 : undefined });
    }
  }, [position, regions, stored]);

  /** Moves the map, or with null lets it stay where it is. */
  const lookAt = useCallback((target) => {
    opening.current = 'done';
    setFocus(target);
  }, []);

  function noteView(seen) {
    if (seen.byRider) opening.current = 'done';
    setView(seen);
    if (opening.current === 'done') setStored({ bounds: seen.bounds });
  }

  return { view, focus, lookAt, noteView };
}
