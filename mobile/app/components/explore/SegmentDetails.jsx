import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPart, wholeRoadOf } from '../../../../core/roadList.js';
import { bandOf, DEGREES_PER_KM_PER_POINT, MAX_SCORE } from '../../../../core/score.js';
import { metresPer } from '../../../../core/units.js';
import { palette, sizes, spacing } from '../../constants/theme';
import { useDraft } from '../../context/DraftContext';
import { useSettings } from '../../context/SettingsContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDistanceText } from '../../hooks/useDistanceText';
import { useSegmentText } from '../../hooks/useSegmentText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { RoundButton } from '../RoundButton';
import { ScoreBadge } from '../ScoreBadge';
import { RoadTraits } from './RoadTraits';
import { TwistStrip } from './TwistStrip';
import { useFullRecord } from './useFullRecord';

function AddWholeRoad({ road }) {
  const { t } = useTranslation();
  const { pick } = useDraft();
  const { withRecord, isLoading } = useFullRecord(road);
  return (
    <Button
      icon="add-circle"
      label={t('segment.addWhole', { length: useDistanceText()(road.lengthM) })}
      busy={isLoading}
      onPress={() => withRecord((record) => pick([record]))}
    />
  );
}

/** Where the segment is part of a longer road, adding all of that is the main action. */
function Actions({ segment }) {
  const { t } = useTranslation();
  const { isPicked, pick, unpick } = useDraft();
  // A pick from a stored route may lack its road's figures.
  const whole = isPart(segment) && segment.road && wholeRoadOf([segment]);
  const offersWhole = whole && !isPicked(whole);
  const own = isPicked(segment)
    ? {
        kind: 'plain',
        icon: 'remove-circle-outline',
        label: t(whole && !offersWhole ? 'segment.removeWhole' : 'segment.remove'),
        onPress: () => unpick(segment),
      }
    : {
        kind: offersWhole ? 'secondary' : 'primary',
        icon: offersWhole ? 'add' : 'add-circle',
        label: t('segment.add'),
        detail: offersWhole && t('segment.thisPart'),
        onPress: () => pick([segment]),
      };
  return (
    <>
      {offersWhole && <AddWholeRoad road={whole} />}
      <Button {...own} style={offersWhole && styles.lesser} />
    </>
  );
}

export function SegmentDetails({ segment, onStretch, onClose }) {
  const { t } = useTranslation();
  const { units } = useSettings().settings;
  const { name, score } = segment;
  const { facts, description, traits, cautions } = useSegmentText(segment);
  useAnnouncement(description);

  const degrees = (score * DEGREES_PER_KM_PER_POINT * metresPer(units)) / 1000;
  const meaning = t(score === MAX_SCORE ? 'segment.meaningTop' : 'segment.meaning', {
    score,
    band: t(`bands.${bandOf(score)}`),
    degrees: Math.round(degrees / 10) * 10,
    stretch: t(`segment.per.${units}`),
  });
  const remarks = ['surfaceUnknown', 'sample'].filter((flag) => segment[flag]);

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
      <RoadTraits variant="label" traits={traits} cautions={cautions} />
      <TwistStrip key={segment.id} segment={segment} onStretch={onStretch} />
      <AppText variant="caption" color="muted">
        {[meaning, ...remarks.map((flag) => t(`segment.${flag}`))].join(' ')}
      </AppText>
      <Actions segment={segment} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  lesser: { minHeight: sizes.touch },
});
