import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

const UNSEARCHED = { segments: [], total: null, isCapped: false, minScore: 0 };

/** A reply as far as it meets the filters, which may have been tightened since it was asked for. */
function narrow(reply, minScore, minLengthM) {
  const segments = reply.segments.filter(
    ({ score, lengthM }) => score >= minScore && lengthM >= minLengthM,
  );
  const isNarrowed = segments.length < reply.segments.length;
  return {
    segments: isNarrowed ? segments : reply.segments,
    total: isNarrowed ? segments.length : reply.total,
    isCapped: !isNarrowed && reply.total > segments.length,
    minScore: Math.max(minScore, reply.minScore),
  };
}

/**
 * The roads for `query`: `{ bounds, minScore, minLengthM }`, or null for none. Any change in it
 * searches again, and the roads already found stay meanwhile and after a failure. `total` is null
 * before the first reply, and `minScore` is the lowest score that the roads were searched for.
 */
export function useRoadSearch(query) {
  const { catalogue } = useServices();
  const search = async ({ signal }) => ({
    ...(await catalogue.search(query, { signal })),
    minScore: query.minScore,
  });
  const { data, error, isFetching } = useQuery({
    queryKey: ['roads', query],
    queryFn: query ? search : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });

  const [lastReply, setLastReply] = useState(null);
  if (data && data !== lastReply) setLastReply(data);

  const reply = query && (data ?? lastReply);
  const { minScore, minLengthM } = query ?? {};
  const found = useMemo(
    () => (reply ? narrow(reply, minScore, minLengthM) : UNSEARCHED),
    [reply, minScore, minLengthM],
  );
  return { ...found, error, isSearching: isFetching };
}
