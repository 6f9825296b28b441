// Search results as a rider chooses from them: each whole road, with the parts that were found.

/** Whether a record is one part of a longer road. */
export const isPart = ({ id, roadId = id }) => id !== roadId;

/** A whole road as its found parts tell of it: a record without a geometry. */
export function wholeRoadOf(parts) {
  const [{ roadId, road, roadSegmentIds, roadClass }] = parts;
  const any = (field) => parts.find((part) => part[field])?.[field];
  return {
    ...road,
    ...{ id: roadId, roadId, roadSegmentIds, roadClass },
    ...{ pass: any('pass'), deadEnd: any('deadEnd'), toll: any('toll'), seasonal: any('seasonal') },
  };
}

/**
 * `{ road, parts, bestScore }` for each road among `segments`, which come best first. By 'score' a road stands
 * where its best part does, and by 'curves' its own count decides. A road in one piece has no parts.
 */
export function listRoads(segments, sortBy) {
  const found = new Map();
  for (const segment of segments) {
    const key = isPart(segment) ? segment.roadId : segment.id;
    found.set(key, [...(found.get(key) ?? []), segment]);
  }
  const place = ({ id, roadSegmentIds }) => roadSegmentIds.indexOf(id);
  const roads = [...found.values()].map((parts) =>
    isPart(parts[0])
      ? {
          road: wholeRoadOf(parts),
          bestScore: parts[0].score,
          parts: parts.sort((a, b) => place(a) - place(b)),
        }
      : { road: parts[0], parts: [] },
  );
  return sortBy === 'curves' ? roads.sort((a, b) => b.road.curveCount - a.road.curveCount) : roads;
}
