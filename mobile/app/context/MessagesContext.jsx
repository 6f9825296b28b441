import { createContext, useCallback, useContext, useMemo, useRef, useState } from 'react';
import { Dialog } from '../components/Dialog';
import { Toast } from '../components/Toast';

const MessagesContext = createContext(null);

/**
 * - `toast(text, { tone, action: { label, onPress } })`
 * - `confirm({ title, message, confirmLabel, cancelLabel, tone, icon })` resolves to a boolean.
 *   With `cancelLabel: null` it only informs.
 * - `prompt({ title, confirmLabel, field: { label, initial, validate } })` resolves to the text,
 *   or to null. `validate` returns what is wrong, if anything.
 */
export function MessagesProvider({ children }) {
  const [shownToast, setShownToast] = useState(null);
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
      confirm: async (options) => (await ask(options)) !== null,
      prompt: ask,
    };
  }, []);

  const hideToast = useCallback(() => setShownToast(null), []);
  const [dialog] = dialogs;

  function answer(result) {
    dialog.resolve(result);
    // A dialog that follows from this answer joins the queue first, and so keeps the modal open.
    setTimeout(() => setDialogs((waiting) => waiting.filter((other) => other !== dialog)));
  }

  return (
    <MessagesContext value={value}>
      {children}
      {dialog && <Dialog id={dialog.id} {...dialog.options} onAnswer={answer} />}
      {shownToast && <Toast key={shownToast.id} {...shownToast} onDone={hideToast} />}
    </MessagesContext>
  );
}

export const useMessages = () => useContext(MessagesContext);
