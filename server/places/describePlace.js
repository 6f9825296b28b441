import { feature } from '@rapideditor/country-coder';
import { iso31662 } from 'iso-3166';
import { isDestination, isLandmark } from './importance.js';
import { wordsOf } from './searchText.js';

const NUMBER_FIRST = ['US', 'CA', 'GB', 'IE', 'FR', 'LU', 'MC', 'AU', 'NZ', 'ZA', 'IN', null];
const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const regionNames = new Map(iso31662.map(({ code, name }) => [code, name]));

const countryName = ({ country }) => country && countryNames.of(country);
const regionName = ({ region, country }) =>
  region && country ? regionNames.get(`${country}-${region}`) : region;

const wordsByArea = new Map();

/** A region and country by name and by code, and the country also in its own language. */
function areaWords(place) {
  const { region, country } = place;
  const area = `${country}/${region}`;
  if (!wordsByArea.has(area)) {
    const { iso1A3, aliases = [] } = (country && feature(country)?.properties) ?? {};
    const language = country && new Intl.Locale('und', { region: country }).maximize().language;
    const ownName =
      country && new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(country);
    const names = [region, regionName(place), country, countryName(place), ownName, iso1A3];
    wordsByArea.set(area, wordsOf([...names, ...aliases].join(' ')));
  }
  return wordsByArea.get(area);
}

/** The words that someone may type to say where a place is. */
export const whereWords = (place) =>
  place.town ? [...wordsOf(place.town), ...areaWords(place)] : areaWords(place);

function detailOf(place) {
  const isOutside = isLandmark(place) || isDestination(place);
  const town = place.town && (isOutside ? `Near ${place.town}` : place.town);
  return [town, regionName(place), countryName(place)].filter(Boolean).join(', ');
}

/** A place, or one house `[number, lng, lat]` of a street, as the API gives it. */
export function describePlace(place, house) {
  const { name, lat, lng, placeId, kind } = place;
  const detail = detailOf(place);
  if (!house) return { label: name, lat, lng, placeId, detail, kind };
  return {
    label: NUMBER_FIRST.includes(place.country) ? `${house[0]} ${name}` : `${name} ${house[0]}`,
    lat: house[2],
    lng: house[1],
    placeId: `${placeId}/${house[0]}`,
    detail,
    kind: 'address',
  };
}
