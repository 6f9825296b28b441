import { useTranslation } from 'react-i18next';
import { isUsable } from '../../../../core/guidance/fixes.js';
import { shadows } from '../../constants/theme';
import { Notice } from '../Notice';

const BRIEFING_M = 500;

function noticeFor(session, { missedRoad }, isForegroundOnly) {
  const { state, gpsLost, lastFix, offRoute, online, failure, route } = session;
  const unreachable = route.segments.find(({ id }) => id === failure?.segmentId);
  if (lastFix && !isUsable(lastFix) && (gpsLost || !session.position)) {
    return { key: 'gpsVague', tone: 'error' };
  }
  if (gpsLost) return { key: 'gpsLost', tone: 'error' };
  if (unreachable) return { key: 'unreachable', tone: 'error', name: unreachable.name };
  if (offRoute) return null;
  if (state === 'rerouting') return { key: 'recalculating' };
  if (missedRoad) return { key: 'missedRoad', tone: 'warning', name: missedRoad.name };
  if (!lastFix) return { key: 'waitingForGps' };
  if (isForegroundOnly && session.riddenM < BRIEFING_M) return { key: 'foregroundOnly' };
  return online ? null : { key: 'offline', icon: 'cloud-offline' };
}

/** The one thing most worth knowing beside the maneuver: a rider has no time for a list. */
export function RideNotice({ session, summary, isForegroundOnly }) {
  const { t } = useTranslation();
  const notice = noticeFor(session, summary, isForegroundOnly);
  if (!notice) return null;
  const { key, name, ...look } = notice;
  return <Notice text={t(`ride.${key}`, { name })} style={shadows.float} {...look} />;
}
