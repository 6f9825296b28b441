import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import fc from 'fast-check';
import { toCoordinate } from '../../core/geometry.js';
import { MAX_PLACE_QUERY_LENGTH } from '../../core/limits.js';
import { describeOnBothDatabases } from '../testing/databases.js';
import { madeUpMap } from '../testing/madeUpMap.js';
import { gazetteerOf } from './testing/gazetteer.js';

// In the Austrian Alps, far from any bundled city.
const map = madeUpMap({ origin: [10.87, 46.87], firstId: 2 ** 33 });
const near = (east, north) => map.at(east, north).toReversed().join();
const street = (name, north, tags) =>
  map.road(map.line([0, north], [100, north], [200, north]), { name, ...tags });
const house = (name, number, east, north, tags) =>
  map.addNode(map.at(east, north), { 'addr:street': name, 'addr:housenumber': number, ...tags });

map.place(map.at(0, 0), 'Großmühlau', { population: '12,500', 'name:it': 'Molinone' });
map.place(map.at(0, 4000), 'Quellbrunn', { place: 'village' });
map.place(map.at(0, 5500), 'Quellbrunnberg', { place: 'village', population: '300' });
map.place(map.at(2000, 0), "Sant Jordi de l'Estany", { place: 'hamlet' });
map.addNode(map.at(3000, 3000), { mountain_pass: 'yes', name: 'Wildgams Joch' });
map.place(map.at(-900, 0), '100% <b>Ort</b>\0_\\', { place: 'hamlet' });
map.place(map.at(-1800, 0), 'Долгово', { place: 'hamlet' });
map.place(map.at(-2700, 0), 'x'.repeat(255), { place: 'hamlet' });
for (const north of [100, 4100, 5600]) street('Färberstraße', north);
street('Färberstraße', 150);
street('Weg des 17. Juni', 300, { ref: 'L 237' });
street('Doktor-Rehbein-Straße', 500);
street('улица Мира', 550);
street('Тверская улица', 600);
street('Brunnen Gasse', 650);
street('Kapellenweg', 700);
street('富士スバルライン', 750);
street('河口湖 大橋', 800);
map.place(map.at(-9000, 0), '甲府市', { place: 'village' });
for (const east of [-9000, 0])
  map.road(map.line([east, 90], [east + 50, 90]), { name: '中央通り' });
map.addNode(map.at(3000, 3300), { mountain_pass: 'yes', name: 'Gurkapass' });
map.addNode(map.at(3000, 3600), { mountain_pass: 'yes', name: 'Zirmer Joch / Passo del Cirmolo' });
street('Zirmerjochweg', 850);
street('Geheimpfad', 400, { highway: 'footway' });
house('Färberstraße', '12', 20, 110);
house('Färberstraße', '12 A', 40, 110);
house('Färberstraße', '14-16;18', 60, 110);
house('Färberstraße', '12', 20, 4110);
house('Färberstraße', '77', 20, 5610, { 'addr:city': 'Quellbrunnberg' });
house('Weg des 17. Juni', '5', 20, 310);
house('Weg des 17. Juni', '237', 40, 310);
house('Weg des 17. Juni', 'B7', 60, 310);
map.addNode(map.at(2010, 0), { 'addr:place': 'Einöde', 'addr:housenumber': '3' });
map.addWay(map.ring([150, 120], 5), { 'addr:street': 'Färberstr.', 'addr:housenumber': '30' });

// More streets of one name than a look-up reads, each in a town of its own.
for (let i = 0; i < 700; i++) {
  const [east, north] = [(i % 35) * 20_000, 60_000 + Math.floor(i / 35) * 20_000];
  map.place(map.at(east, north), `Zz${i.toString(26).replace(/\d/g, (d) => 'qrstuvwxyz'[d])}x`);
  map.road(map.line([east, north + 10], [east + 50, north + 10]), { name: 'Allerweltsweg' });
}
const extract = await map.save();

const HOME = 'Großmühlau, Austria';
const TYPED_FORMS = {
  'Großmühlau | Austria': [
    'Großmühlau',
    'GROSSMÜHLAU',
    'grossmuhlau',
    'grossmuehlau',
    'Großmühlau'.normalize('NFD'),
    '  großmüh ',
    'Molinone',
    'Großmühlau, Österreich',
    '6458 Großmühlau',
    ...['Grossmülhau', 'Grosmühlau', 'Grossmühllau', 'Krossmühlau'],
  ],
  "Sant Jordi de l'Estany | Near Großmühlau, Austria": [
    'sant jordi de l’estany',
    'St. Jordi Estany',
    'jordi de l est',
  ],
  'Wildgams Joch | Near Großmühlau, Austria': ['wildg', 'Wildgams-Joch', 'Wildgamsjoch'],
  'Gurkapass | Near Großmühlau, Austria': ['Gurka Pass', 'gurka pa', 'Col de Gurka', 'Port Gurka'],
  'Zirmer Joch / Passo del Cirmolo | Near Großmühlau, Austria': [
    'Zirmerjoch',
    'Zirmer Pass',
    'Cirmolo Pass',
    'Coll del Cirmolo',
  ],
  [`Doktor-Rehbein-Straße | ${HOME}`]: ['Dr.-Rehbein-Straße', 'dr rehbeinstr', 'Doktor Rehb'],
  [`улица Мира | ${HOME}`]: ['ул. Мира', 'Мира ул.', 'ulitsa mira'],
  [`Тверская улица | ${HOME}`]: ['ул. Тверская', 'Тверская ул'],
  [`Brunnen Gasse | ${HOME}`]: ['Brunnengasse'],
  [`Kapellenweg | ${HOME}`]: [
    'Kapellen Weg',
    'Kapellen-Weg Großmühlau',
    'Kapelenweg',
    'Kpaellenweg',
  ],
  [`富士スバルライン | ${HOME}`]: ['富士スバルライン', '富士 スバルライン', 'スバルライン'],
  [`河口湖 大橋 | ${HOME}`]: ['河口湖大橋'],
  '中央通り | 甲府市, Austria': ['甲府市中央通り', '甲府市 中央通り'],
  'Долгово | Near Großmühlau, Austria': ['долгово', 'dolgovo'],
  [`Färberstraße | ${HOME}`]: [
    'farberstrasse',
    'Färber Straße',
    'Färberstr.',
    'färberstra',
    'Färberstraße 999',
    'Färberstrase',
  ],
  [`Färberstraße 12 | ${HOME}`]: [
    'Färberstraße 12',
    '12 Färberstraße',
    '12 färb',
    'färberstr.12',
    'Färberstraße Nr. 12',
    'Fäbrerstraße 12',
    'Färberstraße 12, Großmühlua',
    '12 Färberstraße, Apt. 4B',
    'Färberstraße 12, Großmühlau',
    'Großmühlau, Färberstraße 12',
    '12 Färberstraße, 6458 Großmühlau, Austria',
  ],
  'Färberstraße 12 | Quellbrunn, Austria': ['faerberstrasse 12 quellbrunn', '12 färberstr quellb'],
  [`Färberstraße 12 A | ${HOME}`]: ['Färberstraße 12a', 'Färberstraße 12 a', '12A Färberstraße'],
  [`Färberstraße 14-16 | ${HOME}`]: ['Färberstraße 14-16', 'Färberstraße 16'],
  [`Färberstraße 18 | ${HOME}`]: ['Färberstraße 18'],
  [`Färberstraße 30 | ${HOME}`]: ['Färberstraße 30'],
  [`Einöde 3 | ${HOME}`]: ['einode 3'],
  [`Weg des 17. Juni | ${HOME}`]: ['weg des 17 juni', 'L237', 'L 237 Großmühlau'],
  [`Weg des 17. Juni B7 | ${HOME}`]: ['Weg des 17. Juni B7'],
  [`Weg des 17. Juni 5 | ${HOME}`]: ['Weg des 17. Juni 5'],
};

describeOnBothDatabases('place search', (db) => {
  let gazetteer;
  before(async () => (gazetteer = await gazetteerOf(db, extract)));

  for (const [expected, forms] of Object.entries(TYPED_FORMS)) {
    test(`finds ${expected} however it is typed`, async () => {
      for (const text of forms)
        assert.equal(await gazetteer.first(text, near(0, 0)), expected, text);
    });
  }

  test('any one slip in a name still finds it', () => {
    const slipped = fc
      .tuple(
        fc.constantFrom('quellbrunn', 'kapellenweg', 'gurkapass'),
        fc.nat(7),
        fc.constantFrom(...'aeiouxnt'),
      )
      .chain(([name, at, letter]) => {
        const [start, end] = [name.slice(0, at), name.slice(at)];
        const ends = [
          end.slice(1),
          letter + end,
          letter + end.slice(1),
          end[1] + end[0] + end.slice(2),
        ];
        return fc.constantFrom(...ends.map((other) => [name, start + other]));
      });
    const property = fc.asyncProperty(slipped, async ([name, text]) => {
      const found = await gazetteer.search(text, near(0, 0));
      assert.ok(
        found.some(({ label }) => label.toLowerCase() === name),
        text,
      );
    });
    return fc.assert(property, { seed: 6, numRuns: 40 });
  });

  test('gives a house its own position and id', async () => {
    const [[found], [road]] = await Promise.all(
      ['Färberstraße 12a', 'Färberstraße'].map((text) => gazetteer.search(text, near(0, 0))),
    );
    assert.deepEqual(toCoordinate(found), map.at(40, 110));
    assert.deepEqual([found.kind, road.kind], ['address', 'street']);
    assert.notEqual(found.placeId, road.placeId);
  });

  test('lists a street once for each town, nearest first', async () => {
    assert.deepEqual(await gazetteer.lines('Färberstraße', near(0, 6000)), [
      'Färberstraße | Quellbrunnberg, Austria',
      'Färberstraße | Quellbrunn, Austria',
      `Färberstraße | ${HOME}`,
    ]);
  });

  test("prefers the typed town's street to a house in another town", async () => {
    assert.deepEqual(await gazetteer.lines('Färberstraße 77 Quellbrunn'), [
      'Färberstraße | Quellbrunn, Austria',
      'Färberstraße 77 | Quellbrunnberg, Austria',
    ]);
  });

  test('finds any one of 700 streets of one name, by its town or by being near', async () => {
    const streets = gazetteer.places.filter(
      ({ name, town }) => name === 'Allerweltsweg' && /^Zz/.test(town),
    );
    assert.equal(streets.length, 700);
    for (const { town, placeId, lat, lng } of [streets[0], streets[350], streets[699]]) {
      const [byTown] = await gazetteer.search(`allerweltsweg ${town}`, near(0, 0));
      const [byNear] = await gazetteer.search('allerw', `${lat},${lng}`);
      assert.deepEqual([byTown.placeId, byNear.placeId], [placeId, placeId]);
    }
  });

  test('puts larger and nearer world cities first', async () => {
    const texas = 'Paris | Texas, United States';
    assert.equal(await gazetteer.first('paris'), 'Paris | France');
    assert.equal(await gazetteer.first('paris', '33.7,-95.5'), texas);
    for (const text of ['Paris, TX', 'paris texas', 'Paris, Texas, USA']) {
      assert.equal(await gazetteer.first(text, '48.85,2.35'), texas, text);
    }
    assert.equal(await gazetteer.first('Barcelnoa, Spain'), 'Barcelona | Spain');
    assert.equal(await gazetteer.first('sao paulo'), 'São Paulo | Brazil');
    assert.equal(await gazetteer.first('saint louis mo'), 'St. Louis | Missouri, United States');
    assert.equal(await gazetteer.first('lond'), 'London | England, United Kingdom');
  });

  test('reads coordinates, and says what is wrong with impossible ones', async () => {
    assert.deepEqual(await gazetteer.search('-33.5, 151.25'), [
      {
        label: '-33.5, 151.25',
        lat: -33.5,
        lng: 151.25,
        placeId: null,
        detail: '',
        kind: 'coordinates',
      },
    ]);
    const reply = await gazetteer.get({ q: '151.25, -33.5' });
    assert.equal(reply.statusCode, 400);
    assert.match(reply.json().error.message, /latitude first/);
  });

  test('treats wildcards, quotes and NUL as no more than gaps between words', async () => {
    for (const text of [
      '%',
      '_',
      '\0',
      '\\',
      '',
      "'; DROP TABLE places; --",
      'Gro_mühlau',
      'Geheimpfad',
    ]) {
      assert.deepEqual(await gazetteer.lines(text), [], text);
    }
    assert.equal(await gazetteer.first('groß\0'), await gazetteer.first('groß%'));
    assert.equal((await gazetteer.search('100% <b>ort'))[0].label, '100% <b>Ort</b> _\\');
    assert.equal((await gazetteer.search('x'.repeat(200)))[0].kind, 'village');
  });

  test('answers any text from anywhere', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 40 }),
      fc.stringMatching(/^((st|1|12a|de|n|färberstr|quell|constructor) ){1,16}$/),
    );
    const spot = fc.constantFrom('90,180', '-90,-180', '0,1e-320', '46.9, 10.9');
    const property = fc.asyncProperty(text, spot, async (q, from) => {
      assert.ok((await gazetteer.search(q, from)).length <= 8);
    });
    return fc.assert(property, { seed: 3, numRuns: 40 });
  });

  test('refuses a bad request by its field', async () => {
    const bad = [
      {},
      { q: 'a'.repeat(MAX_PLACE_QUERY_LENGTH + 1) },
      ...['91,0', '1', 'a,b', ','].map((at) => ({ q: 'a', near: at })),
    ];
    for (const query of bad) {
      const reply = await gazetteer.get(query);
      assert.equal(reply.statusCode, 400);
      assert.match(reply.json().error.message, query.near ? /\bnear\b/ : /\bq\b/);
    }
  });

  test('a later import replaces the places, and the world cities need none', async () => {
    const bare = madeUpMap();
    bare.road(bare.line([0, 0], [100, 0]));
    const emptied = await gazetteerOf(db, await bare.save());
    assert.deepEqual(await emptied.lines('Großmühlau'), []);
    assert.equal(await emptied.first('innsbruck'), 'Innsbruck | Austria');
  });
});
