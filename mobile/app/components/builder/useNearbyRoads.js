import { useMemo, useState } from 'react';
import { useDraft } from '../../context/DraftContext';
import { useFilters } from '../explore/useFilters';
import { useRoadSearch } from '../explore/useRoadSearch';

/** The unpicked roads that the map shows, and the one that is `open`, until it is picked. */
export function useNearbyRoads() {
  const { isPicked } = useDraft();
  const { filters } = useFilters();
  const [bounds, setBounds] = useState(null);
  const [open, setOpen] = useState(null);
  if (open && isPicked(open)) setOpen(null);

  // A failure needs no message: these roads are only an offer.
  const { segments: found } = useRoadSearch(bounds && { bounds, ...filters });
  const segments = useMemo(() => found.filter((road) => !isPicked(road)), [found, isPicked]);
  return { segments, open, setOpen, onViewChange: (view) => setBounds(view.bounds) };
}
