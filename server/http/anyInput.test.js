// Generated requests at every endpoint: each gets a reply that its schema describes, or a clear refusal.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { createServices } from '../services.js';
import { readSettings } from '../settings.js';
import { testApp } from '../testing/app.js';
import { roundTripOver } from '../testing/trips.js';
import { importedDataFolder } from '../testing/twisty.js';
import { addEndpoints } from './app.js';
import { errorReplySchema } from './errorReplies.js';

const runsFor = (route) => ({ seed: 7, numRuns: route === '/suggest' ? 12 : 100 });

let services, app, box, segments;
const routes = [];
before(async () => {
  const environment = { TWISTY_DATA: await importedDataFolder(), TWISTY_RATE_LIMIT: '1000000' };
  services = await createServices(readSettings(environment));
  app = await testApp((shell, all) => {
    shell.addHook('onRoute', ({ method, url }) => method !== 'HEAD' && routes.push(url));
    addEndpoints(shell, all);
  }, services);
  box = (await app.inject('/coverage')).json().regions[0].bbox;
  segments = (await app.inject(`/segments?bbox=${box}`)).json().segments;
});
after(() => services.close());

const AWKWARD = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  "'; --",
  '%',
  '\\',
  '(a|b)&!:*',
  '${x}',
  '__proto__',
];
const text = fc.oneof(
  fc.constantFrom(...AWKWARD, 'NaN', 'Infinity', '1e999', '-0', '0x10', '9'.repeat(400)),
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.string(),
);
const junk = fc.oneof(text, fc.double(), fc.integer(), fc.jsonValue({ maxDepth: 2 }));
const within = (min, max) =>
  fc.oneof(
    fc.constantFrom(min, max),
    fc.nat(1e6).map((n) => min + ((max - min) * n) / 1e6),
  );
const anywhere = fc.record({ lat: within(-90, 90), lng: within(-180, 180) });
const inRegion = () => fc.record({ lat: within(box[1], box[3]), lng: within(box[0], box[2]) });
const point = () =>
  fc.oneof({ arbitrary: inRegion(), weight: 5 }, { arbitrary: anywhere, weight: 1 });

/** Puts `value` in place of one part of a request, at any depth. */
function spoil(whole, [step, ...steps], value) {
  const keys = whole && typeof whole === 'object' ? Object.keys(whole) : [];
  if (step === undefined || keys.length === 0) return value;
  const key = keys[step % keys.length];
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, { [key]: spoil(whole[key], steps, value) });
}

const orSpoilt = (valid) =>
  fc.oneof(
    valid,
    fc.tuple(valid, fc.array(fc.nat(), { maxLength: 4 }), junk).map((parts) => spoil(...parts)),
  );

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
const get = (url) => (query) => {
  const pairs = Object.entries(query ?? {}).map(([name, value]) => [
    name,
    [value].flat().map(asText),
  ]);
  return { url: `${url}?${new URLSearchParams(pairs)}` };
};
const post = (url) => (body) => ({
  method: 'POST',
  url,
  headers: { 'content-type': 'application/json' },
  payload: JSON.stringify(body),
});

function trips() {
  const picks = fc.array(fc.constantFrom(...segments), { minLength: 1, maxLength: 3 });
  const moves = fc.array(fc.tuple(fc.nat(), point()), { maxLength: 2 });
  const waypoints = fc.tuple(picks, moves, fc.option(within(0, 360), { nil: undefined, freq: 2 }));
  return fc.record({
    waypoints: waypoints.map(([picked, moved, heading]) => {
      const list = roundTripOver(picked).waypoints.map((waypoint) => ({ ...waypoint }));
      for (const [index, to] of moved) Object.assign(list[index % list.length], to);
      return [{ ...list[0], heading }, ...list.slice(1)];
    }),
    optimise: fc.boolean(),
    avoidHighways: fc.boolean(),
    avoidTolls: fc.boolean(),
  });
}

const REQUESTS = {
  '/health': () => junk.map(get('/health')),
  '/coverage': () => junk.map(get('/coverage')),
  '/segments': () =>
    orSpoilt(
      fc.record({
        bbox: fc.tuple(point(), point()).map(([a, b]) => [a.lng, a.lat, b.lng, b.lat]),
        minScore: within(0, 100),
        minLength: within(0, 1e4),
      }),
    ).map(get('/segments')),
  '/segments/by-id': () =>
    orSpoilt(
      fc.record({ ids: fc.array(fc.constantFrom('absent', ...segments.map(({ id }) => id))) }),
    ).map(get('/segments/by-id')),
  '/geocode': () => {
    const word = fc.oneof(text, fc.constantFrom('12', ',', 'st', 'N', '°', segments[0].name));
    const q = fc.array(word, { maxLength: 5 }).map((words) => words.join(' '));
    const near = point().map(({ lat, lng }) => [lat, lng]);
    return orSpoilt(fc.record({ q, near }, { requiredKeys: ['q'] })).map(get('/geocode'));
  },
  '/places/nearest-town': () =>
    orSpoilt(fc.record({ near: point().map(({ lat, lng }) => [lat, lng]) })).map(
      get('/places/nearest-town'),
    ),
  '/tiles/:z/:x/:y.mvt': () => {
    const index = (z) => fc.oneof(fc.constantFrom(0, 2 ** z - 1), fc.nat(2 ** z));
    const tile = fc.nat(15).chain((z) => fc.tuple(fc.constant(z), index(z), index(z)));
    const escape = (part) => encodeURIComponent(asText(part).toWellFormed());
    return orSpoilt(tile).map((parts) => ({
      url: `/tiles/${[parts].flat().map(escape).join('/')}.mvt`,
    }));
  },
  '/route': () => orSpoilt(trips()).map(post('/route')),
  '/suggest': () => {
    const wishes = fc.record({ durationS: within(3600, 8 * 3600), page: fc.nat(1) });
    const asked = fc.tuple(trips(), wishes).map((parts) => Object.assign({}, ...parts));
    return orSpoilt(asked).map(post('/suggest'));
  },
  '/forecast': () => {
    const timed = fc
      .tuple(point(), within(0, 1e5))
      .map(([place, offsetS]) => ({ ...place, offsetS }));
    const time = fc.date({ min: new Date('0000-01-01'), max: new Date('9999-12-31T23:59Z') });
    return orSpoilt(fc.record({ points: fc.array(timed, { maxLength: 3 }), time })).map(
      post('/forecast'),
    );
  },
  '/feedback': () => {
    const message = text.map((tail) => `A long enough note ${tail}`);
    const entry = fc.record({ id: fc.uuid(), message, appVersion: text, log: text });
    return orSpoilt(entry).map(post('/feedback'));
  },
};

test('every endpoint has generated requests', () => {
  assert.deepEqual(routes.toSorted(), Object.keys(REQUESTS).toSorted());
});

for (const [route, requests] of Object.entries(REQUESTS)) {
  test(`${route} answers or refuses whatever it is sent`, async () => {
    const runs = runsFor(route);
    let answered = 0;
    async function check(request) {
      const reply = await app.inject(request);
      if (reply.statusCode < 300) return void answered++;
      const { code } = errorReplySchema.parse(reply.json()).error;
      assert.ok(reply.statusCode < 500 || code === 'weather_unavailable', reply.body);
    }
    await fc.assert(fc.asyncProperty(requests(), check), runs);
    assert.ok(answered > runs.numRuns / 10, `only ${answered} requests got past the checks`);
  });
}
