import assert from 'node:assert/strict';
import { countCurves } from '../../../core/curves.js';
import { lineLengthM } from '../../../core/geometry.js';
import { segmentIdSchema } from '../../../core/schemas.js';
import { scoreLine } from '../../../core/score.js';
import { madeUpMap } from '../../testing/madeUpMap.js';
import { findSegments } from './findSegments.js';

/** Checks what must hold of any map's segments. */
export function assertSound(segments) {
  const byId = new Map(segments.map((segment) => [segment.id, segment]));
  assert.equal(byId.size, segments.length);
  for (const segment of segments) {
    const { id, name, geometry, lengthM, score, curveCount, roadSegmentIds } = segment;
    assert.deepEqual(JSON.parse(JSON.stringify(segment)), segment);
    assert.equal(segmentIdSchema.parse(id), id);
    assert.notEqual(name, '');
    assert.equal(score, scoreLine(geometry));
    assert.equal(curveCount, countCurves(geometry));
    assert.equal(lengthM, Math.round(lineLengthM(geometry)));
    assert.ok(lengthM >= 1000 && lengthM <= 20000, `${name} is ${lengthM} m long`);
    assert.ok(roadSegmentIds.includes(id));
    for (const other of roadSegmentIds) {
      assert.deepEqual(byId.get(other).roadSegmentIds, roadSegmentIds);
    }
  }
  return segments;
}

/** The segments of the made-up map that `draw(map)` fills. */
export async function segmentsOf(draw, options) {
  const map = madeUpMap(options);
  draw(map);
  return assertSound(await findSegments(await map.save()));
}

/** Three kilometres of steady bends, heading east. */
export const twisty = (map, north = 0) => map.wave([0, north], [3000, north], { bends: 20 });

/** A short street that makes a junction of a coordinate. */
export const sideStreet = (map, [lng, lat]) =>
  map.road(
    [
      [lng, lat],
      [lng, lat - 0.002],
    ],
    { highway: 'residential' },
  );
