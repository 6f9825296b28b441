import { lineLengthM } from '../../core/geometry.js';
import { DEGREES_PER_KM_PER_POINT, turnsAlong } from '../../core/score.js';
import { drawRoad } from './drawRoad.js';
import { isInside } from './drawWater.js';
import { headingTo, metresApart, step } from './ground.js';
import { HAMLETS } from './island.js';
import { toLngLat } from './site.js';

/** One road is drawn to a known score in the darkest band. */
const SHOWPIECE_SCORE = 85;
const SITES_TRIED = 30;
const MAX_DRAWINGS = 400;
const TOWN_CLEARANCE_M = 1300;

/** The styles of a climb, and how far it reaches. */
const SHOWPIECE = ['ladder', 680];
const CLIMBS = [
  ['winding hairpins', 2200],
  ['valley cliff stairs', 2600],
  ['zigzags', 1700],
  ['valley valley winding', 2600],
  ['gorge ladder', 1700],
  ['valley winding', 2800],
  ['cliff zigzags', 2200],
  ['valley', 2400],
  ['winding winding ladder', 2100],
];

/** Unrounded, so that a margin can keep the rounding of coordinates from changing the score. */
function pointsFromShowpiece(spots) {
  const line = spots.map(toLngLat);
  const degrees = turnsAlong(line).reduce((sum, turn) => sum + Math.abs(turn), 0);
  const score = degrees / (lineLengthM(line) / 1000) / DEGREES_PER_KM_PER_POINT;
  return Math.abs(score - SHOWPIECE_SCORE);
}

/** Of some random turn-offs, the one that leads into the emptiest land. */
function chooseSite(reachM, { roads, taken, towns, coast, random }) {
  let best = { roomM: -1 };
  for (let i = 0; i < SITES_TRIED; i++) {
    const line = roads[Math.floor(random() * roads.length)];
    const at = 1 + Math.floor(random() * (line.length - 2));
    const from = line[at];
    const heading = headingTo(line[at - 1], line[at + 1]) + Math.PI * (random() < 0.5 ? 0.5 : -0.5);
    const [middle, to] = [0.5, 1].map((share) => step(from, heading, share * reachM));
    if (towns.some((town) => metresApart(town, from) < TOWN_CLEARANCE_M)) continue;
    let roomM = Infinity;
    for (const spot of taken) {
      roomM = Math.min(roomM, metresApart(spot, to), 1.5 * metresApart(spot, middle));
    }
    if (roomM > best.roomM && isInside(to, coast)) best = { from, to, roomM };
  }
  return best;
}

/** Dead-end roads `{ hamlet, line }` up from `roads`, spread over the land that is left. */
export function drawClimbs({ roads, others, towns, coast }, { ground, random }) {
  const sparse = (line) => line.filter((_, i) => i % 8 === 0);
  const taken = [...roads, ...others, coast].flatMap(sparse);
  return HAMLETS.map((hamlet, i) => {
    const [styles, reachM] = i === 0 ? SHOWPIECE : CLIMBS[i % CLIMBS.length];
    for (let drawing = 0; drawing < MAX_DRAWINGS; drawing++) {
      const { from, to } = chooseSite(reachM, { roads, taken, towns, coast, random });
      const before = ground.size();
      const climb = { from, to, styles: styles.split(' '), isDeadEnd: true };
      const line = from && drawRoad(climb, { ground, random });
      if (line && (i > 0 || pointsFromShowpiece(line) < 0.2)) {
        taken.push(...sparse(line));
        return { hamlet, line };
      }
      ground.undoTo(before);
    }
    throw new Error(`The sample has no room for the road to ${hamlet}.`);
  });
}
