import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  editRoute,
  moveSegment,
  removeSegments,
  reverseRoute,
  swapEnds,
} from '../../../../core/draft.js';
import { spacing } from '../../constants/theme';
import { useDraft } from '../../context/DraftContext';
import { useMessages } from '../../context/MessagesContext';
import { Chip } from '../Chip';
import { Choice } from '../Choice';
import { Notice } from '../Notice';
import { RouteNotices } from '../RouteNotices';
import { Toggle } from '../Toggle';
import { EndsCard } from './EndsCard';
import { MergeAction } from './MergeAction';
import { PickRow } from './PickRow';
import { ReorderList } from './ReorderList';
import { SaveAction } from './SaveAction';
import { WeatherAction } from './WeatherAction';

/** Everything about the route that can be changed. `plan` is the draft with its default origin. */
export function RouteEditor({ plan, blamedId, openId, onOpen, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useMessages();
  const { draft, setDraft, pick, startNewDraft } = useDraft();
  const hasPicks = plan.segments.length > 0;

  const edit = (changes) => setDraft((route) => editRoute(route, changes));
  const move = (from, to) => setDraft((route) => moveSegment(route, from, to));
  const offerUndo = (text, onPress) =>
    toast(text, { action: { label: t('common.undo'), onPress } });

  function remove(segment, index) {
    setDraft((route) => removeSegments(route, [segment.id]));
    offerUndo(t('builder.removed', { name: segment.name }), () => pick([segment], index));
  }

  function startAgain() {
    startNewDraft();
    offerUndo(t('builder.cleared'), () => setDraft(draft));
  }

  const header = (
    <View style={styles.section}>
      <RouteNotices route={plan} />
      <Choice
        label={t('builder.tripType')}
        value={plan.tripType}
        options={[
          { value: 'roundtrip', label: t('route.roundtrip'), icon: 'sync' },
          { value: 'oneway', label: t('route.oneway'), icon: 'arrow-forward' },
        ]}
        onChange={(tripType) => edit({ tripType })}
      />
      <EndsCard route={plan} onSwap={() => setDraft(swapEnds(plan))} />
      {hasPicks ? (
        <Toggle
          label={t('builder.optimise')}
          value={plan.orderMode === 'optimised'}
          onChange={(isOn) => edit({ orderMode: isOn ? 'optimised' : 'manual' })}
        />
      ) : (
        <Notice text={t('builder.empty')} />
      )}
    </View>
  );

  const footer = (
    <View style={[styles.section, styles.footer]}>
      <View style={styles.chips}>
        <Chip
          icon="add"
          label={t('builder.addRoads')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Explore' })}
        />
        <MergeAction />
        <Chip
          icon="swap-horizontal"
          label={t('builder.reverse')}
          disabled={!hasPicks}
          onPress={() => setDraft(reverseRoute(plan))}
        />
        <Chip icon="refresh" label={t('builder.clear')} onPress={startAgain} />
        {plan.status !== 'built' && <WeatherAction route={plan} />}
        {plan.status !== 'built' && <SaveAction route={plan} />}
      </View>
      <View>
        {['avoidHighways', 'avoidTolls'].map((option) => (
          <Toggle
            key={option}
            label={t(`builder.${option}`)}
            value={plan[option]}
            onChange={(isOn) => edit({ [option]: isOn })}
          />
        ))}
      </View>
    </View>
  );

  return (
    <ReorderList
      items={plan.segments}
      shownId={blamedId}
      header={header}
      footer={footer}
      onMove={move}
      style={style}
      renderRow={({ item, index, ...drag }) => (
        <PickRow
          {...drag}
          segment={item}
          index={index}
          isLast={index === plan.segments.length - 1}
          isOpen={item.id === openId}
          isBlamed={item.id === blamedId}
          onOpen={() => onOpen(item.id === openId ? null : item.id)}
          onMove={move}
          onRemove={() => remove(item, index)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  footer: { paddingVertical: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
