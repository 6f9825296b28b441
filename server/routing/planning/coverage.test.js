import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { measureLine, moveBy, sliceLine } from '../../../core/geometry.js';
import { madeUpMap } from '../../testing/madeUpMap.js';
import { checkCoverage } from './coverage.js';

function measured(line) {
  const marks = measureLine(line);
  return { line, marks, lengthM: marks.at(-1) };
}

const road = measured(madeUpMap().hairpins([0, 0], { legs: 10, radiusM: 10 }));
const part = (fromM, toM) => sliceLine(road.line, fromM, toM);
const check = (...parts) => checkCoverage(road, measured(parts.flat()));
const holds = (faults, alongM) => faults.some(([fromM, toM]) => fromM <= alongM && alongM <= toM);

test('the road itself passes, even a few metres short at each end', () => {
  assert.deepEqual(check(part(4, road.lengthM - 4)), { faults: [], errorM: 0, passes: true });
});

test('the road ridden backwards, or only half of it, fails', () => {
  assert.equal(check(road.line.toReversed()).passes, false);
  assert.equal(check(part(0, road.lengthM / 2)).passes, false);
});

test('a shortcut across a bend fails, and is located', () => {
  const { passes, faults } = check(part(0, 100), part(331, Infinity));
  assert.ok(!passes && holds(faults, 215) && !holds(faults, 1000));
});

test('a loop anywhere fails, though every metre is ridden', () => {
  const property = fc.property(fc.integer({ min: 20, max: 2200 }), (alongM) => {
    const head = part(0, alongM);
    const { passes, faults } = check(head, [moveBy(head.at(-1), 45, 300)], part(alongM, Infinity));
    assert.ok(!passes && faults.length > 0);
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});
