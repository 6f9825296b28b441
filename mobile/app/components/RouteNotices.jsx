import { useTranslation } from 'react-i18next';
import { placesOf, roadsOf, statusOf } from '../../../core/route.js';
import { useDistanceText } from '../hooks/useDistanceText';
import { Notice } from './Notice';

const AVOIDED_BY = { highway: 'highways', toll: 'tolls' };

/** What the rider should know about a built route: a toll, a closed pass, a finish out of reach. */
export function RouteNotices({ route }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  if (statusOf(route) !== 'built') return null;
  const { plan, build } = route;

  function sentenceFor({ code, segmentId, stopIndex, distanceM }) {
    const road = roadsOf(plan).find(({ id }) => id === segmentId);
    const key = `route.notice.${code}`;
    const isAvoided = plan.avoid[AVOIDED_BY[code]];
    const isNamed = road && (code !== 'seasonal' || road.seasonal);
    return t([isNamed && `${key}Road`, isAvoided && `${key}Avoided`, key].filter(Boolean), {
      name: road?.name ?? placesOf(plan)[stopIndex]?.place.label,
      seasonal: road?.seasonal,
      distance: distanceM && distanceText(distanceM),
      // A newer server may know of more than this app does.
      defaultValue: '',
    });
  }

  // That a road is closed that day says more than that it sometimes is.
  const isOutdone = ({ code, segmentId }) =>
    code === 'seasonal' &&
    build.notices.some((other) => other.code === 'closed' && other.segmentId === segmentId);
  const sentences = build.notices.filter((notice) => !isOutdone(notice)).map(sentenceFor);
  const text = [...new Set(sentences.filter(Boolean))].join('\n');
  return text ? <Notice tone="warning" text={text} /> : null;
}
