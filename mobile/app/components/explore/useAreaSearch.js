import { useRef, useState } from 'react';
import { useCoverage } from '../../hooks/useCoverage';
import { useFilters } from './useFilters';
import { useRoadSearch } from './useRoadSearch';

/** Searches the area of a useExploreView: when asked, when a filter changes, and on arriving. */
export function useAreaSearch({ area, noteView, isNowhere, stay, goTo }) {
  const coverage = useCoverage();
  const { filters, setFilters, lengthSteps } = useFilters();
  const [searched, setSearched] = useState(null);
  const result = useRoadSearch(searched && { ...searched, ...filters });
  const searchesOnArrival = useRef(false);

  function searchIn(bounds) {
    // A map that is nowhere yet goes to the first region as soon as the server names it.
    searchesOnArrival.current = isNowhere();
    coverage.refresh();
    stay();
    if (bounds) setSearched((last) => ({ bounds, attempt: (last?.attempt ?? 0) + 1 }));
  }

  return {
    result,
    filters,
    lengthSteps,
    isOutdated: searched?.bounds !== area,
    again: () => searchIn(area),
    changeFilters(changes) {
      setFilters({ ...filters, ...changes });
      searchIn(area);
    },
    goTo(target) {
      searchesOnArrival.current = true;
      goTo(target);
    },
    noteView(seen, raisedBy) {
      const newArea = noteView(seen, raisedBy);
      if (newArea && searchesOnArrival.current) searchIn(newArea);
    },
  };
}
