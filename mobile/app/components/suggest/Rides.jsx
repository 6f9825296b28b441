import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_RIDE_HOURS, MAX_SUGGEST_PAGE } from '../../../../core/limits.js';
import { palette, spacing } from '../../constants/theme';
import { describeFailure, formatDuration } from '../../utils/format';
import { AppText } from '../AppText';
import { useProblemText } from '../builder/useProblemText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { RideChoice } from './RideChoice';
import { useRides } from './useRides';

/** One page of rides for `asked`, a `{ route, hours, page }`, or why there are none. */
export function Rides({ asked, isFilling, onAsk, onBack, onShow, onChoose }) {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { rides, notice, refusal, error, isFetching, retry } = useRides(asked);
  const [index, setIndex] = useState(0);

  const failure = (text, label, onPress, tone = 'error') => (
    <>
      <Notice tone={tone} text={text} />
      <Button kind="secondary" label={label} onPress={onPress} />
    </>
  );

  if (rides?.length > 0) {
    return (
      <>
        {notice === 'few_roads' && <Notice text={t('suggest.fewRoads')} />}
        <RideChoice rides={rides} index={index} onIndex={setIndex} onShow={onShow} />
        <View style={styles.buttons}>
          <Button
            kind="secondary"
            label={t('suggest.more')}
            onPress={() => onAsk({ page: (asked.page + 1) % (MAX_SUGGEST_PAGE + 1) })}
            style={styles.more}
          />
          <Button
            label={t('suggest.choose')}
            onPress={() => onChoose(rides[index].route)}
            style={styles.choose}
          />
        </View>
      </>
    );
  }

  if (isFetching) {
    return (
      <>
        <View role="status" style={styles.waiting}>
          <ActivityIndicator color={palette.orange} />
          <AppText color="muted">{t('suggest.searching')}</AppText>
        </View>
        <Button kind="plain" label={t('common.cancel')} onPress={onBack} />
      </>
    );
  }

  if (error) return failure(describeFailure(error), t('common.retry'), retry);

  if (refusal?.code === 'too_little_time') {
    const hours = Math.ceil(refusal.neededS / 3600);
    const text = t('suggest.tooLittleTime', { needed: formatDuration(refusal.neededS) });
    return hours > MAX_RIDE_HOURS
      ? failure(
          `${text} ${t('suggest.tooLong', { max: MAX_RIDE_HOURS })}`,
          t('common.back'),
          onBack,
        )
      : failure(text, t('suggest.tryHours', { count: hours }), () => onAsk({ hours }), 'info');
  }

  if (refusal) {
    const text = isFilling
      ? problemText(asked.route.plan, refusal)
      : t(refusal.code.startsWith('origin') ? 'suggest.noRoadAtStart' : 'suggest.failed');
    return failure(text, t('common.back'), onBack);
  }

  return asked.page > 0
    ? failure(t('suggest.noMore'), t('suggest.firstRides'), () => onAsk({ page: 0 }), 'info')
    : failure(t('suggest.none'), t('common.back'), onBack, 'info');
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  more: { flex: 1 },
  choose: { flex: 2 },
  waiting: { minHeight: 132, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
