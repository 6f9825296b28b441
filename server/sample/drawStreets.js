import { headingTo, metresApart, step } from './ground.js';
import { STREET_NAMES } from './island.js';

const BLOCK_M = 85;
const HOUSES_PER_SIDE = 4;
const HOUSE_SETBACK_M = 12;

/** How far a town's streets reach from its centre. */
export const townRadiusM = (population) => 130 * Math.log10(population) ** 1.6 - 480;

/** The corners of a road, from a town's centre outwards, at which side streets leave. */
function turnOffs(arm, radiusM) {
  const indexes = [0];
  for (let i = 1; i < arm.length - 1 && metresApart(arm[0], arm[i]) < radiusM; i++) {
    if (metresApart(arm[indexes.at(-1)], arm[i]) >= BLOCK_M) indexes.push(i);
  }
  return indexes
    .slice(1)
    .map((i) => ({ spot: arm[i], heading: headingTo(arm[i - 1], arm[i + 1]) }));
}

/** Side streets off one side of a road, and the back lanes that join them into blocks. */
function drawSide(arm, side, radiusM, { ground, random }) {
  const lines = [];
  const lay = (line) => ground.claim(line, { junctions: line }) && lines.push(line);
  let previous = [];
  for (const { spot, heading } of turnOffs(arm, radiusM)) {
    const street = [spot];
    const across = heading + side * (Math.PI / 2 + 0.2 * (random() - 0.5));
    const blocks = 1 + (random() * (radiusM - metresApart(arm[0], spot) / 2)) / 220;
    while (street.length <= blocks) {
      const next = step(
        street.at(-1),
        across + 0.2 * (random() - 0.5),
        BLOCK_M * (1 + random() / 4),
      );
      if (!ground.claim([street.at(-1), next], { junctions: [street.at(-1)] })) break;
      street.push(next);
    }
    if (street.length > 1) lines.push(street);
    for (let i = 1; i < Math.min(street.length, previous.length); i++) {
      if (metresApart(previous[i], street[i]) > 50 && random() < 0.8) lay([previous[i], street[i]]);
    }
    previous = street;
  }
  return lines;
}

/** Odd numbers on the left and even on the right, along a street's first block. */
const housesAlong = ([from, to]) =>
  Array.from({ length: 2 * HOUSES_PER_SIDE }, (_, i) => {
    const heading = headingTo(from, to);
    const alongM = (metresApart(from, to) * ((i >> 1) + 1)) / (HOUSES_PER_SIDE + 1);
    const aside = heading + (i % 2 ? -Math.PI / 2 : Math.PI / 2);
    return { number: i + 1, spot: step(step(from, heading, alongM), aside, HOUSE_SETBACK_M) };
  });

/** A town's streets `{ line, name, houses }`. `arms` are its roads, each from the centre out. */
export function drawStreets(arms, population, drawing) {
  const lines = arms.flatMap((arm) =>
    [1, -1].flatMap((side) => drawSide(arm, side, townRadiusM(population), drawing)),
  );
  return lines.map((line, i) => {
    const kind = ['Street', 'Lane', 'Close', 'Walk', 'Row'][Math.floor(i / STREET_NAMES.length)];
    const name = kind && `${STREET_NAMES[i % STREET_NAMES.length]} ${kind}`;
    return { line, name, houses: name ? housesAlong(line) : [] };
  });
}
