import { toPoint } from '../geometry.js';
import { IDLE, progressOf, step } from '../guidance/session.js';
import { summarise } from '../guidance/summary.js';
import { crossCountryReply, spot } from './madeUpRoute.js';

/** A session driven by hand, a second to each fix, that remembers its states and effects. */
export function handRide(route, { online = true } = {}) {
  const ride = { session: IDLE, now: 1_000_000, at: [0, 0], states: [], effects: [] };

  ride.send = (event) => {
    const { session, effects } = step(ride.session, { now: ride.now, ...event });
    ride.session = session;
    if (ride.states.at(-1) !== session.state) ride.states.push(session.state);
    ride.effects.push(...effects.map((effect) => ({ ...effect, now: ride.now })));
  };

  ride.fixAt = (at, details) => {
    ride.now += 1000;
    ride.at = at;
    const unknown = { speedMps: null, headingDeg: null };
    const fix = { ...toPoint(spot(at)), accuracyM: 5, ...unknown, ts: ride.now, ...details };
    ride.send({ type: 'fix', fix });
  };

  ride.goTo = (to, speedMps = 20) => {
    const from = ride.at;
    const [east, north] = [to[0] - from[0], to[1] - from[1]];
    const headingDeg = ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
    const count = Math.ceil(Math.hypot(east, north) / speedMps);
    for (let i = 1; i <= count; i++) {
      const at = [from[0] + (east * i) / count, from[1] + (north * i) / count];
      ride.fixAt(at, { speedMps, headingDeg });
    }
  };

  ride.through = (...spots) => spots.forEach((to) => ride.goTo(to));

  ride.wait = (seconds) => {
    for (let i = 0; i < seconds; i++) {
      ride.now += 1000;
      ride.send({ type: 'tick' });
    }
  };

  ride.effectsOf = (type) => ride.effects.filter((effect) => effect.type === type);
  ride.notices = () => ride.effectsOf('notice').map(({ code }) => code);
  ride.statuses = () => ride.session.picks.map(({ status }) => status);
  ride.summary = () => summarise(ride.session);

  /** The ids of the roads in the last re-route request. */
  ride.askedFor = () => [
    ...new Set(ride.lastRequest().waypoints.flatMap(({ segmentId }) => segmentId ?? [])),
  ];

  ride.answer = (reply) => {
    const { id, request } = ride.effectsOf('reroute').at(-1);
    ride.send({ type: 'rerouted', id, reply: reply ?? crossCountryReply(route, request) });
  };

  ride.refuse = (refusal) =>
    ride.send({ type: 'rerouteFailed', id: ride.effectsOf('reroute').at(-1).id, refusal });

  ride.lastRequest = () => ride.effectsOf('reroute').at(-1).request;
  ride.halt = () => ride.fixAt(ride.at, { speedMps: 0 });

  /** Skips what the screen would offer first, or the choice at an index. */
  ride.skip = (index = 0) => ride.send({ type: 'skip', ...ride.summary().skipChoices[index] });

  /** Kills the app, and resumes from what it stored so many seconds later. */
  ride.restart = (seconds) => {
    const { session } = ride;
    const stored = { route, plan: session.course.plan, progress: progressOf(session) };
    ride.now += seconds * 1000;
    ride.send({ type: 'resume', ...JSON.parse(JSON.stringify(stored)), online });
  };

  ride.send({ type: 'start', route, online });
  return ride;
}
