// The one search behind Optimise and Suggest. Drafts are annealed on estimates, the router is asked
// about the links that they use, and they are annealed again on what it said.
// Work is counted in rounds and moves, never in time, so a request always gets the same answer.
import { turned } from '../stops.js';
import { anneal, visitOf } from './anneal.js';
import { createSurvey } from './survey.js';
import { listVisits } from './visits.js';

/** A search among a trip's stops and some `optional` ones, or null if one of its own is unrideable. */
export async function openSearch(trip, { optional = [], keepsOrder = false } = {}) {
  const visits = await listVisits(trip, { optional, keepsOrder });
  if (visits.some(({ ride }) => ride === null)) return null;
  const survey = createSurvey(trip, visits, ({ seconds, turningDeg }) =>
    trip.options.links === 'twisty'
      ? Math.max(seconds / 3, seconds - turningDeg * (+process.env.TW || 0.1))
      : seconds,
  );
  const attempts = new Map();
  const refused = new Set();
  let seeds = 0;

  function stopOf(way) {
    const { stop } = visits[visitOf(way)];
    return way % 2 ? turned(stop) : stop;
  }

  function tableFor(estimate, aim, rivals, effort) {
    const costs = aim.costsFor(estimate, rivals, effort);
    for (const visit of refused) costs.visitCost[visit] = 1e6;
    return { visits, step: estimate.step, ...costs };
  }

  /** Each draft is improved in turn, with those before it as its rivals. */
  function improve(drafts, aim, effort, rivals = []) {
    const estimate = survey.estimate(aim, effort);
    const improved = [...rivals];
    for (const draft of drafts) {
      const table = tableFor(estimate, aim, improved, effort);
      improved.push(anneal(table, draft, { ...effort, seed: ++seeds }));
    }
    return improved.slice(rivals.length);
  }

  /** Plans the drafts that are new, and says how many those were. */
  async function plan(drafts, { burdenOf = () => 0 }) {
    const fresh = drafts.filter(
      (draft) => !attempts.has(String(draft)) && attempts.set(String(draft), {}),
    );
    const results = await Promise.all(
      fresh.map((draft) => trip.planTour(draft.slice(1, -1).map(stopOf))),
    );
    fresh.forEach((draft, i) => {
      const { tour, refusal } = results[i];
      if (tour)
        return attempts.set(String(draft), {
          draft,
          tour,
          links: survey.learn(draft, tour, burdenOf),
        });
      const id = refusal.details?.segmentId;
      refused.add(visits.findIndex(({ stop, optional }) => optional && id && stop.id === id));
    });
    return fresh.length;
  }

  return {
    visits,
    survey,
    /** The trip's stops as they were given. */
    given: Array.from({ length: trip.stops.length + 2 }, (_, visit) => 2 * visit),
    improve,
    plan,
    tableFor,
    planned: () => [...attempts.values()].filter(({ tour }) => tour),

    /**
     * Works on some drafts, first with probes and then with planned tours, until a round brings
     * nothing new. `probing` and `planning` hold the effort of each round's annealing.
     */
    async refine(start, aim, { probing, planning, rivals }) {
      let drafts = start;
      for (const effort of probing) {
        if ((await survey.probeDrafts(drafts)) === 0) break;
        drafts = improve(drafts, aim, effort, rivals);
      }
      await plan(drafts, aim);
      for (const effort of planning) {
        drafts = improve(drafts, aim, effort, rivals);
        if ((await plan(drafts, aim)) === 0) break;
      }
    },
  };
}
