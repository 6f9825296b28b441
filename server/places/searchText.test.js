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
    '42.505, 1.5': [`N 42° 30.3' E 1° 30'`],
    '42, 1': ['42, 1', '42,1'],
  };
  for (const [label, texts] of Object.entries(forms)) {
    for (const text of texts) assert.equal(placeAtCoordinates(text)?.label, label, text);
  }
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
