const UNITS_PER_DEGREE = 1e7;
const NOWHERE = 2 ** 31 - 1;

/**
 * The nodes that streets use, in typed arrays: 17 bytes each, outside the JavaScript heap.
 * A node is known by its row.
 */
export class NodeTable {
  #ids;
  #units;
  #lastRow = 0;

  /** `refs` is a Float64Array of node ids, in any order and with repeats. */
  constructor(refs) {
    const sorted = refs.toSorted();
    let size = 0;
    for (let i = 0; i < sorted.length; i++) {
      if (size === 0 || sorted[i] !== sorted[size - 1]) sorted[size++] = sorted[i];
    }
    this.size = size;
    this.#ids = sorted.slice(0, size);
    this.#units = new Int32Array(2 * size).fill(NOWHERE);
    /** How many streets leave each node: 2 along a road, and more at a junction. */
    this.arms = new Uint8ClampedArray(size);
  }

  /** The row of an id, or -1. Ids mostly come in order, so it looks beside the last one first. */
  rowOf(id) {
    const ids = this.#ids;
    let low = this.#lastRow;
    if (id >= ids[low + 1]) low++;
    if (!(id >= ids[low] && (low === this.size - 1 || id < ids[low + 1]))) {
      low = 0;
      for (let high = this.size - 1; low < high;) {
        const middle = (low + high + 1) >>> 1;
        if (ids[middle] <= id) low = middle;
        else high = middle - 1;
      }
    }
    this.#lastRow = low;
    return ids[low] === id ? low : -1;
  }

  has(id) {
    return this.rowOf(id) >= 0;
  }

  idAt(row) {
    return this.#ids[row];
  }

  locate(row, lng, lat) {
    this.#units[2 * row] = Math.round(lng * UNITS_PER_DEGREE);
    this.#units[2 * row + 1] = Math.round(lat * UNITS_PER_DEGREE);
  }

  /** The node's coordinate, or null where the extract was clipped and lacks it. */
  coordinateAt(row) {
    if (this.#units[2 * row] === NOWHERE) return null;
    return [this.#units[2 * row] / UNITS_PER_DEGREE, this.#units[2 * row + 1] / UNITS_PER_DEGREE];
  }
}
