import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { wouldLosePicks } from '../../../core/savedRoutes.js';
import { useDraft } from '../context/DraftContext';
import { useMessages } from '../context/MessagesContext';
import { useRoutes } from '../context/RoutesContext';

/** A function that puts a route in the Route Builder, or resolves to false if the rider keeps their picks. */
export function useOpenInBuilder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useMessages();
  const { readDraft, setDraft } = useDraft();
  const { summaries } = useRoutes();

  // The rider can go on picking and saving while a shared route's roads are fetched.
  const latestSummaries = useRef();
  useEffect(() => {
    latestSummaries.current = summaries;
  });

  return async (route, name = route.name) => {
    const draft = readDraft();
    const mayReplace =
      !wouldLosePicks(draft, route, latestSummaries.current) ||
      (await confirm({
        tone: 'warning',
        title: t('routes.replace.title'),
        message: t('routes.replace.message', { count: draft.plan.stops.length, name }),
        confirmLabel: t('routes.replace.confirm'),
        cancelLabel: t('routes.replace.cancel'),
      }));
    if (!mayReplace) return false;
    setDraft(route);
    navigation.navigate('Builder', undefined, { pop: true });
    return true;
  };
}
