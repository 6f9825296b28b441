import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lineLengthM, moveBy } from './geometry.js';
import { BANDS, bandOf, countByBand, scoreLine } from './score.js';

/** Edges of 100 m that swing either side of a heading. */
function zigzag({ start = [8, 46], heading = 90, swing = 30, edges = 10 } = {}) {
  const line = [start];
  for (let i = 0; i < edges; i++) {
    line.push(moveBy(line.at(-1), heading + (i % 2 ? swing : -swing), 100));
  }
  return line;
}

test('the score is degrees of turning per km over 30', () => {
  assert.equal(Math.round(lineLengthM(zigzag())), 1000);
  assert.equal(scoreLine(zigzag()), (9 * 60) / 30);
  assert.equal(scoreLine(zigzag({ swing: 0 })), 0);
});

test('the score stops at 100, and a line with no length scores 0', () => {
  const coil = [[8, 46]];
  for (let i = 0; i < 50; i++) coil.push(moveBy(coil.at(-1), i * 45, 10));
  assert.equal(scoreLine(coil), 100);
  assert.equal(scoreLine([coil[0], coil[0]]), 0);
});

test('repeated points, north, 65° latitude and 180° leave the score as it is', () => {
  assert.equal(scoreLine(zigzag().flatMap((coordinate) => [coordinate, coordinate])), 18);
  assert.equal(scoreLine(zigzag({ heading: 0 })), 18);
  assert.equal(scoreLine(zigzag({ start: [20, 65] })), 18);
  assert.equal(scoreLine(zigzag({ start: [179.996, -16] })), 18);
});

test('a road scores the same wherever it lies and whichever way it is ridden', () => {
  const degrees = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      degrees(-180, 180),
      degrees(-70, 70),
      degrees(0, 360),
      fc.integer({ min: 0, max: 16 }),
      (lng, lat, heading, steps) => {
        const line = zigzag({ start: [lng, lat], heading, swing: steps * 5 });
        assert.equal(scoreLine(line), steps * 3);
        assert.equal(scoreLine(line.toReversed()), steps * 3);
      },
    ),
    { seed: 1 },
  );
});

test('scores fall into five bands of twenty, with 100 in the darkest', () => {
  assert.deepEqual(
    [0, 19, 20, 39, 40, 59, 60, 79, 80, 100].map(bandOf),
    [0, 0, 1, 1, 2, 2, 3, 3, 4, 4],
  );
  assert.deepEqual(BANDS.at(-1), { index: 4, min: 80, max: 100 });
  assert.deepEqual(countByBand([{ score: 3 }, { score: 19 }, { score: 85 }]), [2, 0, 0, 0, 1]);
});
