import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { suggestRequestFor, withRide } from '../../../../core/suggestions.js';
import { useServices } from '../../context/ServicesContext';

/**
 * Rides of so many hours that keep all of a route: `rides`, each `{ route, curveCount }`, with any
 * `notice`; or a `refusal`, or an `error`. Leaving it cancels the call.
 */
export function useRides({ route, hours, page }) {
  const { suggest } = useServices();
  const request = suggestRequestFor(route.plan, hours, page);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['suggest', request],
    queryFn: ({ signal }) => suggest(request, { signal }),
    // Rides on screen must not change under the rider.
    refetchOnReconnect: ({ state }) => !state.data,
  });
  const rides = useMemo(
    () =>
      data?.rides?.map((ride) => ({ route: withRide(route, ride), curveCount: ride.curveCount })),
    [data, route],
  );
  return { ...data, rides, error, isFetching, retry: () => refetch() };
}
