import { useTranslation } from 'react-i18next';
import { addStops } from '../../../../core/draft.js';
import { idOf, isRoad } from '../../../../core/route.js';
import { useDraft } from '../../context/DraftContext';
import { useMessages } from '../../context/MessagesContext';
import { useOpenInBuilder } from '../../hooks/useOpenInBuilder';

/** The edits that offer Undo. Undoing one never loses what was picked after it. */
export function useUndoable() {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const { draft, roads, readDraft, setDraft, emptyDraft, add, remove } = useDraft();
  const openInBuilder = useOpenInBuilder();
  const { stops } = draft.plan;

  const offerUndo = (text, onPress) =>
    toast(text, { action: { label: t('common.undo'), onPress } });

  function restoreDraft() {
    const later = readDraft();
    const both = !later.name && addStops(draft, later.plan.stops);
    if (both) setDraft(both);
    else openInBuilder(draft, draft.name || t('builder.earlierRoute'));
  }

  return {
    removeStop(index, name) {
      const stop = stops[index];
      const isLastRoad = isRoad(stop) && roads.length === 1;
      remove(idOf(stop));
      offerUndo(
        t('builder.removed', { name }),
        isLastRoad ? restoreDraft : () => add([stop], index),
      );
    },

    startAgain() {
      setDraft(emptyDraft());
      // With nothing to lose, an earlier offer stands.
      if (stops.length > 0) offerUndo(t('builder.cleared'), restoreDraft);
    },

    /** Takes the draft as Fill my time has filled it. */
    fill(filled) {
      const added = filled.plan.stops.filter((stop) => !stops.includes(stop));
      setDraft(filled);
      offerUndo(t('suggest.added', { count: added.length }), () => {
        const since = readDraft().plan.stops.filter((stop) => !filled.plan.stops.includes(stop));
        setDraft(addStops(draft, since) ?? draft);
      });
    },
  };
}
