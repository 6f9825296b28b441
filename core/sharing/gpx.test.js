import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SaxesParser } from 'saxes';
import { placeStop, roadStop } from '../draft.js';
import { projectOnLine } from '../geometry.js';
import { gpxOf } from './gpx.js';
import { decodeLine, encodeLine } from '../polyline.js';
import { builtRoute, HOME, zigzagRoad } from '../testing/savedRoutes.js';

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
    'gpx metadata name copyright license wpt desc rte rtept extensions trp:ViaPoint trp:ShapingPoint trk trkseg trkpt',
  );
  assert.deepEqual(
    named(elements, 'name').map(({ text }) => text),
    [
      'Sunday loop',
      '1. Pass road 1',
      '2. Pass road 2',
      'Sunday loop',
      HOME.label,
      HOME.label,
      'Sunday loop',
    ],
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

test('a stop is a named waypoint, and an announced point of the route between its roads', () => {
  const lunch = placeStop('lunch', { label: 'Café', lat: 42.52, lng: 1.515, placeId: null });
  const gpx = gpxOf(
    builtRoute({ stops: [roadStop(zigzagRoad(1)), lunch, roadStop(zigzagRoad(2))] }),
  );
  assert.match(gpx, /<wpt lat="42.52000" lon="1.51500">\s*<name>Café</);
  const points = gpx.match(/<rtept.*?<\/rtept>/gs);
  const at = points.findIndex((point) => /Café.*ViaPoint/s.test(point));
  assert.match(points[at - 1], /lon="1.510\d\d".*ShapingPoint/s);
  assert.match(points[at + 1], /lon="1.520\d\d".*ShapingPoint/s);
});

test("a long route keeps within a satnav's limits, and on its line", () => {
  const road = zigzagRoad(1, { points: 12_000 });
  road.geometry = road.geometry.map((_, i) => [1.5 + Math.sin(i / 8) / 1000, 42.5 + i / 5000]);
  const elements = elementsOf(gpxOf(builtRoute({ segments: [road] })));
  const track = named(elements, 'trkpt').map(({ lat, lon }) => [Number(lon), Number(lat)]);
  assert.ok(track.length <= 10_000);
  assert.ok(road.geometry.slice(500, 560).every((spot) => projectOnLine(spot, track).offM < 3));
  const kinds = elements.filter(({ name }) => name.startsWith('trp:')).map(({ name }) => name[4]);
  assert.match(kinds.join(''), /^V(S{1,124}V){3,}$/);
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
  const route = builtRoute();
  route.build.polyline = encodeLine([
    [180, 0.00001],
    [179, 0],
  ]);
  assert.match(gpxOf(route), /<trkpt lat="0.00001" lon="-180.00000"\/>/);
});
