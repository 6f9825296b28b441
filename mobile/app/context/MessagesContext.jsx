import { createContext, useContext, useEffect, useId, useMemo, useRef, useState } from 'react';
import { Dialog } from '../components/Dialog';
import { Toast } from '../components/Toast';

const MessagesContext = createContext(null);
const ToastContext = createContext(null);

/** Where the toast shows. A modal covers the app's own outlet, so the newest outlet has it. */
export function ToastOutlet() {
  const id = useId();
  const { hideToast } = useMessages();
  const { shownToast, outlets, setOutlets } = useContext(ToastContext);
  useEffect(() => {
    setOutlets((ids) => [...ids, id]);
    return () => setOutlets((ids) => ids.filter((other) => other !== id));
  }, [id, setOutlets]);
  if (!shownToast || outlets.at(-1) !== id) return null;
  return <Toast key={shownToast.id} {...shownToast} onDone={hideToast} />;
}

/**
 * - `toast(text, { tone, action: { label, onPress } })`, and `hideToast()`
 * - `confirm({ title, message, confirmLabel, cancelLabel, tone, icon })` resolves to a boolean.
 *   With `cancelLabel: null` it only informs. With `needsAnswer`, Back does not cancel it.
 * - `choose({ title, message, choices: [{ label, value }] })` resolves to a value, or to null.
 * - `prompt({ title, confirmLabel, field: { label, initial, validate } })` resolves to the text,
 *   or to null. `validate` returns what is wrong, if anything.
 *
 * Each dialog also takes a `signal`, whose abort cancels it.
 */
export function MessagesProvider({ children }) {
  const [shownToast, setShownToast] = useState(null);
  const [outlets, setOutlets] = useState([]);
  const [dialogs, setDialogs] = useState([]);
  const nextId = useRef(0);

  const value = useMemo(() => {
    const ask = ({ signal, ...options }) =>
      new Promise((resolve) => {
        if (signal?.aborted) return resolve(null);
        const id = nextId.current++;
        function answer(result) {
          resolve(result);
          // A dialog that follows from this answer joins the queue first, and so keeps the modal open.
          setTimeout(() => setDialogs((waiting) => waiting.filter((other) => other.id !== id)));
        }
        signal?.addEventListener('abort', () => answer(null));
        setDialogs((waiting) => [...waiting, { options, answer, id }]);
      });
    return {
      toast: (text, options) => setShownToast({ text, ...options, id: nextId.current++ }),
      hideToast: () => setShownToast(null),
      confirm: async (options) => (await ask(options)) !== null,
      choose: ask,
      prompt: ask,
    };
  }, []);

  const [dialog] = dialogs;

  return (
    <MessagesContext value={value}>
      <ToastContext value={{ shownToast, outlets, setOutlets }}>
        {children}
        <ToastOutlet />
      </ToastContext>
      {dialog && <Dialog id={dialog.id} {...dialog.options} onAnswer={dialog.answer} />}
    </MessagesContext>
  );
}

export const useMessages = () => useContext(MessagesContext);
