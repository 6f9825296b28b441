// Edits to a route's plan. Each returns a new route, or the same one where nothing changes.
import { MAX_PICKS, MAX_STOPS } from './limits.js';
import { devicePlaceAt } from './place.js';
import { covers, directionOf, idOf, isRoad, placesOf, roadsOf } from './route.js';

/** An empty draft. A route carries all that is needed to show and ride it offline. */
export const createDraft = ({ id, now, avoidHighways = false, avoidTolls = false }) => ({
  id,
  name: '',
  createdAt: now,
  updatedAt: now,
  plan: {
    tripType: 'roundtrip',
    start: null,
    finish: null,
    followsDevice: 'start',
    stops: [],
    order: 'optimised',
    links: 'twisty',
    avoid: { highways: avoidHighways, tolls: avoidTolls },
    departure: null,
  },
  build: null,
});

/** Changes some of the plan's fields. A route with no roads left has no build. */
export function editPlan(route, changes) {
  const isSame = ([key, value]) =>
    key === 'stops' ? false : JSON.stringify(route.plan[key]) === JSON.stringify(value);
  if (Object.entries(changes).every(isSame)) return route;
  const plan = { ...route.plan, ...changes };
  return { ...route, plan, build: plan.stops.some(isRoad) ? route.build : null };
}

export const setAvoid = (route, changes) =>
  editPlan(route, { avoid: { ...route.plan.avoid, ...changes } });

/** Sets the 'start' or the 'finish' to a place that stays put. */
export function setEnd(route, end, place) {
  const { followsDevice } = route.plan;
  return editPlan(route, {
    [end]: place,
    followsDevice: followsDevice === end ? null : followsDevice,
  });
}

/** Moves the end that follows the device to its position, if that is known. */
export function followDevice(route, position) {
  const end = route.plan.followsDevice;
  return end && position ? editPlan(route, { [end]: devicePlaceAt(position) }) : route;
}

const OTHER_END = { start: 'finish', finish: 'start' };

export function swapEnds(route) {
  const { start, finish, followsDevice } = route.plan;
  return editPlan(route, {
    start: finish,
    finish: start,
    followsDevice: OTHER_END[followsDevice] ?? null,
  });
}

export const roadStop = (segment, direction = 'either') => ({ kind: 'road', segment, direction });
export const placeStop = (id, place) => ({ kind: 'place', id, place });

const includes = (stop, other) =>
  isRoad(stop) && isRoad(other) ? covers(stop.segment, other.segment) : idOf(stop) === idOf(other);

/** The stops with others inserted, but for duplicates. A whole road takes the place of its parts. */
export function mergeStops(stops, added, position = stops.length) {
  let merged = stops;
  let next = position;
  for (const stop of added) {
    if (merged.some((other) => includes(other, stop))) continue;
    const firstPart = merged.findIndex((other) => includes(stop, other));
    const at = firstPart < 0 ? next : firstPart;
    const others = (from, to) => merged.slice(from, to).filter((other) => !includes(stop, other));
    next = others(0, next).length + Number(at < next || firstPart < 0);
    merged = [...others(0, at), stop, ...others(at)];
  }
  return merged;
}

/** Inserts the stops that the route lacks. Returns null, and adds none, past either limit. */
export function addStops(route, added, position) {
  const stops = mergeStops(route.plan.stops, added, position);
  if (stops === route.plan.stops) return route;
  const fits = roadsOf({ stops }).length <= MAX_PICKS && placesOf({ stops }).length <= MAX_STOPS;
  return fits ? editPlan(route, { stops }) : null;
}

export function removeStop(route, id) {
  const stops = route.plan.stops.filter((stop) => idOf(stop) !== id);
  return stops.length < route.plan.stops.length ? editPlan(route, { stops }) : route;
}

/** The rider's own order replaces the optimiser's, or the next build would undo the move. */
export function moveStop(route, from, to) {
  const stops = [...route.plan.stops];
  if (from === to || !stops[from] || !stops[to]) return route;
  stops.splice(to, 0, ...stops.splice(from, 1));
  return editPlan(route, { stops, order: 'manual' });
}

const canTurn = (stop) => isRoad(stop) && !stop.segment.oneWay;
const OPPOSITE = { forward: 'backward', backward: 'forward', either: 'either' };

/** Fixes the way that a two-way road is ridden, or with 'either' leaves it to the router. */
export function setDirection(route, id, direction) {
  const turn = (stop) => (idOf(stop) === id && canTurn(stop) ? { ...stop, direction } : stop);
  return editPlan(route, { stops: route.plan.stops.map(turn) });
}

/** Rides a road the other way. One that has no way yet is first fixed as it is drawn. */
export function flipRoad(route, id) {
  const stop = route.plan.stops.find((other) => idOf(other) === id);
  const direction = directionOf(stop, route.build);
  return setDirection(route, id, direction === 'either' ? 'forward' : OPPOSITE[direction]);
}

/** The same ride the other way: the ends, the order and each road's direction. */
export function reverseRoute(route) {
  const { plan, build } = route;
  const turn = (stop) =>
    canTurn(stop) ? { ...stop, direction: OPPOSITE[directionOf(stop, build)] } : stop;
  const swapped = plan.tripType === 'oneway' ? swapEnds(route) : route;
  return editPlan(swapped, { stops: plan.stops.map(turn).reverse(), order: 'manual' });
}

/** A road that the rider flipped stays so. If all are fixed, as after Reverse, all are set free. */
export function optimiseOrder(route) {
  const { stops } = route.plan;
  const twoWay = stops.filter(canTurn);
  const isAllFixed = twoWay.length > 1 && twoWay.every(({ direction }) => direction !== 'either');
  const free = (stop) => (isRoad(stop) ? roadStop(stop.segment) : stop);
  return editPlan(route, { order: 'optimised', stops: isAllFixed ? stops.map(free) : stops });
}
