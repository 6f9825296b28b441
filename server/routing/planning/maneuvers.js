// Makes the steps of many legs read as one ride.
import { measureLine, toPoint, turnDeg } from '../../../core/geometry.js';
import { reversesAt, startHeading } from '../valhalla/leg.js';
import { roadsAlong } from '../valhalla/roadsAlong.js';
import { describe, namesOf, straightOff, turnAround, typeOf } from './instructions.js';

/** Valhalla makes one step of a turn that crosses several junctions within this distance. */
const JUNCTION_M = 30;
/** A bridge or a square with a name of its own would only flicker on the screen. */
const MIN_NAME_M = 100;
const OPPOSITE_DEG = 120;

const facesAway = (heading, leg) =>
  heading !== undefined && Math.abs(turnDeg(heading, startHeading(leg))) > OPPOSITE_DEG;

function junctionAt(step, roads, marks) {
  const index = roads.findLastIndex(({ at }) => at <= step.begin_shape_index);
  // Valhalla can report a fork at a location passed through, in the middle of a road.
  const isMidway = index === 0 || marks[roads[index].at] < marks[step.begin_shape_index] - 1;
  if (isMidway) return { before: roads[index], after: roads[index], sideRanks: [] };
  const endM = Math.min(marks[step.end_shape_index], marks[step.begin_shape_index] + JUNCTION_M);
  const crossed = roads.slice(index).filter(({ at }, i) => i === 0 || marks[at] < endM);
  return {
    before: roads[index - 1],
    after: crossed.at(-1),
    sideRanks: crossed.flatMap(({ sideRanks }) => sideRanks),
  };
}

function unsaidAlong({ steps, marks }, roads) {
  const hasStep = ({ at }) =>
    steps.some((step) => Math.abs(marks[step.begin_shape_index] - marks[at]) < JUNCTION_M);
  return roads.flatMap((road, i) => {
    const words = i > 0 && straightOff(roads[i - 1], road);
    return words && !hasStep(road) ? { ...words, at: road.at } : [];
  });
}

/** The legs' steps and roads, and what the steps leave `unsaid`, each `at` an index of the whole line. */
async function joinLegs(engine, legs) {
  const traces = await Promise.all(legs.map((leg) => roadsAlong(engine, leg)));
  const exact = { line: legs.flatMap((leg) => leg.line) };
  exact.marks = measureLine(exact.line);
  const joined = { steps: [], roads: [], unsaid: [] };
  let start = 0;
  for (const [i, leg] of legs.entries()) {
    const steps = leg.steps.map((step) => ({
      ...step,
      at: start + step.begin_shape_index,
      reverses: reversesAt(exact, exact.marks[start + step.begin_shape_index]),
      junction: traces[i] && junctionAt(step, traces[i], leg.marks),
    }));
    const roads =
      traces[i]?.map(({ at, names }) => ({ at: start + at, names })) ??
      steps.slice(0, -1).map((step) => ({ at: step.at, names: namesOf(step) }));
    joined.steps.push(...steps);
    joined.roads.push(...roads);
    const unsaid = unsaidAlong(leg, traces[i] ?? []);
    joined.unsaid.push(...unsaid.map((one) => ({ ...one, at: start + one.at })));
    start += leg.line.length;
  }
  return joined;
}

function saidAlong(steps, startsBackwards) {
  const said = [];
  const add = (words, at) => words && said.push({ ...words, at, durationS: 0 });
  for (const [i, step] of steps.entries()) {
    if (typeOf(step) === 'arrive') continue;
    add(describe(steps, i, said.at(-1)), step.at);
    if (i === 0 && startsBackwards) add(turnAround(step), 0);
    said.at(-1).durationS += step.time;
  }
  const { street } = said.at(-1);
  add({ type: 'arrive', instruction: 'Arrive at your destination', street }, steps.at(-1).at);
  return said;
}

/** An added maneuver splits the one that it lies in, and shares its time. */
function withAdded(said, added, marks) {
  const { at } = added;
  const later = said.findIndex((one, i) => i > 0 && one.at >= at);
  const [before, after] = [said[later - 1], said[later]];
  const spanM = marks[after.at] - marks[before.at];
  const durationS = spanM && (before.durationS * (marks[after.at] - marks[at])) / spanM;
  return said.toSpliced(
    later - 1,
    1,
    { ...before, durationS: before.durationS - durationS },
    { ...added, durationS },
  );
}

/** The changes of name between two indexes of the line, after a street. */
function streetsBetween(roads, marks, from, to, street) {
  const changes = [];
  for (const { at, names } of roads.filter(({ at }) => at >= from && at < to)) {
    const name = names[0] ?? '';
    if (name !== changes.at(-1)?.name) changes.push({ atM: marks[at], name });
  }
  const lasting = changes.filter(
    ({ atM }, i) => (changes[i + 1]?.atM ?? marks[to]) - atM >= MIN_NAME_M,
  );
  return lasting.filter(({ name }, i) => name !== (lasting[i - 1]?.name ?? street));
}

/**
 * Each leg arrives and departs; only the first departure and the last arrival are kept. `line` is
 * all the legs' coordinates, `stopsAt` are indexes in it, and `heading` is a moving rider's.
 */
export async function maneuversFor(engine, legs, { line, marks, heading, stopsAt }) {
  const { steps, roads, unsaid } = await joinLegs(engine, legs);
  const stops = stopsAt.map((at) => {
    const street = roads.findLast((road) => road.at <= at)?.names[0] ?? '';
    return { type: 'stop', instruction: 'Stop here', street, at };
  });
  const said = [...unsaid, ...stops].reduce(
    (all, added) => withAdded(all, added, marks),
    saidAlong(steps, facesAway(heading, legs[0])),
  );
  return said.map(({ at, exitAt, ...words }, index) => {
    const nextAt = said[index + 1]?.at ?? at;
    return {
      index,
      ...words,
      location: toPoint(line[at]),
      distanceM: marks[nextAt] - marks[at],
      atM: marks[at],
      streets: streetsBetween(roads, marks, exitAt ?? at, nextAt, words.street),
      ...(exitAt !== undefined && { exitAtM: marks[exitAt] }),
    };
  });
}
