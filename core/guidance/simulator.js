// A made-up rider with a made-up GPS receiver. The same seed gives the same ride.
import { randomLcg, randomNormal } from 'd3-random';
import {
  coordinateAt,
  headingDeg,
  measureLine,
  moveBy,
  projectOnLine,
  sliceLine,
  toPoint,
  turnDeg,
} from '../geometry.js';

const SLOWEST_MPS = 5;
const ACCELERATION_MPS2 = 2;
const BEND_LOOKOUT_M = 40;
const JOIN_WITHIN_M = 150;
const VEER_M = 160;

/**
 * - `noiseM`: the standard deviation of the error, north and east.
 * - `drift`: 0 to 1, how much of that error lasts from one fix to the next.
 * - `dropoutsPerHour`: silences of 5 to 60 s.
 * - `hasMotion`: whether fixes carry a speed and a heading, as a phone's do and a laptop's don't.
 */
export function createRider(line, options = {}) {
  const { seed = 1, cruiseMps = 18, noiseM = 0, drift = 0, dropoutsPerHour = 0 } = options;
  const { hasMotion = true, startTs = 0 } = options;
  const random = randomLcg(seed);
  const normal = randomNormal.source(random)();
  let path, marks, alongM;
  /** How much further along the given line than along the path the rider is; null when astray. */
  let offsetM = 0;
  let speedMps = 0;
  let ts = startTs;
  let silentUntil = 0;
  let error = [normal(), normal()];

  function take(newPath) {
    path = newPath;
    marks = measureLine(path);
    alongM = 0;
  }
  take(line);

  const at = (metres) => coordinateAt(path, metres, marks);
  const headingAt = (metres) => headingDeg(at(metres - 1), at(metres + 1));

  function move() {
    const aheadM = Math.min(marks.at(-1), alongM + BEND_LOOKOUT_M);
    const bendDeg = Math.abs(turnDeg(headingAt(alongM), headingAt(aheadM)));
    const wantedMps = Math.max(SLOWEST_MPS, cruiseMps * (1 - bendDeg / 130));
    const leftM = marks.at(-1) - alongM;
    speedMps = Math.min(wantedMps, speedMps + ACCELERATION_MPS2, leftM);
    alongM = speedMps === leftM ? marks.at(-1) : alongM + speedMps;
  }

  function measure() {
    error = error.map((part) => drift * part + Math.sqrt(1 - drift * drift) * normal());
    const seen = moveBy(moveBy(at(alongM), 0, error[0] * noiseM), 90, error[1] * noiseM);
    return {
      ...toPoint(seen),
      accuracyM: Math.max(3, noiseM),
      speedMps: hasMotion ? Math.max(0, speedMps + normal() * noiseM * 0.05) : null,
      headingDeg: hasMotion ? (headingAt(alongM) + normal() * noiseM + 360) % 360 : null,
      ts,
    };
  }

  return {
    /** Rides for a second. Returns the fix, or null in a dropout. */
    ride() {
      ts += 1000;
      move();
      if (random() < dropoutsPerHour / 3600) silentUntil = ts + (5 + 55 * random()) * 1000;
      return ts < silentUntil ? null : measure();
    },

    /** Makes for a line, and joins it soon after a distance along it. */
    follow(newLine, fromM = 0) {
      const here = at(alongM);
      const near = sliceLine(newLine, fromM, fromM + JOIN_WITHIN_M);
      const joinM = fromM + projectOnLine(here, near).alongM;
      take([here, ...sliceLine(newLine, joinM, Infinity)]);
      offsetM = joinM - marks[1];
    },

    /** Leaves the line for a detour. By default: off to the emptier side, and back again. */
    takeWrongTurn(detour) {
      const here = at(alongM);
      const near = sliceLine(path, alongM - 2000, alongM + 2000, marks);
      const [aside] = [90, -90, 45, -45, 135, -135]
        .map((turn) => moveBy(here, headingAt(alongM) + turn, VEER_M))
        .sort((a, b) => projectOnLine(b, near).offM - projectOnLine(a, near).offM);
      take([here, ...(detour ?? [aside, ...sliceLine(path, alongM, Infinity, marks)])]);
      offsetM = null;
    },

    /** Where the rider really is. `alongM` is along the last line given, or null after a wrong turn. */
    truth: () => ({
      coordinate: at(alongM),
      alongM: offsetM === null ? null : alongM + offsetM,
      speedMps,
      ts,
      isAtEnd: alongM >= marks.at(-1),
    }),
  };
}
