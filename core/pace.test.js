import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lineLengthM, moveBy } from './geometry.js';
import { bendDelayS } from './pace.js';

const CRUISE_MPS = 25;

/** A line from its edges, each a length and the turn that comes before it. */
function lineOf(edges) {
  const line = [[8, 46]];
  let heading = 0;
  for (const [metres, turn] of edges) line.push(moveBy(line.at(-1), (heading += turn), metres));
  return line;
}

const arc = (radiusM, degrees, stepDeg) =>
  Array(degrees / stepDeg).fill([(radiusM * stepDeg * Math.PI) / 180, stepDeg]);
const speedOn = (line) =>
  lineLengthM(line) / (lineLengthM(line) / CRUISE_MPS + bendDelayS(line, CRUISE_MPS));

test('a straight, a motorway curve and a line of no length cost nothing', () => {
  const lines = [Array(20).fill([50, 0]), arc(800, 90, 5), [[0, 0]], []].map(lineOf);
  for (const line of lines) assert.ok(bendDelayS(line, CRUISE_MPS) < 1e-6);
});

test('a steady bend of 40 m radius is ridden at about 10 m/s, however finely it is mapped', () => {
  for (const stepDeg of [2, 6, 15, 20]) {
    const speed = speedOn(lineOf(arc(40, 3600, stepDeg)));
    assert.ok(speed > 9.9 && speed < 10.6, `${speed} m/s at ${stepDeg}°`);
  }
});

test('a hairpin also costs the braking before it and the speeding up after', () => {
  const delayS = bendDelayS(
    lineOf([[1000, 0], [10, 0], ...arc(15, 180, 36), [10, 0], [1000, 0]]),
    CRUISE_MPS,
  );
  const [hairpinMps, hairpinM] = [Math.sqrt(2.5 * 15), Math.PI * 15];
  const inBendS = hairpinM / hairpinMps - hairpinM / CRUISE_MPS;
  const eitherSideS = (CRUISE_MPS - hairpinMps) ** 2 / (1.2 * CRUISE_MPS);
  assert.ok(Math.abs(delayS - inBendS - eitherSideS) < 2, `${delayS} s`);
});

test('bends never make a road quicker, and a faster rider still arrives no later', () => {
  const edge = fc.tuple(fc.integer({ min: 0, max: 300 }), fc.integer({ min: -180, max: 180 }));
  const property = fc.property(fc.array(edge, { maxLength: 30 }).map(lineOf), (line) => {
    const timeS = (speed) => lineLengthM(line) / speed + bendDelayS(line, speed);
    assert.ok(bendDelayS(line, 10) >= 0 && timeS(30) <= timeS(10) + 1e-6);
  });
  fc.assert(property, { seed: 1 });
});
