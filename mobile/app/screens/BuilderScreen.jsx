import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { endsBlocker } from '../../../core/building.js';
import { followDevice } from '../../../core/draft.js';
import { buildFits, placesOf } from '../../../core/route.js';
import { BuilderSheet } from '../components/builder/BuilderSheet';
import { useBuild } from '../components/builder/useBuild';
import { useNearbyRoads } from '../components/builder/useNearbyRoads';
import { blamedIdOf, useProblemText } from '../components/builder/useProblemText';
import { useUndoable } from '../components/builder/useUndoable';
import { SegmentSheet } from '../components/explore/SegmentSheet';
import { LayerButton } from '../components/map/LayerButton';
import { RoadMap } from '../components/map/RoadMap';
import { useFramedRoute } from '../components/map/useRouteOnMap';
import { MapScreen } from '../components/MapScreen';
import { RoundButton } from '../components/RoundButton';
import { RidesSheet } from '../components/suggest/RidesSheet';
import { palette, sizes, spacing } from '../constants/theme';
import { useDraft } from '../context/DraftContext';
import { useMessages } from '../context/MessagesContext';
import { usePosition } from '../context/PositionContext';

/** The row that is open, and the one to bring into view: tapped on the map, or a new stop. */
function useRows({ plan, build }) {
  const [openId, setOpenId] = useState(null);
  const [shownId, setShownId] = useState(null);
  const places = placesOf(plan);
  const [seen, setSeen] = useState({ count: places.length, build });
  if (seen.count !== places.length || seen.build !== build) {
    setSeen({ count: places.length, build });
    setShownId(seen.build === build && places.length > seen.count ? places.at(-1).id : null);
    if (seen.build !== build) setOpenId(null);
  }

  function show(id) {
    setOpenId(id);
    setShownId(id);
  }

  return { openId, shownId, onOpen: setOpenId, show };
}

export function BuilderScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const top = insets.top + spacing.md;
  const { toast } = useMessages();
  const { draft, roads } = useDraft();
  const { position, locate } = usePosition();
  const { fill } = useUndoable();
  const problemText = useProblemText();
  const [cover, setCover] = useState({});
  const [stretch, setStretch] = useState(null);
  const [isFilling, setIsFilling] = useState(false);
  const [shownRide, setShownRide] = useState(null);

  // A line stays where it was built. Anything else starts from where the device now is.
  const route = useMemo(
    () => (buildFits(draft) ? draft : followDevice(draft, position)),
    [draft, position],
  );
  const onMap = useFramedRoute(route);
  const nearby = useNearbyRoads();
  const building = useBuild();
  const blamedId = building.problem ? blamedIdOf(route.plan, building.problem) : undefined;
  const { show, ...rows } = useRows(route);

  useEffect(() => {
    locate({ ask: false });
  }, [locate]);

  function startFilling() {
    const code = endsBlocker(route.plan);
    if (code) toast(problemText(route.plan, { code }));
    else setIsFilling(true);
  }

  function select(segment) {
    const pick = roads.find(({ id }) => id === segment?.id);
    nearby.setOpen(pick ? null : segment);
    show(pick?.id);
  }

  const filler = (areaHeight) => (
    <RidesSheet
      isFilling
      route={followDevice(draft, position)}
      title={t('suggest.fill')}
      intro={t('suggest.fillIntro')}
      areaHeight={areaHeight}
      onCover={setCover}
      onShow={setShownRide}
      onClose={() => setIsFilling(false)}
      onChoose={(filled) => {
        fill(filled);
        setIsFilling(false);
      }}
    />
  );

  const roadSheet = (areaHeight) => (
    <SegmentSheet
      segment={nearby.open}
      areaHeight={areaHeight}
      onCover={setCover}
      onStretch={setStretch}
      onClose={() => nearby.setOpen(null)}
    />
  );

  const overlay = isFilling ? filler : nearby.open && roadSheet;

  return (
    <MapScreen>
      {(height) => (
        <>
          <RoadMap
            {...onMap}
            segmentsAside
            segments={isFilling ? undefined : nearby.segments}
            selected={overlay ? nearby.open : roads.find(({ id }) => id === rows.openId)}
            stretch={stretch}
            failedId={blamedId}
            cover={{ ...cover, top: top + sizes.touch }}
            onSelect={isFilling ? undefined : select}
            onViewChange={nearby.onViewChange}
            {...shownRide}
          />
          <View style={[styles.buttons, { top, left: (cover.left ?? 0) + spacing.gutter }]}>
            <RoundButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
            <LayerButton />
          </View>
          {overlay ? (
            <View style={[styles.aboveHomeBar, { borderBottomWidth: insets.bottom }]}>
              {overlay(height - insets.bottom)}
            </View>
          ) : (
            <BuilderSheet
              {...rows}
              route={route}
              building={building}
              blamedId={blamedId}
              areaHeight={height - top - sizes.touch - spacing.sm}
              onCover={setCover}
              onFill={startFilling}
            />
          )}
        </>
      )}
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  aboveHomeBar: {
    position: 'absolute',
    inset: 0,
    borderColor: palette.white,
    pointerEvents: 'box-none',
  },
  buttons: {
    position: 'absolute',
    right: spacing.gutter,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
