// The ways between picks. A link runs from one stop to the next: `{ coordinate, heading, ride }`,
// where `ride` is the leg along the pick that ends or begins there.
import { coordinateAt, turnDeg } from '../../../core/geometry.js';
import { endHeading, pinAt, reversesAt, startHeading } from '../valhalla/leg.js';
import { penaltyOn, sharedStretches, stretchLengthM } from './stretches.js';

/** How many times its riding time a road counts for, when it is ridden a second time. */
const PICK_AGAIN = 2.5;
const ROAD_AGAIN = 1.3;
/** A shorter repeat is not worth a detour. */
const MIN_REPEAT_M = 300;
/** What turning round in the road counts for, against riding on round a block or a roundabout. */
const TURN_AROUND_S = 60;
/** How far a moving rider is led on before being told to turn around. */
const LEAD_IN_M = 80;
const AT_JUNCTION_M = 1;
const NOISE_M = 10;

/** A trip that starts or ends at a junction must not first touch some other road of it. */
const pinOf = ({ coordinate, ride }, heading) => ({
  ...pinAt(coordinate, { heading }),
  ...(!ride && { node_snap_tolerance: AT_JUNCTION_M }),
});

const opposes = (heading, other) =>
  heading !== undefined && Math.abs(turnDeg(heading, other)) > 120;
const turnsAtStart = (leg, from) => leg.lengthM > 1 && opposes(from.heading, startHeading(leg));
const turnsAtEnd = (leg, to) => leg.lengthM > 1 && opposes(to.heading, endHeading(leg));
const repeatM = (leg, others) => stretchLengthM(leg, sharedStretches(leg, others));
const ridesOf = (from, to) => [from.ride, to.ride].filter(Boolean);

/** The riding time, plus what the turns in the road and the repeated roads count for. */
function burdenS(leg, { from, to, ridden = [] }) {
  const turns =
    turnsAtStart(leg, from) +
    turnsAtEnd(leg, to) +
    leg.steps.filter((step) => reversesAt(leg, leg.marks[step.begin_shape_index])).length;
  const repeatedM =
    (PICK_AGAIN - 1) * repeatM(leg, ridesOf(from, to)) + (ROAD_AGAIN - 1) * repeatM(leg, ridden);
  return leg.durationS * (1 + repeatedM / Math.max(1, leg.lengthM)) + turns * TURN_AROUND_S;
}

function isBetter(leg, rival, context) {
  if (!leg || leg.shape === rival.shape) return false;
  if (Math.abs(leg.unwantedM - rival.unwantedM) > NOISE_M) return leg.unwantedM < rival.unwantedM;
  return burdenS(leg, context) < burdenS(rival, context);
}

const penaltiesOnRepeats = (leg, others, factor) =>
  sharedStretches(leg, others)
    .filter((stretch) => stretchLengthM(leg, [stretch]) > MIN_REPEAT_M)
    .map((stretch) => penaltyOn(leg, stretch, factor));

/** Starts a moving rider's link the way that they face, so that "turn around" lies ahead. */
async function withLeadIn(findLeg, link) {
  const { from, locations, penalties } = link;
  const onward = [pinOf(from, from.heading), locations[1]];
  const ahead = await findLeg(onward, penalties);
  if (!ahead) return link;
  const junctionM = ahead.marks[ahead.steps[0].end_shape_index];
  const spot = coordinateAt(ahead.line, Math.min(LEAD_IN_M, junctionM * 0.8), ahead.marks);
  const leg = await findLeg(onward.toSpliced(1, 0, pinAt(spot, { type: 'via' })), penalties);
  return { ...link, leg: leg && !turnsAtStart(leg, from) ? leg : ahead };
}

/**
 * The best link between two stops, or null. It starts from the quickest way, which may turn
 * round at either stop. Forcing a heading instead would send the rider to the top of a dead end.
 */
export async function planLink(findLeg, from, to) {
  const locations = [pinOf(from), pinOf(to)];
  let link = { from, to, locations, penalties: [], leg: await findLeg(locations) };
  if (!link.leg) return null;

  async function consider(changes) {
    const rival = { ...link, ...changes };
    rival.leg = await findLeg(rival.locations, rival.penalties);
    if (isBetter(rival.leg, link.leg, link)) link = rival;
  }

  const penalties = penaltiesOnRepeats(link.leg, ridesOf(from, to), PICK_AGAIN);
  if (penalties.length > 0) await consider({ penalties });
  if (turnsAtStart(link.leg, from)) {
    await consider({ locations: link.locations.with(0, pinOf(from, from.heading)) });
  }
  if (turnsAtEnd(link.leg, to)) {
    await consider({ locations: link.locations.with(1, pinOf(to, to.heading)) });
  }
  return !from.ride && turnsAtStart(link.leg, from) ? withLeadIn(findLeg, link) : link;
}

/** A round trip's last leg: by other roads than those `ridden`, where that costs little more. */
export async function comeHome(findLeg, link, ridden) {
  const penalties = penaltiesOnRepeats(link.leg, ridden, ROAD_AGAIN);
  if (penalties.length === 0) return link.leg;
  const leg = await findLeg(link.locations, [...link.penalties, ...penalties]);
  const isFresher = leg && repeatM(link.leg, ridden) - repeatM(leg, ridden) > MIN_REPEAT_M;
  return isFresher && isBetter(leg, link.leg, { ...link, ridden }) ? leg : link.leg;
}
