/** Every `type` that a maneuver can have. `depart` is always first and `arrive` always last. */
export const MANEUVER_TYPES = [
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
  'arrive',
];
