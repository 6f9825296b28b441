const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;

/** Metres in one of the rider's long units, 'km' or 'mi'. */
export const metresPer = (units) => (units === 'mi' ? METRES_PER_MILE : 1000);

const roundTo = (value, step) => Math.round(value / step) * step;

/** A distance as a rider would say it: `{ value, unit }`, in m, km, ft or mi. */
export function distanceIn(units, metres) {
  const short = roundTo(units === 'mi' ? metres / METRES_PER_FOOT : metres, 10);
  if (short < 1000) return { value: short, unit: units === 'mi' ? 'ft' : 'm' };
  const long = metres / metresPer(units);
  return { value: long < 100 ? Math.round(long * 10) / 10 : Math.round(long), unit: units };
}

/** A height above the sea, in m or ft. */
export const heightIn = (units, metres) =>
  units === 'mi'
    ? { value: Math.round(metres / METRES_PER_FOOT), unit: 'ft' }
    : { value: Math.round(metres), unit: 'm' };

export function hoursAndMinutes(seconds) {
  const minutes = Math.ceil(seconds / 60);
  return { hours: Math.floor(minutes / 60), minutes: minutes % 60 };
}

const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

/** The units on a country's road signs. */
export const unitsForRegion = (regionCode) => (MILE_REGIONS.includes(regionCode) ? 'mi' : 'km');
