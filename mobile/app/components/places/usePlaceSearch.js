import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

const MIN_LETTERS = 2;
const TYPING_PAUSE_MS = 180;

const isSameName = (first, second) => first.startsWith(second) || second.startsWith(first);

/**
 * Looks up places as the rider types. Returns `{ places, error, isCurrent, retry }`, or null if
 * idle. Earlier places stay only while the rider adds to, or shortens, the text that found them.
 */
export function usePlaceSearch(typed, getNear) {
  const { geocode } = useServices();
  const text = typed.trim();
  const isIdle = text.length < MIN_LETTERS;

  const [asked, setAsked] = useState(null);
  const ask = useEffectEvent(() => setAsked(isIdle ? null : { text, near: getNear() }));
  useEffect(() => {
    const timer = setTimeout(ask, isIdle ? 0 : TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, isIdle]);

  const lookUp = async ({ signal }) => ({
    text: asked.text,
    places: await geocode(asked.text, { near: asked.near, signal }),
  });
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['places', asked],
    queryFn: asked ? lookUp : skipToken,
    placeholderData: (earlier) => earlier,
  });

  if (isIdle) return null;
  const isCurrent = asked?.text === text && !isFetching;
  const places = data && isSameName(data.text, text) ? data.places : [];
  return { places, error: isCurrent ? error : null, isCurrent, retry: refetch };
}
