import { pointSchema } from '../../core/schemas.js';
import { ApiError } from '../errors.js';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`([-+]?)(${NUMBER})\s*(?:°\s*(?:(${NUMBER})\s*['′’]\s*(?:(${NUMBER})\s*(?:["″”]|''))?)?)?`;
const pairOf = (angle) => new RegExp(String.raw`^\(?${angle}(?: ?[,;/] ?| )${angle}\)?$`, 'i');
const SIDE_AFTER = pairOf(String.raw`${ANGLE}\s*([nsew])?`);
const SIDE_BEFORE = /^([nsew]) ?(\d[^nsew]*?)[ ,]+([nsew]) ?(\d[^nsew]*)$/i;

function angleOf([sign, ...parts]) {
  const [degrees, minutes, seconds] = parts.map((part = '0') => Number(part.replace(',', '.')));
  const side = parts[3]?.toLowerCase();
  const size = degrees + minutes / 60 + seconds / 3600;
  return { side, value: sign === '-' || side === 's' || side === 'w' ? -size : size };
}

/** The place that "lat, lng" names, in degrees or as 42°30'23"N 1°31'18"E. Null for other text. */
export function placeAtCoordinates(text) {
  const tidy = text.trim().replace(/\s+/g, ' ').replaceAll('−', '-');
  const match = SIDE_AFTER.exec(tidy.replace(SIDE_BEFORE, '$2$1 $4$3'));
  // Whole numbers with only spaces between them are the start of an address.
  if (!match || !/[.,;°]/.test(tidy)) return null;

  const angles = [angleOf(match.slice(1, 6)), angleOf(match.slice(6))];
  if (/[ew]/.test(angles[0].side ?? '')) angles.reverse();
  const [lat, lng] = angles.map(({ value }) => Math.round(value * 1e6) / 1e6);
  if (!pointSchema.safeParse({ lat, lng }).success) {
    if (!/[.°]/.test(tidy)) return null;
    throw new ApiError(
      400,
      'bad_coordinates',
      'Give the latitude first, from -90 to 90, then the longitude, from -180 to 180.',
    );
  }
  return { label: `${lat}, ${lng}`, lat, lng, placeId: null, detail: '', kind: 'coordinates' };
}
