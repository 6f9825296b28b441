import { useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createDraft } from '../../../core/draft.js';
import { importSharedRoute } from '../../../core/share.js';
import { useConnection } from '../hooks/useConnection';
import { useImports } from '../context/ImportsContext';
import { useMessages } from '../context/MessagesContext';
import { useServices } from '../context/ServicesContext';
import { useOpenInBuilder } from '../hooks/useOpenInBuilder';
import { useRetries } from '../hooks/useRetries';
import { describeFailure } from '../utils/format';
import { newId } from '../utils/newId';
import { describeRefusal } from './describeRefusal';
import { watchArrivals } from './device';

/** Takes in the links and files that open the app, and turns each waiting import into a draft. */
export function useSharedRoutes() {
  const { t } = useTranslation();
  const { catalogue } = useServices();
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

  // The reply is acted on in an effect, which sees whether its import is still wanted.
  const [found, setFound] = useState(null);
  const isFound = Boolean(next) && found?.id === next.id;

  useRetries(!isFound && next?.id, () =>
    catalogue.byIds(next.shared.segmentIds).then(
      ({ segments }) =>
        setFound((known) => (known?.id === next.id ? known : { id: next.id, segments })),
      ({ code, message }) => {
        const failure = { code, message };
        if (!next.failure) {
          toast(t('importing.kept', { name: next.shared.name, why: describeFailure(failure) }), {
            tone: 'error',
          });
        }
        change(next.id, { failure });
      },
    ),
  );

  const open = useEffectEvent(async () => {
    const { id, shared } = next;
    const empty = createDraft({ id: newId(), now: new Date().toISOString() });
    const { draft, missingNames } = importSharedRoute(empty, shared, found.segments);
    const missing = { count: missingNames.length, names: missingNames.join(', ') };

    if (draft.plan.stops.length === 0) {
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
    setFound(null);
  });
  useEffect(() => {
    if (isFound && !isRiding) open();
  }, [isFound, isRiding]);
}
