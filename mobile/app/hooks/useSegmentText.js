import { useTranslation } from 'react-i18next';
import { useDistanceText } from './useDistanceText';

/** A road's `facts` in one line, and a `description` of it for screen readers. */
export function useSegmentText({ id, name, score, lengthM, curveCount, roadSegmentIds }) {
  const { t } = useTranslation();
  const facts = [useDistanceText()(lengthM), t('segment.curves', { count: curveCount })];
  // The parts of one road share its name, so their numbers tell them apart.
  const part = roadSegmentIds.indexOf(id) + 1;
  const parts = roadSegmentIds.length;
  if (part > 0 && parts > 1) facts.push(t('segment.part', { part, parts }));
  return {
    facts: facts.join(' · '),
    description: t('segment.describe', { name, score, facts: facts.join(', ') }),
  };
}
