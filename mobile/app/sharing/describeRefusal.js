import { MAX_SHARED_BYTES } from '../../../core/limits.js';
import i18n from '../locales/i18n';

/** Why a link or file gave no route. An error with no reason came from reading the file. */
export const describeRefusal = ({ reason = 'unreadable' }) =>
  i18n.t(`importing.refused.${reason}`, { kilobytes: MAX_SHARED_BYTES / 1024 });
