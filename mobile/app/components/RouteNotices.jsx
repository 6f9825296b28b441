import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

/** What the rider should know about a built route: a toll that stayed, a seasonal pass. */
export function RouteNotices({ route }) {
  const { t } = useTranslation();
  if (route.status !== 'built') return null;
  return route.notices.map(({ code, segmentId }) => {
    const { name, seasonal } = route.segments.find(({ id }) => id === segmentId) ?? {};
    const text = t(`route.notice.${code}`, { name, seasonal });
    return <Notice key={`${code} ${segmentId}`} tone="warning" text={text} />;
  });
}
