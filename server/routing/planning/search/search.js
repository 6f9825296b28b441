// The one search behind Optimise and Suggest. Drafts are annealed on estimates, the router is asked
// about the links that they use, and they are annealed again on what it said.
// Work is counted in rounds and moves, never in time, so a request always gets the same answer.
//
// An aim says what is wanted: `turnAroundS`, `burdenOf(part)` beyond its time and `isMet(tour)` for
// planned tours, whether it `shuns(step)` of a leg, and `costsFor(estimate, rivals, stage)`, which
// gives the costs of a table in draftCost.js. A round has the estimate's `doubt`, `stages` with the
// annealer's `moves` and `heats`, and how many `tries` at them to take the best of.
import { setImmediate } from 'node:timers/promises';
import { early, memo } from '../memo.js';
import { turned } from '../stops.js';
import { anneal } from './anneal.js';
import { createCosting, visitOf } from './draftCost.js';
import { withRoadsOnTheWay } from './roadsOnTheWay.js';
import { createSurvey } from './survey.js';

const REFUSED_COST = 1e6;
/** The first draft gets the most moves, and each later one fewer, down to this share. */
const LEAST_EFFORT = 0.25;

export function createSearch(trip, visits, aim) {
  const survey = createSurvey(trip, visits, aim);
  const learnt = new Set();
  const planned = [];
  const refusedIds = new Set();
  let seed = 0;
  let roundsPlanned = 0;

  const estimateFor = (round) => survey.estimate({ ...round, turnAroundS: aim.turnAroundS });

  function stopOf(way) {
    const { stop } = visits[visitOf(way)];
    return way % 2 ? turned(stop) : stop;
  }

  const planTour = memo((draft) => trip.planTour(draft.slice(1, -1).map(stopOf)), String);

  /** A planned draft that meets the aim is left alone, though the first gets one second look. */
  const isSettled = (draft, isFirst) =>
    roundsPlanned > (isFirst ? 1 : 0) &&
    planned.some((one) => String(one.draft) === String(draft) && aim.isMet(one.tour));

  function tableFor(estimate, rivals, stage) {
    const costs = aim.costsFor(estimate, rivals, stage);
    visits.forEach(({ stop, optional }, visit) => {
      if (optional && refusedIds.has(stop.id)) costs.visitCost[visit] = REFUSED_COST;
    });
    return { visits, step: estimate.step, turnAroundS: aim.turnAroundS, ...costs };
  }

  /** A walk can settle on a poor loop, so several short ones do better than one long one. */
  function annealed(start, estimate, rivals, { stages, tries = 1 }) {
    const effort = Math.max(LEAST_EFFORT, 1 / (1 + rivals.length));
    const count = Math.ceil(tries * effort);
    const tables = stages.map((stage) => tableFor(estimate, rivals, stage));
    const costings = tables.map(createCosting);
    const costOf = costings.at(-1);
    function walk(draft, stage, i) {
      const moves = (stage.moves * effort * tries) / count;
      return anneal(visits, costings[i], draft, { ...stage, moves, seed: ++seed });
    }
    const [best] = Array.from({ length: count }, () => stages.reduce(walk, start)).sort(
      (a, b) => costOf(a) - costOf(b),
    );
    return withRoadsOnTheWay(best, tables.at(-1), estimate.pathAlong);
  }

  /**
   * Anneals each draft in turn, with those before it as further rivals. The router works on
   * `ask(draft)` while the next is annealed.
   */
  async function improve(drafts, round, rivals = [], ask = () => {}) {
    const estimate = estimateFor(round);
    const improved = [...rivals];
    for (const start of drafts) {
      const isFirst = improved.length === rivals.length;
      const draft = isSettled(start, isFirst) ? start : annealed(start, estimate, improved, round);
      improved.push(draft);
      ask(draft);
      await setImmediate();
    }
    return improved.slice(rivals.length);
  }

  /** Answers are learnt in the order of the drafts, whichever came first. Says if any was new. */
  async function learnTours(drafts) {
    const fresh = drafts.filter((draft) => !learnt.has(String(draft)) && learnt.add(String(draft)));
    const results = await Promise.all(fresh.map(planTour));
    results.forEach(({ tour, refusal }, i) => {
      const draft = fresh[i];
      if (tour) planned.push({ draft, tour, links: survey.learn(draft, tour) });
      else refusedIds.add(refusal.details?.segmentId ?? null);
    });
    return fresh.length > 0;
  }

  return {
    survey,
    /** The draft of the trip's stops as they were given. */
    given: Array.from({ length: trip.stops.length + 2 }, (_, visit) => 2 * visit),
    improve,
    learnTours,

    /**
     * Anneals some drafts once for each round. After a round of `probing` their links are probed.
     * After one of `planning` their tours are planned, until none is new or all are settled.
     */
    async run(start, { probing = [], planning }, rivals) {
      let drafts = start;
      for (const round of probing) {
        drafts = await improve(drafts, round, rivals, (draft) => early(survey.sendProbes(draft)));
        await survey.probeDrafts(drafts);
      }
      for (const round of planning) {
        drafts = await improve(drafts, round, rivals, (draft) => early(planTour(draft)));
        roundsPlanned++;
        if (!(await learnTours(drafts)) || drafts.every((draft, i) => isSettled(draft, i === 0)))
          break;
      }
    },

    /** Returns the latest `estimate`, and `ranked(rivals)`: each `{ draft, tour }` planned, best first. */
    conclude() {
      const estimate = estimateFor({});
      function ranked(rivals = []) {
        const table = tableFor(estimate, rivals, {});
        function costOf(one) {
          const timeCost = () => table.timeCost(one.tour.durationS);
          return createCosting({ ...table, step: estimate.stepsOf(one), timeCost })(one.draft);
        }
        return planned
          .map((one) => ({ ...one, cost: costOf(one) }))
          .sort((a, b) => a.cost - b.cost);
      }
      return { estimate, ranked };
    },
  };
}
