import { addSegments, applyBuild, buildRequestFor, createDraft } from '../../core/draft.js';
import { routeStore } from '../app/storage/routeStore';
import { newId } from '../app/utils/newId';
import { placeAt } from '../app/utils/places';
import { HOME } from './device';
import { SEGMENTS } from './fixedSegments';
import { localServices } from './localServices';

/** A built round trip from home. */
export async function routeThrough(segments = SEGMENTS.slice(0, 2), name = 'Sunday loop') {
  const empty = createDraft({ id: newId(), now: '2026-05-01T08:00:00.000Z' });
  const draft = addSegments({ ...empty, name, origin: placeAt(HOME) }, segments);
  const request = buildRequestFor(draft);
  return applyBuild(draft, request, await localServices(segments).route(request.waypoints));
}

/** The same, already saved on the device. */
export async function savedRouteThrough(segments, name) {
  const route = await routeThrough(segments, name);
  await routeStore.save(route);
  return route;
}
