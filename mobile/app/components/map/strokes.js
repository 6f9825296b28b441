// What is drawn, as plain strokes that either platform's map can paint: higher `z` on top.
import { boundsOf, boundsOverlap } from '../../../../core/bounds.js';
import { bandOf } from '../../../../core/score.js';
import { darkerStretches } from '../../../../core/twistStrip.js';
import { bandShades, palette, scoreWidths } from '../../constants/theme';
import { oncePerLine, STRETCH_METRES_PER_POINT } from './detail';

const CASING = 2.5;
/** Close enough to ride by, where the route must stand out from the streets. */
const STREET_METRES_PER_POINT = 5;

// A marked road is wider than a found one, so that its blue outweighs its edge.
const MARKS = {
  aside: { gain: -1.5, z: 1 },
  found: { gain: 0, z: 1 },
  picked: { gain: 1.5, color: palette.orange, edge: 3, z: 30 },
  failed: { gain: 1.5, color: palette.errorText, edge: 9, z: 40 },
  selected: { gain: 1.5, color: palette.glow, edge: 9, z: 50 },
};

/** A higher score is a wider line, within a band too. */
export function widthOf(score) {
  const [low, high = low] = scoreWidths.slice(Math.floor(score / 10));
  return low + ((high - low) * (score % 10)) / 10;
}

const shade = (road, mark, band) => ({
  color: bandShades[band].color,
  width: Math.max(scoreWidths[0], widthOf(road.score) + MARKS[mark].gain),
  z: MARKS[mark].z + 3 + band,
});

/** A road in its shade and white casing, inside a coloured edge if its `mark` has one. */
export function roadStrokes({ road, mark }) {
  const { id, geometry: line, score } = road;
  const { color, edge, z } = MARKS[mark];
  const blue = shade(road, mark, bandOf(score));
  const cased = blue.width + CASING;
  return [
    edge && { key: `${id} ${mark} edge`, line, color, width: cased + edge, z },
    { key: `${id} ${mark} casing`, line, color: palette.white, width: cased, z: z + 2 },
    { key: `${id} ${mark} shade`, line, ...blue },
  ].filter(Boolean);
}

// A stroke whose line is the same object is not drawn again.
const stretchesOf = oncePerLine((geometry, score) =>
  darkerStretches({ geometry, score }).map((run) => ({ ...run, box: boundsOf(run.line) })),
);

/** The darker stretches that can be seen: at most `limit`, the darkest and longest first. */
export function stretchStrokes(markedRoads, detail, limit) {
  if (!detail || detail.metresPerPoint > STRETCH_METRES_PER_POINT) return [];
  return markedRoads
    .flatMap(({ road, mark }) =>
      stretchesOf(road.geometry, road.score)
        .filter(({ box }) => boundsOverlap(box, detail.bounds))
        .map((stretch) => ({ ...stretch, road, mark })),
    )
    .sort((a, b) => b.band - a.band || b.to - b.from - (a.to - a.from))
    .slice(0, limit)
    .map(({ road, mark, band, from, line }) => ({
      key: `${road.id} ${mark} stretch ${from}`,
      line,
      ...shade(road, mark, band),
    }));
}

/** A halo round the stretch of the selected road that the rider touched in its strip. */
export const touchedStrokes = (line) => [
  { key: 'touched', line, color: palette.orange, width: 24, z: MARKS.selected.z + 1 },
];

/** The route, in grey once an edit has outdated it. */
export function routeStrokes(line, isStale, detail) {
  const width = detail?.metresPerPoint < STREET_METRES_PER_POINT ? 6 : 3;
  return [
    { key: 'route casing', line, color: palette.white, width: width + CASING, z: 20 },
    { key: 'route', line, color: isStale ? palette.grey : palette.orange, width, z: 21 },
  ];
}

export const arrowStrokes = ({ alongM, line }) => [
  { key: `arrow ${alongM} casing`, line, color: palette.white, width: 4.5, z: 60 },
  { key: `arrow ${alongM}`, line, color: palette.text, width: 2, z: 61 },
];

/** The way through the next turn of a ride, over everything else. */
export const turnStrokes = (line) => [
  { key: 'turn casing', line, color: palette.text, width: 10, z: 70 },
  { key: 'turn', line, color: palette.white, width: 6, z: 71 },
];

export const isSameStroke = (first, second) =>
  first.line === second.line && first.color === second.color && first.width === second.width;
