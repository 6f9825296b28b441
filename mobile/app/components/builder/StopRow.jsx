import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { flipRoad, setDirection } from '../../../../core/draft.js';
import { compassPointOf, headingDeg } from '../../../../core/geometry.js';
import { directionOf, idOf, isRoad } from '../../../../core/route.js';
import { palette, shadows, sizes, spacing } from '../../constants/theme';
import { useDraft } from '../../context/DraftContext';
import { useSegmentText } from '../../hooks/useSegmentText';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { RoundButton } from '../RoundButton';
import { IconBox } from '../Row';
import { ScoreBadge } from '../ScoreBadge';
import { Touchable } from '../Touchable';

function compassOf({ geometry }, direction) {
  const degrees = headingDeg(geometry[0], geometry.at(-1)) + (direction === 'backward' ? 180 : 0);
  return compassPointOf(degrees);
}

/** Opening a row shows Move up and Move down, for those who cannot drag, and its `children`. */
function ListRow(props) {
  const { stop, mark, name, facts, description, leading, children } = props;
  const { index, isLast, isOpen, isDragged, isBlamed } = props;
  const { handleProps, onOpen, onMove, onRemove } = props;
  const { t } = useTranslation();
  const blame = t(`builder.blamed.${stop.kind}`);

  const mover = (direction, icon, step, disabled) => (
    <RoundButton
      kind="filled"
      icon={icon}
      label={t(`builder.${direction}`, { name })}
      disabled={disabled}
      onPress={() => onMove(index, index + step)}
    />
  );

  return (
    <View
      testID={`pick-${idOf(stop)}`}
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
          aria-label={[mark, description, isBlamed && blame].filter(Boolean).join('. ')}
          aria-expanded={isOpen}
          onPress={onOpen}
          style={[styles.row, styles.body]}
        >
          {leading}
          <View style={styles.fill}>
            <AppText variant="strong" numberOfLines={2}>
              {mark}. {name}
            </AppText>
            <AppText variant="caption" color={isBlamed ? 'errorText' : 'muted'}>
              {isBlamed ? blame : facts}
            </AppText>
          </View>
        </Touchable>
        <RoundButton
          kind="bare"
          icon="close"
          color={palette.muted}
          label={t('segment.removeNamed', { name })}
          onPress={() => onRemove(name)}
        />
      </View>
      {isOpen && (
        <View style={[styles.row, styles.tools]}>
          {mover('moveUp', 'arrow-up', -1, index === 0)}
          {mover('moveDown', 'arrow-down', 1, isLast)}
          {children}
        </View>
      )}
    </View>
  );
}

function RoadRow(props) {
  const { t } = useTranslation();
  const { draft, setDraft } = useDraft();
  const { stop, isOpen } = props;
  const { id, name, score, oneWay } = stop.segment;
  const { facts, description } = useSegmentText(stop.segment);
  const isFixed = stop.direction !== 'either' && !oneWay;
  const direction = directionOf(stop, draft.build);
  const showsWay = direction !== 'either' && (isFixed || isOpen);
  const way = showsWay ? [t(`builder.bound.${compassOf(stop.segment, direction)}`)] : [];

  return (
    <ListRow
      {...props}
      name={name}
      facts={[facts, ...way].join(' · ')}
      description={[description, ...way].join(', ')}
      leading={<ScoreBadge score={score} />}
    >
      {oneWay ? (
        <AppText variant="caption" color="muted">
          {t('builder.cannotFlip')}
        </AppText>
      ) : (
        <Chip
          icon="repeat"
          label={t('builder.flip')}
          aria-label={t('builder.flipNamed', { name })}
          onPress={() => setDraft((route) => flipRoad(route, id))}
        />
      )}
      {isFixed && (
        <Chip
          label={t('builder.eitherWay')}
          onPress={() => setDraft((route) => setDirection(route, id, 'either'))}
        />
      )}
    </ListRow>
  );
}

/** A picked road, or a place to stop at. */
export function StopRow(props) {
  const { t } = useTranslation();
  if (isRoad(props.stop)) return <RoadRow {...props} />;
  const name = props.stop.place.label;
  return (
    <ListRow
      {...props}
      name={name}
      facts={t('builder.stop')}
      description={t('builder.stopNamed', { name })}
      leading={<IconBox icon="pin" />}
    />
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
  body: { flex: 1, gap: spacing.md, paddingVertical: spacing.sm },
  tools: { flexWrap: 'wrap', gap: spacing.sm, paddingLeft: sizes.touch, paddingBottom: spacing.sm },
  fill: { flex: 1 },
});
