import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

const UNSEARCHED = { segments: [], total: null, error: null, isSearching: false };

/** The latest search. A failure keeps the roads already found. `total` is null before the first. */
export function useRoadSearch() {
  const { catalogue } = useServices();
  const [result, setResult] = useState(UNSEARCHED);
  const pending = useRef(null);

  const search = useCallback(
    async (query) => {
      pending.current?.abort();
      pending.current = new AbortController();
      const { signal } = pending.current;
      setResult((current) => ({ ...current, isSearching: true }));
      const outcome = await catalogue.search(query, { signal }).then(
        ({ segments, total }) => ({ segments, total, error: null }),
        (error) => ({ error }),
      );
      // A slow old reply must not replace a newer one.
      if (!signal.aborted) setResult((current) => ({ ...current, ...outcome, isSearching: false }));
    },
    [catalogue],
  );

  return [result, search];
}
