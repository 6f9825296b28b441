// What a search knows about the ways between its stops. A full matrix would take seconds and show
// no repeats, so it asks only for the links that matter, and estimates the rest along those.
import { distanceM } from '../../../../core/geometry.js';
import { withoutVias } from '../../valhalla/roadsAlong.js';
import { isRoad } from '../stops.js';
import { visitOf } from './anneal.js';
import { createNetwork } from './network.js';
import { neighbourPairs, probe } from './probe.js';

/** Neighbours are probed in waves, so that the short probes can spare the long ones. */
const WAVES = +process.env.WAVES || 5;
/** Two spots need no probe if known roads join them in this many times the straight distance. */
const ROUNDABOUT_WAY = +process.env.RW || 1.7;
const DOUBTFUL_S = 120;
const NEXT_DOOR_M = 300;
/** Before the first probe: seconds by road for each metre in a straight line. */
const FIRST_PACE = 0.08;
/** What a link counts for where no way is known: across an avoided toll bridge, say. */
const NO_WAY_S = 4 * 3600;

const NO_LINK = { passed: [], edges: [], seconds: 0 };

const isSameStop = (stop, other) => stop === other || (isRoad(stop) && stop.id === other.id);
const sumOf = (path, stretches, key) => path.reduce((sum, id) => sum + stretches[id][key], 0);
const pairKey = (from, to) => from * 1e6 + to;

/** A ride without the coordinates of its pins, which lie between the map's own and match no others. */
function onVertices({ line, vias }) {
  const inner = withoutVias(line, vias).slice(1, -1);
  return inner.length > 1 ? inner : line;
}

/**
 * `visits` are those of visits.js. `costOf(stretch)` says
 * which of two known ways the router would take.
 */
export function createSurvey(trip, visits, costOf) {
  const network = createNetwork();
  const spots = new Map();

  function spotAt(coordinate, pin) {
    const node = network.nodeAt(coordinate);
    if (!spots.has(node)) spots.set(node, { node, coordinate, pin });
    return spots.get(node);
  }

  const ways = visits.flatMap(({ ends, ride }) => {
    const line = ride ? onVertices(ride) : [ends[0]];
    const seconds = ride?.durationS ?? 0;
    const trail = network.add(line, seconds);
    const [entry, exit] = [spotAt(line[0], ends[0]), spotAt(line.at(-1), ends.at(-1))];
    return [
      { entry, exit, trail, seconds, backwards: false },
      { entry: exit, exit: entry, trail, seconds, backwards: true },
    ];
  });

  /** Trails, or null for no way: probes by their two spots, and planned links by their two ways. */
  const probed = new Map();
  const planned = new Map();
  const crowFlight = { metres: 1, seconds: FIRST_PACE };

  const addLink = (from, to, { line, durationS }) =>
    network.add([from.coordinate, ...line.slice(1, -1), to.coordinate], durationS);

  const isProbed = (from, to) =>
    from === to ||
    probed.has(pairKey(from.node, to.node)) ||
    probed.has(pairKey(to.node, from.node));

  /** Answers are added in the order asked, so that the network is the same every time. */
  async function probeAll(pairs) {
    const asked = pairs.filter(
      ({ from, to }) => !isProbed(from, to) && probed.set(pairKey(from.node, to.node), null),
    );
    const legs = await Promise.all(asked.map(({ from, to }) => probe(trip, from.pin, to.pin)));
    asked.forEach(({ from, to }, i) => {
      if (!legs[i]) return;
      probed.set(pairKey(from.node, to.node), addLink(from, to, legs[i]));
      crowFlight.metres += distanceM(from.pin, to.pin);
      crowFlight.seconds += legs[i].durationS;
    });
    globalThis.PROBES = (globalThis.PROBES ?? 0) + asked.length;
    return asked.length;
  }

  return {
    /** Finds the roads that join each spot to those around it. */
    async probeNeighbours() {
      const pairs = neighbourPairs([...spots.values()]);
      const size = Math.ceil(pairs.length / WAVES);
      while (pairs.length > 0) {
        const { stretches, pathBetween } = network.view(({ metres }) => metres);
        const isWanting = ({ from, to, metres }) => {
          const path = pathBetween(from.node, to.node);
          return !path || sumOf(path, stretches, 'metres') > ROUNDABOUT_WAY * metres + NEXT_DOOR_M;
        };
        await probeAll(pairs.splice(0, size).filter(isWanting));
      }
    },

    /** Probes the links of some drafts that are only estimated, and says how many those were. */
    probeDrafts: (drafts) =>
      probeAll(
        drafts.flatMap((draft) =>
          draft.slice(1).map((way, i) => ({ from: ways[draft[i]].exit, to: ways[way].entry })),
        ),
      ),

    /**
     * Replaces estimates with the parts of a draft's planned tour, and returns its links.
     * `burdenOf(part)` is what a part of a link costs beyond its time.
     */
    learn(draft, { parts }, burdenOf) {
      const links = new Map();
      let [at, between] = [0, []];
      for (const part of parts) {
        if (!part.road) between.push(part);
        if (!part.road && (!part.to || isRoad(part.to))) continue;
        const reached = part.road ?? part.to;
        const isReached = (way) => isSameStop(visits[visitOf(way)].stop, reached);
        const next =
          part === parts.at(-1)
            ? draft.length - 1
            : draft.findIndex((way, i) => i > at && isReached(way));
        const link = addLink(ways[draft[at]].exit, ways[draft[next]].entry, {
          line: between.flatMap(({ leg }, i) =>
            leg.line.slice(i > 0 ? 1 : 0, i < between.length - 1 ? -1 : undefined),
          ),
          durationS: between.reduce((sum, { leg }) => sum + leg.durationS, 0),
        });
        const burdenS = between.reduce((sum, each) => sum + burdenOf(each), 0);
        links.set(pairKey(draft[at], draft[at + 1]), { ...link, burdenS });
        // A place on a road is called at on the way, with no link of its own.
        while (++at < next) links.set(pairKey(draft[at], draft[at + 1]), NO_LINK);
        if (part.road) ways[draft[next]].seconds = part.leg.durationS;
        between = [];
      }
      for (const [key, link] of links) planned.set(key, link);
      return links;
    },

    /**
     * What is known now. `step(from, to)` covers the link between two ways and the ride along the
     * second. With `hope`, a link that was never asked for takes at most that share of what is
     * usual for its straight distance.
     */
    estimate({ hope = Infinity, turnAroundS }, { doubt = 0 } = {}) {
      const { stretches, pathOf, pathBetween } = network.view(costOf);
      const rides = ways.map(({ trail, backwards }) =>
        backwards ? pathOf(trail).reverse() : pathOf(trail),
      );

      function linkBetween(fromWay, toWay, links) {
        const [from, to] = [ways[fromWay].exit, ways[toWay].entry];
        const real = links.get(pairKey(fromWay, toWay));
        const trail = real ?? probed.get(pairKey(from.node, to.node));
        if (trail) return { ...trail, path: pathOf(trail), isPlanned: Boolean(real) };
        const back = probed.get(pairKey(to.node, from.node));
        if (back) return { ...back, path: pathOf(back).reverse() };
        const path = pathBetween(from.node, to.node);
        const knownS = path ? sumOf(path, stretches, 'seconds') : NO_WAY_S;
        if (hope === Infinity || isProbed(from, to)) return { seconds: knownS, path: path ?? [] };
        const usualS = (distanceM(from.pin, to.pin) * crowFlight.seconds) / crowFlight.metres;
        return hope * usualS < knownS
          ? { seconds: hope * usualS, path: [] }
          : { seconds: knownS, path: path ?? [] };
      }

      function stepBetween(from, to, links = planned) {
        const {
          seconds,
          path: link,
          turnArounds = 0,
          burdenS = 0,
          isPlanned,
        } = linkBetween(from, to, links);
        const path = link.concat(rides[to]);
        const turnsAtExit = path.length > 0 && rides[from].at(-1) === path[0];
        const turnsAtEntry = link.length > 0 && link.at(-1) === rides[to][0];
        const turns = turnArounds + turnsAtExit + turnsAtEntry;
        const cost =
          burdenS + turns * turnAroundS + (isPlanned ? 0 : doubt * (seconds + DOUBTFUL_S));
        return { seconds: seconds + ways[to].seconds, cost, path };
      }

      const steps = new Array(ways.length ** 2).fill(null);
      return {
        stretches,
        stepOn: (links) => (from, to) => stepBetween(from, to, links),
        pathAlong: (way) => rides[way],
        step: (from, to) => (steps[from * ways.length + to] ??= stepBetween(from, to)),
      };
    },
  };
}
