// Checks a reply of POST /route from the outside. It shares no geometry with the router's own check.
import assert from 'node:assert/strict';
import codec from '@mapbox/polyline';

const METRES_PER_DEGREE = 111_195;
const NEAR_M = 10;
const STEP_M = 5;

export const lineOf = (route) => codec.decode(route.polyline).map(([lat, lng]) => [lng, lat]);

function offsetM([fromLng, fromLat], [lng, lat]) {
  const east = ((lng - fromLng + 540) % 360) - 180;
  const squeeze = Math.cos(((lat + fromLat) * Math.PI) / 360);
  return [east * squeeze * METRES_PER_DEGREE, (lat - fromLat) * METRES_PER_DEGREE];
}

export const gapM = (from, to) => Math.hypot(...offsetM(from, to));

/** A dot every few metres along a line, each with its distance from the start. */
function dotsAlong(line) {
  const dots = [];
  let passedM = 0;
  line.slice(1).forEach((to, i) => {
    const from = line[i];
    const edgeM = gapM(from, to);
    const east = ((to[0] - from[0] + 540) % 360) - 180;
    for (let atM = dots.length * STEP_M; atM < passedM + edgeM; atM += STEP_M) {
      const share = (atM - passedM) / edgeM;
      dots.push({ atM, spot: [from[0] + east * share, from[1] + (to[1] - from[1]) * share] });
    }
    passedM += edgeM;
  });
  return { dots, lengthM: passedM };
}

/** The share of a road's dots that have one of `dots` beside them. */
function shareBeside(road, dots) {
  const cellOf = (spot) => offsetM(road[0], spot).map((metres) => Math.floor(metres / 50));
  const cells = new Map();
  for (const { spot } of dots) {
    const key = String(cellOf(spot));
    if (!cells.get(key)?.push(spot)) cells.set(key, [spot]);
  }
  const own = dotsAlong(road).dots;
  const beside = own.filter(({ spot }) => {
    const [x, y] = cellOf(spot);
    const isNear = (other) => gapM(spot, other) <= NEAR_M;
    return [0, -1, 1].some((dx) =>
      [0, -1, 1].some((dy) => cells.get(`${x + dx},${y + dy}`)?.some(isNear)),
    );
  });
  return beside.length / own.length;
}

/** The share of a road that a route rides, between two distances along the route. */
export function shareRidden(route, road, { startM = 0, endM = Infinity } = {}) {
  const { dots } = dotsAlong(lineOf(route));
  return shareBeside(
    road,
    dots.filter(({ atM }) => atM >= startM && atM <= endM),
  );
}

function assertOneRide({ maneuvers, distanceM, durationS }) {
  const types = maneuvers.map(({ type }) => type);
  assert.equal(types.lastIndexOf('depart'), 0);
  assert.equal(types.indexOf('arrive'), types.length - 1);
  let atM = 0;
  maneuvers.forEach((maneuver, index) => {
    assert.equal(maneuver.index, index);
    assert.ok(maneuver.distanceM >= 0 && Math.abs(maneuver.atM - atM) < 0.01);
    if (maneuver.type !== 'arrive')
      assert.doesNotMatch(maneuver.instruction, /arrive|destination/i);
    atM += maneuver.distanceM;
  });
  assert.ok(Math.abs(atM - distanceM) < 0.01);
  const totalS = maneuvers.reduce((sum, maneuver) => sum + maneuver.durationS, 0);
  assert.ok(Math.abs(totalS - durationS) < 5, `${totalS} s of maneuvers in ${durationS} s`);
}

/** Wherever the line goes back to the coordinate before, the rider is told to turn around. */
function assertTurnsAreSaid(route) {
  const line = lineOf(route);
  const turns = route.maneuvers.filter(({ type }) => type === 'turn-around');
  line.slice(1, -1).forEach((spot, i) => {
    if (gapM(line[i], line[i + 2]) > 0 || gapM(line[i], spot) < 3) return;
    const isSaid = turns.some(({ location }) => gapM([location.lng, location.lat], spot) < NEAR_M);
    assert.ok(isSaid, `the line turns round at ${spot} with no maneuver`);
  });
}

/** Asserts the guarantee: each segment is ridden once in its span, with no loop, one after another. */
export function assertRides(route, segments) {
  const ids = (list) => list.map(({ id }) => id).sort();
  assert.deepEqual(ids(route.segments), ids(segments));
  const { dots, lengthM } = dotsAlong(lineOf(route));
  assert.ok(Math.abs(lengthM - route.distanceM) <= 1 + lengthM / 10_000);

  let previousEndM = 0;
  for (const { id, startM, endM } of route.segments) {
    const { geometry, name } = segments.find((segment) => segment.id === id);
    const span = dots.slice(Math.floor(startM / STEP_M), Math.ceil(endM / STEP_M) + 1);
    const share = shareBeside(geometry, span);
    assert.ok(share >= 0.98, `${name} (${id}) is only ${share} ridden`);
    assert.ok(endM - startM < 1.03 * dotsAlong(geometry).lengthM + 30, `${name} has a loop in it`);
    assert.ok(startM >= previousEndM);
    previousEndM = endM;
  }
  assert.ok(route.twistyShare >= 0 && route.twistyShare <= 1);
  assertOneRide(route);
  assertTurnsAreSaid(route);
}
