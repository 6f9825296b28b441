import { useTranslation } from 'react-i18next';
import { MAX_DISTANCE_TO_ROAD_M, MIN_ONE_WAY_GAP_M } from '../../../../core/limits.js';
import { idOf, placesOf, roadsOf } from '../../../../core/route.js';
import { useDistanceText } from '../../hooks/useDistanceText';
import { describeFailure } from '../../utils/format';

/** The id of the road or stop that a refusal blames, if any. */
export function blamedIdOf(plan, { segmentId, stopIndex }) {
  const stop = placesOf(plan)[stopIndex];
  return stop ? idOf(stop) : segmentId;
}

/** A function that words why a plan was not built: a blocker, a refusal, or `{ error }`. */
export function useProblemText() {
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  return (plan, { code, error, segmentId, stopIndex }) =>
    error
      ? describeFailure(error)
      : t([`builder.problem.${code}`, 'builder.problem.no_route'], {
          name:
            placesOf(plan)[stopIndex]?.place.label ??
            roadsOf(plan).find(({ id }) => id === segmentId)?.name,
          gap: distanceText(MIN_ONE_WAY_GAP_M),
          reach: distanceText(MAX_DISTANCE_TO_ROAD_M),
        });
}
