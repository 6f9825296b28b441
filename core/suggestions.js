// Asking for rides of a given length, and making a route of one.
import { buildRequestFor, withBuild } from './building.js';
import { editPlan, followDevice, placeStop, roadStop, setEnd } from './draft.js';
import { metresBetween } from './geometry.js';
import { devicePlaceAt, placeAt } from './place.js';
import { idOf, roadsOf } from './route.js';
import { readWaypoints } from './waypoints.js';

const NEAR_MAP_M = 25_000;
const MAX_KNOWN_NAMES = 3;

/** Starts a draft at the rider, or at the map's centre if they are looking somewhere else. */
export function startNear(draft, position, centre) {
  if (position && (!centre || metresBetween(position, centre) <= NEAR_MAP_M)) {
    return followDevice(draft, position);
  }
  // With no fix, the map may still be centred on the rider's home, which sharing must hide.
  return setEnd(draft, 'start', centre ? (position ? placeAt : devicePlaceAt)(centre) : null);
}

/** The body of POST /suggest: rides that keep all of a plan. */
export const suggestRequestFor = (plan, hours, page) => ({
  ...buildRequestFor(plan),
  durationS: hours * 3600,
  page,
});

/** The route, built as a suggested ride. What the ride adds are picks and pins like any others. */
export function withRide(route, ride) {
  const kept = [...route.plan.stops];
  const stops = readWaypoints(ride.waypoints).stops.map(({ kind, id, point }) => {
    const isIt = (stop) =>
      stop.kind === kind && (point ? metresBetween(stop.place, point) < 1 : idOf(stop) === id);
    if (kept.some(isIt)) return kept.splice(kept.findIndex(isIt), 1)[0];
    return point
      ? placeStop(`${point.lat},${point.lng}`, placeAt(point))
      : roadStop(ride.records.find((record) => record.id === id));
  });
  return withBuild(editPlan(route, { stops }), ride);
}

/** The passes and roads that give a plan most of its curves, in riding order. */
export function knownNamesOf(plan) {
  const turning = new Map();
  const roads = roadsOf(plan);
  const passes = roads.flatMap(({ pass }) => pass?.name || []);
  for (const { name, pass, score, lengthM } of roads) {
    const unnumbered = name.replace(/ \([^()]*\)$/, '');
    const known = pass?.name || (passes.find((other) => name.includes(other)) ?? unnumbered);
    turning.set(known, (turning.get(known) ?? 0) + score * lengthM);
  }
  const names = [...turning.keys()];
  const best = [...names].sort((a, b) => turning.get(b) - turning.get(a));
  return names.filter((name) => best.indexOf(name) < MAX_KNOWN_NAMES);
}
