import { useEffect, useEffectEvent } from 'react';
import { useConnection } from './useConnection';

const RETRY_MS = 30_000;

/** While `waitingKey` is set, calls `attempt`: at once, when the connection returns, and now and then. */
export function useRetries(waitingKey, attempt) {
  const { isOnline } = useConnection();
  const attemptNow = useEffectEvent(attempt);
  useEffect(() => {
    if (!waitingKey || !isOnline) return;
    attemptNow();
    // A server that was down gives no sign when it is back.
    const timer = setInterval(() => attemptNow(), RETRY_MS);
    return () => clearInterval(timer);
  }, [waitingKey, isOnline]);
}
