// Runs a session and carries out its effects. It stands outside React, since a phone with its
// screen off need not render, and guidance must go on.
import { IDLE, isUnderWay, step } from '../../../core/guidance/session.js';

/**
 * `opening` is a 'start' or 'resume' event. `route` is the routing service.
 * `onStep(session, effects)` hears of every step.
 */
export function createRide(opening, { route, onStep }) {
  let { session } = step(IDLE, { ...opening, now: Date.now() });
  const subscribers = new Set();

  async function reroute({ id, request: { waypoints, ...options } }) {
    const { route: reply, refusal } = await route(waypoints, options).catch(() => ({}));
    if (reply) send({ type: 'rerouted', id, reply });
    else send({ type: 'rerouteFailed', id, refusal });
  }

  function send(event) {
    if (!isUnderWay(session)) return;
    const { session: next, effects } = step(session, { ...event, now: Date.now() });
    session = next;
    effects.filter(({ type }) => type === 'reroute').forEach(reroute);
    onStep(session, effects);
    subscribers.forEach((subscriber) => subscriber());
  }

  return {
    send,
    current: () => session,
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },
  };
}
