// A relation comes after its ways in the file, and holds only their ids. So the relations that a
// layer wants are noted while the nodes are read, and each gets its ways' boxes when those are.
import { boundsOf } from '../../../core/bounds.js';

const BUCKETS = 64;

/** Spills the wanted relations. Returns `[wayId, relationId]` for the ways of their outlines. */
export function spillRelations(relations, layers, spill) {
  return relations.flatMap(({ id, tags, members }) => {
    const entries = layers.map(({ name, relation }) => [name, relation?.(tags)]);
    const wanted = entries.filter(([, data]) => data);
    if (wanted.length === 0) return [];
    spill.addValue('relations', id % BUCKETS, { id, byLayer: Object.fromEntries(wanted) });
    return members
      .filter(({ type, role }) => type === 'way' && role !== 'inner')
      .map(({ ref }) => [ref, id]);
  });
}

/** Those pairs, sorted, in memory that threads share. */
export function indexMembers(pairs) {
  const index = new Float64Array(new SharedArrayBuffer(16 * pairs.length));
  index.set(pairs.sort((a, b) => a[0] - b[0]).flat());
  return index;
}

function relationsOf(index, wayId) {
  let [low, high] = [0, index.length / 2];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (index[2 * middle] < wayId) low = middle + 1;
    else high = middle;
  }
  const ids = [];
  for (let at = 2 * low; index[at] === wayId; at += 2) ids.push(index[at + 1]);
  return ids;
}

export const isMember = (index, wayId) => relationsOf(index, wayId).length > 0;

export function spillMember(index, { id: wayId, line }, spill) {
  const located = line.filter(Boolean);
  if (located.length === 0) return;
  for (const id of relationsOf(index, wayId)) {
    spill.addValue('relations', id % BUCKETS, { id, box: boundsOf(located) });
  }
}

/** In a job: a layer's relations `{ id, data, box }` under one of `cellsOf('relations')`. */
export function readRelations(job, layer, bucket) {
  const values = job.spilled('relations', bucket);
  const wanted = values.filter(({ byLayer }) => byLayer?.[layer]).sort((a, b) => a.id - b.id);
  const corners = new Map(wanted.map(({ id }) => [id, []]));
  for (const { id, box } of values) if (box) corners.get(id)?.push(box.slice(0, 2), box.slice(2));
  return wanted
    .filter(({ id }) => corners.get(id).length > 0)
    .map(({ id, byLayer }) => ({ id, data: byLayer[layer], box: boundsOf(corners.get(id)) }));
}
