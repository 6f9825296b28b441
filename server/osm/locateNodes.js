import { NodeTable } from '../catalogue/network/NodeTable.js';
import { readExtract } from './readExtract.js';

function concatenate(batches) {
  const ids = new Float64Array(batches.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const batch of batches) {
    ids.set(batch, offset);
    offset += batch.length;
  }
  return ids;
}

/**
 * Finds where some nodes are, given arrays of their ids. Returns `coordinateOf(id)`, which is null
 * for a node that the file lacks. `onNode` also gets each node that has one of the tag `keys`.
 */
export async function locateNodes(path, idBatches, { keys, onNode } = {}) {
  const table = new NodeTable(concatenate(idBatches));
  for await (const { nodes } of readExtract(path, { select: { nodes: { keys, ids: table } } })) {
    for (const node of nodes) {
      onNode?.(node);
      const row = table.rowOf(node.id);
      if (row >= 0) table.locate(row, node.lng, node.lat);
    }
  }
  return (id) => table.coordinateAt(table.rowOf(id));
}
