// Checks that a leg rides a road: all of it, in order, and nothing else.
import { coordinateAt, edgeAt, projectOnEdge } from '../../../core/geometry.js';

const MIN_COVERAGE = 0.98;
const ON_ROAD_M = 8;
const SAMPLE_M = 15;
/** How much further than the road a leg may go, between two samples or in all, and be no loop. */
const LOOP_M = 30;

/** The first place on the leg, at or after `fromM`, that passes a coordinate; or null. */
function nextPassM({ line, marks }, coordinate, fromM) {
  let best = null;
  for (let edge = edgeAt(marks, fromM); edge < line.length - 1; edge++) {
    const { share, offM } = projectOnEdge(coordinate, line[edge], line[edge + 1]);
    if (best && offM > best.offM) break;
    if (offM > ON_ROAD_M) continue;
    best = { offM, alongM: marks[edge] + share * (marks[edge + 1] - marks[edge]) };
  }
  return best && Math.max(fromM, best.alongM);
}

/**
 * Walks a measured road and a leg side by side. `faults` are the stretches of the road, as
 * [fromM, toM], that the leg bypasses or loops in; `errorM` is their size.
 */
export function checkCoverage(road, leg) {
  const lengthM = road.marks.at(-1);
  const samples = Math.ceil(lengthM / SAMPLE_M);
  const stepM = lengthM / samples;
  const faults = [];
  let missedM = 0;
  let last = { roadM: 0, legM: 0, missedM };

  function reach(roadM, legM) {
    const loops = legM - last.legM > roadM - last.roadM + LOOP_M;
    if (loops || missedM > last.missedM) faults.push([last.roadM, roadM]);
    last = { roadM, legM, missedM };
  }

  for (let roadM = stepM / 2; roadM < lengthM; roadM += stepM) {
    const legM = nextPassM(leg, coordinateAt(road.line, roadM, road.marks), last.legM);
    if (legM === null) missedM += stepM;
    else reach(roadM, legM);
  }
  reach(lengthM, leg.lengthM);

  const extraM = Math.max(0, leg.lengthM - lengthM);
  const spareM = lengthM * (1 - MIN_COVERAGE);
  return {
    faults,
    errorM: missedM + extraM,
    passes: missedM <= spareM && extraM <= spareM + LOOP_M,
  };
}
