// Runs the search for some different rides, and chooses among the tours that it planned.
import { costOf } from '../routing/planning/search/anneal.js';
import { openSearch } from '../routing/planning/search/search.js';
import { aimFor, stretchesOf } from './taste.js';

const E = process.env;
const RIDES_PER_PAGE = 3;
/** Two rides are clearly different if one has no more of its length in common with the other. */
const MOST_SHARED = 0.7;
/** Another ride is not worth showing if it misses the time by this much more than the best. */
const MOST_FURTHER_OFF = 0.1;
const MV = +E.SMV || 1;
const FIRST = { moves: 30_000 * MV, heats: [+E.H1 || 300, +E.H1E || 20], leeway: +E.LEE || 0.15 };
const PROBING = Array(+(E.SPR ?? 2)).fill({
  moves: 8000 * MV,
  heats: [+E.H2 || 100, 15],
  leeway: 0.04,
});
const PLANNING = (E.DOUBTS ?? '0.1,0.3')
  .split(',')
  .map((doubt) => ({ moves: 5000 * MV, heats: [60, 10], doubt: +doubt }));

function chooseAmong(search, aim, { shown, durationS }) {
  const estimate = search.survey.estimate(aim);
  const metresOf = (ids) => ids.reduce((sum, id) => sum + estimate.stretches[id].metres, 0);
  const offS = ({ tour }) => Math.abs(tour.durationS - durationS);

  function isUnlike(draft, rival) {
    const [own, taken] = [[...stretchesOf(estimate, draft)], stretchesOf(estimate, rival)];
    return metresOf(own.filter((id) => taken.has(id))) < MOST_SHARED * metresOf(own);
  }

  const chosen = [];
  while (chosen.length < RIDES_PER_PAGE) {
    const rivals = [...shown, ...chosen.map(({ draft }) => draft)];
    const table = search.tableFor(estimate, aim, rivals);
    const costAsPlanned = ({ draft, tour, links }) =>
      costOf(
        { ...table, step: estimate.stepOn(links), timeCost: () => table.timeCost(tour.durationS) },
        draft,
      );
    const mostOffS =
      chosen.length > 0 ? Math.max(MOST_FURTHER_OFF * durationS, 1.5 * offS(chosen[0])) : Infinity;
    const [best] = search
      .planned()
      .filter((one) => one.tour.lengthM > 0 && offS(one) <= mostOffS)
      .filter(({ draft }) => rivals.every((rival) => isUnlike(draft, rival)))
      .sort((a, b) => costAsPlanned(a) - costAsPlanned(b));
    if (!best) break;
    chosen.push(best);
  }
  return chosen.map(({ tour }) => tour);
}

/** Up to three clearly different tours of a trip with some of the `optional` stops, best first. */
export async function findTours(trip, optional, { durationS, page = 0, optimise }) {
  const T = [performance.now()];
  const search = await openSearch(trip, { optional, keepsOrder: !optimise });
  if (!search) return [];
  T.push(performance.now());
  await search.survey.probeNeighbours();
  T.push(performance.now());
  const aim = aimFor(trip, search.visits, durationS);
  // Earlier pages are drafted again, since all that matters of them is roughly where they went.
  const shown = search.improve(Array(RIDES_PER_PAGE * (page + 1)).fill(search.given), aim, FIRST);
  const drafts = shown.splice(-RIDES_PER_PAGE);
  T.push(performance.now());
  await search.refine(drafts, aim, { probing: PROBING, planning: PLANNING, rivals: shown });
  T.push(performance.now());
  globalThis.INFO = {
    T: T.slice(1).map((t, i) => Math.round(t - T[i])),
    stretches: search.planned().length,
  };
  return chooseAmong(search, aim, { shown, durationS });
}
