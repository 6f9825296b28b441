// Where each node is, on disk. A way names its nodes by id, and a country has too many for memory.
// The nodes lie in id order in pages, and only each page's first id and address are held.
import { closeSync, openSync, readSync, writeFileSync } from 'node:fs';
import { toDegrees, toUnits } from './units.js';

const NODES_PER_PAGE = 256;
/** A node is its id's step from the page's first (doubled, plus 1 if it has tags), lng and lat. */
const NODE_INTS = 3;
const MAX_ID_STEP = 2 ** 30 - 1;
const CACHED_PAGES = 2048;
/** A page's entry in the index. Its tags follow its nodes, as JSON. */
const [FIRST_ID, FILE, OFFSET, COUNT, TAG_BYTES, ENTRY_SIZE] = [0, 1, 2, 3, 4, 5];

const fileOf = (prefix, number) => `${prefix}-${number}`;

/** Gathers nodes in id order for the store's file of a given number. */
export class NodeWriter {
  #pages = [];
  #page = null;

  add(id, lng, lat) {
    let page = this.#page;
    if (!page || page.count === NODES_PER_PAGE || id - page.firstId > MAX_ID_STEP) {
      page = { firstId: id, count: 0, ints: new Int32Array(NODE_INTS * NODES_PER_PAGE) };
      this.#pages.push((this.#page = page));
    }
    const at = NODE_INTS * page.count++;
    page.ints[at] = 2 * (id - page.firstId);
    page.ints[at + 1] = toUnits(lng);
    page.ints[at + 2] = toUnits(lat);
  }

  /** Gives tags to a node that has been added. */
  tag(id, tags) {
    const page = this.#pages.findLast(({ firstId }) => firstId <= id);
    const slot = slotOf(page, id);
    page.ints[NODE_INTS * slot] |= 1;
    (page.tags ??= {})[slot] = tags;
  }

  /** Returns the file's part of the index. */
  save(prefix, number) {
    const entries = new Float64Array(ENTRY_SIZE * this.#pages.length);
    let offset = 0;
    const parts = this.#pages.flatMap(({ firstId, count, ints, tags }, i) => {
      const nodes = new Uint8Array(ints.buffer, 0, count * NODE_INTS * ints.BYTES_PER_ELEMENT);
      const json = Buffer.from(tags ? JSON.stringify(tags) : '');
      entries.set([firstId, number, offset, count, json.length], ENTRY_SIZE * i);
      offset += nodes.length + json.length;
      return [nodes, json];
    });
    if (offset > 0) writeFileSync(fileOf(prefix, number), Buffer.concat(parts));
    return entries;
  }
}

function slotOf({ firstId, count, ints }, id) {
  const step = id - firstId;
  // Ids often run without gaps.
  if (step < count && ints[NODE_INTS * step] >> 1 === step) return step;
  for (let low = 0, high = count - 1; low <= high;) {
    const middle = (low + high) >> 1;
    const found = ints[NODE_INTS * middle] >> 1;
    if (found === step) return middle;
    if (found < step) low = middle + 1;
    else high = middle - 1;
  }
  return -1;
}

/** What threads need to share a store, from what each of its files' `save` returned, in order. */
export function indexNodes(prefix, parts) {
  const length = parts.reduce((sum, part) => sum + part.length, 0);
  const entries = new Float64Array(new SharedArrayBuffer(length * Float64Array.BYTES_PER_ELEMENT));
  parts.reduce((at, part) => (entries.set(part, at), at + part.length), 0);
  const pageCount = length / ENTRY_SIZE;
  const marks = new Uint8Array(new SharedArrayBuffer((pageCount * NODES_PER_PAGE) / 8));
  return { prefix, entries, pageCount, marks };
}

/** Reads a store. `seek(id)` moves to a node, and the other methods answer for that node. */
export class NodeStore {
  #index;
  #files = new Map();
  #cache = new Array(CACHED_PAGES);
  #page = null;
  #slot = -1;

  constructor(index) {
    this.#index = index;
  }

  #read(number, target, skip = 0) {
    const entry = ENTRY_SIZE * number;
    const { prefix, entries } = this.#index;
    const file = entries[entry + FILE];
    if (!this.#files.has(file)) this.#files.set(file, openSync(fileOf(prefix, file)));
    readSync(this.#files.get(file), target, 0, target.byteLength, entries[entry + OFFSET] + skip);
    return target;
  }

  #load(number) {
    const { entries } = this.#index;
    const cached = this.#cache[number % CACHED_PAGES];
    if (cached?.number === number) return cached;
    const entry = ENTRY_SIZE * number;
    const count = entries[entry + COUNT];
    const ints = cached?.ints ?? new Int32Array(NODE_INTS * NODES_PER_PAGE);
    this.#read(number, count === NODES_PER_PAGE ? ints : ints.subarray(0, NODE_INTS * count));
    const [firstId, endId] = [entries[entry], entries[entry + ENTRY_SIZE] ?? Infinity];
    const page = { number, firstId, endId, count, ints, tags: null };
    return (this.#cache[number % CACHED_PAGES] = page);
  }

  /** False where the store lacks the node. */
  seek(id) {
    if (!(this.#page && id >= this.#page.firstId && id < this.#page.endId)) {
      const { entries, pageCount } = this.#index;
      if (!(id >= entries[FIRST_ID])) return false;
      let low = 0;
      for (let high = pageCount - 1; low < high;) {
        const middle = (low + high + 1) >>> 1;
        if (entries[ENTRY_SIZE * middle] <= id) low = middle;
        else high = middle - 1;
      }
      this.#page = this.#load(low);
    }
    this.#slot = slotOf(this.#page, id);
    return this.#slot >= 0;
  }

  coordinate() {
    const at = NODE_INTS * this.#slot;
    return [toDegrees(this.#page.ints[at + 1]), toDegrees(this.#page.ints[at + 2])];
  }

  tags() {
    const page = this.#page;
    if (!(page.ints[NODE_INTS * this.#slot] & 1)) return null;
    if (!page.tags) {
      const json = Buffer.allocUnsafe(this.#index.entries[ENTRY_SIZE * page.number + TAG_BYTES]);
      const skip = page.count * NODE_INTS * page.ints.BYTES_PER_ELEMENT;
      page.tags = JSON.parse(this.#read(page.number, json, skip));
    }
    return page.tags[this.#slot];
  }

  /** Marks the node for `marked`, in every thread. */
  mark() {
    const row = this.#page.number * NODES_PER_PAGE + this.#slot;
    Atomics.or(this.#index.marks, Math.floor(row / 8), 1 << (row % 8));
  }

  /** The marked nodes `{id, lng, lat, tags}` of a run of pages. */
  marked(fromPage, toPage) {
    const nodes = [];
    for (let number = fromPage; number < Math.min(toPage, this.#index.pageCount); number++) {
      const page = (this.#page = this.#load(number));
      const firstByte = (number * NODES_PER_PAGE) / 8;
      for (let slot = 0; slot < page.count; slot++) {
        if (!(this.#index.marks[firstByte + (slot >> 3)] & (1 << (slot & 7)))) continue;
        this.#slot = slot;
        const [lng, lat] = this.coordinate();
        const id = page.firstId + (page.ints[NODE_INTS * slot] >> 1);
        nodes.push({ id, lng, lat, tags: this.tags() });
      }
    }
    return nodes;
  }

  close() {
    for (const file of this.#files.values()) closeSync(file);
  }
}
