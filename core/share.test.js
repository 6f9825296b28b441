import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildRequestFor } from './building.js';
import { createDraft, setAvoid } from './draft.js';
import { MAX_PICKS, MAX_SHARED_BYTES } from './limits.js';
import { flatRouteOf, statusOf } from './route.js';
import { routeNameSchema } from './schemas.js';
import { importSharedRoute, readSharedRoute, shareLinkFor } from './share.js';
import { packShareCode, ShareError } from './shareCode.js';
import { builtRoute, HOME, zigzagRoad } from './testing/savedRoutes.js';

const SITE = 'https://twisty.example/';
const SEEDED = { seed: 5, numRuns: 200 };
const route = builtRoute({ name: 'Über den Coll 🏍', avoid: { highways: false, tolls: true } });
const link = shareLinkFor(route, SITE);
const shared = readSharedRoute(link);
const emptyDraft = createDraft({ id: 'new', now: '2026-06-01T00:00:00Z', avoidHighways: true });

function reasonFor(text) {
  try {
    readSharedRoute(text);
    return null;
  } catch (error) {
    assert.ok(error instanceof ShareError, error);
    return error.reason;
  }
}

test('a friend asks the router for the very same route', () => {
  const place = fc.record({
    label: fc.string({ unit: 'binary', maxLength: 40 }),
    lat: fc.integer({ min: -80e7, max: 80e7 }).map((n) => n / 1e7),
    lng: fc.integer({ min: -180e7, max: 180e7 }).map((n) => n / 1e7),
    placeId: fc.option(fc.string()),
  });
  const plan = fc.record({
    name: fc.string({ unit: 'binary' }).filter((name) => routeNameSchema.safeParse(name).success),
    tripType: fc.constantFrom('oneway', 'roundtrip'),
    start: place,
    finish: place,
    avoid: fc.record({ highways: fc.boolean(), tolls: fc.boolean() }),
  });
  const picks = fc.uniqueArray(fc.nat(60), { minLength: 1, maxLength: MAX_PICKS });
  fc.assert(
    fc.property(plan, picks, (changes, numbers) => {
      const segments = numbers.map((n) => zigzagRoad(n));
      const mine = builtRoute({ segments, links: 'direct', ...changes });
      const received = readSharedRoute(shareLinkFor(mine, SITE));
      const { draft } = importSharedRoute(emptyDraft, received, [...segments].reverse());
      assert.deepEqual(buildRequestFor(draft.plan), buildRequestFor(mine.plan));
      assert.deepEqual([draft.id, draft.name, statusOf(draft)], ['new', mine.name.trim(), 'draft']);
    }),
    SEEDED,
  );
});

test('an optimised route is shared in its riding order, unless that order is out of date', () => {
  const optimised = builtRoute({ order: 'optimised' });
  const orderOf = (sent) => readSharedRoute(shareLinkFor(sent, SITE)).orderMode;
  assert.equal(orderOf(optimised), 'manual');
  assert.equal(orderOf(setAvoid(optimised, { tolls: true })), 'optimised');
});

test('a round trip does not give away the destination that it hides', () => {
  const hidden = builtRoute({ finish: { ...HOME, label: 'Work' } });
  assert.equal(readSharedRoute(shareLinkFor(hidden, SITE)).destination, null);
});

test('nothing of the route lies outside the fragment', () => {
  assert.match(link, /^https:\/\/twisty\.example\/#route=1\.[a-z2-7]+\.[0-9a-f]{8}$/);
});

test('a link with 25 roads fits a 2,000-character chat message', () => {
  const noise = (seed, length) => createHash('sha256').update(seed).digest('hex').slice(0, length);
  const segments = Array.from({ length: MAX_PICKS }, (_, n) => ({
    ...zigzagRoad(n, { name: `Carretera de ${noise(`name ${n}`, 27)}` }),
    id: `ad-${noise(`id ${n}`, 24)}`,
  }));
  assert.ok(shareLinkFor(builtRoute({ segments }), SITE).length < 2000);
});

test('roads that the server lacks are named, and the rest keep their order', () => {
  const segments = [3, 1, 2].map((n) => zigzagRoad(n));
  const received = readSharedRoute(shareLinkFor(builtRoute({ segments }), SITE));
  const { draft, missingNames } = importSharedRoute(
    emptyDraft,
    received,
    [2, 3].map((n) => zigzagRoad(n)),
  );
  assert.deepEqual(flatRouteOf(draft).segmentIds, ['ad-3', 'ad-2']);
  assert.deepEqual(missingNames, ['Pass road 1']);
});

const wrapped = (separator) => link.match(/.{1,50}/g).join(separator);
for (const [change, text] of Object.entries({
  'trailing punctuation': `Ride this: ${link}).`,
  'words on the next line': `${link}\nbe at the cafe by 9`,
  'Windows line breaks': wrapped('\r\n'),
  'quoting in a reply': `> ${wrapped('\n> ')}`,
  'soft hyphens and zero-width spaces': wrapped('\u00ad\u200b'),
  'a byte-order mark': `\ufeff${link}`,
  'UTF-16': new TextDecoder().decode(Buffer.from(`\ufeff${link}`, 'utf16le')),
  capitals: link.toUpperCase(),
  'a mail scanner': `https://scan.example/?url=${encodeURIComponent(link)}&data=05`,
})) {
  test(`a link still opens after ${change}`, () => assert.deepEqual(readSharedRoute(text), shared));
}

test('each refusal names its cause', () => {
  assert.equal(reasonFor(''), 'notARoute');
  assert.equal(reasonFor('<gpx version="1.1"/>'), 'notARoute');
  assert.equal(reasonFor(link.slice(0, -20)), 'damaged');
  assert.equal(reasonFor(link.replace('route=1.', 'route=2.')), 'newerVersion');
  assert.equal(reasonFor(`${SITE}#route=12.another_format`), 'newerVersion');
  assert.equal(reasonFor(link.padEnd(MAX_SHARED_BYTES + 1)), 'tooLarge');
  assert.equal(reasonFor(packShareCode({ ...shared, padding: ' '.repeat(5e6) })), 'damaged');
  assert.equal(reasonFor(packShareCode({ ...shared, segmentIds: ['a,b', 'c'] })), 'damaged');
});

test('a changed character never gives another route', () => {
  const position = fc.integer({ min: link.indexOf('1.') + 2, max: link.length - 1 });
  fc.assert(
    fc.property(position, fc.constantFrom(...'abcxyz234567'), (i, character) => {
      fc.pre(link[i] !== character);
      assert.equal(reasonFor(link.slice(0, i) + character + link.slice(i + 1)), 'damaged');
    }),
    SEEDED,
  );
});

test('any other text or payload is refused with a reason', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string().map((rest) => `route=1.${rest}`),
    fc.jsonValue().map(packShareCode),
  );
  fc.assert(
    fc.property(text, (input) => reasonFor(input) !== null),
    SEEDED,
  );
});
