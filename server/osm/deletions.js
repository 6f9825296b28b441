import { indexNodes, NodeStore, NodeWriter } from './nodeStore.js';

const NODES_PER_FILE = 1_000_000;

/**
 * Tells which objects a newer extract has deleted: those that it lacks, though they lie on its ground.
 * An extract's `newestAt(coordinate)` is the index of the newest extract that surely holds all of the
 * map there. Ask about the newest copy `{source, object}` of each object, in the order of a sorted file.
 */
export function trackDeletions(extracts, prefix) {
  const isOverruled = (source, at) => extracts[source].newestAt?.(at) > source;

  // The nodes where extracts overlap, to place the ways and relations that come later.
  const parts = [];
  let [writer, count, store] = [new NodeWriter(), 0, null];
  function saveNodes() {
    parts.push(writer.save(prefix, parts.length));
    writer = new NodeWriter();
  }

  function isDeleted(kind, { source, object }) {
    if (kind === 'nodes') {
      const at = [object.lng, object.lat];
      if (!extracts.some((extract) => isOverruled(extract.source, at))) return false;
      writer.add(object.id, ...at);
      if (++count % NODES_PER_FILE === 0) saveNodes();
      return isOverruled(source, at);
    }
    if (count === 0) return false;
    if (!store) {
      saveNodes();
      store = new NodeStore(indexNodes(prefix, parts));
    }
    const refs =
      object.refs ?? object.members.flatMap(({ type, ref }) => (type === 'node' ? ref : []));
    return refs.some((ref) => store.seek(ref) && isOverruled(source, store.coordinate()));
  }

  return { isDeleted, close: () => store?.close() };
}
