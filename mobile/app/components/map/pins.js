import {
  coordinateAt,
  distanceM,
  measureLine,
  metresBetween,
  moveBy,
  toCoordinate,
  toPoint,
} from '../../../../core/geometry.js';
import { sizes } from '../../constants/theme';
import { oncePerLine } from './detail';
import { hasTip } from './MapMarker';

/** Where along its road a pick's number may stand, the best place first. */
const SHARES = [0.5, 0.35, 0.65, 0.2, 0.8, 0.05, 0.95];
const APART_POINTS = 26;
const HEAD_ABOVE_TIP_POINTS = 19;

const spotsOn = oncePerLine((line) => {
  const marks = measureLine(line);
  return SHARES.map((share) => toPoint(coordinateAt(line, share * marks.at(-1), marks)));
});

/**
 * The `markers`, with a numbered pin for each of `picks`, placed so that none hides another. A
 * number that finds no room joins the nearest, which then reads "3+". So that the ends and the
 * stops always show, only turn-arounds are left out.
 */
export function placePins(picks, markers, metresPerPoint = 0) {
  const isTurnAround = ({ kind }) => kind === 'turnAround';
  const placed = markers.filter((marker) => hasTip(marker.kind));
  const hasRoom = (point) =>
    placed.every((other) => metresBetween(point, other) >= APART_POINTS * metresPerPoint);

  const numbers = [];
  picks.forEach((road, index) => {
    const spots = spotsOn(road.geometry);
    const spot = spots.find(hasRoom);
    if (spot) {
      const pin = { ...spot, kind: 'order', text: `${index + 1}`, road };
      numbers.push(pin);
      placed.push(pin);
      return;
    }
    const awayM = (pin) => metresBetween(pin, spots[0]);
    const nearest = placed.reduce((best, pin) => (awayM(pin) < awayM(best) ? pin : best));
    if (nearest.road && !nearest.text.endsWith('+')) nearest.text += '+';
  });

  const turnArounds = markers.filter(
    (marker) => isTurnAround(marker) && hasRoom(marker) && placed.push(marker),
  );
  return [...turnArounds, ...numbers, ...markers.filter((marker) => !isTurnAround(marker))];
}

/** The pin whose head is nearest a tap on a north-up map, within a fingertip. */
export function pinAt(pins, coordinate, metresPerPoint) {
  const awayM = (pin) => {
    const liftM = hasTip(pin.kind) ? HEAD_ABOVE_TIP_POINTS * metresPerPoint : 0;
    return distanceM(moveBy(toCoordinate(pin), 0, liftM), coordinate);
  };
  return pins
    .filter((pin) => awayM(pin) <= (metresPerPoint * sizes.touch) / 2)
    .sort((first, second) => awayM(first) - awayM(second))[0];
}
