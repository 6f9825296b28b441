import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, spacing } from '../../constants/theme';
import { useSegmentText } from '../../hooks/useSegmentText';
import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { ScoreBadge } from '../ScoreBadge';
import { Touchable } from '../Touchable';

export const ResultRow = memo(function ResultRow({ segment, isPicked, onOpen, onToggle }) {
  const { t } = useTranslation();
  const { name, score } = segment;
  const { facts, description } = useSegmentText(segment);
  return (
    <View testID={`result-${segment.id}`} style={styles.row}>
      <Touchable aria-label={description} onPress={() => onOpen(segment)} style={styles.road}>
        <ScoreBadge score={score} />
        <View style={styles.names}>
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="muted">
            {facts}
          </AppText>
        </View>
      </Touchable>
      <RoundButton
        kind="filled"
        icon={isPicked ? 'checkmark' : 'add'}
        color={isPicked ? palette.white : palette.orangeText}
        label={t(isPicked ? 'segment.removeNamed' : 'segment.addNamed', { name })}
        onPress={() => onToggle(segment, isPicked)}
        style={{ backgroundColor: isPicked ? palette.orange : palette.tint }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: palette.fill,
  },
  road: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  names: { flex: 1 },
});
