import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  editPlan,
  moveStop,
  optimiseOrder,
  reverseRoute,
  setAvoid,
  swapEnds,
} from '../../../../core/draft.js';
import { roadsOf, statusOf } from '../../../../core/route.js';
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

const AVOID_LABELS = { highways: 'builder.avoidHighways', tolls: 'builder.avoidTolls' };

/** Everything about the route that can be changed. `plan` is the draft with its default origin. */
export function RouteEditor({ route: shown, blamedId, openId, onOpen, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useMessages();
  const { draft, setDraft, add, remove: removeStop, emptyDraft } = useDraft();
  const { plan } = shown;
  const roads = roadsOf(plan);
  const hasPicks = roads.length > 0;

  const edit = (changes) => setDraft((route) => editPlan(route, changes));
  const move = (from, to) => setDraft((route) => moveStop(route, from, to));
  const offerUndo = (text, onPress) =>
    toast(text, { action: { label: t('common.undo'), onPress } });

  function remove(segment, index) {
    removeStop(segment.id);
    offerUndo(t('builder.removed', { name: segment.name }), () => add([plan.stops[index]], index));
  }

  function startAgain() {
    setDraft(emptyDraft());
    offerUndo(t('builder.cleared'), () => setDraft(draft));
  }

  const header = (
    <View style={styles.section}>
      <RouteNotices route={shown} />
      <Choice
        label={t('builder.tripType')}
        value={plan.tripType}
        options={[
          { value: 'roundtrip', label: t('route.roundtrip'), icon: 'sync' },
          { value: 'oneway', label: t('route.oneway'), icon: 'arrow-forward' },
        ]}
        onChange={(tripType) => edit({ tripType })}
      />
      <EndsCard plan={plan} onSwap={() => setDraft(swapEnds)} />
      {hasPicks ? (
        <Toggle
          label={t('builder.optimise')}
          value={plan.order === 'optimised'}
          onChange={(isOn) => (isOn ? setDraft(optimiseOrder) : edit({ order: 'manual' }))}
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
          onPress={() => setDraft(reverseRoute)}
        />
        <Chip icon="refresh" label={t('builder.clear')} onPress={startAgain} />
        {statusOf(shown) !== 'built' && <WeatherAction route={shown} />}
        {statusOf(shown) !== 'built' && <SaveAction route={shown} />}
      </View>
      <View>
        {Object.entries(AVOID_LABELS).map(([option, label]) => (
          <Toggle
            key={option}
            label={t(label)}
            value={plan.avoid[option]}
            onChange={(isOn) => setDraft((route) => setAvoid(route, { [option]: isOn }))}
          />
        ))}
      </View>
    </View>
  );

  return (
    <ReorderList
      items={roads}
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
          isLast={index === roads.length - 1}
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
