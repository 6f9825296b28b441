import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../utils/format';
import { Notice } from '../Notice';

/** One line on how the last search went. */
export function SearchStatus({ segments, total, error }) {
  const { t } = useTranslation();
  if (error) return <Notice tone="error" text={describeFailure(error)} />;
  if (total === null) return null;
  if (total === 0) return <Notice text={t('explore.none')} />;
  if (total > segments.length) return <Notice text={t('explore.capped')} />;
  return <Notice tone="quiet" text={t('explore.found', { count: total })} />;
}
