// A probe is the cheapest question that the router takes: the line and time from one spot to
// another, with no directions and none of the care that a planned link gets.
import { lineLengthM } from '../../../../core/geometry.js';
import { bendDelayS } from '../../../../core/pace.js';
import { decodeLine } from '../../../../core/polyline.js';
import { costingFor } from '../../valhalla/costing.js';
import { orNull, placeAt, requestLeg, VALHALLA_PRECISION } from '../../valhalla/leg.js';

/** Midway among the likings for bends that a twisty link tries, which foretells it best. */
const CURVATURE = 0.85;

/** `{ line, durationS }`, a whole leg where the way is dear, or null where the router finds no way. */
export async function probe({ engine, options }, from, to) {
  const isTwisty = options.links === 'twisty';
  const costing = costingFor({
    ...options,
    needsHighway: true,
    curvature: isTwisty ? CURVATURE : undefined,
  });
  const [source, target] = [placeAt(from), placeAt(to)];
  const reply = await engine
    .matrix({
      ...costing,
      sources: [source],
      targets: [target],
      shape_format: 'polyline6',
      verbose: false,
    })
    .catch(orNull);
  const { durations, shapes } = reply?.sources_to_targets ?? {};
  const [time, shape] = [durations?.[0][0], shapes?.[0][0]];
  // The matrix gives up where a way is very dear, as over gravel or private land. A full route does not.
  if (time == null) return requestLeg(engine, { ...costing, locations: [source, target] });
  const line = shape ? decodeLine(shape, VALHALLA_PRECISION) : [from, to];
  return { line, durationS: time && time + bendDelayS(line, lineLengthM(line) / time) };
}
