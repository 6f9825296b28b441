import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SaxesParser } from 'saxes';
import { gpxOf } from './gpx.js';
import { decodeLine, encodeLine } from './polyline.js';
import { builtRoute, zigzagRoad } from './testing/savedRoutes.js';

/** Every element in document order, through a parser that throws on XML that is not well formed. */
function elementsOf(gpx) {
  const elements = [];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => elements.push({ name, text: '', ...attributes }));
  parser.on('text', (text) => elements.length && (elements.at(-1).text += text.trim()));
  parser.write(gpx).close();
  return elements;
}
const named = (elements, wanted) => elements.filter(({ name }) => name === wanted);

test('the track is the route line, after a waypoint per road in riding order', () => {
  const route = builtRoute();
  const elements = elementsOf(gpxOf(route));
  assert.equal(elements[0].xmlns, 'http://www.topografix.com/GPX/1/1');
  assert.equal(
    [...new Set(elements.map(({ name }) => name))].join(' '),
    'gpx metadata name copyright license wpt desc trk trkseg trkpt',
  );
  assert.deepEqual(
    named(elements, 'name').map(({ text }) => text),
    ['Sunday loop', '1. Pass road 1', '2. Pass road 2', 'Sunday loop'],
  );
  assert.deepEqual(
    named(elements, 'wpt').map(({ lat, lon }) => `${lat},${lon}`),
    ['42.50400,1.51000', '42.50400,1.52000'],
  );
  assert.deepEqual(
    named(elements, 'trkpt').map(({ lat, lon }) => [Number(lon), Number(lat)]),
    decodeLine(route.build.polyline),
  );
});

test('markup in a name stays text', () => {
  const name = `</name><wpt/> & "Café" ]]> &amp; 🏍`;
  assert.equal(named(elementsOf(gpxOf(builtRoute({ name }))), 'name')[0].text, name);
});

test('any name gives well-formed XML with the same waypoints', () => {
  const names = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\0\x1b', '\ud800', '\uffff'),
  );
  fc.assert(
    fc.property(names, (name) => {
      const gpx = gpxOf(builtRoute({ name, segments: [zigzagRoad(1, { name })] }));
      assert.equal(named(elementsOf(gpx), 'wpt').length, 1);
    }),
    { seed: 5 },
  );
});

test('coordinates are plain decimals within the range that GPX allows', () => {
  const polyline = encodeLine([[180, 0.00001]]);
  assert.match(
    gpxOf({ ...builtRoute(), build: { polyline } }),
    /<trkpt lat="0.00001" lon="-180.00000"\/>/,
  );
});
