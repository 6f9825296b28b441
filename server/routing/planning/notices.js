// What a rider should know about a route before setting off.
import { sliceLine } from '../../../core/geometry.js';
import { NOTICE_CODES } from '../../../core/routeContract.js';
import { createTrail, lengthOfStretches, SAME_LINE_M } from '../../../core/trail.js';
import { hazardsAlong } from './hazards.js';

/** The middle of a town or a lake lies this far from a road, and nobody needs telling. */
const NEAR_ROAD_M = 200;
/** A link may run this far beyond a pick, and still be only its stub. */
const STUB_M = 15;

/** A notice for each pick that has a hazard, and one more if the route also meets it elsewhere. */
function noticesOf(code, parts) {
  const holding = parts.filter(({ hazards }) => hazards.some((hazard) => hazard.code === code));
  const picks = holding.filter(({ road }) => road);
  const trail = createTrail(
    picks.map(({ leg }) => leg.line),
    SAME_LINE_M,
  );
  function isElsewhere({ line, marks }, [fromM, toM]) {
    const onPicksM = lengthOfStretches(trail.stretchesOf(sliceLine(line, fromM, toM, marks)));
    return picks.length === 0 || toM - fromM - onPicksM > STUB_M;
  }
  const isMetElsewhere = holding.some(
    ({ road, leg, hazards }) =>
      !road && hazards.some((hazard) => hazard.code === code && isElsewhere(leg, hazard.stretch)),
  );
  return [
    ...picks.map(({ road }) => ({ code, segmentId: road.id })),
    ...(isMetElsewhere ? [{ code }] : []),
  ];
}

function offRoadNotices({ origin, finish }, stops) {
  const ends = [
    ['start_off_road', origin],
    ...stops.map((stop) => ['stop_off_road', stop]),
    ...(finish === origin ? [] : [['finish_off_road', finish]]),
  ];
  return ends
    .filter(([, { offM }]) => offM > NEAR_ROAD_M)
    .map(([code, { offM, stopIndex }]) => ({
      code,
      ...(stopIndex !== undefined && { stopIndex }),
      distanceM: Math.round(offM),
    }));
}

export async function noticesFor(tour, trip) {
  const parts = await Promise.all(
    tour.parts.map(async ({ leg, road, startS }) => ({
      leg,
      road,
      hazards: [...(await hazardsAlong(trip, leg)), ...trip.closures.on(leg, startS)],
    })),
  );
  const fromRecords = ['seasonal', 'retired'].flatMap((code) =>
    tour.stops.filter(({ segment }) => segment?.[code]).map(({ id }) => ({ code, segmentId: id })),
  );
  return [
    ...NOTICE_CODES.flatMap((code) => noticesOf(code, parts)),
    ...fromRecords,
    ...offRoadNotices(trip, tour.stops),
  ];
}
