import { createContext, useCallback, useContext, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { addRoad, addSegments, createDraft, editRoute } from '../../../core/draft.js';
import { MAX_PICKS } from '../../../core/limits.js';
import { defineRecord } from '../storage/record';
import { routeSchema } from '../storage/routeSchema';
import { useStoredState } from '../storage/useStoredState';
import { feelTap } from '../utils/haptics';
import { newId } from '../utils/newId';
import { useMessages } from './MessagesContext';
import { useSettings } from './SettingsContext';

export const draftRecord = defineRecord('draft', routeSchema);

const DraftContext = createContext(null);

/** The route being planned. `setDraft` takes a route, or an edit from core/draft.js. */
export function DraftProvider({ children }) {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const { avoidHighways, avoidTolls } = useSettings().settings;

  const emptyDraft = useCallback(
    () => createDraft({ id: newId(), now: new Date().toISOString(), avoidHighways, avoidTolls }),
    [avoidHighways, avoidTolls],
  );
  const [draft, setDraft] = useStoredState(draftRecord, emptyDraft);

  const latest = useRef(draft);
  useEffect(() => {
    latest.current = draft;
  });

  // A change in Settings reaches the route being planned. At start-up there is no draft yet.
  useEffect(() => {
    setDraft((current) => current && editRoute(current, { avoidHighways }));
  }, [avoidHighways, setDraft]);
  useEffect(() => {
    setDraft((current) => current && editRoute(current, { avoidTolls }));
  }, [avoidTolls, setDraft]);

  /** Applies an edit that adds roads and returns true, or says why it added none. */
  const addWith = useCallback(
    (edit) => {
      if (!edit(latest.current)) {
        toast(t('picks.full', { max: MAX_PICKS }), { tone: 'error' });
        return false;
      }
      setDraft((current) => edit(current) ?? current);
      feelTap();
      return true;
    },
    [setDraft, toast, t],
  );

  const actions = useMemo(
    () => ({
      setDraft,
      pick: (segments, position) => addWith((route) => addSegments(route, segments, position)),
      pickRoad: (parts) => addWith((route) => addRoad(route, parts)),
      startNewDraft: () => setDraft(emptyDraft()),
    }),
    [setDraft, addWith, emptyDraft],
  );

  const value = useMemo(() => ({ draft, ...actions }), [draft, actions]);
  return draft ? <DraftContext value={value}>{children}</DraftContext> : null;
}

export const useDraft = () => useContext(DraftContext);
