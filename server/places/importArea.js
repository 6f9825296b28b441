// Places are found cell by cell, and then dealt into buckets by name. The pieces of a street thus
// meet again, whichever cells they lie in, and so do a place's node and its outline.
import { crc32 } from 'node:zlib';
import { centreOf } from '../../core/bounds.js';
import { metresBetween, toCoordinate, toPoint } from '../../core/geometry.js';
import { layers as basemapLayers } from '../basemap/importArea.js';
import { boundsOfCell, cellsAround } from '../import/cells/grid.js';
import { readRelations } from '../import/cells/relations.js';
import { groupStreets } from './groupStreets.js';
import { locateTowns, MAX_TOWN_DISTANCE_M, situate } from './locateTowns.js';
import { addressOf, landmarkOf, SPOT_KEYS, spotOf, streetOf } from './placeTags.js';
import { indexPoints } from './pointIndex.js';
import { keyOf, wordsOf } from './searchText.js';
import { distinctSpots, indexRoads, placeAt, placeIdOf, spotInBox, spotsOfCell } from './spots.js';
import { stagePlace } from './store.js';
import { worldCities } from './worldCities.js';

export { TABLES as tables } from './store.js';

/** A bucket must fit in memory, and each cell writes to every bucket. */
const CELLS_PER_BUCKET = 3;
const MAX_BUCKETS = 1024;

export const layers = {
  ...basemapLayers,
  landmarks: { keys: ['place', 'mountain_pass', 'natural'], node: landmarkOf },
  spots: { keys: SPOT_KEYS, node: spotOf, way: spotOf, relation: spotOf },
  streetParts: {
    keys: ['highway', 'addr:housenumber'],
    spread: 'middle',
    node: addressOf,
    way: (tags) => streetOf(tags) ?? addressOf(tags),
  },
};

/** A circle that holds every town that a point in the cell may belong to. */
function surroundingsOf(cell) {
  const box = boundsOfCell(cell);
  const centre = centreOf(box);
  return { centre, radiusM: metresBetween(centre, toPoint(box)) * 1.01 + MAX_TOWN_DISTANCE_M };
}

export async function build({ cellsOf, runJobs }) {
  const world = await worldCities();
  function tasksFor(...names) {
    const cells = [...new Set(names.flatMap((name) => cellsOf(name)))];
    const bucketCount = Math.min(Math.ceil(cells.length / CELLS_PER_BUCKET), MAX_BUCKETS);
    return cells.map((cell) => {
      const { centre, radiusM } = surroundingsOf(cell);
      const cities = world.nearest(centre, Infinity, radiusM);
      return { cell, cities, bucketCount };
    });
  }
  await runJobs('Finding areas', 'findAreas', cellsOf('relations'));
  await runJobs('Finding towns', 'findTowns', tasksFor('landmarks', 'spots'));
  const tasks = tasksFor('situatedLandmarks', 'nearbySpots', 'streetParts');
  await runJobs('Finding places', 'findPlaces', tasks);
  await runJobs('Joining streets', 'stageBucket', cellsOf('namedParts'));
}

/** The road that leads to a spot may lie in the next cell. */
function handToCells(spot, job) {
  for (const cell of cellsAround(toCoordinate(spot), spot.roadWithinM ?? 0)) {
    job.spill('nearbySpots', cell, spot);
  }
}

export function findAreas(bucket, job) {
  for (const relation of readRelations(job, 'spots', bucket)) {
    handToCells(spotInBox('relation', relation, relation.box), job);
  }
}

export function findTowns({ cell, cities }, job) {
  const index = indexPoints(cities);
  for (const spot of spotsOfCell(cell, job.read('spots', cell))) handToCells(spot, job);
  for (const point of job.read('landmarks', cell).points) {
    const landmark = situate(placeAt(point), index);
    if (landmark.roadWithinM) handToCells(landmark, job);
    else job.spill('situatedLandmarks', cell, landmark);
  }
}

export function findPlaces({ cell, cities, bucketCount }, job) {
  const { centre, radiusM } = surroundingsOf(cell);
  const landmarksOf = (one) => job.spilled('situatedLandmarks', one);
  const around = cellsAround(toCoordinate(centre), radiusM).flatMap(landmarksOf);
  const { whereIs, locate } = locateTowns(around, indexPoints(cities));

  const byName = new Map();
  function add(kind, part) {
    if (!byName.has(part.name)) byName.set(part.name, { landmarks: [], spots: [], streets: [] });
    byName.get(part.name)[kind].push(part);
  }
  for (const landmark of landmarksOf(cell)) add('landmarks', locate(landmark));
  let roads;
  for (const spot of job.spilled('nearbySpots', cell)) {
    const reached = spot.roadWithinM
      ? (roads ??= indexRoads(job.read('drawnWays', cell).ways)).approach(spot)
      : spot;
    if (reached) add('spots', locate(reached));
  }
  for (const point of job.read('streetParts', cell).points) {
    const { name, otherNames, numbers, city } = point.data;
    const [{ lng, lat }, placeId, where] = [point, placeIdOf(point), whereIs(point)];
    add('streets', { name, otherNames, numbers, city, placeId, lng, lat, where });
  }

  for (const [name, parts] of byName) {
    const key = keyOf(wordsOf(name));
    job.spill('namedParts', crc32(key) % bucketCount, { key, ...parts });
  }
}

export function stageBucket(bucket, job) {
  const byKey = new Map();
  for (const parts of job.spilled('namedParts', bucket)) {
    if (!byKey.has(parts.key)) byKey.set(parts.key, []);
    byKey.get(parts.key).push(parts);
  }
  let count = 0;
  for (const key of [...byKey.keys()].sort()) {
    // Cells finish in any order, which must not show in the result.
    const all = (kind) =>
      byKey
        .get(key)
        .flatMap((parts) => parts[kind])
        .sort((a, b) => (a.placeId < b.placeId ? -1 : Number(a.placeId > b.placeId)));
    const spots = distinctSpots(all('spots'));
    for (const place of [...all('landmarks'), ...spots, ...groupStreets(all('streets'))]) {
      stagePlace(place, count++ * MAX_BUCKETS + bucket, job.stage);
    }
  }
}
