// How a shared route becomes a friend's draft, on a server that may have another release of the map.
import { boundsAround } from '../bounds.js';
import { addStops, editPlan, placeStop, roadStop } from '../draft.js';
import { projectOnLine, toPoint } from '../geometry.js';
import { MAX_PICKS } from '../limits.js';
import { decodeLine } from '../polyline.js';
import { isSharedRoad, SPOT_PRECISION } from './payload.js';

/** A spot is rounded, and a newer map may have redrawn the road. */
const ON_ROAD_M = 30;

const spotsOf = (road) => decodeLine(road.spots, SPOT_PRECISION);

/** How far along a record each spot lies, for those that lie on it. */
const marksOn = ({ geometry }, spots) =>
  spots
    .map((spot) => projectOnLine(spot, geometry))
    .filter(({ offM }) => offM <= ON_ROAD_M)
    .map(({ alongM }) => alongM);

/** Today's segment under each of a road's spots, and their whole roads. */
async function recordsUnder(spots, catalogue) {
  const under = async (spot) => {
    const bounds = boundsAround(toPoint(spot), ON_ROAD_M);
    const { segments } = await catalogue.search({ bounds, minScore: 0, minLengthM: 0 });
    const offM = ({ geometry }) => projectOnLine(spot, geometry).offM;
    const near = segments.filter((segment) => offM(segment) <= ON_ROAD_M);
    return near.sort((a, b) => offM(a) - offM(b)).slice(0, 1);
  };
  const found = (await Promise.all(spots.map(under))).flat();
  const parts = [...new Map(found.map((part) => [part.id, part])).values()];
  const roadIds = parts.flatMap(({ id, roadId }) => (roadId && roadId !== id ? roadId : []));
  const wholeRoads = roadIds.length > 0 ? (await catalogue.byIds(roadIds)).segments : [];
  return { parts, wholeRoads };
}

/** The records that best ride a road whose id is unknown: at most `room`, in riding order. */
function bestMatch(road, { parts, wholeRoads }, room) {
  const spots = spotsOf(road);
  function misfit(records) {
    const missed = spots.filter((spot) => records.every((one) => !marksOn(one, [spot]).length));
    const km = records.reduce((sum, { lengthM }) => sum + lengthM, 0) / 1000;
    // Missing a third of the road is as bad as riding 2.7 times its length.
    return missed.length + Math.abs(Math.log(km / road.km)) + records.length / 10;
  }
  const choices = [...parts, ...wholeRoads].map((record) => [record]);
  if (parts.length > 1 && parts.length <= room) choices.push(parts);
  return choices.sort((a, b) => misfit(a) - misfit(b))[0] ?? [];
}

/** Today's records for each of a shared route's stops: none for a place, or a road that is gone. */
export async function findSharedRoads({ stops }, catalogue) {
  const roads = stops.filter(isSharedRoad);
  const { segments } = await catalogue.byIds(roads.map(({ id }) => id));
  const known = (road) => segments.find(({ id }) => id === road.id);
  const candidates = await Promise.all(
    stops.map(
      (stop) => isSharedRoad(stop) && !known(stop) && recordsUnder(spotsOf(stop), catalogue),
    ),
  );
  let spare = MAX_PICKS - roads.length;
  return stops.map((stop, i) => {
    if (!candidates[i]) return isSharedRoad(stop) ? [known(stop)] : [];
    const records = bestMatch(stop, candidates[i], spare + 1);
    spare -= records.length - 1;
    return records;
  });
}

/** Read from the spots, since another map may draw the same road the other way. */
function directionOn(record, road) {
  const marks = marksOn(record, spotsOf(road));
  if (!road.fixed || record.oneWay || marks.length < 2) return 'either';
  return marks[0] > marks.at(-1) ? 'backward' : 'forward';
}

/** Fills an empty draft from a shared route and what `findSharedRoads` found for it. */
export function importSharedRoute(emptyDraft, shared, found) {
  const { name, start, finish, stops, ...options } = shared;
  const placeOf = (place) => place && { ...place, placeId: null };
  const ends = { start: placeOf(start), finish: placeOf(finish), followsDevice: null };
  const added = stops.flatMap((stop, i) =>
    isSharedRoad(stop)
      ? found[i].map((record) => roadStop(record, directionOn(record, stop)))
      : placeStop(`${emptyDraft.id}-${i}`, placeOf(stop)),
  );
  const missing = stops.filter((stop, i) => isSharedRoad(stop) && found[i].length === 0);
  return {
    draft: addStops(editPlan({ ...emptyDraft, name }, { ...options, ...ends }), added),
    missingNames: missing.map((road) => road.name || road.id),
  };
}
