import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { toPoint } from '../../core/geometry.js';
import { countByBand } from '../../core/score.js';
import { startServer } from '../testing/twisty.js';
import { SAMPLE_BOUNDS } from './index.js';

let server;
before(async () => (server = await startServer()));
after(() => server.stop());

async function find(text) {
  const { body } = await server.get(`/geocode?q=${encodeURIComponent(text)}&near=36,-40`);
  return body.places[0];
}

async function route(stops, options) {
  const waypoints = stops.map(({ lat, lng, segmentId }) => ({ lat, lng, segmentId }));
  const { status, body } = await server.post('/route', { waypoints, ...options });
  assert.equal(status, 200, JSON.stringify(body));
  const namesOn = ({ street, streets = [] }) => [street, ...streets.map(({ name }) => name)];
  return { ...body, streets: body.maneuvers.flatMap(namesOn).join() };
}

test('after the router’s check, a search is full, and the road of 85 can be ridden', async () => {
  const { segments, total } = (await server.get(`/segments?bbox=${SAMPLE_BOUNDS}`)).body;
  assert.ok(total > segments.length);
  assert.ok(countByBand(segments).every((count) => count > 0));

  const { id, geometry } = segments.find(
    ({ name, score }) => name === 'Skylark Road' && score === 85,
  );
  const home = await find('3 Market Street, Saltby');
  assert.deepEqual([home.label, home.detail], ['3 Market Street', 'Saltby, Sample Island']);
  const ends = [geometry[0], geometry.at(-1)].map((end) => ({ ...toPoint(end), segmentId: id }));
  assert.match((await route([home, ...ends, home])).streets, /Skylark Road/);
});

for (const [option, towns, notice] of [
  ['avoidHighways', ['Saltby', 'Ternby'], 'highway'],
  ['avoidTolls', ['Aldermoor', 'Fernhollow'], 'toll'],
]) {
  test(`${option} takes a far slower way from ${towns.join(' to ')}`, async () => {
    const stops = await Promise.all(towns.map(find));
    const [direct, avoiding] = [await route(stops), await route(stops, { [option]: true })];
    assert.ok(avoiding.durationS > 1.2 * direct.durationS);
    assert.ok(avoiding.notices.every(({ code }) => code !== notice));
  });
}
