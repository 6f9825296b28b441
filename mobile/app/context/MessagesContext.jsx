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
 * - `prompt({ title, confirmLabel, field: { label, initial, validate } })` resolves to the text,
 *   or to null. `validate` returns what is wrong, if anything.
 */
export function MessagesProvider({ children }) {
  const [shownToast, setShownToast] = useState(null);
  const [outlets, setOutlets] = useState([]);
  const [dialogs, setDialogs] = useState([]);
  const nextId = useRef(0);

  const value = useMemo(() => {
    const ask = (options) =>
      new Promise((resolve) => {
        const dialog = { options, resolve, id: nextId.current++ };
        setDialogs((waiting) => [...waiting, dialog]);
      });
    return {
      toast: (text, options) => setShownToast({ text, ...options, id: nextId.current++ }),
      hideToast: () => setShownToast(null),
      confirm: async (options) => (await ask(options)) !== null,
      prompt: ask,
    };
  }, []);

  const [dialog] = dialogs;

  function answer(result) {
    dialog.resolve(result);
    // A dialog that follows from this answer joins the queue first, and so keeps the modal open.
    setTimeout(() => setDialogs((waiting) => waiting.filter((other) => other !== dialog)));
  }

  return (
    <MessagesContext value={value}>
      <ToastContext value={{ shownToast, outlets, setOutlets }}>
        {children}
        <ToastOutlet />
      </ToastContext>
      {dialog && <Dialog id={dialog.id} {...dialog.options} onAnswer={answer} />}
    </MessagesContext>
  );
}

export const useMessages = () => useContext(MessagesContext);
