import { projectOnEdge } from './geometry.js';

/** The segment that passes nearest a coordinate, or null if none comes within reach. */
export function nearestSegment(segments, coordinate, reachM) {
  let nearest = null;
  let nearestM = reachM;
  for (const segment of segments) {
    const line = segment.geometry;
    for (let i = 1; i < line.length; i++) {
      const { offM } = projectOnEdge(coordinate, line[i - 1], line[i]);
      if (offM < nearestM) [nearest, nearestM] = [segment, offM];
    }
  }
  return nearest;
}
