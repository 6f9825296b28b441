import { createContext, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { APP_VERSION } from '../constants/version';
import { useConnection } from '../hooks/useConnection';
import { feedbackQueue } from '../storage/feedbackQueue';
import { newId } from '../utils/newId';
import { useMessages } from './MessagesContext';
import { useServices } from './ServicesContext';

/** A server that was down gives no sign when it is back. */
const RETRY_MS = 30_000;

const FeedbackContext = createContext(null);

export function FeedbackProvider({ children }) {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const { sendFeedback } = useServices();
  const { isOnline } = useConnection();
  const [queued, setQueued] = useState([]);
  const underWay = useRef(new Set());
  const thank = () => toast(t('feedback.sent'), { tone: 'success' });

  useEffect(() => {
    // A queue that cannot be listed now is still there at the next start.
    feedbackQueue.readAll().then(
      ({ values }) => setQueued((newer) => [...values, ...newer]),
      () => {},
    );
  }, []);

  async function deliver(entry) {
    if (underWay.current.has(entry.id)) return;
    underWay.current.add(entry.id);
    try {
      await sendFeedback(entry);
      await feedbackQueue.at(entry.id).remove();
      setQueued((entries) => entries.filter(({ id }) => id !== entry.id));
      thank();
    } catch {
      // It stays queued. The server stores an id once, so sending it again does no harm.
      underWay.current.delete(entry.id);
    }
  }

  const deliverAll = useEffectEvent(() => queued.forEach(deliver));
  const newestId = queued.at(-1)?.id;
  useEffect(() => {
    if (!newestId || !isOnline) return;
    deliverAll();
    const timer = setInterval(() => deliverAll(), RETRY_MS);
    return () => clearInterval(timer);
  }, [newestId, isOnline]);

  /** Queues a message. Rejects only if it can be neither stored nor sent. */
  async function submit({ message, log }) {
    const sentAt = new Date().toISOString();
    const entry = { id: newId(), message, log, appVersion: APP_VERSION, sentAt, status: 'queued' };
    try {
      await feedbackQueue.at(entry.id).write(entry);
      setQueued((entries) => [...entries, entry]);
    } catch {
      await sendFeedback(entry);
      thank();
    }
  }

  const value = { queuedCount: queued.length, submit };
  return <FeedbackContext value={value}>{children}</FeedbackContext>;
}

export const useFeedback = () => useContext(FeedbackContext);
