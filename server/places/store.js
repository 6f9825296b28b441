import { wrapDegrees } from '../../core/geometry.js';
import { labelZoomOf } from './importance.js';
import { keysOfName } from './searchText.js';

export const LANDMARKS = { id: 0, cellDeg: 2 };
export const STREETS = { id: 1, cellDeg: 0.3 };

const PLACES_PER_INSERT = 5000;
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

function keyRowsOf(place, id) {
  const { importance, lng, lat } = place;
  const tier = place.kind === 'street' ? STREETS : LANDMARKS;
  const isInner = new Map();
  for (const keys of [place.name, ...(place.otherNames ?? [])].map(keysOfName)) {
    keys.forEach((key, position) => isInner.set(key, position > 0 && isInner.get(key) !== false));
  }
  const row = { tier: tier.id, cell: cellOf(tier, lng, lat), place: id, importance, lng, lat };
  return [...isInner].map(([key, inner]) => ({ key, is_inner: inner, ...row }));
}

function placeRowOf(place, id) {
  const { placeId, kind, name, town, region, country, importance, lng, lat, numbers } = place;
  const row = { id, kind, name, town, region, country, importance, lng, lat, numbers };
  return {
    ...row,
    place_id: placeId,
    label_zoom: kind === 'street' ? null : labelZoomOf(importance),
  };
}

const insert = (tx, table, rows) =>
  tx.query(
    `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1::text::json)`,
    [JSON.stringify(rows)],
  );

/** Replaces all places with those from findPlaces. */
export async function savePlaces(tx, places) {
  await tx.query('DELETE FROM place_keys; DELETE FROM places');
  let [placeRows, keyRows, id] = [[], [], 0];
  async function flush() {
    await insert(tx, 'places', placeRows);
    await insert(tx, 'place_keys', keyRows);
    [placeRows, keyRows] = [[], []];
  }
  for (const place of places) {
    keyRows.push(...keyRowsOf(place, ++id));
    if (placeRows.push(placeRowOf(place, id)) === PLACES_PER_INSERT) await flush();
  }
  await flush();
  await tx.query('ANALYZE places, place_keys');
}

const FIND_MATCHES = `
  SELECT lookup, key, is_inner AS "isInner", place_id AS "placeId", kind, name, town, region,
    country, importance, lng, lat,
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

/** The most important towns and passes that a map shows in a box at a zoom. */
export const findLabels = (db, zoom, box) =>
  db.query(
    `SELECT name, kind, importance, lng, lat FROM places
     WHERE label_zoom = ANY ($1::smallint[]) AND lng BETWEEN $2 AND $4 AND lat BETWEEN $3 AND $5
     ORDER BY importance DESC, id LIMIT ${MAX_LABELS}`,
    [Array.from({ length: zoom + 1 }, (_, i) => i), ...box],
  );
