import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pointOf } from '../../../core/geometry.js';
import { Button } from '../components/Button';
import { ExploreControls } from '../components/explore/ExploreControls';
import { ResultsSheet } from '../components/explore/ResultsSheet';
import { SegmentSheet } from '../components/explore/SegmentSheet';
import { useAreaSearch } from '../components/explore/useAreaSearch';
import { useExploreView } from '../components/explore/useExploreView';
import { showsStretch } from '../components/map/detail';
import { focusOn } from '../components/map/framing';
import { RoadMap } from '../components/map/RoadMap';
import { useRouteOnMap } from '../components/map/useRouteOnMap';
import { MapScreen } from '../components/MapScreen';
import { SHEET } from '../components/MapSheet';
import { SEARCH_BAR_HEIGHT } from '../components/places/PlaceSearch';
import { SuggestSheet } from '../components/suggest/SuggestSheet';
import { radii, shadows, sizes, spacing } from '../constants/theme';
import { useDraft } from '../context/DraftContext';
import { usePosition } from '../context/PositionContext';
import { useIsWide } from '../hooks/useIsWide';

const BUTTONS_HEIGHT = spacing.sm + sizes.touch;

const frame = ({ geometry }) => ({ ...focusOn(geometry), margin: spacing.lg });

export function ExploreScreen() {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + spacing.md;
  const isWide = useIsWide();
  const route = useRouteOnMap(useDraft().draft);
  const { position } = usePosition();
  const exploreView = useExploreView();
  const { view, focus, stay, peekAt, endPeek } = exploreView;
  const search = useAreaSearch(exploreView);
  const placeSearch = useRef(null);
  const [place, setPlace] = useState(null);
  const [level, setLevel] = useState(SHEET.low);
  const [resultsCover, setResultsCover] = useState({});

  // One sheet at a time lies over the results: `{ road }`, or `{ isSuggesting }`.
  const [overlay, setOverlay] = useState(null);
  const [overlayCover, setOverlayCover] = useState({});
  const [stretch, setStretch] = useState(null);
  const [suggestion, setSuggestion] = useState(null);
  const { road, isSuggesting } = overlay ?? {};

  const barBottom = top + SEARCH_BAR_HEIGHT;
  // A road or a ride is framed clear of the buttons too.
  const cover = overlay
    ? { ...resultsCover, ...overlayCover, top: barBottom + BUTTONS_HEIGHT }
    : { ...resultsCover, top: barBottom };
  const raisedBy = isWide ? 0 : Math.max(0, (cover.bottom ?? 0) - (cover.lowest ?? 0));

  const closePlaces = () => placeSearch.current?.close();

  function closeOverlay() {
    setOverlay(null);
    endPeek();
  }

  function select(segment) {
    closePlaces();
    if (isSuggesting) return;
    if (segment) {
      setOverlay({ road: segment });
      stay();
    } else if (road) closeOverlay();
  }

  const openRow = useCallback(
    (segment) => {
      setOverlay({ road: segment });
      peekAt(frame(segment));
    },
    [peekAt],
  );

  function markStretch(line) {
    setStretch(line);
    if (line && !showsStretch(view, line)) peekAt(frame(road));
  }

  // The middle of the map may be the ride's start, so it stays the middle as the sheet rises.
  function suggest() {
    closePlaces();
    setOverlay({ isSuggesting: true });
    if (view) peekAt({ centre: view.centre, zoom: view.zoom });
  }

  function goAndSearch(target) {
    // Until a ride is shown, going somewhere chooses where it starts.
    if (road || suggestion?.routeLine) setOverlay(null);
    setLevel(SHEET.low);
    search.goTo(target);
  }

  function changeLevel(reached) {
    if (overlay) return;
    stay();
    setLevel(reached);
  }

  const markers = [
    position && { ...position, kind: 'position' },
    ...(isSuggesting ? (suggestion?.markers ?? []) : route.markers),
    place && { ...pointOf(place), kind: 'place', text: place.label },
  ].filter(Boolean);

  return (
    <MapScreen>
      {(height) => {
        const sheet = { areaHeight: height, onCover: setOverlayCover, onClose: closeOverlay };
        return (
          <>
            <RoadMap
              focus={focus}
              {...(isSuggesting ? suggestion : route)}
              segments={suggestion?.routeLine ? undefined : search.result.segments}
              selected={road}
              stretch={stretch}
              markers={markers}
              cover={cover}
              onSelect={select}
              onRiderMove={closePlaces}
              onViewChange={(seen) => search.noteView(seen, raisedBy)}
            />
            <ExploreControls
              searchRef={placeSearch}
              view={view}
              place={place}
              top={top}
              left={cover.left ?? 0}
              onGo={goAndSearch}
              onPlace={setPlace}
            />
            {!overlay && (isWide || level === SHEET.low) && (
              <Button
                kind="white"
                icon="sparkles"
                label={t('suggest.action')}
                onPress={suggest}
                style={[styles.suggest, { bottom: (cover.bottom ?? 0) + spacing.xl }]}
              />
            )}
            <ResultsSheet
              sheet={{
                areaHeight: height - barBottom - spacing.sm,
                level: overlay ? SHEET.low : level,
                hidden: Boolean(overlay) && !isWide,
                onLevel: changeLevel,
                onCover: setResultsCover,
              }}
              search={search}
              onOpen={openRow}
            />
            {road && <SegmentSheet {...sheet} segment={road} onStretch={markStretch} />}
            {isSuggesting && (
              <SuggestSheet {...sheet} centre={view?.centre} onShow={setSuggestion} />
            )}
          </>
        );
      }}
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  suggest: {
    position: 'absolute',
    right: spacing.gutter,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    ...shadows.float,
  },
});
