import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { z } from 'zod';
import { normaliseBounds } from '../../../../core/bounds.js';
import { METRES_PER_DEGREE } from '../../../../core/geometry.js';
import { usePosition } from '../../context/PositionContext';
import { useCoverage } from '../../hooks/useCoverage';
import { defineRecord } from '../../storage/record';
import { useStoredState } from '../../storage/useStoredState';
import { metresPerPointAt } from '../map/detail';
import { focusAround } from '../map/framing';

const viewRecord = defineRecord('view', z.object({ bounds: z.array(z.number()).length(4) }));

export const NEARBY_RADIUS_M = 12_000;

/** A view's bounds, with so many points more that lie under a sheet. */
function withHidden({ bounds: [west, south, east, north], zoom }, points) {
  const hiddenDeg = (points * metresPerPointAt(zoom, south)) / METRES_PER_DEGREE;
  return normaliseBounds([west, south - hiddenDeg, east, north]);
}

/**
 * Where the map looks. It opens on the device, else on the last viewed area, else on the first
 * region that the server has, and stays put once the rider has done anything with it.
 *
 * `area` is what the rider has chosen to look at, and is searched and remembered. It changes when
 * they move the map or `goTo` a focus, but not when a sheet rises over it or they `peekAt` a road.
 */
export function useExploreView() {
  const { position } = usePosition();
  const { regions } = useCoverage();
  const { width } = useWindowDimensions();
  const [stored, setStored] = useStoredState(viewRecord, () => ({ bounds: null }));
  const [focus, setFocus] = useState(null);
  const [view, setView] = useState(null);
  const [area, setArea] = useState(null);
  const opening = useRef('nowhere');
  // The window's width when the area was taken, or null while the map is on its way to a new one.
  const areaWidth = useRef(null);
  const latestView = useRef(null);
  const beforePeek = useRef(null);

  useEffect(() => {
    if (opening.current === 'done' || !stored) return;
    const bounds = stored.bounds ?? regions?.[0]?.bbox;
    if (position) {
      [opening.current, areaWidth.current] = ['done', null];
      setFocus({ ...focusAround(position, NEARBY_RADIUS_M), isArea: true });
    } else if (bounds && opening.current === 'nowhere') {
      [opening.current, areaWidth.current] = ['guessed', null];
      setFocus({ bounds, margin: stored.bounds ? 0 : undefined, isArea: true });
    }
  }, [position, regions, stored]);

  const moves = useMemo(() => {
    function lookAt(target) {
      // A map with nothing on it yet still goes to the first region when that is known.
      if (target || opening.current === 'guessed') opening.current = 'done';
      setFocus(target);
    }
    return {
      isNowhere: () => opening.current === 'nowhere',
      stay: () => lookAt(null),
      goTo(target) {
        [beforePeek.current, areaWidth.current] = [null, null];
        lookAt({ ...target, isArea: true });
      },
      peekAt(target) {
        beforePeek.current ??= latestView.current;
        lookAt(target);
      },
      endPeek() {
        const before = beforePeek.current;
        beforePeek.current = null;
        lookAt(before && { centre: before.centre, zoom: before.zoom });
      },
    };
  }, []);

  /** Takes the map's view, and how far a sheet is raised over it. Returns the area, if it is new. */
  function noteView(seen, raisedBy) {
    latestView.current = seen;
    setView(seen);
    if (!seen.byRider && !focus?.isArea && areaWidth.current === width) return null;

    if (seen.byRider) [opening.current, beforePeek.current] = ['done', null];
    const bounds = withHidden(seen, raisedBy);
    areaWidth.current = width;
    setArea(bounds);
    if (opening.current === 'done') setStored({ bounds });
    return bounds;
  }

  return { view, area, focus, noteView, ...moves };
}
