import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closureOf, mayBlock } from './access.js';
import { roadTraits } from './roadTraits.js';

const parse = (text) => Object.fromEntries(text.split('|').map((tag) => tag.split(/=(.*)/s)));
const traitsOf = (text) => roadTraits({ highway: 'tertiary', ...parse(text) });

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

test('a closure reads as words that follow "Closed"', () => {
  for (const [tags, closure] of [
    ['access:conditional=no @ (Oct-May)', 'Oct–May'],
    ['motor_vehicle:conditional=no@Nov 1 - Apr 30', 'Nov 1–Apr 30'],
    ['motorcycle:conditional=no @ (Sa,Su; PH)', 'Sa,Su; PH'],
    ['vehicle:conditional=no @ (weight>7.5); no @ winter', 'winter'],
    ['seasonal=spring;summer', 'outside spring, summer'],
    ['seasonal=yes', 'part of the year'],
    ['seasonal=no', null],
    ['hgv:conditional=no @ (Oct-May)', null],
    ['access:conditional=yes @ (Oct-May)', null],
  ]) {
    assert.equal(closureOf(parse(tags)), closure, tags);
  }
});

test('a barrier may block unless the map says that it lets riders through', () => {
  for (const [tags, blocks] of [
    ['barrier=gate', true],
    ['barrier=bollard|motorcycle=yes', true],
    ['barrier=gate|access=yes|locked=yes', true],
    ['barrier=cattle_grid|access=private', true],
    ['barrier=gate|access=yes', false],
    ['barrier=lift_gate|access:conditional=no @ (Oct-May)', false],
    ['barrier=toll_booth', false],
  ]) {
    assert.equal(mayBlock(parse(tags)), blocks, tags);
  }
});
