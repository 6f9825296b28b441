import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { palette, shadows, sizes, spacing } from '../../constants/theme';
import { useSegmentText } from '../../hooks/useSegmentText';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { RoundButton } from '../RoundButton';
import { ScoreBadge } from '../ScoreBadge';
import { Touchable } from '../Touchable';

/** A picked road. Opening it shows Move up and Move down, for those who cannot drag. */
export function PickRow(props) {
  const { segment, index, isLast, isOpen, isDragged, isBlamed } = props;
  const { handleProps, onOpen, onMove, onRemove } = props;
  const { t } = useTranslation();
  const { name, score } = segment;
  const { facts, description } = useSegmentText(segment);
  const summary = `${index + 1}. ${description}`;

  const mover = (direction, icon, step, disabled) => (
    <Chip
      icon={icon}
      label={t(`builder.${direction}`)}
      aria-label={t(`builder.${direction}Named`, { name })}
      disabled={disabled}
      onPress={() => onMove(index, index + step)}
      style={styles.fill}
    />
  );

  return (
    <View
      testID={`pick-${segment.id}`}
      style={[styles.pick, isBlamed && styles.blamed, isDragged && shadows.float]}
    >
      <View style={styles.row}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          {...handleProps}
          style={styles.handle}
        >
          <Icon name="reorder-two" size={22} color={palette.muted} />
        </Pressable>
        <Touchable
          aria-label={isBlamed ? `${summary}. ${t('builder.blamed')}` : summary}
          aria-expanded={isOpen}
          onPress={onOpen}
          style={[styles.row, styles.road]}
        >
          <ScoreBadge score={score} />
          <View style={styles.fill}>
            <AppText variant="strong" numberOfLines={2}>
              {index + 1}. {name}
            </AppText>
            <AppText variant="caption" color={isBlamed ? 'errorText' : 'muted'}>
              {isBlamed ? t('builder.blamed') : facts}
            </AppText>
          </View>
        </Touchable>
        <RoundButton
          kind="bare"
          icon="close"
          color={palette.muted}
          label={t('segment.removeNamed', { name })}
          onPress={onRemove}
        />
      </View>
      {isOpen && (
        <View style={[styles.row, styles.movers]}>
          {mover('moveUp', 'arrow-up', -1, index === 0)}
          {mover('moveDown', 'arrow-down', 1, isLast)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pick: {
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: palette.fill,
    backgroundColor: palette.white,
  },
  blamed: { backgroundColor: palette.errorTint },
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: {
    width: sizes.touch,
    alignSelf: 'stretch',
    // A browser would otherwise scroll the list under the finger.
    touchAction: 'none',
    alignItems: 'center',
    justifyContent: 'center',
  },
  road: { flex: 1, gap: spacing.md, paddingVertical: spacing.sm },
  movers: { gap: spacing.sm, paddingHorizontal: sizes.touch, paddingBottom: spacing.sm },
  fill: { flex: 1 },
});
