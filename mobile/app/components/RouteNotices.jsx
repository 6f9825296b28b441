import { useTranslation } from 'react-i18next';
import { roadsOf, statusOf } from '../../../core/route.js';
import { Notice } from './Notice';

/** What the rider should know about a built route: a toll that stayed, a seasonal pass. */
export function RouteNotices({ route }) {
  const { t } = useTranslation();
  if (statusOf(route) !== 'built') return null;
  return route.build.notices.map(({ code, segmentId }) => {
    const { name, seasonal } = roadsOf(route.plan).find(({ id }) => id === segmentId) ?? {};
    const text = t(`route.notice.${code}`, { name, seasonal });
    return <Notice key={`${code} ${segmentId}`} tone="warning" text={text} />;
  });
}
