// A coordinate is [lng, lat], a line is an array of them, and a point is {lat, lng}.

const EARTH_RADIUS_M = 6371008.8;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

export const toCoordinate = ({ lat, lng }) => [lng, lat];
export const toPoint = ([lng, lat]) => ({ lat, lng });
/** The point of a place, a fix or a waypoint, without its other fields. */
export const pointOf = ({ lat, lng }) => ({ lat, lng });

/** Brings an angle or a longitude into -180..180. */
export const wrapDegrees = (degrees) => degrees - 360 * Math.round(degrees / 360);

/** Great-circle distance, by the haversine formula. */
export function distanceM(from, to) {
  const north = Math.sin(((to[1] - from[1]) * RADIANS) / 2);
  const east = Math.sin(((to[0] - from[0]) * RADIANS) / 2);
  const chord =
    north * north + Math.cos(from[1] * RADIANS) * Math.cos(to[1] * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** The distance between two points. */
export const metresBetween = (from, to) => distanceM(toCoordinate(from), toCoordinate(to));

/** Initial great-circle bearing, 0..360 clockwise from north. */
export function headingDeg(from, to) {
  const fromLat = from[1] * RADIANS;
  const toLat = to[1] * RADIANS;
  const span = (to[0] - from[0]) * RADIANS;
  const cosToLat = Math.cos(toLat);
  const east = Math.sin(span) * cosToLat;
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * cosToLat * Math.cos(span);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

const COMPASS = ['north', 'east', 'south', 'west'];

/** The point of the compass that is nearest a heading of 0 or more. */
export const compassPointOf = (heading) => COMPASS[Math.round(heading / 90) % COMPASS.length];

/** The turn from one heading to another: positive to the right, negative to the left. */
export const turnDeg = (fromHeading, toHeading) => wrapDegrees(toHeading - fromHeading);

/** The coordinate a short way (kilometres, not hundreds) along a heading. */
export function moveBy([lng, lat], heading, metres) {
  const degrees = metres / METRES_PER_DEGREE;
  return [
    wrapDegrees(lng + (degrees * Math.sin(heading * RADIANS)) / Math.cos(lat * RADIANS)),
    lat + degrees * Math.cos(heading * RADIANS),
  ];
}

/** A coordinate as metres east and north of another, on a plane that suits a region. */
export const toPlane = ([lng, lat], origin) => ({
  x: wrapDegrees(lng - origin[0]) * Math.cos(lat * RADIANS) * METRES_PER_DEGREE,
  y: (lat - origin[1]) * METRES_PER_DEGREE,
});

export const interpolate = (from, to, share) => [
  wrapDegrees(from[0] + wrapDegrees(to[0] - from[0]) * share),
  from[1] + (to[1] - from[1]) * share,
];

/** The distance from the start of a line to each of its coordinates. */
export function measureLine(line) {
  const marks = new Float64Array(line.length);
  for (let i = 1; i < line.length; i++) marks[i] = marks[i - 1] + distanceM(line[i - 1], line[i]);
  return marks;
}

export const lineLengthM = (line) => measureLine(line)[line.length - 1] ?? 0;

/** The index of the edge (from coordinate i to i + 1) that holds a distance along the line. */
export function edgeAt(marks, alongM) {
  let low = 0;
  let high = marks.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (marks[middle] <= alongM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The coordinate at a distance along the line, held within its ends. */
export function coordinateAt(line, alongM, marks = measureLine(line)) {
  if (alongM <= 0) return line[0];
  if (alongM >= marks[line.length - 1]) return line[line.length - 1];
  const i = edgeAt(marks, alongM);
  return interpolate(line[i], line[i + 1], (alongM - marks[i]) / (marks[i + 1] - marks[i]));
}

export function midpointOf(line) {
  const marks = measureLine(line);
  return coordinateAt(line, marks[line.length - 1] / 2, marks);
}

/** The part of a line between two distances along it. */
export function sliceLine(line, fromM, toM, marks = measureLine(line)) {
  const part = [coordinateAt(line, fromM, marks)];
  const endM = Math.min(toM, marks[line.length - 1]);
  for (let i = edgeAt(marks, fromM) + 1; i < line.length && marks[i] < endM; i++) {
    if (marks[i] > fromM) part.push(line[i]);
  }
  part.push(coordinateAt(line, toM, marks));
  return part;
}

/** How far along an edge (0..1) its nearest point to a coordinate lies, and how far off that is. */
export function projectOnEdge(coordinate, from, to) {
  const squeeze = Math.cos(coordinate[1] * RADIANS);
  const fromX = wrapDegrees(from[0] - coordinate[0]) * squeeze;
  const fromY = from[1] - coordinate[1];
  const spanX = wrapDegrees(to[0] - from[0]) * squeeze;
  const spanY = to[1] - from[1];
  const square = spanX * spanX + spanY * spanY;
  const share = square && Math.max(0, Math.min(1, -(fromX * spanX + fromY * spanY) / square));
  const offX = fromX + spanX * share;
  const offY = fromY + spanY * share;
  return { share, offM: Math.sqrt(offX * offX + offY * offY) * METRES_PER_DEGREE };
}

/** The nearest place on a line: its distance along the line, and off it. The first wins a tie. */
export function projectOnLine(coordinate, line, marks = measureLine(line)) {
  let nearest = { alongM: 0, offM: Infinity, edge: 0 };
  for (let edge = 0; edge < line.length - 1; edge++) {
    const { share, offM } = projectOnEdge(coordinate, line[edge], line[edge + 1]);
    if (offM < nearest.offM) {
      nearest = { alongM: marks[edge] + share * (marks[edge + 1] - marks[edge]), offM, edge };
    }
  }
  return nearest;
}
