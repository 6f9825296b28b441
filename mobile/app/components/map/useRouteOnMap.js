import { useMemo } from 'react';
import { pointOf, toCoordinate } from '../../../../core/geometry.js';
import { decodeLine } from '../../../../core/polyline.js';
import { buildFits, placesOf, roadsOf } from '../../../../core/route.js';
import { stopLetter } from '../../utils/places';
import { focusOn } from './framing';

/** A route as RoadMap's props: its `picks`, `routeLine`, `isStale` and `markers`. */
export function useRouteOnMap({ plan, build }) {
  const { stops } = plan;
  const polyline = build?.polyline ?? '';
  const picks = useMemo(() => roadsOf({ stops }), [stops]);
  const routeLine = useMemo(() => decodeLine(polyline), [polyline]);

  return useMemo(() => {
    const isStale = !buildFits({ plan, build });
    const at = (point, kind, text) => point && { ...pointOf(point), kind, text };
    const markers = [
      ...(isStale ? [] : build.turnArounds).map((point) => at(point, 'turnAround')),
      ...placesOf(plan).map(({ place }, index) => at(place, 'stop', stopLetter(index))),
      at(plan.start, 'origin'),
      plan.tripType === 'oneway' && at(plan.finish, 'destination'),
    ];
    return { picks, routeLine, isStale, markers: markers.filter(Boolean) };
  }, [plan, build, picks, routeLine]);
}

const PIN_OF_END = { start: 'origin', finish: 'destination' };

/** The same with a `focus` on it all, which is new only when there is something else to frame. */
export function useFramedRoute(route) {
  const onMap = useRouteOnMap(route);
  const { followsDevice } = route.plan;

  const frame = useMemo(() => {
    const { picks, markers, routeLine, isStale } = onMap;
    // The device may be far from the roads that are being picked.
    const chosen = markers.filter(({ kind }) => kind !== PIN_OF_END[followsDevice]);
    const coordinates = [
      ...picks.flatMap(({ geometry }) => geometry),
      ...chosen.map(toCoordinate),
      ...(isStale ? [] : routeLine),
    ];
    return JSON.stringify(coordinates.length > 0 ? focusOn(coordinates) : null);
  }, [onMap, followsDevice]);

  const focus = useMemo(() => JSON.parse(frame), [frame]);
  return useMemo(() => ({ ...onMap, focus }), [onMap, focus]);
}
