// Whether a closure holds at a time. Conditions are in the syntax of OpenStreetMap's opening_hours.
import { createRequire } from 'node:module';
import timeZoneAt from '@photostructure/tz-lookup';
import { iso1A2Code } from '@rapideditor/country-coder';

const require = createRequire(import.meta.url);

/** The months of each season north of the equator, and south of it. */
const SEASONS = {
  winter: ['Dec-Mar', 'Jun-Sep'],
  spring: ['Apr-May', 'Oct-Nov'],
  summer: ['May-Oct', 'Nov-Apr'],
  autumn: ['Oct-Nov', 'Apr-May'],
};
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const MONTH = `(${MONTHS.join('|')})`;
const spelledOut = new RegExp(`\\b${MONTH}[a-z]+`, 'gi');
const dayFirst = new RegExp(`\\b(\\d\\d?)\\.? ${MONTH}\\b(?! \\d\\d?\\b)( \\d{4})?`, 'gi');
const monthsOfYears = new RegExp(`(\\d{4} ${MONTH}) ?- ?(\\d{4} ${MONTH})(?! \\d)`, 'gi');

/** Parts a ban, as access.js words it, into when it holds and when it is lifted. */
const EXCEPTION = /^outside | except /;
const HOLIDAYS = /,\s*[PS]H\b|\b[PS]H\s*,|;\s*[PS]H\b[^;]*/g;

/** Rewrites the forms that mappers often use, and that the syntax does not have. */
const tidy = (condition, isSouth) =>
  condition
    .replaceAll('–', '-')
    .replace(/winter|spring|summer|autumn/gi, (name) => SEASONS[name.toLowerCase()][+isSouth])
    .replace(/\s+AND\s+/gi, ' ')
    .replace(spelledOut, '$1')
    .replace(dayFirst, '$3 $2 $1')
    .replace(/(\d{4})-(\d\d)-(\d\d)/g, (_, year, month, day) =>
      [year, MONTHS[month - 1], day].join(' '),
    )
    .replace(monthsOfYears, '$1 01-$3 31');

function parse(condition, country = '', isSouth = false) {
  // It is large, and most processes never meet a date.
  const OpeningHours = require('opening_hours');
  const place = { address: { country_code: country, state: '' } };
  const text = tidy(condition, isSouth);
  // The library does not know every country's holidays.
  for (const attempt of [text, text.replace(HOLIDAYS, '')]) {
    try {
      const hours = new OpeningHours(attempt, place);
      hours.getState();
      return hours;
    } catch {
      continue;
    }
  }
  return null;
}

const parsed = new Map();

/** Null for a condition that names no dates or times, such as "snow". */
function hoursOf(...args) {
  const key = args.join();
  if (!parsed.has(key)) parsed.set(key, parse(...args));
  return parsed.get(key);
}

/** Holidays are left out, since the library complains of them where it knows no country. */
export const isDated = (condition) =>
  condition !== '' && hoursOf(condition.replace(HOLIDAYS, '')) !== null;

const clocks = new Map();

/** The library reads a Date in the server's time zone, so it gets one that shows the road's time. */
function wallClock(time, [lng, lat]) {
  const timeZone = timeZoneAt(lat, lng);
  if (!clocks.has(timeZone)) {
    const style = { timeZone, dateStyle: 'short', timeStyle: 'medium' };
    clocks.set(timeZone, new Intl.DateTimeFormat('sv', style));
  }
  return new Date(clocks.get(timeZone).format(new Date(time)).replace(' ', 'T'));
}

/**
 * Whether a record or a closure is closed at a time: a Date, ISO text or milliseconds. What cannot
 * be dated, such as "snow", counts as open.
 */
export function isClosedAt({ seasonal, geometry: [coordinate] }, time) {
  if (!seasonal) return false;
  const country = iso1A2Code(coordinate)?.toLowerCase();
  const date = wallClock(time, coordinate);
  const holds = (condition) => hoursOf(condition, country, coordinate[1] < 0)?.getState(date);
  return seasonal.split('; ').some((ban) => {
    const [when, unless] = ban.split(EXCEPTION);
    const isExcepted = unless?.split(' or ').some((condition) => holds(condition) !== false);
    return (when === '' || holds(when) === true) && !isExcepted;
  });
}

/** Whether a closure is only about years that have passed, as with finished works. */
export function isOver(text, time) {
  const year = new Date(time).getUTCFullYear();
  return text.split('; ').every((part) => {
    const [when] = part.split(EXCEPTION);
    const years = when.match(/\b20\d\d\b/g);
    return years && !when.includes('+') && Math.max(...years) < year;
  });
}
