// How long a road takes when its bends set the pace. A model of a relaxed rider, not a measurement.
import { distanceM } from './geometry.js';
import { turnsAlong } from './score.js';

/** In m/s²: about 14° of lean, and gentle use of throttle and brakes. */
const CORNERING = 2.5;
const SPEED_CHANGE = 1.2;
const WALKING_MPS = 3;
/** Coordinates that are closer than this show the mapper's hand more than the road. */
const MIN_EDGE_M = 8;

function thinned(line) {
  const kept = [line[0]];
  const edgesM = [];
  for (let i = 1; i < line.length; i++) {
    const edgeM = distanceM(kept[kept.length - 1], line[i]);
    if (edgeM < MIN_EDGE_M) continue;
    kept.push(line[i]);
    edgesM.push(edgeM);
  }
  return { kept, edgesM };
}

/** The seconds that the bends of a line add, for a rider who would otherwise hold a speed. */
export function bendDelayS(line, cruiseMps) {
  const { kept, edgesM } = thinned(line);
  const speeds = turnsAlong(kept).map((turnDeg, i) => {
    if (turnDeg === 0) return cruiseMps;
    const radiusM = (edgesM[i - 1] + edgesM[i]) / 2 / Math.abs((turnDeg * Math.PI) / 180);
    return Math.min(cruiseMps, Math.max(WALKING_MPS, Math.sqrt(CORNERING * radiusM)));
  });

  const reachable = (speed, metres) => Math.sqrt(speed * speed + 2 * SPEED_CHANGE * metres);
  for (let i = 0; i < edgesM.length; i++) {
    speeds[i + 1] = Math.min(speeds[i + 1], reachable(speeds[i], edgesM[i]));
  }
  for (let i = edgesM.length - 1; i >= 0; i--) {
    speeds[i] = Math.min(speeds[i], reachable(speeds[i + 1], edgesM[i]));
  }

  // On each edge the rider speeds up to a peak, holds it, and slows for the next bend.
  return edgesM.reduce((delayS, edgeM, i) => {
    const [from, to] = [speeds[i], speeds[i + 1]];
    const meanSquare = (from * from + to * to) / 2;
    const peak = Math.min(cruiseMps, Math.sqrt(meanSquare + SPEED_CHANGE * edgeM));
    const changingS = (2 * peak - from - to) / SPEED_CHANGE;
    const holdingM = edgeM - (peak * peak - meanSquare) / SPEED_CHANGE;
    return delayS + Math.max(0, changingS + holdingM / peak - edgeM / cruiseMps);
  }, 0);
}
