import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { endsBlocker } from '../../../core/building.js';
import { followDevice } from '../../../core/draft.js';
import { buildFits, statusOf } from '../../../core/route.js';
import { BuilderActions } from '../components/builder/BuilderActions';
import { BuilderHeader } from '../components/builder/BuilderHeader';
import { RouteEditor } from '../components/builder/RouteEditor';
import { useBuild } from '../components/builder/useBuild';
import { useNearbyRoads } from '../components/builder/useNearbyRoads';
import { blamedIdOf, useProblemText } from '../components/builder/useProblemText';
import { useUndoable } from '../components/builder/useUndoable';
import { SegmentSheet } from '../components/explore/SegmentSheet';
import { LayerButton } from '../components/map/LayerButton';
import { RoadMap } from '../components/map/RoadMap';
import { useFramedRoute } from '../components/map/useRouteOnMap';
import { MapScreen } from '../components/MapScreen';
import { MapSheet, SHEET } from '../components/MapSheet';
import { RoundButton } from '../components/RoundButton';
import { RidesSheet } from '../components/suggest/RidesSheet';
import { palette, sizes, spacing } from '../constants/theme';
import { useDraft } from '../context/DraftContext';
import { useMessages } from '../context/MessagesContext';
import { usePosition } from '../context/PositionContext';

/** Notices after which the ride may not be the one that was asked for. */
const isGrave = ({ code }) => /^(closed|retired)|off_road$/.test(code);

/** The sheet's level. A finished build makes room for its line, and a fault is brought into view. */
function useLevelFor(route, blamedId) {
  const isBuilt = statusOf(route) === 'built';
  const levelOfBuild = () => (route.build.notices.some(isGrave) ? SHEET.half : SHEET.low);
  const [level, setLevel] = useState(isBuilt ? levelOfBuild : SHEET.half);
  const [seen, setSeen] = useState({ build: route.build, blamedId });
  if (seen.build !== route.build || seen.blamedId !== blamedId) {
    setSeen({ build: route.build, blamedId });
    if (isBuilt) setLevel(levelOfBuild());
    else setLevel(Math.max(level, SHEET.half));
  }
  return [level, setLevel];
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
  const [barHeight, setBarHeight] = useState(0);
  const [openId, setOpenId] = useState(null);
  const [tappedId, setTappedId] = useState(null);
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
  const [level, setLevel] = useLevelFor(route, blamedId);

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
    setOpenId(pick?.id);
    setTappedId(pick?.id);
    if (pick) setLevel(Math.max(level, SHEET.half));
  }

  const editor = (areaHeight) => (
    <>
      <MapSheet
        areaHeight={areaHeight}
        footerHeight={barHeight}
        level={level}
        onLevel={setLevel}
        onCover={setCover}
        header={<BuilderHeader route={route} onRebuild={building.build} />}
      >
        {(hiddenHeight) => (
          // A grave notice starts the list again from its top, where the notice is.
          <RouteEditor
            key={route.build?.notices.some(isGrave) ? route.build.planKey : 'plain'}
            route={route}
            blamedId={blamedId}
            shownId={tappedId}
            openId={openId}
            onOpen={setOpenId}
            onFill={startFilling}
            style={{ marginBottom: hiddenHeight }}
          />
        )}
      </MapSheet>
      <BuilderActions
        route={route}
        {...building}
        onFill={startFilling}
        onLayout={({ nativeEvent: { layout } }) => layout.height && setBarHeight(layout.height)}
      />
    </>
  );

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
            selected={overlay ? nearby.open : roads.find(({ id }) => id === openId)}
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
            editor(height - top - sizes.touch - spacing.sm)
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
