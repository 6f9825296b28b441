import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette, sizes, spacing } from '../../constants/theme';
import { useSegmentText } from '../../hooks/useSegmentText';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RoundButton } from '../RoundButton';
import { ScoreBadge } from '../ScoreBadge';
import { Touchable } from '../Touchable';
import { RoadTraits } from './RoadTraits';
import { useFullRecord } from './useFullRecord';

/** A row that opens a road, and ends in the button that adds or removes it. */
function RoadRow({ road, name, description, leading, quiet, style, children, ...actions }) {
  const { isPicked, onOpen, onPick, onUnpick } = actions;
  const { t } = useTranslation();
  const { withRecord, isLoading } = useFullRecord(road);
  const ground = isPicked ? palette.orange : quiet ? palette.white : palette.tint;
  return (
    <View testID={`result-${road.id}`} style={[styles.row, style]}>
      {leading}
      <Touchable aria-label={description} onPress={() => withRecord(onOpen)} style={styles.road}>
        {children}
      </Touchable>
      {isLoading && <ActivityIndicator color={palette.orange} />}
      <RoundButton
        kind="filled"
        icon={isPicked ? 'checkmark' : 'add'}
        color={isPicked ? palette.white : palette.orangeText}
        label={t(isPicked ? 'segment.removeNamed' : 'segment.addNamed', { name })}
        onPress={() => (isPicked ? onUnpick(road) : withRecord((record) => onPick([record])))}
        style={{ backgroundColor: ground }}
      />
    </View>
  );
}

/** A whole road. With a `bestScore` it has parts, which its badge shows and hides. */
export const ResultRow = memo(function ResultRow({ bestScore, isOpen, onToggleParts, ...row }) {
  const { t } = useTranslation();
  const { id, name, score } = row.road;
  const { facts, description, traits, cautions } = useSegmentText(row.road);
  const partsButton = bestScore !== undefined && (
    <Touchable
      aria-label={t('explore.parts', { name, bestScore })}
      aria-expanded={isOpen}
      onPress={() => onToggleParts(id)}
      style={styles.badge}
    >
      <ScoreBadge score={score} />
      <View style={styles.best}>
        <AppText variant="tiny" color="orangeText" maxScale={1.2}>
          {t('explore.bestPart', { bestScore })}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={12} color={palette.orangeText} />
      </View>
    </Touchable>
  );

  return (
    <RoadRow
      {...row}
      name={name}
      description={description}
      leading={partsButton}
      style={styles.whole}
    >
      {!partsButton && (
        <View style={styles.badge}>
          <ScoreBadge score={score} />
        </View>
      )}
      <View style={styles.names}>
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="muted">
          {facts}
        </AppText>
        <RoadTraits traits={traits} cautions={cautions} />
      </View>
    </RoadRow>
  );
});

export const PartRow = memo(function PartRow(row) {
  const { name, score } = row.road;
  const { figures, part, description } = useSegmentText(row.road);
  return (
    <RoadRow {...row} quiet name={`${name}, ${part},`} description={description}>
      <View style={styles.badge}>
        <ScoreBadge small score={score} />
      </View>
      <AppText variant="caption" color="muted" style={styles.names}>
        {`${part} · ${figures}`}
      </AppText>
    </RoadRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
  },
  whole: { borderTopWidth: 1, borderTopColor: palette.fill },
  road: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
  },
  badge: { minWidth: sizes.touch, alignItems: 'center' },
  best: { flexDirection: 'row', alignItems: 'center', gap: 1, marginTop: 2 },
  names: { flex: 1 },
});
