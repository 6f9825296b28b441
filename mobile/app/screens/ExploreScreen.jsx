import { useCallback, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ExploreControls } from '../components/explore/ExploreControls';
import { ResultsSheet } from '../components/explore/ResultsSheet';
import { SegmentSheet } from '../components/explore/SegmentSheet';
import { useExploreView } from '../components/explore/useExploreView';
import { useFilters } from '../components/explore/useFilters';
import { useRoadSearch } from '../components/explore/useRoadSearch';
import { focusOn } from '../components/map/framing';
import { RoadMap } from '../components/map/RoadMap';
import { MapScreen } from '../components/MapScreen';
import { SHEET } from '../components/MapSheet';
import { SEARCH_BAR_HEIGHT } from '../components/places/PlaceSearch';
import { spacing } from '../constants/theme';
import { useCoverage } from '../hooks/useCoverage';
import { useDraft } from '../context/DraftContext';
import { usePosition } from '../context/PositionContext';
import { useIsWide } from '../hooks/useIsWide';

export function ExploreScreen() {
  const top = useSafeAreaInsets().top + spacing.md;
  const isWide = useIsWide();
  const { roads, pick, unpick } = useDraft();
  const { position } = usePosition();
  const coverage = useCoverage();
  const { view, focus, lookAt, noteView } = useExploreView();
  const { filters, setFilters, lengthSteps } = useFilters();
  const [result, search] = useRoadSearch();
  const [selected, setSelected] = useState(null);
  const [level, setLevel] = useState(SHEET.low);
  const [resultsCover, setResultsCover] = useState({});
  const [segmentCover, setSegmentCover] = useState(0);
  // The area of the last search, until the rider moves the map away from it.
  const [searchedBounds, setSearchedBounds] = useState(null);
  const searchesOnArrival = useRef(false);

  function searchIn(bounds, using = filters) {
    lookAt(null);
    setSearchedBounds(bounds);
    search({ bounds, ...using });
    coverage.refresh();
  }

  function changeFilters(changes) {
    const changed = { ...filters, ...changes };
    setFilters(changed);
    if (view) searchIn(searchedBounds ?? view.bounds, changed);
  }

  function goAndSearch(target) {
    setSelected(null);
    setLevel(SHEET.low);
    searchesOnArrival.current = true;
    lookAt(target);
  }

  function changeView(seen) {
    noteView(seen);
    if (searchesOnArrival.current) searchIn(seen.bounds);
    else if (seen.byRider) setSearchedBounds(null);
    searchesOnArrival.current = false;
  }

  const select = useCallback(
    (segment) => {
      lookAt(null);
      setSelected(segment);
    },
    [lookAt],
  );
  const deselect = useCallback(() => select(null), [select]);

  const selectAndFrame = useCallback(
    (segment) => {
      setSelected(segment);
      lookAt(focusOn(segment.geometry));
    },
    [lookAt],
  );

  const toggle = useCallback(
    (segment, isPicked) => (isPicked ? unpick(segment) : pick([segment])),
    [pick, unpick],
  );

  const cover = { ...resultsCover, top: top + SEARCH_BAR_HEIGHT };
  if (selected) cover.bottom = segmentCover;

  return (
    <MapScreen>
      {(height) => (
        <>
          <RoadMap
            segments={result.segments}
            picks={roads}
            selected={selected}
            markers={position ? [{ ...position, kind: 'position' }] : []}
            focus={focus}
            cover={cover}
            onSelect={select}
            onViewChange={changeView}
          />
          <ExploreControls view={view} top={top} left={cover.left ?? 0} onGo={goAndSearch} />
          <ResultsSheet
            sheet={{
              areaHeight: height - cover.top - spacing.sm,
              level: selected ? SHEET.low : level,
              hidden: Boolean(selected) && !isWide,
              onLevel: (reached) => selected || setLevel(reached),
              onCover: setResultsCover,
            }}
            result={result}
            isOutdated={!searchedBounds}
            filters={filters}
            lengthSteps={lengthSteps}
            pickedIds={roads.map(({ id }) => id)}
            onSearch={() => view && searchIn(view.bounds)}
            onFilters={changeFilters}
            onOpen={selectAndFrame}
            onToggle={toggle}
          />
          {selected && (
            <SegmentSheet
              segment={selected}
              areaHeight={height}
              onCover={setSegmentCover}
              onToggle={toggle}
              onClose={deselect}
            />
          )}
        </>
      )}
    </MapScreen>
  );
}
