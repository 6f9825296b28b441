import { drawRoad } from './drawRoad.js';
import { createGround, headingTo, metresApart, step } from './ground.js';
import { HEADLANDS, LAKES, RIVERS } from './island.js';
import { fromKm } from './site.js';

const MIN_SHORE_EDGE_M = 90;

/** Pushes the middle of each edge aside, again and again, which is how a shore looks. */
function roughen(corners, random) {
  const between = (a, b) => {
    const edgeM = metresApart(a, b);
    if (edgeM < MIN_SHORE_EDGE_M) return [a];
    const heading = headingTo(a, b);
    const asideM = (random() - 0.5) * Math.min(700, 0.42 * edgeM);
    const middle = step(step(a, heading, edgeM / 2), heading + Math.PI / 2, asideM);
    return [...between(a, middle), ...between(middle, b)];
  };
  const shore = corners.flatMap((corner, i) => between(corner, corners[(i + 1) % corners.length]));
  return [...shore, shore[0]];
}

export function isInside([x, y], ring) {
  let crossings = 0;
  for (let i = 1; i < ring.length; i++) {
    const [a, b] = [ring[i - 1], ring[i]];
    if (a[1] > y !== b[1] > y && x < a[0] + ((y - a[1]) / (b[1] - a[1])) * (b[0] - a[0])) {
      crossings++;
    }
  }
  return crossings % 2 === 1;
}

/** The coast, lakes and rivers. Roads keep off the first two, and bridge the rivers. */
export function drawWater({ ground, random }) {
  const coast = roughen(HEADLANDS.map(fromKm), random);
  const lakes = LAKES.map(([east, north, radius]) => {
    const corners = [0, 1, 2, 3, 4, 5].map((i) => {
      const reachM = radius * 1000 * (i % 3 ? 0.45 + 0.2 * random() : 1.2);
      return step(fromKm([east, north]), north + (i * Math.PI) / 3, reachM);
    });
    return roughen(corners, random);
  });
  for (const shore of [coast, ...lakes]) ground.claim(shore, { force: true });

  const rivers = RIVERS.map((course) => {
    const spots = course.map(fromKm);
    const line = spots.slice(1).flatMap((to, i) => {
      const reach = { from: spots[i], to, styles: ['river'] };
      return drawRoad(reach, { ground: createGround(), random }).slice(1);
    });
    const source = line.findLastIndex((spot) => lakes.some((lake) => isInside(spot, lake)));
    const mouth = line.findIndex((spot) => !isInside(spot, coast));
    return line.slice(Math.max(0, source), mouth < 0 ? undefined : mouth + 1);
  });
  return { coast, lakes, rivers };
}
