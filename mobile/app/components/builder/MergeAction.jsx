import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mergeStops } from '../../../../core/draft.js';
import { isRoad } from '../../../../core/route.js';
import { useDraft } from '../../context/DraftContext';
import { useMessages } from '../../context/MessagesContext';
import { useRoutes } from '../../context/RoutesContext';
import { Chip } from '../Chip';
import { Group } from '../Group';
import { ModalSheet } from '../ModalSheet';
import { Notice } from '../Notice';
import { RouteRow } from '../routes/RouteRow';

/** Appends the roads of another saved route to the draft. */
export function MergeAction({ style }) {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const { draft, add } = useDraft();
  const { summaries, load } = useRoutes();
  const [isOpen, setIsOpen] = useState(false);
  const others = summaries.filter(({ id }) => id !== draft.id);

  async function merge({ id, name }) {
    setIsOpen(false);
    const other = await load(id);
    if (!other) return;
    const roads = other.plan.stops.filter(isRoad);
    const { stops } = draft.plan;
    const count = mergeStops(stops, roads).filter((stop) => !stops.includes(stop)).length;
    if (count === 0) toast(t('merge.nothingNew', { name }));
    else if (add(roads)) toast(t('merge.added', { count, name }), { tone: 'success' });
  }

  return (
    <>
      <Chip
        icon="git-merge"
        label={t('merge.action')}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <ModalSheet title={t('merge.title')} onClose={() => setIsOpen(false)}>
          {others.length === 0 ? (
            <Notice text={t('merge.none')} />
          ) : (
            <Group title={t('merge.intro')}>
              {others.map((summary) => (
                <RouteRow key={summary.id} summary={summary} onPress={() => merge(summary)} />
              ))}
            </Group>
          )}
        </ModalSheet>
      )}
    </>
  );
}
