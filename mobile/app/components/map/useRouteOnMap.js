import { useMemo } from 'react';
import { pointOf } from '../../../../core/geometry.js';
import { decodeLine } from '../../../../core/polyline.js';
import { buildFits, placesOf, roadsOf } from '../../../../core/route.js';

const letterOf = (index) => String.fromCharCode('A'.charCodeAt(0) + index);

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
      ...placesOf(plan).map(({ place }, index) => at(place, 'stop', letterOf(index))),
      at(plan.start, 'origin'),
      plan.tripType === 'oneway' && at(plan.finish, 'destination'),
    ];
    return { picks, routeLine, isStale, markers: markers.filter(Boolean) };
  }, [plan, build, picks, routeLine]);
}
