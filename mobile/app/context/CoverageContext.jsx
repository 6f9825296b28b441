import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { useConnection } from './ConnectionContext';
import { useServices } from './ServicesContext';

const CoverageContext = createContext(null);

/** What the server holds. `regions` is null until it has answered. */
export function CoverageProvider({ children }) {
  const { catalogue } = useServices();
  const { isOnline } = useConnection();
  const [coverage, setCoverage] = useState({ regions: null, satelliteTileUrl: null });

  // A failure needs no message here: the search that follows reports the same cause.
  const refresh = useCallback(() => catalogue.coverage().then(setCoverage, () => {}), [catalogue]);

  useEffect(() => {
    refresh();
  }, [refresh, isOnline]);

  const value = useMemo(() => ({ ...coverage, refresh }), [coverage, refresh]);
  return <CoverageContext value={value}>{children}</CoverageContext>;
}

export const useCoverage = () => useContext(CoverageContext);
