// Runs the search for some different rides, and chooses among the tours that it planned.
import { sumAlong } from '../routing/planning/search/network.js';
import { createSearch } from '../routing/planning/search/search.js';
import { listVisits } from '../routing/planning/search/visits.js';
import { aimFor, stretchesOf } from './taste.js';

const RIDES_PER_PAGE = 3;
/** A ride is clearly different from another if they have no more than this of it in common. */
const MOST_SHARED = { metres: 0.8, turningDeg: 0.7 };
const MOST_OFF = 0.1;
/** Long links often go another way than expected, so doubt has the roads along them picked. */
const DOUBT = 0.05;
/** The time is held loosely at first, so that whole loops can come and go. */
const DRAFTING = {
  doubt: DOUBT,
  tries: 3,
  stages: [
    { moves: 20_000, heats: [220, 40], leeway: 0.3 },
    { moves: 6000, heats: [80, 20], leeway: 0.05 },
  ],
};
const MENDING = [{ moves: 15_000, heats: [60, 10] }];
const ROUNDS = {
  probing: [
    DRAFTING,
    { doubt: DOUBT, stages: [{ moves: 28_000, heats: [150, 20], leeway: 0.06 }] },
  ],
  planning: [
    { doubt: DOUBT, stages: MENDING },
    { doubt: 0.1, stages: MENDING },
    { doubt: 0.2, stages: MENDING },
  ],
};

function chooseAmong({ estimate, ranked }, { shown, durationS }) {
  const sumOf = (path, figure) => sumAlong(path, estimate.stretches, figure);
  const offS = ({ tour }) => Math.abs(tour.durationS - durationS);
  const burdenS = ({ links }) => links.reduce((sum, link) => sum + link.burdenS, 0);

  // Being different is no excuse for missing the time, or for a road that is closed or unwanted.
  const first = ranked().find(({ tour }) => tour.lengthM > 0);
  const isFit = (one) =>
    offS(one) <= Math.max(MOST_OFF * durationS, shown.length > 0 ? 0 : 1.5 * offS(first)) &&
    burdenS(one) <= burdenS(first);

  function isUnlike(draft, rival) {
    const [own, taken] = [[...stretchesOf(estimate, draft)], stretchesOf(estimate, rival)];
    const shared = own.filter((id) => taken.has(id));
    return Object.entries(MOST_SHARED).every(
      ([figure, most]) => sumOf(shared, figure) <= most * sumOf(own, figure),
    );
  }

  const chosen = [];
  while (chosen.length < RIDES_PER_PAGE) {
    const rivals = [...shown, ...chosen.map(({ draft }) => draft)];
    const best = ranked(rivals).find(
      (one) =>
        one.tour.lengthM > 0 && isFit(one) && rivals.every((rival) => isUnlike(one.draft, rival)),
    );
    if (!best) break;
    chosen.push(best);
  }
  return chosen.map(({ tour }) => tour);
}

/** Up to three clearly different tours of a trip with some of the `optional` stops, best first. */
export async function findTours(trip, optional, { durationS, page = 0, optimise }) {
  const visits = await listVisits(trip, { optional, keepsOrder: !optimise });
  if (!visits) return [];
  const search = createSearch(trip, visits, aimFor(trip, visits, durationS));
  // What must be kept may be the best ride by itself.
  await search.learnTours([search.given]);
  await search.survey.probeNeighbours();
  // Earlier pages are drafted again, since all that matters of them is roughly where they went.
  const starts = (count) => Array(count).fill(search.given);
  const shown = await search.improve(starts(RIDES_PER_PAGE * page), DRAFTING);
  await search.run(starts(RIDES_PER_PAGE), ROUNDS, shown);
  return chooseAmong(search.conclude(), { shown, durationS });
}
