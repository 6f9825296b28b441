import assert from 'node:assert/strict';
import { toPoint } from '../../core/geometry.js';

export async function bestSegmentsOf(server, { bbox }, count) {
  return (await server.get(`/segments?bbox=${bbox}`)).body.segments.slice(0, count);
}

/** A `POST /route` body for a round trip over segments, from the start of the first. */
export function roundTripOver(segments) {
  const origin = toPoint(segments[0].geometry[0]);
  const ends = segments.flatMap(({ id, geometry }) =>
    [geometry[0], geometry.at(-1)].map((end) => ({ ...toPoint(end), segmentId: id })),
  );
  return { waypoints: [origin, ...ends, origin] };
}

/** Asserts that a server builds a round trip over the segments, and returns it. */
export async function assertBuilds(server, segments) {
  const { status, body } = await server.post('/route', roundTripOver(segments));
  assert.equal(status, 200, JSON.stringify(body));
  assert.deepEqual(
    body.segments.map(({ id }) => id),
    segments.map(({ id }) => id),
  );
  return body;
}
