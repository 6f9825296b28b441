// Finds a map's roads cell by cell, in two rounds. The first reads a cell's ways and no others. The
// second needs only the little that the first left of its neighbours.
import { lineLengthM } from '../../core/geometry.js';
import { MIN_SEGMENT_M } from './cutting/stretch.js';
import { describePass, describeTown, openLandmarks } from './landmarks.js';
import { partsOf } from './network/cellNetwork.js';
import { closuresOf } from './network/closures.js';
import { linksOf, openNetwork } from './network/deadEnds.js';
import { chainOf, fragmentsOf, stitchFragments } from './network/fragments.js';
import { joinWays } from './network/joinWays.js';
import { describeWay } from './network/roadTraits.js';
import { traceRoad } from './network/traceRoad.js';
import { roadsAlong } from './wholeRoads.js';

export const layers = {
  roads: { keys: ['highway', 'route'], way: describeWay },
  roadTowns: { keys: ['place'], node: describeTown },
  passes: { keys: ['mountain_pass', 'natural'], node: describePass },
};

const isLongEnough = ({ nodes }) =>
  lineLengthM(nodes.map(({ coordinate }) => coordinate)) >= MIN_SEGMENT_M - 1;

/** Joins a cell's ways for the second round, and returns its dated closures. */
export function surveyCell(cell, job, grid) {
  const parts = partsOf(job.read('roads', cell).ways, cell, grid.cellAt);
  job.spill('road links', cell, linksOf(parts));
  const offered = parts.filter(({ traits }) => traits);
  for (const chain of joinWays(offered, openLandmarks(job, grid).isAtPass)) {
    for (const fragment of fragmentsOf(chain)) {
      if (fragment.exits.some(Boolean)) job.spill('crossing roads', cell, fragment);
      else if (isLongEnough(fragment)) job.spill('inner roads', cell, fragment);
    }
  }
  return closuresOf(parts);
}

/** The roads that belong to a cell, as `{parts, whole}`. */
export function roadsOfCell(cell, job, grid) {
  const surroundings = {
    landmarks: openLandmarks(job, grid),
    network: openNetwork((other) => job.spilled('road links', other)[0], grid.cellAt),
  };
  const chains = [
    ...job.spilled('inner roads', cell).map(chainOf),
    ...stitchFragments(cell, (other) => job.spilled('crossing roads', other)),
  ];
  return chains.flatMap((chain) => {
    const road = traceRoad(chain, MIN_SEGMENT_M);
    return road ? roadsAlong(road, surroundings) : [];
  });
}
