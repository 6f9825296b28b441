import { createHash } from 'node:crypto';
import { countCurves } from '../../core/curves.js';
import { edgeAt, measureLine, sliceLine } from '../../core/geometry.js';
import { scoreLine } from '../../core/score.js';
import { sharesOf } from './cutting/stretch.js';
import { isDeadEnd } from './network/deadEnds.js';
import { asOwnRoad } from './records.js';
import { countryCodeAt, mappedName, nameByLocation } from './naming.js';

/** OpenStreetMap's own precision, about a centimetre. */
const COORDINATE_DECIMALS = 7;
/** An end moves to a node this near, as rounding would spoil the heading of a very short edge. */
const SNAP_M = 3;
const MIN_UNKNOWN_SURFACE_SHARE = 0.25;

const SCALE = 10 ** COORDINATE_DECIMALS;
// Adding 0 turns -0, which JSON cannot carry, into 0.
const round = (degrees) => Math.round(degrees * SCALE) / SCALE + 0;

function snap(marks, atM) {
  const edge = edgeAt(marks, atM);
  return [marks[edge], marks[edge + 1]].find((mark) => Math.abs(mark - atM) <= SNAP_M) ?? atM;
}

function centroidOf(line, marks) {
  let [lng, lat] = [0, 0];
  for (let i = 1; i < line.length; i++) {
    const weight = (marks[i] - marks[i - 1]) / marks.at(-1) / 2;
    lng += (line[i - 1][0] + line[i][0]) * weight;
    lat += (line[i - 1][1] + line[i][1]) * weight;
  }
  return { lat: round(lat), lng: round(lng) };
}

/** From the nodes of the first and last edge, so it outlives new tags and redrawn bends. */
function idOf({ marks, nodeIds }, { fromM, toM }, countryCode) {
  const [first, last] = [edgeAt(marks, fromM), edgeAt(marks, toM - SNAP_M / 2)];
  const ends = [first, first + 1, last, last + 1].map((i) => nodeIds[i]);
  const digest = createHash('sha256').update(ends.join()).digest().readBigUInt64BE();
  return `${countryCode.toLowerCase()}-${digest.toString(36)}`;
}

/** The closure of a stretch's own ways, or of the gates on it or on either side of it. */
function closureOf(road, stretch) {
  const own = [...sharesOf(road, stretch, 'closure').keys()].filter(Boolean);
  if (own.length > 0) return own.join('; ');
  const gates = road.barriers.filter(({ closure }) => closure);
  const before = gates.findLast(({ atM }) => atM <= stretch.toM);
  return before && gates.at(-1).atM >= stretch.fromM ? before.closure : null;
}

/** A record's figures, from the very geometry that it holds. */
export function figuresOf(geometry, marks = measureLine(geometry)) {
  return {
    geometry,
    lengthM: Math.round(marks.at(-1)),
    curveCount: countCurves(geometry),
    score: scoreLine(geometry),
    centroid: centroidOf(geometry, marks),
  };
}

/** The record of a stretch, as a road of one part. */
export function describeSegment(road, { fromM, toM }, { pass, landmarks, network }) {
  const stretch = { fromM: snap(road.marks, fromM), toM: snap(road.marks, toM) };
  const geometry = sliceLine(road.line, stretch.fromM, stretch.toM, road.marks);
  for (const i of [0, geometry.length - 1]) geometry[i] = geometry[i].map(round);
  const marks = measureLine(geometry);
  const middle = geometry[edgeAt(marks, marks.at(-1) / 2)];
  const countryCode = countryCodeAt(middle);
  const unknownShare = sharesOf(road, stretch, 'surfaceUnknown').get(true) ?? 0;
  const [[roadClass]] = [...sharesOf(road, stretch, 'roadClass')].sort((a, b) => b[1] - a[1]);
  return asOwnRoad({
    id: idOf(road, stretch, countryCode),
    name: mappedName(road, stretch, pass) || nameByLocation(middle, landmarks),
    countryCode,
    ...figuresOf(geometry, marks),
    oneWay: road.oneWay,
    seasonal: closureOf(road, stretch),
    surfaceUnknown: unknownShare >= MIN_UNKNOWN_SURFACE_SHARE,
    roadClass,
    toll: sharesOf(road, stretch, 'toll').has(true),
    deadEnd: isDeadEnd(road, stretch, network),
    pass: pass ? { name: pass.name, elevationM: pass.elevationM } : null,
    retired: false,
    sample: false,
  });
}
