import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { boundsAround, boundsOf, boundsOverlap, centreOf, normaliseBounds } from './bounds.js';
import {
  coordinateAt,
  distanceM,
  lineLengthM,
  moveBy,
  projectOnLine,
  sliceLine,
} from './geometry.js';
import { nearestSegment } from './nearestSegment.js';
import { decodeLine, encodeLine } from './polyline.js';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const near = (actual, expected, within) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual} is not near ${expected}`);

/** A line that wanders east from anywhere, across 180° too. */
const lines = fc
  .tuple(
    fc.oneof(between(-180, 180), fc.constant(179.999)),
    between(-70, 70),
    fc.array(fc.tuple(between(20, 160), between(5, 300)), { minLength: 1, maxLength: 30 }),
  )
  .map(([lng, lat, steps]) =>
    steps.reduce((line, step) => [...line, moveBy(line.at(-1), ...step)], [[lng, lat]]),
  );

test('a degree of latitude is 111,195 m', () => {
  assert.equal(Math.round(distanceM([8, 46], [8, 47])), 111_195);
});

test('slicing and projecting agree with the distance along a line', () => {
  fc.assert(
    fc.property(lines, between(0, 1), between(0, 1), (line, a, b) => {
      const [fromM, toM] = [Math.min(a, b), Math.max(a, b)].map(
        (share) => share * lineLengthM(line),
      );
      near(lineLengthM(sliceLine(line, fromM, toM)), toM - fromM, 0.1);
      const { alongM, offM } = projectOnLine(coordinateAt(line, toM), line);
      near(alongM, toM, 0.1);
      near(offM, 0, 0.01);
    }),
    { seed: 1 },
  );
});

test("a line's box holds all of it", () => {
  fc.assert(
    fc.property(lines, (line) => {
      const box = boundsOf(line);
      for (const [lng, lat] of line)
        assert.ok(boundsOverlap(box, boundsAround({ lat, lng }, 0.01)));
      assert.ok(distanceM(line[0], [centreOf(box).lng, centreOf(box).lat]) <= lineLengthM(line));
    }),
    { seed: 1 },
  );
});

test('a view across 180°, or round the world, becomes a valid box', () => {
  assert.deepEqual(normaliseBounds([170, -20, 190, -10]), [170, -20, -170, -10]);
  assert.deepEqual(normaliseBounds([-300, -95, 300, 95]), [-180, -90, 180, 90]);
  assert.equal(boundsOverlap([170, -20, -170, -10], [0, -20, 10, -10]), false);
});

test('a polyline is latitude first, at precision 5', () => {
  assert.equal(encodeLine([[-120.2, 38.5]]), '_p~iF~ps|U');
  assert.deepEqual(decodeLine('_p~iF~ps|U'), [[-120.2, 38.5]]);
  assert.deepEqual(decodeLine(''), []);
});

test('a tap goes to the nearest road within reach', () => {
  const road = (id, eastM) => {
    const start = moveBy([8, 46], 90, eastM);
    return { id, geometry: [moveBy(start, 180, 500), moveBy(start, 0, 500)] };
  };
  const roads = [road('far', 80), road('close', -40)];
  assert.equal(nearestSegment(roads, [8, 46], 100).id, 'close');
  assert.equal(nearestSegment(roads, [8, 46], 30), null);
});
