import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTags } from '../../policy/testing/tags.js';
import { roadTraits } from './roadTraits.js';

const traitsOf = (text) => roadTraits({ highway: 'tertiary', ...parseTags(text) });

test('offers paved public roads, back roads included', () => {
  for (const tags of [
    'highway=trunk',
    'highway=unclassified',
    'highway=residential',
    'surface=Asphalt; concrete:plates',
    'surface=sett',
    'tracktype=grade1',
    'access=permissive',
    'access=no|motor_vehicle=yes',
    'vehicle=no|motorcar=yes|motorcycle=designated',
    'toll=yes',
    'hgv=no',
  ]) {
    assert.ok(traitsOf(tags), tags);
  }
});

test('leaves out roads that nobody may ride, or that are no through road', () => {
  for (const tags of [
    ...['track', 'service', 'motorway', 'primary_link', 'living_street', 'raceway', 'path'].map(
      (kind) => `highway=${kind}`,
    ),
    'surface=gravel',
    'surface=asphalt;dirt',
    'surface=woodchips',
    'tracktype=grade3',
    'smoothness=horrible',
    'ice_road=yes',
    '4wd_only=yes',
    'ford=yes',
    'service=driveway',
    'junction=roundabout',
    'area=yes',
    'oneway=reversible',
    'access=private',
    'access=destination',
    'motorcycle=no',
    'motorcar=no',
    'access=yes|motor_vehicle=forestry',
    'access=no|motorcycle=yes',
  ]) {
    assert.equal(traitsOf(tags), null, tags);
  }
});

test('only a minor road has an unknown surface', () => {
  const unknown = ['highway=tertiary', 'highway=primary', 'surface=paved'].map(
    (tags) => traitsOf(tags).surfaceUnknown,
  );
  assert.deepEqual(unknown, [true, false, false]);
});

test('a name is one clean line', () => {
  assert.equal(traitsOf('name= Col\0 de\n la  Croix ').name, 'Col de la Croix');
});
