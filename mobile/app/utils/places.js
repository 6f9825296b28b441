import { toPoint } from '../../../core/geometry.js';
import { placeAt } from '../../../core/place.js';
import { isRoad } from '../../../core/route.js';

export function startOfFirstRoad({ stops }) {
  const { segment, direction } = stops.find(isRoad);
  const entry = segment.geometry.at(direction === 'backward' ? -1 : 0);
  return { ...placeAt(toPoint(entry)), label: segment.name };
}
