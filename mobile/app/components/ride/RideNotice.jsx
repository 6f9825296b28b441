import { useTranslation } from 'react-i18next';
import { isUsable } from '../../../../core/guidance/fixes.js';
import { shadows } from '../../constants/theme';
import { warningsText } from '../../ride/wording';
import { Notice } from '../Notice';

const BRIEFING_M = 500;

function noticeFor(session, summary, isForegroundOnly) {
  const { state, gpsLost, lastFix, offRoute, online } = session;
  const { unreachable, stillOnLine, cutOff, missed, warnings } = summary;
  if (lastFix && !isUsable(lastFix) && (gpsLost || !session.position)) {
    return { key: 'gpsVague', tone: 'error' };
  }
  if (gpsLost) return { key: 'gpsLost', tone: 'error' };
  if (unreachable) return { key: 'unreachable', tone: 'error', name: unreachable.name };
  if (stillOnLine) {
    const key = online ? 'stillOnLine' : 'stillOnLineOffline';
    return { key, tone: 'error', name: stillOnLine.name };
  }
  if (offRoute) return null;
  if (cutOff.length > 0) {
    const name = cutOff.map((target) => target.name).join(', ');
    return { key: 'cutOff', tone: 'warning', name, count: cutOff.length };
  }
  if (state === 'rerouting' && !summary.isBarred) return { key: 'recalculating' };
  if (missed) return { key: 'missedRoad', tone: 'warning', name: missed.name };
  if (warnings.length > 0) return { key: 'newLine', tone: 'warning' };
  if (!lastFix) return { key: 'waitingForGps' };
  if (isForegroundOnly && session.riddenM < BRIEFING_M) return { key: 'foregroundOnly' };
  return online ? null : { key: 'offline', icon: 'cloud-offline' };
}

/** The one thing most worth knowing beside the maneuver: a rider has no time for a list. */
export function RideNotice({ session, summary, isForegroundOnly }) {
  const { t } = useTranslation();
  const notice = noticeFor(session, summary, isForegroundOnly);
  if (!notice) return null;
  const { key, name, count, ...look } = notice;
  const words = { name: name || t('ride.theSkippedRoad'), count };
  const text = t(`ride.${key}`, { ...words, warnings: warningsText(summary.warnings) });
  return <Notice text={text} style={shadows.float} {...look} />;
}
