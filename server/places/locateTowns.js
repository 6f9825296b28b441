import { iso1A2Code } from '@rapideditor/country-coder';
import { metresBetween, toCoordinate } from '../../core/geometry.js';
import { isDestination, isLandmark, isSameSettlement, reachM } from './importance.js';
import { indexPoints } from './pointIndex.js';

export const MAX_TOWN_DISTANCE_M = 30_000;
const CANDIDATES = 6;
/** About 200 m. What lies in one square shares a town, which saves most of the look-ups. */
const SQUARE_DEG = 0.002;

const remoteness = (point, town) => metresBetween(point, town) / reachM(town);
const leastRemote = (point, towns) =>
  towns.reduce((a, b) => (remoteness(point, b) < remoteness(point, a) ? b : a), towns[0]);
const nearby = (index, point) => index.nearest(point, CANDIDATES, MAX_TOWN_DISTANCE_M);
const citiesNear = (cities, point, country) =>
  nearby(cities, point).filter((city) => city.country === country && !city.isDistrict);
const countryAt = (point) => iso1A2Code(toCoordinate(point), { level: 'territory' });

/** A landmark with its `country` and `region`, and with what its twin among `cities` knows. */
export function situate(place, cities) {
  const twin = nearby(cities, place).find((city) => isSameSettlement(city, place));
  const country = twin?.country ?? countryAt(place);
  const isTown = twin?.isDistrict === false;
  return {
    ...place,
    country,
    region: country ? (twin ?? citiesNear(cities, place, country)[0])?.region : place.isIn,
    importance: isTown && !place.hasPopulation ? twin.importance : place.importance,
    isPostal: place.isPostal || isTown,
  };
}

/**
 * From situated landmarks and an index of bundled cities: `whereIs(point)` gives the settlement that
 * a point most likely belongs to, as `{ town, region, country }`. `locate(place)` adds those to a
 * place. A village, a pass or a destination gets the town that it is near.
 */
export function locateTowns(landmarks, cities) {
  const isTown = ({ kind }) => kind === 'city' || kind === 'town';
  const towns = indexPoints(landmarks.filter(isTown));
  const postal = indexPoints(landmarks.filter(({ isPostal }) => isPostal));

  function settlementAt(point) {
    const around = nearby(postal, point);
    let town = leastRemote(point, around);
    // An extract often holds roads of a town whose centre lies beyond its edge.
    if (!town || remoteness(point, town) > 1) {
      const country = countryAt(point);
      const inCountry = around.filter((other) => other.country === country);
      const candidates = [...inCountry, ...citiesNear(cities, point, country)];
      town = leastRemote(point, candidates) ?? town ?? { country };
    }
    return { town: town.name ?? null, region: town.region ?? null, country: town.country };
  }

  const bySquare = new Map();
  function whereIs({ lng, lat }) {
    const [east, north] = [Math.round(lng / SQUARE_DEG), Math.round(lat / SQUARE_DEG)];
    const square = east * 1e5 + north;
    if (!bySquare.has(square)) {
      bySquare.set(square, settlementAt({ lng: east * SQUARE_DEG, lat: north * SQUARE_DEG }));
    }
    return bySquare.get(square);
  }

  const nearestName = (index, place) =>
    nearby(index, place).find(({ country }) => country === place.country)?.name;
  function locate(place) {
    if (isTown(place)) return place;
    if (isLandmark(place)) return { ...place, town: nearestName(towns, place) };
    const located = { ...place, ...whereIs(place) };
    return {
      ...located,
      town: (isDestination(place) && nearestName(postal, located)) || located.town,
    };
  }
  return { whereIs, locate };
}
