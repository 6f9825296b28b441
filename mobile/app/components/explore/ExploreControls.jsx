import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useLocateOrExplain } from '../../hooks/useLocateOrExplain';
import { focusAround } from '../map/framing';
import { LayerButton } from '../map/LayerButton';
import { PlaceSearch, SEARCH_BAR_HEIGHT } from '../places/PlaceSearch';
import { RoundButton } from '../RoundButton';
import { CoverageHint } from './CoverageHint';
import { PicksBadge } from './PicksBadge';
import { NEARBY_RADIUS_M } from './useExploreView';

const WIDE_KINDS = ['city', 'town', 'coordinates'];
const CLOSE_RADIUS_M = 6000;

/**
 * What floats over the top of the map. `onGo` takes a focus to move to and search, and `onPlace`
 * the place found, or null once it is cleared.
 */
export function ExploreControls({ searchRef, view, place, top, left, onGo, onPlace }) {
  const { t } = useTranslation();
  const locate = useLocateOrExplain();
  const edges = { top, left: left + spacing.gutter };

  async function goToRider() {
    const position = await locate();
    if (position) onGo(focusAround(position, NEARBY_RADIUS_M));
  }

  function goToPlace(found) {
    onPlace(found);
    onGo(focusAround(found, WIDE_KINDS.includes(found.kind) ? NEARBY_RADIUS_M : CLOSE_RADIUS_M));
  }

  return (
    <>
      <PlaceSearch
        ref={searchRef}
        found={place}
        getNear={() => view?.centre}
        onChoose={goToPlace}
        onClear={() => onPlace(null)}
        style={[styles.floating, styles.search, edges]}
      />
      <View style={[styles.floating, styles.controls, edges]}>
        <View style={styles.row}>
          <PicksBadge />
          <View style={styles.buttons}>
            <LayerButton />
            <RoundButton icon="locate" label={t('map.locate')} onPress={goToRider} />
          </View>
        </View>
        <CoverageHint view={view} onGo={(bounds) => onGo({ bounds })} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', right: spacing.gutter, pointerEvents: 'box-none' },
  // Its suggestions lie over the sheets, which lie over the buttons.
  search: { maxWidth: sizes.page, zIndex: 1 },
  controls: { gap: spacing.lg, paddingTop: SEARCH_BAR_HEIGHT + spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
