import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useDraft } from '../../context/DraftContext';
import { useLocateOrExplain } from '../../hooks/useLocateOrExplain';
import { focusAround } from '../map/framing';
import { LayerButton } from '../map/LayerButton';
import { PlaceSearch, SEARCH_BAR_HEIGHT } from '../places/PlaceSearch';
import { RoundButton } from '../RoundButton';
import { CoverageHint } from './CoverageHint';
import { PicksBadge } from './PicksBadge';
import { NEARBY_RADIUS_M } from './useExploreView';

const CLOSE_KINDS = ['street', 'address', 'pass', 'village'];
const CLOSE_RADIUS_M = 6000;

/** What floats over the top of the map. `onGo` takes a focus to move to and search. */
export function ExploreControls({ view, top, left, onGo }) {
  const { t } = useTranslation();
  const { roads } = useDraft();
  const locate = useLocateOrExplain();

  async function goToRider() {
    const position = await locate();
    if (position) onGo(focusAround(position, NEARBY_RADIUS_M));
  }

  const goToPlace = (place) =>
    onGo(focusAround(place, CLOSE_KINDS.includes(place.kind) ? CLOSE_RADIUS_M : NEARBY_RADIUS_M));

  return (
    <View style={[styles.controls, { top, left: left + spacing.gutter }]}>
      <PlaceSearch getNear={() => view?.centre} onChoose={goToPlace} style={styles.search} />
      <View style={styles.row}>
        <PicksBadge count={roads.length} />
        <View style={styles.buttons}>
          <LayerButton />
          <RoundButton icon="locate" label={t('map.locate')} onPress={goToRider} />
        </View>
      </View>
      <CoverageHint view={view} onGo={(bounds) => onGo({ bounds })} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: 0,
    gap: spacing.lg,
    pointerEvents: 'box-none',
  },
  search: { position: 'absolute', top: 0, width: '100%', maxWidth: sizes.page, zIndex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginTop: SEARCH_BAR_HEIGHT + spacing.sm,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
