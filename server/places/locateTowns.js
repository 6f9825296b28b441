import { iso1A2Code } from '@rapideditor/country-coder';
import { metresBetween, toCoordinate } from '../../core/geometry.js';
import { isSameSettlement, reachM } from './importance.js';
import { indexPoints } from './pointIndex.js';

const MAX_TOWN_DISTANCE_M = 30_000;
const CANDIDATES = 6;

const remoteness = (point, town) => metresBetween(point, town) / reachM(town);
const leastRemote = (point, towns) =>
  towns.reduce((a, b) => (remoteness(point, b) < remoteness(point, a) ? b : a), towns[0]);

/**
 * Says where each landmark is: sets its `country`, `region` and nearby `town`. Returns a function
 * from a point to the settlement that it most likely belongs to: `{ town, region, country }`.
 */
export function locateTowns(landmarks, world) {
  const cityNear = (point, country) =>
    world
      .nearest(point, CANDIDATES, MAX_TOWN_DISTANCE_M)
      .filter((city) => city.country === country && !city.isDistrict);

  for (const place of landmarks) {
    const twin = world
      .nearest(place, CANDIDATES, MAX_TOWN_DISTANCE_M)
      .find((city) => isSameSettlement(city, place));
    place.country = twin?.country ?? iso1A2Code(toCoordinate(place), { level: 'territory' });
    place.region = place.country
      ? ((twin ?? cityNear(place, place.country)[0])?.region ?? null)
      : place.isIn;
    if (twin && !twin.isDistrict && !place.hasPopulation) place.importance = twin.importance;
    place.isPostal ||= twin?.isDistrict === false;
  }

  const towns = indexPoints(landmarks.filter(({ kind }) => kind === 'city' || kind === 'town'));
  for (const place of landmarks.filter(({ kind }) => kind === 'village' || kind === 'pass')) {
    const nearby = towns.nearest(place, CANDIDATES, MAX_TOWN_DISTANCE_M);
    place.town = nearby.find(({ country }) => country === place.country)?.name ?? null;
  }

  const postal = indexPoints(landmarks.filter(({ isPostal }) => isPostal));
  return function whereIs(point) {
    const nearby = postal.nearest(point, CANDIDATES, MAX_TOWN_DISTANCE_M);
    let town = leastRemote(point, nearby);
    // An extract often holds roads of a town whose centre lies beyond its edge.
    if (!town || remoteness(point, town) > 1) {
      const country = iso1A2Code(toCoordinate(point), { level: 'territory' });
      const inCountry = nearby.filter((other) => other.country === country);
      town = leastRemote(point, [...inCountry, ...cityNear(point, country)]) ?? town ?? { country };
    }
    return { town: town.name ?? null, region: town.region ?? null, country: town.country };
  };
}
