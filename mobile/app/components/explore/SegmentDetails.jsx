import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bandOf, DEGREES_PER_KM_PER_POINT, MAX_SCORE } from '../../../../core/score.js';
import { metresPer } from '../../../../core/units.js';
import { palette, sizes, spacing } from '../../constants/theme';
import { useDraft } from '../../context/DraftContext';
import { useMessages } from '../../context/MessagesContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSegmentText } from '../../hooks/useSegmentText';
import { describeFailure } from '../../utils/format';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { RoundButton } from '../RoundButton';
import { ScoreBadge } from '../ScoreBadge';
import { TwistStrip } from './TwistStrip';

function AddWholeRoad({ segmentIds }) {
  const { t } = useTranslation();
  const { catalogue } = useServices();
  const { toast } = useMessages();
  const { pick } = useDraft();
  const [isLoading, setIsLoading] = useState(false);

  async function add() {
    setIsLoading(true);
    try {
      pick((await catalogue.byIds(segmentIds)).segments);
    } catch (error) {
      toast(describeFailure(error), { tone: 'error' });
    }
    setIsLoading(false);
  }

  return (
    <Button
      kind="secondary"
      label={t('segment.addWhole', { count: segmentIds.length })}
      busy={isLoading}
      onPress={add}
      style={styles.whole}
    />
  );
}

export function SegmentDetails({ segment, onToggle, onClose }) {
  const { t } = useTranslation();
  const { units } = useSettings().settings;
  const segmentIds = useDraft().roads.map(({ id }) => id);
  const { name, score, seasonal, roadSegmentIds } = segment;
  const isPicked = segmentIds.includes(segment.id);
  const { facts, description } = useSegmentText(segment);
  useAnnouncement(description);

  const degrees = (score * DEGREES_PER_KM_PER_POINT * metresPer(units)) / 1000;
  const meaning = t(score === MAX_SCORE ? 'segment.meaningTop' : 'segment.meaning', {
    score,
    band: t(`bands.${bandOf(score)}`),
    degrees: Math.round(degrees / 10) * 10,
    stretch: t(`segment.per.${units}`),
  });
  const remarks = ['oneWay', 'surfaceUnknown', 'sample'].filter((flag) => segment[flag]);
  const lacksParts = roadSegmentIds.some((id) => id !== segment.id && !segmentIds.includes(id));

  return (
    <View testID="segment-sheet" style={styles.details}>
      <View style={styles.title}>
        <ScoreBadge large score={score} />
        <View style={styles.names}>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          <AppText variant="label" color="muted">
            {facts}
          </AppText>
        </View>
        <RoundButton
          kind="filled"
          icon="close"
          color={palette.text}
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      <TwistStrip segment={segment} />
      <AppText variant="caption">
        {[meaning, ...remarks.map((flag) => t(`segment.${flag}`))].join(' ')}
      </AppText>
      {seasonal ? (
        <Notice tone="warning" icon="snow" text={t('segment.seasonal', { seasonal })} />
      ) : null}
      <Button
        kind={isPicked ? 'plain' : 'primary'}
        icon={isPicked ? 'remove-circle-outline' : 'add-circle'}
        label={t(isPicked ? 'segment.remove' : 'segment.add')}
        onPress={() => onToggle(segment, isPicked)}
      />
      {lacksParts && <AddWholeRoad segmentIds={roadSegmentIds} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  whole: { minHeight: sizes.touch },
});
