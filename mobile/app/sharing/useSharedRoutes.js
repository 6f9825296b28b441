import { useNavigationState } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { createDraft } from '../../../core/draft.js';
import { roadsOf } from '../../../core/route.js';
import { findSharedRoads, importSharedRoute } from '../../../core/sharing/importRoute.js';
import { useConnection } from '../hooks/useConnection';
import { useImports } from '../context/ImportsContext';
import { useMessages } from '../context/MessagesContext';
import { useServices } from '../context/ServicesContext';
import { useOpenInBuilder } from '../hooks/useOpenInBuilder';
import { describeFailure } from '../utils/format';
import { newId } from '../utils/newId';
import { describeRefusal } from './describeRefusal';
import { watchArrivals } from './device';

/** A server that was down gives no sign when it is back. */
const RETRY_MS = 30_000;

/** The query for this server's records of a waiting import's roads. */
export function useSharedRoads(entry) {
  const { catalogue } = useServices();
  const { isOnline } = useConnection();
  return useQuery({
    queryKey: ['sharedRoads', entry?.id],
    queryFn: () => findSharedRoads(entry.shared, catalogue),
    enabled: Boolean(entry) && isOnline,
    staleTime: Infinity,
    refetchInterval: ({ state }) => !state.data && RETRY_MS,
  });
}

/** Takes in the links and files that open the app, and turns each waiting import into a draft. */
export function useSharedRoutes() {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const { toast, confirm } = useMessages();
  const { waiting, receive, change, discard } = useImports();
  const openInBuilder = useOpenInBuilder();
  const isRiding = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'Ride'));
  const next = waiting.find(({ isHeld }) => !isHeld);
  const inform = (title, message) =>
    confirm({ tone: 'warning', title, message, cancelLabel: null });

  const take = useEffectEvent((source) =>
    receive(source).catch((error) => inform(t('importing.cannotOpen'), describeRefusal(error))),
  );
  useEffect(() => watchArrivals((source) => take(source)), []);

  const offlineName = !isOnline && next?.shared.name;
  useEffect(() => {
    if (offlineName) toast(t('importing.offline', { name: offlineName }));
  }, [offlineName, toast, t]);

  const { data: found, error } = useSharedRoads(next);
  const explain = useEffectEvent(() =>
    toast(t('importing.kept', { name: next.shared.name, why: describeFailure(error) }), {
      tone: 'error',
    }),
  );
  // Once for each import, however often it is tried.
  const explainedId = useRef(null);
  useEffect(() => {
    if (!error || explainedId.current === next.id) return;
    explainedId.current = next.id;
    explain();
  }, [error, next]);

  const open = useEffectEvent(async () => {
    const { id, shared } = next;
    const empty = createDraft({ id: newId(), now: new Date().toISOString() });
    const { draft, missingNames } = importSharedRoute(empty, shared, found);
    const missing = { count: missingNames.length, names: missingNames.join(', ') };

    if (roadsOf(draft.plan).length === 0) {
      discard(id);
      inform(t('importing.cannotOpen'), t('importing.allMissing', missing));
    } else if (await openInBuilder(draft)) {
      discard(id);
      if (missing.count > 0)
        inform(t('importing.missingTitle', missing), t('importing.missing', missing));
    } else {
      change(id, { isHeld: true });
      toast(t('importing.heldToast', { name: shared.name }));
    }
  });
  const readyId = found && !isRiding && next.id;
  useEffect(() => {
    if (readyId) open();
  }, [readyId]);
}
