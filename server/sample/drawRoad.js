// Draws a road bend by bend, like a surveyor, stepping back when something is in the way.
import { headingTo, metresApart, step } from './ground.js';
import { STYLES } from './roadStyles.js';

const RADIANS = Math.PI / 180;
/** Mappers put a point about this often round a bend. */
const ARC_STEP = 22 * RADIANS;
const MAX_ARC_STEP_M = 45;
const SAME_SIDE_CHANCE = 0.15;
const MAX_TRIES = 1200;
const TRIES_BEFORE_STEPPING_BACK = 5;
const ARRIVAL_M = 110;
const MAX_WANDER = 36 * RADIANS;

const wrap = (angle) => angle - 2 * Math.PI * Math.round(angle / (2 * Math.PI));
export const lengthOf = (line) =>
  line.reduce((sum, spot, i) => sum + (i && metresApart(line[i - 1], spot)), 0);

/** The spots round a bend and along the straight after it, from where the pen stands. */
function bend({ spot, heading }, turn, radiusM, straightM) {
  const arcM = Math.abs(turn) * radiusM;
  const count = Math.max(1, Math.ceil(Math.abs(turn) / ARC_STEP), Math.ceil(arcM / MAX_ARC_STEP_M));
  const line = [spot];
  for (let i = 0.5; i < count; i++) {
    line.push(step(line.at(-1), heading + (turn * i) / count, Math.max(3, arcM / count)));
  }
  if (straightM >= 5) line.push(step(line.at(-1), heading + turn, straightM));
  return line;
}

/** A spell of heading off course, as into a side valley or round a spur. */
const nextDetour = ({ alongM, detour }, random) => ({
  share: (detour?.share > 0 ? -1 : 1) * random(),
  untilM: alongM + 60 + 700 * random() ** 2,
});

/** The pen after one more bend towards `aim`. */
function nextMove(pen, style, aim, random) {
  const between = ([least, most]) => least * (most / least) ** random();
  const side = random() < SAME_SIDE_CHANCE ? pen.side : -pen.side;
  const swing = (style.swingDeg[0] + (style.swingDeg[1] - style.swingDeg[0]) * random()) * RADIANS;
  let leg = style.legM && pen.leg;
  let [target, radiusM] = [(leg ? leg.heading : aim) + side * swing, between(style.radiusM)];
  if (style.legM && !(leg?.untilM > pen.alongM)) {
    const legSide = leg ? -leg.side : side;
    target = aim + legSide * (62 + 24 * random()) * RADIANS;
    radiusM = between(style.hairpinM);
    leg = {
      side: legSide,
      heading: target,
      untilM: pen.alongM + 3 * radiusM + between(style.legM),
    };
  }
  // Measured from the aim, so that a hairpin turns uphill.
  const turn = wrap(target - aim) - wrap(pen.heading - aim);
  const line = bend(pen, turn, radiusM, between(style.straightM));
  const alongM = pen.alongM + lengthOf(line);
  return { spot: line.at(-1), heading: pen.heading + turn, side, leg, alongM, line };
}

/**
 * A line from one spot to another, in `styles` for equal shares of the way, or null if none fits.
 * It runs calmly for `calmM` at each end, where a town's streets will be. A dead end stops near
 * `to`; any other road stops exactly there.
 */
export function drawRoad({ from, to, styles, calmM = [0, 0], isDeadEnd }, { ground, random }) {
  const spanM = metresApart(from, to);
  const claim = { owner: {}, junctions: [from, to] };
  const heading = headingTo(from, to);
  const start = { spot: from, heading, side: 1, alongM: 0, line: [from] };
  const lead = [from, step(from, heading, Math.max(25, calmM[0] / 4))];
  const pens = [{ ...start, groundSize: ground.size() }];
  const [waves, phase] = [1 + (spanM / 2500) * (0.5 + random()), 2 * Math.PI * random()];

  // It narrows towards each junction, which leaves room for the other roads there.
  function isInCorridor(spot) {
    const [angle, reachM] = [headingTo(from, spot) - heading, metresApart(from, spot)];
    const [aheadM, asideM] = [reachM * Math.cos(angle), Math.abs(reachM * Math.sin(angle))];
    const toJunctionM = isDeadEnd ? aheadM + 100 : Math.min(aheadM, spanM - aheadM);
    return asideM < Math.min(50 + 0.7 * toJunctionM, 0.3 * spanM);
  }
  const advance = (pen) =>
    ground.claim(pen.line, { ...claim, fromM: pens.at(-1).alongM }) &&
    pens.push({ ...pen, groundSize: ground.size() });
  if (!advance({ ...start, spot: lead[1], alongM: lengthOf(lead), line: lead })) return null;

  for (let tries = 0, failures = 0; tries < MAX_TRIES; tries++) {
    const pen = pens.at(-1);
    const [goneM, leftM] = [metresApart(from, pen.spot), metresApart(pen.spot, to)];
    const share = goneM / (goneM + leftM);
    const named = styles[Math.floor(share * styles.length)];
    const isCalm = goneM < calmM[0] || leftM < calmM[1];
    let style = isCalm && named !== 'fast' ? STYLES.town : STYLES[named];
    // Long legs would swing past the end for ever.
    if (style.legM?.[1] > 1.5 * leftM) style = STYLES.cliff;
    const wander = MAX_WANDER * Math.sin(phase + 2 * Math.PI * waves * share) * style.wander;
    const detour = pen.detour?.untilM > pen.alongM ? pen.detour : nextDetour(pen, random);
    const stray = wander + style.detourDeg * RADIANS * detour.share;
    const aim = headingTo(pen.spot, to) + stray * Math.min(1, leftM / 900, goneM / 500);

    // A leg that keeps meeting something ends early.
    const leg = pen.leg && failures > 1 ? { ...pen.leg, untilM: 0 } : pen.leg;
    const move = nextMove({ ...pen, leg }, style, aim, random);
    const isArriving = leftM < ARRIVAL_M || (!style.legM && move.alongM - pen.alongM > leftM - 30);
    if (isArriving && (isDeadEnd || advance({ ...pen, line: [pen.spot, to] }))) {
      return [from, ...pens.flatMap(({ line }) => line.slice(1))];
    }
    if (!isArriving && isInCorridor(move.spot) && advance({ ...move, detour })) failures = 0;
    else if (++failures >= TRIES_BEFORE_STEPPING_BACK) {
      pens.length = Math.max(2, pens.length - Math.ceil(30 * random() ** 4));
      ground.undoTo(pens.at(-1).groundSize);
      failures = 0;
    }
  }
  ground.undoTo(pens[0].groundSize);
  return null;
}
