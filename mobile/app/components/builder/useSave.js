import { useTranslation } from 'react-i18next';
import { MAX_ROUTE_NAME_LENGTH } from '../../../../core/limits.js';
import { isSaved } from '../../../../core/savedRoutes.js';
import { routeNameSchema } from '../../../../core/schemas.js';
import { knownNamesOf } from '../../../../core/suggestions.js';
import { clipText } from '../../../../core/text.js';
import { useDraft } from '../../context/DraftContext';
import { useMessages } from '../../context/MessagesContext';
import { useRoutes } from '../../context/RoutesContext';
import { feelSuccess } from '../../utils/haptics';
import { newId } from '../../utils/newId';

/** Whether the draft `isSaved`, and a function that asks for a name and saves it as `route` has it. */
export function useSave(route) {
  const { t } = useTranslation();
  const { toast, choose, prompt } = useMessages();
  const { draft, setDraft } = useDraft();
  const { summaries, save } = useRoutes();
  const earlier = summaries.find(({ id }) => id === route.id);

  const askName = () =>
    prompt({
      icon: 'bookmark',
      title: t('save.title'),
      message: earlier && t('save.updates', { name: earlier.name }),
      confirmLabel: t('save.action'),
      field: {
        label: t('save.name'),
        initial: route.name || clipText(knownNamesOf(route.plan)[0], MAX_ROUTE_NAME_LENGTH),
        validate: (text) =>
          routeNameSchema.safeParse(text).error &&
          t('save.badName', { max: MAX_ROUTE_NAME_LENGTH }),
      },
    });

  // A new name may mean a new ride that began from the old one's picks.
  const askIdentity = (name) =>
    choose({
      tone: 'warning',
      title: t('save.replaceTitle', { name: earlier.name }),
      message: t('save.replaceMessage', { name }),
      choices: [
        {
          label: t('save.keepBoth'),
          value: { name, id: newId(), createdAt: new Date().toISOString() },
        },
        { label: t('save.replace'), value: { name } },
      ],
    });

  async function askAndSave() {
    const answer = await askName();
    if (answer === null) return;
    const name = routeNameSchema.parse(answer);
    const identity = earlier && earlier.name !== name ? await askIdentity(name) : { name };
    if (!identity || !(await save({ ...route, ...identity }))) return;
    // A build may have arrived meanwhile.
    setDraft((now) =>
      now.id === route.id ? { ...(now === draft ? route : now), ...identity } : now,
    );
    feelSuccess();
    toast(t('save.done', { name }), { tone: 'success' });
  }

  return { isSaved: isSaved(draft, summaries), save: askAndSave };
}
