import { bendsAlong } from '../../../core/curves.js';
import { measureLine } from '../../../core/geometry.js';
import { turnsAlong } from '../../../core/score.js';

const westFirst = (a, b) => a[0] - b[0] || a[1] - b[1];
const isJunction = (point) => point.arms > 2;

/** One point per distinct coordinate. `traits` are those of the edge that leaves it. */
function pointsOf({ nodes, traits }) {
  const points = [];
  nodes.forEach(({ id, coordinate, arms, barrier }, i) => {
    const last = points.at(-1);
    if (last && westFirst(last.coordinate, coordinate) === 0) {
      if ((arms - last.arms || last.id - id) > 0) Object.assign(last, { id, arms });
      last.barrier ??= barrier;
      last.traits = traits[i];
    } else points.push({ id, coordinate, arms, barrier, traits: traits[i] });
  });
  return points;
}

/** A ring starts where a rider can join it. */
function rotateRing(points) {
  const ring = points.slice(0, -1);
  const starts = ring.some(isJunction) ? ring.filter(isJunction) : ring;
  const start = starts.reduce((a, b) => (westFirst(a.coordinate, b.coordinate) <= 0 ? a : b));
  const at = ring.indexOf(start);
  return [...ring.slice(at), ...ring.slice(0, at + 1)];
}

const reverse = (points) =>
  points.map((point, i) => ({ ...point, traits: points[i - 1]?.traits })).reverse();

/** Gives a road the same start and direction however its ways were split, ordered and drawn. */
function orient(points, oneWay) {
  const isRing = points[0].id === points.at(-1).id;
  const started = isRing ? rotateRing(points) : points;
  const inset = isRing ? 1 : 0;
  const backwards = westFirst(started[inset].coordinate, started.at(-1 - inset).coordinate) > 0;
  return backwards && !oneWay ? reverse(started) : started;
}

/**
 * Measures a joined road, or returns null if it is under `minLengthM`. Junctions, barriers and
 * bends are placed by their distance along it.
 */
export function traceRoad(chain, minLengthM) {
  const drawn = pointsOf(chain);
  if (drawn.length < 3) return null;
  const oneWay = chain.traits[0].direction !== 0;
  const points = orient(drawn, oneWay);
  const line = points.map(({ coordinate }) => coordinate);
  const marks = measureLine(line);
  if (marks.at(-1) < minLengthM) return null;

  const turns = turnsAlong(line);
  const junctions = [];
  const barriers = [];
  points.forEach((point, i) => {
    if (isJunction(point)) junctions.push({ atM: marks[i], id: point.id, turnDeg: turns[i] });
    if (point.barrier) barriers.push({ atM: marks[i], ...point.barrier });
  });
  return {
    line,
    marks,
    turns,
    oneWay,
    junctions,
    barriers,
    leadsOn: { atStart: points[0].arms > 1, atEnd: points.at(-1).arms > 1 },
    bends: bendsAlong(line, marks, turns),
    nodeIds: points.map(({ id }) => id),
    traits: points.map(({ traits }) => traits),
  };
}
