import crc32 from 'crc-32';
import { MAX_ROUTE_NAME_LENGTH } from './limits.js';
import { characterCount, clipText } from './text.js';

const spotOf = (place) => place && [place.lat, place.lng];

/** A number that changes with anything that saving would change, so a list need not hold routes. */
const fingerprintOf = (route) =>
  crc32.str(
    JSON.stringify([
      [route.name, route.tripType, spotOf(route.origin), spotOf(route.destination)],
      [route.segmentIds, route.orderMode, route.avoidHighways, route.avoidTolls],
      [route.status, route.distanceM],
    ]),
  );

/** What the list of saved routes shows and compares. */
export const summaryOf = (route) => ({
  id: route.id,
  name: route.name,
  tripType: route.tripType,
  status: route.status,
  distanceM: route.distanceM,
  roadCount: route.segmentIds.length,
  updatedAt: route.updatedAt,
  fingerprint: fingerprintOf(route),
});

export const isSaved = (route, summaries) =>
  summaries.some(({ id, fingerprint }) => id === route.id && fingerprint === fingerprintOf(route));

/** Whether putting `next` in the Route Builder would lose picks that are kept nowhere else. */
export const wouldLosePicks = (draft, next, summaries) =>
  draft.segmentIds.length > 0 &&
  !isSaved(draft, summaries) &&
  fingerprintOf(draft) !== fingerprintOf(next);

/** "Name (2)", or the next number that is free, within the limit on names. */
export function copyNameFor(name, takenNames) {
  const stem = name.replace(/ \(\d+\)$/, '');
  for (let number = 2; ; number++) {
    const suffix = ` (${number})`;
    const copyName =
      clipText(stem, MAX_ROUTE_NAME_LENGTH - characterCount(suffix)).trimEnd() + suffix;
    if (!takenNames.includes(copyName)) return copyName;
  }
}
