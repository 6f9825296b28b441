import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSuggester } from './suggester.js';

test('waypoints that lie too far apart for the time do not read every road between', async () => {
  const heightsDeg = [];
  const catalogue = {
    async roadsAround({ bbox: [, south, , north] }) {
      heightsDeg.push(north - south);
      return [];
    },
    byIds: async () => ({ segments: [], missing: [] }),
    closuresIn: async () => [],
  };
  const builders = { run: (task, loadArgs) => loadArgs() };
  const waypoints = [
    { lat: 38.7, lng: -9.1 },
    { lat: 55.8, lng: 37.6 },
  ];
  await createSuggester({ catalogue, builders }).suggest({ waypoints, durationS: 3600 });
  assert.ok(heightsDeg.length > 0 && Math.max(...heightsDeg) < 2, String(heightsDeg));
});
