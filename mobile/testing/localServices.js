// The app's services with no server behind them.
import { boundsOf, boundsOverlap } from '../../core/bounds.js';
import { toPoint } from '../../core/geometry.js';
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

const RIDES_PER_PAGE = 3;

/** Each ride adds one more road, the next best, before the finish. */
const localSuggest =
  (segments) =>
  async ({ waypoints, durationS, page }) => {
    const neededS = straightRoute(segments, waypoints).route.durationS;
    if (neededS > durationS) return { refusal: { code: 'too_little_time', neededS } };

    function rideWith({ id, geometry }) {
      const ends = [0, -1].map((end) => ({ ...toPoint(geometry.at(end)), segmentId: id }));
      const all = [...waypoints.slice(0, -1), ...ends, waypoints.at(-1)];
      const records = segments.filter((road) => all.some(({ segmentId }) => segmentId === road.id));
      const curveCount = records.reduce((sum, road) => sum + road.curveCount, 0);
      return { ...straightRoute(segments, all).route, waypoints: all, records, curveCount };
    }

    const rides = segments
      .filter(({ id }) => !waypoints.some(({ segmentId }) => segmentId === id))
      .slice(page * RIDES_PER_PAGE, (page + 1) * RIDES_PER_PAGE)
      .map(rideWith);
    return { rides };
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
  route: async (waypoints) => straightRoute(segments, waypoints),
  suggest: localSuggest(segments),
  nearestTown: async () => GAZETTEER[1],
  forecast: localForecast(),
  sendFeedback: async ({ id }) => ({ id }),
  geocode: async (text) =>
    GAZETTEER.filter(({ label }) => label.toLowerCase().startsWith(text.toLowerCase())),
});
