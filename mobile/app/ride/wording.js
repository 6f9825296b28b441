import { distanceIn } from '../../../core/units.js';
import i18n from '../locales/i18n';

const HERE_M = 25;

/** The router's last instruction is "You have arrived", which is not yet true when it shows. */
export function instructionOf({ type, instruction, name }) {
  if (type === 'arrive') return i18n.t('ride.arriveAhead');
  return name ? i18n.t('ride.stopAhead', { name }) : instruction;
}

export const warningsText = (codes) =>
  codes.map((code) => i18n.t(`ride.warning.${code}`)).join(', ');

function phraseFor({ type, code, name, warnings = [], maneuver, distanceM, follows }, units) {
  if (type === 'notice') {
    return i18n.t(`ride.spoken.${code}`, { name, warnings: warningsText(warnings) });
  }
  const instruction = instructionOf(maneuver);
  if (follows) return i18n.t('ride.spoken.then', { instruction });
  if (distanceM < HERE_M) return instruction;
  const { value, unit } = distanceIn(units, distanceM);
  const distance = i18n.t(`ride.spoken.${unit}`, { count: value });
  return i18n.t('ride.spoken.ahead', { distance, instruction });
}

/** What to say for the effects of one step, or ''. */
export const speechFor = (effects, units) =>
  effects
    .filter(({ type }) => type === 'maneuver' || type === 'notice')
    .map((effect) => phraseFor(effect, units))
    .join(' ');
