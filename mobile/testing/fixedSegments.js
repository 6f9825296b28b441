import { lineLengthM, midpointOf, moveBy, toCoordinate, toPoint } from '../../core/geometry.js';
import { scoreLine } from '../../core/score.js';
import { HOME } from './device';

const EDGE_M = 20;
const EDGES = 100;

/** A 2 km zigzag that runs north from so many km east of home, and has this score. */
export function zigzagSegment(id, name, score, eastKm, extra) {
  const swing = (score * 30 * (EDGES * EDGE_M)) / 1000 / (EDGES - 1) / 2;
  const geometry = [moveBy(toCoordinate(HOME), 90, eastKm * 1000)];
  for (let i = 0; i < EDGES; i++) {
    geometry.push(moveBy(geometry.at(-1), i % 2 ? swing : -swing, EDGE_M));
  }
  return {
    id,
    name,
    countryCode: 'CH',
    geometry,
    lengthM: Math.round(lineLengthM(geometry)),
    curveCount: score,
    score: scoreLine(geometry),
    centroid: toPoint(midpointOf(geometry)),
    oneWay: false,
    seasonal: null,
    surfaceUnknown: false,
    roadSegmentIds: [id],
    roadId: id,
    roadClass: 'tertiary',
    deadEnd: false,
    toll: false,
    retired: false,
    pass: null,
    sample: false,
    ...extra,
  };
}

const PARTS = { roadId: 'high-road', roadSegmentIds: ['high-road-1', 'high-road-2'] };
const FIGURES = { name: 'High Road', lengthM: 4000, curveCount: 72, score: 36 };
const HIGH_ROAD = { ...PARTS, road: FIGURES };

/** One road in each band, best first. */
export const SEGMENTS = [
  zigzagSegment('corkscrew', 'Corkscrew', 85, 2),
  zigzagSegment('winter-pass', 'Winter Pass', 64, 4, {
    seasonal: 'Oct–May',
    roadClass: 'primary',
    toll: true,
    pass: { name: 'Winter Pass', elevationM: 1981 },
  }),
  zigzagSegment('high-road-1', 'High Road', 47, 6, HIGH_ROAD),
  zigzagSegment('high-road-2', 'High Road', 25, 8, HIGH_ROAD),
  zigzagSegment('farm-lane', 'Farm Lane', 9, 10, {
    surfaceUnknown: true,
    roadClass: 'unclassified',
    deadEnd: true,
  }),
];

/** The records that only a look-up by id gives. */
export const WHOLE_ROADS = [
  {
    ...SEGMENTS[2],
    ...FIGURES,
    id: 'high-road',
    geometry: [...SEGMENTS[2].geometry, ...SEGMENTS[3].geometry],
  },
];
