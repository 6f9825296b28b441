import { feature as countryAt } from '@rapideditor/country-coder';
import { sharesOf } from './cutting/stretch.js';

/** ISO 3166's code for an unknown country. */
const NO_COUNTRY = 'ZZ';
const NEAR_TOWN_M = 50_000;
/** A bridge or a village street that makes up less of a segment does not name it. */
const MIN_NAMING_SHARE = 0.25;

/** The values of a trait that make up much of a stretch, the commonest first. */
const mainValues = (road, stretch, trait) =>
  [...sharesOf(road, stretch, trait)]
    .filter(([value, share]) => value && share >= MIN_NAMING_SHARE)
    .sort((a, b) => b[1] - a[1])
    .map(([value]) => value);

const bare = (text) => text.toLowerCase().replace(/[\s-]/g, '');

/**
 * What riders call a stretch: "Coll d'Ordino (CS-340)", either part alone, or ''. A mere saddle
 * does not rename a road that has a name: a parkway crosses hundreds.
 */
export function mappedName(road, stretch, pass) {
  const refs = mainValues(road, stretch, 'ref');
  const ref = (pass ? refs.join(';') : (refs[0] ?? '')).replace(/\s*;\s*/g, ' / ');
  const [own = ''] = mainValues(road, stretch, 'name');
  const isRenamed = pass && (pass.isSigned || !own) && !bare(own).includes(bare(pass.name));
  const name = isRenamed ? pass.name : own;
  if (!name || !ref) return name || ref;
  return bare(name) === bare(ref) || name.split(/[\s(),]+/).includes(ref)
    ? name
    : `${name} (${ref})`;
}

/** From bundled borders, since an extract often lacks its own. */
export const countryCodeAt = (coordinate) => countryAt(coordinate)?.properties.iso1A2 ?? NO_COUNTRY;

/** Names a road that has no name by where it is. */
export function nameByLocation(coordinate, landmarks) {
  const town = landmarks.nearestTown(coordinate, NEAR_TOWN_M);
  if (town) return `Road near ${town.name}`;
  const country = countryAt(coordinate)?.properties.nameEn;
  return country ? `Road in ${country}` : 'Unnamed road';
}
