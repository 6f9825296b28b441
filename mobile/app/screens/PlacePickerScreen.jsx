import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { editPlan, placeStop, setEnd } from '../../../core/draft.js';
import { MAX_STOPS } from '../../../core/limits.js';
import { devicePlaceAt, placeAt, roadEndOf } from '../../../core/place.js';
import { placesOf } from '../../../core/route.js';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { focusAround } from '../components/map/framing';
import { MapMarker } from '../components/map/MapMarker';
import { RoadMap } from '../components/map/RoadMap';
import { useFramedRoute } from '../components/map/useRouteOnMap';
import { Page } from '../components/Page';
import { PlaceSearch } from '../components/places/PlaceSearch';
import { palette, shadows, spacing } from '../constants/theme';
import { useDraft } from '../context/DraftContext';
import { useCoverage } from '../hooks/useCoverage';
import { useLocateOrExplain } from '../hooks/useLocateOrExplain';
import { newId } from '../utils/newId';
import { stopLetter } from '../utils/places';

const STREETS_RADIUS_M = 1500;
const PIN_KINDS = { start: 'origin', finish: 'destination', stop: 'stop' };

/** Sets the draft's 'start' or 'finish', or adds a 'stop': by search, by the device, or by a pin. */
export function PlacePickerScreen({ navigation, route: { params } }) {
  const { field } = params;
  const { t } = useTranslation();
  const { draft, roads, setDraft, add } = useDraft();
  const { regions } = useCoverage();
  const locate = useLocateOrExplain();
  const onMap = useFramedRoute(draft);
  const [centre, setCentre] = useState(null);
  const [isLocating, setIsLocating] = useState(false);
  const [stopIndex] = useState(placesOf(draft.plan).length);
  const [focus] = useState(() => {
    if (draft.plan[field]) return focusAround(draft.plan[field], STREETS_RADIUS_M);
    return onMap.focus ?? (regions?.[0] && { bounds: regions[0].bbox });
  });
  const search = useRef(null);
  const closeSuggestions = () => search.current.close();
  const isStop = field === 'stop';

  // A fix that comes after the rider has chosen something else, or has left, changes nothing.
  function finishWith(change) {
    if (!navigation.isFocused()) return;
    change();
    navigation.goBack();
  }

  function choose({ label, lat, lng, placeId }) {
    const place = { label, lat, lng, placeId };
    finishWith(() =>
      isStop ? add([placeStop(newId(), place)]) : setDraft((route) => setEnd(route, field, place)),
    );
  }

  async function chooseDevice() {
    setIsLocating(true);
    const position = await locate();
    setIsLocating(false);
    if (!position) return;
    const changes = { [field]: devicePlaceAt(position), followsDevice: field };
    finishWith(() => setDraft((route) => editPlan(route, changes)));
  }

  return (
    <Page back title={t(`builder.choose.${field}`)}>
      <View style={styles.map}>
        <RoadMap
          {...onMap}
          markers={onMap.markers.filter(({ kind }) => isStop || kind !== PIN_KINDS[field])}
          focus={focus}
          onSelect={closeSuggestions}
          onRiderMove={closeSuggestions}
          onViewChange={(view) => setCentre(view.centre)}
        />
        <View style={styles.pin}>
          <MapMarker kind={PIN_KINDS[field]} text={stopLetter(stopIndex)} />
        </View>
        <PlaceSearch ref={search} getNear={() => centre} onChoose={choose} style={styles.search} />
      </View>
      <View style={styles.card}>
        {isStop ? (
          <AppText variant="label" maxScale={1.3}>
            {t('builder.stopHint', { number: stopIndex + 1, max: MAX_STOPS })}
          </AppText>
        ) : (
          <View style={styles.shortcuts}>
            <Chip
              icon="locate"
              label={t(isLocating ? 'builder.locating' : 'places.current')}
              aria-busy={isLocating}
              disabled={isLocating}
              onPress={chooseDevice}
            />
            {field === 'start' && roads.length > 0 && (
              <Chip
                icon="flag-outline"
                label={t('places.firstRoad')}
                onPress={() => choose(roadEndOf(draft.plan, 'start'))}
              />
            )}
          </View>
        )}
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
