import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { metresBetween } from '../core/geometry.js';
import { shareRidden } from '../server/routing/testing/checkRoute.js';
import { ANDORRA, skipWithoutExtracts } from '../server/testing/extracts.js';
import {
  ANDORRA_LA_VELLA as at,
  eventually,
  skipWithoutChromium,
  SMALL_PHONE,
  useApp,
} from './support/app.js';
import { mapAtRest, strokesIn } from './support/map.js';
import { build, openBuilder, pickBest, statusIs, storedDraft } from './support/planning.js';

const drawnRoute = async (app) => (await strokesIn(app, 'route'))[0]?.line;

describe('Suggestions', { skip: skipWithoutChromium() || skipWithoutExtracts() }, () => {
  const openApp = useApp({ extracts: [ANDORRA] });

  test('three taps give a ride that can be started, and rebuilt as picks', async (t) => {
    const app = await openApp(t, { at, viewport: SMALL_PHONE });
    await mapAtRest(app);
    await app.button('Suggest a ride').click();
    await app.radio('2 hours').click();
    await app.button('Use this ride').click();
    await statusIs(app, 'Built');
    assert.ok(await app.button('Start').isEnabled());

    const ride = await storedDraft(app);
    assert.ok(Math.abs(ride.durationS / 7200 - 1) <= 0.1 && metresBetween(ride.origin, at) < 1);
    for (const { name, geometry } of ride.segments) {
      assert.ok(shareRidden(ride, geometry) >= 0.98, `${name} is not ridden`);
    }
    await app
      .button(/^Remove /)
      .first()
      .press('Enter');
    assert.equal((await build(app)).segments.length, ride.segments.length - 1);

    await app.button('Back').click();
    await eventually(async () => {
      const { y } = await app.button(/^Find twisties/).boundingBox();
      assert.ok(y > SMALL_PHONE.height / 2, `Explore's sheet is back at ${y}`);
    });
  });

  test('each ride is drawn as it is chosen', async (t) => {
    const app = await openApp(t, { at });
    await mapAtRest(app);
    await app.button('Suggest a ride').click();
    await app.radio('1 hour').click();
    const first = await eventually(async () => (await drawnRoute(app)) ?? assert.fail());
    await app.radio(/^Ride 2/).click();
    await eventually(async () => assert.notDeepEqual(await drawnRoute(app), first));
    await app.button('Close').click();
    await eventually(async () => assert.equal(await drawnRoute(app), undefined));
  });

  test('Fill my time keeps the picks, and adds roads', async (t) => {
    const app = await openApp(t, { at });
    const picks = await pickBest(app, 2);
    await openBuilder(app);
    await app.button('Fill my time').click();
    await app.radio('3 hours').click();
    await app.button('Use this ride').click();
    await statusIs(app, 'Built');
    const { segmentIds } = await storedDraft(app);
    assert.ok(segmentIds.length > 2 && picks.every(({ id }) => segmentIds.includes(id)));
  });
});
