import { createContext, useCallback, useContext, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addStops,
  createDraft,
  mergeStops,
  removeStop,
  roadStop,
  setAvoid,
} from '../../../core/draft.js';
import { MAX_PICKS, MAX_STOPS } from '../../../core/limits.js';
import { covers, placesOf, roadsOf } from '../../../core/route.js';
import { ROUTE_UPGRADES, routeSchema } from '../../../core/routeSchema.js';
import { defineRecord } from '../storage/record';
import { useStoredState } from '../storage/useStoredState';
import { feelTap } from '../utils/haptics';
import { newId } from '../utils/newId';
import { useMessages } from './MessagesContext';
import { useSettings } from './SettingsContext';

export const draftRecord = defineRecord('draft', routeSchema, ROUTE_UPGRADES);

const DraftContext = createContext(null);

function whyNoRoom(t, plan, added) {
  const stops = mergeStops(plan.stops, added);
  if (placesOf({ stops }).length > MAX_STOPS) return t('picks.stopsFull', { max: MAX_STOPS });
  const held = roadsOf(plan).length;
  const wanted = roadsOf({ stops }).length - held;
  return held === MAX_PICKS && wanted === 1
    ? t('picks.full', { max: MAX_PICKS })
    : t('picks.tooMany', { max: MAX_PICKS, wanted, count: MAX_PICKS - held });
}

/**
 * The route being planned, and its `roads`. `setDraft` takes a route, or an edit from
 * core/draft.js. `add(stops, position)` and `pick(segments)` return true, or say why they added none.
 */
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

  // A change in Settings reaches a new route, but not one that was saved or shared with its options.
  const follow = useCallback(
    (avoid) => setDraft((route) => (route?.name === '' ? setAvoid(route, avoid) : route)),
    [setDraft],
  );
  useEffect(() => follow({ highways: avoidHighways }), [avoidHighways, follow]);
  useEffect(() => follow({ tolls: avoidTolls }), [avoidTolls, follow]);

  const actions = useMemo(() => {
    function add(stops, position) {
      if (!addStops(latest.current, stops, position)) {
        toast(whyNoRoom(t, latest.current.plan, stops), { tone: 'error' });
        return false;
      }
      setDraft((route) => addStops(route, stops, position) ?? route);
      feelTap();
      return true;
    }

    // A named route ends with its last road, or the next picks would be saved over it.
    function remove(idIn) {
      const empty = emptyDraft();
      setDraft((route) => {
        const rest = removeStop(route, idIn(route.plan));
        return rest.name && roadsOf(rest.plan).length === 0 ? empty : rest;
      });
    }

    return {
      setDraft,
      readDraft: () => latest.current,
      emptyDraft,
      add,
      remove: (id) => remove(() => id),
      pick: (segments) => add(segments.map((segment) => roadStop(segment))),
      unpick: (segment) =>
        remove((plan) => roadsOf(plan).find((road) => covers(road, segment))?.id),
    };
  }, [setDraft, emptyDraft, toast, t]);

  const stops = draft?.plan.stops;
  const picks = useMemo(() => {
    const roads = stops ? roadsOf({ stops }) : [];
    return { roads, isPicked: (segment) => roads.some((road) => covers(road, segment)) };
  }, [stops]);

  const value = useMemo(() => ({ draft, ...picks, ...actions }), [draft, picks, actions]);
  return draft ? <DraftContext value={value}>{children}</DraftContext> : null;
}

export const useDraft = () => useContext(DraftContext);
