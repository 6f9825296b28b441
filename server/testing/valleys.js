import path from 'node:path';
import { writeExtract } from '../osm/writeExtract.js';
import { tempFolder } from './folders.js';
import { madeUpMap } from './madeUpMap.js';

const VALLEY_WIDTH_M = 5000;

/**
 * Writes an extract of numbered valleys in a row along one main road, each with a loop over
 * "Pass N". A valley has the same ids in every extract, as real map data does.
 */
export async function saveValleys(fileName, numbers, { withoutPass } = {}) {
  const map = madeUpMap();
  // Each valley is drawn whether wanted or not, so that the ids stay put.
  const wanted = new Set();
  for (let number = 1; number <= 5; number++) {
    const start = number * VALLEY_WIDTH_M;
    const tags = { valley: String(number) };
    const corners = [0, 1, 2, 3, 4, 5].map((km) => [start + km * 1000, 0]);
    map.road(map.line(...corners), { ...tags, highway: 'primary', name: 'Main Road' });
    const pass = map.wave([start + 1000, 500], [start + 4000, 500], { bends: 24 });
    const loop = [map.at(start + 1000, 0), ...pass, map.at(start + 4000, 0)];
    map.road(loop, { ...tags, name: `Pass ${number}` });
    if (numbers.includes(number)) wanted.add(tags.valley);
  }
  const all = map.toExtract();
  const ways = all.ways.filter(
    ({ tags }) => wanted.has(tags.valley) && tags.name !== `Pass ${withoutPass}`,
  );
  const used = new Set(ways.flatMap(({ refs }) => refs));
  const file = path.join(tempFolder(), fileName);
  await writeExtract(file, { nodes: all.nodes.filter(({ id }) => used.has(id)), ways });
  return file;
}
