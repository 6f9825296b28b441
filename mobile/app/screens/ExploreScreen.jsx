import { useCallback, useMemo, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pointOf } from '../../../core/geometry.js';
import { ExploreControls } from '../components/explore/ExploreControls';
import { ResultsSheet } from '../components/explore/ResultsSheet';
import { SegmentSheet } from '../components/explore/SegmentSheet';
import { useExploreView } from '../components/explore/useExploreView';
import { useFilters } from '../components/explore/useFilters';
import { useRoadSearch } from '../components/explore/useRoadSearch';
import { showsStretch } from '../components/map/detail';
import { focusOn } from '../components/map/framing';
import { RoadMap } from '../components/map/RoadMap';
import { useRouteOnMap } from '../components/map/useRouteOnMap';
import { MapScreen } from '../components/MapScreen';
import { SHEET } from '../components/MapSheet';
import { SEARCH_BAR_HEIGHT } from '../components/places/PlaceSearch';
import { sizes, spacing } from '../constants/theme';
import { useDraft } from '../context/DraftContext';
import { usePosition } from '../context/PositionContext';
import { useCoverage } from '../hooks/useCoverage';
import { useIsWide } from '../hooks/useIsWide';

const BUTTONS_HEIGHT = spacing.sm + sizes.touch;

const frame = ({ geometry }) => ({ ...focusOn(geometry), margin: spacing.lg });

export function ExploreScreen() {
  const top = useSafeAreaInsets().top + spacing.md;
  const isWide = useIsWide();
  const route = useRouteOnMap(useDraft().draft);
  const { position } = usePosition();
  const coverage = useCoverage();
  const { view, area, focus, noteView, isNowhere, stay, goTo, peekAt, endPeek } = useExploreView();
  const { filters, setFilters, lengthSteps } = useFilters();
  const [searched, setSearched] = useState(null);
  const result = useRoadSearch(searched && { ...searched, ...filters });
  const [selected, setSelected] = useState(null);
  const [stretch, setStretch] = useState(null);
  const [place, setPlace] = useState(null);
  const [level, setLevel] = useState(SHEET.low);
  const [resultsCover, setResultsCover] = useState({});
  const [segmentCover, setSegmentCover] = useState(0);
  const placeSearch = useRef(null);
  const searchesOnArrival = useRef(false);

  const barBottom = top + SEARCH_BAR_HEIGHT;
  const cover = { ...resultsCover, top: barBottom };
  // A road is framed clear of the buttons too.
  if (selected) Object.assign(cover, { top: barBottom + BUTTONS_HEIGHT, bottom: segmentCover });

  function searchIn(bounds) {
    searchesOnArrival.current = isNowhere();
    stay();
    if (bounds) setSearched((last) => ({ bounds, attempt: (last?.attempt ?? 0) + 1 }));
    coverage.refresh();
  }

  function changeFilters(changes) {
    setFilters({ ...filters, ...changes });
    searchIn(area);
  }

  function goAndSearch(target) {
    setSelected(null);
    setLevel(SHEET.low);
    searchesOnArrival.current = true;
    goTo(target);
  }

  function changeView(seen) {
    const newArea = noteView(seen, Math.max(0, cover.bottom - resultsCover.lowest) || 0);
    if (newArea && searchesOnArrival.current) searchIn(newArea);
  }

  function changeLevel(reached) {
    if (selected) return;
    stay();
    setLevel(reached);
  }

  const closeSuggestions = () => placeSearch.current?.close();

  function select(segment) {
    closeSuggestions();
    setSelected(segment);
    if (segment) stay();
    else if (selected) endPeek();
  }

  const selectAndFrame = useCallback(
    (segment) => {
      setSelected(segment);
      peekAt(frame(segment));
    },
    [peekAt],
  );

  function markStretch(line) {
    setStretch(line);
    if (line && !showsStretch(view, line)) peekAt(frame(selected));
  }

  const markers = useMemo(
    () =>
      [
        position && { ...position, kind: 'position' },
        ...route.markers,
        place && { ...pointOf(place), kind: 'place', text: place.label },
      ].filter(Boolean),
    [position, route.markers, place],
  );

  return (
    <MapScreen>
      {(height) => (
        <>
          <RoadMap
            {...route}
            segments={result.segments}
            selected={selected}
            stretch={stretch}
            markers={markers}
            focus={focus}
            cover={cover}
            onSelect={select}
            onRiderMove={closeSuggestions}
            onViewChange={changeView}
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
          <ResultsSheet
            sheet={{
              areaHeight: height - barBottom - spacing.sm,
              level: selected ? SHEET.low : level,
              hidden: Boolean(selected) && !isWide,
              onLevel: changeLevel,
              onCover: setResultsCover,
            }}
            result={result}
            isOutdated={searched?.bounds !== area}
            filters={filters}
            lengthSteps={lengthSteps}
            onSearch={() => searchIn(area)}
            onFilters={changeFilters}
            onOpen={selectAndFrame}
          />
          {selected && (
            <SegmentSheet
              segment={selected}
              areaHeight={height}
              onCover={setSegmentCover}
              onStretch={markStretch}
              onClose={() => select(null)}
            />
          )}
        </>
      )}
    </MapScreen>
  );
}
