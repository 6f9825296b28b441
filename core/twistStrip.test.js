import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lineLengthM, moveBy } from './geometry.js';
import { bandOf, scoreLine } from './score.js';
import { darkerStretches, twistStrip } from './twistStrip.js';

/** Edges of 24 m, each turning so many degrees from the one before. */
function lineOf(turns) {
  const line = [[8, 46]];
  let heading = 0;
  for (const turn of turns) line.push(moveBy(line.at(-1), (heading += turn), 24));
  return line;
}

test('hairpins show in their own stretch of a straight road', () => {
  const turns = Array(42).fill(0).fill(60, 23, 27).fill(-60, 27, 31);
  assert.deepEqual(twistStrip(lineOf(turns)), [0, 0, 63, 0]);
});

test("the stretches average to the road's score", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -40, max: 40 }), { minLength: 2, size: 'large' }),
      (turns) => {
        const scores = twistStrip(lineOf(turns));
        const mean = scores.reduce((sum, score) => sum + score) / scores.length;
        assert.ok(Math.abs(mean - scoreLine(lineOf(turns))) <= 1);
      },
    ),
    { seed: 1 },
  );
});

test('the darker stretches are just those of the strip that outscore the road', () => {
  const bends = fc.tuple(fc.integer({ min: 0, max: 90 }), fc.integer({ min: 1, max: 30 }));
  fc.assert(
    fc.property(fc.array(bends, { minLength: 1 }), (pieces) => {
      const geometry = lineOf(pieces.flatMap(([turn, edges]) => Array(edges).fill(turn)));
      const score = scoreLine(geometry);
      const strip = twistStrip(geometry);
      const drawn = strip.map(() => bandOf(score));
      for (const { band, from, to, line } of darkerStretches({ geometry, score })) {
        drawn.fill(band, from, to);
        const expectedM = (lineLengthM(geometry) * (to - from)) / strip.length;
        assert.ok(Math.abs(lineLengthM(line) - expectedM) < 0.1);
      }
      assert.deepEqual(
        drawn,
        strip.map((stretch) => bandOf(Math.max(stretch, score))),
      );
    }),
    { seed: 1 },
  );
});
