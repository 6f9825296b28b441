import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isClosedAt, isOver } from './dates.js';
import { routerNodeTags, routerRelationTags, routerWayTags } from './routerTags.js';
import { parseTags } from './testing/tags.js';
import { isToll, nodeVerdict, wayVerdict } from './verdicts.js';

const ALPS = [8.5, 46.5];
const way = (text) => wayVerdict({ highway: 'tertiary', ...parseTags(text) });
const closedAt = (text, time, at = ALPS) =>
  isClosedAt({ seasonal: way(text).closure, geometry: [at] }, time);

test('the stricter of the rules for a motorcycle and a car holds', () => {
  for (const [tags, access] of [
    ['access=no|motor_vehicle=yes', 'open'],
    ['motor_vehicle=no|motor_vehicle:conditional=yes @ (May-Oct)', 'open'],
    ['route=ferry|highway=|foot=yes|motor_vehicle=yes', 'open'],
    ['access=destination', 'private'],
    ['motor_vehicle=forestry;permit', 'private'],
    ['motorcar=private|motorcycle=yes', 'private'],
    ['highway=track|surface=asphalt', 'private'],
    ['motorcycle=no', undefined],
    ['vehicle=agricultural', undefined],
    ['access=no|access:conditional=yes @ permit_holder', undefined],
    ['smoothness=impassable', undefined],
    ['route=ferry|highway=|foot=yes', undefined],
    ['highway=footway', undefined],
  ]) {
    assert.equal(way(tags)?.access, access, tags);
  }
});

test('a ban in one direction makes a one-way road', () => {
  for (const [tags, direction] of [
    ['oneway=-1', -1],
    ['junction=roundabout', 1],
    ['oneway=alternating', 0],
    ['motor_vehicle:forward=no', -1],
    ['motorcycle:backward=destination', 1],
    ['oneway=yes|vehicle:forward=no', undefined],
  ]) {
    assert.equal(way(tags)?.direction, direction, tags);
  }
});

test('a road is a toll road if a motorcycle or a car pays, by its tags or at a booth', () => {
  for (const [tags, node, toll] of [
    ['toll:motorcycle=yes', '', true],
    ['toll=yes|toll:motorcycle=no', '', true],
    ['toll:hgv=yes', '', false],
    ['', 'barrier=toll_booth', true],
    ['toll=no', 'barrier=toll_booth', false],
    ['', 'highway=toll_gantry', false],
    ['', 'highway=toll_gantry|toll=yes', true],
  ]) {
    assert.equal(isToll(way(tags), { 3: parseTags(node) }), toll, tags + node);
  }
});

test('a barrier is shut, private or open by its kind, unless its tags say otherwise', () => {
  for (const [tags, access, mayBeShut = false] of [
    ['barrier=gate', 'open', true],
    ['barrier=gate|access=yes', 'open'],
    ['barrier=toll_booth|access=no|motor_vehicle=yes', 'open'],
    ['barrier=lift_gate|locked=yes|access:conditional=no @ (Oct-May)', 'open'],
    ['barrier=bollard|motor_vehicle=yes', 'open'],
    ['barrier=cattle_grid|access=private', 'private'],
    ['barrier=gate|access=yes|locked=yes', 'shut'],
    ['barrier=bollard|motorcycle=yes', 'shut'],
    ...['jersey_barrier', 'log', 'bus_trap', 'chain'].map((kind) => [`barrier=${kind}`, 'shut']),
  ]) {
    const verdict = nodeVerdict(parseTags(tags));
    assert.deepEqual([verdict.access, verdict.mayBeShut], [access, mayBeShut], tags);
  }
});

test('a closure reads as words that follow "Closed"', () => {
  for (const [tags, text] of [
    ['access:conditional=no @ (Oct-May)', 'Oct–May'],
    ['motor_vehicle:conditional=no@Nov 1 - Apr 30', 'Nov 1–Apr 30'],
    ['motorcycle:conditional=no @ (Sa,Su; PH)', 'Sa,Su; PH'],
    ['vehicle:conditional=no @ (weight>7.5); no @ winter', 'winter'],
    ['motor_vehicle=no|motor_vehicle:conditional=yes @ (May-Oct)', 'outside May–Oct'],
    ['seasonal=spring;summer', 'outside spring, summer'],
    ['seasonal=yes', 'part of the year'],
    ['seasonal=no', undefined],
    ['hgv:conditional=no @ (Oct-May)', undefined],
    ['access:conditional=yes @ (Oct-May)', undefined],
  ]) {
    assert.equal(way(tags).closure ?? undefined, text, tags);
  }
  const gate = nodeVerdict(parseTags('barrier=gate|opening_hours=06:00-20:00'));
  assert.equal(gate.closure, 'outside 06:00–20:00');
});

test('a closure holds on its dates, however mappers write them', () => {
  for (const when of [
    'Oct-May',
    'November-April',
    '1 Nov - 30 Apr',
    'winter',
    '2029-2030',
    '2029 Mar 01-2030 Apr 30',
    '2029-03-01 - 2030-04-30',
    '2029 Mar-2030 Feb',
    'Nov-Mar AND 08:00-18:00',
  ]) {
    const closed = (day) => closedAt(`access:conditional=no @ (${when})`, `${day}T12:00Z`);
    assert.deepEqual([closed('2030-02-28'), closed('2031-07-01')], [true, false], when);
  }
  const summerRoad = 'motor_vehicle=no|motor_vehicle:conditional=yes @ (May-Oct)';
  assert.equal(closedAt(summerRoad, '2030-01-15T12:00Z'), true);
  assert.equal(closedAt(summerRoad, '2030-07-15T12:00Z'), false);
  const butSundays = 'access:conditional=no @ (Oct-May); yes @ Su';
  assert.equal(closedAt(butSundays, '2030-01-12T12:00Z'), true);
  assert.equal(closedAt(butSundays, '2030-01-13T12:00Z'), false);
  const byDay = 'access=no|access:conditional=yes @ (06:00-20:00; Dec-Mar off; PH off)';
  assert.equal(closedAt(byDay, '2030-01-15T12:00Z'), true);
  assert.equal(closedAt(byDay, '2030-07-15T12:00Z'), false);
  assert.equal(closedAt('seasonal=dry_season', '2030-01-15T12:00Z'), false);
  assert.equal(closedAt('access:conditional=no @ snow', '2030-01-15T12:00Z'), false);
});

test('times, seasons and holidays are those of the road', () => {
  const night = 'access:conditional=no @ (22:00-06:00)';
  assert.equal(closedAt(night, '2030-01-15T12:00Z'), false);
  assert.equal(closedAt(night, '2030-01-15T12:00Z', [172, -43]), true);
  assert.equal(closedAt('seasonal=summer', '2030-07-15T12:00Z', [172, -43]), true);
  const weekends = 'motorcycle:conditional=no @ (Sa,Su,PH)';
  assert.equal(closedAt(weekends, '2030-10-03T12:00Z', [8.7, 49.4]), true);
  assert.equal(closedAt(weekends, '2030-10-02T12:00Z', [8.7, 49.4]), false);
  assert.equal(closedAt(weekends, '2030-10-05T06:00Z', [85.3, 27.7]), true);
});

test('works of past years are over', () => {
  const over = ['2016 Apr 25–2016 Sep 26', '2029–2030', 'Oct–May', '2016; Sa', 'outside 2016'];
  assert.deepEqual(
    over.map((text) => isOver(text, '2030-06-01')),
    [true, false, false, false, false],
  );
});

test('a yearly closure outlives an exception for a past year', () => {
  const { closure } = way('access:conditional=no @ (Oct-May); yes @ (2021 Dec 24)');
  assert.equal(isOver(closure, '2030-06-01'), false);
  assert.equal(isOver('2016 except Su', '2030-06-01'), true);
});

test('a turn restriction for either vehicle is given to the router', () => {
  for (const [tags, restriction] of [
    ['type=restriction|restriction=no_left_turn|except=bicycle', 'no_left_turn'],
    ['type=restriction|restriction:motorcar=no_u_turn', 'no_u_turn'],
    ['type=restriction|restriction:conditional=no_right_turn @ (07:00-09:00)', 'no_right_turn'],
    ['type=restriction|restriction:hgv=no_left_turn', undefined],
    ['type=route|route=road', undefined],
  ]) {
    assert.equal(routerRelationTags(parseTags(tags))?.restriction, restriction, tags);
  }
});

test('no text in a tag breaks the policy, or reaches the router as a rule', () => {
  const keys = ['access', 'access:conditional', 'seasonal', 'opening_hours', 'barrier', 'oneway'];
  const text = fc.oneof(
    fc.string(),
    fc.string().map((when) => `no @ ${when}`),
  );
  const property = fc.property(fc.dictionary(fc.constantFrom(...keys), text), (tags) => {
    const given = routerWayTags({ highway: 'primary', ...tags }) ?? {};
    assert.ok(Object.keys(given).every((key) => !/^access|conditional|seasonal/.test(key)));
    routerNodeTags(tags);
    const closure = wayVerdict({ highway: 'primary', ...tags })?.closure;
    if (closure)
      assert.equal(typeof isClosedAt({ seasonal: closure, geometry: [ALPS] }, 0), 'boolean');
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
