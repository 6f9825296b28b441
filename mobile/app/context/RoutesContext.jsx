import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { copyNameFor, isSaved } from '../../../core/savedRoutes.js';
import { routeStore } from '../storage/routeStore';
import { newId } from '../utils/newId';
import { useDraft } from './DraftContext';
import { useMessages } from './MessagesContext';

const RoutesContext = createContext(null);

/**
 * The saved routes: `summaries`, newest first, and `unreadableIds`. `load`, `save`, `duplicate` and
 * `remove` tell the rider of a failure themselves, and then resolve to null.
 */
export function RoutesProvider({ children }) {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const { setDraft, emptyDraft } = useDraft();
  const [list, setList] = useState({ summaries: [], unreadableIds: [], status: 'loading' });

  const refresh = useCallback(
    () =>
      routeStore.list().then(
        (found) => setList({ ...found, status: 'ready' }),
        () => setList((known) => ({ ...known, status: 'failed' })),
      ),
    [],
  );

  useEffect(() => {
    refresh();
    // Another browser tab may have saved or deleted a route.
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refresh(),
    );
    return () => subscription.remove();
  }, [refresh]);

  const actions = useMemo(() => {
    const report = (failure) => () => {
      toast(t(`routes.failed.${failure}`), { tone: 'error' });
      return null;
    };
    const load = (id) => routeStore.load(id).catch(report('load'));
    const save = (route) => {
      // A saved route stays where it was planned, wherever it is opened.
      const plan = { ...route.plan, followsDevice: null };
      const saved = { ...route, plan, updatedAt: new Date().toISOString() };
      return routeStore
        .save(saved)
        .then(refresh)
        .then(() => saved, report('save'));
    };
    const remove = (id) =>
      routeStore
        .remove(id)
        .then(refresh)
        .then(() => true, report('remove'));
    return { load, save, remove, refresh };
  }, [refresh, toast, t]);

  const value = useMemo(() => {
    const takenNames = list.summaries.map(({ name }) => name);
    const duplicate = (route) =>
      actions.save({
        ...route,
        id: newId(),
        name: copyNameFor(route.name, takenNames),
        createdAt: new Date().toISOString(),
      });

    // The route leaves the Route Builder too. Changes made there since are kept, as a new route.
    async function remove(id) {
      if (!(await actions.remove(id))) return null;
      const empty = emptyDraft();
      setDraft((draft) => {
        if (draft.id !== id) return draft;
        return isSaved(draft, list.summaries) ? empty : { ...draft, id: empty.id, name: '' };
      });
      return true;
    }

    return { ...list, ...actions, duplicate, remove };
  }, [list, actions, setDraft, emptyDraft]);

  return <RoutesContext value={value}>{children}</RoutesContext>;
}

export const useRoutes = () => useContext(RoutesContext);
