import { metresBetween } from '../../core/geometry.js';
import { STREET_IMPORTANCE } from './importance.js';
import { keyOf, numberKeyOf, wordsOf } from './searchText.js';

/** About 200 m. */
const NEIGHBOUR_CELL_DEG = 0.002;
const MAX_STREET_SPREAD_M = 20_000;
const OFFSETS = [0, -1, 1].flatMap((east) => [0, -1, 1].map((north) => [east, north]));

const cellOf = ({ lng, lat }, [east, north] = OFFSETS[0]) =>
  (Math.floor(lng / NEIGHBOUR_CELL_DEG) + east) * 1e5 +
  Math.floor(lat / NEIGHBOUR_CELL_DEG) +
  north;

/** The town that a part's own address states, or else that of a neighbour on the same street. */
function statedTowns(parts) {
  const cells = new Map(parts.filter(({ city }) => city).map((part) => [cellOf(part), part.city]));
  return (part) =>
    part.city ||
    (cells.size > 0 && OFFSETS.map((offset) => cells.get(cellOf(part, offset))).find(Boolean));
}

function numbersOf(parts) {
  const numbers = new Map();
  for (const { numbers: list = [], lng, lat } of parts) {
    for (const number of list) {
      // "12-14" is also found as 12 and as 14, unless those have doors of their own.
      const ends = /^(\d+) ?- ?(\d+)$/.exec(number)?.slice(1) ?? [];
      for (const end of ends) if (!numbers.has(end)) numbers.set(end, [number, lng, lat]);
      numbers.set(numberKeyOf(wordsOf(number)), [number, lng, lat]);
    }
  }
  return numbers.size > 0 ? Object.fromEntries(numbers) : null;
}

function toStreet({ where, parts }) {
  const roads = parts.filter(({ numbers }) => !numbers);
  const spots = roads.length > 0 ? roads : parts;
  const mean = (axis) => spots.reduce((sum, spot) => sum + spot[axis], 0) / spots.length;
  const centre = { lng: mean('lng'), lat: mean('lat') };
  const { placeId, name, lng, lat } = spots.reduce((a, b) =>
    metresBetween(b, centre) < metresBetween(a, centre) ? b : a,
  );
  return {
    placeId,
    kind: 'street',
    name,
    otherNames: [...new Set(roads.flatMap(({ otherNames }) => otherNames))],
    ...where,
    importance: STREET_IMPORTANCE,
    lng,
    lat,
    numbers: numbersOf(parts),
  };
}

/**
 * Gathers the pieces of road and the addresses of one name into a street for each town. Each has
 * `where`, the settlement that it most likely belongs to.
 */
export function* groupStreets(parts) {
  const statedTownOf = statedTowns(parts);
  const [byTown, townKeys] = [new Map(), new Map()];
  for (const part of parts) {
    const town = statedTownOf(part) || part.where.town;
    if (!townKeys.has(town)) townKeys.set(town, keyOf(wordsOf(town ?? '')));
    const townKey = townKeys.get(town);
    if (!byTown.has(townKey)) byTown.set(townKey, []);
    const groups = byTown.get(townKey);
    const group = groups.findLast((one) => metresBetween(one.parts[0], part) < MAX_STREET_SPREAD_M);
    if (group) group.parts.push(part);
    else groups.push({ where: { ...part.where, town }, parts: [part] });
  }
  for (const groups of byTown.values()) yield* groups.map(toStreet);
}
