// What a rider should know about a route before setting off.
import { sliceLine } from '../../../core/geometry.js';
import { NOTICE_CODES } from '../../../core/routeContract.js';
import { createTrail, lengthOfStretches, SAME_LINE_M } from '../../../core/trail.js';
import { roadsAlong } from '../valhalla/roadsAlong.js';

/** The middle of a town or a lake lies this far from a road, and nobody needs telling. */
const NEAR_ROAD_M = 200;
/** A leg that ends at a junction may touch another road there. */
const TOUCH_M = 1;
/** A link may run this far beyond a pick, and still be only its stub. */
const STUB_M = 15;

/** What a part of a tour passes, each as `{ code, stretch }`. */
async function hazardsIn({ leg, startS }, { engine, options, closures }) {
  const roads = await roadsAlong(engine, leg);
  const between = (flags, from, to = leg.line.length - 1) =>
    Object.keys(flags)
      .filter((code) => flags[code] && leg.marks[to] - leg.marks[from] >= TOUCH_M)
      .map((code) => ({ code, stretch: [leg.marks[from], leg.marks[to]] }));
  const inStep = ({ ferry, highway, rough, toll, begin_shape_index: from, end_shape_index: to }) =>
    between(
      { ferry, highway: highway && options.avoidHighways, ...(!roads && { unpaved: rough, toll }) },
      from,
      to,
    );
  return [
    ...leg.steps.flatMap(inStep),
    ...(roads ?? []).flatMap(({ hazards, at }, i) => between(hazards, at, roads[i + 1]?.at)),
    ...closures.on(leg, startS),
  ];
}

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
    tour.parts.map(async (part) => ({ ...part, hazards: await hazardsIn(part, trip) })),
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
