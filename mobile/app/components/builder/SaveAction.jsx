import { useTranslation } from 'react-i18next';
import { buildBlocker } from '../../../../core/building.js';
import { MAX_ROUTE_NAME_LENGTH } from '../../../../core/limits.js';
import { roadsOf } from '../../../../core/route.js';
import { isSaved } from '../../../../core/savedRoutes.js';
import { routeNameSchema } from '../../../../core/schemas.js';
import { clipText } from '../../../../core/text.js';
import { useDraft } from '../../context/DraftContext';
import { useMessages } from '../../context/MessagesContext';
import { useRoutes } from '../../context/RoutesContext';
import { feelSuccess } from '../../utils/haptics';
import { newId } from '../../utils/newId';
import { Chip } from '../Chip';

export function SaveAction({ route, style }) {
  const { t } = useTranslation();
  const { toast, confirm, prompt } = useMessages();
  const { setDraft } = useDraft();
  const { summaries, save } = useRoutes();
  const earlier = summaries.find(({ id }) => id === route.id);
  const isCurrent = isSaved(route, summaries);

  const askName = () =>
    prompt({
      icon: 'bookmark',
      title: t('save.title'),
      message: earlier && t('save.updates', { name: earlier.name }),
      confirmLabel: t('save.action'),
      field: {
        label: t('save.name'),
        initial: route.name || clipText(roadsOf(route.plan)[0].name, MAX_ROUTE_NAME_LENGTH),
        validate: (text) =>
          routeNameSchema.safeParse(text).error &&
          t('save.badName', { max: MAX_ROUTE_NAME_LENGTH }),
      },
    });

  // A new name may mean a new ride that began from the old one's picks.
  const mayReplace = (name) =>
    confirm({
      tone: 'warning',
      title: t('save.replaceTitle', { name: earlier.name }),
      message: t('save.replaceMessage', { name }),
      confirmLabel: t('save.replace'),
      cancelLabel: t('save.keepBoth'),
    });

  async function askAndSave() {
    const answer = await askName();
    if (answer === null) return;
    const name = routeNameSchema.parse(answer);
    const isNew = earlier && earlier.name !== name && !(await mayReplace(name));
    const identity = { name, ...(isNew && { id: newId(), createdAt: new Date().toISOString() }) };
    if (!(await save({ ...route, ...identity }))) return;
    setDraft((draft) => (draft.id === route.id ? { ...route, ...identity } : draft));
    feelSuccess();
    toast(t('save.done', { name }), { tone: 'success' });
  }

  return (
    <Chip
      icon={isCurrent ? 'bookmark' : 'bookmark-outline'}
      label={t(isCurrent ? 'save.saved' : 'save.action')}
      disabled={Boolean(buildBlocker(route.plan))}
      onPress={askAndSave}
      style={style}
    />
  );
}
