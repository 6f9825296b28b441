// The app's services with no server behind them.
import { boundsOf, boundsOverlap } from '../../core/bounds.js';
import { MAX_SEARCH_RESULTS } from '../../core/limits.js';
import { straightRoute } from '../../core/testing/straightRouter.js';
import { SEGMENTS, WHOLE_ROADS } from './fixedSegments';

const GAZETTEER = [
  { label: 'Upper Village', lat: 46.02, lng: 8.06, placeId: 'upper', kind: 'village' },
  { label: 'Lower Town', lat: 45.98, lng: 8.1, placeId: 'lower', kind: 'town' },
];

function localCatalogue(segments) {
  const bbox = boundsOf(segments.flatMap(({ geometry }) => geometry));
  const known = [...segments, ...WHOLE_ROADS];
  return {
    async search({ bounds, minScore, minLengthM }) {
      const matches = segments
        .filter(({ score, lengthM }) => score >= minScore && lengthM >= minLengthM)
        .filter(({ geometry }) => boundsOverlap(boundsOf(geometry), bounds));
      return { segments: matches.slice(0, MAX_SEARCH_RESULTS), total: matches.length };
    },
    byIds: async (ids) => ({
      segments: ids.flatMap((wanted) => known.filter(({ id }) => id === wanted)),
      missing: ids.filter((wanted) => !known.some(({ id }) => id === wanted)),
    }),
    coverage: async () => ({
      regions: [{ id: 'hills', name: 'Test Hills', bbox, sample: false }],
      satelliteTileUrl: null,
    }),
  };
}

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
  route: async (waypoints) => straightRoute(segments, waypoints),
  forecast: localForecast(),
  sendFeedback: async ({ id }) => ({ id }),
  geocode: async (text) =>
    GAZETTEER.filter(({ label }) => label.toLowerCase().startsWith(text.toLowerCase())),
});
