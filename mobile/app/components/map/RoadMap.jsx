import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { midpointOf, toPoint } from '../../../../core/geometry.js';
import { nearestSegment } from '../../../../core/nearestSegment.js';
import { sizes } from '../../constants/theme';
import { useSettings } from '../../context/SettingsContext';
import { MapCanvas } from './MapCanvas';
import { MapCredit } from './MapCredit';
import { roadStrokes, routeStrokes, turnStrokes } from './strokes';

const NONE = [];

/**
 * The map of every screen. It fills its parent.
 *
 * - `segments`, `picks` (`numbered` by default), `selected`, `failedId`: the roads.
 * - `routeLine`, `isStale`: the route, as coordinates. `turnLine`: its next turn.
 * - `markers`: `{ kind, lat, lng, heading }`, of kind origin, destination, position or rider.
 * - `focus`: `{ bounds }`, or `{ centre, heading, zoom }`. The map holds it until the rider moves
 *   the map, and goes there again when given a new object.
 * - `cover`: how much of the `top`, `bottom` and `left` is hidden by other things.
 * - `onSelect(segment or null)`, `onViewChange({ bounds, centre, byRider })`, `onRiderMove()`.
 */
export function RoadMap(props) {
  const { segments = NONE, picks = NONE, numbered = true, selected, failedId } = props;
  const { routeLine, isStale, turnLine, markers = NONE, focus, cover, interactive = true } = props;
  const { onSelect, onViewChange, onRiderMove } = props;
  const { mapStyle } = useSettings().settings;
  const [releasedFocus, setReleasedFocus] = useState(null);
  const isRiderMoving = useRef(false);

  // Three layers, so that marking one road leaves the hundred found ones as they are.
  const found = useMemo(() => segments.flatMap((segment) => roadStrokes(segment)), [segments]);
  const route = useMemo(
    () => (routeLine?.length > 1 ? routeStrokes(routeLine, isStale) : NONE),
    [routeLine, isStale],
  );
  const marked = useMemo(() => {
    const strokes = picks.flatMap((pick) =>
      roadStrokes(pick, pick.id === failedId ? 'failed' : 'picked'),
    );
    return selected ? [...strokes, ...roadStrokes(selected, 'selected')] : strokes;
  }, [picks, failedId, selected]);

  const topmost = useMemo(
    () => (turnLine ? [...marked, ...turnStrokes(turnLine)] : marked),
    [marked, turnLine],
  );

  const orderMarkers = useMemo(
    () =>
      picks.map(({ geometry }, index) => ({
        ...toPoint(midpointOf(geometry)),
        kind: 'order',
        text: index + 1,
      })),
    [picks],
  );

  const { top = 0, bottom = 0, left = 0 } = cover ?? {};
  const padding = useMemo(() => ({ top, bottom, left, right: 0 }), [top, bottom, left]);

  // The nearest road within a fingertip wins, so that a thin line is easy to tap.
  const tap = (coordinate, metresPerPoint) =>
    onSelect?.(
      nearestSegment([...picks, ...segments], coordinate, (metresPerPoint * sizes.touch) / 2),
    );

  function riderMoves() {
    isRiderMoving.current = true;
    setReleasedFocus(focus);
    onRiderMove?.();
  }

  function settle(view) {
    onViewChange?.({ ...view, byRider: isRiderMoving.current });
    isRiderMoving.current = false;
  }

  return (
    <View style={styles.map}>
      <MapCanvas
        layers={{ found, route, marked: topmost }}
        markers={numbered ? [...orderMarkers, ...markers] : markers}
        satellite={mapStyle === 'satellite'}
        focus={focus === releasedFocus ? null : focus}
        padding={padding}
        interactive={interactive}
        onTap={tap}
        onRiderMove={riderMoves}
        onSettle={settle}
      />
      <MapCredit bottom={bottom} />
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
