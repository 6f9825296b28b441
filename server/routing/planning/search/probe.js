// A probe is the cheapest question that the router takes: the line and time from one spot to
// another, with no directions and none of the care that a planned link gets.
import { distanceM, headingDeg, lineLengthM } from '../../../../core/geometry.js';
import { bendDelayS } from '../../../../core/pace.js';
import { decodeLine } from '../../../../core/polyline.js';
import { costingFor } from '../../valhalla/costing.js';
import { orNull, pinAt, VALHALLA_PRECISION } from '../../valhalla/leg.js';

const CURVATURE = +process.env.CV || 0.85;
const SECTORS = +process.env.SECTORS || 6;

/** `{ line, durationS }`, or null where the router finds no way. */
export async function probe({ engine, options }, from, to) {
  const isTwisty = options.links === 'twisty';
  const reply = await engine
    .matrix({
      ...costingFor({
        ...options,
        needsHighway: true,
        curvature: isTwisty ? CURVATURE : undefined,
      }),
      sources: [pinAt(from)],
      targets: [pinAt(to)],
      shape_format: 'polyline6',
      verbose: false,
    })
    .catch(orNull);
  const { durations, shapes } = reply?.sources_to_targets ?? {};
  const [time, shape] = [durations?.[0][0], shapes?.[0][0]];
  if (time == null) return null;
  const line = shape ? decodeLine(shape, VALHALLA_PRECISION) : [from, to];
  return { line, durationS: time && time + bendDelayS(line, lineLengthM(line) / time) };
}

/**
 * Pairs each spot with its nearest neighbour in each direction, as `{ from, to, metres }`, shortest
 * first. Unlike the nearest few, these pairs also bridge the gaps between clusters.
 */
export function neighbourPairs(spots) {
  const pairs = new Map();
  for (const from of spots) {
    const nearest = [];
    for (const to of spots) {
      if (to === from) continue;
      const metres = distanceM(from.pin, to.pin);
      const sector = Math.floor((headingDeg(from.pin, to.pin) * SECTORS) / 360);
      if (!(nearest[sector]?.metres <= metres)) nearest[sector] = { from, to, metres };
    }
    nearest.forEach((pair) => pairs.set(String([from.node, pair.to.node].sort()), pair));
  }
  return [...pairs.values()].sort((a, b) => a.metres - b.metres);
}
