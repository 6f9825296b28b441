// Roads that are shut: by date, as the map says, or because a rider has found them so.
import { boundsOf, boundsOverlap } from '../../../core/bounds.js';
import { lineLengthM, midpointOf, projectOnLine } from '../../../core/geometry.js';
import { createTrail, lengthOfStretches, SAME_LINE_M } from '../../../core/trail.js';
import { isClosedAt } from '../../policy/dates.js';
import { memo } from './memo.js';

/** A leg that shares less than this with a longer closure only passes its end. */
const TOUCH_M = 25;
/** A shorter one on the map, such as a gate, is ridden only if its middle lies this near the leg. */
const THROUGH_M = 1;

/**
 * Returns `on(leg, startS)`: the stretches of a leg that are shut when the rider gets there, as
 * `{ code, stretch }`, for a leg that begins so many seconds after the departure.
 */
export function createClosures({ dated, reported, departure }) {
  const all = [
    ...dated.map((closure) => ({ code: 'closed', line: closure.geometry, closure })),
    ...reported.map((line) => ({ code: 'closed_road_used', line })),
  ].map((one) => ({ ...one, box: boundsOf(one.line) }));

  const metBy = memo((leg) => {
    const box = boundsOf(leg.line);
    const near = all.filter((one) => boundsOverlap(box, one.box));
    // Most legs meet none, which the closures' short lines show soonest.
    const lines = near.map(({ line }) => line);
    if (createTrail(lines, SAME_LINE_M).stretchesOf(leg.line).length === 0) return [];
    const trail = createTrail([leg.line], SAME_LINE_M);
    function isRidden({ line, closure }) {
      const sharedM = lengthOfStretches(trail.stretchesOf(line));
      if (sharedM === 0) return false;
      const lengthM = lineLengthM(line);
      return closure && lengthM < TOUCH_M
        ? projectOnLine(midpointOf(line), leg.line, leg.marks).offM < THROUGH_M
        : sharedM >= Math.min(TOUCH_M, lengthM / 2);
    }
    return near.filter(isRidden).flatMap((one) =>
      createTrail([one.line], SAME_LINE_M)
        .stretchesOf(leg.line)
        .map((stretch) => ({ ...one, stretch })),
    );
  });

  return {
    on(leg, startS) {
      const timeAt = (atM) =>
        Date.parse(departure) + 1000 * (startS + (leg.durationS * atM) / leg.lengthM);
      return metBy(leg).filter(
        ({ closure, stretch }) => !closure || stretch.some((m) => isClosedAt(closure, timeAt(m))),
      );
    },
  };
}
