import { cutByCharacter } from './character.js';
import {
  cutAtJunctionCorners,
  cutAtLoops,
  skipShutIn,
  skipTowns,
  stopAtBarriers,
} from './obstacles.js';
import { cutAtStraights, trimLeadIns } from './straights.js';
import { wholeOf } from './stretch.js';
import {
  dropEstates,
  dropGentle,
  dropScraps,
  dropTownStreets,
  dropZigzags,
} from './worthRiding.js';

const STEPS = [
  skipShutIn,
  cutAtLoops,
  stopAtBarriers,
  cutAtJunctionCorners,
  skipTowns,
  cutAtStraights,
  dropScraps,
  trimLeadIns,
  cutByCharacter,
  dropScraps,
  dropZigzags,
  dropEstates,
  dropTownStreets,
  dropGentle,
];

/** The stretches of a road that are worth riding to, in order along it. */
export const cutRoad = (road) =>
  STEPS.reduce(
    (stretches, step) => stretches.flatMap((stretch) => step(road, stretch)),
    [wholeOf(road)],
  );
