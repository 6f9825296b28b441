import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { handRide } from '../testing/handRide.js';
import { crossCountryReply, hairpins, madeUpRoute } from '../testing/madeUpRoute.js';
import { replayRide } from '../testing/replayRide.js';
import { isUnderWay } from './session.js';
import { createRider } from './simulator.js';

const integer = (min, max) => fc.integer({ min, max });

/** A valley road, then a climb by hairpins to a dead end, and all the way back. */
const valleys = fc
  .record({
    legs: integer(2, 8),
    legM: integer(120, 400),
    gapM: integer(25, 90),
    corner: fc.constantFrom([8, 46], [20, 69], [179.995, -16]),
  })
  .map(({ corner, ...shape }) => {
    const out = [[-1500, -600], [-1500, 0], ...hairpins([0, 0], shape)];
    const top = out.length - 1;
    const turns = { 1: 'right', [top]: 'turn-around', [2 * top - 1]: 'left' };
    const spots = [...out, ...out.toReversed().slice(1)];
    return madeUpRoute(spots, { turns, picks: { valley: [0, 1], climb: [2, top] }, corner });
  });

const riders = fc.record({
  seed: integer(1, 1e6),
  cruiseMps: integer(8, 30),
  noiseM: integer(0, 10),
  drift: fc.constantFrom(0, 0.5, 0.9),
  dropoutsPerHour: fc.constantFrom(0, 6),
  hasMotion: fc.boolean(),
});

test('a rider who keeps to the line is never re-routed, hears every turn once, and arrives', () =>
  fc.assert(
    fc.asyncProperty(valleys, riders, async (route, rider) => {
      const ride = await replayRide(route, { ...rider, reroute: () => null });
      const { arrived, arrivedEarly, falseReroutes, skipped, repeated, misshown } = ride;
      assert.deepEqual(
        { arrived, arrivedEarly, falseReroutes, skipped, repeated, misshown },
        {
          arrived: true,
          arrivedEarly: false,
          falseReroutes: 0,
          skipped: [],
          repeated: [],
          misshown: [],
        },
      );
    }),
    { seed: 1, numRuns: 150 },
  ));

test('after a wrong turn anywhere, every road is still ridden', () =>
  fc.assert(
    fc.asyncProperty(valleys, riders, integer(5, 80), async (route, rider, percent) => {
      let taken = false;
      const ride = await replayRide(route, {
        ...rider,
        reroute: (request) => crossCountryReply(route, request),
        detourAt: (_, { alongM }) => !taken && (taken = alongM > (route.distanceM * percent) / 100),
      });
      assert.deepEqual([ride.wrongTurns, ride.arrived], [1, true]);
      assert.ok(ride.session.picks.every(({ status }) => status === 'visited'));
    }),
    { seed: 1, numRuns: 100 },
  ));

test('whatever happens, requests are 10 s apart, made online, and finished roads stay finished', () => {
  // prettier-ignore
  const route = madeUpRoute([[0, 0], [400, 0], [400, 400], [0, 400], [0, 0]], { turns: { 2: 'stop' }, picks: { a: [0, 1], b: [2, 3] } });
  const spots = fc.tuple(integer(-1, 5), integer(-1, 5)).map((at) => at.map((n) => n * 100));
  const ifAsked = (act) => (ride) => ride.effectsOf('reroute').length && act(ride);
  const actions = fc.oneof(
    spots.map((at) => (ride) => ride.goTo(at)),
    fc.tuple(spots, integer(0, 200)).map(
      ([at, accuracyM]) =>
        (ride) =>
          ride.fixAt(at, { accuracyM }),
    ),
    integer(1, 40).map((seconds) => (ride) => ride.wait(seconds)),
    fc.boolean().map((online) => (ride) => ride.send({ type: 'connection', online })),
    fc.constantFrom('a', 'b').map((segmentId) => (ride) => ride.send({ type: 'skip', segmentId })),
    integer(0, 1).map((i) => (ride) => ride.summary().skipChoices[i] && ride.skip(i)),
    fc.constantFrom(
      ifAsked((ride) => ride.answer()),
      ifAsked((ride) => ride.refuse()),
    ),
  );
  fc.assert(
    fc.property(fc.array(actions, { maxLength: 40, size: 'max' }), (script) => {
      const ride = handRide(route);
      for (const act of script) {
        const before = ride.statuses();
        act(ride);
        before.forEach((was, i) => assert.ok(was === 'open' || ride.statuses()[i] === was));
        assert.ok(ride.session.online || ride.session.state !== 'rerouting');
        const { remainingM, remainingS, maneuverInM } = ride.summary();
        assert.ok(Math.min(remainingM, remainingS, maneuverInM, ride.session.riddenM) >= 0);
      }
      const times = ride.effectsOf('reroute').map(({ now }) => now);
      assert.ok(times.slice(1).every((now, i) => now - times[i] >= 10_000));
      assert.equal(ride.effectsOf('finished').length, isUnderWay(ride.session) ? 0 : 1);
      assert.ok(isUnderWay(ride.session) || !ride.statuses().includes('open'));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('the simulator gives the same ride for the same seed, and another for another', () => {
  // prettier-ignore
  const line = [[8, 46], [8.1, 46]];
  const fixesOf = (seed) => {
    const rider = createRider(line, { seed, noiseM: 10, dropoutsPerHour: 100 });
    return Array.from({ length: 300 }, rider.ride);
  };
  assert.deepEqual(fixesOf(7), fixesOf(7));
  assert.notDeepEqual(fixesOf(7), fixesOf(8));
  assert.ok(fixesOf(7).includes(null));
});
