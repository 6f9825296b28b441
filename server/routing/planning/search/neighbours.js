import { toPlane } from '../../../../core/geometry.js';

const SECTORS = 4;
/** A pair whose ends lie within this share of its length of another pair's would find the same road. */
const ALONGSIDE = 0.35;

export const planeGapM = (a, b) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const nearestEndsM = ([a, b], [c, d]) =>
  Math.min(planeGapM(a, c), planeGapM(a, d), planeGapM(b, c), planeGapM(b, d));

function runsAlongside({ ends: [a, b], metres }, { ends: [c, d] }) {
  const nearM = ALONGSIDE * metres;
  return (
    (planeGapM(a, c) <= nearM && planeGapM(b, d) <= nearM) ||
    (planeGapM(a, d) <= nearM && planeGapM(b, c) <= nearM)
  );
}

/**
 * Pairs each spot with its nearest neighbour in each direction, as `{ from, to, metres }`, shortest
 * first. Unlike the nearest few, these pairs also bridge the gaps between clusters.
 */
export function neighbourPairs(spots) {
  const points = spots.map(({ pin }) => toPlane(pin, spots[0].pin));
  const pairs = points.flatMap((from, i) => {
    const nearest = [];
    points.forEach((to, j) => {
      const metres = planeGapM(from, to);
      const turns = Math.atan2(to.y - from.y, to.x - from.x) / (2 * Math.PI) + 1;
      const sector = Math.floor(turns * SECTORS) % SECTORS;
      if (i === j || nearest[sector]?.metres <= metres) return;
      nearest[sector] = { from: spots[i], to: spots[j], ends: [from, to], metres };
    });
    return nearest.filter(Boolean);
  });
  const kept = [];
  for (const pair of pairs.sort((a, b) => a.metres - b.metres)) {
    if (!kept.some((other) => runsAlongside(pair, other))) kept.push(pair);
  }
  return kept;
}
