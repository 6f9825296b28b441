import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { editPlan, setEnd } from '../../../core/draft.js';
import { devicePlaceAt, placeAt } from '../../../core/place.js';
import { flatRouteOf } from '../../../core/route.js';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { focusAround, focusOnRoute } from '../components/map/framing';
import { MapMarker } from '../components/map/MapMarker';
import { RoadMap } from '../components/map/RoadMap';
import { Page } from '../components/Page';
import { PlaceSearch } from '../components/places/PlaceSearch';
import { palette, shadows, spacing } from '../constants/theme';
import { useCoverage } from '../hooks/useCoverage';
import { useDraft } from '../context/DraftContext';
import { useLocateOrExplain } from '../hooks/useLocateOrExplain';
import { startOfFirstRoad } from '../utils/places';

const STREETS_RADIUS_M = 1500;

/** Sets the draft's origin or destination: by search, by the device, or by a pin on the map. */
export function PlacePickerScreen({ navigation, route: { params } }) {
  const { field } = params;
  const { t } = useTranslation();
  const { draft: stored, roads, setDraft } = useDraft();
  const draft = flatRouteOf(stored);
  const end = field === 'origin' ? 'start' : 'finish';
  const { regions } = useCoverage();
  const locate = useLocateOrExplain();
  const [centre, setCentre] = useState(null);
  const [focus] = useState(() => {
    if (draft[field]) return focusAround(draft[field], STREETS_RADIUS_M);
    return focusOnRoute(draft) ?? (regions?.[0] && { bounds: regions[0].bbox });
  });

  function choose({ label, lat, lng, placeId }) {
    setDraft((route) => setEnd(route, end, { label, lat, lng, placeId }));
    if (navigation.isFocused()) navigation.goBack();
  }

  async function chooseDevice() {
    const position = await locate();
    if (!position) return;
    setDraft((route) => editPlan(route, { [end]: devicePlaceAt(position), followsDevice: end }));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Page back title={t(`places.title.${field}`)}>
      <View style={styles.map}>
        <RoadMap picks={roads} focus={focus} onViewChange={(view) => setCentre(view.centre)} />
        <View style={styles.pin}>
          <MapMarker kind={field} />
        </View>
        <PlaceSearch getNear={() => centre} onChoose={choose} style={styles.search} />
      </View>
      <View style={styles.card}>
        <View style={styles.shortcuts}>
          <Chip icon="locate" label={t('places.current')} onPress={chooseDevice} />
          {field === 'origin' && roads.length > 0 && (
            <Chip
              icon="flag-outline"
              label={t('places.firstRoad')}
              onPress={() => choose(startOfFirstRoad(stored.plan))}
            />
          )}
        </View>
        <AppText variant="caption" maxScale={1.3} color="muted">
          {t('places.spot', { spot: centre ? placeAt(centre).label : '' })}
        </AppText>
        <Button
          label={t('places.useSpot')}
          disabled={!centre}
          onPress={() => choose(placeAt(centre))}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  // The pin's tip touches the middle of the map.
  pin: { position: 'absolute', bottom: '50%', alignSelf: 'center', pointerEvents: 'none' },
  search: { position: 'absolute', top: spacing.md, left: spacing.gutter, right: spacing.gutter },
  card: {
    gap: spacing.sm,
    padding: spacing.gutter,
    backgroundColor: palette.white,
    ...shadows.sheet,
  },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
