import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

const UNKNOWN = { regions: null, satelliteTileUrl: null };
const RETRY_MS = 10_000;

/**
 * What the server holds. `regions` is null until it has answered. A failure needs no message: the
 * rider's next search reports the same cause.
 */
export function useCoverage() {
  const { catalogue } = useServices();
  const { data = UNKNOWN, refetch } = useQuery({
    queryKey: ['coverage'],
    queryFn: () => catalogue.coverage(),
    // A server that was down gives no sign when it is back.
    refetchInterval: ({ state }) => !state.data && RETRY_MS,
  });
  return { ...data, refresh: refetch };
}
