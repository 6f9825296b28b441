import { useMemo } from 'react';
import { arrowsAlong } from './arrows';
import {
  arrowStrokes,
  roadStrokes,
  routeStrokes,
  stretchStrokes,
  touchedStrokes,
  turnStrokes,
} from './strokes';

// Each stroke is a native view on a phone. With 100 found roads of two strokes, 25 picks of three
// and arrows of two, these keep a map within MAX_STROKES.
export const MAX_STROKES = 700;
const MAX_STRETCHES = { found: 200, picked: 100, selected: 60 };
const MAX_ARROWS = 24;

const NONE = [];

function useRoadStrokes(markedRoads, detail, maxStretches) {
  const roads = useMemo(() => markedRoads.flatMap(roadStrokes), [markedRoads]);
  return useMemo(
    () => [...roads, ...stretchStrokes(markedRoads, detail, maxStretches)],
    [roads, markedRoads, detail, maxStretches],
  );
}

/** A map's strokes in three layers, so that marking one road leaves the found ones as they are. */
export function useStrokeLayers(props, detail) {
  const { segments, picks, selected, failedId, stretch, routeLine, isStale, turnLine } = props;
  const foundMark = props.segmentsAside ? 'aside' : 'found';

  const found = useRoadStrokes(
    useMemo(() => segments.map((road) => ({ road, mark: foundMark })), [segments, foundMark]),
    detail,
    MAX_STRETCHES.found,
  );
  const picked = useRoadStrokes(
    useMemo(
      () => picks.map((road) => ({ road, mark: road.id === failedId ? 'failed' : 'picked' })),
      [picks, failedId],
    ),
    detail,
    MAX_STRETCHES.picked,
  );
  const chosen = useRoadStrokes(
    useMemo(() => (selected ? [{ road: selected, mark: 'selected' }] : NONE), [selected]),
    detail,
    MAX_STRETCHES.selected,
  );

  const line = routeLine?.length > 1 ? routeLine : null;
  const route = useMemo(
    () => (line ? routeStrokes(line, isStale, detail) : NONE),
    [line, isStale, detail],
  );
  // On the way back along a road, the arrows of the way out would point a rider wrong.
  const hasArrows = !isStale && !props.markers?.some(({ kind }) => kind === 'rider');
  const arrows = useMemo(
    () =>
      line && detail && hasArrows
        ? arrowsAlong(line, detail, MAX_ARROWS).flatMap(arrowStrokes)
        : NONE,
    [line, hasArrows, detail],
  );

  const marked = useMemo(
    () => [
      ...picked,
      ...chosen,
      ...(selected && stretch ? touchedStrokes(stretch) : NONE),
      ...arrows,
      ...(turnLine ? turnStrokes(turnLine) : NONE),
    ],
    [picked, chosen, selected, stretch, arrows, turnLine],
  );

  return { found, route, marked };
}
