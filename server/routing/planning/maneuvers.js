// Makes the steps of many legs read as one ride.
import { toPoint } from '../../../core/geometry.js';

/** Valhalla's maneuver numbers, by the type that the app knows. */
const NUMBERS = {
  depart: [1, 2, 3],
  arrive: [4, 5, 6],
  'slight-right': [9],
  right: [10],
  'sharp-right': [11],
  'turn-around': [12, 13],
  'sharp-left': [14],
  left: [15],
  'slight-left': [16],
  'keep-right': [18, 20, 23],
  'keep-left': [19, 21, 24],
  merge: [25, 37, 38],
  roundabout: [26],
  'exit-roundabout': [27],
  ferry: [28],
};
const TYPES = new Map(
  Object.entries(NUMBERS).flatMap(([type, numbers]) => numbers.map((number) => [number, type])),
);

/** A shorter street is not announced between a leg's start and its first turn. */
const MIN_STREET_KM = 0.1;

const typeOf = (step) => TYPES.get(step.type) ?? 'continue';
const streetOf = (step) => (step.begin_street_names ?? step.street_names)?.[0] ?? '';

/** Valhalla's sentence, with "Main Street/A1" as "Main Street (A1)", which a voice can say. */
function instructionOf(step, onto) {
  let text = step.instruction.replace(/(\. Continue on .*)?\.$/, '');
  for (const names of [onto.begin_street_names, onto.street_names]) {
    if (!(names?.length > 1)) continue;
    const other = names.find((name) => name.toLowerCase() !== names[0].toLowerCase());
    text = text.replace(names.join('/'), () => (other ? `${names[0]} (${other})` : names[0]));
  }
  return text;
}

/** What to tell the rider at a step, or null where the ride simply goes on. */
function describe(step, previous, next) {
  const type = typeOf(step);
  // "Take the 2nd exit onto X" says it all, so a roundabout is one maneuver, named for its exit.
  if (type === 'exit-roundabout' && previous?.type === 'roundabout') return null;
  const onto = type === 'roundabout' && typeOf(next) === 'exit-roundabout' ? next : step;
  const street = streetOf(onto);
  if (previous && step.reverses) {
    const instruction = street ? `Turn around and go back along ${street}` : 'Turn around';
    return { type: 'turn-around', instruction, street };
  }
  if (previous && type === 'depart') {
    const isNewStreet = street && !previous.names.includes(street) && step.length > MIN_STREET_KM;
    return isNewStreet ? { type: 'continue', instruction: `Continue on ${street}`, street } : null;
  }
  return { type, instruction: instructionOf(step, onto), street };
}

/**
 * `steps` are Valhalla's, each with `at`, its index in the whole measured line, and `reverses`.
 * Each leg arrives and departs; only the first departure and the last arrival are kept.
 */
export function toManeuvers(steps, { line, marks }) {
  const kept = [];
  for (const [i, step] of steps.entries()) {
    if (typeOf(step) === 'arrive') continue;
    const said = describe(step, kept.at(-1), steps[i + 1]);
    if (said) kept.push({ ...said, at: step.at, durationS: 0, names: [] });
    kept.at(-1).durationS += step.time;
    kept.at(-1).names = [...(step.begin_street_names ?? []), ...(step.street_names ?? [])];
  }
  kept.push({
    type: 'arrive',
    instruction: 'Arrive at your destination',
    street: kept.at(-1).street,
    at: line.length - 1,
    durationS: 0,
  });

  return kept.map(({ at, type, instruction, street, durationS }, index) => ({
    index,
    instruction,
    type,
    location: toPoint(line[at]),
    distanceM: marks[kept[index + 1]?.at ?? at] - marks[at],
    durationS,
    atM: marks[at],
    street,
  }));
}
