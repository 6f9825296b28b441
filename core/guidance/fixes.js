// A fix is {lat, lng, accuracyM, speedMps, headingDeg, ts}. Speed and heading are null if unknown.
import { headingDeg, metresBetween, toCoordinate } from '../geometry.js';

const ACCURATE_M = 30;
const USABLE_M = 100;
const BEST_ERROR_M = 8;
const MOVING_MPS = 2;
const MIN_STRIDE_M = 25;
export const TOP_SPEED_MPS = 70;
export const SPEED_MEMORY_S = 8;

/** Good enough to say that the rider has left the route. */
export const isAccurate = (fix) => fix.accuracyM <= ACCURATE_M;

/** Good enough to follow a rider who is on it. */
export const isUsable = (fix) => fix.accuracyM <= USABLE_M;

/** The error to expect between a fix and the line, which has errors of its own. */
export const errorOf = (fix) => Math.max(BEST_ERROR_M, fix.accuracyM);

export const isStopped = (fix) => fix.speedMps != null && fix.speedMps < MOVING_MPS;

export const isMoving = (fix) => fix.speedMps >= MOVING_MPS;

/** A receiver's heading means nothing at walking pace. */
export const measuredHeadingOf = (fix) => (isMoving(fix) ? (fix.headingDeg ?? null) : null);

export const secondsBetween = (from, to) => Math.max(0, to.ts - from.ts) / 1000;

export const NO_MOTION = { from: null, headingDeg: null, speedMps: null };

/** The rider's heading and speed: the receiver's, or else those of strides longer than its noise. */
export function updateMotion(motion, fix) {
  const heading = measuredHeadingOf(fix);
  if (heading !== null || !motion.from) {
    return { from: fix, headingDeg: heading, speedMps: fix.speedMps ?? null };
  }
  const strideM = metresBetween(motion.from, fix);
  if (strideM < Math.max(MIN_STRIDE_M, 4 * fix.accuracyM)) {
    return { ...motion, speedMps: fix.speedMps ?? motion.speedMps };
  }
  const seconds = secondsBetween(motion.from, fix);
  const strideMps = Math.min(TOP_SPEED_MPS, strideM / seconds);
  const usualMps = motion.speedMps ?? strideMps;
  return {
    from: fix,
    headingDeg: headingDeg(toCoordinate(motion.from), toCoordinate(fix)),
    speedMps:
      fix.speedMps ?? usualMps + (strideMps - usualMps) * Math.min(1, seconds / SPEED_MEMORY_S),
  };
}
