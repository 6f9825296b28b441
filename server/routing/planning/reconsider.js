// A second look at a tour's links, once it is known what each repeats and where it turns around.
import { distanceM } from '../../../core/geometry.js';
import { createTrail, SAME_LINE_M } from '../../../core/trail.js';
import { endHeading, moves, turnsAroundAt } from '../valhalla/leg.js';
import { faultsOver, penaltiesOn, PICK_AGAIN, ROAD_AGAIN, TURN_AROUND_S } from './costPolicy.js';
import { addsHazards } from './hazards.js';
import { memo } from './memo.js';

const ROUND_TRIP_GAP_M = 50;
const AT_END_M = 20;

/**
 * Returns `reconsider(links, rides)`, which promises a leg for each link that has one. A link is the
 * promise of what `findLink` gave, with its ends `from` and `to`.
 */
export function createReconsiderer(trip, turner) {
  const isTwisty = trip.options.links === 'twisty';
  const isRoundTrip = distanceM(trip.origin.coordinate, trip.finish.coordinate) < ROUND_TRIP_GAP_M;
  const trailOf = memo((ride) => createTrail([ride.line], SAME_LINE_M));

  /**
   * A turn at either end adds to the cost of the road that it repeats. Where it repeats next to
   * none, the router is given a heading at that end instead.
   */
  async function judge(leg, { from, to, repeatsIn }) {
    const rides = [from.ride, to.ride].filter(Boolean);
    const faults = [
      ...rides.flatMap((ride) => faultsOver(leg, trailOf(ride).stretchesOf(leg.line), PICK_AGAIN)),
      ...faultsOver(leg, repeatsIn(leg), ROAD_AGAIN),
    ];
    const ends = [
      { ...from, atM: 0, turn: turner.before(leg, from.heading, from.kind === 'origin') },
      { ...to, atM: leg.lengthM, turn: turner.after(leg, to.heading) },
    ];
    // Within its limit, a twisty link's time is no burden.
    let burdenS = (isTwisty ? 0 : leg.durationS) + TURN_AROUND_S * turnsAroundAt(leg).length;
    for (const { costS } of faults) burdenS += costS;
    const headings = [];
    for (const [i, { atM, turn, heading }] of ends.entries()) {
      if (!turn) continue;
      const { costS } = await turn;
      burdenS += costS;
      const repeat = faults.find(({ stretch }) => Math.abs(stretch[i] - atM) < AT_END_M);
      if (repeat) repeat.costS += costS;
      else headings[i] = heading;
    }
    return { faults, headings, burdenS };
  }

  /** Asks once more for a link that has faults, with those made dear, and keeps the better leg. */
  async function betterLeg(link) {
    const { leg, limitS, again } = link;
    const { faults, headings, burdenS } = await judge(leg, link);
    if (faults.length + headings.length === 0) return leg;
    const rival = await again(await penaltiesOn(trip.engine, leg, faults), headings);
    if (!rival || rival.shape === leg.shape || rival.durationS > limitS) return leg;
    // A heading can leave the router no way on but the closed one.
    if (trip.closures.on(rival, 0).length > trip.closures.on(leg, 0).length) return leg;
    const [isUnfit, judged] = await Promise.all([
      addsHazards(trip, rival, leg),
      judge(rival, link),
    ]);
    return judged.burdenS < burdenS && !isUnfit ? rival : leg;
  }

  return function reconsider(links, rides) {
    const trailOfTour = memo(async () => {
      const legs = (await Promise.all(links.slice(0, -1))).flatMap(({ leg }) => leg ?? []);
      return createTrail(
        [...rides, ...legs].map(({ line }) => line),
        SAME_LINE_M,
      );
    });
    return links.map(async (finding, i) => {
      const link = await finding;
      if (!link.leg) return null;
      // Every twisty link minds the picks and the links before it. Of direct ones, the way home does.
      const trail = (isTwisty || (isRoundTrip && i === links.length - 1)) && (await trailOfTour());
      const arrival = link.from.kind === 'place' && (await links[i - 1]).leg;
      return betterLeg({
        ...link,
        ...(arrival && moves(arrival) && { from: { heading: endHeading(arrival) } }),
        repeatsIn: (leg) => (trail ? trail.stretchesOf(leg.line, rides.length + i) : []),
      });
    });
  };
}
