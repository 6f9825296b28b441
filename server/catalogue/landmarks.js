// The towns and passes that roads are named for.
import { distanceM, projectOnLine, toCoordinate, toPoint } from '../../core/geometry.js';
import { cleanText } from '../osm/cleanText.js';
import { indexPoints } from '../places/pointIndex.js';

const TOWN_KINDS = new Set(['city', 'town', 'village', 'hamlet']);
/** A pass is often mapped at its sign, beside the road. */
const BESIDE_ROAD_M = 50;
/** The roads of two valleys meet this near to the top. */
const AT_THE_TOP_M = 300;
const METRES_PER_FOOT = 0.3048;
const HIGHEST_M = 9000;

export function describeTown(tags) {
  const name = cleanText(tags.name);
  return name && TOWN_KINDS.has(tags.place) ? { name } : null;
}

function elevationOf(ele = '') {
  const number = parseFloat(ele.replace(/[, ](?=\d{3})/, ''));
  const metres = Math.round(/ft|feet|'/.test(ele) ? number * METRES_PER_FOOT : number);
  return Math.abs(metres) < HIGHEST_M ? metres + 0 : null;
}

/** `isSigned` is false for a saddle that is only a shape of the ground. */
export function describePass(tags) {
  const isSigned = tags.mountain_pass === 'yes';
  if (!isSigned && tags.natural !== 'saddle') return null;
  return { name: cleanText(tags.name), elevationM: elevationOf(tags.ele), isSigned };
}

/** Reads the towns and passes of each cell when they are first needed. */
export function openLandmarks(job, { cellAt, cellsAround }) {
  const known = new Map();
  function indexOf(layer, cell) {
    const key = `${layer} ${cell}`;
    if (!known.has(key)) {
      const points = job.read(layer, cell).points.map(({ data, ...at }) => ({ ...at, ...data }));
      known.set(key, { points, index: indexPoints(points) });
    }
    return known.get(key);
  }

  function nearest(layer, coordinate, maxM) {
    const awayM = (point) => distanceM(coordinate, toCoordinate(point));
    const [home] = indexOf(layer, cellAt(coordinate)).index.nearest(toPoint(coordinate), 1, maxM);
    return cellsAround(coordinate, home ? awayM(home) + 1 : maxM)
      .flatMap((cell) => indexOf(layer, cell).index.nearest(toPoint(coordinate), 1, maxM))
      .sort((a, b) => awayM(a) - awayM(b) || a.id - b.id)[0];
  }

  return {
    nearestTown: (coordinate, maxM) => nearest('roadTowns', coordinate, maxM),
    isAtPass: (coordinate) => Boolean(nearest('passes', coordinate, AT_THE_TOP_M)),

    /** The named passes on a road, each with its distance along it, the highest first. */
    passesOn({ line, marks }) {
      const near = new Set(line.map((coordinate) => nearest('passes', coordinate, AT_THE_TOP_M)));
      return [...near]
        .filter((pass) => pass?.name)
        .map((pass) => ({ ...pass, ...projectOnLine(toCoordinate(pass), line, marks) }))
        .filter(({ offM }) => offM <= BESIDE_ROAD_M)
        .sort((a, b) => b.isSigned - a.isSigned || b.elevationM - a.elevationM || a.id - b.id);
    },
  };
}
