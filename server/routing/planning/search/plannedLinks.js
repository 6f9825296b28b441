import { isRoad } from '../stops.js';

const isSameStop = (stop, other) => stop === other || (isRoad(stop) && stop.id === other.id);

/** The legs of some parts as one line, without the coordinates at which they meet. */
const lineOf = (parts) =>
  parts.flatMap(({ leg }, i) =>
    leg.line.slice(i > 0 ? 1 : 0, i < parts.length - 1 ? -1 : undefined),
  );

/**
 * What a tour does between each of its `stops` and the next, from the origin to the finish, as
 * `{ parts, line, durationS, to, ride }`. A link includes any turning around. It leads to the stop
 * with the index `to`, which is a later one where the tour calls at places on a road as it rides it.
 * Nothing then lies between those stops.
 */
export function plannedLinks(stops, { parts: all }) {
  const links = [];
  let parts = [];
  for (const part of all) {
    if (!part.road) parts.push(part);
    const reached = part.road ?? (part.to && !isRoad(part.to) && part.to);
    if (!reached) continue;
    const isReached = (stop, i) => i > links.length && isSameStop(stop, reached);
    const to = part === all.at(-1) ? stops.length - 1 : stops.findIndex(isReached);
    while (links.length < to) {
      const durationS = parts.reduce((sum, { leg }) => sum + leg.durationS, 0);
      const ride = part.road && links.length === to - 1 ? part.leg : null;
      links.push({ parts, line: lineOf(parts), durationS, to, ride });
      parts = [];
    }
  }
  return links;
}
