// A course is the line being followed, measured and indexed once so that each fix costs little.
import Flatbush from 'flatbush';
import {
  METRES_PER_DEGREE,
  coordinateAt,
  edgeAt,
  headingDeg,
  measureLine,
  projectOnEdge,
  toPoint,
  wrapDegrees,
} from '../geometry.js';
import { endOf } from '../maneuvers.js';
import { decodeLine } from '../polyline.js';

const HEADING_SPAN_M = 15;

const unwrap = (lng, anchor) => anchor + wrapDegrees(lng - anchor);

function withoutRepeats(line) {
  const kept = line.filter((at, i) => !i || at[0] !== line[i - 1][0] || at[1] !== line[i - 1][1]);
  return kept.length > 1 ? kept : [line[0], line[0]];
}

function indexEdges(line) {
  const index = new Flatbush(line.length - 1);
  for (let i = 0; i < line.length - 1; i++) {
    const lngs = [unwrap(line[i][0], line[0][0]), unwrap(line[i + 1][0], line[0][0])];
    const lats = [line[i][1], line[i + 1][1]];
    index.add(Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats));
  }
  index.finish();
  return index;
}

function secondsLeftAt(maneuvers) {
  const seconds = new Float64Array(maneuvers.length + 1);
  for (let i = maneuvers.length - 1; i >= 0; i--) {
    seconds[i] = seconds[i + 1] + maneuvers[i].durationS;
  }
  return seconds;
}

/** `plan` is {polyline, maneuvers, from}, and a re-route's `notices`. It was asked for at `from`. */
export function createCourse(plan) {
  const line = withoutRepeats(decodeLine(plan.polyline));
  const marks = measureLine(line);
  return {
    plan,
    line,
    marks,
    lengthM: marks[line.length - 1],
    headings: Float32Array.from(line.slice(1), (to, i) => headingDeg(line[i], to)),
    edges: indexEdges(line),
    maneuvers: plan.maneuvers,
    secondsLeft: secondsLeftAt(plan.maneuvers),
  };
}

/** The point at a distance along the course, and the `heading` there. */
export function placeAt({ line, marks }, alongM) {
  const at = (offsetM) => coordinateAt(line, alongM + offsetM, marks);
  return { ...toPoint(at(0)), heading: headingDeg(at(-HEADING_SPAN_M), at(HEADING_SPAN_M)) };
}

/** The street's name at a distance along the course, given the maneuver that is shown there. */
export function streetAt({ maneuvers }, shown, alongM) {
  let index = shown;
  while (index > 0 && alongM < endOf(maneuvers[index])) index--;
  const { street, streets = [] } = maneuvers[index];
  return streets.findLast(({ atM }) => atM <= alongM)?.name ?? street;
}

/**
 * Each place between two distances along the course where it passes closest to a coordinate,
 * within a radius. Hairpins, and roads ridden twice, give several.
 */
export function passesBetween({ line, marks, headings }, coordinate, radiusM, fromM, toM) {
  const passes = [];
  const last = edgeAt(marks, toM);
  let approaching = true;
  for (let edge = edgeAt(marks, fromM); edge <= last; edge++) {
    const { share, offM } = projectOnEdge(coordinate, line[edge], line[edge + 1]);
    const isClosest = share === 0 ? approaching : share < 1 || edge === last;
    approaching = share === 1;
    if (!isClosest || offM > radiusM) continue;
    const nearestM = marks[edge] + share * (marks[edge + 1] - marks[edge]);
    const alongM = Math.max(fromM, Math.min(toM, nearestM));
    const clippedOffM = Math.hypot(offM, nearestM - alongM);
    if (clippedOffM <= radiusM) {
      passes.push({ alongM, offM: clippedOffM, headingDeg: headings[edge] });
    }
  }
  return passes;
}

/** The nearest place on every edge within a radius, wherever on the course it lies. */
export function passesAnywhere(course, coordinate, radiusM) {
  const { line, marks, headings, edges } = course;
  const lng = unwrap(coordinate[0], line[0][0]);
  const lat = coordinate[1];
  const latSpan = radiusM / METRES_PER_DEGREE;
  const lngSpan = latSpan / Math.cos((lat * Math.PI) / 180);
  return edges
    .search(lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan)
    .map((edge) => {
      const { share, offM } = projectOnEdge(coordinate, line[edge], line[edge + 1]);
      const alongM = marks[edge] + share * (marks[edge + 1] - marks[edge]);
      return { alongM, offM, headingDeg: headings[edge] };
    })
    .filter(({ offM }) => offM <= radiusM);
}
