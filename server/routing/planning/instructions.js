// What to tell the rider at one of Valhalla's steps, if anything.
import { RANKS } from '../valhalla/roadsAlong.js';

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
const U_TURN_RIGHT = 12;
const TURNS = /^(slight-|sharp-|keep-)?(left|right)$|^turn-around$/;

/** A shorter street is not announced between a leg's start and its first turn. */
const MIN_STREET_KM = 0.1;

export const typeOf = (step) => TYPES.get(step.type) ?? 'continue';
export const namesOf = (step) => step.begin_street_names ?? step.street_names ?? [];
const streetOf = (step) => namesOf(step)[0] ?? '';

/** "Main Street/A1" as "Main Street (A1)", which a voice can say. */
function spokenName(names) {
  const other = names.find((name) => name.toLowerCase() !== names[0].toLowerCase());
  return other ? `${names[0]} (${other})` : names[0];
}

function instructionOf(step, onto) {
  let text = step.instruction.replace(/(\. Continue on .*)?\.$/, '');
  for (const names of [onto.begin_street_names, onto.street_names]) {
    if (names?.length > 1) text = text.replace(names.join('/'), () => spokenName(names));
  }
  return text;
}

const isSameRoad = ({ before, after }) =>
  before.names.length + after.names.length === 0
    ? before.rank === after.rank
    : before.names.some((name) => after.names.includes(name));

/**
 * Valhalla calls a bend a turn if anything at all goes straight on there, even a footpath. A rider
 * follows the same road past any lesser one, and follows any road past tracks and driveways.
 */
function onlyBends(junction) {
  const { before, after, sideRanks } = junction;
  const rank = Math.max(before.rank, after.rank);
  const isLesser = (sideRank) =>
    sideRank > rank && (isSameRoad(junction) || sideRank === RANKS.service_other);
  return sideRanks.every(isLesser);
}

/** Only the other carriageway of the same road is reached by a U-turn. */
const crossesOver = (junction) => junction.before.oneWay && isSameRoad(junction);

function sharpTurn(step) {
  const side = step.type === U_TURN_RIGHT ? 'right' : 'left';
  const street = streetOf(step);
  const onto = street && ` onto ${spokenName(namesOf(step))}`;
  return { type: `sharp-${side}`, instruction: `Make a sharp ${side}${onto}`, street };
}

/** "Take the 2nd exit onto X" says it all, so a roundabout is one maneuver, named for its exit. */
function roundabout(step, next) {
  const type = 'roundabout';
  if (typeOf(next) === 'arrive') return { type, instruction: 'Enter the roundabout', street: '' };
  const onto = typeOf(next) === 'exit-roundabout' ? next : step;
  return {
    type,
    instruction: instructionOf(step, onto),
    street: streetOf(onto),
    exit: step.roundabout_exit_count,
    exitAt: next.at,
  };
}

/** Valhalla says nothing where the ride goes straight on, off a main road that bends away. */
export function straightOff(before, after) {
  const mainGoesOn = after.sideRanks.some((rank) => rank <= before.rank);
  const isLesser = after.rank > before.rank && !isSameRoad({ before, after });
  if (!mainGoesOn || !isLesser || before.roundabout || after.roundabout) return null;
  const way = after.names.length > 0 ? `onto ${spokenName(after.names)}` : 'off the main road';
  return { type: 'continue', instruction: `Go straight on, ${way}`, street: after.names[0] ?? '' };
}

export function turnAround(step) {
  const street = streetOf(step);
  const instruction = street ? `Turn around and go back along ${street}` : 'Turn around';
  return { type: 'turn-around', instruction, street };
}

/**
 * `{ type, instruction, street }`, or null where the ride simply goes on. A step has `reverses`,
 * and its `junction` if that is known. `previous` is what was said last.
 */
export function describe(steps, index, previous) {
  const step = steps[index];
  const type = typeOf(step);
  const street = streetOf(step);
  const { junction } = step;
  if (previous && step.reverses) return turnAround(step);
  if (type === 'roundabout') return roundabout(step, steps[index + 1]);
  if (type === 'exit-roundabout' && previous?.type === 'roundabout') return null;
  if (previous && type === 'depart') {
    // The step just before is the last leg's arrival.
    const lastNames = steps[index - 2]?.street_names ?? [];
    const isNewStreet = street && !namesOf(step).some((name) => lastNames.includes(name));
    if (!isNewStreet || step.length <= MIN_STREET_KM) return null;
    return { type: 'continue', instruction: `Continue on ${street}`, street };
  }
  if (junction && TURNS.test(type)) {
    const isUTurn = type === 'turn-around' && crossesOver(junction);
    if (!isUTurn && onlyBends(junction)) return null;
    if (!isUTurn && type === 'turn-around') return sharpTurn(step);
  }
  const text = instructionOf(step, step);
  const isOnto = junction && !isSameRoad(junction);
  return { type, instruction: isOnto ? text.replace(' to stay on ', ' onto ') : text, street };
}
