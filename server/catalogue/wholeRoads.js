// A whole road is a run of segments that a rider would take in one go, with what lies between them.
import { turningOf } from '../../core/score.js';
import { cutRoad } from './cutting/cutRoad.js';
import { cutAtLoops, stopAtBarriers } from './cutting/obstacles.js';
import { lengthOf } from './cutting/stretch.js';
import { describeSegment } from './describeSegment.js';
import { summaryOf } from './records.js';

/** Long enough for a village, or the flat top of a pass. */
const MAX_GAP_M = 4000;
const MAX_ROAD_M = 60_000;
/** The bends may end this far short of the top. */
const SHORT_OF_PASS_M = 1500;
const CLIMB_M = 15_000;
const BACK_LANES = ['unclassified', 'residential'];
const MIN_STUB_TURNING_DEG = 900;

const spanOf = (parts) => ({ fromM: parts[0].fromM, toM: parts.at(-1).toM });

function isPassable(road, gap) {
  const widened = { fromM: gap.fromM - 1, toM: gap.toM + 1 };
  const isWhole = (left) => left.length === 1 && lengthOf(left[0]) === lengthOf(widened);
  return (
    lengthOf(gap) <= MAX_GAP_M &&
    [stopAtBarriers, cutAtLoops].every((step) => isWhole(step(road, widened)))
  );
}

const metresFrom = ({ fromM, toM }, { alongM }) => Math.max(0, fromM - alongM, alongM - toM);

/** Parts a run that is too long at its widest gap, away from its ends and from any pass. */
function shorten(parts, passes) {
  const span = spanOf(parts);
  if (lengthOf(span) <= MAX_ROAD_M) return [parts];
  const merits = parts.slice(1).map((part, i) => {
    const gap = { fromM: parts[i].toM, toM: part.fromM };
    const clearM = Math.min(
      gap.fromM - span.fromM,
      span.toM - gap.toM,
      ...passes.map((pass) => metresFrom(gap, pass)),
    );
    return clearM + 2 * lengthOf(gap);
  });
  const at = merits.indexOf(Math.max(...merits)) + 1;
  return [parts.slice(0, at), parts.slice(at)].flatMap((half) => shorten(half, passes));
}

function runsOf(road, stretches) {
  const runs = [];
  stretches.forEach((stretch, i) => {
    if (i === 0 || !isPassable(road, { fromM: stretches[i - 1].toM, toM: stretch.fromM })) {
      runs.push([]);
    }
    runs.at(-1).push(stretch);
  });
  return runs;
}

/** A back lane to a farm or an inn must turn a lot to be worth riding up and down. */
const isStub = (record) =>
  record.deadEnd &&
  BACK_LANES.includes(record.roadClass) &&
  turningOf(record) < MIN_STUB_TURNING_DEG;

/** The roads worth riding along a traced road, each as `{parts, whole}`. One part has no `whole`. */
export function roadsAlong(road, surroundings) {
  const stretches = cutRoad(road);
  if (stretches.length === 0) return [];
  const passes = surroundings.landmarks.passesOn(road);
  const runs = runsOf(road, stretches).flatMap((run) => shorten(run, passes));
  const roads = runs.map((run) => {
    const span = spanOf(run);
    const own = passes.filter((pass) => metresFrom(span, pass) <= SHORT_OF_PASS_M);
    const describe = (stretch) => {
      const pass = own.find((one) => metresFrom(stretch, one) <= CLIMB_M);
      return describeSegment(road, stretch, { ...surroundings, pass });
    };
    return { parts: run.map(describe), whole: run.length > 1 ? describe(span) : null };
  });
  return roads.filter(({ parts, whole }) => !isStub(whole ?? parts[0]));
}

/** A road's records. Unless the router can ride the whole and each part, the parts stand alone. */
export function recordsOf({ parts, whole }, isRideable = () => true) {
  if (!whole || ![whole, ...parts].every(isRideable)) return parts.filter(isRideable);
  const road = {
    roadId: whole.id,
    road: summaryOf(whole),
    roadSegmentIds: parts.map(({ id }) => id),
  };
  return [...parts, whole].map((record) => ({ ...record, ...road }));
}
