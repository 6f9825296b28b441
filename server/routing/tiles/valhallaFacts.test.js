// Tiles from our facts, against tiles that Valhalla's own script makes from the policy's tags.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { randomInt, randomLcg } from 'd3-random';
import { readExtract } from '../../osm/readExtract.js';
import { writeExtract } from '../../osm/writeExtract.js';
import * as policy from '../../policy/routerTags.js';
import { buildTilesOf } from '../../testing/areas.js';
import { HEIDELBERG, skipWithoutExtracts } from '../../testing/extracts.js';
import { tempFolder } from '../../testing/folders.js';
import { madeUpMap, scratchExtractPath } from '../../testing/madeUpMap.js';
import { costingFor } from '../valhalla/costing.js';
import { openEngine } from '../valhalla/engine.js';
import { valhallaProgram } from '../valhalla/valhallaPackage.js';
import { builderConfig } from './buildTiles.js';

/** Our tiles are right only for cars and motorcycles. */
const OTHER_VEHICLES =
  /^(bicycle|pedestrian|wheelchair|bus|taxi|truck|moped|emergency|HOV|destination_only_hgv|dest_only_hgv)$/;
const comparable = (reply) =>
  JSON.parse(JSON.stringify(reply, (key, value) => (OTHER_VEHICLES.test(key) ? undefined : value)));

async function enginesOf(extract) {
  const map = { nodes: [], ways: [], relations: [] };
  for await (const block of readExtract(extract))
    for (const kind in map) map[kind].push(...block[kind]);
  const nodes = new Map(map.nodes.map((node) => [node.id, node]));
  const keepTagged = (objects, tagsOf) =>
    objects.map((one) => ({ ...one, tags: tagsOf(one) })).filter(({ tags }) => tags);
  const ways = keepTagged(map.ways, ({ tags, refs }) => {
    const given = policy.routerWayTags(tags, { ...refs.map((ref) => nodes.get(ref)?.tags ?? {}) });
    return given && { driving_side: 'right', ...given };
  });
  const [file, ours, theirs] = [scratchExtractPath(), tempFolder(), tempFolder()];
  await writeExtract(file, {
    nodes: map.nodes.map((node) => ({ ...node, tags: policy.routerNodeTags(node.tags) })),
    ways,
    relations: keepTagged(map.relations, ({ tags }) => policy.routerRelationTags(tags)),
  });
  const args = ['-i', JSON.stringify(builderConfig(theirs)), file];
  execFileSync(valhallaProgram('valhalla_build_tiles'), args, { stdio: 'ignore' });
  await buildTilesOf(extract, ours);
  const engines = [ours, theirs].map((tileFolder) => openEngine({ tileFolder }));
  const spotAt = (ref) => ({ lat: nodes.get(ref).lat, lon: nodes.get(ref).lng });

  async function assertSame(action, refs) {
    const request = { ...costingFor(), verbose: true, locations: refs.map(spotAt) };
    const ask = (engine) => engine[action](request).then(comparable, ({ code }) => code);
    assert.deepEqual(...(await Promise.all(engines.map(ask))));
  }
  return { ways, assertSame };
}

test('every kind of way and node is the same', async () => {
  const classes = ['motorway', 'trunk_link', 'primary', 'tertiary', 'unclassified', 'residential'];
  const wayKinds = [
    ...[...classes, 'living_street', 'road', 'service', 'track'].flatMap((highway) => [
      { highway },
      { highway, access: 'private' },
      { highway, surface: 'gravel', oneway: '-1' },
    ]),
    ...['none', 'walk', '55 mph', '5', 'DE:urban', '80;60'].map((maxspeed) => ({ maxspeed })),
    { ford: 'yes', toll: 'yes', bridge: 'yes', lanes: '3', 'lanes:forward': '2' },
    { tunnel: 'yes', oneway: 'yes', 'maxspeed:forward': '30', 'maxspeed:advisory': '20' },
    { junction: 'roundabout', 'maxspeed:practical': '25' },
    ...['ferry', 'shuttle_train'].map((route) => ({ highway: undefined, route, duration: '0:20' })),
  ];
  const nodeKinds = [
    ...['gate', 'bollard', 'wall', 'toll_booth', 'border_control'].map((barrier) => ({ barrier })),
    { barrier: 'gate', access: 'private' },
    { ford: 'yes' },
    { highway: 'traffic_signals', 'traffic_signals:direction': 'backward', name: 'Cross' },
    ...['both', 'forward', '90'].map((direction) => ({ highway: 'stop', direction })),
    { highway: 'give_way', direction: 'backward' },
  ];
  const map = madeUpMap();
  [...wayKinds, ...nodeKinds].forEach((tags, i) => {
    const line = map.line([i * 500, 0], [i * 500, 200], [i * 500, 400]);
    const isNode = nodeKinds.includes(tags);
    map.road(map.line([i * 500, 0], [i * 500 + 500, 0]));
    map.addWay(line, JSON.parse(JSON.stringify({ highway: 'secondary', ...(!isNode && tags) })));
    if (isNode) map.addNode(line[1], tags);
  });
  const { ways, assertSame } = await enginesOf(await map.save());
  for (const { refs } of ways) {
    await assertSame('locate', [refs[1]]);
    await assertSame('route', [refs[0], refs.at(-1)]);
  }
});

test('roads and routes in a real city are the same', { skip: skipWithoutExtracts() }, async () => {
  const { ways, assertSame } = await enginesOf(HEIDELBERG);
  const pick = randomInt.source(randomLcg(1))(ways.length);
  const anyNode = () => ways[pick()].refs[0];
  for (let trial = 0; trial < 50; trial++) {
    await assertSame('locate', [anyNode()]);
    await assertSame('route', [anyNode(), anyNode()]);
  }
});
