// What a leg passes that a rider should be spared, or else be told of.
import { lengthOfStretches } from '../../../core/trail.js';
import { codesOf, roadsAlong } from '../valhalla/roadsAlong.js';

/** A leg that ends at a junction may touch another road there. */
const TOUCH_M = 1;
const NOISE_M = 10;

/** Each as `{ code, stretch }`. A toll is always one, and a highway only where it is avoided. */
export async function hazardsAlong({ engine, options }, leg) {
  const roads = await roadsAlong(engine, leg);
  function between(codes, from, to = leg.line.length - 1) {
    const stretch = [leg.marks[from], leg.marks[to]];
    return stretch[1] - stretch[0] < TOUCH_M ? [] : codes.map((code) => ({ code, stretch }));
  }
  function inStep({ ferry, highway, rough, toll, begin_shape_index: from, end_shape_index: to }) {
    const flags = { ferry, highway: highway && options.avoidHighways };
    return between(codesOf(roads ? flags : { ...flags, unpaved: rough, toll }), from, to);
  }
  const onRoad = ({ hazards, hazardsAtEnd, at }, i) =>
    between([...hazards, ...hazardsAtEnd], at, roads[i + 1]?.at);
  return [...leg.steps.flatMap(inStep), ...(roads ?? []).flatMap(onRoad)];
}

/** No bend and no fresh road is worth more gravel, gates or avoided tolls than another leg has. */
export async function addsHazards(trip, leg, other) {
  const isUnwanted = ({ code }) => code !== 'toll' || trip.options.avoidTolls;
  const own = (await hazardsAlong(trip, leg)).filter(isUnwanted);
  if (own.length === 0) return false;
  const others = (await hazardsAlong(trip, other)).filter(isUnwanted);
  const lengthM = (hazards) => lengthOfStretches(hazards.map(({ stretch }) => stretch));
  const isNewKind = ({ code }) => others.every((hazard) => hazard.code !== code);
  return own.some(isNewKind) || lengthM(own) > lengthM(others) + NOISE_M;
}
