import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lineLengthM, moveBy } from '../../../core/geometry.js';
import { closuresOf } from '../../catalogue/network/closures.js';
import { createClosures } from './closures.js';

const GATE = [8.5, 46.5];
const HEADINGS = Array.from({ length: 24 }, (_, i) => 15 * i);

/** Whether a line meets a winter gate in January. The gate's neighbours lie `gapM` from it. */
function meetsGate(line, { heading, gapM, endsWay }) {
  const [before, after] = [heading + 180, heading].map((towards) => ({
    coordinate: moveBy(GATE, towards, gapM),
  }));
  const gate = { coordinate: GATE, isInside: true, barrier: { closure: 'Oct–May' } };
  const ways = endsWay
    ? [{ nodes: [before, gate] }, { nodes: [gate, after] }]
    : [{ nodes: [before, gate, after] }];
  const dated = closuresOf(ways);
  const closures = createClosures({ dated, reported: [], departure: '2030-01-10T10:00:00Z' });
  return closures.on({ line, lengthM: lineLengthM(line), durationS: 60 }, 0).length > 0;
}

const everyGate = (gapsM) =>
  HEADINGS.flatMap((heading) =>
    gapsM.flatMap((gapM) => [true, false].map((endsWay) => ({ heading, gapM, endsWay }))),
  );

test('a dated gate shuts its road, however closely the road is drawn round it', () => {
  for (const gate of everyGate([1, 2, 4, 60])) {
    const line = [moveBy(GATE, gate.heading + 180, 500), GATE, moveBy(GATE, gate.heading, 500)];
    assert.ok(meetsGate(line, gate), JSON.stringify(gate));
  }
});

test('a dated gate just beyond a junction does not shut the road that turns off there', () => {
  for (const gate of everyGate([3, 4])) {
    const junction = moveBy(GATE, gate.heading + 180, gate.gapM);
    const line = [
      moveBy(junction, gate.heading + 180, 500 + gate.heading / 36),
      junction,
      moveBy(junction, gate.heading + 90, 500),
    ];
    assert.ok(!meetsGate(line, gate), JSON.stringify(gate));
  }
});
