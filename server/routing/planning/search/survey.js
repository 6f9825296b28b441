// What a search knows about the ways between its visits. Routing every pair would take seconds, so
// it asks only for the links that matter, and estimates the rest.
import { distanceM } from '../../../../core/geometry.js';
import { withoutVias } from '../../valhalla/roadsAlong.js';
import { memo } from '../memo.js';
import { visitOf } from './draftCost.js';
import { createEstimate } from './estimate.js';
import { createNetwork, sumAlong } from './network.js';
import { plannedLinks } from './plannedLinks.js';
import { neighbourPairs } from './neighbours.js';
import { probe } from './probe.js';
import { roughTimes } from './roughTimes.js';

/** Neighbours are probed in waves, so that the short probes can spare the long ones. */
const WAVES = 5;
/** Two spots need no probe if known roads join them in this many times the straight distance. */
const ROUNDABOUT_WAY = 1.6;
const NEXT_DOOR_M = 300;
/** The straight-line speed of a link for which the matrix has no time. */
const CROW_MPS = 10;
/** What bends add to the matrix's times, until planned links have shown better. */
const FIRST_GUESS = { roughS: 1000, plannedS: 1100 };

/** A ride without the coordinates of its pins, which lie between the map's own and match no others. */
function onVertices({ line, vias }) {
  const inner = withoutVias(line, vias).slice(1, -1);
  return inner.length > 1 ? inner : line;
}

/** `visits` are those of visits.js, and the `aim` is a search's. A spot is an end of a visit. */
export function createSurvey(trip, visits, aim) {
  const network = createNetwork(visits.filter(({ ride }) => !ride).map(({ ends }) => ends[0]));
  const spots = [];

  function spotAt(coordinate, pin) {
    const node = network.nodeAt(coordinate);
    const known = spots.find((spot) => spot.node === node);
    if (known) return known;
    // Its probes are trails by the spot that they lead to, or null where there is no way.
    spots.push({ id: spots.length, node, coordinate, pin, probes: new Map() });
    return spots.at(-1);
  }

  const ways = visits.flatMap(({ ends, ride }) => {
    const line = ride ? onVertices(ride) : [ends[0]];
    const seconds = ride?.durationS ?? 0;
    const trail = network.add(line, seconds);
    const [entry, exit] = [spotAt(line[0], ends[0]), spotAt(line.at(-1), ends[1])];
    // Its links are those that were planned, by the way that they lead to.
    return [
      { entry, exit, trail, seconds, links: new Map() },
      { entry: exit, exit: entry, trail, seconds, links: new Map() },
    ];
  });

  let matrix = null;
  const totals = { ...FIRST_GUESS };
  const roughS = (from, to) => matrix[from.id][to.id] ?? distanceM(from.pin, to.pin) / CROW_MPS;

  const addLink = (from, to, { line, durationS }) =>
    network.add([from.coordinate, ...line.slice(1, -1), to.coordinate], durationS);

  /** Other links would take the same gravel or ferry, so it is the road that is remembered. */
  function noteUnwanted({ line, steps = [] }) {
    for (const step of steps.filter(aim.shuns))
      network.shun(line.slice(step.begin_shape_index, step.end_shape_index + 1));
  }

  const send = memo(
    ({ from, to }) => probe(trip, from.pin, to.pin),
    ({ from, to }) => `${from.id} ${to.id}`,
  );
  const isUntried = ({ from, to }) => from !== to && !from.probes.has(to) && !to.probes.has(from);
  const pairsOf = (draft) =>
    draft.slice(1).map((way, i) => ({ from: ways[draft[i]].exit, to: ways[way].entry }));

  /** Answers are added in the order asked, whichever came first. */
  async function probeAll(pairs) {
    const asked = pairs.filter((pair) => isUntried(pair) && pair.from.probes.set(pair.to, null));
    const legs = await Promise.all(asked.map(send));
    asked.forEach(({ from, to }, i) => {
      if (!legs[i]) return;
      from.probes.set(to, addLink(from, to, legs[i]));
      noteUnwanted(legs[i]);
    });
  }

  return {
    /** Suits a few visits that may lie far apart: a rough time for every pair. */
    async timeAllPairs() {
      matrix = await roughTimes(
        trip,
        spots.map(({ pin }) => pin),
      );
    },

    /** Suits many that lie close together: the roads that join each spot to those around it. */
    async probeNeighbours() {
      const pairs = neighbourPairs(spots);
      const size = Math.ceil(pairs.length / WAVES);
      while (pairs.length > 0) {
        const { stretches, pathBetween } = network.view('metres');
        const isWanting = ({ from, to, metres }) => {
          const path = pathBetween(from.node, to.node);
          return (
            !path || sumAlong(path, stretches, 'metres') > ROUNDABOUT_WAY * metres + NEXT_DOOR_M
          );
        };
        await probeAll(pairs.splice(0, size).filter(isWanting));
      }
    },

    /** Sets the router to work on a draft's links. Nothing is learnt until `probeDrafts`. */
    sendProbes: (draft) => Promise.all(pairsOf(draft).filter(isUntried).map(send)),
    probeDrafts: (drafts) => probeAll(drafts.flatMap(pairsOf)),

    /** Replaces estimates with the links of a draft's planned tour, and returns those. */
    learn(draft, tour) {
      const stops = draft.map((way) => visits[visitOf(way)].stop);
      return plannedLinks(stops, tour).map(({ parts, ride, ...leg }, i) => {
        const [from, to] = [ways[draft[i]], ways[draft[i + 1]]];
        const link = {
          ...addLink(from.exit, leg.line.length > 0 ? ways[draft[leg.to]].entry : from.exit, leg),
          burdenS: parts.reduce((sum, part) => sum + aim.burdenOf(part), 0),
        };
        for (const part of parts) noteUnwanted(part.leg);
        from.links.set(to, link);
        totals.roughS += matrix ? roughS(from.exit, to.entry) : 0;
        totals.plannedS += leg.durationS;
        to.seconds = ride?.durationS ?? to.seconds;
        return link;
      });
    },

    /** What is known now, until the next question to the router. */
    estimate: (wishes) =>
      createEstimate(network, ways, {
        ...wishes,
        guessS: matrix && ((from, to) => (roughS(from, to) * totals.plannedS) / totals.roughS),
      }),
  };
}
