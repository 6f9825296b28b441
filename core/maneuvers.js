import { z } from 'zod';
import { pointSchema } from './schemas.js';

/** Every `type` that a maneuver can have. `depart` is always first and `arrive` always last. */
const MANEUVER_TYPES = [
  'depart',
  'continue',
  'slight-left',
  'left',
  'sharp-left',
  'slight-right',
  'right',
  'sharp-right',
  'keep-left',
  'keep-right',
  'merge',
  'roundabout',
  'exit-roundabout',
  'turn-around',
  'ferry',
  'stop',
  'arrive',
];

export const maneuverSchema = z.object({
  index: z.int(),
  instruction: z.string().describe('Holds no distances or units.'),
  type: z.enum(MANEUVER_TYPES),
  location: pointSchema,
  distanceM: z.number().describe('To the next maneuver.'),
  durationS: z.number().describe('To the next maneuver.'),
  atM: z.number().describe('From the start of the line.'),
  street: z.string().describe('The street that follows, or empty if it has no name.'),
  streets: z
    .array(z.object({ atM: z.number(), name: z.string() }))
    .describe('Where the street changes its name before the next maneuver.'),
  exit: z.int().optional().describe("A roundabout's exit, counted from 1."),
  exitAtM: z.number().optional().describe('Where that exit is, from the start of the line.'),
});

/** Where a maneuver is over: a roundabout lasts until its exit. */
export const endOf = ({ atM, exitAtM = atM }) => exitAtM;
