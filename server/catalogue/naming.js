import { feature as countryAt } from '@rapideditor/country-coder';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { sharesOf } from './cutting/stretch.js';

/** ISO 3166's code for an unknown country. */
const NO_COUNTRY = 'ZZ';
const NEAR_TOWN_KM = 50;
/** A bridge or a village street that makes up less of a segment does not name it. */
const MIN_NAMING_SHARE = 0.25;

function mainValue(road, stretch, trait) {
  const [commonest] = [...sharesOf(road, stretch, trait)]
    .filter(([value]) => value)
    .sort((a, b) => b[1] - a[1]);
  return commonest?.[1] >= MIN_NAMING_SHARE ? commonest[0] : '';
}

const bare = (text) => text.toLowerCase().replace(/[\s-]/g, '');

/** What the map calls a stretch: "Coll d'Ordino (CS-340)", either part alone, or ''. */
export function mappedName(road, stretch) {
  const name = mainValue(road, stretch, 'name');
  const ref = mainValue(road, stretch, 'ref').replace(/\s*;\s*/g, ' / ');
  if (!name || !ref) return name || ref;
  return bare(name) === bare(ref) || name.split(/[\s(),]+/).includes(ref)
    ? name
    : `${name} (${ref})`;
}

/** From bundled borders, since an extract often lacks its own. */
export const countryCodeAt = (coordinate) => countryAt(coordinate)?.properties.iso1A2 ?? NO_COUNTRY;

/** Returns a function that names a road with no name by where it is. */
export function createLocator(towns) {
  const index = new KDBush(towns.length);
  for (const { lng, lat } of towns) index.add(lng, lat);
  index.finish();
  return (coordinate) => {
    const [nearest] = around(index, ...coordinate, 1, NEAR_TOWN_KM);
    if (nearest !== undefined) return `Road near ${towns[nearest].name}`;
    const country = countryAt(coordinate)?.properties.nameEn;
    return country ? `Road in ${country}` : 'Unnamed road';
  };
}
