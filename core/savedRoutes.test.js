import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editPlan, moveStop } from './draft.js';
import { copyNameFor, summaryOf, wouldLosePicks } from './savedRoutes.js';
import { routeNameSchema } from './schemas.js';
import { builtRoute, HOME, zigzagRoad } from './testing/savedRoutes.js';

const saved = builtRoute();
const summaries = [summaryOf(saved)];
const other = builtRoute({ id: 'route-2', segments: [zigzagRoad(7)] });

test('picks are at risk unless they are saved as they stand', () => {
  assert.equal(wouldLosePicks(saved, other, summaries), false);
  assert.equal(wouldLosePicks(saved, other, []), true);
  assert.equal(wouldLosePicks(moveStop(saved, 0, 1), other, summaries), true);
  assert.equal(
    wouldLosePicks(editPlan(saved, { start: { ...HOME, lat: 42 } }), saved, summaries),
    true,
  );
});

test('nothing is at risk in an empty draft, or when the same route is opened again', () => {
  assert.equal(wouldLosePicks(editPlan(saved, { stops: [] }), other, []), false);
  assert.equal(wouldLosePicks(saved, { ...saved, id: 'route-3' }, []), false);
});

test('a copy takes the next free number, and stays a valid name', () => {
  assert.equal(copyNameFor('Loop', ['Loop']), 'Loop (2)');
  assert.equal(copyNameFor('Loop (2)', ['Loop', 'Loop (2)']), 'Loop (3)');
  assert.equal(copyNameFor('Tour (2026)', ['Tour (2026)']), 'Tour (2026) (2)');
  assert.equal(routeNameSchema.parse(copyNameFor('🏍'.repeat(60), [])), `${'🏍'.repeat(56)} (2)`);
});
