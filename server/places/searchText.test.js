import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { placeAtCoordinates } from './coordinates.js';
import { keysOfName, prefixesOf, wordsOf } from './searchText.js';

test('every start of a name leads to that name', () => {
  const word = fc.constantFrom(
    ...`North Street Saint St. Avenue Mühlstraße Strasse de la L'Aldosa O'Hara Mary's 2nd Second
        Col·legi Queen Øst Łódź 66 CG-2 Westway Sankt Großstr. Île Straßburg`.split(/\s+/),
  );
  const property = fc.property(fc.array(word, { minLength: 1, maxLength: 4 }), (words) => {
    const name = words.join(' ');
    const [key] = keysOfName(name);
    for (let length = Math.min(3, name.length); length <= name.length; length++) {
      const typed = name.slice(0, length);
      assert.ok(
        prefixesOf(wordsOf(typed)).some((prefix) => key.startsWith(prefix)),
        `"${typed}" misses "${name}"`,
      );
    }
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test('keys hold only letters, digits and spaces', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 100 }), (name) => {
    for (const key of keysOfName(name)) assert.match(key, /^[a-z\d][a-z\d ]{0,59}$/);
  });
  fc.assert(property, { seed: 5 });
});

test('coordinates are read as people paste them', () => {
  const forms = {
    '42.5, 1.52': [
      '42.5, 1.52',
      '42.5,1.52',
      ' 42.5  1.52 ',
      '(42.5, 1.52)',
      '42,5 1,52',
      '42,5; 1,52',
    ],
    '-42.5, -1.52': ['-42.5, −1.52', '42.5° S, 1.52° W', 'S42.5 W1.52', '1.52W 42.5S'],
    '42.506389, 1.521667': [`42°30'23"N 1°31'18"E`, '42° 30′ 23″ N, 1° 31′ 18″ E'],
    '42.505, 1.5': [`N 42° 30.3' E 1° 30'`, `42º30.3'N 1º30'E`, 'lat: 42.505, lon: 1.5'],
    '46.512333, 10.4123': [
      'N46° 30.740 E10° 24.738',
      'N46 30.740 E10 24.738',
      '46 30,740 N, 10 24,738 E',
      '46° 30.740, 10° 24.738',
      '46:30:44.4N 10:24:44.28E',
    ],
    '42, 1': ['42, 1', '42,1'],
  };
  for (const [label, texts] of Object.entries(forms)) {
    for (const text of texts) assert.equal(placeAtCoordinates(text)?.label, label, text);
  }
});

test('a map link gives its pin, or else the centre of its view', () => {
  const links = [
    'geo:46.51,10.41',
    'geo:46.51,10.41,2757;u=35',
    'geo:0,0?q=46.51,10.41(Stelvio)',
    `https://www.google.com/maps/place/Stelvio/@46.4,10.3,12z/data=!3m8!1s${'x'.repeat(2000)}!8m2!3d46.51!4d10.41?entry=ttu`,
    'https://www.google.com/maps/@46.51,10.41,15z',
    'google.de/maps/search/46.51,+10.41?entry=tts',
    'https://www.google.com/maps/place/46%C2%B030%2736%22N+10%C2%B024%2736%22E',
    'https://www.google.com/maps/dir/A/B/@46,10,9z/data=!2m2!1d10.1!2d46.1!1m5!2m2!1d10.41!2d46.51',
    'https://www.google.com/maps/search/?api=1&query=46.51%2C10.41',
    'https://consent.google.com/m?continue=https://maps.google.com/%3Fq%3D46.51%252C10.41',
    'Stelvio\nhttps://maps.apple.com/?q=Stelvio&ll=46.51,10.41',
    'https://maps.apple.com/place?coordinate=46.51,10.41&name=Stelvio',
    'https://www.openstreetmap.org/?mlat=46.51&mlon=10.41#map=12/46.4/10.3',
    'https://www.openstreetmap.org/way/1#map=15/46.51/10.41',
    'https://www.bing.com/maps?cp=46.51~10.41&lvl=11',
    'https://www.waze.com/live-map/directions?to=ll.46.51%2C10.41',
    'https://wego.here.com/?map=46.51,10.41,12',
    'https://osmand.net/map?pin=46.51,10.41#9/46.4/10.3',
    'https://mapy.com/en/turisticka?x=10.41&y=46.51&z=12',
    'https://yandex.ru/maps/?ll=10.41%2C46.51&z=12',
  ];
  for (const link of links) assert.equal(placeAtCoordinates(link)?.label, '46.51, 10.41', link);
  assert.equal(placeAtCoordinates('geo:-33.5,-70.25').label, '-33.5, -70.25');
});

test('a link with no coordinates says so', () => {
  for (const link of [
    'https://maps.app.goo.gl/Ab12Cd34',
    'goo.gl/maps/Ab12',
    'https://www.google.com/maps?q=12,+3rd+Street',
    'geo:0,0?q=Ordino',
    'https://example.com/%E0%A4%A',
  ]) {
    assert.throws(() => placeAtCoordinates(link), { code: 'link_without_place' }, link);
  }
  assert.throws(() => placeAtCoordinates('geo:146.5,10'), { code: 'bad_coordinates' });
});

test('the start of an address is not coordinates', () => {
  for (const text of [
    '12',
    '42.5',
    '12 14',
    '100 2 N',
    '100 N 2',
    '12 E 5',
    '12-14',
    '100, 2',
    '100, 2nd St',
  ]) {
    assert.equal(placeAtCoordinates(text), null, text);
  }
});
