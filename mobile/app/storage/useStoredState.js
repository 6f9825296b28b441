import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../context/MessagesContext';

/** State that lives in a record. It is undefined until read, and a failed read or write is shown. */
export function useStoredState(record, createDefault) {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const [value, setValue] = useState();
  const loaded = useRef();

  useEffect(() => {
    record
      .read()
      .catch(() => void toast(t('storage.unreadable'), { tone: 'error' }))
      .then((stored) => {
        loaded.current = stored ?? createDefault();
        setValue(loaded.current);
      });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a record is read once
  }, [record]);

  useEffect(() => {
    if (value === loaded.current) return;
    loaded.current = value;
    record.write(value).catch(() => toast(t('storage.writeFailed'), { tone: 'error' }));
  }, [record, value, toast, t]);

  return [value, setValue];
}
