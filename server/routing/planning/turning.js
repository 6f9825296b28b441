// Where to turn around. The router would do it on the spot, in the middle of any road.
import { coordinateAt, turnDeg } from '../../../core/geometry.js';
import { costingFor } from '../valhalla/costing.js';
import {
  endHeading,
  localHeading,
  moves,
  pinAt,
  requestLeg,
  startHeading,
  turnsAroundAt,
} from '../valhalla/leg.js';
import { RANKS, roadsAlong } from '../valhalla/roadsAlong.js';
import { TURN_AROUND_S } from './costPolicy.js';
import { byValue, memo } from './memo.js';

/** How far a rider on a minor road is led on to a place to turn. A main road has no limit. */
const MAX_LEAD_M = 2000;
/** A rider on the move needs some warning. */
const MIN_MOVING_LEAD_M = 40;
const MOVING_LEAD_M = 80;
const AT_JUNCTION_M = 12;
const BEFORE_JUNCTION_M = 2;
const OPPOSITE_DEG = 150;

const opposes = (heading, other) =>
  heading !== undefined && Math.abs(turnDeg(heading, other)) > OPPOSITE_DEG;

const durationOf = (legs) => legs.reduce((sum, leg) => sum + leg.durationS, 0);

/**
 * A turn is `{ legs, costS }`: the legs that lead on from a spot and come back to it facing the other
 * way. With none, it is on the spot. `before(leg, heading, isMoving)` is the turn that a rider with
 * a heading needs to set off on a leg, if any. `after(leg, heading)` is the one to go on from it.
 */
export function createTurner({ engine, options, closures }) {
  const legBetween = (...ends) =>
    requestLeg(engine, {
      // A loop that is unfit only shows the road ahead, and a long search for a fit one is wasted.
      ...costingFor({ ...options, unfitS: 2 * TURN_AROUND_S }),
      locations: ends.map(([coordinate, heading]) => pinAt(coordinate, { heading })),
    });

  /** How far along a loop the rider can turn, and whether the whole loop is fit to ride. */
  async function survey(loop, leastM) {
    const roads = (await roadsAlong(engine, loop)) ?? [];
    const startM = (road) => (road ? loop.marks[road.at] : Infinity);
    // The road ends where it turns to gravel or the like, and at a gate.
    const isUnfit = ({ hazards }, i) =>
      hazards.some((code) => !roads[0].hazards.includes(code)) ||
      roads[i - 1]?.hazardsAtEnd.length > 0;
    const ferry = loop.steps.find((step) => step.ferry);
    const endM = Math.min(
      startM(roads.find(isUnfit)),
      ferry ? loop.marks[ferry.begin_shape_index] : Infinity,
      ...turnsAroundAt(loop),
    );
    const junctionM = (worstRank) =>
      startM(
        roads.find(
          (road) => startM(road) >= leastM && road.sideRanks.some((rank) => rank <= worstRank),
        ),
      );
    // The mouth of a track or a yard will do only where no street is near.
    const streetM = Math.min(junctionM(RANKS.residential), endM);
    return {
      placeM: streetM <= MAX_LEAD_M ? streetM : Math.min(junctionM(RANKS.service_other), endM),
      isFit: endM === Infinity,
      isMainRoad: roads[0]?.rank <= RANKS.primary,
    };
  }

  async function outAndBack(loop, outM, [coordinate, heading]) {
    if (outM <= AT_JUNCTION_M) return [];
    const atM = outM - BEFORE_JUNCTION_M;
    const [spot, ahead] = [coordinateAt(loop.line, atM, loop.marks), localHeading(loop, atM - 1)];
    const legs = await Promise.all([
      legBetween([coordinate, heading], [spot, ahead]),
      legBetween([spot, ahead + 180], [coordinate, heading + 180]),
    ]);
    return legs.every((leg) => Math.abs(leg?.lengthM - atM) < AT_JUNCTION_M) ? legs : null;
  }

  async function waysToTurn(here, isMoving) {
    const loop = await legBetween(here, [here[0], here[1] + 180]);
    if (!loop || loop.lengthM < 1) return [];
    const { placeM, isFit, isMainRoad } = await survey(loop, isMoving ? MIN_MOVING_LEAD_M : 0);
    const isInReach = placeM <= MAX_LEAD_M || isMainRoad;
    const outM = isInReach ? placeM : isMoving ? MOVING_LEAD_M : 0;
    const legs = outM < loop.lengthM ? await outAndBack(loop, outM, here) : null;
    return [
      ...(legs ? [{ legs, costS: durationOf(legs) + TURN_AROUND_S }] : []),
      ...(isFit ? [{ legs: [loop], costS: loop.durationS }] : []),
    ];
  }

  const turnAt = memo(async (coordinate, heading, isMoving) => {
    const ways = await waysToTurn([coordinate, heading], isMoving);
    const open = ways.filter(({ legs }) => legs.every((leg) => closures.on(leg, 0).length === 0));
    // The nearest place comes first, so if it is shut, a longer loop is no better.
    if (open.length === 0 || open[0] !== ways[0]) return { legs: [], costS: TURN_AROUND_S };
    return open.reduce((best, way) => (way.costS < best.costS ? way : best));
  }, byValue);

  return {
    before: (leg, heading, isMoving) =>
      moves(leg) && opposes(heading, startHeading(leg))
        ? turnAt(leg.line[0], heading, isMoving)
        : null,
    after: (leg, heading) =>
      moves(leg) && opposes(heading, endHeading(leg))
        ? turnAt(leg.line.at(-1), endHeading(leg), false)
        : null,
  };
}
