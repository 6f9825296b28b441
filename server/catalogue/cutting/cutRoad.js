import { cutByCharacter } from './character.js';
import { cutAtJunctionCorners, skipTowns, stopAtBarriers } from './obstacles.js';
import { cutAtStraights, trimLeadIns } from './straights.js';
import { dropEstates, dropScraps, dropZigzags } from './worthRiding.js';

const STEPS = [
  stopAtBarriers,
  cutAtJunctionCorners,
  skipTowns,
  cutAtStraights,
  dropScraps,
  trimLeadIns,
  cutByCharacter,
  trimLeadIns,
  dropScraps,
  dropZigzags,
  dropEstates,
];

/** The stretches of a road that are worth riding to, in order along it. */
export const cutRoad = (road) =>
  STEPS.reduce(
    (stretches, step) => stretches.flatMap((stretch) => step(road, stretch)),
    [{ fromM: 0, toM: road.marks.at(-1) }],
  );
