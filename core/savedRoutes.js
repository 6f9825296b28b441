import crc32 from 'crc-32';
import { MAX_ROUTE_NAME_LENGTH } from './limits.js';
import { isRoad, roadsOf, spotOf, statusOf } from './route.js';
import { characterCount, clipText } from './text.js';

/** What version 1 could not hold. It is empty for an upgraded route, whose fingerprint must stay. */
function laterChoicesOf({ stops, links, departure }) {
  const choices = stops.map((stop) => (isRoad(stop) ? stop.direction : spotOf(stop.place)));
  const isPlain = choices.every((choice) => choice === 'either') && links === 'direct';
  return isPlain && !departure ? [] : [[choices, links, departure]];
}

/** A number that changes with anything that saving would change, so a list need not hold routes. */
function fingerprintOf(route) {
  const { name, plan, build } = route;
  return crc32.str(
    JSON.stringify([
      [name, plan.tripType, spotOf(plan.start), spotOf(plan.finish)],
      [roadsOf(plan).map(({ id }) => id), plan.order, plan.avoid.highways, plan.avoid.tolls],
      [statusOf(route), build?.distanceM ?? 0],
      ...laterChoicesOf(plan),
    ]),
  );
}

/** What the list of saved routes shows and compares. */
export const summaryOf = (route) => ({
  id: route.id,
  name: route.name,
  tripType: route.plan.tripType,
  status: statusOf(route),
  distanceM: route.build?.distanceM ?? 0,
  roadCount: roadsOf(route.plan).length,
  updatedAt: route.updatedAt,
  fingerprint: fingerprintOf(route),
});

export const isSaved = (route, summaries) =>
  summaries.some(({ id, fingerprint }) => id === route.id && fingerprint === fingerprintOf(route));

/** Whether putting `next` in the Route Builder would lose picks that are kept nowhere else. */
export const wouldLosePicks = (draft, next, summaries) =>
  draft.plan.stops.length > 0 &&
  !isSaved(draft, summaries) &&
  fingerprintOf(draft) !== fingerprintOf(next);

/** "Name (2)", or the next number that is free, within the limit on names. */
export function copyNameFor(name, takenNames) {
  // A longer number, such as a year, is part of the name.
  const stem = name.replace(/ \(\d{1,2}\)$/, '');
  for (let number = 2; ; number++) {
    const suffix = ` (${number})`;
    const copyName =
      clipText(stem, MAX_ROUTE_NAME_LENGTH - characterCount(suffix)).trimEnd() + suffix;
    if (!takenNames.includes(copyName)) return copyName;
  }
}
