import { UserError } from '../errors.js';
import { readExtract } from '../osm/readExtract.js';
import { Footprint } from './footprint.js';

/** Reads an extract to its end, which proves it whole, and gives its footprint. */
export async function surveyExtract(path, { name, onProgress }) {
  const footprint = new Footprint();
  const select = { nodes: true, ways: { keys: ['highway'] } };
  let hasNodes = false;
  let hasRoads = false;
  for await (const { nodes, ways } of readExtract(path, { select, name, onProgress })) {
    for (const { lng, lat } of nodes) footprint.add(lng, lat);
    hasNodes ||= nodes.length > 0;
    hasRoads ||= ways.length > 0;
  }
  if (!hasNodes || !hasRoads) {
    throw new UserError(`${name} holds no roads. It may be cut short, or filtered too far.`);
  }
  return footprint;
}
