import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { distanceM, toCoordinate } from '../../core/geometry.js';
import { boundsOfCell, cellAt } from '../import/cells/grid.js';
import { describeOnBothDatabases } from '../testing/databases.js';
import { madeUpMap } from '../testing/madeUpMap.js';
import { gazetteerOf } from './testing/gazetteer.js';

// In Lapland, where a degree east is a third of one north, on the corner of four cells.
const map = madeUpMap({ origin: boundsOfCell(cellAt([24.5, 68.9])).slice(0, 2) });
const near = (east, north) => map.at(east, north).toReversed().join();
const spot = (name, east, north, tags) => map.addNode(map.at(east, north), { name, ...tags });
const area = (name, centre, radiusM, tags) =>
  map.addWay(map.ring(centre, radiusM), { name, ...tags });

map.place(map.at(-500, -500), 'Alakoski');
map.place(map.at(9000, -200), 'Ylikoski', { place: 'village' });
map.place(map.at(7000, -200), 'Mökkilä', { place: 'hamlet' });
map.road(map.line([-9000, -20], [-10, -20], [10, -20], [9000, -20]));

spot('Neste', 3000, 0, { amenity: 'fuel' });
map.addNode(map.at(0, 4000), { amenity: 'fuel' });
map.addWay(map.ring([-1000, 0], 20), { amenity: 'fuel', brand: 'Teboil' });
for (let i = 0; i < 20; i++) spot(`Ravintola ${i}`, 0, -1200 - i, { amenity: 'restaurant' });
for (const east of [1000, 1010]) spot('Poro', east, 0, { amenity: 'restaurant' });
spot('Café Hilla', 50, 0, { amenity: 'cafe' });
spot('Revontuli', -3, 3, { tourism: 'hotel' });
area('Revontuli', [5, -5], 30, { tourism: 'hotel' });
spot('Majatalo', 9100, 0, { tourism: 'guest_house' });
spot('Hotel Ylikoski', 8000, 0, { tourism: 'hotel' });

spot('Kotkanpesä', 2000, 300, { tourism: 'viewpoint' });
spot('Erämaanhuippu', 2000, 3000, { tourism: 'viewpoint' });
spot('Tuulisola', 4000, -20, { natural: 'saddle' });
spot('Polkusola', 4000, 300, { natural: 'saddle' });
area('Lumirinne', [0, 2000], 1900, { landuse: 'winter_sports' });
const shore = map.ring([-5000, -500], 400);
map.addRelation(
  [shore.slice(0, 13), shore.slice(12)].map((half) => ({
    type: 'way',
    ref: map.addWay(half, {}),
    role: 'outer',
  })),
  { type: 'multipolygon', natural: 'water', name: 'Syväjärvi' },
);

for (const [east, north] of [
  [-100, -100],
  [100, -100],
  [100, 100],
]) {
  map.road(map.line([east, north], [east + 20, north]), { name: 'Rajatie' });
}
const address = { 'addr:street': 'Rajatie', 'addr:city': 'Postila' };
map.addNode(map.at(-30, 30), { ...address, 'addr:housenumber': '1' });
map.addNode(map.at(30, -30), { ...address, 'addr:housenumber': '2' });
const extract = await map.save();

describeOnBothDatabases('stops and destinations', (db) => {
  let gazetteer;
  before(async () => (gazetteer = await gazetteerOf(db, extract)));
  const labels = async (text, from = near(0, 0)) =>
    (await gazetteer.search(text, from)).map(({ label }) => label);
  const named = (name) => gazetteer.places.filter((place) => place.name === name);

  test('a plain word gives the nearest of its kind first, and nothing else', async () => {
    for (const text of ['fuel', 'Petrol', 'gas station', 'fuel near me']) {
      assert.deepEqual(await labels(text), ['Teboil', 'Neste', 'Fuel station'], text);
    }
    assert.deepEqual(await labels('fuel', near(0, 5000)), ['Fuel station', 'Teboil', 'Neste']);
    assert.deepEqual(await labels('café'), ['Café Hilla']);
    assert.deepEqual(await labels('hotel'), ['Revontuli', 'Hotel Ylikoski', 'Majatalo']);
    assert.deepEqual((await labels('restaurant')).slice(0, 2), ['Poro', 'Ravintola 0']);
    assert.equal((await gazetteer.search('fuel')).length, 3);
    assert.ok((await labels('ful', '50.55,9.68')).includes('Fulda'));
  });

  test('finds them by name, by name and plain word, and by plain word and town', async () => {
    assert.deepEqual(await gazetteer.first('neste', near(0, 0)), 'Neste | Alakoski, Norway');
    assert.equal((await gazetteer.search('hilla', near(0, 0)))[0].kind, 'cafe');
    assert.equal((await labels('Hotel Revontuli'))[0], 'Revontuli');
    assert.deepEqual(await labels('hotel ylikoski'), ['Hotel Ylikoski', 'Majatalo', 'Revontuli']);
    for (const text of ['fuel near Ylikoski', 'Ylikoski fuel']) {
      assert.deepEqual(await labels(text), ['Neste', 'Fuel station', 'Teboil'], text);
    }
  });

  test('a destination or a saddle counts where a road leads to it, from any cell', async () => {
    const kinds = (name) => named(name).map(({ kind }) => kind);
    assert.deepEqual(kinds('Kotkanpesä'), ['viewpoint']);
    assert.deepEqual(kinds('Tuulisola'), ['pass']);
    assert.deepEqual([...kinds('Erämaanhuippu'), ...kinds('Polkusola')], []);
  });

  test('a large area is found once, where a road comes nearest', async () => {
    const found = await gazetteer.search('Lumirinne', near(0, 0));
    assert.equal(found.length, 1);
    assert.ok(distanceM(toCoordinate(found[0]), map.at(100, 100)) < 5);
  });

  test('an area drawn as several ways is found at their centre', async () => {
    const [lake] = await gazetteer.search('Syväjärvi', near(0, 0));
    assert.equal(lake.placeId, 'osm:r1');
    assert.ok(distanceM(toCoordinate(lake), map.at(-5000, -500)) < 5);
  });

  test('a street over four cells is one street, with all its houses', () => {
    const streets = named('Rajatie').map(({ town, numbers }) => [town, Object.keys(numbers)]);
    assert.deepEqual(streets, [['Postila', ['1', '2']]]);
  });

  test('the nearest town is never a hamlet, nor over 30 km away', async () => {
    const nearest = async (at) =>
      (await gazetteer.get({ near: at }, '/places/nearest-town')).json();
    const [village] = await gazetteer.search('Ylikoski', near(9000, 0));
    assert.deepEqual(await nearest(near(7000, -200)), { place: village });
    assert.equal((await nearest(near(-29_000, 0))).place.label, 'Alakoski');
    assert.deepEqual(await nearest(near(-32_000, 0)), { place: null });
    assert.equal((await nearest('91,0')).error.code, 'invalid_request');
  });
});
