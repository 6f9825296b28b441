import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lineLengthM, moveBy } from './geometry.js';
import { decodeLine, encodeLine } from './polyline.js';
import { judgeRide } from './rideMeasures.js';
import { createTrail } from './trail.js';

const drawAt =
  (origin) =>
  (...spots) =>
    spots.map(([east, north]) => moveBy(moveBy(origin, 0, north), 90, east));
const draw = drawAt([8.5, 46.5]);
const wave = (swingM) =>
  Array.from({ length: 201 }, (_, i) => [i * 15, swingM * Math.sin((i * Math.PI) / 10)]);

const assertNear = (actual, expected, tolerance) =>
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not ${expected}`);

test('a square loop repeats nothing, and turns at three corners', () => {
  const ride = judgeRide(draw([0, 0], [1000, 0], [1000, 1000], [0, 1000], [0, 0]));
  assert.equal(ride.repeatedM, 0);
  assertNear(ride.freshDegPerKm, 270 / 4, 0.1);
});

test('there and back, anywhere, repeats half and turns no more than one way', () => {
  const origins = fc.tuple(fc.constantFrom(-120, 0, 179.99), fc.integer({ min: -70, max: 70 }));
  const property = fc.property(origins, fc.integer({ min: 20, max: 80 }), (origin, swingM) => {
    const there = drawAt(origin)(...wave(swingM));
    const [once, twice] = [there, [...there, ...there.toReversed()]].map(judgeRide);
    assert.equal(once.repeatedM, 0);
    assertNear(twice.repeatedM, lineLengthM(there) - 30, 15);
    assertNear(twice.freshTurningDeg / once.freshTurningDeg, 1, 0.02);
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});

test('the other carriageway is a repeat, but a road 20 m off or a crossing is not', () => {
  const backAt = (northM) => judgeRide(draw([0, 0], [1000, 0], [1000, northM], [0, northM]));
  assertNear(backAt(9).repeatedM, 970, 15);
  assert.equal(backAt(20).repeatedM, 0);
  assert.equal(judgeRide(draw([0, 0], [500, 0], [500, 99], [205, 99], [205, -99])).repeatedM, 0);
});

test("a polyline's rounding adds no turning, and a ride of no length has none", () => {
  const straight = draw(...Array.from({ length: 300 }, (_, i) => [i * 7, i * 3]));
  assert.equal(judgeRide(decodeLine(encodeLine(straight))).freshTurningDeg, 0);
  assert.equal(judgeRide(draw([0, 0], [0, 0])).freshDegPerKm, 0);
});

test('a trail tells which stretches of a line run along it', () => {
  const trail = createTrail([draw([600, 0], [300, 0])], 4);
  const [[fromM, toM], ...others] = trail.stretchesOf(draw([0, 0], [1000, 0]));
  assertNear(fromM, 300, 10);
  assertNear(toM, 600, 10);
  assert.deepEqual([others, trail.stretchesOf(draw([0, 6], [1000, 6]))], [[], []]);
});
