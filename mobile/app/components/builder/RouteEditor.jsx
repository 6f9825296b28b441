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
import { MAX_STOPS } from '../../../../core/limits.js';
import { buildFits, idOf, placesOf } from '../../../../core/route.js';
import { spacing } from '../../constants/theme';
import { useDraft } from '../../context/DraftContext';
import { useMessages } from '../../context/MessagesContext';
import { marksOf } from '../../utils/places';
import { Chip } from '../Chip';
import { Choice } from '../Choice';
import { Notice } from '../Notice';
import { RouteNotices } from '../RouteNotices';
import { Toggle } from '../Toggle';
import { DepartureField } from './DepartureField';
import { EndsCard } from './EndsCard';
import { MergeAction } from './MergeAction';
import { OptionRow } from './OptionRow';
import { ReorderList } from './ReorderList';
import { RouteActions } from './RouteActions';
import { StopRow } from './StopRow';
import { useUndoable } from './useUndoable';

const AVOID_LABELS = { highways: 'builder.avoidHighways', tolls: 'builder.avoidTolls' };

/** Everything about the route that can be changed. `route` is the draft, at the device's position. */
export function RouteEditor({ route, blamedId, shownId, openId, onOpen, onFill, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useMessages();
  const { roads, setDraft } = useDraft();
  const { removeStop, startAgain } = useUndoable();
  const { plan } = route;
  const hasRoads = roads.length > 0;
  const marks = marksOf(plan);

  const edit = (changes) => setDraft((draft) => editPlan(draft, changes));
  const move = (from, to) => setDraft((draft) => moveStop(draft, from, to));

  function addStop() {
    if (placesOf(plan).length < MAX_STOPS) navigation.navigate('PlacePicker', { field: 'stop' });
    else toast(t('picks.stopsFull', { max: MAX_STOPS }), { tone: 'error' });
  }

  const action = (label, icon, onPress) => (
    <Chip icon={icon} label={t(label)} onPress={onPress} style={styles.chip} />
  );

  const header = (
    <View style={styles.section}>
      <RouteNotices route={route} />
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
      {hasRoads ? (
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
        {action('builder.addRoads', 'add', () => navigation.popTo('Tabs', { screen: 'Explore' }))}
        {action('builder.addStop', 'pin-outline', addStop)}
        {hasRoads && action('suggest.fill', 'sparkles-outline', onFill)}
        {hasRoads && action('builder.reverse', 'swap-horizontal', () => setDraft(reverseRoute))}
        <MergeAction style={styles.chip} />
        {action('builder.clear', 'refresh', startAgain)}
        {!buildFits(route) && <RouteActions route={route} style={styles.chip} />}
      </View>
      <OptionRow
        label={t('builder.links.label')}
        value={plan.links}
        options={['twisty', 'direct'].map((value) => ({
          value,
          label: t(`builder.links.${value}`),
        }))}
        onChange={(links) => edit({ links })}
      />
      <DepartureField />
      <View>
        {Object.entries(AVOID_LABELS).map(([option, label]) => (
          <Toggle
            key={option}
            label={t(label)}
            value={plan.avoid[option]}
            onChange={(isOn) => setDraft((draft) => setAvoid(draft, { [option]: isOn }))}
          />
        ))}
      </View>
    </View>
  );

  return (
    <ReorderList
      items={plan.stops}
      idOf={idOf}
      shownId={shownId}
      header={header}
      footer={footer}
      onMove={move}
      style={style}
      renderRow={({ item, index, ...drag }) => (
        <StopRow
          {...drag}
          stop={item}
          index={index}
          mark={marks[index]}
          isLast={index === plan.stops.length - 1}
          isOpen={idOf(item) === openId}
          isBlamed={idOf(item) === blamedId}
          onOpen={() => onOpen(idOf(item) === openId ? null : idOf(item))}
          onMove={move}
          onRemove={(name) => removeStop(index, name)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  footer: { paddingVertical: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.sm },
  chip: { flexGrow: 1, flexBasis: '40%' },
});
