import { useTranslation } from 'react-i18next';
import { setEnd } from '../../../../core/draft.js';
import { MAX_DISTANCE_TO_ROAD_M, MIN_ONE_WAY_GAP_M } from '../../../../core/limits.js';
import { useDraft } from '../../context/DraftContext';
import { useDistanceText } from '../../hooks/useDistanceText';
import { describeFailure } from '../../utils/format';
import { startOfFirstRoad } from '../../utils/places';
import { Chip } from '../Chip';
import { Notice } from '../Notice';

const START_PROBLEMS = ['noOrigin', 'origin_off_road'];

export function BuildProblem({ problem: { code, error } }) {
  const { t } = useTranslation();
  const { setDraft } = useDraft();
  const distanceText = useDistanceText();
  const limits = {
    gap: distanceText(MIN_ONE_WAY_GAP_M),
    reach: distanceText(MAX_DISTANCE_TO_ROAD_M),
  };
  const text = error
    ? describeFailure(error)
    : t([`builder.problem.${code}`, 'builder.problem.no_route'], limits);

  return (
    <>
      <Notice tone="error" text={text} />
      {START_PROBLEMS.includes(code) && (
        <Chip
          icon="flag-outline"
          label={t('builder.startAtFirstRoad')}
          onPress={() => setDraft((route) => setEnd(route, 'start', startOfFirstRoad(route.plan)))}
        />
      )}
    </>
  );
}
