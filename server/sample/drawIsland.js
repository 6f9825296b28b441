import { randomLcg } from 'd3-random';
import { createMapBuilder } from '../osm/mapBuilder.js';
import { drawClimbs } from './drawClimbs.js';
import { drawRoad } from './drawRoad.js';
import { drawStreets, townRadiusM } from './drawStreets.js';
import { drawWater } from './drawWater.js';
import { createGround } from './ground.js';
import { BENDS, ISLAND_NAME, PASSES, ROUTES, TOWNS } from './island.js';
import { fromKm, toLngLat } from './site.js';

/** Chosen by eye. Another may leave a road no room, or knot a shore: the tests tell. */
const SEED = 11;
const MAX_DRAWINGS = 20;
/** A tunnel starts so many points out of town. */
const PORTAL = 4;

const SPOTS = new Map(
  Object.entries({ ...TOWNS, ...PASSES, ...BENDS }).map(([name, at]) => [name, fromKm(at)]),
);
const calmAt = (stop) => (stop in TOWNS ? townRadiusM(TOWNS[stop][2]) : 60);
const placeFor = (population) =>
  population >= 100_000 ? 'city' : population >= 5000 ? 'town' : 'village';

/** One road `{ tags, stops, line }` from each stop of each route to the next. */
function drawRoutes(drawing) {
  const roads = [];
  for (const [tags, ...course] of ROUTES) {
    for (let i = 0; i + 2 < course.length; i += 2) {
      const stops = [course[i], course[i + 2]];
      const [from, to] = stops.map((stop) => SPOTS.get(stop));
      const styles = course[i + 1].split(' ');
      const plan = { from, to, styles, calmM: stops.map(calmAt) };
      let line = null;
      for (let tries = 0; !line && tries < MAX_DRAWINGS; tries++) line = drawRoad(plan, drawing);
      if (!line) throw new Error(`The sample has no room for a road from ${stops.join(' to ')}.`);
      roads.push({ tags, stops, line });
    }
  }
  return roads;
}

const isFast = ({ tags }) => tags.highway === 'motorway' || tags.highway === 'trunk';

/** The whole island, in a map builder. The same every time. */
export function drawIsland() {
  const drawing = { ground: createGround(), random: randomLcg(SEED) };
  const map = createMapBuilder();
  const addWay = (line, tags) => map.addWay(line.map(toLngLat), tags);
  const addRoad = (line, tags) => addWay(line, { surface: 'asphalt', ...tags });
  const addPlace = (spot, name, tags) =>
    map.addNode(toLngLat(spot), { name, is_in: ISLAND_NAME, ...tags });

  const { coast, lakes, rivers } = drawWater(drawing);
  addWay(coast, { natural: 'coastline' });
  for (const lake of lakes) addWay(lake, { natural: 'water' });
  for (const river of rivers) addWay(river, { waterway: 'river' });

  const roads = drawRoutes(drawing);
  for (const { line, tags } of roads) {
    addRoad(tags.tunnel ? line.slice(PORTAL, -PORTAL) : line, tags);
    if (!tags.tunnel) continue;
    for (const approach of [line.slice(0, PORTAL + 1), line.slice(-PORTAL - 1)]) {
      addRoad(approach, { highway: tags.highway, name: 'Tunnel Approach' });
    }
  }
  for (const pass in PASSES) addPlace(SPOTS.get(pass), pass, { mountain_pass: 'yes' });

  for (const [town, [, , population]] of Object.entries(TOWNS)) {
    addPlace(SPOTS.get(town), town, { place: placeFor(population), population: `${population}` });
    const arms = roads
      .filter((road) => road.stops.includes(town) && !isFast(road))
      .map(({ stops, line }) => (stops[0] === town ? line : line.toReversed()));
    for (const { line, name, houses } of drawStreets(arms, population, drawing)) {
      addRoad(line, { highway: 'residential', ...(name && { name }) });
      for (const { number, spot } of houses) {
        const address = { 'addr:housenumber': `${number}`, 'addr:street': name, 'addr:city': town };
        map.addNode(toLngLat(spot), address);
      }
    }
  }

  const land = {
    roads: roads.filter((road) => !isFast(road)).map(({ line }) => line),
    others: [...roads.filter(isFast).map(({ line }) => line), ...lakes],
    towns: [...SPOTS.values()],
    coast,
  };
  for (const { hamlet, line } of drawClimbs(land, drawing)) {
    addRoad(line, { highway: 'unclassified', name: `${hamlet} Road` });
    addPlace(line.at(-1), hamlet, { place: 'hamlet' });
  }
  return map;
}
