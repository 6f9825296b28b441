import { z } from 'zod';
import { midpointOf, toPoint } from './geometry.js';
import { MAX_FORECAST_DAYS_AHEAD, MAX_FORECAST_POINTS } from './limits.js';
import { buildFits, finishOf, isRoad, placesOf } from './route.js';
import { pointSchema } from './schemas.js';
import { metresPer } from './units.js';

const RAIN_WARNING_PCT = 60;
const WIND_WARNING_KPH = 50;
const HOUR_MS = 3600_000;
const MAX_OFFSET_S = 14 * 24 * 3600;

const CONDITIONS = [
  'clear',
  'partly-cloudy',
  'cloudy',
  'fog',
  'drizzle',
  'rain',
  'freezing-rain',
  'snow',
  'thunder',
];

export const forecastRequestSchema = z.object({
  points: z
    .array(pointSchema.extend({ offsetS: z.number().min(0).max(MAX_OFFSET_S).default(0) }))
    .min(1)
    .max(MAX_FORECAST_POINTS),
  time: z.iso.datetime({ offset: true }),
});

export const weatherPointSchema = pointSchema.extend({
  time: z.string(),
  tempC: z.number().nullable(),
  precipPct: z.int().nullable(),
  windKph: z.number().nullable(),
  condition: z.enum(CONDITIONS).nullable(),
});

export const isForecastable = (departureMs, nowMs) =>
  departureMs <= nowMs + MAX_FORECAST_DAYS_AHEAD * 24 * HOUR_MS;

/** Riding time to a distance along a built route. Passes are slow, so it goes by maneuver. */
function secondsTo(alongM, { maneuvers }) {
  const shareRidden = ({ atM, distanceM }) =>
    distanceM > 0 ? Math.max(0, Math.min(1, (alongM - atM) / distanceM)) : 0;
  return maneuvers.reduce((sum, maneuver) => sum + maneuver.durationS * shareRidden(maneuver), 0);
}

/** The start, each road's midpoint, each stop and the finish. `offsetS` is 0 unless it is built. */
export function weatherStopsOf(route) {
  const { plan } = route;
  const build = buildFits(route) && route.build;
  const entry = (kind, { label, lat, lng }, alongM) => ({
    kind,
    label,
    lat,
    lng,
    offsetS: build ? Math.round(secondsTo(alongM(), build)) : 0,
  });
  const places = placesOf(plan);
  const entryOf = (stop) => {
    if (!isRoad(stop))
      return entry('stop', stop.place, () => build.stops[places.indexOf(stop)].atM);
    const { id, name, geometry } = stop.segment;
    return entry('road', { label: name, ...toPoint(midpointOf(geometry)) }, () => {
      const { startM, endM } = build.spans.find((span) => span.id === id);
      return (startM + endM) / 2;
    });
  };
  return [
    entry('origin', plan.start, () => 0),
    ...plan.stops.map(entryOf),
    entry('destination', finishOf(plan), () => Infinity),
  ];
}

/** The body of POST /forecast: every stop at departure, or each when the rider gets there. */
export const forecastRequestFor = (stops, time, onArrival) => ({
  points: stops.map(({ lat, lng, offsetS }) => ({ lat, lng, offsetS: onArrival ? offsetS : 0 })),
  time,
});

/** What a weather point warns of. An unknown value warns of nothing. */
export const warningsAt = ({ precipPct, windKph }) => ({
  rain: precipPct >= RAIN_WARNING_PCT,
  wind: windKph >= WIND_WARNING_KPH,
});

/** A wind in whole km/h or mph. One that is too light to warn of never reads as one that is not. */
export function windIn(units, windKph) {
  const rounded = (kph) => Math.round((kph * 1000) / metresPer(units));
  const limit = warningsAt({ windKph }).wind ? Infinity : rounded(WIND_WARNING_KPH) - 1;
  return Math.min(rounded(windKph), limit);
}

export const hasValues = ({ tempC, precipPct, windKph, condition }) =>
  [tempC, precipPct, windKph, condition].some((value) => value !== null);
