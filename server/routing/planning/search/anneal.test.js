import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anneal } from './anneal.js';
import { createCosting, visitOf } from './draftCost.js';
import { planeGapM } from './neighbours.js';

const EFFORT = { moves: 6000, heats: [300, 10], seed: 1 };
const MOST_ROADS = 8;

/** Roads on a plane between an origin and a finish. The first two optional ones clash. */
function tableOf(roads) {
  const allowance = { most: MOST_ROADS };
  const home = { points: Array(2).fill({ x: 0, y: 0 }) };
  const all = [home, ...roads, home];
  const extras = [...all.keys()].filter((i) => all[i].optional);
  const clashing = extras.slice(0, 2);
  const visits = all.map(({ points, either = false, optional = false, isRanked }, i) => ({
    points,
    either,
    optional,
    rank: isRanked && !optional ? i : -1,
    allowance: all[i] === home ? undefined : allowance,
    clashes: all.map((_, j) => i === j || (clashing.includes(i) && clashing.includes(j))),
    near: extras,
  }));
  const endOf = (way, end) => visits[visitOf(way)].points[end ^ (way % 2)];
  return {
    visits,
    step: (from, to) => ({ seconds: planeGapM(endOf(from, 1), endOf(to, 0)), cost: 0, path: [] }),
    visitCost: visits.map(({ optional }) => (optional ? -10_000 : 0)),
    stretchCost: [],
    repeatCost: [],
    timeCost: (seconds) => seconds,
  };
}

const annealed = (table, start) => anneal(table.visits, createCosting(table), start, EFFORT);
const givenOf = ({ visits }) => visits.flatMap(({ optional }, i) => (optional ? [] : 2 * i));
const point = fc.record({ x: fc.nat(1000), y: fc.nat(1000) });
const road = (fields) =>
  fc.record({ points: fc.tuple(point, point), either: fc.boolean(), ...fields });

test('a draft keeps every rule, and is the same each time', () => {
  const own = fc.array(road({ isRanked: fc.boolean() }), { maxLength: 6 });
  const extra = fc.array(road({ optional: fc.constant(true) }), { minLength: 3, maxLength: 10 });
  const property = fc.property(own, extra, (required, optional) => {
    const table = tableOf([...required, ...optional]);
    const given = givenOf(table);
    const draft = annealed(table, given);
    const made = draft.map(visitOf);
    const ranks = made.map((visit) => table.visits[visit].rank).filter((rank) => rank >= 0);
    const byNumber = (a, b) => a - b;

    assert.deepEqual([draft[0], draft.at(-1)], [given[0], given.at(-1)]);
    assert.equal(new Set(made).size, made.length);
    assert.ok(given.every((way) => made.includes(visitOf(way))));
    assert.deepEqual(ranks, ranks.toSorted(byNumber));
    assert.ok(draft.every((way) => way % 2 === 0 || table.visits[visitOf(way)].either));
    assert.ok(!(made.includes(required.length + 1) && made.includes(required.length + 2)));
    assert.equal(made.length - 2, Math.min(MOST_ROADS, required.length + optional.length - 1));
    assert.deepEqual(annealed(table, given), draft);
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});

function* allDrafts(table, start, left, finish) {
  if (left.length === 0) yield [...start, finish];
  for (const way of left) {
    const rest = left.filter((other) => other !== way);
    for (const chosen of table.visits[visitOf(way)].either ? [way, way + 1] : [way]) {
      yield* allDrafts(table, [...start, chosen], rest, finish);
    }
  }
}

test('with 6 roads, it averages within 0.5% of trying every order and direction', () => {
  const lists = fc.sample(fc.array(road(), { minLength: 6, maxLength: 6 }), {
    seed: 2,
    numRuns: 12,
  });
  const excess = lists.map(tableOf).map((table) => {
    const [costOf, given] = [createCosting(table), givenOf(table)];
    const drafts = [...allDrafts(table, [given[0]], given.slice(1, -1), given.at(-1))];
    const least = drafts.reduce((best, draft) => Math.min(best, costOf(draft)), Infinity);
    return costOf(annealed(table, given)) / least - 1;
  });
  assert.ok(excess.reduce((sum, share) => sum + share) / excess.length < 0.005, String(excess));
});

test('a stretch costs more each time that it is ridden again', () => {
  const costOf = createCosting({
    ...tableOf([]),
    step: () => ({ seconds: 100, cost: 1, path: [0, 1, 0, 0] }),
    stretchCost: [-10, -20],
    repeatCost: [1000, 5000],
  });
  assert.equal(costOf([0, 2]), 100 + 1 - 3 * 10 - 20 + 2 * 1000);
});
