import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bendsAlong, countCurves } from './curves.js';
import { moveBy } from './geometry.js';

/** A line from steps of `[turn in degrees, then metres ahead]`. */
function drive(steps, start = [8.5, 46.5]) {
  const line = [start];
  let heading = 0;
  for (const [turn, metres] of steps) line.push(moveBy(line.at(-1), (heading += turn), metres));
  return line;
}
const straight = (metres) => [[0, metres]];
const arc = (degrees, points, metres = 10) => Array(points).fill([degrees / points, metres]);
const curvesOf = (...parts) => countCurves(drive([straight(50), ...parts].flat()));

test('a hairpin is one curve, however many points draw it', () => {
  assert.deepEqual(
    [2, 6, 60].map((points) => curvesOf(arc(180, points, 60 / points))),
    [1, 1, 1],
  );
});

test('an S is two curves, each with its side and place', () => {
  const bends = bendsAlong(drive([straight(50), arc(90, 6), arc(-60, 4)].flat()));
  assert.deepEqual(
    bends.map(({ fromM, toM, degrees }) => [fromM, toM, degrees].map(Math.round)),
    [
      [50, 100, 90],
      [110, 140, -60],
    ],
  );
});

test('two turns to one side count apart only with a straight between them', () => {
  assert.equal(curvesOf(arc(60, 4), straight(40), arc(60, 4)), 1);
  assert.equal(curvesOf(arc(60, 4), straight(200), arc(60, 4)), 2);
});

test('a wobble in the drawing neither counts nor splits a curve', () => {
  assert.equal(curvesOf(...Array(20).fill([arc(5, 1), arc(-5, 1)].flat())), 0);
  assert.equal(curvesOf(arc(80, 4), arc(-4, 1), arc(80, 4)), 1);
});

test('a kink, or a sweep too wide to feel, is no curve', () => {
  assert.equal(curvesOf(arc(20, 2)), 0);
  assert.equal(curvesOf(arc(90, 90, 50)), 0);
  assert.equal(countCurves([[8.5, 46.5]]), 0);
});

test('direction, latitude and repeated points do not change the count', () => {
  const turn = fc.constantFrom(0, 3, -3, 17.7, -17.7, 47.1, -47.1, 100.3, -100.3);
  const steps = fc.array(fc.tuple(turn, fc.constantFrom(7, 31, 250)), { maxLength: 12 });
  const property = fc.property(steps, (path) => {
    const line = drive(path);
    const count = countCurves(line);
    assert.equal(countCurves([...line].reverse()), count);
    assert.equal(countCurves(line.flatMap((point) => [point, point])), count);
    assert.equal(countCurves(drive(path, [179.999, 65])), count);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
