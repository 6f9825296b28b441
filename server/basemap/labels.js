import { isSameSettlement, labelZoomOf } from '../places/importance.js';
import { indexPoints } from '../places/pointIndex.js';
import { findLabels } from '../places/store.js';
import { worldCities } from '../places/worldCities.js';
import { EXTENT, POINT, positionInTile, tileBounds } from './vectorTile.js';

/** More than fit on a tile. The map drops those that collide, by rank. */
const MAX_LABELS_PER_TILE = 80;
/** A bundled city's imported twin may lie in the next tile. */
const TWIN_MARGIN_DEG = 0.1;

const mostImportant = (places) =>
  places.sort((a, b) => b.importance - a.importance).slice(0, MAX_LABELS_PER_TILE);

const LAST_FAR_ZOOM = 5;
const largeCitiesByZoom = [];

/** A far view spans most of the gazetteer, so it gets an index of only the cities that it shows. */
function citiesIn(world, box, zoom) {
  const shown = (cities) => cities.filter(({ importance }) => labelZoomOf(importance) <= zoom);
  if (zoom > LAST_FAR_ZOOM) return shown(world.within(box));
  return (largeCitiesByZoom[zoom] ??= indexPoints(shown(world.all))).within(box);
}

/** The names of a tile: imported towns and passes, and the world's cities where there are none. */
export async function labelsOf(db, tile) {
  const box = tileBounds(tile);
  const wider = box.map((edge, i) => edge + (i < 2 ? -TWIN_MARGIN_DEG : TWIN_MARGIN_DEG));
  const [imported, world] = await Promise.all([findLabels(db, tile.z, wider), worldCities()]);
  const cities = mostImportant(citiesIn(world, box, tile.z)).filter(
    (city) => !imported.some((place) => isSameSettlement(city, place)),
  );

  const isInTile = (place) => positionInTile(tile, place).every((at) => at >= 0 && at < EXTENT);
  return mostImportant([...imported, ...cities].filter(isInTile)).map((place) => ({
    type: POINT,
    geometry: [positionInTile(tile, place)],
    tags: { name: place.name, kind: place.kind, rank: Math.round((8 - place.importance) * 10) },
  }));
}
