// A route is a plan, which the rider chose, and its build, which the router answered.
import crc32 from 'crc-32';

export const isRoad = ({ kind }) => kind === 'road';
export const idOf = (stop) => (isRoad(stop) ? stop.segment.id : stop.id);

export const roadsOf = ({ stops }) => stops.filter(isRoad).map(({ segment }) => segment);
export const placesOf = ({ stops }) => stops.filter((stop) => !isRoad(stop));

/** Where a ride ends. A round trip may still hold a finish that the rider can no longer see. */
export const finishOf = ({ tripType, start, finish }) => (tripType === 'oneway' ? finish : start);

/** Whether riding one record rides the other: it is the same, or the other's whole road. */
export const covers = (road, other) =>
  road.id === other.id ||
  (road.id === road.roadId && (other.roadId === road.id || road.roadSegmentIds.includes(other.id)));

export const spotOf = (place) => place && [place.lat, place.lng];

/** A number that changes with anything in a plan, but its departure, that could change the line. */
export const planKeyOf = (plan) =>
  crc32.str(
    JSON.stringify([
      [plan.tripType, spotOf(plan.start), spotOf(finishOf(plan))],
      plan.stops.map((stop) => (isRoad(stop) ? [idOf(stop), stop.direction] : spotOf(stop.place))),
      [plan.order, plan.links, plan.avoid.highways, plan.avoid.tolls],
    ]),
  );

/** Whether the build rides the plan's stops as they stand, if perhaps on another day. */
export const buildFits = ({ plan, build }) => build?.planKey === planKeyOf(plan);

export function statusOf(route) {
  if (!route.build) return 'draft';
  return buildFits(route) && route.build.departure === route.plan.departure ? 'built' : 'stale';
}

/** The way that a road stop is ridden: the rider's choice, or else the last build's, or 'either'. */
export function directionOf({ segment, direction }, build) {
  if (direction !== 'either') return direction;
  const span = build?.spans.find(({ id }) => id === segment.id);
  if (!span) return 'either';
  return span.reversed ? 'backward' : 'forward';
}

/** The plan, leaving the router no choice that the build has already made. */
export function riddenPlanOf(route) {
  const { plan, build } = route;
  if (!buildFits(route)) return plan;
  const fixed = (stop) => (isRoad(stop) ? { ...stop, direction: directionOf(stop, build) } : stop);
  return { ...plan, order: 'manual', stops: plan.stops.map(fixed) };
}

/** The planned departure, or null for now: a time that has passed is no longer a plan. */
export const departureOf = ({ departure }, nowMs) =>
  departure && Date.parse(departure) > nowMs ? departure : null;

/** A route as one flat object, as guidance takes it. */
export function flatRouteOf(route) {
  const { plan, build, ...identity } = route;
  const segments = roadsOf(plan);
  return {
    ...identity,
    tripType: plan.tripType,
    origin: plan.start,
    destination: plan.tripType === 'oneway' ? plan.finish : null,
    segmentIds: segments.map(({ id }) => id),
    segments,
    stops: placesOf(plan).map(({ place }, i) => ({ place, atM: build?.stops[i]?.atM ?? 0 })),
    orderMode: plan.order,
    links: plan.links,
    departure: plan.departure,
    avoidHighways: plan.avoid.highways,
    avoidTolls: plan.avoid.tolls,
    status: statusOf(route),
    polyline: build?.polyline ?? '',
    distanceM: build?.distanceM ?? 0,
    durationS: build?.durationS ?? 0,
    twistyShare: build?.twistyShare ?? 0,
    maneuvers: build?.maneuvers ?? [],
    spans: build?.spans ?? [],
    notices: build?.notices ?? [],
  };
}
