import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../utils/format';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';

/** One line on how the last search went. With roads to show, it opens and closes their list. */
export function SearchStatus({ result: { segments, total, error }, isListOpen, onToggleList }) {
  const { t } = useTranslation();
  if (error) return <Notice tone="error" text={describeFailure(error)} />;
  if (total === null) return null;
  if (total === 0) return <Notice text={t('explore.none')} />;

  const isCapped = total > segments.length;
  const text = isCapped ? t('explore.capped') : t('explore.found', { count: total });
  const notice = (
    <Notice
      tone={isCapped ? 'info' : 'quiet'}
      text={text}
      endIcon={onToggleList && (isListOpen ? 'chevron-down' : 'chevron-up')}
    />
  );
  if (!onToggleList) return notice;
  return (
    <Touchable aria-label={text} aria-expanded={isListOpen} onPress={onToggleList}>
      {notice}
    </Touchable>
  );
}
