import { placeAt } from '../../core/place.js';
import { builtRoute } from '../../core/testing/savedRoutes.js';
import { routeStore } from '../app/storage/routeStore';
import { newId } from '../app/utils/newId';
import { HOME } from './device';
import { SEGMENTS } from './fixedSegments';

/** A built round trip from home. */
export const routeThrough = (segments = SEGMENTS.slice(0, 2), name = 'Sunday loop') =>
  builtRoute({ id: newId(), name, segments, start: placeAt(HOME) });

/** The same, already saved on the device. */
export async function savedRouteThrough(segments, name) {
  const route = routeThrough(segments, name);
  await routeStore.save(route);
  return route;
}
