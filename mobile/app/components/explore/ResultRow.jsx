import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isPart } from '../../../../core/roadList.js';
import { palette, sizes, spacing } from '../../constants/theme';
import { useSegmentText } from '../../hooks/useSegmentText';
import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { ScoreBadge } from '../ScoreBadge';
import { Touchable } from '../Touchable';
import { RoadTraits } from './RoadTraits';
import { useFullRecord } from './useFullRecord';

/** A road of the list, or more quietly, one of its parts. */
export const ResultRow = memo(function ResultRow({ road, isPicked, onOpen, onPick, onUnpick }) {
  const { t } = useTranslation();
  const { figures, part, facts, description, ...traits } = useSegmentText(road);
  const { withRecord, isLoading } = useFullRecord(road);
  const isMinor = isPart(road);
  const name = isMinor ? `${road.name}, ${part},` : road.name;
  const ground = isPicked ? palette.orange : palette.tint;

  return (
    <View testID={`result-${road.id}`} style={[styles.row, !isMinor && styles.first]}>
      <Touchable aria-label={description} onPress={() => withRecord(onOpen)} style={styles.road}>
        <ScoreBadge score={road.score} small={isMinor} />
        {isMinor ? (
          <AppText variant="caption" color="muted" style={styles.names}>
            {`${part} · ${figures}`}
          </AppText>
        ) : (
          <View style={styles.names}>
            <AppText variant="strong" numberOfLines={2}>
              {road.name}
            </AppText>
            <AppText variant="caption" color="muted">
              {facts}
            </AppText>
            <RoadTraits {...traits} />
          </View>
        )}
      </Touchable>
      {isLoading && <ActivityIndicator color={palette.orange} />}
      <RoundButton
        kind="filled"
        icon={isPicked ? 'checkmark' : 'add'}
        color={isPicked && !isMinor ? palette.white : palette.orangeText}
        label={t(isPicked ? 'segment.removeNamed' : 'segment.addNamed', { name })}
        onPress={() => (isPicked ? onUnpick(road) : withRecord((record) => onPick([record])))}
        style={{ backgroundColor: isMinor ? palette.white : ground }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.gutter,
  },
  first: { borderTopWidth: 1, borderTopColor: palette.fill },
  road: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  names: { flex: 1 },
});
