import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { followDevice } from '../../../core/draft.js';
import { decodeLine } from '../../../core/polyline.js';
import { flatRouteOf } from '../../../core/route.js';
import { BuilderActions } from '../components/builder/BuilderActions';
import { BuilderHeader } from '../components/builder/BuilderHeader';
import { RouteEditor } from '../components/builder/RouteEditor';
import { useBuild } from '../components/builder/useBuild';
import { endMarkersOf, focusOnRoute } from '../components/map/framing';
import { LayerButton } from '../components/map/LayerButton';
import { RoadMap } from '../components/map/RoadMap';
import { MapScreen } from '../components/MapScreen';
import { MapSheet, SHEET } from '../components/MapSheet';
import { RoundButton } from '../components/RoundButton';
import { sizes, spacing } from '../constants/theme';
import { useDraft } from '../context/DraftContext';
import { usePosition } from '../context/PositionContext';

export function BuilderScreen({ navigation }) {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + spacing.md;
  const { draft: stored, roads } = useDraft();
  const draft = useMemo(() => flatRouteOf(stored), [stored]);
  const { position, locate } = usePosition();
  const isBuilt = draft.status === 'built';
  const [level, setLevel] = useState(SHEET.half);
  const [cover, setCover] = useState({});
  const [barHeight, setBarHeight] = useState(0);
  const [openId, setOpenId] = useState(null);

  // The origin follows the device until the rider chooses one or builds.
  const plan = useMemo(
    () => (isBuilt ? stored : followDevice(stored, position)),
    [stored, isBuilt, position],
  );
  const building = useBuild(plan);
  const blamedId = building.problem?.segmentId;

  useEffect(() => {
    locate({ ask: false });
  }, [locate]);

  // A finished build makes room for its line, and a road at fault is brought into view.
  const [seen, setSeen] = useState({ isBuilt, blamedId });
  if (seen.isBuilt !== isBuilt || seen.blamedId !== blamedId) {
    setSeen({ isBuilt, blamedId });
    if (isBuilt) setLevel(draft.notices.length > 0 ? SHEET.half : SHEET.low);
    else if (blamedId) setLevel(Math.max(level, SHEET.half));
  }

  const line = useMemo(() => decodeLine(draft.polyline), [draft.polyline]);
  // The device may be far from the picks, so only a chosen origin is framed.
  const focus = useMemo(() => focusOnRoute(draft, isBuilt ? line : []), [draft, isBuilt, line]);

  return (
    <MapScreen>
      {(height) => (
        <>
          <RoadMap
            picks={roads}
            selected={roads.find(({ id }) => id === openId)}
            failedId={blamedId}
            routeLine={line}
            isStale={!isBuilt}
            markers={endMarkersOf(flatRouteOf(plan))}
            focus={focus}
            cover={{ ...cover, top: top + sizes.touch }}
            onSelect={(segment) => setOpenId(segment?.id)}
          />
          <View style={[styles.buttons, { top, left: (cover.left ?? 0) + spacing.gutter }]}>
            <RoundButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
            <LayerButton />
          </View>
          <MapSheet
            areaHeight={height - top - sizes.touch - spacing.sm}
            footerHeight={barHeight}
            level={level}
            onLevel={setLevel}
            onCover={setCover}
            header={<BuilderHeader route={plan} />}
          >
            {(hiddenHeight) => (
              <RouteEditor
                route={plan}
                blamedId={blamedId}
                openId={openId}
                onOpen={setOpenId}
                style={{ marginBottom: hiddenHeight }}
              />
            )}
          </MapSheet>
          <BuilderActions
            route={plan}
            {...building}
            onLayout={({ nativeEvent: { layout } }) => layout.height && setBarHeight(layout.height)}
          />
        </>
      )}
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: spacing.gutter,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
