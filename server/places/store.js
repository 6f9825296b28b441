import { metresBetween, wrapDegrees } from '../../core/geometry.js';
import { isLandmark, labelZoomOf } from './importance.js';
import { keysOfPlace } from './searchText.js';

export const LANDMARKS = { id: 0, cellDeg: 2 };
/** Also fuel, food, lodging and destinations. */
export const STREETS = { id: 1, cellDeg: 0.3 };

const MAX_LABELS = 300;

function cellOf({ id, cellDeg }, lng, lat) {
  const column = Math.floor((wrapDegrees(lng) + 180) / cellDeg);
  return (Math.floor((lat + 90) / cellDeg) * 2000 + column) * 2 + id;
}

/** The four cells whose shared corner is nearest. */
function cellsAround(tier, { lng, lat }) {
  const offsets = [-tier.cellDeg / 2, tier.cellDeg / 2];
  return offsets.flatMap((east) => offsets.map((north) => cellOf(tier, lng + east, lat + north)));
}

export const TABLES = {
  places: [
    ...['id', 'place_id', 'kind', 'name', 'town', 'region', 'country', 'importance', 'lng', 'lat'],
    ...['label_zoom', 'numbers'],
  ],
  place_keys: ['key', 'is_inner', 'tier', 'cell', 'place', 'importance', 'lng', 'lat'],
};

/** Gives `stage(table, row)` the rows of a place. */
export function stagePlace(place, id, stage) {
  const { kind, name, town = null, region = null, country = null, importance, lng, lat } = place;
  stage('places', {
    id,
    place_id: place.placeId,
    kind,
    name,
    town,
    region,
    country,
    importance,
    lng,
    lat,
    label_zoom: isLandmark(place) ? labelZoomOf(importance) : null,
    numbers: place.numbers ? JSON.stringify(place.numbers) : null,
  });
  const tier = isLandmark(place) ? LANDMARKS : STREETS;
  const row = { tier: tier.id, cell: cellOf(tier, lng, lat), place: id, importance, lng, lat };
  for (const [key, isInner] of keysOfPlace(place)) {
    stage('place_keys', { key, is_inner: isInner, ...row });
  }
}

const COLUMNS = `place_id AS "placeId", kind, name, town, region, country, importance, lng, lat`;

const FIND_MATCHES = `
  SELECT lookup, key, is_inner AS "isInner", ${COLUMNS},
    (SELECT jsonb_object_agg(n, numbers -> n) FROM unnest($2::text[]) AS n WHERE numbers ? n) AS numbers
  FROM match_place_keys($1::text::json) JOIN places ON id = place`;

/**
 * Runs look-ups `{ prefix, tier, near, isLocal, count }` in one query, and returns the matches
 * `{ key, isInner, place }` of each. A local one gives the nearest places in the cells round
 * `near`; any other, the largest anywhere. Streets come with those of `numbers` that they have.
 */
export async function findMatches(db, lookups, numbers = []) {
  const matches = lookups.map(() => []);
  if (lookups.length === 0) return matches;
  const requests = lookups.map(({ prefix, tier, near, isLocal, count }, lookup) => ({
    lookup,
    prefix,
    count,
    tier: isLocal ? null : tier.id,
    cells: isLocal ? cellsAround(tier, near) : [],
    ...(near && {
      lng: near.lng.toFixed(5),
      lat: near.lat.toFixed(5),
      squeeze: Math.cos((near.lat * Math.PI) / 180).toFixed(3),
    }),
  }));
  const rows = await db.query(FIND_MATCHES, [JSON.stringify(requests), numbers]);
  for (const { lookup, key, isInner, ...place } of rows) {
    matches[lookup].push({ key, isInner, place: { ...place, isImported: true } });
  }
  return matches;
}

/** Those of `starts` that some key starts with. */
export async function findKeyStarts(db, starts) {
  const rows = await db.query(
    `SELECT DISTINCT start FROM unnest($1::text[]) AS start, unnest($2::smallint[]) AS wanted,
       LATERAL (SELECT key FROM place_keys WHERE tier = wanted AND key >= start ORDER BY key LIMIT 1) AS next
     WHERE starts_with(key, start)`,
    [starts, [LANDMARKS.id, STREETS.id]],
  );
  return new Set(rows.map(({ start }) => start));
}

/** The places of some kinds, never streets, that are nearest to a point, nearest first. */
export async function findNearest(db, near, { kinds, count, minImportance = 0 }) {
  const places = await db.query(
    `SELECT ${COLUMNS}, true AS "isImported" FROM places
     WHERE kind <> 'street' AND kind = ANY ($3) AND importance >= $4
     ORDER BY mercator_point(lng, lat) <-> mercator_point($1, $2) LIMIT $5`,
    [near.lng, near.lat, kinds, minImportance, count],
  );
  return places.sort((a, b) => metresBetween(a, near) - metresBetween(b, near));
}

/** One of the largest imported settlements, if there is any. */
export const findLargest = async (db) =>
  (
    await db.query(
      'SELECT lng, lat FROM places WHERE label_zoom IS NOT NULL ORDER BY label_zoom LIMIT 1',
    )
  )[0];

/** The most important towns and passes that a map shows in a box at a zoom. */
export const findLabels = (db, zoom, box) =>
  db.query(
    `SELECT name, kind, importance, lng, lat FROM places
     WHERE label_zoom = ANY ($1::smallint[]) AND lng BETWEEN $2 AND $4 AND lat BETWEEN $3 AND $5
     ORDER BY importance DESC, id LIMIT ${MAX_LABELS}`,
    [Array.from({ length: zoom + 1 }, (_, i) => i), ...box],
  );
