import { useTranslation } from 'react-i18next';
import { heightIn } from '../../../core/units.js';
import { useSettings } from '../context/SettingsContext';
import { formatDistance } from '../utils/format';

const ROAD_KINDS = { trunk: 'main', primary: 'main', secondary: 'main', tertiary: 'minor' };

/**
 * A road in words: its `figures`, which `part` it is, and both as `facts`; its `traits`, and the
 * `cautions` among them apart; and a `description` of it for screen readers.
 */
export function useSegmentText(segment) {
  const { id, name, score, lengthM, curveCount, roadSegmentIds, roadClass, pass } = segment;
  const { t } = useTranslation();
  const { units } = useSettings().settings;

  const figures = [formatDistance(units, lengthM), t('segment.curves', { count: curveCount })];
  // The parts of one road share its name, so their numbers tell them apart.
  const numbers = { part: roadSegmentIds.indexOf(id) + 1, parts: roadSegmentIds.length };
  const part =
    numbers.parts > 1 && t(numbers.part > 0 ? 'segment.part' : 'segment.allParts', numbers);

  const height = pass?.elevationM && heightIn(units, pass.elevationM);
  const passName = pass && (pass.name && !name.includes(pass.name) ? pass.name : t('segment.pass'));
  const traits = [
    height ? `${passName}, ${t(`units.${height.unit}`, { value: height.value })}` : passName,
    roadClass && t(`segment.kinds.${ROAD_KINDS[roadClass] ?? 'lane'}`),
  ];
  const cautions = ['deadEnd', 'toll', 'oneWay', 'seasonal', 'retired'].map(
    (flag) => segment[flag] && t(`segment.${flag}`, { seasonal: segment.seasonal }),
  );

  const list = (items, separator = ' · ') => items.filter(Boolean).join(separator);
  return {
    figures: list(figures),
    part,
    facts: list([...figures, part]),
    traits: list(traits),
    cautions: list(cautions),
    description: t('segment.describe', {
      name,
      score,
      facts: list([...figures, part, ...traits, ...cautions], ', '),
    }),
  };
}
