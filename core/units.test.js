import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceIn, hoursAndMinutes, unitsForRegion } from './units.js';

const written = (units) => (metres) => Object.values(distanceIn(units, metres)).join(' ');

test('distances change unit without ever reading 1000 m or 0 mi', () => {
  assert.deepEqual([244, 994, 996, 8440, 123_400].map(written('km')), [
    '240 m',
    '990 m',
    '1 km',
    '8.4 km',
    '123 km',
  ]);
  assert.deepEqual([30, 300, 305, 1609, 200_000].map(written('mi')), [
    '100 ft',
    '980 ft',
    '0.2 mi',
    '1 mi',
    '124 mi',
  ]);
});

test('durations never read 60 minutes', () => {
  assert.deepEqual(hoursAndMinutes(3599), { hours: 1, minutes: 0 });
  assert.deepEqual(hoursAndMinutes(20), { hours: 0, minutes: 1 });
});

test('units follow the road signs of the region', () => {
  assert.deepEqual(['US', 'GB', 'CA', null].map(unitsForRegion), ['mi', 'mi', 'km', 'km']);
});
