import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

const MIN_LETTERS = 2;
const TYPING_PAUSE_MS = 180;

/** Looks up places as the rider types. Returns `{ places, error, isCurrent }`, or null if idle. */
export function usePlaceSearch(text, getNear) {
  const { geocode } = useServices();
  const [answer, setAnswer] = useState({ query: null, places: [] });
  const query = text.trim();
  const isIdle = query.length < MIN_LETTERS;
  const near = useEffectEvent(getNear);

  useEffect(() => {
    if (isIdle) return undefined;
    const request = new AbortController();
    const show = (result) => request.signal.aborted || setAnswer({ query, places: [], ...result });
    const timer = setTimeout(() => {
      geocode(query, { near: near(), signal: request.signal }).then(
        (places) => show({ places }),
        (error) => show({ error }),
      );
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [geocode, query, isIdle]);

  return isIdle ? null : { ...answer, isCurrent: answer.query === query };
}
