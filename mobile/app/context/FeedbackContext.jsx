import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { APP_VERSION } from '../constants/version';
import { useRetries } from '../hooks/useRetries';
import { feedbackQueue } from '../storage/feedbackQueue';
import { newId } from '../utils/newId';
import { useServices } from './ServicesContext';

const FeedbackContext = createContext(null);

const succeeds = (promise) =>
  promise.then(
    () => true,
    () => false,
  );

export function FeedbackProvider({ children }) {
  const { sendFeedback } = useServices();
  const [queued, setQueued] = useState([]);

  // A queue that cannot be listed now is still there at the next start.
  const refresh = useCallback(
    () => succeeds(feedbackQueue.readAll().then(({ values }) => setQueued(values))),
    [],
  );
  useEffect(() => {
    refresh();
  }, [refresh]);

  // The server stores an id once, so sending an entry twice does no harm.
  const deliver = useCallback(
    async (entry) => {
      const isSent = await succeeds(sendFeedback(entry));
      if (isSent) await succeeds(feedbackQueue.at(entry.id).remove());
      return isSent;
    },
    [sendFeedback],
  );

  useRetries(queued.length > 0, async () => {
    for (const entry of queued) await deliver(entry);
    refresh();
  });

  const value = useMemo(() => {
    /** Resolves to 'sent', 'queued', or 'failed' if it could be neither sent nor kept. */
    async function submit({ message, log }) {
      const sentAt = new Date().toISOString();
      const entry = {
        id: newId(),
        message,
        log,
        appVersion: APP_VERSION,
        sentAt,
        status: 'queued',
      };
      const isKept = await succeeds(feedbackQueue.at(entry.id).write(entry));
      if (await deliver(entry)) return 'sent';
      await refresh();
      return isKept ? 'queued' : 'failed';
    }
    return { queuedCount: queued.length, submit };
  }, [queued, deliver, refresh]);

  return <FeedbackContext value={value}>{children}</FeedbackContext>;
}

export const useFeedback = () => useContext(FeedbackContext);
