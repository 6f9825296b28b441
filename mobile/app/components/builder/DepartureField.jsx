import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { editPlan } from '../../../../core/draft.js';
import { departureOf } from '../../../../core/route.js';
import { spacing } from '../../constants/theme';
import { useDraft } from '../../context/DraftContext';
import { AppText } from '../AppText';
import { DateTimeField } from './DateTimeField';
import { OptionRow } from './OptionRow';

const YEAR_MS = 365 * 24 * 3600_000;
const USUAL_HOUR = 9;

function tomorrowMorningMs() {
  const time = new Date();
  time.setDate(time.getDate() + 1);
  return time.setHours(USUAL_HOUR, 0, 0, 0);
}

/** When the draft's ride sets off: now, or at a time up to a year ahead. */
export function DepartureField() {
  const { t } = useTranslation();
  const { draft, setDraft } = useDraft();
  const [nowMs] = useState(Date.now);
  const [isRefused, setIsRefused] = useState(false);
  const departure = departureOf(draft.plan, nowMs);

  function leaveAt(timeMs) {
    const isValid = timeMs === null || (timeMs > nowMs && timeMs <= nowMs + YEAR_MS);
    setIsRefused(!isValid);
    if (!isValid) return;
    setDraft((route) => editPlan(route, { departure: timeMs && new Date(timeMs).toISOString() }));
  }

  return (
    <View style={styles.field}>
      <OptionRow
        label={t('builder.leaving')}
        value={Boolean(departure)}
        options={[
          { value: false, label: t('builder.now') },
          { value: true, label: t('builder.later') },
        ]}
        onChange={(isLater) =>
          isLater === Boolean(departure) || leaveAt(isLater ? tomorrowMorningMs() : null)
        }
      />
      {departure && (
        <DateTimeField
          label={t('builder.departure')}
          valueMs={Date.parse(departure)}
          minMs={nowMs}
          maxMs={nowMs + YEAR_MS}
          onChange={leaveAt}
        />
      )}
      {isRefused && (
        <AppText role="alert" variant="caption" color="errorText">
          {t('builder.badDeparture')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
