import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { placeStop, roadStop, setAvoid } from '../draft.js';
import { MAX_PICKS, MAX_SHARED_BYTES, MAX_STOPS } from '../limits.js';
import { readSharedRoute, shareLinkFor } from './payload.js';
import { packShareCode, ShareError } from './shareCode.js';
import { builtRoute, HOME, zigzagRoad } from '../testing/savedRoutes.js';

const SITE = 'https://twisty.example/';
const SEEDED = { seed: 5, numRuns: 200 };
const route = builtRoute({ name: 'Über den Coll 🏍', avoid: { highways: false, tolls: true } });
const link = shareLinkFor(route, SITE);
const shared = readSharedRoute(link);

function reasonFor(text) {
  try {
    readSharedRoute(text);
    return null;
  } catch (error) {
    assert.ok(error instanceof ShareError, error);
    return error.reason;
  }
}

test('a link from version 1 opens whole', () => {
  const released =
    'https://twisty.example/#route=1.kwiewsqdieiinl6s2r5aztbl2hplumpcbpge4xcu5rzgz2fjd25hxfaqoicpcauct3asxtefhsbdkqpslak77ayp5jpqgy2lubq7qxcskcdfrhl347ko7v6hhnsjbaxnc2vw4ldyuy3vzcphqnwsza26qpbskomj52izhoxmtuo35bnav2dj6ycrtihbh2fktbkng4uwc6rlsam5j6vlhpbytvs5aol4uk4qdtn5oonqydgfmqmzh5kh6tnwalh3anof2t7xwc5cyrpmkdqghkzza7auk2s24i2doepuaoqdtsmfegtybr25par4637dhogfcbmpi2g23po2sz6taffoxumwo2erpn2ch2ovlnzwdgyxlfcrbt7iel63wc2zkcwbi6w27qaq.9e53f349';
  const unplaced = { spots: '', km: 0, fixed: false };
  assert.deepEqual(readSharedRoute(released), {
    name: 'Über den Coll 🏍',
    tripType: 'oneway',
    start: { label: HOME.label, lat: HOME.lat, lng: HOME.lng },
    finish: { label: 'Ordino', lat: 42.5562, lng: 1.5332 },
    stops: [1, 2].map((n) => ({ id: `ad-${n}`, name: `Pass road ${n}`, ...unplaced })),
    order: 'manual',
    links: 'direct',
    avoid: { highways: false, tolls: true },
  });
});

test('an optimised route is shared in its riding order, unless that order is out of date', () => {
  const optimised = builtRoute({ order: 'optimised' });
  const orderOf = (sent) => readSharedRoute(shareLinkFor(sent, SITE)).order;
  assert.equal(orderOf(optimised), 'manual');
  assert.equal(orderOf(setAvoid(optimised, { tolls: true })), 'optimised');
});

test('a round trip does not give away the destination that it hides', () => {
  const hidden = builtRoute({ finish: { ...HOME, label: 'Work' } });
  assert.equal(readSharedRoute(shareLinkFor(hidden, SITE)).finish, null);
});

test('nothing of the route lies outside the fragment', () => {
  assert.match(link, /^https:\/\/twisty\.example\/#route=2\.[a-z2-7]+\.[0-9a-f]{8}$/);
});

test('a link with 25 roads and 10 stops fits a 2,000-character chat message', () => {
  const noise = (seed, length) => createHash('sha256').update(seed).digest('hex').slice(0, length);
  const degrees = (seed) => parseInt(noise(seed, 6), 16) / 1e7;
  const spot = (seed) => ({
    lat: +(46 + degrees(`y${seed}`)).toFixed(7),
    lng: +(8 + degrees(`x${seed}`)).toFixed(7),
  });
  const roads = Array.from({ length: MAX_PICKS }, (_, n) => {
    const { lat, lng } = spot(n);
    return roadStop({
      ...zigzagRoad(n, { name: `Carretera de ${noise(`name ${n}`, 27)}` }),
      id: `ad-${noise(`id ${n}`, 24)}`,
      geometry: [0, 1, 2, 3].map((i) => [
        lng + degrees(`${n} ${i}`) / 30,
        lat + degrees(`${i} ${n}.`) / 30,
      ]),
    });
  });
  const places = Array.from({ length: MAX_STOPS }, (_, n) =>
    placeStop(`${n}`, { ...spot(`stop ${n}`), label: `Hotel ${noise(`stop ${n}`, 20)}` }),
  );
  for (const stops of [roads, [...roads, ...places]]) {
    const full = shareLinkFor(builtRoute({ stops }), SITE);
    assert.ok(full.length <= 2000, `${full.length} characters`);
    assert.equal(readSharedRoute(full).stops.length, stops.length);
  }
});

const quotedPrintable = (text) =>
  text
    .replaceAll('=', '=3D')
    .match(/.{1,75}/g)
    .join('=\r\n');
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
  'two mail scanners': `https://scan.example/?url=${encodeURIComponent(encodeURIComponent(link))}`,
  'a scanner that escapes with hyphens': link.replace('#', '-23').replace('=', '-3D'),
  'an escaped fragment': link.replace('#', '%23'),
  'escaped spaces and line breaks': wrapped('%0D%0A%20'),
  'quoted-printable': quotedPrintable(link),
  'quoted-printable, twice': link.replace('=', '=3D3D'),
  'a line break after its equals sign': link.replace('=', '=\n'),
})) {
  test(`a link still opens after ${change}`, () => assert.deepEqual(readSharedRoute(text), shared));
}

test('each refusal names its cause', () => {
  assert.equal(reasonFor(''), 'notARoute');
  assert.equal(reasonFor('<gpx version="1.1"/>'), 'gpx');
  assert.equal(reasonFor('<?xml version="1.0"?>\n<gpx>'.padEnd(5e6)), 'gpx');
  assert.equal(reasonFor(link.slice(0, -20)), 'damaged');
  assert.equal(reasonFor(link.replace('route=2.', 'route=3.')), 'newerVersion');
  assert.equal(reasonFor(`${SITE}#route=12.another_format`), 'newerVersion');
  assert.equal(reasonFor(link.padEnd(MAX_SHARED_BYTES + 1)), 'tooLarge');
  assert.equal(reasonFor(packShareCode(2, { ...shared, padding: ' '.repeat(5e6) })), 'damaged');
  assert.equal(
    reasonFor(packShareCode(2, { ...shared, stops: [{ ...shared.stops[0], id: 'a,b' }] })),
    'damaged',
  );
});

test('a changed character never gives another route', () => {
  const position = fc.integer({ min: link.indexOf('2.') + 2, max: link.length - 1 });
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
    fc.tuple(fc.nat(2), fc.jsonValue()).map((code) => packShareCode(...code)),
  );
  fc.assert(
    fc.property(text, (input) => reasonFor(input) !== null),
    SEEDED,
  );
});
