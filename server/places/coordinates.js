import { unescape } from 'node:querystring';
import { pointSchema } from '../../core/schemas.js';
import { ApiError } from '../errors.js';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`([-+]?)(${NUMBER}) ?(?:° ?(?:(${NUMBER})(?:(?: ?' ?|[ :])(${NUMBER}) ?"?| ?')?)?)?`;
const pairOf = (angle) => new RegExp(String.raw`^\(?${angle}(?: ?[,;/] ?| )${angle}\)?$`, 'i');
const SIDE_AFTER = pairOf(String.raw`${ANGLE} ?([nsew])?`);
const SIDE_BEFORE = /^([nsew]) ?(\d[^nsew]*?)[ ,]+([nsew]) ?(\d[^nsew]*)$/i;
/** As a satnav shows them: 46 30.740 N 10 24.738 E. */
const UNMARKED = /^(\d+)[ :](\d[\d.,: ]*[nsew])[ ,]+(\d+)[ :](\d[\d.,: ]*[nsew])$/i;

function angleOf([sign, ...parts]) {
  const [degrees, minutes, seconds] = parts.map((part = '0') => Number(part.replace(',', '.')));
  const side = parts[3]?.toLowerCase();
  const size = Math.max(minutes, seconds) > 60 ? NaN : degrees + minutes / 60 + seconds / 3600;
  return { side, value: sign === '-' || side === 's' || side === 'w' ? -size : size };
}

function pointInText(text) {
  const tidy = text
    .replace(/\b(?:lat(?:itude)?|lon(?:g|gitude)?|lng)\b[ :=]*/gi, ' ')
    .trim()
    .replace(/\s+/g, ' ')
    .replaceAll('−', '-')
    .replace(/[º˚⁰]/g, '°')
    .replace(/[′’´]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(SIDE_BEFORE, '$2$1 $4$3')
    .replace(UNMARKED, '$1°$2 $3°$4');
  const match = SIDE_AFTER.exec(tidy);
  // Whole numbers with only spaces between them are the start of an address.
  if (!match || !/[.,;°]/.test(tidy)) return null;

  const angles = [angleOf(match.slice(1, 6)), angleOf(match.slice(6))];
  if (/[ew]/.test(angles[0].side ?? '')) angles.reverse();
  const point = { lat: angles[0].value, lng: angles[1].value };
  return /[.°]/.test(tidy) || pointSchema.safeParse(point).success ? point : null;
}

const LINK = /https?:\/\/|\bgeo:|\bwww\.|[a-z]\.(?:com|org|net|gl|app)\/|\.[a-z]{2}\/maps\b/i;
const [LAT, LNG] = ['lat', 'lng'].map((name) => String.raw`(?<${name}>-?\d{1,3}(?:\.\d+)?)`);
const PAIR = String.raw`${LAT} *(?:,|~|_) *${LNG}(?![\d°]| ?[a-z]{2})`;
const field = (names) => `[?&#](?:${names})=`;

/** Where map sites put coordinates. A pin comes before the centre of the view. */
const IN_LINKS = [
  `^.*!3d${LAT}!4d${LNG}`,
  `^.*!2m2!1d${LNG}!2d${LAT}`,
  `^.*?yandex.*${field(String.raw`pt|poi\[point\]|whatshere\[point\]`)}${LNG},${LAT}`,
  `^.*?yandex.*${field('ll')}${LNG},${LAT}`,
  `${field('q|query|destination|daddr|coordinate|pin|to|sp|marker')}(?:loc:|ll\\.|point\\.)? *${PAIR}`,
  `^(?=.*${field('mlat')}${LAT})(?=.*${field('mlon')}${LNG})`,
  `/(?:place|search|l)/${PAIR}`,
  `(?:geo: *|@|${field('ll|sll|center|cp|map')})${PAIR}`,
  `^(?=.*${field('lat|latitude|y')}${LAT}(?!\\d))(?=.*${field('lon|lng|longitude|x')}${LNG}(?!\\d))`,
  `#(?:map=)?[\\d.]+/${LAT}/${LNG}`,
  `!2d${LNG}!3d${LAT}`,
].map((source) => new RegExp(source, 'i'));

function pointInLink(link) {
  // Twice, since a consent page or a mail filter wraps the map's address in its own.
  const text = unescape(unescape(link)).replace(/[+\s]+/g, ' ');
  for (const pattern of IN_LINKS) {
    const { lat, lng } = pattern.exec(text)?.groups ?? {};
    // "geo:0,0?q=Ordino" has no position.
    if (Number(lat) || Number(lng)) return { lat: Number(lat), lng: Number(lng) };
  }
  const typed = /(?:\/(?:place|search)\/|[?&](?:q|query)=)([^/&?]*)/.exec(text);
  const point = typed && pointInText(typed[1]);
  if (point) return point;
  throw new ApiError(
    400,
    'link_without_place',
    'This link holds no coordinates. Open it, then copy its full address or the coordinates.',
  );
}

/** The place that coordinates or a map link name. Null for other text. A link is never followed. */
export function placeAtCoordinates(text) {
  const point = LINK.test(text) ? pointInLink(text) : pointInText(text);
  if (!point) return null;
  if (!pointSchema.safeParse(point).success) {
    throw new ApiError(
      400,
      'bad_coordinates',
      'Give the latitude first, from -90 to 90, then the longitude, from -180 to 180.',
    );
  }
  const [lat, lng] = [point.lat, point.lng].map((value) => Math.round(value * 1e6) / 1e6);
  return { label: `${lat}, ${lng}`, lat, lng, placeId: null, detail: '', kind: 'coordinates' };
}
