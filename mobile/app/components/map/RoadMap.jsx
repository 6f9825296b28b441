import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { nearestSegment } from '../../../../core/nearestSegment.js';
import { sizes } from '../../constants/theme';
import { useSettings } from '../../context/SettingsContext';
import { detailFor } from './detail';
import { MapCanvas } from './MapCanvas';
import { MapCredit } from './MapCredit';
import { pinAt, placePins } from './pins';
import { useStrokeLayers } from './useStrokeLayers';

const NONE = [];

/**
 * The map of every screen. It fills its parent.
 *
 * - `segments`, `picks` (`numbered` by default), `selected`, `failedId`: the roads. `stretch`: a
 *   part of the selected one, as coordinates. `segmentsAside` thins the unpicked ones.
 * - `routeLine`, `isStale`: the route, as coordinates. `turnLine`: its next turn.
 * - `markers`: `{ kind, lat, lng, text, heading, onPress }`, of the kinds in MapMarker.
 * - `focus`: `{ bounds }`, or `{ centre, heading, zoom }`. The map holds it until the rider moves
 *   the map, and goes there again when given a new object.
 * - `cover`: how much of the `top`, `bottom` and `left` is hidden by other things.
 * - `onSelect(segment or null)`, `onViewChange({ bounds, centre, zoom, byRider })`, `onRiderMove()`.
 */
export function RoadMap({ segments = NONE, picks = NONE, markers = NONE, ...props }) {
  const { numbered = true, focus, cover, interactive = true } = props;
  const { onSelect, onViewChange, onRiderMove } = props;
  const { mapStyle } = useSettings().settings;
  const [releasedFocus, setReleasedFocus] = useState(null);
  const [detail, setDetail] = useState(null);
  const isRiderMoving = useRef(false);

  const layers = useStrokeLayers({ ...props, segments, picks, markers }, detail);
  const pins = placePins(numbered ? picks : NONE, markers, detail?.metresPerPoint).map((pin) =>
    pin.road && onSelect ? { ...pin, onPress: () => onSelect(pin.road) } : pin,
  );

  const { top = 0, bottom = 0, left = 0 } = cover ?? {};
  const padding = useMemo(() => ({ top, bottom, left, right: 0 }), [top, bottom, left]);

  // A pin, or else the nearest road, within a fingertip wins, so that a thin line is easy to tap.
  function tap(coordinate, metresPerPoint) {
    const pressable = pins.filter(({ onPress }) => onPress);
    const pin = pinAt(pressable, coordinate, metresPerPoint);
    const reachM = (metresPerPoint * sizes.touch) / 2;
    if (pin) pin.onPress();
    else onSelect?.(nearestSegment([...picks, ...segments], coordinate, reachM));
  }

  function riderMoves() {
    isRiderMoving.current = true;
    setReleasedFocus(focus);
    onRiderMove?.();
  }

  function settle(view) {
    const next = detailFor(view, detail);
    if (next !== detail) setDetail(next);
    onViewChange?.({ ...view, byRider: isRiderMoving.current });
    isRiderMoving.current = false;
  }

  return (
    <View style={styles.map}>
      <MapCanvas
        layers={layers}
        markers={pins}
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
