import { useTranslation } from 'react-i18next';
import { spacing } from '../../constants/theme';
import { describeFailure } from '../../utils/format';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';

// Two lines are as tall as one: a sheet whose header changes height jumps.
const SNUG = { paddingVertical: spacing.xs };

/** One line on how the last search went. With roads to show, it opens and closes their list. */
export function SearchStatus({ result, sortBy, isListOpen, onToggleList }) {
  const { t } = useTranslation();
  const { total, isCapped, error } = result;
  if (error) return <Notice tone="error" text={describeFailure(error)} />;
  if (total === null) return null;
  if (total === 0) return <Notice text={t('explore.none')} />;

  const text = isCapped
    ? t('explore.capped')
    : t('explore.found', { count: total, context: sortBy });
  const notice = (
    <Notice
      tone={isCapped ? 'info' : 'quiet'}
      text={text}
      endIcon={onToggleList && (isListOpen ? 'chevron-down' : 'chevron-up')}
      style={SNUG}
    />
  );
  if (!onToggleList) return notice;
  return (
    <Touchable aria-label={text} aria-expanded={isListOpen} onPress={onToggleList}>
      {notice}
    </Touchable>
  );
}
