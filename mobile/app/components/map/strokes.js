// What is drawn, as plain strokes that either platform's map can paint: higher `z` on top.
import { bandOf } from '../../../../core/score.js';
import { bandShades, palette } from '../../constants/theme';

const CASING = 3;

const MARKS = {
  picked: { color: palette.orange, edge: 5, z: 30 },
  failed: { color: palette.errorText, edge: 10, z: 40 },
  selected: { color: palette.glow, edge: 12, z: 50 },
};

/** A road in its shade and white casing, inside a coloured edge if it has a `mark`. */
export function roadStrokes({ id, geometry: line, score }, mark) {
  const band = bandOf(score);
  const { color, width } = bandShades[band];
  const { color: edgeColor, edge, z = 1 } = MARKS[mark] ?? {};
  const name = `${id} ${mark ?? 'found'}`;
  const strokes = [
    { key: `${name} casing`, line, color: palette.white, width: width + CASING, z: z + 1 },
    { key: `${name} shade`, line, color, width, z: z + 2 + band },
  ];
  if (!edge) return strokes;
  return [
    { key: `${name} edge`, line, color: edgeColor, width: width + CASING + edge, z },
    ...strokes,
  ];
}

/** The route, in grey once an edit has outdated it. */
export const routeStrokes = (line, isStale) => [
  { key: 'route casing', line, color: palette.white, width: 8, z: 20 },
  { key: 'route', line, color: isStale ? palette.grey : palette.orange, width: 5, z: 21 },
];

/** The way through the next turn of a ride, over everything else. */
export const turnStrokes = (line) => [
  { key: 'turn casing', line, color: palette.text, width: 10, z: 60 },
  { key: 'turn', line, color: palette.white, width: 6, z: 61 },
];

export const isSameStroke = (first, second) =>
  first.line === second.line && first.color === second.color && first.width === second.width;
