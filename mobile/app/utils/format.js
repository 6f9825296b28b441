import { distanceIn, hoursAndMinutes } from '../../../core/units.js';
import i18n from '../locales/i18n';

export function formatDistance(units, metres) {
  const { value, unit } = distanceIn(units, metres);
  return i18n.t(`units.${unit}`, { value });
}

export function formatDuration(seconds) {
  const parts = hoursAndMinutes(seconds);
  return i18n.t(parts.hours ? 'units.hoursMinutes' : 'units.minutes', parts);
}

export const formatShare = (share) => i18n.t('units.percent', { value: Math.round(share * 100) });

/** What to tell the rider about a failed call to the server. */
export const describeFailure = (error) =>
  i18n.t(`failure.${error.code}`, { defaultValue: '' }) || error.message;
