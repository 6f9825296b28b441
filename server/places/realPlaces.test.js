import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { mergeExtracts } from '../osm/mergeExtracts.js';
import { openEmbeddedDatabase } from '../testing/databases.js';
import { ANDORRA, HARRISBURG, LIECHTENSTEIN, skipWithoutExtracts } from '../testing/extracts.js';
import { scratchExtractPath } from '../testing/madeUpMap.js';
import { describePlace } from './describePlace.js';
import { gazetteerOf } from './testing/gazetteer.js';

const PA = 'Pennsylvania, United States';
const TYPED_FORMS = {
  'Sant Julià de Lòria | Andorra': ['SANT JULIA DE LORIA', 'st julia', 'sant julià loria andorra'],
  'Soldeu | Near Canillo, Andorra': ['soldeu', 'Soldeu, Andorra'],
  "Port d'Envalira | Near Canillo, Andorra": [
    'envalira',
    'port d’envalira',
    'port envali',
    'Envalira Pass',
    'Col d’Envalira',
  ],
  'Ordino | Andorra': ['Ordnio', 'Odrino', 'Ordinno'],
  'Avinguda Meritxell | Andorra la Vella, Andorra': ['av meritxell', 'Avinguda de Meritxell'],
  'Städtle 37 | Vaduz, Liechtenstein': [
    'Städtle 37',
    '37 stadtle',
    'staedtle 37 vaduz',
    'Vaduz Städtle 37',
    'Städtle 37, 9490 Vaduz, Liechtenstein',
    'städtle 37 vad',
  ],
  'Landstrasse | Triesen, Liechtenstein': ['Landstraße Triesen', 'landstr. triesen'],
  [`4659 Jonestown Road | Harrisburg, ${PA}`]: [
    '4659 Jonestown Rd',
    'jonestown road 4659',
    '4659 Jonestown Rd., Harrisburg, PA 17109',
  ],
  [`433 South Houcks Road | Harrisburg, ${PA}`]: ['433 S Houcks Rd', '433 houcks'],
  [`3370 Paxton Street | Paxtang, ${PA}`]: ['3370 Paxton St', '3370 paxton street harrisburg'],
  [`North 2nd Street | Steelton, ${PA}`]: ['N 2nd St Steelton', 'north second stre'],
};

describe('place search on real extracts', { skip: skipWithoutExtracts() }, () => {
  let db, gazetteer;
  before(async () => {
    const merged = scratchExtractPath();
    await mergeExtracts([ANDORRA, LIECHTENSTEIN, HARRISBURG], merged);
    db = await openEmbeddedDatabase();
    gazetteer = await gazetteerOf(db, merged);
  });
  after(() => db.close());

  for (const [expected, forms] of Object.entries(TYPED_FORMS)) {
    test(`finds ${expected} however it is typed`, async () => {
      for (const text of forms) assert.equal(await gazetteer.first(text), expected, text);
    });
  }

  test('a town that is both bundled and imported is listed once, as imported', async () => {
    const towns = (await gazetteer.search('vaduz')).filter(({ label }) => label === 'Vaduz');
    assert.equal(towns.length, 1);
    assert.match(towns[0].placeId, /^osm:/);
  });

  test('finds fuel, and a ski area that is mapped twice over', async () => {
    const fuel = await gazetteer.search('fuel', '42.5,1.52');
    assert.deepEqual([...new Set(fuel.map(({ kind }) => kind))], ['fuel']);
    const lines = await gazetteer.lines('Ordino Arcalis', '42.5,1.52');
    const areas = lines.filter((line) => /^Ordino-Arcal/.test(line));
    assert.deepEqual(areas, ['Ordino-Arcalis | Near el Serrat, Andorra']);
  });

  test('a short prefix gives the town at hand', async () => {
    assert.equal(await gazetteer.first('or', '42.5,1.52'), 'Ordino | Andorra');
    assert.equal(await gazetteer.first('sch', '47.14,9.52'), 'Schaan | Liechtenstein');
  });

  test('a result, typed back as it is shown, is among the first three', async () => {
    const shown = gazetteer.places
      .flatMap((place) =>
        [undefined, ...Object.values(place.numbers ?? {})].map((house) =>
          describePlace(place, house),
        ),
      )
      .filter((_, i) => i % 30 === 0);
    const missed = [];
    for (const { label, detail } of shown) {
      const lines = await gazetteer.lines(`${label}, ${detail.replace('Near ', '')}`);
      const line = `${label} | ${detail}`;
      if (!lines.slice(0, 3).includes(line)) missed.push(`${line} → ${lines[0]}`);
    }
    assert.deepEqual(missed, []);
  });
});
