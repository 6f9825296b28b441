// The app's services with no server behind them.
import { boundsOf, boundsOverlap } from '../../core/bounds.js';
import { distanceM, lineLengthM, toCoordinate, toPoint } from '../../core/geometry.js';
import { MAX_SEARCH_RESULTS } from '../../core/limits.js';
import { encodeLine } from '../../core/polyline.js';
import { SEGMENTS } from './fixedSegments';

const SPEED_MPS = 15;

const GAZETTEER = [
  { label: 'Upper Village', lat: 46.02, lng: 8.06, placeId: 'upper', kind: 'village' },
  { label: 'Lower Town', lat: 45.98, lng: 8.1, placeId: 'lower', kind: 'town' },
];

function localCatalogue(segments) {
  const bbox = boundsOf(segments.flatMap(({ geometry }) => geometry));
  return {
    async search({ bounds, minScore, minLengthM }) {
      const matches = segments
        .filter(({ score, lengthM }) => score >= minScore && lengthM >= minLengthM)
        .filter(({ geometry }) => boundsOverlap(boundsOf(geometry), bounds));
      return { segments: matches.slice(0, MAX_SEARCH_RESULTS), total: matches.length };
    },
    byIds: async (ids) => ({
      segments: ids.flatMap((wanted) => segments.filter(({ id }) => id === wanted)),
      missing: ids.filter((wanted) => !segments.some(({ id }) => id === wanted)),
    }),
    coverage: async () => ({
      regions: [{ id: 'hills', name: 'Test Hills', bbox, sample: false }],
      satelliteTileUrl: null,
    }),
  };
}

/** Rides each segment, and goes straight from one to the next. */
const localRoute = (segments) =>
  async function route(waypoints, { onRefusal } = {}) {
    const line = [toCoordinate(waypoints[0])];
    const spans = [];
    for (let i = 1; i < waypoints.length - 1; i += 2) {
      const { segmentId: id } = waypoints[i];
      const entry = toCoordinate(waypoints[i]);
      const geometry = segments.find((segment) => segment.id === id)?.geometry;
      if (!geometry) {
        onRefusal?.({ code: 'unknown_segment', segmentId: id });
        return null;
      }
      const startM = lineLengthM([...line, entry]);
      line.push(...(distanceM(entry, geometry[0]) < 1 ? geometry : [...geometry].reverse()));
      spans.push({ id, startM, endM: lineLengthM(line) });
    }
    line.push(toCoordinate(waypoints.at(-1)));

    const totalM = lineLengthM(line);
    const maneuver = (index, type, instruction, coordinate, atM) => ({
      ...{ index, type, instruction, atM, street: '', location: toPoint(coordinate) },
      ...{ distanceM: totalM - atM, durationS: (totalM - atM) / SPEED_MPS },
    });
    return {
      polyline: encodeLine(line),
      distanceM: totalM,
      durationS: totalM / SPEED_MPS,
      segments: spans,
      notices: [],
      maneuvers: [
        maneuver(0, 'depart', 'Set off.', line[0], 0),
        maneuver(1, 'arrive', 'You have arrived.', line.at(-1), totalM),
      ],
    };
  };

const FAIR = { tempC: 18, precipPct: 10, windKph: 12, condition: 'clear' };

/** Fair weather, but for what `changes` holds at a point's index. */
export const localForecast =
  (changes = []) =>
  async (points, time) => ({
    sample: false,
    points: points.map(({ lat, lng, offsetS }, index) => ({
      lat,
      lng,
      time: new Date(Date.parse(time) + offsetS * 1000).toISOString(),
      ...FAIR,
      ...changes[index],
    })),
  });

export const localServices = (segments = SEGMENTS) => ({
  catalogue: localCatalogue(segments),
  route: localRoute(segments),
  forecast: localForecast(),
  sendFeedback: async ({ id }) => ({ id }),
  geocode: async (text) =>
    GAZETTEER.filter(({ label }) => label.toLowerCase().startsWith(text.toLowerCase())),
});
